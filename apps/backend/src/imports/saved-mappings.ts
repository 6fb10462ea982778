import type { Mapping } from "@wrs/schemas/import-mapping";
import type { Db } from "@/database/open";
import type { ImportRequest } from "./importer";

export type MappingChoice = Pick<ImportRequest, "kind" | "retailer" | "mapping">;

export async function savedMapping(
  db: Db,
  { kind, retailer }: MappingChoice,
): Promise<Mapping | undefined> {
  if (!retailer) return undefined;
  const saved = await db
    .selectFrom("importMappings")
    .select("mapping")
    .where("retailerId", "=", retailer.id)
    .where("kind", "=", kind)
    .executeTakeFirst();
  return saved && (JSON.parse(saved.mapping) as Mapping);
}

export async function saveMapping(
  db: Db,
  { kind, retailer, mapping: given }: MappingChoice,
): Promise<void> {
  if (!retailer || !given) return;
  const mapping = JSON.stringify(given);
  await db
    .insertInto("importMappings")
    .values({ retailerId: retailer.id, kind, mapping })
    .onConflict((conflict) => conflict.columns(["retailerId", "kind"]).doUpdateSet({ mapping }))
    .execute();
}
