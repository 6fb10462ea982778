import type { FamilyFacts } from "@wrs/rules/catalogue/family-facts";
import { placeName } from "@wrs/rules/catalogue/describe";
import { ROWS_PER_PAGE, type TablePage } from "@wrs/schemas/admin/collection";
import type {
  decideDuplicatesEndpoint,
  Duplicate,
  duplicatesEndpoint,
} from "@wrs/schemas/admin/duplicates";
import type { EndpointAnswer, EndpointParsed } from "@wrs/schemas/endpoint";
import { sql, type RawBuilder } from "kysely";
import { familyTitle, wineOf } from "@/catalogue/families";
import { keepApart, pairKeyOf, pairOf, type LikelyPair } from "@/catalogue/likely-pairs";
import { mergeFamilies } from "@/catalogue/merge";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import type { Edit } from "@/database/transaction";
import type { Services } from "@/services";
import { giveWay } from "@/utils/event-loop";
import { fieldProblem, Problem } from "@/utils/problem";
import { runEdit } from "./collection";
import { sidesOf, sightingsOf } from "./sightings";
import { readPage } from "./tables";
import { familiesWanted } from "./wine-lookup";

type Decisions = EndpointParsed<typeof decideDuplicatesEndpoint>["body"];

/** Only these count towards the order, so that it costs the same at any size. */
const MOST_SCANNED_CODES = 1000;

function mergeWarning(one: FamilyFacts, other: FamilyFacts): string | null {
  const differences = [
    one.style !== other.style && `One is ${one.style} and the other ${other.style}.`,
    one.country &&
      other.country &&
      placeName(one.country) !== placeName(other.country) &&
      `One is from ${one.country} and the other from ${other.country}.`,
  ];
  return differences.filter(Boolean).join(" ") || null;
}

async function scansByFamily(db: Db, familyIds: number[]): Promise<Map<number, number>> {
  const { rows } = await sql<{ familyId: number; scans: number }>`
    select "familyId", sum(scans) as scans from (
      select distinct w."familyId", c.gtin, c.scans from wines w cross join barcodes b cross join "scanCounts" c
      where ${isAmong(db, "w.familyId", JSON.stringify(familyIds))} and b."wineId" = w.id and c.gtin = b.gtin
    ) codes group by "familyId"`.execute(db);
  return new Map(rows.map(({ familyId, scans }) => [familyId, scans]));
}

async function presentPairs(db: Db, pairs: LikelyPair[]): Promise<Duplicate[]> {
  const familyIds = pairs.flatMap(({ familyId, otherId }) => [familyId, otherId]);
  await giveWay();
  const sides = await sidesOf(db, familyIds, await sightingsOf(db, familyIds));
  const scansOf = await scansByFamily(db, familyIds);
  return pairs.flatMap(({ familyId, otherId, confidence, reason, reports }) => {
    const [one, other] = [sides.get(familyId), sides.get(otherId)];
    if (!one || !other) return [];
    const scans = (scansOf.get(familyId) ?? 0) + (scansOf.get(otherId) ?? 0);
    const facts = { confidence, reason, scans, reports, warning: mergeWarning(one, other) };
    return { id: `${one.id}:${other.id}`, one, other, ...facts };
  });
}

/** The waiting pairs that shoppers scan, each weighed by its scans times its confidence, and then the most confident of the rest. */
function weighedPairs(unscanned: number): RawBuilder<LikelyPair> {
  return sql`(
    with scanned as (
      select "familyId", sum(scans) as scans from (
        select distinct w."familyId", c.gtin, c.scans
        from (select * from "scanCounts" order by scans desc limit ${sql.lit(MOST_SCANNED_CODES)}) c
        cross join barcodes b cross join wines w where b.gtin = c.gtin and w.id = b."wineId"
      ) codes group by "familyId")
    select "familyId", "otherId", confidence, reason, apart, reports, sum(scans) * confidence as weight from (
      select p.*, s.scans from scanned s cross join "likelyPairs" p where p."familyId" = s."familyId"
      union all select p.*, s.scans from scanned s cross join "likelyPairs" p where p."otherId" = s."familyId"
      union all select *, 0 from (
        select * from "likelyPairs" where apart = 0
        order by confidence desc, "familyId", "otherId" limit ${unscanned}) confident
    ) pairs group by "familyId", "otherId", confidence, reason, apart, reports)`;
}

export async function listDuplicates(
  services: Services,
  query: EndpointParsed<typeof duplicatesEndpoint>["query"],
): Promise<TablePage<Duplicate>> {
  const { db } = services;
  const { rank, cursor = 0 } = query;
  const wanted = await familiesWanted(services, query);
  const ids = JSON.stringify(wanted);
  const byScans = rank === "scans" && !wanted;
  const source = byScans
    ? weighedPairs(cursor + ROWS_PER_PAGE + 1)
    : sql<LikelyPair>`"likelyPairs"`;
  const pairs = db
    .selectFrom(source.as("pair"))
    .selectAll()
    .where("apart", "=", sql.lit(0 as const))
    .$if(wanted !== undefined, (some) =>
      some.where((eb) => eb.or([isAmong(db, "familyId", ids), isAmong(db, "otherId", ids)])),
    )
    .$if(byScans, (some) => some.orderBy(sql`weight desc`))
    .$if(rank === "reports", (some) =>
      some.where("reports", ">", sql.lit(0)).orderBy("reports", "desc"),
    )
    .orderBy("confidence", "desc")
    .orderBy("familyId")
    .orderBy("otherId");
  return readPage(pairs, query, (found) => presentPairs(db, found));
}

export async function mergeInto(
  edit: Edit,
  goneUuid: string,
  { intoId, confirmed }: { intoId: string; confirmed: boolean },
): Promise<void> {
  const [gone, kept] = [await wineOf(edit.trx, goneUuid), await wineOf(edit.trx, intoId)];
  const warning = !confirmed && mergeWarning(gone, kept);
  if (warning)
    throw fieldProblem("conflict", "confirmed", `${warning} Confirm that they are one wine.`);
  await mergeFamilies(edit, gone.familyId, kept.familyId, { keepName: true });
}

/** Answers with the reason when the pair is no longer as the editor saw it. */
async function decidePair(
  edit: Edit,
  decision: Decisions["decision"],
  { oneId, otherId, confirmed }: Decisions["pairs"][number],
): Promise<string | undefined> {
  const { trx } = edit;
  const [one, other] = [await wineOf(trx, oneId), await wineOf(trx, otherId)];
  if (one.familyId === other.familyId)
    return decision === "apart"
      ? `${familyTitle(one)} has been merged meanwhile. Split it on its page.`
      : undefined;
  const key = pairKeyOf(one.familyId, other.familyId);
  if (decision === "apart") await keepApart(trx, one.familyId, other.familyId);
  else if (decision === "dismiss")
    await trx
      .updateTable("likelyPairs")
      .set({ reports: 0 })
      .where((eb) => eb.and(key))
      .execute();
  else {
    const objection = (await pairOf(trx, key))?.apart
      ? "An editor has kept them apart."
      : !confirmed && mergeWarning(one, other);
    if (objection) return `${familyTitle(one)} and ${familyTitle(other)}: ${objection}`;
    await mergeFamilies(edit, key.otherId, key.familyId);
  }
  return undefined;
}

/** Each pair is an edit of its own, so that scans are answered in between. */
export async function decideDuplicates(
  services: Services,
  { decision, pairs }: Decisions,
): Promise<EndpointAnswer<typeof decideDuplicatesEndpoint>> {
  const skipped: string[] = [];
  for (const pair of pairs) {
    const reason = await runEdit(services, (edit) => decidePair(edit, decision, pair)).catch(
      (error: unknown) => {
        if (error instanceof Problem && error.code !== "unavailable") return error.message;
        throw error;
      },
    );
    if (reason) skipped.push(reason);
    await giveWay();
  }
  return { decided: pairs.length - skipped.length, skipped };
}
