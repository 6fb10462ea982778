const LIGATURES: Record<string, string> = { œ: "oe", æ: "ae", ß: "ss", ø: "o", ł: "l", đ: "d" };
const PLAIN_WORDS = /^[a-z\d]+(?: [a-z\d]+)*$/i;

/** Lower-case words without accents or punctuation: "Quails' Gate Rosé" gives "quails gate rose". */
export function foldText(text: string): string {
  // Most text needs only its case changed.
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'’`]/gu, "")
    .replace(/[œæßøłđ]/g, (letter) => LIGATURES[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en-CA")} ${count === 1 ? singular : plural}`;
}
