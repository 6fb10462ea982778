import { addDays } from "@wrs/rules/days";
import { checkPlainLanguage } from "@wrs/rules/plain-words/check";
import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { reviewCollection, ReviewDraft } from "@wrs/schemas/admin/reviews";
import { sql, type Insertable, type Selectable } from "kysely";
import { v7 } from "uuid";
import { noteCorrections } from "@/catalogue/corrections";
import { wineOf, winesIn } from "@/catalogue/families";
import { reviewAnalysisColumns } from "@/catalogue/reviews";
import { addRows, changeRows, removeRows } from "@/catalogue/writes";
import type { Edit } from "@/database/transaction";
import { claimVersion } from "@/database/versions";
import type { Tables } from "@/schema/tables";
import { localDay } from "@/utils/local-time";
import { fieldProblem, Problem } from "@/utils/problem";
import type { CollectionQueries } from "./collection";
import { readPage, sortedBy } from "./tables";
import { BY_WINE, familiesWanted, withWines } from "./wine-lookup";

const ID = sql`reviews.id`;
const SORT_KEYS = { score: [sql`score`, ID] };
const NARROWED_SORT_KEYS = {
  wine: [...BY_WINE, ID],
  reviewer: [sql`lower(reviewer)`, ID],
  state: [sql`state`, ID],
};

/** Refuses to publish what an editor wrote unless it is plain, and answers with the reason that was needed. */
function passCheck(draft: ReviewDraft, imported: boolean): string | null {
  if (draft.state === "draft") return draft.overrideReason;
  const written = { text: imported ? null : draft.text, editorSummary: draft.editorSummary };
  const faults = Object.entries(written).flatMap(([field, text]) =>
    checkPlainLanguage(text ?? "")
      .slice(0, 1)
      .map(({ message }) => [field, `Not published. ${message}`] as const),
  );
  if (!faults[0]) return null;
  if (draft.overrideReason) return draft.overrideReason;
  throw new Problem("invalid", faults[0][1], Object.fromEntries(faults));
}

async function columnsFor(
  { trx, now }: Edit,
  draft: ReviewDraft,
  before?: Selectable<Tables["reviews"]>,
): Promise<Omit<Insertable<Tables["reviews"]>, "uuid">> {
  const imported = before?.writtenByEditor === 0;
  if (imported && draft.text !== before.text.trim())
    throw fieldProblem(
      "invalid",
      "text",
      "A critic's words can't be changed. Add a summary instead.",
    );
  const overrideReason = passCheck(draft, imported);
  const publishing = draft.state === "published" && before?.state !== "published";
  const today = localDay(now, PROVINCE_FACTS.ON.timeZone);
  if (
    draft.publishedAt &&
    draft.publishedAt !== before?.publishedAt &&
    draft.publishedAt > addDays(today, 1)
  )
    throw fieldProblem("invalid", "publishedAt", "That day is still to come.");
  const wine = await wineOf(trx, draft.wineId);
  return {
    ...draft,
    ...reviewAnalysisColumns(draft.text, draft.editorSummary),
    wineId: wine.id,
    overrideReason,
    editorSummary: draft.editorSummary || null,
    publishedAt: draft.publishedAt ?? (publishing ? today : null),
  };
}

export const reviewQueries: CollectionQueries<typeof reviewCollection> = {
  async list(services, query) {
    const { db } = services;
    const wanted = await familiesWanted(services, query);
    let reviews = db
      .selectFrom("reviews")
      .select(["uuid as id", "version", "wineId", "score", "text", "reviewer", "rights", "state"])
      .select(["publishedAt", "editorSummary", "overrideReason", "writtenByEditor"]);
    if (wanted) reviews = reviews.where("wineId", "in", winesIn(db, wanted));
    // A bound value would hide the index of drafts from the planner.
    if (query.state) reviews = reviews.where("state", "=", sql.lit(query.state));
    const keys = { ...SORT_KEYS, ...(wanted && NARROWED_SORT_KEYS) };
    return readPage(sortedBy(reviews.orderBy(ID, "desc"), query.sort, keys), query, (rows) =>
      withWines(
        db,
        rows.map(({ writtenByEditor, ...row }) => ({ ...row, imported: !writtenByEditor })),
      ),
    );
  },

  async add(edit, draft) {
    const uuid = v7();
    const columns = await columnsFor(edit, draft);
    await addRows(edit.trx, "reviews", [{ ...columns, uuid, writtenByEditor: 1 }]);
    return uuid;
  },

  async save(edit, { id, version }, draft) {
    const before = await claimVersion(edit.trx, "reviews", { uuid: id }, version);
    const columns = await columnsFor(edit, draft, before);
    const { analysis, rulesVersion, ...edited } = columns;
    await noteCorrections(edit.trx, "reviews", before, edited);
    await changeRows(edit.trx, "reviews", { id: before.id }, columns);
  },

  async remove({ trx }, { id, version }) {
    const review = await claimVersion(trx, "reviews", { uuid: id }, version);
    await removeRows(trx, "reviews", { id: review.id });
  },
};
