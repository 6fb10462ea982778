import type { Province } from "@wrs/schemas/province";
import {
  LABEL_FOUND_CONFIDENCE,
  LABEL_OPEN_CONFIDENCE,
  MAX_LABEL_CANDIDATES,
  type LabelCandidate,
} from "@wrs/schemas/vision";
import { wineSummariesById } from "@/controllers/wines/wines.controller";
import type { Services } from "@/services";
import { confidenceOf, DOUBTFUL } from "@/vision/labels/confidence";
import { LABEL_DETAIL, PHOTO_DETAIL } from "@/vision/labels/features";
import { greyPhoto, type Grey } from "@/vision/open-photo";
import { labelThread } from "@/vision/threads";
import { shortlistLabels } from "./label-index";
import { untilLabelsIndexed } from "./waiting-labels.controller";

const MOST_COMPARED = 6;
/** A label that shares under this part of the leader's features is no rival to it. */
const RIVAL_SHARE = 0.25;

interface Match {
  wineId: number;
  confidence: number;
}

/** Each wine's best label, likeliest first. */
async function winesLike(services: Services, photo: Grey): Promise<Match[]> {
  const run = labelThread(services);
  const features = await run("describePhoto", photo);
  const shortlist = await shortlistLabels(services, features);
  const shared = await run("align", {
    labels: shortlist.map((label) => label.features),
    photo: features,
  });
  const most = Math.max(...shared.map((pairs) => pairs.length));
  const rivals = shortlist
    .map((label, index) => ({ ...label, pairs: shared[index]! }))
    .filter(({ pairs }) => pairs.length > most * RIVAL_SHARE)
    .sort((a, b) => b.pairs.length - a.pairs.length);

  const best = new Map<number, number>();
  for (const { wineId, photoKey, pairs } of rivals.slice(0, MOST_COMPARED)) {
    const picture = await services.photos.get(photoKey);
    if (!picture) continue;
    const label = await greyPhoto(picture, LABEL_DETAIL.edge);
    const confidence = confidenceOf(await run("compare", { label, photo, pairs }));
    if (confidence >= (best.get(wineId) ?? LABEL_FOUND_CONFIDENCE)) best.set(wineId, confidence);
  }
  return Array.from(best, ([wineId, confidence]) => ({ wineId, confidence })).sort(
    (a, b) => b.confidence - a.confidence,
  );
}

/** Years of the same wine that have no picture, and so may look just the same. */
async function unpicturedYears({ db }: Services, wineId: number): Promise<Match[]> {
  const years = await db
    .selectFrom("wines")
    .select("id")
    .where("familyId", "=", db.selectFrom("wines").select("familyId").where("id", "=", wineId))
    .where("labelEmbeddingId", "is", null)
    .where("vintageKey", ">", 0)
    .orderBy("vintageKey", "desc")
    .limit(MAX_LABEL_CANDIDATES)
    .execute();
  return years.map(({ id }) => ({ wineId: id, confidence: LABEL_FOUND_CONFIDENCE }));
}

export async function matchLabel(
  services: Services,
  upload: Uint8Array,
  province?: Province,
): Promise<LabelCandidate[]> {
  const photo = await greyPhoto(upload, PHOTO_DETAIL.edge);
  await untilLabelsIndexed(services.db);
  const matches = await winesLike(services, photo);
  if (!matches[0]) return [];

  const years = await unpicturedYears(services, matches[0].wineId);
  const hasTwin = years.length > 0 || (matches[1]?.confidence ?? 0) >= LABEL_OPEN_CONFIDENCE;
  const offered = [...matches, ...years].slice(0, MAX_LABEL_CANDIDATES);
  const wines = await wineSummariesById(
    services,
    offered.map(({ wineId }) => wineId),
    province ?? "BC",
  );
  return offered.flatMap(({ wineId, confidence }) => {
    const wine = wines.get(wineId);
    if (!wine) return [];
    return {
      wineId: wine.id,
      confidence: Number(Math.min(confidence, hasTwin ? DOUBTFUL : 1).toFixed(3)),
      wine: province ? wine : { ...wine, price: null },
    };
  });
}
