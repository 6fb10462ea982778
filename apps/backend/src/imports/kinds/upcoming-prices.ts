import { formatDay } from "@wrs/rules/days";
import { countOf } from "@wrs/rules/text";
import type { ImportIssue } from "@wrs/schemas/imports";
import type { PriceRow } from "@/schema/imports";
import { retailerOf, type RunningImport } from "../importer";
import type { RowBatch } from "../reading/read-rows";
import type { Journal } from "../saving/journal";
import { q } from "../saving/statement";
import { UPCOMING_PRICES } from "../saving/targets";
import { MAX_ISSUES } from "../tally";

type Rows = RowBatch<PriceRow>["rows"];

async function createUpcomingStage({ space }: RunningImport): Promise<void> {
  await space.create("upcoming", q`(line integer, startsOn text, sku text, priceRow text)`);
  await space.index("upcoming", ["sku", "startsOn"]);
}

/** Sets aside the rows that are dated after today, and answers with the rest. */
export async function divertUpcoming(run: RunningImport, rows: Rows): Promise<Rows> {
  const upcoming = rows
    .filter(({ seenOn }) => seenOn > run.today)
    .map(({ line, ...row }) => ({
      line,
      startsOn: row.seenOn,
      sku: row.sku,
      priceRow: JSON.stringify(row),
    }));
  if (upcoming.length === 0) return rows;
  if (!run.space.has("upcoming")) await createUpcomingStage(run);
  for (const { sku } of upcoming) run.tally.rejectedSkus.add(sku);
  await run.space.insert("upcoming", ["line", "startsOn", "sku", "priceRow"], upcoming);
  return rows.filter(({ seenOn }) => seenOn <= run.today);
}

async function dropRepeats({ space, tally }: RunningImport): Promise<void> {
  const earlier = q`from upcoming k where k.sku = u.sku and k.startsOn = u.startsOn and k.line < u.line`;
  const contradictions = await space.all<ImportIssue>(q`
    select line, 'The same SKU is on line ' || (select min(k.line) ${earlier}) || ', with other values.' as reason
    from upcoming u where priceRow <> (select k.priceRow ${earlier} order by k.line limit 1) limit ${MAX_ISSUES + 1}`);
  for (const { line, reason } of contradictions) tally.reject(line, reason);
  const repeats = await space.run(q`delete from upcoming as u where exists (select 1 ${earlier})`);
  tally.unchanged += repeats - contradictions.length;
}

/** Keeps the rows for their day. Call it after looking for what a complete list leaves out. */
export async function saveUpcoming(run: RunningImport, journal: Journal): Promise<void> {
  const { space, tally, today, asOf = today, runId, origin, fileName, lacking, acceptJumps } = run;
  const retailerId = retailerOf(run).id;
  if (!space.has("upcoming")) return;
  await space.analyse("upcoming");
  await dropRepeats(run);
  const [first] = await space.all<{ line: number; startsOn: string }>(
    q`select line, startsOn from upcoming order by startsOn, line limit 1`,
  );
  tally.upcoming = await space.count(q`upcoming`);
  tally.skipped += tally.upcoming;
  tally.warn(
    first!.line,
    `The prices of ${countOf(tally.upcoming, "row")} are still to come. Each takes effect on its day, from ${formatDay(first!.startsOn)}.`,
  );

  const complete = run.complete && asOf > today;
  if (complete) {
    // A row with no price keeps its SKU from being delisted on the day.
    await space.run(q`insert into upcoming (line, startsOn, sku) select distinct 0, ${asOf}, sku from spared s
      where not exists (select 1 from upcoming u where u.sku = s.sku and u.startsOn = ${asOf})`);
    await journal.remove(
      UPCOMING_PRICES,
      q`upcomingPrices r where r.retailerId = ${retailerId} and r.startsOn = ${asOf}
      and not exists (select 1 from upcoming u where u.sku = r.sku and u.startsOn = r.startsOn)`,
    );
  }
  const request = (isComplete?: boolean): string =>
    JSON.stringify({ runId, origin, fileName, lacking, acceptJumps, complete: isComplete });
  await journal.write(
    UPCOMING_PRICES,
    q`select ${retailerId} as retailerId, u.*,
      case when u.startsOn = ${asOf} then ${request(complete)} else ${request()} end as request from upcoming u`,
  );
}
