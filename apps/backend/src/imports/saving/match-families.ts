import { WINE_STYLES } from "@wrs/schemas/style";
import { sql } from "kysely";
import type { RunningImport } from "../importer";
import type { Journal } from "./journal";
import { rejectStaged } from "./staged";
import { q, type Statement } from "./statement";
import { FAMILIES } from "./targets";

const FAMILY_KEY = q`s.nameKey || '|' || s.style`;
const UNMATCHED = q`not exists (select 1 from matched m where m.line = s.line)`;
const NO_STYLE = `A style is needed to add or tell apart this wine: ${WINE_STYLES.join(", ")}.`;
const SAMPLE_NAME = 'A sample wine has this name. Run "samples remove" first.';

// Each search ends in a sort, or PostgreSQL would scan `matched` again for every row that it adds to it.
const BY_BARCODE = q`
  select s.line, f.id from stagedCodes c cross join barcodes b cross join staged s cross join wines w cross join families f
  where b.gtin = c.gtin and s.line = c.line and ${UNMATCHED} and w.id = b.wineId and f.id = w.familyId and f.sample = 0
  order by s.line, case when f.familyKey = ${FAMILY_KEY} then 0 when w.vintageKey = s.vintageKey then 1 else 2 end, c.position, f.id`;

const BY_LEADER = q`
  select * from (with recursive joined (line, familyId) as (
    select s.line, l.familyId from followers s cross join matched l where l.line = s.leader and ${UNMATCHED}
    union all
    select s.line, j.familyId from joined j cross join followers s where s.leader = j.line and ${UNMATCHED}
  ) select line, familyId from joined) chain where true order by line`;

const BY_NAME = q`
  select s.line, f.id from sought s cross join families f
  where ${UNMATCHED} and f.familyKey = ${FAMILY_KEY} and f.sample = 0 order by s.line`;

const BY_FORMER_NAME = q`
  select s.line, k.familyId from sought s cross join formerFamilyKeys k cross join families f
  where ${UNMATCHED} and k.familyKey = ${FAMILY_KEY} and f.id = k.familyId and f.sample = 0 order by s.line`;

const KEY_IN_EACH_STYLE = sql.join(WINE_STYLES.map((style) => q`s.nameKey || ${`|${style}`}`));

/** A row with no style finds a family only when the name has just one. */
const BY_NAME_ALONE = q`
  select s.line, min(f.id) from sought s cross join families f
  where s.style is null and ${UNMATCHED} and f.familyKey in (${KEY_IN_EACH_STYLE}) and f.sample = 0
  group by s.line having count(*) = 1 order by s.line`;

const NEW_FAMILIES = q`
  select ${FAMILY_KEY} as familyKey, s.name, s.producer, s.style, s.country, s.region, s.grape from staged s
  where s.line in (select min(s.line) from sought s where s.style is not null and ${UNMATCHED} group by s.nameKey, s.style)
    and not exists (select 1 from families f where f.familyKey = ${FAMILY_KEY})`;

export interface Matching {
  /** Selects the line and family of rows that need no search. */
  known?: Statement;
  /** Selects the same for rows that nothing else has placed. */
  lastResort?: Statement;
}

/**
 * Fills `matched` with each staged row's family: by barcode, else by producer and name, else a new one.
 * Rows that can have none are rejected. A feed adds no family, and leaves those rows unmatched.
 */
export async function matchFamilies(
  run: RunningImport,
  journal: Journal,
  { known, lastResort }: Matching = {},
): Promise<void> {
  const { space, origin } = run;
  await space.create("matched", q`(line integer primary key, familyId integer not null)`);
  let left = await space.count(q`staged`);
  async function match(source?: Statement): Promise<void> {
    if (!source || left === 0) return;
    left -= await space.run(
      q`insert into matched (line, familyId) ${source} on conflict do nothing`,
    );
    await space.analyse("matched");
  }

  await match(known);
  await match(BY_BARCODE);
  await match(BY_LEADER);
  const leading = q`${UNMATCHED} and not exists (select 1 from followers o where o.line = s.line)`;
  for (const eligible of [leading, UNMATCHED]) {
    if (left === 0) return;
    await space.create(
      "sought",
      q`as select s.line, s.nameKey, s.style from staged s where ${eligible}`,
    );
    await match(BY_NAME);
    await match(BY_FORMER_NAME);
    if (left > 0 && origin !== "feed") {
      await journal.write(FAMILIES, NEW_FAMILIES);
      await match(BY_NAME);
    }
    await match(BY_NAME_ALONE);
    await match(BY_LEADER);
  }
  await match(lastResort);
  if (left === 0) return;
  await rejectStaged(
    run,
    q`
    select s.line, case when s.style is null then ${NO_STYLE} else ${SAMPLE_NAME} end as reason
    from staged s where ${UNMATCHED} ${origin === "feed" ? q`and s.style is null` : q``}`,
  );
}
