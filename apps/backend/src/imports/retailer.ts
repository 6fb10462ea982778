import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import { retailerKindSchema, type ImportKind } from "@wrs/schemas/import-mapping";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";
import type { Db } from "@/database/open";
import { Problem } from "@/utils/problem";
import type { ImportRetailer } from "./importer";

export async function importRetailer(db: Db, slug: string): Promise<ImportRetailer> {
  const retailer = await db
    .selectFrom("retailers")
    .leftJoin("retailerRules", "retailerId", "id")
    .select(["id", "province", "sample", "rules"])
    .where("slug", "=", slug.toLowerCase())
    .orderBy("effectiveFrom", "desc")
    .executeTakeFirst();
  if (!retailer)
    throw new Problem(
      "not_found",
      `There is no retailer "${slug}". Use a board's slug, such as bcliquor, or add it with "retailer add".`,
    );
  if (retailer.sample)
    throw new Problem(
      "invalid",
      "That is a sample retailer, and removing the samples would remove your data. Choose a real one.",
    );
  const { timeZone } = retailer.rules
    ? (JSON.parse(retailer.rules) as RetailerRules)
    : PROVINCE_FACTS[retailer.province];
  return { id: retailer.id, timeZone };
}

/** Undefined for the kinds that belong to no retailer. */
export async function retailerFor(
  db: Db,
  kind: ImportKind,
  slug?: string,
): Promise<ImportRetailer | undefined> {
  if (!retailerKindSchema.safeParse(kind).success) return undefined;
  if (!slug)
    throw new Problem(
      "invalid",
      `Name the retailer whose ${kind} the file holds (--retailer <slug>).`,
    );
  return importRetailer(db, slug);
}
