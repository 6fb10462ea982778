import type { NamedWine } from "@/schema/imports";
import type { RunningImport } from "../importer";
import { q } from "./statement";

type BottleLine = NamedWine & { line: number; sizeMl?: number | null; pack?: number };

/** Added to the line of a row with no style, so that a row that can make a family leads. */
const UNSTYLED = 1_000_000_000;

export async function stageBarcodes(rows: BottleLine[], { space }: RunningImport): Promise<void> {
  const codes = rows.flatMap(({ line, gtin, otherGtins, style, sizeMl = null, pack }) =>
    [...(gtin ? [gtin] : []), ...(otherGtins?.split("|") ?? [])].map((code, position) => ({
      line,
      position,
      gtin: code,
      rank: style ? line : line + UNSTYLED,
      sizeMl,
      pack: pack ?? 1,
    })),
  );
  await space.insert("stagedCodes", ["line", "position", "gtin", "rank", "sizeMl", "pack"], codes);
}

export async function createBarcodeStage({ space }: RunningImport): Promise<void> {
  await space.create(
    "stagedCodes",
    q`(line integer, position integer, gtin text, rank integer, sizeMl integer, pack integer)`,
  );
}

/** Rows of one file that share a barcode are one family: each follows the first row that has it. */
export async function linkSharedBarcodes({ space }: RunningImport): Promise<void> {
  await space.run(
    q`delete from stagedCodes where not exists (select 1 from staged s where s.line = stagedCodes.line)`,
  );
  await space.analyse("stagedCodes");
  await space.create(
    "sharedCodes",
    q`as
    select gtin, min(rank) as rank, min(rank) % ${UNSTYLED} as leader from stagedCodes group by gtin having count(*) > 1`,
  );
  await space.index("sharedCodes", ["gtin"]);
  await space.create(
    "followers",
    q`as
    select c.line, cast(min(h.rank) % ${UNSTYLED} as integer) as leader
    from stagedCodes c cross join sharedCodes h where h.gtin = c.gtin and h.rank < c.rank group by c.line`,
  );
  await space.index("followers", ["line"]);
  // SQLite uses this index only because the cast gives the column a type.
  await space.index("followers", ["leader"]);
}
