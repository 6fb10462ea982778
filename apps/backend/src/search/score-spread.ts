import { filterOf, type Criteria } from "./find-wines";
import { intersect } from "./slot-set";
import type { WineTable } from "./wine-table";

/** How many of the wines that meet the criteria have each score, leaving one wine out. */
export function scoreSpread(
  table: WineTable,
  criteria: Criteria,
  exceptWineId: number,
): Int32Array {
  const { sets, qualifies } = filterOf(table, criteria);
  const { blocks } = intersect(sets);
  const counts = new Int32Array(101);
  for (let block = 0; block < blocks.length; block++)
    for (let bits = blocks[block]!; bits !== 0; bits &= bits - 1) {
      const slot = block * 32 + 31 - Math.clz32(bits & -bits);
      if (qualifies(slot) && table.wineIds[slot] !== exceptWineId) counts[table.score.at(slot)]!++;
    }
  return counts;
}
