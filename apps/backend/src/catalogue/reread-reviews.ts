import { vintageOfNote } from "@wrs/rules/plain-words/other-vintage";
import { RULES_VERSION } from "@wrs/rules/plain-words/stored";
import { sql, type Selectable } from "kysely";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { hasSpareTime } from "@/utils/event-loop";
import { ensureVintage } from "./add-wines";
import { readForStorage } from "./reviews";
import { WINE_HOLDERS } from "./wine-holders";
import { addRows, changeRows, removeRows } from "./writes";

const REVIEWS_PER_BATCH = 100;
/** Shutdown waits for a running job, so one run does only so much. */
const BATCHES_PER_RUN = 100;

const READ = [
  "wineId",
  "version",
  "text",
  "reviewer",
  "publishedAt",
  "editorSummary",
  "readable",
  "writtenByEditor",
] as const;

type Stale = Pick<Selectable<Tables["reviews"]>, "id" | (typeof READ)[number]> & {
  familyId: number;
  vintageKey: number;
};

async function isUnused(trx: Db, wineId: number): Promise<boolean> {
  const uses = Object.entries(WINE_HOLDERS)
    .filter(([, { incidental }]) => !incidental)
    .map(([table]) => sql`select 1 from ${sql.table(table)} where "wineId" = ${wineId}`);
  return (await sql`${sql.join(uses, sql` union all `)} limit 1`.execute(trx)).rows.length === 0;
}

/** Files a review under its year, with the barcodes, as an import of its row now would. */
async function refile(trx: Db, review: Stale, vintage: number, now: Date): Promise<void> {
  const { id, wineId: from, familyId, reviewer, text } = review;
  const to = await ensureVintage(trx, familyId, { vintage, nonVintage: false }, now);
  // Its file may have been imported again since the upgrade.
  await removeRows(trx, "reviews", { wineId: to.id, reviewer, text });
  await changeRows(trx, "reviews", { id }, { wineId: to.id });
  const barcodes = await trx
    .selectFrom("barcodes")
    .selectAll()
    .where("wineId", "=", from)
    .execute();
  await addRows(
    trx,
    "barcodes",
    barcodes.map((barcode) => ({ ...barcode, wineId: to.id })),
  );
  if (!(await isUnused(trx, from))) return;
  const [emptied] = await removeRows(
    trx,
    "wines",
    sql<boolean>`id = ${from} and "labelImageKey" is null`,
  );
  if (emptied)
    await trx.insertInto("formerWineIds").values({ uuid: emptied.uuid, wineId: to.id }).execute();
}

async function reread(trx: Db, review: Stale, now: Date): Promise<void> {
  const { id, text, version, writtenByEditor } = review;
  const { columns, signedOn } = readForStorage(text, review.editorSummary);
  const publishedAt = review.publishedAt ?? (writtenByEditor ? null : signedOn);
  // Matching the version leaves alone a review that an editor has just changed.
  const { numUpdatedRows } = await trx
    .updateTable("reviews")
    .set({ ...columns, publishedAt })
    .where((eb) => eb.and({ id, version }))
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) return;
  // Another review may lead now.
  if (publishedAt !== review.publishedAt || columns.readable !== review.readable)
    await changeRows(trx, "reviews", { id }, { publishedAt });
  const unfiled = review.vintageKey === 0 && !writtenByEditor;
  const vintage = unfiled && vintageOfNote(text, now.getUTCFullYear());
  if (vintage) await refile(trx, review, vintage, now);
}

/** Brings reviews that other rules read up to date: their findings, their date and their year. */
export async function rebuildAnalyses({ db, now }: Services): Promise<void> {
  // Two ranges use the index, where "not equal" would read every review.
  for (const side of ["<", ">"] as const)
    for (let batch = 0; batch < BATCHES_PER_RUN; batch++) {
      const stale = await db
        .selectFrom("reviews")
        .innerJoin("wines", "wines.id", "reviews.wineId")
        .select(["reviews.id", "familyId", "vintageKey", ...READ])
        .where("rulesVersion", side, RULES_VERSION)
        .orderBy("rulesVersion")
        .limit(REVIEWS_PER_BATCH)
        .execute();
      if (stale.length === 0) break;
      await db.transaction().execute(async (trx) => {
        for (const review of stale) await reread(trx, review, now());
      });
      if (!(await hasSpareTime())) return;
    }
}
