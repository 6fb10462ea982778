import { vintageFactsOf, type VintageFacts } from "@wrs/rules/catalogue/vintage";
import type { Approval, Submission, SubmissionState } from "@wrs/schemas/submission";
import { addBarcode, ensureVintage, ensureWine } from "@/catalogue/add-wines";
import { rivalCarrier } from "@/catalogue/barcodes";
import { familyTitle, recordsOf } from "@/catalogue/families";
import { addLabel } from "@/catalogue/labels";
import { wineIdOf } from "@/catalogue/wine-rows";
import type { Db } from "@/database/open";
import { discardPhotos } from "@/outside/photos";
import { refreshSearch } from "@/search/refresh";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import { findSubmission, presentSubmission, type SubmissionRow } from "./submissions.controller";

/** True for the one request, among any number at once, that moves it out of pending. */
async function decide(db: Db, id: string, state: SubmissionState): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("submissions")
    .set({ state })
    .where("id", "=", id)
    .where("state", "=", "pending")
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

async function findDecided(db: Db, id: string, state: SubmissionState): Promise<SubmissionRow> {
  const row = await findSubmission(db, id);
  if (row.state !== state) throw new Problem("conflict", `An editor already ${row.state} this.`);
  return row;
}

/** A label that says 2025 is never filed under the 2024 that its shopper recognised. */
async function wineFor(
  trx: Db,
  wine: Approval["wine"],
  submitted: VintageFacts,
  now: Date,
): Promise<{ id: number; familyId: number }> {
  if (!("id" in wine)) return ensureWine(trx, { ...wine, ...wine.vintage }, now);
  const linked = await trx
    .selectFrom("wines")
    .select(["id", "familyId"])
    .where("id", "=", await wineIdOf(trx, wine.id))
    .executeTakeFirstOrThrow();
  const year = wine.vintage ?? submitted;
  return year.vintage || year.nonVintage ? ensureVintage(trx, linked.familyId, year, now) : linked;
}

/** The same approval sent again is harmless. Another one would be ignored, so its editor is told. */
async function refuseUnlessRepeat(
  trx: Db,
  earlier: SubmissionRow,
  wineId: number,
  sizeMl: Approval["sizeMl"],
): Promise<void> {
  const link = await trx
    .selectFrom("barcodes")
    .select("sizeMl")
    .where("gtin", "=", earlier.barcode ?? "")
    .where("wineId", "=", wineId)
    .executeTakeFirst();
  const otherSize = sizeMl && link && link.sizeMl !== sizeMl;
  if (earlier.wineId === wineId && !otherSize) return;
  const [wine] = await recordsOf(trx, [earlier.wineId ?? 0]);
  const as = otherSize ? "another size" : wine ? familyTitle(wine) : "another wine";
  throw new Problem(
    "conflict",
    `An editor already approved this as ${as}, so your choice was not saved.`,
  );
}

/** The catalogue keeps a copy of its own, which outlives the submitter's account. */
async function adoptLabel(services: Services, { wineId, photoKey }: SubmissionRow): Promise<void> {
  const picture = photoKey && (await services.photos.get(photoKey));
  if (!picture || !wineId) return;
  await addLabel(services, wineId, picture).catch((error: unknown) => {
    // A picture too plain to match is no reason to undo the wine and its barcode.
    if (!(error instanceof Problem && error.code === "invalid")) throw error;
  });
}

export async function approveSubmission(
  services: Services,
  id: string,
  approval: Approval,
): Promise<Submission> {
  const { db } = services;
  const { barcode, vintageKey } = await findSubmission(db, id);
  await db.transaction().execute(async (trx) => {
    const earlier = (await decide(trx, id, "approved"))
      ? null
      : await findDecided(trx, id, "approved");
    const wine = await wineFor(trx, approval.wine, vintageFactsOf(vintageKey), services.now());
    if (earlier) return refuseUnlessRepeat(trx, earlier, wine.id, approval.sizeMl);
    await trx.updateTable("submissions").set({ wineId: wine.id }).where("id", "=", id).execute();
    if (!barcode) return;
    if (!approval.shareBarcode && (await rivalCarrier(trx, barcode, wine.familyId))) {
      const message =
        "Another wine has this barcode. Link that wine, or confirm that they share it.";
      throw new Problem("conflict", message, { shareBarcode: message });
    }
    await addBarcode(trx, wine, { gtin: barcode, sizeMl: approval.sizeMl });
  });
  const row = await findDecided(db, id, "approved");
  await refreshSearch(services);
  // Also on a repeat, which then finishes an approval that failed here.
  await adoptLabel(services, row);
  return presentSubmission(services, row);
}

export async function rejectSubmission(services: Services, id: string): Promise<Submission> {
  const { db } = services;
  await decide(db, id, "rejected");
  const row = await findDecided(db, id, "rejected");
  if (row.photoKey) await discardPhotos(services, [row.photoKey]);
  await db.updateTable("submissions").set({ photoKey: null }).where("id", "=", id).execute();
  return presentSubmission(services, { ...row, photoKey: null });
}
