import { formatCents } from "@wrs/rules/price/money";
import { STANDARD_ML } from "@wrs/rules/price/size";
import { countOf } from "@wrs/rules/text";
import type { PriceRow } from "@/schema/imports";
import { retailerOf, type RunningImport } from "../importer";
import { findAbsent } from "../saving/absent";
import type { Journal } from "../saving/journal";
import { matchFamilies } from "../saving/match-families";
import { isCorrected } from "../saving/merge-fields";
import { placeWines } from "../saving/save-wines";
import { dropCorrectedBarcodes } from "../saving/shared-barcodes";
import { countRows, noteExamples, unstage } from "../saving/staged";
import { q, type Statement } from "../saving/statement";
import { LISTINGS } from "../saving/targets";
import { clearHolds, holdNewWines, holdUnlikelyPrices } from "./hold-prices";
import { listingRows } from "./listing-rows";
import { recordHistory } from "./price-history";
import { attachParkedStock, followListings } from "./stock-moves";
import { saveUpcoming } from "./upcoming-prices";

/** An editor's sale gives a listing that day's date, but says nothing newer of its regular price. */
async function catchUpWithEdits(run: RunningImport): Promise<void> {
  await run.space
    .run(q`update staged as s set seenOn = t.seenOn from corrections k cross join listings t
    where k.tableName = 'listings' and k.field = ${"seenOn"} and t.id = k.rowId and t.retailerId = ${retailerOf(run).id}
      and s.sku = t.sku and k.filed <= s.seenOn and s.seenOn < t.seenOn and not ${isCorrected(LISTINGS, "priceCents")}`);
}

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
  const absent = await findAbsent(run, {
    current,
    missing,
    sku: q`l.sku`,
    what: "listing",
    mostPercent: 5,
  });
  if (asOf > run.today) return;
  await journal.write(
    LISTINGS,
    q`select l.retailerId, l.sku, ${asOf} as delistedOn from ${absent}`,
    ["delistedOn"],
  );
}

function describePrice({ priceCents, saleCents }: PriceRow, was?: PriceRow): string {
  const from = was && was.priceCents !== priceCents ? `${formatCents(was.priceCents)} to ` : "";
  const noSale = was?.saleCents ? ", no longer on sale" : "";
  return `${from}${formatCents(priceCents)}${saleCents ? `, on sale at ${formatCents(saleCents)}` : noSale}`;
}

export async function savePrices(run: RunningImport, journal: Journal): Promise<void> {
  const retailerId = retailerOf(run).id;
  const sameSku = q`l.retailerId = ${retailerId} and l.sku = s.sku`;
  const listed = q`staged s cross join listings l where ${sameSku}`;

  if (run.complete && run.asOf) await delistAbsent(run, journal, run.asOf);
  await saveUpcoming(run, journal);
  await catchUpWithEdits(run);
  await setAsideOlder(run, journal, listed);
  if (!run.acceptJumps) await holdUnlikelyPrices(run, journal);
  await matchFamilies(
    run,
    journal,
    q`s.priceCents * 1000.0 / (coalesce(s.sizeMl, ${STANDARD_ML}) * s.pack)`,
  );
  await placeWines(run, journal);
  if (run.origin === "feed") await holdNewWines(run, journal);

  await countRows(run, await journal.write(LISTINGS, await listingRows(run, journal)));
  await noteExamples(run, journal, describePrice);
  await followListings(run, journal);
  await attachParkedStock(run, journal);
  await dropCorrectedBarcodes(journal);
  await recordHistory(journal, listed, q`l`);
  await clearHolds(run, journal);
}
