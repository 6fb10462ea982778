import { countOf } from "@wrs/rules/text";
import { Problem } from "@/utils/problem";
import { retailerOf, type RunningImport } from "../importer";
import { q, type Statement } from "./statement";

const RECENT_DAYS = 30;
const REMEDIES = {
  command: "If it is right, add --confirm-delisting.",
  console: "Confirm if it is right.",
  feed: "If it is right, an editor can take it.",
};

export class UnconfirmedDelisting extends Problem {}

interface Holdings {
  /** The tables and conditions of what the retailer has now. */
  current: Statement;
  /** The condition under which one of those is not in the file. */
  missing: Statement;
  sku: Statement;
  what: string;
  /** How far below its recent highest count a file may leave the retailer unasked. */
  mostPercent: number;
}

/** The most that the retailer has had lately, so that several short files can't each take a little. */
async function recentHighest(run: RunningImport, countNow: number): Promise<number> {
  const since = new Date(run.services.now().getTime() - RECENT_DAYS * 86_400_000).toISOString();
  await run.space.run(q`update importRuns set countBefore = ${countNow} where uuid = ${run.runId}`);
  const [recent] = await run.space.all<{ highest: number | null }>(
    q`select max(countBefore) as highest from importRuns where ${sameList(run)} and state = 'done' and startedAt >= ${since}`,
  );
  return Math.max(countNow, recent?.highest ?? 0);
}

function sameList(run: RunningImport): Statement {
  return q`retailerId = ${retailerOf(run).id} and kind = ${run.kind} and countBefore is not null`;
}

/** What a complete file leaves out. A file that was cut short looks like a clearance, so a large one needs a person's word. */
export async function findAbsent(
  run: RunningImport,
  { current, missing, sku, what, mostPercent }: Holdings,
): Promise<Statement> {
  const { space, tally } = run;
  await space.create("spared", q`(sku text)`);
  await space.insert(
    "spared",
    ["sku"],
    Array.from(tally.rejectedSkus, (sku) => ({ sku })),
  );
  await space.index("spared", ["sku"]);
  const absent = q`${current} and ${missing} and not exists (select 1 from spared s where s.sku = ${sku})`;
  tally.delisted = await space.count(absent);
  const countNow = await space.count(current);
  const highest = await recentHighest(run, countNow);
  const left = countNow - tally.delisted;
  if (tally.delisted === 0 || (highest - left) * 100 <= highest * mostPercent) return absent;
  if (!run.confirmDelisting)
    throw new UnconfirmedDelisting(
      "conflict",
      `This would delist ${countOf(tally.delisted, what)}, leaving ${left.toLocaleString("en-CA")} of the ${highest.toLocaleString("en-CA")} held in the last ${RECENT_DAYS} days. That is over ${mostPercent}% fewer, so nothing was imported: the file may be cut short. ${REMEDIES[run.origin]}`,
    );
  await space.run(q`update importRuns set countBefore = null where ${sameList(run)}`);
  return absent;
}
