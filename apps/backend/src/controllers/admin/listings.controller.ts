import { printedDigits } from "@wrs/rules/barcode/gtin";
import { bareCode } from "@wrs/rules/catalogue/sku";
import { formatDay } from "@wrs/rules/days";
import type { Stored } from "@wrs/schemas/admin/collection";
import type { ListingChanges, listingCollection } from "@wrs/schemas/admin/listings";
import { sql, type Expression, type Selectable, type SqlBool } from "kysely";
import { addBarcode } from "@/catalogue/add-wines";
import { noteCorrections } from "@/catalogue/corrections";
import { wineOf } from "@/catalogue/families";
import { recordSighting } from "@/catalogue/price-history";
import { retailerClock } from "@/catalogue/retailers";
import { dropOvertakenCounts } from "@/catalogue/stock-counts";
import { addRows, changeRows, removeRows } from "@/catalogue/writes";
import type { Db } from "@/database/open";
import type { Edit } from "@/database/transaction";
import { claimVersion } from "@/database/versions";
import type { Tables } from "@/schema/tables";
import { fieldProblem } from "@/utils/problem";
import { gtinOf, refuseSharing } from "./barcodes.controller";
import { splitKey, type CollectionQueries } from "./collection";
import { listListings } from "./listing-rows";
import { retailerOf, type Retailer } from "./retailers.controller";

type Listing = Selectable<Tables["listings"]>;
type Columns = Omit<ListingChanges, "wineId" | "barcode" | "delisted" | "seenOn"> &
  Pick<Listing, "wineId" | "gtin" | "delistedOn" | "seenOn">;

/** Imports and the history go by this day, so it may not run ahead of today or behind itself. */
function daySeen(changes: ListingChanges, today: string, before?: Listing): string {
  const { seenOn, priceCents, saleCents } = changes;
  const unchanged = before?.priceCents === priceCents && before.saleCents === saleCents;
  if (seenOn === null) return unchanged ? before.seenOn : today;
  if (seenOn > today) throw fieldProblem("invalid", "seenOn", "That day is still to come.");
  if (before && seenOn < before.seenOn)
    throw fieldProblem(
      "invalid",
      "seenOn",
      `We have a later price, of ${formatDay(before.seenOn)}.`,
    );
  return seenOn;
}

async function columnsFor(
  { trx, now }: Edit,
  retailer: Retailer,
  changes: ListingChanges,
  before?: Listing,
): Promise<Columns> {
  const { barcode, delisted, ...terms } = changes;
  const { today } = await retailerClock(trx, retailer.id, now);
  const wine = await wineOf(trx, changes.wineId);
  // Eight printed digits can be read two ways, so an untouched code is not read again.
  const untouched = before?.gtin && printedDigits(before.gtin) === barcode;
  const gtin = untouched ? before.gtin : barcode ? gtinOf(barcode) : null;
  if (gtin && gtin !== before?.gtin) await refuseSharing(trx, gtin, wine.familyId);
  const moved = wine.id !== before?.wineId;
  const codes = moved ? [gtin, ...(before?.otherGtins?.split("|") ?? [])] : untouched ? [] : [gtin];
  for (const code of codes) if (code) await addBarcode(trx, wine, { ...terms, gtin: code });
  return {
    ...terms,
    wineId: wine.id,
    gtin,
    seenOn: daySeen(changes, today, before),
    delistedOn: delisted ? (before?.delistedOn ?? today) : null,
  };
}

/** Stores count by SKU, so their counts follow a listing to another wine. */
async function moveStock(trx: Db, { wineId, retailerId, sku }: Listing, to: number): Promise<void> {
  const stores = trx.selectFrom("stores").select("id").where("retailerId", "=", retailerId);
  const countsOf = (id: number): Expression<SqlBool> =>
    sql`"wineId" = ${id} and sku = ${sku} and "storeId" in ${stores}`;
  await removeRows(trx, "stock", countsOf(to));
  await changeRows(trx, "stock", countsOf(wineId), { wineId: to });
  await dropOvertakenCounts(trx, to);
}

async function claimListing(trx: Db, { id, version }: Stored): Promise<[Retailer, Listing]> {
  const [slug, sku] = splitKey(id);
  const retailer = await retailerOf(trx, slug);
  return [retailer, await claimVersion(trx, "listings", { retailerId: retailer.id, sku }, version)];
}

export const listingQueries: CollectionQueries<typeof listingCollection> = {
  list: listListings,

  async add(edit, { retailer: slug, sku: typedSku, ...changes }) {
    const sku = bareCode(typedSku);
    const retailer = await retailerOf(edit.trx, slug);
    const columns = await columnsFor(edit, retailer, changes);
    const [added] = await addRows(edit.trx, "listings", [
      { ...columns, retailerId: retailer.id, sku },
    ]);
    if (!added) throw fieldProblem("conflict", "sku", `${retailer.name} already lists that SKU.`);
    await noteCorrections(edit.trx, "listings", { id: added.id }, columns);
    await recordSighting(edit.trx, added.id, columns);
    return `${slug}:${sku}`;
  },

  async save(edit, seen, changes) {
    const { trx } = edit;
    const [retailer, before] = await claimListing(trx, seen);
    const columns = await columnsFor(edit, retailer, changes, before);
    await noteCorrections(trx, "listings", before, columns);
    await changeRows(trx, "listings", { id: before.id }, columns);
    await recordSighting(trx, before.id, columns);
    if (columns.wineId !== before.wineId) await moveStock(trx, before, columns.wineId);
  },

  async remove({ trx }, seen) {
    const [, listing] = await claimListing(trx, seen);
    await removeRows(trx, "listings", { id: listing.id });
  },
};
