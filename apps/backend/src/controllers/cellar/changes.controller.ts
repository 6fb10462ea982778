import type { CellarEntry } from "@wrs/schemas/cellar";
import type { Changes } from "@wrs/schemas/changes";
import type { ShoppingList } from "@wrs/schemas/shopping-list";
import type { KeptWine } from "@wrs/schemas/synced";
import type { Selectable } from "kysely";
import type { SignedInUser } from "@/auth/session";
import { keptWinesById, presentKeptWine } from "@/catalogue/kept-wines";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { storedList, type EntryRow } from "./cellar.controller";
import { stampsOf, type SyncedRow } from "./synced-edits";

const PAGE_ROWS = 250;

type SyncedTable = "cellarEntries" | "shoppingLists" | "listItems";

function presentSynced(row: SyncedRow): Omit<ShoppingList, "name"> {
  const { id, revision, createdAt, updatedAt } = row;
  // When it was last deleted or kept is `updatedAt`.
  const { deleted, ...stamps } = stampsOf(row);
  const setAt = Object.fromEntries(
    Object.entries(stamps).map(([field, stamp]) => [field, stamp!.at]),
  );
  return { id, revision, createdAt, updatedAt, setAt, deleted: row.deletedAt !== null };
}

function presentEntry(row: EntryRow, wines: Map<number, KeptWine>): CellarEntry {
  const { quantity, bottleYear, pricePaidCents, purchasedOn, source, notes, myRating } = row;
  return {
    ...presentSynced(row),
    ...{ quantity, bottleYear, pricePaidCents, purchasedOn, source, notes, myRating },
    wine: presentKeptWine(row, wines),
    shareable: row.shareable === 1,
    photoKeys: storedList(row.photoKeys),
    lostNotes: storedList(row.lostNotes),
  };
}

/** Whether the revision was given out and then lost, when the server was restored from a backup. */
async function wasLost(db: Db, user: SignedInUser, revision: number): Promise<boolean> {
  if (revision === 0 || revision >= user.revision) return revision > user.revision;
  const gap = await db
    .selectFrom("revisionGaps")
    .select("userId")
    .where("userId", "=", user.id)
    .where("lastKept", "<", revision)
    .where("resumesAt", ">", revision)
    .executeTakeFirst();
  return gap !== undefined;
}

/** A row that changes meanwhile gets a revision past this answer's, so it comes with the next. */
export async function changesSince(
  { db, now }: Services,
  user: SignedInUser,
  asked: number,
): Promise<Changes> {
  const since = (await wasLost(db, user, asked)) ? 0 : asked;
  let revision = user.revision;

  async function pageOf<T extends SyncedTable>(table: T): Promise<Selectable<Tables[T]>[]> {
    const rows = await db
      .selectFrom(table as SyncedTable)
      .selectAll()
      .where("userId", "=", user.id)
      .where("revision", ">", since)
      .where("revision", "<=", revision)
      .orderBy("revision")
      .limit(PAGE_ROWS)
      .execute();
    // No two of a user's rows in one table share a revision, so a full page ends cleanly.
    revision = rows[PAGE_ROWS - 1]?.revision ?? revision;
    return rows as Selectable<Tables[T]>[];
  }
  const entries = await pageOf("cellarEntries");
  const lists = await pageOf("shoppingLists");
  const items = await pageOf("listItems");
  const wines = await keptWinesById(
    db,
    [...entries, ...items].map(({ wineId }) => wineId),
  );
  const onPage = (row: SyncedRow): boolean => row.revision <= revision;
  return {
    entries: entries.filter(onPage).map((row) => presentEntry(row, wines)),
    lists: lists.filter(onPage).map((row) => ({ ...presentSynced(row), name: row.name })),
    items: items.map((row) => ({
      ...presentSynced(row),
      listId: row.listId,
      quantity: row.quantity,
      wine: presentKeptWine(row, wines),
    })),
    revision,
    more: revision < user.revision,
    fromStart: since === 0,
    readAt: now().toISOString(),
  };
}
