import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import { groupBy } from "@wrs/rules/group-by";
import type { EndpointAnswer } from "@wrs/schemas/endpoint";
import type { heldRowsEndpoint, HoldReason } from "@wrs/schemas/imports";
import { v7 } from "uuid";
import type { ImportRequest } from "@/imports/importer";
import { priceImporter } from "@/imports/kinds/prices";
import { importRows } from "@/imports/pipeline";
import type { Services } from "@/services";
import { importRetailer } from "./imports.controller";

const ROWS_PER_PAGE = 50;

export async function heldRows(
  { db }: Services,
  reason: HoldReason,
  cursor?: string,
): Promise<EndpointAnswer<typeof heldRowsEndpoint>> {
  const waiting = db
    .selectFrom("heldRows as h")
    .where("reason", "=", reason)
    .where("dismissed", "=", 0);
  const { total } = await waiting
    .select((eb) => eb.fn.countAll<number>().as("total"))
    .executeTakeFirstOrThrow();
  const rows = await (cursor ? waiting.where("h.uuid", "<", cursor) : waiting)
    .innerJoin("retailers as r", "r.id", "h.retailerId")
    .leftJoin("listings as l", (join) =>
      join.onRef("l.retailerId", "=", "h.retailerId").onRef("l.sku", "=", "h.sku"),
    )
    .select([
      "h.uuid as id",
      "r.name as retailer",
      "h.sku",
      "h.name",
      "h.producer",
      "h.vintageKey",
      "h.style",
    ])
    .select(["h.priceCents", "l.priceCents as currentCents", "h.seenOn"])
    .orderBy("h.uuid", "desc")
    .limit(ROWS_PER_PAGE + 1)
    .execute();
  const items = rows
    .slice(0, ROWS_PER_PAGE)
    .map(({ vintageKey, ...row }) => ({ ...row, vintage: vintageFactsOf(vintageKey).vintage }));
  return {
    items,
    total,
    nextCursor: rows.length > items.length ? (items.at(-1)?.id ?? null) : null,
  };
}

export async function dismissHeldRows({ db }: Services, ids: string[]): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable("heldRows")
    .set({ dismissed: 1 })
    .where("uuid", "in", ids)
    .where("dismissed", "=", 0)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

/** Accepted rows go through the pipeline as an import of their own, which is logged and can be undone. */
export async function acceptHeldRows(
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
  for (const [slug, group] of groupBy(held, (row) => row.slug)) {
    const retailer = await importRetailer(services.db, slug);
    const request: ImportRequest = {
      runId: v7(),
      kind: "prices",
      origin,
      fileName: "Held rows",
      retailer,
      acceptJumps: true,
    };
    const rows = group.map((row, index) => ({ ...row, line: index + 1 }));
    const { rejected } = await importRows(services, request, priceImporter, () => [
      { rows, percent: 100 },
    ]);
    accepted += rows.length - rejected.length;
  }
  return accepted;
}
