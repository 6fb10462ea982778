import type { Province } from "@wrs/schemas/province";
import {
  MAX_SEARCH_LENGTH,
  SEARCH_PAGE_SIZE,
  type Region,
  type SearchPage,
  type SearchQuery,
} from "@wrs/schemas/search";
import type { WineSummary } from "@wrs/schemas/wine";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import { codedWines } from "@/search/coded-wines";
import { currentTable } from "@/search/current-table";
import { findWines } from "@/search/find-wines";
import type { Standing } from "@/search/leaders";
import { matchWines } from "@/search/match-wines";
import { suggestRegions } from "@/search/regions";
import type { Services } from "@/services";
import { pageOf } from "@/utils/paging";
import { Problem } from "@/utils/problem";
import { wineSummaries } from "./wines.controller";

/** The share of a title's words that a wine needs, to be offered as perhaps that wine. */
const LIKELY_SHARE = 0.5;
const NEAREST_SHOWN = 10;
const WINES_CHECKED_FOR_COUNTS = 200;

/** True when there are wines, but no store in the province has given a count for any of them. */
async function isStockUnknown(db: Db, wines: Standing[], province: Province): Promise<boolean> {
  const count = db
    .selectFrom("stock")
    .crossJoin("stores")
    .crossJoin("retailers")
    .select("storeId")
    .where(isAmong(db, "wineId", JSON.stringify(wines.map(({ wineId }) => wineId))))
    .whereRef("stores.id", "=", "storeId")
    .whereRef("retailers.id", "=", "retailerId")
    .where("province", "=", province)
    .limit(1);
  return wines.length > 0 && !(await count.executeTakeFirst());
}

function readCursor(cursor: string, sort: string): Standing {
  const [, madeFor, merit, wineId] = /^([a-z]+)-(\d{1,12})-(\d{1,10})$/.exec(cursor) ?? [];
  if (madeFor !== sort)
    throw new Problem("invalid", "That cursor isn't from this search. Search again.");
  return { merit: Number(merit), wineId: Number(wineId) };
}

function rowsOf(services: Services, found: Standing[], province: Province): Promise<WineSummary[]> {
  const wineIds = found.map(({ wineId }) => wineId);
  return wineSummaries(services, wineIds, province);
}

export async function searchWines(services: Services, query: SearchQuery): Promise<SearchPage> {
  const { sort = "score", cursor, province, q } = query;
  const after = cursor ? readCursor(cursor, sort) : undefined;
  const criteria = { ...query, coded: await codedWines(services.db, q, province) };
  const table = await currentTable(services);
  const found =
    sort === "match"
      ? matchWines(table, criteria, SEARCH_PAGE_SIZE + 1, after)
      : findWines(table, { ...criteria, sort }, SEARCH_PAGE_SIZE + 1, after);
  if (found.length > 0 || after) {
    const page = pageOf(found, SEARCH_PAGE_SIZE, (last) => `${sort}-${last.merit}-${last.wineId}`);
    return { ...page, items: await rowsOf(services, page.items, province) };
  }

  const nothing: SearchPage = { items: [], nextCursor: null };
  const nearest = sort === "match" ? [] : matchWines(table, criteria, NEAREST_SHOWN);
  if (nearest.length > 0) nothing.nearest = await rowsOf(services, nearest, province);
  else if (query.inStock) {
    const wanted = matchWines(table, { ...criteria, inStock: false }, WINES_CHECKED_FOR_COUNTS);
    nothing.stockUnknown = await isStockUnknown(services.db, wanted, province);
  }
  return nothing;
}

/** The wines that a title may be, likeliest first and one year of each. None when no name comes close. */
export async function closestWines(
  services: Services,
  title: string,
  province: Province,
  limit: number,
): Promise<WineSummary[]> {
  const criteria = { q: title.slice(0, MAX_SEARCH_LENGTH), province, likelyShare: LIKELY_SHARE };
  return rowsOf(services, matchWines(await currentTable(services), criteria, limit), province);
}

/**
 * For the console: the families of up to `limit` wines, closest first.
 * A table wants every word, and takes the closest only when no wine has them all.
 */
export async function familyIdsMatching(
  services: Services,
  q: string,
  limit: number,
  wanted: "every word" | "closest" = "every word",
): Promise<number[]> {
  const { db } = services;
  // The province matters only to prices and stock.
  const criteria = { q, province: "ON" as const, coded: await codedWines(db, q) };
  const table = await currentTable(services);
  const exact = wanted === "closest" ? [] : findWines(table, criteria, limit);
  const wineIds = (exact[0] ? exact : matchWines(table, criteria, limit)).map(
    ({ wineId }) => wineId,
  );
  const wines = await db
    .selectFrom("wines")
    .select(["id", "familyId"])
    .where(isAmong(db, "id", JSON.stringify(wineIds)))
    .execute();
  const familyOf = new Map(wines.map(({ id, familyId }) => [id, familyId]));
  return [...new Set(wineIds.flatMap((id) => familyOf.get(id) ?? []))];
}

export async function regionsLike(services: Services, text = ""): Promise<Region[]> {
  return suggestRegions(await currentTable(services), text);
}
