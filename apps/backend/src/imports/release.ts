import { groupBy } from "@wrs/rules/group-by";
import { v7 } from "uuid";
import type { Services } from "@/services";
import type { ImportRequest } from "./importer";
import { priceImporter } from "./kinds/prices";
import { importRows } from "./pipeline";
import { importRetailer } from "./retailer";

/** Accepted rows go through the pipeline as an import of their own, which is logged and can be undone. */
export async function releaseHeldRows(
  services: Services,
  ids: string[],
  origin: ImportRequest["origin"],
): Promise<number> {
  const held = await services.db
    .selectFrom("heldRows")
    .innerJoin("retailers", "retailers.id", "retailerId")
    .selectAll("heldRows")
    .select("slug")
    .where("heldRows.uuid", "in", ids)
    .orderBy("heldRows.uuid")
    .execute();
  let accepted = 0;
  for (const group of groupBy(held, (row) => `${row.slug} ${row.lacking}`).values()) {
    const { slug, lacking } = group[0]!;
    const retailer = await importRetailer(services, slug);
    const request: ImportRequest = {
      runId: v7(),
      kind: "prices",
      origin,
      fileName: "Held rows",
      retailer,
      acceptJumps: true,
      lacking: lacking.split(","),
    };
    const rows = group.map((row, index) => ({ ...row, line: index + 1 }));
    const { rejected } = await importRows(services, request, priceImporter, () => [
      { rows, percent: 100 },
    ]);
    accepted += rows.length - rejected.length;
  }
  return accepted;
}
