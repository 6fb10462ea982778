import { foldText } from "../text";

/** One way of writing a word. Notes repeat a few thousand, so the work on each is done once. */
export interface Spelling {
  written: string;
  /** Lower case and unaccented. */
  word: string;
  capital: boolean;
  /** What each `perWord` function has made of it. */
  answers: unknown[];
}

const SLOTS = 1 << 16;
const LONGEST_KEPT = 40;
/** The latest spelling of each hash. A Map would need every word cut out of its text first. */
const recent = new Array<Spelling | undefined>(SLOTS).fill(undefined);

/** The engine keeps one copy of each property name, which compares at once and holds no review in memory. */
function shared(text: string): string {
  return Object.keys({ __proto__: null, [text]: 0 })[0]!;
}

export function newSpelling(written: string, word: string): Spelling {
  const capital = written[0] !== written[0]!.toLowerCase();
  return {
    written: shared(written),
    word: shared(word),
    capital,
    answers: [undefined, undefined, undefined],
  };
}

export function spellingAt(text: string, start: number, end: number): Spelling {
  let hash = 0;
  for (let at = start; at < end; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x9e3779b1);
  const slot = hash >>> 16;
  const known = recent[slot];
  if (known?.written.length === end - start) {
    let at = start;
    while (at < end && known.written.charCodeAt(at - start) === text.charCodeAt(at)) at++;
    if (at === end) return known;
  }
  const written = text.slice(start, end);
  const word = /^[\d'’]/.test(written)
    ? written.replace("’", "'").toLowerCase()
    : foldText(written);
  const spelling = newSpelling(written, word);
  if (written.length <= LONGEST_KEPT) recent[slot] = spelling;
  return spelling;
}

let questions = 0;

/** Remembers `answer` for each word. */
export function perWord<T>(answer: (word: string) => T): (spelling: Spelling) => T {
  const place = questions++;
  return ({ word, answers }) => (answers[place] ??= answer(word)) as T;
}
