import { foldText } from "../text";
import type { FamilyIdentity } from "./family-key";

/** Words that lists add or drop at will. None of them tells one of a producer's wines from another. */
const FILLER = new Set(
  `the and et de du des la le les di del wine wines winery vineyard vineyards estates cellar cellars
  family chateau domaine bodega bodegas cantina weingut ltd inc co vqa doc docg aoc igt`.split(
    /\s+/,
  ),
);

/** Equal for names that differ only in word order, filler words, doubled letters or a final s. */
export function fingerprintOf({ producer, name, style }: FamilyIdentity): string {
  const words = foldText(`${producer} ${name}`)
    .replace(/\bestate winery\b/g, "")
    .split(" ")
    .filter((word) => word && !FILLER.has(word))
    .map((word) => (word.length > 3 ? word.replace(/([a-z])\1+/g, "$1").replace(/s$/, "") : word));
  return `${[...new Set(words)].sort().join(" ")}|${style}`;
}
