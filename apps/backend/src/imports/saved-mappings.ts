import type { Mapping } from "@wrs/schemas/import-mapping";
import type { Db } from "@/database/open";
import type { ImportRequest } from "./importer";
import type { Journal } from "./saving/journal";
import { q } from "./saving/statement";
import { MAPPINGS } from "./saving/targets";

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
  journal: Journal,
  { kind, retailer, mapping }: MappingChoice,
): Promise<void> {
  if (!retailer || !mapping) return;
  await journal.write(
    MAPPINGS,
    q`select ${retailer.id} as retailerId, cast(${kind} as text) as kind, cast(${JSON.stringify(mapping)} as text) as mapping`,
  );
}
