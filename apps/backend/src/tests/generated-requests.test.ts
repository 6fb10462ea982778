import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { SAMPLE_BOTTLES } from "@/samples/sample-bottles";
import { arbitraryOf } from "./helpers/arbitrary-values";
import { startBackend } from "./helpers/backend";
import { startLoopback } from "./helpers/loopback";
import { documentedRoutes, smallPhoto } from "./helpers/openapi";

// For a longer search: SEED=2 TRIES=100 npx vitest run generated-requests --testTimeout 0
const SEED = Number(process.env.SEED ?? 1);
const TRIES = Number(process.env.TRIES ?? 6);
const PRICES = "sku,name,price,style\n1,Generated Red,19.99,red\n";

const backend = await startBackend({ samples: true });
// Matching would wait for the sample labels, which only a running server indexes.
await backend.db.deleteFrom("labels").execute();
// A feed's address is fetched, so every address generated is this one.
const feed = await startLoopback(() => new Response(PRICES));
afterAll(() => backend.stop().then(feed.stop));

const routes = await documentedRoutes(backend);
const tokens = { guest: null };
const wines = await backend.db.selectFrom("wines").select("uuid as id").execute();
const stores = await backend.db.selectFrom("stores").select("uuid as id").execute();
const idsOf = (rows) => rows.map(({ id }) => id);
const ALWAYS_KNOWN = {
  ...Object.fromEntries(["id", "wineId", "intoId"].map((name) => [name, idsOf(wines)])),
  storeId: idsOf(stores),
  code: Object.values(SAMPLE_BOTTLES).map(({ gtin }) => gtin),
  barcode: [SAMPLE_BOTTLES.unknown.gtin, SAMPLE_BOTTLES.onSale.gtin, ""],
  cursor: [undefined],
  postalCode: ["V6B 1A1"],
  province: ["BC", "ON", "NU"],
  retailer: ["bcliquor"],
  kind: ["prices"],
  url: [feed.url],
};
const FORMATS = {
  uuid: [randomUUID(), ...idsOf(wines.slice(0, 3))],
  uri: [feed.url],
  binary: [smallPhoto, new File([PRICES], "prices.csv"), new File([], "")],
};

/** The records that each area's routes have answered with, for later requests to be modelled on. */
const records = {};
const areaOf = ({ name }) => /\/(?:me\/|admin\/)?([a-z]{0,5})/.exec(name)[1];

function knownTo(route, turn: number) {
  const nearby = records[areaOf(route)] ?? [];
  const record = (turn % 4 > 0 && nearby.at(-1 - (turn % nearby.length))) || {};
  const own = { wineId: record.wine?.id, storeId: record.store?.id, ...record, url: undefined };
  const named = (name) => (own[name] === undefined ? (ALWAYS_KNOWN[name] ?? []) : [own[name]]);
  return { named, formats: FORMATS };
}

async function attempt(route, role, turn, seed) {
  const parts = fc.record(route.mapParts((schema) => arbitraryOf(schema, knownTo(route, turn))));
  const [values] = fc.sample(parts, { seed, numRuns: 1, unbiased: true });
  if (!(role in tokens)) tokens[role] = (await backend.signUp({ role })).token;
  const { status, text } = await route.call(values, tokens[role]);
  if (status === 401 && role !== "guest") delete tokens[role];
  if (status === 200) {
    const answer = JSON.parse(text);
    const items = answer.items ?? [{ ...values.params, ...answer }];
    (records[areaOf(route)] ??= []).push(...items.filter((item) => item.id ?? item.fileId));
  }
  return { status, request: `${route.name} as ${role}: ${JSON.stringify(values).slice(0, 600)}` };
}

// Reads come first and again later, so that writes name real rows and reads meet what was written.
const ROUNDS = ["GET", "POST", "PUT", "PATCH", "POST", "GET", "DELETE", "GET"];

test("no generated request, from a guest, a user or an editor, gives a 500", async () => {
  const [failures, succeeded] = [[], new Set()];
  let seed = SEED * 1e6;
  for (const method of ROUNDS) {
    for (const route of routes.filter((each) => each.method === method)) {
      const allowed = route.name.includes(" /admin") ? "editor" : "user";
      // After these, each try would need a new account.
      const tries = /^DELETE \/me(\/session)?$/.test(route.name) ? 0 : TRIES;
      const roles = ["guest", "user", "editor", ...Array(tries).fill(allowed)];
      for (const [turn, role] of roles.entries()) {
        const { status, request } = await attempt(route, role, turn, seed++);
        if (status >= 500) failures.push(request);
        if (status === 200) succeeded.add(route.name);
      }
    }
  }
  expect(failures).toEqual([]);
  // Requests that were all refused at the door would prove nothing.
  expect(succeeded.size).toBeGreaterThan(routes.length * 0.75);
});
