import { randomUUID } from "node:crypto";
import { connectApi, type CallApi } from "@wrs/api-client/connect";
import { unwrap } from "@wrs/api-client/outcome";
import { openDatabase, type Db } from "@wrs/backend/database/open";
import { SAMPLE_BOTTLES } from "@wrs/backend/samples/sample-bottles";
import type { Tables } from "@wrs/backend/schema/tables";
import { readSettings, type Environment } from "@wrs/backend/settings";
import { createScratchDatabase } from "@wrs/backend/tests/helpers/postgres";
import { scanEndpoint } from "@wrs/schemas/scan";
import { onTestFinished } from "vitest";
import { newInstallation, type Installation, type RunningServer } from "../support/built-server";

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
export const query = { province: "BC" } as const;
/** For `expect.poll`: long enough for a busy machine, and never waited out when all is well. */
export const PATIENTLY = { timeout: 60_000, interval: 100 };

/** The built command line on a new database of the engine under test, removed when the test ends. */
export async function install(settings: Environment = {}) {
  const database = await createScratchDatabase();
  const installation = newInstallation({ DATABASE_URL: database?.url, ...settings });
  onTestFinished(() => installation.remove().then(database?.drop));
  return installation;
}

/** Looks into an installation's database, and leaves no connection open. */
export function inDatabase<T>({ env }: Installation, work: (db: Db) => Promise<T>) {
  const { db } = openDatabase(readSettings(env));
  return work(db).finally(() => db.destroy());
}

export function rowsOf(installation: Installation, table: keyof Tables) {
  return inDatabase(installation, (db) => db.selectFrom(table).selectAll().execute());
}

export function clientOf({ url }: RunningServer, token: string | null = null): CallApi {
  const call = connectApi({ baseUrl: url, fetch, token: () => token });
  return (endpoint, input) => call(endpoint, { ...input }, { timeoutMs: PATIENTLY.timeout });
}

export function postAuth({ url }: RunningServer, path: string, body: object, headers = {}) {
  return fetch(`${url}/api/auth/${path}`, { method: "POST", body: JSON.stringify(body), headers });
}

export async function signUp(server: RunningServer) {
  const name = `u${randomUUID().slice(0, 8)}`;
  const credentials = { email: `${name}@example.com`, password: "a long test password" };
  const response = await postAuth(server, "sign-up/email", { name, ...credentials });
  const { token } = await response.json();
  return { ...credentials, token, call: clientOf(server, token) };
}

export async function signUpEditor(installation: Installation, server: RunningServer) {
  const editor = await signUp(server);
  await inDatabase(installation, (db) => db.updateTable("users").set({ role: "editor" }).execute());
  return editor;
}

export function scan(server: RunningServer, code: string = SAMPLE_BOTTLES.onSale.gtin) {
  return clientOf(server)(scanEndpoint, { query: { ...query, code } });
}

export async function sampleWine(server: RunningServer) {
  const answer = unwrap(await scan(server));
  if (answer.result !== "found") throw new Error("The sample wine was not found.");
  return answer.wine;
}

export function formOf(field: string, content: BlobPart) {
  const form = new FormData();
  form.set(field, new File([content], field));
  return form;
}
