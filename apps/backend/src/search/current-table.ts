import { isAmong } from "@/database/is-among";
import { precompile } from "@/database/precompile";
import { perServices, type Services } from "@/services";
import { giveWay } from "@/utils/event-loop";
import type { SearchEntry } from "./entry";
import { WineTable } from "./wine-table";

/** Scans wait for each read, so it takes about a millisecond. */
const ENTRIES_PER_READ = 30;

const entriesAfter = precompile((db, { revision }: { revision: number }) =>
  db
    .selectFrom("searchEntries")
    .selectAll()
    .where("revision", ">", revision)
    .orderBy("revision")
    .limit((eb) => eb.lit(ENTRIES_PER_READ)),
);

const entriesOf = precompile((db, { familyIds }: { familyIds: string }) =>
  db
    .selectFrom("searchEntries")
    .selectAll()
    .where(isAmong(db, "familyId", familyIds)),
);

const searching = new WeakSet<Services>();
const followerOf = perServices(() => ({
  table: new WineTable(),
  revision: 0,
  turn: Promise.resolve(),
}));

async function catchUp(services: Services): Promise<void> {
  const { db } = services;
  const follower = followerOf(services);
  const nowMs = services.now().getTime();
  const putAll = (rows: { familyId: number; entry: string }[]): void => {
    for (const { familyId, entry } of rows)
      follower.table.put(familyId, JSON.parse(entry) as SearchEntry, nowMs);
  };

  const due = follower.table.familiesDue(nowMs);
  for (let start = 0; start < due.length; start += ENTRIES_PER_READ) {
    const familyIds = JSON.stringify(due.slice(start, start + ENTRIES_PER_READ));
    putAll(await entriesOf(db, { familyIds }));
    await giveWay();
  }
  for (;;) {
    const rows = await entriesAfter(db, follower);
    putAll(rows);
    follower.revision = rows.at(-1)?.revision ?? follower.revision;
    if (rows.length < ENTRIES_PER_READ) return;
    await giveWay();
  }
}

/** This server's table, with every entry that any process has written and the prices of this instant. */
export async function currentTable(services: Services): Promise<WineTable> {
  const follower = followerOf(services);
  searching.add(services);
  const next = (): Promise<void> => catchUp(services);
  await (follower.turn = follower.turn.then(next, next));
  return follower.table;
}

/** True in a server, and false in a command or a worker thread. */
export function answersSearches(services: Services): boolean {
  return searching.has(services);
}

/** Spares the first search after a start, an import or midnight the wait. */
export async function warmSearch(services: Services): Promise<void> {
  await currentTable(services);
}
