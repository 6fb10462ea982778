import { groupBy } from "@wrs/rules/group-by";
import { CURATED_KINDS, LISTS_PER_KIND, type CuratedKind, type Home } from "@wrs/schemas/content";
import type { Province } from "@wrs/schemas/province";
import type { WineSummary } from "@wrs/schemas/wine";
import { wineSummariesById } from "@/controllers/wines/wines.controller";
import { precompile } from "@/database/precompile";
import { automaticPicks, type PickedList } from "@/search/automatic-lists";
import { currentTable } from "@/search/current-table";
import type { Services } from "@/services";
import { newestVideos } from "./videos.controller";

const VIDEOS_SHOWN = 3;

const curatedPlaces = precompile((db, { kind }: { kind: CuratedKind }) =>
  db
    .selectFrom("curatedWines")
    .innerJoin("curatedLists", "curatedLists.id", "curatedWines.listId")
    .select(["listId", "title", "sample", "wineId"])
    .where("listId", "in", (eb) =>
      eb
        .selectFrom("curatedLists")
        .select("id")
        .where("kind", "=", kind)
        .orderBy("position")
        .orderBy("id", "desc")
        .limit(LISTS_PER_KIND),
    )
    .orderBy("curatedLists.position")
    .orderBy("listId", "desc")
    .orderBy("curatedWines.position"),
);

async function curatedOfKind({ db }: Services, kind: CuratedKind): Promise<PickedList[]> {
  const byList = groupBy(await curatedPlaces(db, { kind }), ({ listId }) => listId);
  return [...byList.values()].map((places) => ({
    kind,
    title: places[0]!.title,
    chosenBy: places[0]!.sample ? "sample" : "editor",
    wineIds: places.map(({ wineId }) => wineId),
  }));
}

export async function homeOf(services: Services, province: Province): Promise<Home> {
  const picks = automaticPicks(await currentTable(services), province);
  const lists: PickedList[] = [];
  for (const kind of CURATED_KINDS) {
    const curated = await curatedOfKind(services, kind);
    lists.push(
      ...(curated.length > 0 ? curated : picks.lists.filter((list) => list.kind === kind)),
    );
  }

  const shown = [picks.sales, picks.bonusPoints, ...lists.map(({ wineIds }) => wineIds)].flat();
  const summaries = await wineSummariesById(services, shown, province);
  const winesOf = (wineIds: number[]): WineSummary[] =>
    wineIds.flatMap((id) => summaries.get(id) ?? []);
  return {
    sales: winesOf(picks.sales),
    bonusPoints: winesOf(picks.bonusPoints),
    lists: lists.map(({ wineIds, ...list }) => ({ ...list, wines: winesOf(wineIds) })),
    videos: (await newestVideos(services.db, VIDEOS_SHOWN)).items,
  };
}
