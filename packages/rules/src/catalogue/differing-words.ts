import { piecesOf, type Piece } from "./terms";
import { SMALL_WORDS, stemOf, wordsOf } from "./words";

/** Cuts a name into parts that join up to it, and marks the words that the other name lacks under any spelling. */
export function markDifferences(name: string, other: string): { text: string; differs: boolean }[] {
  const theirs = piecesOf(other);
  const stems = new Set(theirs.flatMap((piece) => piece.stems));
  const isShared = ({ term }: Piece): boolean =>
    term !== undefined && theirs.some((piece) => piece.term === term);
  for (const piece of piecesOf(name).filter(isShared))
    for (const stem of piece.stems) stems.add(stem);
  return name
    .split(/([\p{L}\p{N}'’]+)/u)
    .filter(Boolean)
    .map((text) => ({
      text,
      differs: wordsOf(text).some((word) => !SMALL_WORDS.has(word) && !stems.has(stemOf(word))),
    }));
}
