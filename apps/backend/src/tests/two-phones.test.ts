import { randomUUID } from "node:crypto";
import { syncPhone } from "@wrs/api-client/sync";
import { draftEdit, EMPTY_DRAFT, withStep, withTyped } from "@wrs/rules/cellar/entry-draft";
import { NO_HOLDINGS, withChanges, withEdits } from "@wrs/rules/sync/holdings";
import { editEntryEndpoint } from "@wrs/schemas/cellar";
import { editListEndpoint, editListItemEndpoint } from "@wrs/schemas/shopping-list";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { addEntry, addWine, changesOf } from "./helpers/cellar";
import { startRestorable } from "./helpers/restorable";

const backend = await startRestorable();
afterAll(() => backend.stop());
const wineId = (await addWine(backend)).uuid;
let user = await backend.signUp();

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
  const phone = { clockError, stored: { holdings, queue: [] }, syncedWith: user.token };
  const device = randomUUID();
  const now = () => trueTime + phone.clockError;
  return Object.assign(phone, {
    view: () => withEdits(phone.stored.holdings, phone.stored.queue),
    edit(entryId, body) {
      const baseRevision = this.view().entries[entryId]?.revision ?? 0;
      const made = { id: randomUUID(), baseRevision, madeAt: now() };
      phone.stored.queue.push({ kind: "entry", entryId, body, ...made });
    },
    /** `fault` strikes the request numbered `at`; `meanwhile` is the user editing during the read. */
    async sync({ fault = "none", at = 0, meanwhile = () => {} } = {}) {
      let [requests, edited] = [0, false];
      const failure = await syncPhone({
        device,
        now,
        async call(endpoint, input) {
          const strikes = requests++ === at ? fault : "none";
          if (strikes === "request lost") return LOST;
          if (endpoint.method === "get" && !edited) edited = meanwhile() ?? true;
          const outcome = await user.call(endpoint, input);
          if (strikes === "killed") throw LOST;
          return strikes === "reply lost" ? LOST : outcome;
        },
        queue: () => phone.stored.queue,
        held: () => phone.stored.holdings,
        newSession: phone.syncedWith !== user.token,
        offerAgain: (edits) =>
          phone.stored.queue.unshift(...edits.map((edit) => ({ ...edit, id: randomUUID() }))),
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
        return error;
      });
      if (!failure) phone.syncedWith = user.token;
    },
  });
}

async function restore(backup) {
  await backend.restore(backup);
  user = await backend.signInAgain(user);
  tick();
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
    "type in a form",
    "save the form",
    "sync",
    "sync",
    "busy sync",
  ),
  fault: fc.constantFrom("none", "request lost", "reply lost", "killed", "killed between writes"),
  at: fc.nat(2),
  clockError: fc.constantFrom(0, -HOUR, HOUR, IN_2099),
});

async function simulate(steps, { clocksJump = false, restores = false }) {
  tick();
  // A restore makes a phone read everything, so that must be this run's alone.
  if (restores) user = await backend.signUp();
  const { revision } = await backend.db
    .selectFrom("users")
    .select("revision")
    .where("id", "=", user.id)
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
    if (kind === "type in a form") {
      if (phone.form) return;
      const draft = withTyped(EMPTY_DRAFT, seen, { notes: `note ${number}` });
      phone.form = { id, draft };
      return;
    }
    const edits = { notes: `note ${number}`, quantity: number, delete: true };
    const body = { [kind === "delete" ? "deleted" : kind]: edits[kind] };
    if (kind !== "quantity") owed.delete(seen.notes);
    if (kind === "notes") owed.add(body.notes);
    phone.edit(id, body);
    Object.assign(latest[id], { deleted: false }, body);
  }

  /** The form has stayed open through whatever else its phone has done since the typing. */
  function saveForm(phone) {
    tick();
    const { id, draft } = phone.form ?? {};
    const entry = phone.view().entries[id];
    phone.form = undefined;
    if (!entry || entry.deleted) return;
    const { edit } = draftEdit(draft, entry, "2027-01-06");
    if (draft.noteSeen === entry.notes) owed.delete(entry.notes);
    owed.add(edit.notes);
    phone.edit(id, edit);
    Object.assign(latest[id], { deleted: false, notes: edit.notes });
  }

  let backup;
  for (const [number, step] of steps.entries()) {
    if (restores && number === steps.length >> 2) backup = await backend.backUp();
    if (restores && number === steps.length - 4) await restore(backup);
    const phone = phones[step.phone];
    if (clocksJump) phone.clockError = step.clockError;
    if (step.act === "sync") await phone.sync(step);
    else if (step.act === "save the form") saveForm(phone);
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
  ["clocks that are wrong converge on the later edit", RUNS, {}],
  ["clocks that jump about converge", RUNS, { clocksJump: true }],
  ["a server that is restored converge on the later edit", RUNS / 10, { restores: true }],
])(
  "two phones with %s, and lose no note",
  async (_, numRuns, kind) => {
    const scripts = fc.array(stepArbitrary, { minLength: 12, maxLength: 30, size: "max" });
    await fc.assert(
      fc.asyncProperty(scripts, (steps) => simulate(steps, kind)),
      { seed: 6, numRuns: Math.ceil(numRuns), endOnFailure: "restores" in kind },
    );
  },
  600_000,
);

test("a phone offers again what a restore lost, before its own waiting edits", async () => {
  user = await backend.signUp();
  const [kept, dropped] = [
    await addEntry(user, { wineId, notes: "A" }),
    await addEntry(user, { wineId }),
  ];
  const backup = await backend.backUp();
  tick();
  const added = await addEntry(user, { wineId, notes: "B", quantity: 24 });
  await user.call(editEntryEndpoint, { params: dropped, body: { deleted: true } });
  await user.call(editListEndpoint, { params: kept, body: { name: "Dinner" } });
  await user.call(editListItemEndpoint, { params: { ...kept, wineId }, body: { quantity: 2 } });
  const phone = newPhone(HOUR, NO_HOLDINGS);
  await phone.sync();
  tick();
  const entry = phone.view().entries[added.id];
  phone.edit(added.id, draftEdit(withStep(EMPTY_DRAFT, entry, 23), entry, "2027-01-06").edit);

  await restore(backup);
  for (const notes of ["C", "D"]) await addEntry(user, { wineId, notes });
  await phone.sync();
  const view = phone.view();
  expect(view).toEqual(withChanges(NO_HOLDINGS, await changesOf(user)));
  expect(
    Object.values(view.entries)
      .map(({ notes, quantity }) => notes + quantity)
      .sort(),
  ).toEqual(["A1", "B23", "C1", "D1"]);
  expect([view.lists, view.items].map(Object.values)).toMatchObject([
    [{ name: "Dinner" }],
    [{ quantity: 2 }],
  ]);
});
