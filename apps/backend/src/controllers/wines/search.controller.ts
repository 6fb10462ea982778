import { normaliseCode } from "@wrs/rules/barcode/normalise";
import { SEARCH_PAGE_SIZE, type SearchPage, type SearchQuery } from "@wrs/schemas/search";
import { isAmong } from "@/database/is-among";
import { currentTable } from "@/search/current-table";
import { findWines, type Criteria } from "@/search/find-wines";
import type { Standing } from "@/search/leaders";
import type { Services } from "@/services";
import { pageOf } from "@/utils/paging";
import { Problem } from "@/utils/problem";
import { wineSummaries } from "./wines.controller";

const MAX_WINES_PER_BARCODE = 1000;

function readCursor(cursor: string, sort: string): Standing {
  const [, madeFor, merit, wineId] = /^([a-z]+)-(\d{1,9})-(\d{1,10})$/.exec(cursor) ?? [];
  if (madeFor !== sort)
    throw new Problem("invalid", "That cursor isn't from this search. Search again.");
  return { merit: Number(merit), wineId: Number(wineId) };
}

/** Digits that are no known barcode stay words, since a name or a year may be digits too. */
async function byBarcode({ db }: Services, text = ""): Promise<Partial<Criteria>> {
  const code = normaliseCode(text);
  if (!code.ok) return {};
  const among = await db
    .selectFrom("barcodes")
    .innerJoin("wines", "wines.id", "barcodes.wineId")
    .select(["wineId", "familyId"])
    .where("gtin", "in", [code.gtin, code.alternative ?? code.gtin])
    .limit(MAX_WINES_PER_BARCODE)
    .execute();
  return among.length > 0 ? { q: "", among } : {};
}

export async function searchWines(services: Services, query: SearchQuery): Promise<SearchPage> {
  const { sort = "score", cursor, province } = query;
  const after = cursor ? readCursor(cursor, sort) : undefined;
  const criteria = { ...query, ...(await byBarcode(services, query.q)) };
  const found = findWines(await currentTable(services), criteria, SEARCH_PAGE_SIZE + 1, after);
  const page = pageOf(found, SEARCH_PAGE_SIZE, ({ merit, wineId }) => `${sort}-${merit}-${wineId}`);
  const wineIds = page.items.map(({ wineId }) => wineId);
  return { ...page, items: await wineSummaries(services, wineIds, province) };
}

/** The families of the `limit` best-scored wines that have a word starting with each word of the text. */
export async function familyIdsMatching(
  services: Services,
  text: string,
  limit: number,
): Promise<number[]> {
  const { db } = services;
  // The province matters only to prices and stock.
  const found = findWines(await currentTable(services), { q: text, province: "ON" }, limit);
  const wines = await db
    .selectFrom("wines")
    .select("familyId")
    .distinct()
    .where(isAmong(db, "id", JSON.stringify(found.map(({ wineId }) => wineId))))
    .execute();
  return wines.map(({ familyId }) => familyId);
}
