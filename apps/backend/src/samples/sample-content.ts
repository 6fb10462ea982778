import { MAX_CURATED_WINES, type CuratedKind } from "@wrs/schemas/content";
import type { WineStyle } from "@wrs/schemas/style";
import { v7 } from "uuid";
import { currentTable } from "@/search/current-table";
import { findWines, type Criteria } from "@/search/find-wines";
import { refreshSearch } from "@/search/refresh";
import type { Services } from "@/services";

export const SAMPLE_CLIP_PATH = "/samples/pouring.mp4";

function ofStyle(style: WineStyle): Partial<Criteria> {
  return { style, minScore: 80 };
}

/** Home shows the newest list of a kind first, so these are in reverse. */
const LISTS: [CuratedKind, string, Partial<Criteria>][] = [
  ["top_price", "Weeknight bargains", { minScore: 80, sort: "price" }],
  ["top_score", "Best of the samples", { minScore: 80 }],
  ["top_style", "Rosé", ofStyle("rosé")],
  ["top_style", "White", ofStyle("white")],
  ["top_style", "Red", ofStyle("red")],
  ["occasion", "Dinner parties", { minScore: 87, maxCents: 3000 }],
  ["occasion", "Gifts", { minScore: 90, minCents: 3000 }],
  ["occasion", "Special occasions", ofStyle("sparkling")],
];

export async function loadSampleContent(services: Services): Promise<void> {
  await refreshSearch(services);
  const table = await currentTable(services);
  const made = { sample: 1 as const, createdAt: services.now().toISOString() };
  await services.db.transaction().execute(async (trx) => {
    for (const [kind, title, search] of LISTS) {
      const wines = findWines(table, { province: "BC", minCents: 0, ...search }, MAX_CURATED_WINES);
      if (wines.length === 0) continue;
      const listId = v7();
      await trx
        .insertInto("curatedLists")
        .values({ id: listId, kind, title, ...made })
        .execute();
      await trx
        .insertInto("curatedWines")
        .values(wines.map(({ wineId }, position) => ({ listId, wineId, position })))
        .execute();
    }
    await trx
      .insertInto("videos")
      .values({
        id: v7(),
        title: "How much to pour",
        url: SAMPLE_CLIP_PATH,
        durationSec: 6,
        ...made,
      })
      .execute();
  });
}

export async function removeSampleContent({ db }: Services): Promise<void> {
  await db.deleteFrom("curatedLists").where("sample", "=", 1).execute();
  await db.deleteFrom("videos").where("sample", "=", 1).execute();
}
