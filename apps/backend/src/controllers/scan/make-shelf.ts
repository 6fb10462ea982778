import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";
import { packShelf, type ShelvedBottle } from "@wrs/rules/barcode/shelf";
import type { Province } from "@wrs/schemas/province";
import type { RetailerNote, Review } from "@wrs/schemas/review";
import type { Wine } from "@wrs/schemas/wine";
import { winesByBarcode } from "@/controllers/wines/wines.controller";
import type { Db } from "@/database/open";
import type { Services } from "@/services";

export interface MadeShelf {
  edition: string;
  codes: number;
  /** The whole answer, as it is sent. */
  gzipped: Uint8Array<ArrayBuffer>;
}

/** Most boards publish no barcodes, so any code of a wine that the province lists counts. */
async function codesSoldIn(db: Db, province: Province): Promise<string[]> {
  const listed = db
    .selectFrom("listings")
    .innerJoin("retailers", "retailers.id", "listings.retailerId")
    .innerJoin("wines", "wines.id", "listings.wineId")
    .select("familyId")
    .where("province", "=", province)
    .where("delistedOn", "is", null);
  const rows = await db
    .selectFrom("barcodes")
    .innerJoin("wines", "wines.id", "barcodes.wineId")
    .select("gtin")
    .distinct()
    .where("familyId", "in", listed)
    .orderBy("gtin")
    .execute();
  return rows.map(({ gtin }) => gtin);
}

function summaryOnly<Note extends Review | RetailerNote>(note: Note | null): Note | null {
  if (!note?.plain.summary) return note;
  return { ...note, text: "", terms: [], plain: { ...note.plain, proof: {} } };
}

/** Leaves out what needs a connection anyway, and the critic's full words. */
function abridged(wine: Wine): Wine {
  return {
    ...wine,
    labelImageUrl: null,
    barcodes: [],
    vintages: [],
    // Or else every midnight would make a new edition.
    dayEndsAt: new Date(0).toISOString(),
    review: summaryOnly(wine.review),
    otherReviews: [],
    retailerNote: summaryOnly(wine.retailerNote),
    otherVintageReview: summaryOnly(wine.otherVintageReview),
  };
}

/** Scans every code as a shopper would, so that the shelf has no rules of its own. */
export async function makeShelf(services: Services, province: Province): Promise<MadeShelf> {
  const gtins = await codesSoldIn(services.db, province);
  const bottles: ShelvedBottle[] = [];
  for (const gtin of gtins)
    for (const wine of await winesByBarcode(services, gtin, province))
      bottles.push({ gtin, wine: abridged(wine) });
  const shelf = packShelf(bottles);
  const edition = createHash("sha256").update(JSON.stringify(shelf)).digest("base64url");
  const facts = { edition, codes: gtins.length };
  return { ...facts, gzipped: gzipSync(JSON.stringify({ ...facts, shelf }), { level: 9 }) };
}
