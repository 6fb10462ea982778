import { printedDigits } from "@wrs/rules/barcode/gtin";
import { retailerOf, type Importer, type RunningImport } from "../importer";
import { Rejection, skuOf, type RowContext } from "../reading/fields";
import type { Cells } from "../reading/mapping";
import { barcodesIn, MAX_BARCODES } from "../reading/named-wine";
import type { Journal } from "../saving/journal";
import { linkSharedBarcodes, saveBarcodes, stageBarcodes } from "../saving/shared-barcodes";
import { countRows, EXAMPLES, rejectStaged } from "../saving/staged";
import { q, type Statement } from "../saving/statement";
import { LISTING_CODES } from "../saving/targets";

interface BarcodeRow {
  sku: string;
  gtin: string;
  otherGtins: string | null;
}

function readBarcodeRow(cells: Cells, { warn }: RowContext): BarcodeRow {
  const sku = skuOf(cells);
  const faults: string[] = [];
  const [gtin, ...others] = barcodesIn(cells, { warn: (reason) => faults.push(reason) });
  if (!gtin) throw new Rejection(faults[0] ?? "The barcode is missing.");
  for (const fault of faults) warn(fault);
  return { sku, gtin, otherGtins: others.join("|") || null };
}

function listingOfRow(run: RunningImport): Statement {
  return q`listings l where l.retailerId = ${retailerOf(run).id} and l.sku = s.sku`;
}

/** Fills `newCodes`, and rejects the rows of a SKU that would have too many. */
async function findNewCodes(run: RunningImport): Promise<void> {
  const codes = q`coalesce(l.gtin || '|', '') || coalesce(l.otherGtins || '|', '')`;
  await run.space.create(
    "newCodes",
    q`as select s.sku, c.gtin, min(s.line) as line, min(length(${codes})) / 15 as had
    from stagedCodes c cross join staged s cross join ${listingOfRow(run)}
      and s.line = c.line and ${codes} not like '%' || c.gtin || '%' group by s.sku, c.gtin`,
  );
  await rejectStaged(
    run,
    q`select line, ${`That SKU would have over ${MAX_BARCODES} barcodes.`} as reason from staged
    where sku in (select sku from newCodes group by sku having count(*) + min(had) > ${MAX_BARCODES})`,
  );
  await run.space.run(
    q`delete from newCodes where not exists (select 1 from staged s where s.line = newCodes.line)`,
  );
}

async function noteNewCodes(run: RunningImport): Promise<void> {
  const { space, tally } = run;
  await countRows(run, {
    created: await space.count(q`(select distinct line from newCodes) n`),
    updated: 0,
  });
  const first = await space.all<{ line: number; name: string; gtin: string }>(q`
    select s.line, f.name, s.gtin from (select * from newCodes order by line limit ${EXAMPLES}) s
    join placed p on p.line = s.line join families f on f.id = p.familyId order by s.line`);
  for (const { gtin, ...row } of first)
    tally.examples.push({ ...row, change: `New: ${printedDigits(gtin)}` });
}

/** A code goes to its SKU's wine, which makes it open, and to the listing, which picks its price. */
async function saveListingCodes(run: RunningImport, journal: Journal): Promise<void> {
  const { space } = run;
  const listing = listingOfRow(run);
  await rejectStaged(
    run,
    q`select s.line, 'The retailer has no SKU "' || s.sku || '". Import its prices first.' as reason
    from staged s where not exists (select 1 from ${listing})`,
  );
  await findNewCodes(run);
  await space.create(
    "placed",
    q`(line integer primary key, familyId integer, wineId integer, namingId integer, sizeMl integer, pack integer)`,
  );
  await space.run(q`insert into placed select s.line, (select familyId from wines w where w.id = l.wineId),
    l.wineId, l.namingId, l.sizeMl, l.pack from staged s cross join ${listing}`);
  await space.analyse("placed");
  await space.run(
    q`update stagedCodes as c set sizeMl = p.sizeMl, pack = p.pack from placed p where p.line = c.line`,
  );
  await saveBarcodes(run, journal);
  await journal.write(
    LISTING_CODES,
    q`select l.retailerId, l.sku, l.wineId, coalesce(l.otherGtins || '|', '') || s.codes as otherGtins,
      coalesce(l.addedGtins || '|', '') || s.codes as addedGtins
    from (select sku, string_agg(gtin, '|' order by gtin) as codes from newCodes group by sku) s cross join ${listing}`,
  );
  await noteNewCodes(run);
}

export const barcodeImporter: Importer<BarcodeRow> = {
  columns: { sku: "text", gtin: "text", otherGtins: "text" },
  read: (file, run) => file.read(readBarcodeRow, run.tally),
  stage: stageBarcodes,
  prepare: linkSharedBarcodes,
  save: saveListingCodes,
};
