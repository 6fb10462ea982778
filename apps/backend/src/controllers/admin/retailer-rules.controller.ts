import type { Stored } from "@wrs/schemas/admin/collection";
import type { rulesCollection } from "@wrs/schemas/admin/retailers";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";
import { noteTimeZone, retailerClock } from "@/catalogue/retailers";
import type { Db } from "@/database/open";
import { claimVersion } from "@/database/versions";
import { isTimeZone } from "@/utils/local-time";
import { fieldProblem, foundOr404, Problem } from "@/utils/problem";
import { splitKey, type CollectionQueries } from "./collection";
import { retailerOf } from "./retailers.controller";
import { readPage } from "./tables";

interface RulesKey {
  retailerId: number;
  effectiveFrom: string;
}

async function insertRules(trx: Db, key: RulesKey, rules: RetailerRules): Promise<void> {
  if (!isTimeZone(rules.timeZone))
    throw fieldProblem("invalid", "timeZone", "Name a time zone, such as America/Toronto.");
  const added = await trx
    .insertInto("retailerRules")
    .values({ ...key, rules: JSON.stringify(rules) })
    .onConflict((conflict) => conflict.doNothing())
    .returning("retailerId")
    .executeTakeFirst();
  if (!added)
    throw fieldProblem("conflict", "effectiveFrom", "Rules already start that day. Edit those.");
}

async function deleteRules(trx: Db, { id, version }: Stored, newZone?: string): Promise<RulesKey> {
  const [slug, effectiveFrom] = splitKey(id);
  const { id: retailerId } = await claimVersion(trx, "retailers", { slug }, version);
  await noteTimeZone(trx, retailerId, newZone);
  const deleted = await trx
    .deleteFrom("retailerRules")
    .where((eb) => eb.and({ retailerId, effectiveFrom }))
    .returning(["retailerId", "effectiveFrom"])
    .executeTakeFirst();
  return foundOr404(deleted, "rule set");
}

export const rulesQueries: CollectionQueries<typeof rulesCollection> = {
  async list({ db, now }, query) {
    const retailer = await retailerOf(db, query.retailer);
    const sets = db
      .selectFrom("retailerRules")
      .select(["effectiveFrom", "rules"])
      .where("retailerId", "=", retailer.id)
      .orderBy("effectiveFrom", "desc");
    const { today } = await retailerClock(db, retailer.id, now());
    const current = await sets.where("effectiveFrom", "<=", today).executeTakeFirst();
    return readPage(sets, query, (rows) =>
      rows.map(({ effectiveFrom, rules }) => ({
        ...(JSON.parse(rules) as RetailerRules),
        id: `${retailer.slug}:${effectiveFrom}`,
        version: retailer.version,
        retailer: retailer.slug,
        effectiveFrom,
        today,
        inForce: effectiveFrom === current?.effectiveFrom,
      })),
    );
  },

  async add({ trx }, { retailer, effectiveFrom, ...rules }) {
    const { id: retailerId } = await retailerOf(trx, retailer);
    await insertRules(trx, { retailerId, effectiveFrom }, rules);
    await noteTimeZone(trx, retailerId);
    return `${retailer}:${effectiveFrom}`;
  },

  save: async ({ trx }, seen, rules) =>
    insertRules(trx, await deleteRules(trx, seen, rules.timeZone), rules),

  async remove({ trx }, seen) {
    const { retailerId, effectiveFrom } = await deleteRules(trx, seen);
    const earlier = await trx
      .selectFrom("retailerRules")
      .select("effectiveFrom")
      .where("retailerId", "=", retailerId)
      .where("effectiveFrom", "<", effectiveFrom)
      .executeTakeFirst();
    if (!earlier) throw new Problem("conflict", "The first rules can be changed but not deleted.");
  },
};
