import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { startBackend } from "./helpers/backend";
import { addEntry, addWine } from "./helpers/cellar";
import { documentedRoutes } from "./helpers/openapi";

const SECRET = "only the owner may read this";
const PRICE_PAID = 87_654_321;

const backend = await startBackend();
afterAll(backend.stop);
const routes = await documentedRoutes(backend);
const tables = await backend.db.introspection.getTables();
const owner = await backend.signUp();
const wine = await addWine(backend);

/** The owner's user row, and their rows in every table that has a userId. */
async function ownersRows() {
  const rows = await backend.db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", owner.id)
    .execute();
  for (const { name, columns } of tables) {
    if (!columns.some((column) => column.name === "userId")) continue;
    const table = backend.db.selectFrom(name as "photos").selectAll();
    rows.push(...(await table.where("userId", "=", owner.id).execute()));
  }
  return rows;
}

// The owner uses every route that writes under /me, so routes added later leave data to protect too.
const named = { wineId: wine.uuid, notes: SECRET, name: SECRET, pricePaidCents: PRICE_PAID };
await addEntry(owner, { ...named, shareable: true });
const recordId = randomUUID();
for (const id of [recordId, wine.uuid])
  for (const route of routes.filter(({ name }) => /^(PUT|POST) \/me/.test(name)))
    if (id === recordId || !/cellar|lists/.test(route.name))
      await route.send({ token: owner.token, id, text: SECRET, named });

const before = await ownersRows();
const ownersIds = [...new Set(JSON.stringify(before).match(/[0-9a-f-]{36}/g))];
const photoLinks = before.flatMap(({ key }) => (key ? `/photos/${key}` : []));
const WORDS = [SECRET, String(PRICE_PAID), owner.email];
const PRIVATE = [...WORDS, ...photoLinks];

async function walk(token, chosen = routes) {
  const answers = [];
  for (const route of chosen)
    for (const id of / \/me|\{/.test(route.name) ? ownersIds : [owner.id]) {
      const changes = { wineId: wine.uuid, name: "Taken", notes: "Taken", expires: 2 ** 40 };
      answers.push({ route: route.name, id, ...(await route.send({ token, id, named: changes })) });
    }
  return answers;
}
const leaks = (answers) =>
  answers.filter(({ text }) => PRIVATE.some((word) => text.includes(word)));
const statusesUnder = (answers, pattern) => [
  ...new Set(answers.filter(({ route }) => pattern.test(route)).map(({ status }) => status)),
];

test("the walk does find private data when the owner asks", async () => {
  const reads = routes.filter(({ name }) => name.startsWith("GET /me"));
  const read = JSON.stringify(await walk(owner.token, reads));
  expect(WORDS.filter((word) => !read.includes(word))).toEqual([]);
  expect(photoLinks.some((link) => read.includes(link))).toBe(true);
});

test("a guest reads and changes nothing private, on any route", async () => {
  const answers = await walk(null);
  expect(statusesUnder(answers, / \/(me|admin)(\/|$)/)).toEqual([401]);
  expect(statusesUnder(answers, /^GET \/photos/)).toEqual([404]);
  expect(leaks(answers)).toEqual([]);
  expect(await ownersRows()).toEqual(before);
});

test("another user, who is no editor, reads and changes nothing private, on any route", async () => {
  const { token } = await backend.signUp();
  // Writes go first, so that the reads are made as a follower. Ending the session goes last.
  const turn = ({ name }) => ["PUT", "POST", "PATCH", "GET", "DELETE"].indexOf(name.split(" ")[0]);
  const ending = ({ name }) => /^DELETE \/me(\/session)?$/.test(name);
  const answers = await walk(
    token,
    routes.filter((route) => !ending(route)).sort((a, b) => turn(a) - turn(b)),
  );
  for (const route of routes.filter(ending)) await route.send(await backend.signUp());

  expect(statusesUnder(answers, / \/admin/)).toEqual([403]);
  expect(statusesUnder(answers, / \/me/).filter((code) => code === 401 || code >= 500)).toEqual([]);
  const onOwnersRecord = answers.filter(({ id }) => id === recordId);
  expect(statusesUnder(onOwnersRecord, /\/me\/(cellar|lists)\//)).toEqual([404]);
  expect(leaks(answers)).toEqual([]);
  expect(await ownersRows()).toEqual(before);
});
