import type { NewRetailer } from "@wrs/schemas/retailer";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";
import { v7 } from "uuid";
import type { Db } from "@/database/open";
import type { Flag } from "@/schema/columns";
import { Problem } from "@/utils/problem";
import { startingRules } from "./province-rules";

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
