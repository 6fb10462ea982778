import type { CandidateIndex } from "@wrs/rules/catalogue/candidates";
import { familyFactsOf, type FamilyFacts } from "@wrs/rules/catalogue/family-facts";
import { familyKeyOf } from "@wrs/rules/catalogue/family-key";
import { Joiner, TIES, type Group, type Naming } from "@wrs/rules/catalogue/join";
import { cutWordOf } from "@wrs/rules/catalogue/listed-name";
import { groupBy } from "@wrs/rules/group-by";
import type { ImportMatching } from "@wrs/schemas/imports";
import { sql } from "kysely";
import {
  indexNamings,
  NAMINGS_PER_BATCH,
  namingsWhere,
  saveLikelyPairs,
  settleFamilies,
} from "@/catalogue/namings";
import { FACTS } from "@/catalogue/writes";
import { isAmong } from "@/database/is-among";
import type { RunningImport } from "../importer";
import type { Journal } from "./journal";
import { sourceOf } from "./naming-ties";
import { columnList, q, type Statement } from "./statement";
import { FAMILIES, NAMINGS } from "./targets";

type Fresh = Naming & FamilyFacts & { listedAs: string | null; rowCount: number };
type Tie = { id: number; otherId: number; shared: keyof typeof TIES | "name" };

/** Fresh namings as the matcher takes them, each with its family if an earlier batch gave it one. */
async function freshWhere(run: RunningImport, condition: Statement): Promise<Fresh[]> {
  const rows = await run.space
    .all<Fresh>(q`select f.*, n.familyId, cast(${sourceOf(run)} as integer) as source
    from fresh f left join namings n on n.namingKey = f.namingKey and n.source = ${sourceOf(run)} where ${condition}`);
  for (const row of rows) row.cutWord = row.listedAs && cutWordOf(row.listedAs);
  return rows;
}

async function planBatch(
  run: RunningImport,
  index: CandidateIndex,
  batch: Fresh[],
): Promise<ReturnType<Joiner["plan"]>> {
  const { db } = run.space;
  const among = (ids: number[], column = "id"): Statement =>
    isAmong(db, column, JSON.stringify(ids));
  const ties = await run.space.all<Tie>(
    q`select * from ties where ${among(batch.map(({ id }) => id))} order by id desc`,
  );
  const tiedIds = ties.map(({ otherId }) => otherId);
  const tied = await namingsWhere(db, "id", tiedIds);
  const familyOf = new Map(tied.map(({ id, familyId }) => [id, familyId]));
  const formerly = new Map(
    ties
      .filter(({ shared }) => shared === "name")
      .map(({ id, otherId }) => [id, familyOf.get(otherId)!]),
  );
  for (const naming of batch) naming.familyId = formerly.get(naming.id) ?? null;

  const joiner = new Joiner(index, batch);
  const wanted = joiner.wants();
  joiner.meet([...tied, ...(await namingsWhere(db, "id", wanted))]);
  const inBatch = new Set(batch.map(({ id }) => id));
  joiner.meet(
    await freshWhere(
      run,
      among(
        [...wanted, ...tiedIds].filter((id) => id < 0 && !inBatch.has(id)),
        "f.id",
      ),
    ),
  );
  for (const [shared, excused] of Object.entries(TIES))
    for (const [id, others] of groupBy(
      ties.filter((tie) => tie.shared === shared),
      (tie) => tie.id,
    ))
      joiner.tie(
        id,
        others.map(({ otherId }) => otherId),
        excused,
      );
  return joiner.plan();
}

/** Makes a family of each group, except in a feed, and marks the namings of those whose style can't be told. */
async function addFamilies(
  { space, origin }: RunningImport,
  journal: Journal,
  groups: Group[],
): Promise<void> {
  const styleless: number[] = [];
  const families = groups.flatMap(({ fresh }, place) => {
    const facts = familyFactsOf(fresh as Fresh[]);
    const { name, producer, style } = facts;
    if (style)
      return Object.assign(facts, { place, familyKey: familyKeyOf({ name, producer, style }) });
    for (const { id } of fresh) styleless.push(id);
    return [];
  });
  await space.run(
    q`update fresh set styleless = 1 where ${isAmong(space.db, "id", JSON.stringify(styleless))}`,
  );
  if (origin === "feed") return;
  const columns = ["familyKey", ...FACTS] as const;
  await space.create(
    "founded",
    q`(place integer primary key, ${sql.join(columns.map((column) => q`${sql.id(column)} text`))})`,
  );
  await space.insert("founded", ["place", ...columns], families);
  // Namesakes from two countries are two families, and each needs a key.
  await space.run(q`update founded set familyKey = familyKey || '|' || ${`${journal.importId}.`} || (select max(id) + place from families)
    where exists (select 1 from families f where f.familyKey = founded.familyKey)`);
  await space.run(q`update founded set familyKey = familyKey || '|' || ${`${journal.importId}.`} || place
    where place not in (select min(place) from founded group by familyKey)`);
  await journal.write(FAMILIES, q`select ${columnList(columns)} from founded`);
  const added = await space.all<{ place: number; id: number }>(
    q`select p.place, f.id from founded p cross join families f where f.familyKey = p.familyKey`,
  );
  for (const { place, id } of added) groups[place]!.familyIds.push(id);
}

async function addNamings(run: RunningImport, journal: Journal, groups: Group[]): Promise<void> {
  const rows = groups.flatMap(({ fresh, familyIds: [familyId] }) =>
    familyId ? fresh.map(({ id, cutWord }) => ({ id, familyId, cutWord })) : [],
  );
  await run.space.create("joined", q`(id integer primary key, familyId integer, cutWord text)`);
  await run.space.insert("joined", ["id", "familyId", "cutWord"], rows);
  await journal.write(
    NAMINGS,
    q`select cast(${sourceOf(run)} as integer) as source, f.namingKey, j.familyId, j.cutWord, f.centsPerLitre, ${columnList(FACTS, "f")}
    from joined j cross join fresh f where f.id = j.id`,
  );
}

/** Joins each naming in `fresh` to the family that it surely is, or gives it a new one. Counts what became of their rows. */
export async function placeFreshNamings(
  run: RunningImport,
  journal: Journal,
): Promise<ImportMatching> {
  const { space } = run;
  const index = await indexNamings(space.db);
  async function* batches<Row extends { namingKey: string }>(
    read: (condition: Statement) => Promise<Row[]>,
  ): AsyncIterable<Row[]> {
    const after = (key = ""): Statement =>
      q`f.namingKey > ${key} order by f.namingKey limit ${NAMINGS_PER_BATCH}`;
    for (let rows = await read(after()); rows[0]; rows = await read(after(rows.at(-1)!.namingKey)))
      yield rows;
  }
  for await (const keys of batches((where) =>
    space.all<Naming>(q`select id, namingKey from fresh f where ${where}`),
  ))
    for (const { id, namingKey } of keys) index.add(id, namingKey);

  const counts = { joined: 0, toCheck: 0, added: 0 };
  const { lastOldId } = await space.db
    .selectFrom("families")
    .select((eb) => eb.fn.max("id").as("lastOldId"))
    .executeTakeFirstOrThrow();
  for await (const batch of batches((where) => freshWhere(run, where))) {
    const { groups, likely } = await planBatch(run, index, batch);
    const grownIds = groups.flatMap(({ familyIds }) => familyIds);
    await addFamilies(
      run,
      journal,
      groups.filter(({ familyIds }) => !familyIds[0]),
    );
    await addNamings(run, journal, groups);
    await saveLikelyPairs(space.db, likely);
    await settleFamilies(space.db, grownIds);

    const paired = new Set(likely.flatMap((pair) => pair.groups));
    for (const group of groups.filter(({ familyIds }) => familyIds[0])) {
      const outcome =
        group.familyIds[0]! <= (lastOldId ?? 0)
          ? "joined"
          : paired.has(group)
            ? "toCheck"
            : "added";
      for (const { rowCount } of group.fresh as Fresh[]) counts[outcome] += rowCount;
    }
  }
  return counts;
}
