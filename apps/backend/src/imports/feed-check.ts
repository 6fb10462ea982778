import { Problem } from "@/utils/problem";
import type { Importer, RunningImport } from "./importer";
import { q } from "./saving/statement";
import type { ImportTally } from "./tally";

function nothingUsable(tally: ImportTally): Problem {
  tally.sortIssues();
  const [first] = tally.rejected;
  return new Problem(
    "invalid",
    first
      ? `Every row was rejected, so nothing was imported. Line ${first.line}: ${first.reason}`
      : `The file has no rows${tally.skipped > 0 ? " that its mapping keeps" : ""}, so nothing was imported.`,
  );
}

async function isEmpty({ space }: RunningImport): Promise<boolean> {
  return !space.has("upcoming") && (await space.count(q`staged`)) === 0;
}

/** Nobody reads a feed's report, so one that gives nothing must fail. */
export function forFeed<Row>(importer: Importer<Row>): Importer<Row> {
  return {
    ...importer,
    async save(run, journal) {
      const { tally } = run;
      const taken = (): number => tally.created + tally.updated + tally.unchanged + tally.skipped;
      // Before saving, or an empty file would be held as a clearance.
      if (await isEmpty(run)) throw nothingUsable(tally);
      const before = taken();
      await importer.save(run, journal);
      if (taken() === before) throw nothingUsable(tally);
    },
  };
}
