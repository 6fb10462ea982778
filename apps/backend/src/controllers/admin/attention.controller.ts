import { groupBy } from "@wrs/rules/group-by";
import { MOST_COUNTED, type Attention } from "@wrs/schemas/admin/attention";
import { sql, type Expression, type SqlBool } from "kysely";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { isStale } from "./listing-rows";
import { withWines } from "./wine-lookup";

const MOST_SHOWN = 10;
const MOST_SCANNED_CODES = 3000;

function countUpToLimit(table: keyof Tables, condition: Expression<SqlBool>): Expression<number> {
  return sql`(select count(*) from (
    select 1 from ${sql.table(table)} where ${condition} limit ${sql.lit(MOST_COUNTED)}) counted)`;
}

function countWaiting(db: Db): Promise<Attention["waiting"]> {
  const counts = {
    submissions: countUpToLimit("submissions", sql`state = 'pending'`),
    drafts: countUpToLimit("reviews", sql`state = 'draft'`),
    duplicates: countUpToLimit("likelyPairs", sql`apart = 0`),
    reportedJoins: countUpToLimit("namingReports", sql`true`),
    reportedPairs: countUpToLimit("likelyPairs", sql`reports > 0 and apart = 0`),
    heldPrices: countUpToLimit("heldRows", sql`reason = 'price_jump' and dismissed = 0`),
    newWines: countUpToLimit("heldRows", sql`reason = 'new_wine' and dismissed = 0`),
    failedFeeds: countUpToLimit(
      "feeds",
      sql`(select state from "importRuns" where uuid = "lastRunId") = 'failed'`,
    ),
  };
  return db
    .selectNoFrom(Object.entries(counts).map(([name, count]) => sql`${count}`.as(name)))
    .$castTo<Attention["waiting"]>()
    .executeTakeFirstOrThrow();
}

async function stalePrices({ db, now }: Services): Promise<Attention["stalePrices"]> {
  const stale = sql<SqlBool>`"retailerId" = retailers.id and ${isStale(now())}`;
  const oldest = sql<string>`(select min("seenOn") from listings where ${stale})`;
  return db
    .selectFrom("retailers")
    .select(["slug as retailer", "name", oldest.as("oldest")])
    .select(sql<number>`${countUpToLimit("listings", stale)}`.as("prices"))
    .where(oldest, "is not", null)
    .orderBy("prices", "desc")
    .limit(MOST_SHOWN)
    .execute();
}

/** The most scanned codes that open nothing, and the most scanned families with no review of any year. */
async function gaps(db: Db): Promise<Pick<Attention, "unknownCodes" | "unreviewed">> {
  const mostScanned = db.selectFrom("scanCounts").selectAll().orderBy("scans", "desc");
  const scanned = await db
    .selectFrom(mostScanned.limit(MOST_SCANNED_CODES).as("scanned"))
    .leftJoin("barcodes", "barcodes.gtin", "scanned.gtin")
    .leftJoin("wines", "wines.id", "barcodes.wineId")
    .select(["scanned.gtin", "scans", "wines.id as wineId", "wines.familyId"])
    .where(
      sql<SqlBool>`not exists (
        select 1 from wines sibling join reviews on reviews."wineId" = sibling.id
        where sibling."familyId" = wines."familyId" and reviews.state = 'published')`,
    )
    .orderBy("scans", "desc")
    .orderBy("vintageKey", "desc")
    .execute();

  const byFamily = groupBy(scanned, ({ familyId }) => familyId);
  const unknown = byFamily.get(null) ?? [];
  const families = [...byFamily.values()].flatMap((rows) => {
    const scansByCode = new Map(rows.map(({ gtin, scans }) => [gtin, scans]));
    const scans = [...scansByCode.values()].reduce((sum, count) => sum + count);
    return rows[0]?.wineId ? [{ wineId: rows[0].wineId, scans }] : [];
  });
  const top = families.sort((a, b) => b.scans - a.scans).slice(0, MOST_SHOWN);
  return {
    unknownCodes: unknown.slice(0, MOST_SHOWN).map(({ gtin, scans }) => ({ id: gtin, scans })),
    unreviewed: (await withWines(db, top)).map(({ wine, scans }) => ({ ...wine, scans })),
  };
}

export async function needsAttention(services: Services): Promise<Attention> {
  return {
    waiting: await countWaiting(services.db),
    stalePrices: await stalePrices(services),
    ...(await gaps(services.db)),
  };
}
