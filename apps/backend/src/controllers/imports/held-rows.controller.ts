import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import type { EndpointAnswer } from "@wrs/schemas/endpoint";
import type { heldRowsEndpoint, HoldReason } from "@wrs/schemas/imports";
import { onTaskThread } from "@/controllers/threads/task-threads";
import type { Services } from "@/services";
import { pageOf } from "@/utils/paging";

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
    .select(["h.priceCents", "h.saleCents", "l.priceCents as currentCents", "h.seenOn"])
    .orderBy("h.uuid", "desc")
    .limit(ROWS_PER_PAGE + 1)
    .execute();
  const held = rows.map(({ vintageKey, ...row }) => ({
    ...row,
    vintage: vintageFactsOf(vintageKey).vintage,
  }));
  return { ...pageOf(held, ROWS_PER_PAGE, ({ id }) => id), total };
}

async function dismissHeldRows({ db }: Services, ids: string[]): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable("heldRows")
    .set({ dismissed: 1 })
    .where("uuid", "in", ids)
    .where("dismissed", "=", 0)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

export async function decideHeldRows(
  services: Services,
  ids: string[],
  accept: boolean,
): Promise<number> {
  return accept
    ? onTaskThread(services, "releaseHeldRows", ids, "console")
    : dismissHeldRows(services, ids);
}
