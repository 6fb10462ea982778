import type { Stored } from "@wrs/schemas/admin/collection";
import type { retailerCollection } from "@wrs/schemas/admin/retailers";
import type { NewRetailer } from "@wrs/schemas/retailer";
import type { Selectable } from "kysely";
import { insertRetailer, removeRetailer } from "@/catalogue/retailers";
import type { Db } from "@/database/open";
import { claimVersion } from "@/database/versions";
import type { Tables } from "@/schema/tables";
import { foundOr404, Problem } from "@/utils/problem";
import type { CollectionQueries } from "./collection";
import { smallTablePage } from "./tables";

export type Retailer = Selectable<Tables["retailers"]>;

const MOST_IN_MENU = 2000;

export async function retailerOf(db: Db, slug: string): Promise<Retailer> {
  const retailers = db.selectFrom("retailers").selectAll();
  return foundOr404(await retailers.where("slug", "=", slug).executeTakeFirst(), "retailer");
}

export function retailerChoices(db: Db): Promise<NewRetailer[]> {
  return db
    .selectFrom("retailers")
    .select(["slug", "name", "province"])
    .orderBy("board", "desc")
    .orderBy("name")
    .limit(MOST_IN_MENU)
    .execute();
}

export async function changeRetailer(
  trx: Db,
  { id: slug, version }: Stored,
  changes: Partial<Pick<Retailer, "name" | "tipsMarkdown">>,
): Promise<void> {
  await claimVersion(trx, "retailers", { slug }, version);
  await trx.updateTable("retailers").set(changes).where("slug", "=", slug).execute();
}

export const retailerQueries: CollectionQueries<typeof retailerCollection> = {
  async list({ db }, query) {
    const retailers = await db
      .selectFrom("retailers")
      .selectAll()
      .orderBy("board", "desc")
      .orderBy("name")
      .orderBy("id")
      .execute();
    const rows = retailers.map(({ uuid, board, sample, ...row }) => ({
      ...row,
      id: row.slug,
      board: board === 1,
      sample: sample === 1,
    }));
    return smallTablePage(rows, query, ["name", "slug", "province"]);
  },

  async add({ trx }, retailer) {
    await insertRetailer(trx, retailer);
    return retailer.slug;
  },

  save: ({ trx }, seen, changes) => changeRetailer(trx, seen, changes),

  async remove({ trx }, { id: slug, version }) {
    const { id, board } = await claimVersion(trx, "retailers", { slug }, version);
    if (board) throw new Problem("conflict", "A province's board can't be deleted.");
    for (const table of ["listings", "stores"] as const) {
      if (
        await trx
          .selectFrom(table)
          .select("id")
          .where("retailerId", "=", id)
          .limit(1)
          .executeTakeFirst()
      )
        throw new Problem("conflict", "A retailer that has prices or stores can't be deleted.");
    }
    await removeRetailer(trx, id);
  },
};
