import { sql } from "kysely";
import { undoTable } from "./journal";
import { q } from "./statement";
import { BARCODES, TARGETS } from "./targets";
import type { Workspace } from "./workspace";

/** Makes an import's journal name the wines that its own have since been merged into. Call it before an undo. */
export async function followMerges(space: Workspace, importId: number): Promise<void> {
  // A code that both wines carried was not this import's alone to take away.
  await space.run(q`delete from ${undoTable(BARCODES)} where importId = ${importId} and step = 'created'
    and gtin in (select rowKey from mergeTrail where holder = 'barcodes' and twinned = 1)`);
  for (const target of TARGETS.filter(({ key, values }) => [...key, ...values].includes("wineId")))
    await space.run(q`update ${undoTable(target)} as r set ${sql.id("wineId")} = f.wineId
      from formerWineIds f where r.importId = ${importId} and f.formerId = r.wineId`);
}
