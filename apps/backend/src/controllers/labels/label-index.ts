import type { Services } from "@/services";
import { storedFeatures, type Features } from "@/vision/labels/features";
import { INDEXED_FEATURES } from "@/vision/labels/shortlist";
import { labelIndexThread } from "@/vision/threads";

const LABELS_PER_READ = 100;
const SHORTLIST = 20;

export interface ShortlistedLabel {
  wineId: number;
  photoKey: string;
  features: Features;
}

/** Gives this server's index the labels that any process has added since it last looked. */
async function catchUp(services: Services): Promise<void> {
  let page: { position: number; features: Features }[] = [];
  do {
    const lastPosition = await labelIndexThread(services)("learn", page);
    const rows = await services.db
      .selectFrom("labels")
      .select(["position", "features"])
      .where("position", ">", lastPosition)
      .orderBy("position")
      .limit(LABELS_PER_READ)
      .execute();
    page = rows.map((row) => ({
      position: row.position!,
      features: storedFeatures(row.features!, INDEXED_FEATURES),
    }));
  } while (page.length > 0);
}

/** The index knows only positions, so a label's wine is always the one that the database names now. */
export async function shortlistLabels(
  services: Services,
  photo: Features,
): Promise<ShortlistedLabel[]> {
  await catchUp(services);
  for (let removed: number[] = []; ;) {
    const positions = await labelIndexThread(services)("search", {
      photo,
      count: SHORTLIST,
      removed,
    });
    if (positions.length === 0) return [];
    const rows = await services.db
      .selectFrom("labels")
      .select(["position", "wineId", "photoKey", "features"])
      .where("position", "in", positions)
      .orderBy("position")
      .execute();
    removed = positions.filter((position) => !rows.some((row) => row.position === position));
    if (removed.length === 0)
      return rows.map((row) => ({ ...row, features: storedFeatures(row.features!) }));
  }
}
