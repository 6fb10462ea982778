import { vintageFactsOf, vintageKeyOf } from "@wrs/rules/catalogue/vintage";
import type { EndpointAnswer, EndpointParsed } from "@wrs/schemas/endpoint";
import type { Province } from "@wrs/schemas/province";
import type {
  Submission,
  submissionQueueEndpoint,
  submitWineEndpoint,
} from "@wrs/schemas/submission";
import type { Selectable, SelectQueryBuilder } from "kysely";
import { v7 } from "uuid";
import { carriersOf } from "@/catalogue/barcodes";
import { wineIdOf } from "@/catalogue/wine-rows";
import { wineSummariesById } from "@/controllers/wines/wines.controller";
import type { Db } from "@/database/open";
import { discardPhotos, keepPhoto, signedPhotoPath } from "@/outside/photos";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { pageOf } from "@/utils/paging";
import { foundOr404, Problem } from "@/utils/problem";
import { productCodeOr422 } from "./scan.controller";

const PAGE_SIZE = 20;
const MAX_OWN_SHOWN = 100;

export type SubmissionRow = Selectable<Tables["submissions"]> & { wineUuid: string | null };

/** Leaves out those of people who have asked for their data to be deleted. */
function selectSubmissions(db: Db): SelectQueryBuilder<Tables, "submissions", SubmissionRow> {
  return db
    .selectFrom("submissions")
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom("wines")
        .select("uuid")
        .whereRef("wines.id", "=", "submissions.wineId")
        .as("wineUuid"),
    )
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("users")
          .select("users.id")
          .whereRef("users.id", "=", "submissions.userId")
          .where("deletionRequestedAt", "is", null),
      ),
    );
}

export async function findSubmission(db: Db, id: string): Promise<SubmissionRow> {
  return foundOr404(
    await selectSubmissions(db).where("id", "=", id).executeTakeFirst(),
    "submission",
  );
}

export function presentSubmission(services: Services, row: SubmissionRow): Submission {
  const { id, state, name, producer, barcode, photoKey, createdAt } = row;
  const photoUrl = photoKey && signedPhotoPath(services, photoKey, "private");
  const year = vintageFactsOf(row.vintageKey);
  return { id, state, name, producer, ...year, barcode, photoUrl, wineId: row.wineUuid, createdAt };
}

export async function submitWine(
  services: Services,
  userId: string,
  form: EndpointParsed<typeof submitWineEndpoint>["form"],
): Promise<Submission> {
  const { db } = services;
  const { id = v7(), name, producer, photo } = form;
  const barcode = form.barcode ? productCodeOr422(form.barcode).gtin : null;
  if (!barcode && !photo) throw new Problem("invalid", "Add a photo of the label, or the barcode.");
  const wineId = form.wineId ? await wineIdOf(db, form.wineId) : null;
  const photoKey = photo
    ? await keepPhoto(services, Buffer.from(await photo.arrayBuffer()), userId)
    : null;
  const vintageKey = vintageKeyOf(form.vintage);
  const createdAt = services.now().toISOString();

  const said = { photoKey, barcode, name, producer, vintageKey, wineId };

  const earlier = await db
    .selectFrom("submissions")
    .select("photoKey")
    .where("id", "=", id)
    .executeTakeFirst();
  // The reply to the first try may have been lost, and the form corrected since.
  const stored = await db
    .insertInto("submissions")
    .values({ id, userId, createdAt, ...said })
    .onConflict((conflict) =>
      conflict
        .column("id")
        .doUpdateSet(said)
        .where("submissions.userId", "=", userId)
        .where("submissions.state", "=", "pending"),
    )
    .returning("id")
    .executeTakeFirst();
  const unused = stored ? earlier?.photoKey : photoKey;
  if (unused) await discardPhotos(services, [unused]);
  const row = await findSubmission(db, id);
  if (row.userId !== userId) throw new Problem("conflict", "That id is taken. Send another.");
  return presentSubmission(services, row);
}

export async function ownSubmissions(services: Services, userId: string): Promise<Submission[]> {
  const rows = await selectSubmissions(services.db)
    .where("userId", "=", userId)
    .orderBy("createdAt", "desc")
    .limit(MAX_OWN_SHOWN)
    .execute();
  return rows.map((row) => presentSubmission(services, row));
}

export async function submissionQueue(
  services: Services,
  { state, cursor }: EndpointParsed<typeof submissionQueueEndpoint>["query"],
  province: Province,
): Promise<EndpointAnswer<typeof submissionQueueEndpoint>> {
  const { db } = services;
  const [direction, beyond] =
    state === "pending" ? (["asc", ">"] as const) : (["desc", "<"] as const);
  let query = selectSubmissions(db).where("state", "=", state);
  if (cursor) {
    const last = await findSubmission(db, cursor);
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple("createdAt", "id"), beyond, tuple(last.createdAt, last.id)),
    );
  }
  const found = await query
    .orderBy("createdAt", direction)
    .orderBy("id", direction)
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items: rows, nextCursor } = pageOf(found, PAGE_SIZE, ({ id }) => id);
  const carriers = await Promise.all(
    rows.map(async ({ barcode }) => (barcode ? carriersOf(db, barcode) : [])),
  );
  const wineIds = [
    ...rows.flatMap(({ wineId }) => wineId ?? []),
    ...carriers.flat().map(({ id }) => id),
  ];
  const wines = await wineSummariesById(services, wineIds, province);
  const items = rows.map((row, place) => ({
    ...presentSubmission(services, row),
    wine: wines.get(row.wineId ?? 0) ?? null,
    barcodeUsedBy: carriers[place]!.flatMap(({ id }) => wines.get(id) ?? []),
  }));
  return { items, nextCursor };
}
