import { sql, type RawBuilder, type SqlBool } from "kysely";
import { v7 } from "uuid";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import type { Edit } from "@/database/transaction";
import { showFirstLabel } from "./labels";
import { rowKeyOf, type TrailRow } from "./merge-trail";
import { dropOvertakenCounts } from "./stock-counts";
import { WINE_HOLDERS } from "./wine-holders";
import { moveKeptWine } from "./wine-references";
import type { WineRecord } from "./wine-rows";

/** The namings that leave a wine, the family that they go to, and what merges brought with them. */
export interface Departure {
  namingIds: number[];
  familyId: number;
  trail: TrailRow[];
}

interface Move {
  from: number;
  to: number;
  /** Tests a `namingId` column. */
  leaves: (column?: string) => RawBuilder<SqlBool>;
}

/** Takes back the ids that the wine had before it was merged, where it was. */
async function wineFor({ trx, now }: Edit, wine: WineRecord, away: Departure): Promise<number> {
  const uuid = away.trail.findLast(({ holder }) => holder === "formerWineIds")?.rowKey ?? v7();
  const former = await trx
    .deleteFrom("formerWineIds")
    .where("uuid", "=", uuid)
    .returning("formerId")
    .executeTakeFirst();
  const { id } = await trx
    .insertInto("wines")
    .values({
      id: former?.formerId ?? undefined,
      uuid,
      familyId: away.familyId,
      vintageKey: wine.vintageKey,
      createdAt: now.toISOString(),
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

function broughtBy({ from, leaves }: Move, holder: string, twinned: 0 | 1): RawBuilder<SqlBool> {
  return sql`${rowKeyOf(holder)} in (select "rowKey" from "mergeTrail"
    where "wineId" = ${from} and holder = ${holder} and twinned = ${twinned} and ${leaves()})`;
}

/** The journals of imports name wines too, and an undo must not put a row back where it no longer belongs. */
async function moveRows(
  trx: Db,
  { from, to }: Move,
  tables: string[],
  which: RawBuilder<SqlBool>,
): Promise<void> {
  for (const table of tables)
    await sql`update ${sql.table(table)} as t set "wineId" = ${to} where "wineId" = ${from} and ${which}`.execute(
      trx,
    );
}

/** Call it once the listings have moved. A code that both sides carry stays on both. */
async function moveBarcodes(trx: Db, move: Move): Promise<void> {
  const { from, to, leaves } = move;
  const listedUnder = (wineId: number): RawBuilder<number> => sql`(
    select min(coalesce(l."namingId", 0)) from listings l
    where l."wineId" = ${wineId} and (l.gtin = t.gtin or l."otherGtins" like '%' || t.gtin || '%'))`;
  const goes = sql<SqlBool>`(${leaves(`t.namingId`)} or ${listedUnder(to)} is not null)`;
  await sql`insert into barcodes (gtin, "wineId", "sizeMl", pack, "namingId")
    select gtin, ${to}, "sizeMl", pack, case when ${leaves(`t.namingId`)} then "namingId" else ${listedUnder(to)} end
    from barcodes t where "wineId" = ${from} and (${goes} or ${broughtBy(move, "barcodes", 1)})`.execute(
    trx,
  );
  await sql`update barcodes as t set "namingId" = nullif(${listedUnder(from)}, 0)
    where "wineId" = ${from} and ${leaves(`t.namingId`)} and ${listedUnder(from)} is not null`.execute(
    trx,
  );
  await sql`delete from barcodes as t where "wineId" = ${from} and ${listedUnder(from)} is null
    and (${leaves(`t.namingId`)} or "namingId" is null and ${listedUnder(to)} is not null)`.execute(
    trx,
  );
  const onlyThere = sql<SqlBool>`gtin in (select gtin from barcodes where "wineId" = ${to}
    except select gtin from barcodes where "wineId" = ${from})`;
  await moveRows(trx, move, ["undoBarcodes"], onlyThere);
}

async function moveBroughtRows(trx: Db, move: Move, trail: TrailRow[]): Promise<void> {
  const { from, to } = move;
  await sql`insert into likes ("userId", "wineId", "createdAt", "knownVintage", "knownSales")
    select "userId", ${to}, "createdAt", "knownVintage", "knownSales" from likes
    where "wineId" = ${from} and ${broughtBy(move, "likes", 1)} and not ${broughtBy(move, "likes", 0)}`.execute(
    trx,
  );
  for (const [holder, { key, named, synced }] of Object.entries(WINE_HOLDERS))
    if (key && !named && !synced) await moveRows(trx, move, [holder], broughtBy(move, holder, 0));
  const listed = new Map(
    trail.filter(({ holder }) => holder === "listItems").map((row) => [row.rowKey, row]),
  );
  await moveKeptWine(trx, from, to, {
    entries: broughtBy(move, "cellarEntries", 0),
    bottles({ listId, quantity }) {
      const brought = listed.get(listId);
      if (!brought) return 0;
      return brought.twinned ? Math.min(Number(brought.detail), quantity - 1) : quantity;
    },
  });
  await moveRows(trx, move, ["mergeTrail"], move.leaves());
}

/** Makes the same year in another family, and moves there all that belongs to some of a wine's namings. */
export async function divideWine(edit: Edit, wine: WineRecord, away: Departure): Promise<void> {
  const { trx } = edit;
  const move: Move = {
    from: wine.id,
    to: await wineFor(edit, wine, away),
    leaves: (column = "namingId") => isAmong(trx, column, JSON.stringify(away.namingIds)),
  };
  await moveRows(trx, move, ["listings", "reviews", "undoListings", "undoReviews"], move.leaves());
  const ofMovedListing = sql<SqlBool>`exists (select 1 from listings l cross join stores s
    where l."wineId" = ${move.to} and l.sku = t.sku and s.id = t."storeId" and s."retailerId" = l."retailerId")`;
  await moveRows(trx, move, ["stock", "undoStock"], ofMovedListing);
  await moveBarcodes(trx, move);
  await moveBroughtRows(trx, move, away.trail);
  await dropOvertakenCounts(trx, move.to);
  for (const wineId of [move.from, move.to]) await showFirstLabel(trx, wineId);
}
