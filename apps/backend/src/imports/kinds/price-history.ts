import type { Journal } from "../saving/journal";
import { columnList, differ, q, type Statement } from "../saving/statement";
import { PRICE_HISTORY } from "../saving/targets";

/** History gains a point when the terms of the row (`s`) or its listing (`l`) differ from those in force on that day. */
export async function recordHistory(journal: Journal, listed: Statement, of = q`s`): Promise<void> {
  // Dates that bound only bonus points change no price.
  const saleDate = (column: Statement): Statement =>
    q`case when ${of}.saleCents is not null then ${of}.${column} end as ${column}`;
  await journal.write(
    PRICE_HISTORY,
    q`
    select n.* from (
      select l.id as listingId, ${of}.seenOn, ${of}.priceCents, ${of}.saleCents,
        ${saleDate(q`validFrom`)}, ${saleDate(q`validTo`)} from ${listed}) n
    where not exists (
      select 1 from (select ${columnList(PRICE_HISTORY.values)} from priceHistory
        where listingId = n.listingId and seenOn <= n.seenOn order by seenOn desc limit 1) h
      where not (${differ(PRICE_HISTORY.values, "h", "n")}))`,
  );
}
