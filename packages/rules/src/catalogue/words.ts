import { foldText } from "../text";

const SHORT_FORMS: Record<string, string> = {
  ...{ st: "saint", ste: "saint", sainte: "saint", sta: "santa", mt: "mount", mtn: "mountain" },
  ...{
    ch: "chateau",
    chat: "chateau",
    vly: "valley",
    valle: "valley",
    vallee: "valley",
    vyd: "vineyard",
  },
  ...{ limitee: "limited", ltd: "limited", bros: "brothers", dr: "doctor" },
};

/** These tie a wine to its estate, as in "Pagodes de Cos". */
const OF = "de du des di del della delle dei degli dell da do dos d of von";
export const OF_WORDS = new Set(OF.split(" "));
export const SMALL_WORDS = new Set(
  `${OF} la le les l il el los las the and et e y und en by au aux a al`.split(" "),
);

const ELIDED = /\b(d|l|dell)['’] ?(?=\p{L})/giu;
const DIGITS_BESIDE_LETTERS = /^(no|nr|bin|lot)(\d+)$/;

const PLAIN_TEXT = /^[ -&(-_a-~]*$/;
const PLAIN_WORD = /[a-z\d]+/g;

/** The words of a name, without case, accents or punctuation. "d'Alba" is two. */
export function wordsOf(text: string): string[] {
  // Most names have no accent or apostrophe, and are read several times.
  if (PLAIN_TEXT.test(text)) return text.toLowerCase().match(PLAIN_WORD) ?? [];
  const folded = foldText(text.replace(ELIDED, "$1 "));
  return folded ? folded.split(" ") : [];
}

const MOST_REMEMBERED = 200_000;
const stems = new Map<string, string>();

/** One form for a word's spellings: "St." and "Saint", "Spaetlese" and "Spätlese", "Quail's" and "Quail". */
export function stemOf(word: string): string {
  let stem = stems.get(word);
  if (stem !== undefined) return stem;
  stem = Object.hasOwn(SHORT_FORMS, word)
    ? SHORT_FORMS[word]!
    : word.replace(DIGITS_BESIDE_LETTERS, "$2");
  if (stem.length > 3 && !SMALL_WORDS.has(stem))
    stem = stem
      .replace(/([aou])e(?=[a-z]{2})/g, "$1")
      .replace(/([a-z])\1+/g, "$1")
      .replace(/(?<=...)s$/, "");
  if (stems.size >= MOST_REMEMBERED) stems.clear();
  stems.set(word, stem);
  return stem;
}

export function stemsOf(list: string): Set<string> {
  return new Set(list.trim().split(/\s+/).map(stemOf));
}

/** True when one letter added, dropped, changed or swapped with its neighbour makes one word the other. */
export function differByOneLetter(a: string, b: string): boolean {
  if (a === b || Math.abs(a.length - b.length) > 1) return false;
  let start = 0;
  while (a.charCodeAt(start) === b.charCodeAt(start)) start++;
  let inA = a.length - start;
  let inB = b.length - start;
  for (
    ;
    inA > 0 && inB > 0 && a.charCodeAt(start + inA - 1) === b.charCodeAt(start + inB - 1);
    inB--
  )
    inA--;
  const swapped = inA === 2 && inB === 2 && a[start] === b[start + 1] && a[start + 1] === b[start];
  return (inA <= 1 && inB <= 1) || swapped;
}
