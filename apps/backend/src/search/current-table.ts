import { isAmong } from "@/database/is-among";
import { precompile } from "@/database/precompile";
import { perServices, type Services } from "@/services";
import { giveWay, hasSpareTime } from "@/utils/event-loop";
import type { SearchEntry } from "./entry";
import { readSnapshot, writeSnapshot, type Snapshot } from "./snapshot";
import { WineTable } from "./wine-table";

/** Scans wait for each read, so it takes about a millisecond. */
const ENTRIES_PER_READ = 30;
/** A start reads this many entries in about the time that it reads the snapshot. */
const WORTH_A_SNAPSHOT = 1000;
const MOST_RETIRED_SHARE = 1 / 3;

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

interface Follower extends Snapshot {
  /** The entries that it has read since its snapshot. */
  unsaved: number;
}

const emptyFollower = (): Follower => ({ table: new WineTable(), revision: 0, unsaved: 0 });

const isWorn = ({ table }: Follower): boolean =>
  table.retiredSlots > MOST_RETIRED_SHARE * table.slotCount;

async function resumeFollowing(services: Services): Promise<Follower> {
  return { ...emptyFollower(), ...(await readSnapshot(services)) };
}

const searching = new WeakSet<Services>();
const stateOf = perServices(
  (): { follower?: Follower; turn: Promise<unknown>; nextRead?: Promise<WineTable> } => ({
    turn: Promise.resolve(),
  }),
);

/** Runs one piece of work on the follower at a time. */
function inTurn<T>(services: Services, work: (follower: Follower) => Promise<T>): Promise<T> {
  const state = stateOf(services);
  const run = async (): Promise<T> => work((state.follower ??= await resumeFollowing(services)));
  return (state.turn = state.turn.then(run, run));
}

async function catchUp(
  services: Services,
  follower: Follower,
  stopIf?: (follower: Follower) => boolean,
): Promise<void> {
  const { db } = services;
  const nowMs = services.now().getTime();
  const putAll = (rows: { familyId: number; entry: string }[]): void => {
    for (const { familyId, entry } of rows)
      follower.table.put(familyId, JSON.parse(entry) as SearchEntry, nowMs);
    follower.unsaved += rows.length;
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
    if (rows.length < ENTRIES_PER_READ || stopIf?.(follower)) return;
    await giveWay();
  }
}

/** This server's table, with every entry that any process has written and the prices of this instant. */
export function currentTable(services: Services): Promise<WineTable> {
  const state = stateOf(services);
  searching.add(services);
  // Requests share a read that has not yet begun.
  return (state.nextRead ??= state.turn
    .catch(() => {})
    .then(() => {
      state.nextRead = undefined;
      return inTurn(services, async (follower) => {
        await catchUp(services, follower);
        return follower.table;
      });
    }));
}

/** Saves the table if it has changed much. One with many retired slots is built anew first, while searches go on. */
async function saveIfWorthwhile(services: Services, follower: Follower): Promise<Follower> {
  if (follower.unsaved < WORTH_A_SNAPSHOT) return follower;
  const saved = isWorn(follower) ? emptyFollower() : follower;
  if (saved !== follower) await catchUp(services, saved);
  saved.unsaved = 0;
  await writeSnapshot(services, saved);
  return saved;
}

/** A server's job, for a quiet moment when no refresh is under way. */
export async function saveServersTable(services: Services): Promise<void> {
  await currentTable(services);
  const state = stateOf(services);
  const stale = services.db.selectFrom("staleFamilies").selectAll().limit(1);
  if ((await stale.executeTakeFirst()) || !(await hasSpareTime())) return;
  const saved = await saveIfWorthwhile(services, state.follower!);
  await inTurn(services, async () => void (state.follower = saved));
}

/** For a command that changed many families, so that the next server to start need not read them. */
export async function saveCommandsTable(services: Services): Promise<void> {
  let follower = await resumeFollowing(services);
  // Nobody searches here, so a worn table is dropped at once and two are never held.
  await catchUp(services, follower, isWorn);
  if (isWorn(follower)) await catchUp(services, (follower = emptyFollower()));
  await saveIfWorthwhile(services, follower);
}

/** True in a server, and false in a command or a worker thread. */
export function answersSearches(services: Services): boolean {
  return searching.has(services);
}

/** Spares the first search after a start, an import or midnight the wait. */
export async function warmSearch(services: Services): Promise<void> {
  await currentTable(services);
}
