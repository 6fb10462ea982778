import { WINE_STYLES } from "@wrs/schemas/style";
import type { RunningImport } from "../importer";
import { placeFreshNamings } from "./fresh-namings";
import type { Journal } from "./journal";
import { NAMING_KEY, sourceOf, stageTies } from "./naming-ties";
import { rejectStaged } from "./staged";
import { q, type Statement } from "./statement";

const UNMATCHED = q`not exists (select 1 from matched m where m.line = s.line)`;
const NO_STYLE = `Neither the name nor a wine that we know tells this wine's style. Give one of: ${WINE_STYLES.join(", ")}.`;

/**
 * Fills `matched` with each staged row's naming and family. A naming that its source has used before
 * keeps its family, and only the others go to the matcher. A feed adds no family, and leaves those rows unmatched.
 * `centsPerLitre` is that of a staged row, `s`.
 */
export async function matchFamilies(
  run: RunningImport,
  journal: Journal,
  centsPerLitre?: Statement,
): Promise<void> {
  const { space, tally } = run;
  await space.create(
    "matched",
    q`(line integer primary key, familyId integer not null, namingId integer not null)`,
  );
  // The sort keeps PostgreSQL from scanning `matched` again for every row that it adds to it.
  const matchKnown = async (): Promise<number> => {
    const added =
      await space.run(q`insert into matched select s.line, n.familyId, n.id from staged s cross join namings n
      where ${UNMATCHED} and n.namingKey = ${NAMING_KEY} and n.source = ${sourceOf(run)} order by s.line`);
    await space.analyse("matched");
    return added;
  };
  const freshRows = (await space.count(q`staged`)) - (await matchKnown());
  if (freshRows === 0) return;

  await space.create(
    "fresh",
    q`as select cast(-g.line as integer) as id, g.namingKey, g.rowCount, 0 as styleless, cast(g.cents as integer) as centsPerLitre,
      s.name, s.producer, s.style, s.country, s.region, s.grape, s.listedAs
    from (select ${NAMING_KEY} as namingKey, min(s.line) as line, count(*) as rowCount, ${centsPerLitre ? q`avg(${centsPerLitre})` : q`null`} as cents
      from staged s where ${UNMATCHED} group by 1) g cross join staged s where s.line = g.line`,
  );
  await space.index("fresh", ["namingKey"]);
  await space.index("fresh", ["id"]);
  await stageTies(run);
  tally.matching = await placeFreshNamings(run, journal);
  if ((await matchKnown()) === freshRows) return;
  await rejectStaged(
    run,
    q`select s.line, ${NO_STYLE} as reason from staged s cross join fresh f where ${UNMATCHED} and f.namingKey = ${NAMING_KEY} and f.styleless = 1`,
  );
}
