import { groupBy } from "@wrs/rules/group-by";
import { foldText } from "@wrs/rules/text";
import {
  CURATED_KINDS,
  LISTS_PER_KIND,
  type CuratedKind,
  type Home,
  type HomeList,
} from "@wrs/schemas/content";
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

/** Where we know no prices at all, we can't say that a list's wines aren't sold. */
function isOfUse({ wines }: HomeList): boolean {
  return wines.some((wine) => wine.price ?? wine.otherVintagePrice ?? !wine.provinceHasPrices);
}

export async function homeOf(services: Services, province: Province): Promise<Home> {
  const picks = automaticPicks(await currentTable(services), province);
  const chosen: PickedList[] = [];
  for (const kind of CURATED_KINDS) chosen.push(...(await curatedOfKind(services, kind)));

  const listed = [...chosen, ...picks.lists].flatMap(({ wineIds }) => wineIds);
  const shown = [...new Set([...picks.sales, ...picks.bonusPoints, ...listed])];
  const summaries = await wineSummariesById(services, shown, province);
  const winesOf = (wineIds: number[]): WineSummary[] =>
    wineIds.flatMap((id) => summaries.get(id) ?? []);
  const filled = ({ wineIds, ...list }: PickedList): HomeList => ({
    ...list,
    wines: winesOf(wineIds),
  });

  // An editor's lists lead, and replace only an automatic one of the same kind and title.
  const curated = chosen.map(filled).filter(isOfUse);
  const nameOf = ({ kind, title }: Omit<HomeList, "wines">): string => `${kind} ${foldText(title)}`;
  const taken = new Set(curated.map(nameOf));
  const lists = [...curated, ...picks.lists.filter((list) => !taken.has(nameOf(list))).map(filled)];
  return {
    sales: winesOf(picks.sales),
    bonusPoints: winesOf(picks.bonusPoints),
    lists: CURATED_KINDS.flatMap((kind) => lists.filter((list) => list.kind === kind)),
    videos: (await newestVideos(services.db, VIDEOS_SHOWN)).items,
  };
}
