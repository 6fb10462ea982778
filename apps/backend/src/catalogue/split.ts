import { familyFactsOf } from "@wrs/rules/catalogue/family-facts";
import { familyKeyOf } from "@wrs/rules/catalogue/family-key";
import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import { sql, type Selectable } from "kysely";
import { v7 } from "uuid";
import { lockFamilies } from "@/database/catalogue-lock";
import type { Db } from "@/database/open";
import type { Edit } from "@/database/transaction";
import { toFlag } from "@/schema/columns";
import type { Tables } from "@/schema/tables";
import { foundOr404, Problem } from "@/utils/problem";
import { ensureVintage } from "./add-wines";
import { divideWine, type Departure } from "./divide-wine";
import { winesIn, yearsOf } from "./families";
import { addPair, keepApart, pairKeyOf, pairsWith, partnerIn } from "./likely-pairs";
import { founderOf, trailOf, type MergedFacts, type TrailRow } from "./merge-trail";
import { namingsWhere, settleFamilies, type NamingRow } from "./namings";
import { markFamiliesStale } from "./stale";
import { WINE_HOLDERS } from "./wine-holders";
import { resendKeptWines } from "./wine-references";

type Family = Selectable<Tables["families"]>;

const NOT_STATED = vintageFactsOf(0);

function factsIn(trail: TrailRow[]): MergedFacts[] {
  return trail.flatMap(({ holder, detail }) => (holder === "families" ? JSON.parse(detail!) : []));
}

async function foundFamily(
  trx: Db,
  from: Family,
  namings: NamingRow[],
  { named, familyKey: formerKey }: Partial<MergedFacts> = {},
): Promise<number> {
  const best = named ?? familyFactsOf(namings);
  const facts = { ...best, style: best.style ?? from.style };
  const family = { ...facts, sample: from.sample, namedByEditor: toFlag(Boolean(named)) };
  const key = formerKey ?? familyKeyOf(facts);
  await trx
    .deleteFrom("formerFamilyKeys")
    .where((eb) => eb.and({ familyKey: key, familyId: from.id }))
    .execute();
  const taken = trx.selectFrom("families").select("id").where("familyKey", "=", key);
  const familyKey = (await taken.executeTakeFirst()) ? `${key}|${v7()}` : key;
  const { id } = await trx
    .insertInto("families")
    .values({ ...family, familyKey })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

/** Empties the blanks that the leaving namings had filled, unless they have been changed since. */
async function returnLentFacts(trx: Db, family: Family, trail: TrailRow[]): Promise<void> {
  const blanks = { region: "", country: "", grape: null };
  const lent = Object.entries(blanks).filter(([name]) => {
    const fact = name as keyof typeof blanks;
    return factsIn(trail).some((merged) => merged.lent[fact] === family[fact]);
  });
  await trx
    .updateTable("families")
    .set({ ...Object.fromEntries(lent), version: family.version + 1 })
    .where("id", "=", family.id)
    .execute();
}

/** Gives each year to the side that it belongs to, and makes it anew for the other side if that has any part in it. */
async function divideYears(
  edit: Edit,
  stay: Omit<Departure, "trail">,
  leave: Omit<Departure, "trail">,
  trail: TrailRow[],
): Promise<void> {
  const { trx } = edit;
  const named = Object.keys(WINE_HOLDERS).filter((table) => WINE_HOLDERS[table]!.named);
  const { rows } = await sql<{ wineId: number; namingId: number }>`${sql.join(
    named.map(
      (table) => sql`select "wineId", coalesce("namingId", 0) as "namingId"
        from ${sql.table(table)} where "wineId" in ${winesIn(trx, [stay.familyId])}`,
    ),
    sql` union `,
  )}`.execute(trx);
  const parts = [...rows, ...trail];
  const leaves = ({ namingId }: { namingId: number }): boolean =>
    leave.namingIds.includes(namingId);
  // A wine that an editor made may have nothing of its own but its years.
  const stayersHaveRows = !parts.every(leaves);

  for (const wine of await yearsOf(trx, [stay.familyId])) {
    const here = parts.filter(({ wineId }) => wineId === wine.id);
    if (!here.some(leaves)) continue;
    const brought = trail.filter(({ wineId }) => wineId === wine.id);
    const ids = brought.filter(({ holder }) => holder === "formerWineIds");
    const leavesWhole =
      ids.length > 0
        ? ids.some((id) => id.rowKey === wine.uuid && leaves(id))
        : stayersHaveRows && here.every(leaves);
    if (!leavesWhole) {
      await divideWine(edit, wine, { ...leave, trail: brought.filter(leaves) });
      continue;
    }
    const { familyId } = leave;
    await trx.updateTable("wines").set({ familyId }).where("id", "=", wine.id).execute();
    if (here.some(({ namingId }) => stay.namingIds.includes(namingId)))
      await divideWine(edit, wine, { ...stay, trail: brought.filter((row) => !leaves(row)) });
  }
  for (const { familyId } of [stay, leave])
    if ((await yearsOf(trx, [familyId])).length === 0)
      await ensureVintage(trx, familyId, NOT_STATED, edit.now);
}

/** What was apart from the whole is apart from each side. The likely pairs may be either's, so the matcher finds them anew. */
async function dividePairs(
  trx: Db,
  { id, sample }: Family,
  newId: number,
  namingIds: number[],
): Promise<void> {
  await trx
    .deleteFrom("likelyPairs")
    .where((eb) => eb.or({ familyId: id, otherId: id }))
    .where("apart", "<>", 1)
    .execute();
  for (const pair of await pairsWith(trx, id))
    await addPair(trx, { ...pair, ...pairKeyOf(newId, partnerIn(pair, id)) });
  await keepApart(trx, id, newId);
  if (sample) return;
  await trx
    .insertInto("unmatchedNamings")
    .values(namingIds.map((namingId) => ({ namingId, mayJoin: 0 })))
    .onConflict((conflict) => conflict.column("namingId").doUpdateSet({ mayJoin: 0 }))
    .execute();
}

/**
 * Parts some namings from the rest of their family, with their listings, stock, reviews and barcodes, and
 * what a merge brought with them. Answers with the family that those namings are then in.
 */
export async function splitFamily(
  edit: Edit,
  familyId: number,
  namingIds: number[],
): Promise<number> {
  const { trx } = edit;
  await lockFamilies(edit, [familyId]);
  const found = trx.selectFrom("families").selectAll().where("id", "=", familyId);
  const family = foundOr404(await found.executeTakeFirst(), "wine");
  const namings = await namingsWhere(trx, "familyId", [familyId]);
  const all = namings.map(({ id }) => id);
  if (!namingIds.every((id) => all.includes(id)))
    throw new Problem("conflict", "That name is no longer part of this wine.");
  if (all.every((id) => namingIds.includes(id)))
    throw new Problem("conflict", "Leave at least one name with this wine.");

  // Whichever side was chosen, the founder's keeps the family, since nothing else says which rows are its own.
  const trail = await trailOf(trx, familyId);
  const founderChosen = namingIds.includes(founderOf(all, trail));
  const leaving = all.filter((id) => namingIds.includes(id) !== founderChosen);
  const staying = all.filter((id) => !leaving.includes(id));
  const brought = trail.filter(({ namingId }) => leaving.includes(namingId));
  const newFounder = founderOf(leaving, trail);
  const newId = await foundFamily(
    trx,
    family,
    namings.filter(({ id }) => leaving.includes(id)),
    factsIn(brought.filter(({ namingId }) => namingId === newFounder)).at(-1),
  );

  await trx.updateTable("namings").set({ familyId: newId }).where("id", "in", leaving).execute();
  const [stay, leave] = [
    { familyId, namingIds: staying },
    { familyId: newId, namingIds: leaving },
  ];
  await divideYears(edit, stay, leave, trail);
  await trx
    .deleteFrom("mergeTrail")
    .where("namingId", "=", newFounder)
    .where("holder", "in", ["namings", "families"])
    .execute();
  await trx.deleteFrom("namingReports").where("namingId", "in", namingIds).execute();
  await returnLentFacts(trx, family, brought);
  await settleFamilies(trx, [familyId, newId]);
  await dividePairs(trx, family, newId, all);
  const years = await yearsOf(trx, [familyId, newId]);
  await resendKeptWines(
    trx,
    years.map(({ id }) => id),
  );
  await markFamiliesStale(trx, [familyId, newId]);
  return founderChosen ? familyId : newId;
}
