import { formatCents } from "@wrs/rules/price/money";
import { countOf } from "@wrs/rules/text";
import type { PriceRow } from "@/schema/imports";
import { retailerOf, type RunningImport } from "../importer";
import { findAbsent } from "../saving/absent";
import type { Journal } from "../saving/journal";
import { matchFamilies } from "../saving/match-families";
import { placeWines } from "../saving/save-wines";
import { countRows, noteExamples, unstage } from "../saving/staged";
import { columnList, q, type Statement } from "../saving/statement";
import { LISTINGS, PRICE_TERMS } from "../saving/targets";
import { clearHolds, holdNewWines, holdPriceJumps } from "./hold-prices";
import { recordHistory } from "./price-history";
import { attachParkedStock, followListings } from "./stock-moves";

async function setAsideOlder(
  run: RunningImport,
  journal: Journal,
  listed: Statement,
): Promise<void> {
  const older = q`${listed} and (l.seenOn > s.seenOn or l.delistedOn > s.seenOn)`;
  const [first] = await run.space.all<{ line: number | null }>(
    q`select min(s.line) as line from ${older}`,
  );
  if (!first?.line) return;
  await recordHistory(journal, older);
  // The older price may have interrupted one that seemed steady.
  await recordHistory(journal, q`${listed} and l.seenOn > s.seenOn`, q`l`);
  const rows = await unstage(run, q`select s.line from ${older}`);
  run.tally.unchanged += rows;
  run.tally.warn(
    first.line,
    `A newer price is already known for ${countOf(rows, "row")}, starting here. The older one went into the history only.`,
  );
}

async function delistAbsent(run: RunningImport, journal: Journal, asOf: string): Promise<void> {
  const current = q`listings l where l.retailerId = ${retailerOf(run).id} and l.delistedOn is null`;
  const missing = q`l.seenOn <= ${asOf} and not exists (select 1 from staged s where s.sku = l.sku)`;
  const absent = await findAbsent(run, { current, missing, sku: q`l.sku`, what: "listing" });
  await journal.write(
    LISTINGS,
    q`select l.retailerId, l.sku, ${asOf} as delistedOn from ${absent}`,
    ["delistedOn"],
  );
}

/** A row that has lost its barcode, as to a spreadsheet's rounding, keeps the one that its listing had. */
function listingRows(retailerId: number): Statement {
  const lastComplete = q`(select max(completeOn) from importRuns where retailerId = ${retailerId} and state = 'done')`;
  const barcode = (column: Statement): Statement =>
    q`case when s.gtin is null and l.wineId = p.wineId then l.${column} else s.${column} end as ${column}`;
  return q`
    select ${retailerId} as retailerId, s.sku, s.line, s.name, p.wineId, ${columnList(PRICE_TERMS, "s")},
      ${barcode(q`gtin`)}, ${barcode(q`otherGtins`)}, l.priceCents as wasCents, l.wineId as wasWineId,
      case when l.id is null and ${lastComplete} > s.seenOn then ${lastComplete} end as delistedOn
    from staged s join placed p on p.line = s.line left join listings l on l.retailerId = ${retailerId} and l.sku = s.sku`;
}

function describePrice({
  priceCents,
  saleCents,
  wasCents,
}: PriceRow & { wasCents: number | null }): string {
  const was = wasCents && wasCents !== priceCents ? `${formatCents(wasCents)} to ` : "";
  return `${was}${formatCents(priceCents)}${saleCents ? `, on sale at ${formatCents(saleCents)}` : ""}`;
}

export async function savePrices(run: RunningImport, journal: Journal): Promise<void> {
  const retailerId = retailerOf(run).id;
  const sameSku = q`l.retailerId = ${retailerId} and l.sku = s.sku`;
  const listed = q`staged s cross join listings l where ${sameSku}`;
  const listedFamily = q`select s.line, w.familyId from staged s cross join listings l cross join wines w
    where ${sameSku} and w.id = l.wineId and (s.gtin is null or s.gtin = l.gtin)`;

  if (run.complete && run.asOf) await delistAbsent(run, journal, run.asOf);
  await setAsideOlder(run, journal, listed);
  if (!run.acceptJumps) await holdPriceJumps(run, journal, listed);
  await matchFamilies(run, journal, {
    known: q`${listedFamily} and s.gtin is not null`,
    lastResort: q`${listedFamily} and s.style is null`,
  });
  await placeWines(run, journal);
  if (run.origin === "feed") await holdNewWines(run, journal);

  await countRows(run, await journal.write(LISTINGS, listingRows(retailerId)));
  await noteExamples(run, describePrice);
  await followListings(run, journal);
  await attachParkedStock(run, journal);
  await recordHistory(journal, listed);
  await clearHolds(run, journal);
}
