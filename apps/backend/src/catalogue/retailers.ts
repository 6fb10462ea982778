import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Province } from "@wrs/schemas/province";
import type { NewRetailer } from "@wrs/schemas/retailer";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";
import { v7 } from "uuid";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import type { Flag } from "@/schema/columns";
import { localDay } from "@/utils/local-time";
import { Problem } from "@/utils/problem";
import { startingRules } from "./province-rules";
import { markRetailerStale } from "./stale";

export interface RetailerSeed extends NewRetailer {
  board?: Flag;
  sample?: Flag;
  known?: Partial<RetailerRules>;
}

/** Adds a retailer with its province's rules. Call inside a transaction. */
export async function insertRetailer(
  trx: Db,
  { known, ...retailer }: RetailerSeed,
): Promise<{ id: number; uuid: string }> {
  const added = await trx
    .insertInto("retailers")
    .values({ ...retailer, uuid: v7() })
    .onConflict((conflict) => conflict.column("slug").doNothing())
    .returning(["id", "uuid"])
    .executeTakeFirst();
  if (!added) throw new Problem("conflict", `The slug "${retailer.slug}" is already taken.`);
  const rows = startingRules(retailer.province, known).map(({ effectiveFrom, rules }) => ({
    retailerId: added.id,
    effectiveFrom,
    rules: JSON.stringify(rules),
  }));
  await trx.insertInto("retailerRules").values(rows).execute();
  return added;
}

export async function hasSampleShops(db: Db): Promise<boolean> {
  const shop = db.selectFrom("retailers").select("id").where("sample", "=", 1).limit(1);
  return (await shop.executeTakeFirst()) !== undefined;
}

export async function removeRetailer(trx: Db, id: number): Promise<void> {
  await markRetailerStale(trx, id);
  await trx.deleteFrom("retailers").where("id", "=", id).execute();
}

/** Of a retailer's rules search keeps only the time zone, and indexing all its wines again is slow. */
export async function noteTimeZone(trx: Db, retailerId: number, timeZone?: string): Promise<void> {
  const sets = await trx
    .selectFrom("retailerRules")
    .select("rules")
    .where("retailerId", "=", retailerId)
    .execute();
  const zones = sets.map(({ rules }) => (JSON.parse(rules) as RetailerRules).timeZone);
  if (zones.some((zone) => zone !== (timeZone ?? zones[0])))
    await markRetailerStale(trx, retailerId);
}

export interface Seller {
  province: Province;
  board: number;
  /** That of the rules in force on a day. */
  timeZoneOn: (day: string) => string;
}

const rulesOfRetailers = precompile((db, { retailerIds }: { retailerIds: string }) =>
  db
    .selectFrom("retailers")
    .leftJoin("retailerRules", "retailerRules.retailerId", "retailers.id")
    .select(["id", "province", "board", "effectiveFrom", "rules"])
    .where(isAmong(db, "id", retailerIds))
    .orderBy("effectiveFrom"),
);

export async function sellersById(
  db: Db,
  retailerIds: Iterable<number>,
): Promise<Map<number, Seller>> {
  const sellers = new Map<number, Seller>();
  for (const row of await rulesOfRetailers(db, { retailerIds: JSON.stringify([...retailerIds]) })) {
    const { effectiveFrom, rules, province, board } = row;
    const earlier = sellers.get(row.id)?.timeZoneOn ?? (() => PROVINCE_FACTS[province].timeZone);
    const zone = rules && (JSON.parse(rules) as RetailerRules).timeZone;
    sellers.set(row.id, {
      province,
      board,
      timeZoneOn: (day) => (zone && day >= effectiveFrom! ? zone : earlier(day)),
    });
  }
  return sellers;
}

/** Rules start on the province's days, and then say whose clock the retailer keeps. */
export async function retailerClock(
  db: Db,
  retailerId: number,
  now: Date,
): Promise<{ timeZone: string; today: string }> {
  const { province, timeZoneOn } = (await sellersById(db, [retailerId])).get(retailerId)!;
  const timeZone = timeZoneOn(localDay(now, PROVINCE_FACTS[province].timeZone));
  return { timeZone, today: localDay(now, timeZone) };
}
