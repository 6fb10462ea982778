import { settleFields, type Stamps, type TimedEdit } from "@wrs/rules/sync/settle";
import type { EditOrigin } from "@wrs/schemas/synced";
import type { Selectable } from "kysely";
import type { Db } from "@/database/open";
import { nextRevision } from "@/database/revisions";
import type { SyncedColumns } from "@/schema/cellar";
import type { Services } from "@/services";
import { foundOr404, Problem } from "@/utils/problem";

export type SyncedRow = Selectable<SyncedColumns>;
export type UserEdit = TimedEdit & { userId: string };

/** Runs `apply` in a transaction, unless the edit has been applied before. */
export async function applyOnce(
  { db, now }: Services,
  userId: string,
  origin: Partial<EditOrigin> = {},
  apply: (trx: Db, edit: UserEdit) => Promise<void>,
): Promise<void> {
  const { id, device = "", baseRevision = Infinity, ageMs = 0 } = origin;
  const at = now().getTime() - ageMs;
  await db.transaction().execute(async (trx) => {
    const { revision, deletionRequestedAt } = await nextRevision(trx, userId);
    if (deletionRequestedAt) throw new Problem("unauthenticated", "This account was deleted.");
    const isNew =
      !id ||
      (await trx
        .insertInto("appliedEdits")
        .values({ userId, id })
        .onConflict((conflict) => conflict.doNothing())
        .returning("id")
        .executeTakeFirst());
    if (isNew) await apply(trx, { userId, at, device, baseRevision, revision });
  });
}

/** Someone else's row answers as a missing one would. */
export function ownRow<Row extends { userId: string }>(
  row: Row | undefined,
  userId: string,
  what: string,
): Row {
  return foundOr404(row?.userId === userId ? row : undefined, what);
}

export function stampsOf(row: SyncedRow | undefined): Stamps {
  return JSON.parse(row?.stamps ?? "{}") as Stamps;
}

/** The fields that an edit wins, and the row's sync columns after it. Any edit later than a deletion undoes it. */
export function settleRow<Fields extends object>(
  row: SyncedRow | undefined,
  changes: Fields,
  deleted: boolean | undefined,
  edit: UserEdit,
): { won: Partial<Fields>; synced: Omit<SyncedRow, "id"> } {
  const fields = settleFields<Fields>(stampsOf(row), changes, edit);
  const { won, stamps } = settleFields(fields.stamps, { deleted: deleted ?? false }, edit);
  const updatedAt = new Date(stamps.deleted?.at ?? edit.at).toISOString();
  const isDeleted = won.deleted ?? Boolean(row?.deletedAt);
  return {
    won: fields.won,
    synced: {
      userId: edit.userId,
      revision: edit.revision,
      stamps: JSON.stringify(stamps),
      createdAt: row?.createdAt ?? updatedAt,
      updatedAt,
      deletedAt: isDeleted ? updatedAt : null,
    },
  };
}
