import { normaliseCode } from "@wrs/rules/barcode/normalise";
import { bareCode } from "@wrs/rules/catalogue/sku";
import type { Province } from "@wrs/schemas/province";
import type { Db } from "@/database/open";
import type { Criteria } from "./find-wines";

type CodedWines = NonNullable<Criteria["coded"]>;

const MAX_WINES_PER_CODE = 1000;
/** As shelf tags print it: "LCBO# 523001", "SKU 523001" or "#523001". */
const PRODUCT_NUMBER = /^(?:[a-z]* ?# ?|(?:sku|lcbo|saq|code|item):? )?(\d[\d ,.]*|\S*\d\S*)$/i;
const YEAR_OR_ITS_START = /^(1|2|(19|20)\d{0,2})$/;

async function byBarcode(db: Db, text: string): Promise<CodedWines> {
  const code = normaliseCode(text);
  if (!code.ok) return [];
  return db
    .selectFrom("barcodes")
    .innerJoin("wines", "wines.id", "barcodes.wineId")
    .select(["wineId", "familyId"])
    .where("gtin", "in", [code.gtin, code.alternative ?? code.gtin])
    .limit(MAX_WINES_PER_CODE)
    .execute();
}

/** Retailers use the same numbers for different wines, so the province's own come before all others. */
async function byProductNumber(db: Db, text: string, province?: Province): Promise<CodedWines> {
  const typed = PRODUCT_NUMBER.exec(text)?.[1];
  if (!typed || YEAR_OR_ITS_START.test(text)) return [];
  const listed = await db
    .selectFrom("retailers")
    // SQLite keeps the order of a cross join, and so reads one listing of each retailer.
    .crossJoin("listings")
    .whereRef("retailerId", "=", "retailers.id")
    .innerJoin("wines", "wines.id", "listings.wineId")
    .select(["wineId", "familyId", "province"])
    .where("sku", "in", [bareCode(typed), typed.toUpperCase()])
    .limit(MAX_WINES_PER_CODE)
    .execute();
  const local = listed.filter((listing) => listing.province === province);
  return local.length > 0 ? local : listed;
}

/** The wines that a text names as a barcode or a retailer's product number. */
export async function codedWines(db: Db, text = "", province?: Province): Promise<CodedWines> {
  return [...(await byBarcode(db, text)), ...(await byProductNumber(db, text.trim(), province))];
}
