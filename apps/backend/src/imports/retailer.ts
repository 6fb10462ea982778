import { retailerKindSchema, type ImportKind } from "@wrs/schemas/import-mapping";
import { retailerClock } from "@/catalogue/retailers";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import type { ImportRetailer } from "./importer";

export async function importRetailer({ db, now }: Services, slug: string): Promise<ImportRetailer> {
  const retailer = await db
    .selectFrom("retailers")
    .select(["id", "sample"])
    .where("slug", "=", slug.toLowerCase())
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
  const { timeZone } = await retailerClock(db, retailer.id, now());
  return { id: retailer.id, timeZone };
}

/** Undefined for the kinds that belong to no retailer. Reviews name one only for their SKUs. */
export async function retailerFor(
  services: Services,
  kind: ImportKind,
  slug?: string,
): Promise<ImportRetailer | undefined> {
  if (!retailerKindSchema.safeParse(kind).success && !(kind === "reviews" && slug))
    return undefined;
  if (!slug)
    throw new Problem(
      "invalid",
      `Name the retailer whose ${kind} the file holds (--retailer <slug>).`,
    );
  return importRetailer(services, slug);
}
