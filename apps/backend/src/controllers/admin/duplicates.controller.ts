import { fingerprintOf } from "@wrs/rules/catalogue/fingerprint";
import type { FamilyQuery } from "@wrs/schemas/admin/collection";
import type { duplicatesEndpoint } from "@wrs/schemas/admin/duplicates";
import type { EndpointAnswer } from "@wrs/schemas/endpoint";
import { sql, type Expression, type NotNull, type SqlBool } from "kysely";
import { wineOf } from "@/catalogue/families";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import type { Services } from "@/services";
import { hasSpareTime } from "@/utils/event-loop";
import { familyRows } from "./family-rows";
import { readPage } from "./tables";
import { familiesWanted } from "./wine-lookup";

const FAMILIES_PER_STEP = 250;
const STEPS_PER_RUN = 80;

/** Points each family not yet examined at one with the same fingerprint, or else the same barcode and style. */
export async function examineFamilies(trx: Db, familyIds: number[]): Promise<void> {
  const families = await trx
    .selectFrom("families")
    .selectAll()
    .where("id", "in", familyIds)
    .execute();
  if (families.length === 0) return;
  const fingerprints = families.map((family) => ({
    familyId: family.id,
    fingerprint: `${fingerprintOf(family)}|${family.sample}`,
  }));
  const added = await trx
    .insertInto("lookAlikes")
    .values(fingerprints)
    .onConflict((conflict) => conflict.doNothing())
    .returning("familyId")
    .execute();
  const fresh = JSON.stringify(added.map(({ familyId }) => familyId));
  // Of two that arrive together only the later points at the other, so a pair is suggested once.
  const examinedBefore: Expression<SqlBool> = sql`
    (other."familyId" < "lookAlikes"."familyId" or not ${isAmong(trx, "other.familyId", fresh)})`;
  await sql`
    update "lookAlikes" set "likeId" = coalesce(
      (select other."familyId" from "lookAlikes" other
        where other.fingerprint = "lookAlikes".fingerprint and ${examinedBefore}
        order by other."familyId" limit 1),
      (select min(other."familyId") from wines own
        join barcodes code on code."wineId" = own.id
        join barcodes shared on shared.gtin = code.gtin
        join wines other on other.id = shared."wineId"
        join families mine on mine.id = own."familyId"
        join families theirs on theirs.id = other."familyId" and theirs.style = mine.style
        where mine.id = "lookAlikes"."familyId" and theirs.id < mine.id))
    where ${isAmong(trx, "familyId", fresh)}`.execute(trx);
}

/** Works through imported families a little at a time, so that requests are not kept waiting. */
export async function examineNewFamilies({ db }: Services): Promise<void> {
  const { rows } = await sql<{ waiting: number }>`
    select (select count(*) from families) - (select count(*) from "lookAlikes") as waiting`.execute(
    db,
  );
  if (!rows[0]?.waiting) return;
  const waiting = await db
    .selectFrom("families")
    .leftJoin("lookAlikes", "familyId", "id")
    .select("id")
    .where("familyId", "is", null)
    .orderBy("id")
    .limit(FAMILIES_PER_STEP * STEPS_PER_RUN)
    .execute();
  while (waiting.length > 0) {
    const ids = waiting.splice(0, FAMILIES_PER_STEP).map(({ id }) => id);
    await db.transaction().execute((trx) => examineFamilies(trx, ids));
    if (!(await hasSpareTime())) return;
  }
}

export async function listDuplicates(
  services: Services,
  query: FamilyQuery,
): Promise<EndpointAnswer<typeof duplicatesEndpoint>> {
  const { db } = services;
  const wanted = await familiesWanted(services, query);
  let pairs = db
    .selectFrom("lookAlikes")
    .select(["familyId", "likeId"])
    .where("likeId", "is not", null)
    .$narrowType<{ likeId: NotNull }>();
  if (wanted) {
    const ids = JSON.stringify(wanted);
    pairs = pairs.where((eb) => eb.or([isAmong(db, "familyId", ids), isAmong(db, "likeId", ids)]));
  }
  return readPage(pairs.orderBy("likeId").orderBy("familyId"), query, async (found) => {
    const rows = await familyRows(db, found.flatMap(Object.values<number>));
    return found.flatMap(({ familyId, likeId }) => {
      const [one, other] = [rows.get(likeId), rows.get(familyId)];
      return one && other ? [{ id: other.id, one, other }] : [];
    });
  });
}

export async function dismissDuplicate(db: Db, uuid: string): Promise<void> {
  const { familyId } = await wineOf(db, uuid);
  await db
    .updateTable("lookAlikes")
    .set({ likeId: null })
    .where("familyId", "=", familyId)
    .execute();
}
