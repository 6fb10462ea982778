import { countOf } from "@wrs/rules/text";
import { Problem } from "@/utils/problem";
import type { RunningImport } from "../importer";
import { q, type Statement } from "./statement";

const REMEDIES = {
  command: "If that is right, add --confirm-delisting.",
  console: "Confirm if that is right.",
  feed: "If that is right, import the file by hand and confirm.",
};

export class UnconfirmedDelisting extends Problem {}

interface Holdings {
  /** The tables and conditions of what the retailer has now. */
  current: Statement;
  /** The condition under which one of those is not in the file. */
  missing: Statement;
  sku: Statement;
  what: string;
}

/** What a complete file leaves out. A file that was cut short looks like a clearance, so a large one needs a person's word. */
export async function findAbsent(
  run: RunningImport,
  { current, missing, sku, what }: Holdings,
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
  const held = await space.count(current);
  if (run.confirmDelisting || tally.delisted * 3 <= held) return absent;
  throw new UnconfirmedDelisting(
    "conflict",
    `This would delist ${countOf(tally.delisted, what)} of ${held.toLocaleString("en-CA")}, which is over a third, so nothing was imported. ${REMEDIES[run.origin]}`,
  );
}
