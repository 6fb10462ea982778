import { printedDigits } from "@wrs/rules/barcode/gtin";
import type { NamedWine } from "@/schema/imports";
import type { RunningImport } from "../importer";
import { MAX_ISSUES } from "../tally";
import type { Journal } from "./journal";
import { q, type Statement } from "./statement";
import { BARCODES } from "./targets";

type BottleLine = Pick<NamedWine, "gtin" | "otherGtins"> & {
  line: number;
  sizeMl?: number | null;
  pack?: number | null;
};

export async function stageBarcodes(rows: BottleLine[], { space }: RunningImport): Promise<void> {
  const codes = rows.flatMap(({ line, gtin, otherGtins, sizeMl = null, pack }) =>
    [...(gtin ? [gtin] : []), ...(otherGtins?.split("|") ?? [])].map((code) => ({
      line,
      gtin: code,
      sizeMl,
      pack: pack ?? 1,
    })),
  );
  await space.insert("stagedCodes", ["line", "gtin", "sizeMl", "pack"], codes);
}

export async function createBarcodeStage({ space }: RunningImport): Promise<void> {
  await space.create("stagedCodes", q`(line integer, gtin text, sizeMl integer, pack integer)`);
}

/** Finds the codes that several rows of the file have, and the first row with each. */
export async function linkSharedBarcodes({ space }: RunningImport): Promise<void> {
  await space.run(
    q`delete from stagedCodes where not exists (select 1 from staged s where s.line = stagedCodes.line)`,
  );
  await space.analyse("stagedCodes");
  await space.create(
    "sharedCodes",
    q`as select gtin, min(line) as leader from stagedCodes group by gtin having count(*) > 1`,
  );
  await space.index("sharedCodes", ["gtin"]);
}

function carriers(condition: Statement): Statement {
  return q`barcodes b cross join wines w cross join families f where b.gtin = c.gtin and w.id = b.wineId and f.id = w.familyId and ${condition}`;
}

const RIVALS = carriers(q`f.id <> p.familyId and f.sample = 0`);

const FIRST_IN_FILE = q`not exists (
  select 1 from sharedCodes h cross join placed l where h.gtin = c.gtin and l.line = h.leader and l.familyId <> p.familyId)`;

/**
 * A retailer's code is on its bottle, so a row of prices or barcodes always gets it, and a scan then asks which wine it is.
 * Any other row gets only a code that no other wine has.
 */
export async function saveBarcodes(run: RunningImport, journal: Journal): Promise<void> {
  const isFree = q`(exists (select 1 from ${carriers(q`f.id = p.familyId`)}) or not exists (select 1 from ${RIVALS}) and ${FIRST_IN_FILE})`;
  await journal.write(
    BARCODES,
    q`select c.gtin, p.wineId, max(c.sizeMl) as sizeMl, min(c.pack) as pack, min(p.namingId) as namingId
    from stagedCodes c cross join placed p where p.line = c.line and ${["prices", "barcodes"].includes(run.kind) ? q`true` : isFree}
      and not exists (select 1 from barcodes b where b.gtin = c.gtin and b.wineId = p.wineId and (b.sizeMl is not null or c.sizeMl is null))
    group by c.gtin, p.wineId`,
  );
  await run.space.create(
    "disputed",
    q`as select c.line, c.gtin, b.wineId, b.namingId, f.id as familyId, f.name from stagedCodes c cross join placed p cross join ${RIVALS} and p.line = c.line`,
  );
  const disputes = await run.space.all<{ line: number; gtin: string; name: string }>(
    q`select line, gtin, min(name) as name from disputed group by line, gtin limit ${MAX_ISSUES}`,
  );
  for (const { line, gtin, name } of disputes)
    run.tally.warn(
      line,
      `The barcode ${printedDigits(gtin)} was also given for "${name}", which is another wine, so the two stay apart.`,
    );
}

/** A list may correct a code. It then leaves the wine that no listing gives it to any more, unless an editor put it there. */
export async function dropCorrectedBarcodes(journal: Journal): Promise<void> {
  await journal.remove(
    BARCODES,
    q`(select distinct gtin, wineId, familyId from disputed where namingId is not null) d cross join barcodes r
    where r.gtin = d.gtin and r.wineId = d.wineId and not exists (
      select 1 from wines w cross join listings l where w.familyId = d.familyId and l.wineId = w.id and l.delistedOn is null
        and (l.gtin = d.gtin or l.otherGtins like '%' || d.gtin || '%'))`,
  );
}
