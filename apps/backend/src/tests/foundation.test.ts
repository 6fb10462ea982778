import { healthEndpoint } from "@wrs/schemas/endpoint";
import { sql } from "kysely";
import { afterAll, expect, test } from "vitest";
import { authenticate } from "@/auth/session";
import { precompile } from "@/database/precompile";
import { runIfDue } from "@/jobs/scheduler";
import { readSettings } from "@/settings";
import { spendAllowance } from "@/utils/rate-limit";
import { startBackend } from "./helpers/backend";

const backend = await startBackend();
afterAll(backend.stop);

test("health answers once the database is migrated", async () => {
  expect(await backend.call(healthEndpoint, {})).toEqual({ ok: true, data: { status: "ready" } });
});

test("the OpenAPI document lists the mounted routes", async () => {
  const document = await (await backend.app.request("/api/v1/openapi.json")).json();
  expect(Object.keys(document.paths)).toContain("/api/v1/health");
});

test("a session token names its user, and a changed one nobody", async () => {
  const { id, token } = await backend.signUp();
  expect((await authenticate(backend.services, `Bearer ${token}`)).id).toBe(id);
  await expect(authenticate(backend.services, `Bearer x${token}`)).rejects.toThrow("Sign in");
});

test("a job runs once in its period, however many ask", async () => {
  let runs = 0;
  const job = { name: "count", everySeconds: 600, run: async () => void runs++ };
  await Promise.all([1, 2, 3].map(() => runIfDue(backend.services, job)));
  expect(runs).toBe(1);
});

test("a precompiled query takes new values each time", async () => {
  await backend.db.insertInto("jobLeases").values({ name: "held", heldUntil: "2027" }).execute();
  const leaseNamed = precompile((db, { name }) =>
    db.selectFrom("jobLeases").select("heldUntil").where("name", "=", name),
  );
  expect(await leaseNamed(backend.db, { name: "held" })).toEqual([{ heldUntil: "2027" }]);
  expect(await leaseNamed(backend.db, { name: "other" })).toEqual([]);
});

test("an allowance runs out for one key alone", async () => {
  const spend = (key) =>
    spendAllowance(backend.services, { name: "test", count: 2, seconds: 60 }, key);
  expect([await spend("a"), await spend("a"), await spend("a"), await spend("b")]).toEqual([
    true,
    true,
    false,
    true,
  ]);
});

test("a bad setting is named in one line", () => {
  expect(() => readSettings({ PORT: "eighty" })).toThrow(
    "PORT must be a whole number from 0 to 65535.",
  );
});

test("a read beside an open transaction doesn't see its rows, and the transaction does", async () => {
  const leaseIn = (db) => db.selectFrom("jobLeases").select("name").where("name", "=", "open");
  await backend.db.transaction().execute(async (trx) => {
    await trx.insertInto("jobLeases").values({ name: "open", heldUntil: "2027" }).execute();
    expect(await leaseIn(backend.db).execute()).toEqual([]);
    expect(await leaseIn(trx).execute()).toEqual([{ name: "open" }]);
  });
  expect(await leaseIn(backend.db).execute()).toEqual([{ name: "open" }]);
});

test("a statement that is run again follows a table's new columns", async () => {
  await backend.db.connection().execute(async (db) => {
    for (const column of ["first", "second"]) {
      await sql`create temporary table shifting as select 1 as ${sql.id(column)}`.execute(db);
      expect((await sql`select * from shifting`.execute(db)).rows).toEqual([{ [column]: 1 }]);
      await sql`drop table shifting`.execute(db);
    }
  });
});
