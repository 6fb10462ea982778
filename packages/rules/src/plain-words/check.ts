import type { PlainLanguageProblem } from "@wrs/schemas/review";
import { findTerms, type TermUse } from "./glossary/find-terms";
import type { Term } from "./glossary/terms";
import { splitSentences, tokenise, type Token } from "./tokens";

const MOST_WORDS = 25;
const EXPLANATION_FOLLOWS =
  /^["”’]?(?:\s?\(\D{3}|\s?[—–]\s?(?:the|an?|that)\b|,? (?:which (?:means|is)|meaning|means|that is|that's|in other words|i\.e\.)|(?:, or|:) (?:the|an?|how) )/i;
const EXPLANATION_PRECEDES = /(?:\(|\b(?:called|calls?|known as) )["“‘]?(?:the |its )?$/i;

/** "Tannins (a mouth-drying feel)" and "a drying feel, called tannin" explain themselves. */
function isExplained(text: string, { start, end }: TermUse): boolean {
  return (
    EXPLANATION_FOLLOWS.test(text.slice(end, end + 24)) ||
    EXPLANATION_PRECEDES.test(text.slice(Math.max(0, start - 16), start))
  );
}

function jargonIn(text: string, tokens: Token[]): PlainLanguageProblem[] {
  const uses = findTerms(tokens);
  const settled = new Set<Term>(
    uses.filter((use) => isExplained(text, use)).map(({ term }) => term),
  );
  return uses.flatMap(({ term, start, end }) => {
    if (!term.plainer || settled.has(term)) return [];
    settled.add(term);
    const excerpt = text.slice(start, end);
    const message = `“${excerpt}” is wine jargon. Try “${term.plainer}”, or explain it in brackets.`;
    return { kind: "jargon" as const, excerpt, start, end, suggestion: term.plainer, message };
  });
}

function longSentencesIn(text: string, tokens: Token[]): PlainLanguageProblem[] {
  return splitSentences(tokens).flatMap((sentence) => {
    const [start, end] = [sentence[0]!.start, sentence.at(-1)!.end];
    const excerpt = text.slice(start, end);
    const words = excerpt.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word));
    if (words.length <= MOST_WORDS) return [];
    const suggestion = `Split it into sentences of ${MOST_WORDS} words or fewer.`;
    const message = `The sentence that starts “${words.slice(0, 5).join(" ")}…” has ${words.length} words. ${suggestion}`;
    return { kind: "long-sentence" as const, excerpt, start, end, suggestion, message };
  });
}

/** What stops an editor's review or summary from being published; empty when it is plain. */
export function checkPlainLanguage(text: string): PlainLanguageProblem[] {
  const tokens = tokenise(text);
  return [...jargonIn(text, tokens), ...longSentencesIn(text, tokens)].sort(
    (a, b) => a.start - b.start,
  );
}
