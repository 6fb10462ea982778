import { randomUUID } from "node:crypto";
import { syncPhone } from "@wrs/api-client/sync";
import { NO_HOLDINGS, withChanges, withEdits } from "@wrs/rules/sync/holdings";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { startBackend } from "./helpers/backend";
import { addEntry, addWine, changesOf } from "./helpers/cellar";

const backend = await startBackend();
afterAll(backend.stop);
const wineId = (await addWine(backend)).uuid;
const user = await backend.signUp();

const RUNS = Number(process.env.SIMULATION_RUNS ?? 60);
const HOUR = 3_600_000;
const IN_2099 = Date.parse("2099-01-01") - Date.parse("2027-01-06");
const LOST = { ok: false, error: { code: "timeout", message: "" } };
let trueTime = Date.parse("2027-01-06");

function tick() {
  trueTime += 60_000;
  backend.setTime(new Date(trueTime).toISOString());
}

/** A phone as the app builds it: stored state, the shared rules and the shared sync. */
function newPhone(clockError, holdings) {
  const phone = { clockError, stored: { holdings, queue: [] } };
  const device = randomUUID();
  const now = () => trueTime + phone.clockError;
  return Object.assign(phone, {
    view: () => withEdits(phone.stored.holdings, phone.stored.queue),
    edit(entryId, body) {
      const baseRevision = this.view().entries[entryId].revision;
      const made = { id: randomUUID(), baseRevision, madeAt: now() };
      phone.stored.queue.push({ kind: "entry", entryId, body, ...made });
    },
    /** `fault` strikes the request numbered `at`; `meanwhile` is the user editing during the read. */
    async sync({ fault = "none", at = 0, meanwhile = () => {} } = {}) {
      let requests = 0;
      await syncPhone({
        device,
        now,
        async call(endpoint, input) {
          const strikes = requests++ === at ? fault : "none";
          if (strikes === "request lost") return LOST;
          if (endpoint.method === "get") meanwhile();
          const outcome = await user.call(endpoint, input);
          if (strikes === "killed") throw LOST;
          return strikes === "reply lost" ? LOST : outcome;
        },
        queue: () => phone.stored.queue,
        revision: () => phone.stored.holdings.revision,
        mark: (id, state) =>
          Object.assign(
            phone.stored.queue.find((e) => e.id === id),
            state,
          ),
        take(changes, settled) {
          phone.stored.holdings = withChanges(phone.stored.holdings, changes);
          if (fault === "killed between writes") throw LOST;
          phone.stored.queue = phone.stored.queue.filter(({ id }) => !settled.includes(id));
        },
      }).catch((error) => {
        if (error !== LOST) throw error;
        phone.stored = JSON.parse(JSON.stringify(phone.stored));
      });
    },
  });
}

const stepArbitrary = fc.record({
  phone: fc.nat(1),
  entry: fc.nat(1),
  act: fc.constantFrom(
    "notes",
    "notes",
    "notes",
    "quantity",
    "delete",
    "sync",
    "sync",
    "busy sync",
  ),
  fault: fc.constantFrom("none", "request lost", "reply lost", "killed", "killed between writes"),
  at: fc.nat(2),
  clockError: fc.constantFrom(0, -HOUR, HOUR, IN_2099),
});

async function simulate(steps, clocksJump) {
  tick();
  const { revision } = await backend.db
    .selectFrom("users")
    .select("revision")
    .executeTakeFirstOrThrow();
  const ids = [(await addEntry(user, { wineId })).id, (await addEntry(user, { wineId })).id];
  const start = { ...NO_HOLDINGS, revision };
  const read = async () => withChanges(start, await changesOf(user, revision)).entries;
  const holdings = withChanges(start, await changesOf(user, revision));
  const phones = [0, 1].map((index) => newPhone(steps.at(-index).clockError, holdings));
  const latest = Object.fromEntries(ids.map((id) => [id, { deleted: false }]));
  // A note may go only if someone replaced or deleted it while looking at it.
  const owed = new Set();

  function act(phone, id, kind, number) {
    tick();
    const seen = phone.view().entries[id];
    if (!seen || seen.deleted) return;
    const edits = { notes: `note ${number}`, quantity: number, delete: true };
    const body = { [kind === "delete" ? "deleted" : kind]: edits[kind] };
    if (kind !== "quantity") owed.delete(seen.notes);
    if (kind === "notes") owed.add(body.notes);
    phone.edit(id, body);
    Object.assign(latest[id], { deleted: false }, body);
  }

  for (const [number, step] of steps.entries()) {
    const phone = phones[step.phone];
    if (clocksJump) phone.clockError = step.clockError;
    if (step.act === "sync") await phone.sync(step);
    else if (step.act !== "busy sync") act(phone, ids[step.entry], step.act, number);
    else await phone.sync({ meanwhile: () => act(phone, ids[step.entry], "notes", number) });
  }
  for (const phone of [...phones, ...phones]) await phone.sync();

  const entries = await read();
  for (const phone of phones) {
    expect(phone.stored.queue).toEqual([]);
    expect(phone.view().entries).toEqual(entries);
  }
  const readable = Object.values(entries).flatMap(({ deleted, notes, lostNotes }) =>
    deleted ? lostNotes : [notes, ...lostNotes],
  );
  expect(readable).toEqual(expect.arrayContaining([...owed]));
  if (!clocksJump)
    for (const id of ids)
      expect(entries[id] ?? { ...latest[id], deleted: true }).toMatchObject(latest[id]);
}

test.each([
  ["clocks that are wrong converge on the later edit", false],
  ["clocks that jump about converge", true],
])(
  "two phones with %s, and lose no note",
  async (_, clocksJump) => {
    const scripts = fc.array(stepArbitrary, { minLength: 8, maxLength: 30, size: "max" });
    await fc.assert(
      fc.asyncProperty(scripts, (steps) => simulate(steps, clocksJump)),
      { seed: 6, numRuns: RUNS },
    );
  },
  600_000,
);
