import { familyKeyOf } from "@wrs/rules/catalogue/family-key";
import type { VintageFacts } from "@wrs/rules/catalogue/vintage";
import type { familyCollection } from "@wrs/schemas/admin/wines";
import { ensureVintage, ensureWine, familyNamed } from "@/catalogue/add-wines";
import { sql } from "kysely";
import { wineOf, yearsOf } from "@/catalogue/families";
import { nameByHand } from "@/catalogue/namings";
import { resendKeptWines } from "@/catalogue/wine-references";
import type { WineRecord } from "@/catalogue/wine-rows";
import { changeRows, removeRows } from "@/catalogue/writes";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import type { Edit } from "@/database/transaction";
import { claimVersion } from "@/database/versions";
import { fieldProblem, Problem } from "@/utils/problem";
import { linkBarcode } from "./barcodes.controller";
import type { CollectionQueries } from "./collection";
import { familyRows } from "./family-rows";
import { readPage, sortedBy } from "./tables";
import { familiesWanted } from "./wine-lookup";

const SORT_KEYS = {
  name: [sql`"familyKey"`],
  producer: [sql`lower(producer)`, sql`id`],
  added: [sql`id`],
};
const IN_USE = { reviews: "a review", listings: "a price", likes: "a shopper's like" } as const;

async function deleteUnused(trx: Db, wines: WineRecord[]): Promise<void> {
  const ids = wines.map(({ id }) => id);
  for (const table of ["reviews", "listings", "likes"] as const) {
    const uses = trx.selectFrom(table).select("wineId").where("wineId", "in", ids).limit(1);
    if (await uses.executeTakeFirst()) {
      const advice = "Move or delete that first, or merge the wine with another.";
      throw new Problem("conflict", `This wine has ${IN_USE[table]}. ${advice}`);
    }
  }
  await resendKeptWines(trx, ids);
  await removeRows(trx, "wines", isAmong(trx, "id", JSON.stringify(ids)));
}

export const familyQueries: CollectionQueries<typeof familyCollection> = {
  async list(services, query) {
    const { db } = services;
    const wanted = await familiesWanted(services, query);
    let families = db.selectFrom("families").select("id");
    if (wanted) families = families.where(isAmong(db, "id", JSON.stringify(wanted)));
    const ordered = sortedBy(families, query.sort === "newest" ? "-added" : query.sort, SORT_KEYS);
    return readPage(ordered, query, async (found) => {
      const ids = found.map(({ id }) => id);
      const rows = await familyRows(db, ids);
      return ids.flatMap((id) => rows.get(id) ?? []);
    });
  },

  async add({ trx, now }, { barcode, ...facts }) {
    const wine = await ensureWine(trx, facts, now);
    if (!wine.created)
      throw fieldProblem("conflict", "name", "We already have that wine and year.");
    if (barcode)
      await linkBarcode(trx, { wineId: wine.uuid, barcode, sizeMl: null, pack: 1, share: false });
    return wine.uuid;
  },

  async save({ trx }, { id, version }, changes) {
    const { familyId } = await wineOf(trx, id);
    const before = await claimVersion(trx, "families", { id: familyId }, version);
    const renamed = familyKeyOf(changes) !== familyKeyOf(before);
    const familyKey = renamed ? familyKeyOf(changes) : before.familyKey;
    if (renamed && ((await familyNamed(trx, changes)) ?? familyId) !== familyId) {
      const message = "Another wine has that producer, name and style. Merge the two instead.";
      throw fieldProblem("conflict", "name", message);
    }
    await changeRows(
      trx,
      "families",
      { id: familyId },
      { ...changes, familyKey, namedByEditor: 1 },
    );
    if (familyKey !== before.familyKey) {
      await nameByHand(trx, familyId, changes);
      // The next import still uses the old name.
      await trx.deleteFrom("formerFamilyKeys").where("familyKey", "=", familyKey).execute();
      await trx
        .insertInto("formerFamilyKeys")
        .values({ familyKey: before.familyKey, familyId })
        .execute();
    }
    const wineIds = (await yearsOf(trx, [familyId])).map((wine) => wine.id);
    await resendKeptWines(trx, wineIds);
  },

  async remove({ trx }, { id, version }) {
    const { familyId } = await wineOf(trx, id);
    await claimVersion(trx, "families", { id: familyId }, version);
    await deleteUnused(trx, await yearsOf(trx, [familyId]));
    await removeRows(trx, "families", { id: familyId });
  },
};

export async function addVintage(
  { trx, now }: Edit,
  siblingUuid: string,
  year: VintageFacts,
): Promise<string> {
  const wine = await ensureVintage(trx, (await wineOf(trx, siblingUuid)).familyId, year, now);
  if (!wine.created) throw fieldProblem("conflict", "vintage", "This wine already has that year.");
  return wine.uuid;
}

export async function removeVintage(trx: Db, uuid: string): Promise<void> {
  const wine = await wineOf(trx, uuid);
  if ((await yearsOf(trx, [wine.familyId])).length === 1)
    throw new Problem("conflict", "That is the wine's only vintage. Delete the wine instead.");
  await deleteUnused(trx, [wine]);
}
