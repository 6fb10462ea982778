import { foldText } from "@wrs/rules/text";
import type { CellarEntry } from "@wrs/schemas/cellar";
import Fuse from "fuse.js";

/** One wrong letter in five. In a shorter word it makes another word: cava, cave, casa. */
const FORGIVING = { threshold: 0.2, ignoreLocation: true };

const knownWords = new WeakMap<CellarEntry, string[]>();

function wordsOf(entry: CellarEntry): string[] {
  if (!knownWords.has(entry)) {
    const { name, producer, region, country, grape, style, vintage } = entry.wine;
    const year = entry.bottleYear ?? vintage;
    const text = [name, producer, region, country, grape, style, year, entry.notes].join(" ");
    // "d'Alba" is both "dalba" and "alba".
    const words = foldText(`${text} ${text.replace(/['’]/g, " ")}`).split(" ");
    knownWords.set(entry, [...new Set(words)]);
  }
  return knownWords.get(entry)!;
}

function withLettersSwapped(word: string): string[] {
  return Array.from(
    word.slice(1),
    (next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2),
  );
}

/** The cellar's words that start with a typed one. Only when there is none is it taken as mistyped. */
function wordsMeant(typed: string, vocabulary: string[]): string[] {
  const begun = vocabulary.filter((word) => word.startsWith(typed));
  if (begun.length > 0 || typed.length < 4 || /\d/.test(typed)) return begun;
  const alike = vocabulary.filter(
    (word) => word[0] === typed[0] && Math.abs(word.length - typed.length) <= 1,
  );
  const close = new Fuse(alike, FORGIVING).search(typed).map(({ item }) => item);
  return [...close, ...withLettersSwapped(typed)];
}

/** The entries that match every word, those with the very words first. */
export function searchEntries(entries: CellarEntry[], query: string): CellarEntry[] {
  const typed = foldText(query).split(" ").filter(Boolean);
  if (typed.length === 0) return entries;
  const vocabulary = [...new Set(entries.flatMap(wordsOf))];
  const meant = typed.map((word) => new Set(wordsMeant(word, vocabulary)));
  const found = entries.filter((entry) =>
    meant.every((words) => wordsOf(entry).some((word) => words.has(word))),
  );
  const exact = found.filter((entry) => typed.every((word) => wordsOf(entry).includes(word)));
  return [...new Set([...exact, ...found])];
}
