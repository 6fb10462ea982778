import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { connectApi } from "@wrs/api-client/connect";
import { assembleApp } from "@/app";
import { authenticate } from "@/auth/session";
import { loadSamples } from "@/samples";
import { openServices } from "@/services";
import { readSettings, type Settings } from "@/settings";
import { createScratchDatabase } from "./postgres";

const ORIGIN = "http://127.0.0.1:4700";

/** Lays a backup's files out as the data folder that they were copied from. */
export async function unpackBackup(folder: string, settings: Settings) {
  cpSync(folder, settings.DATA_DIR, { recursive: true });
  if (!settings.DATABASE_URL) return;
  const dump = `--file=${join(folder, "catalogue.sql")}`;
  await promisify(execFile)("psql", ["-q", "-v", "ON_ERROR_STOP=1", dump, settings.DATABASE_URL]);
}

/** The assembled app on a new database: PostgreSQL when TEST_DATABASE_URL is set, else SQLite. */
export async function startBackend({
  env = {},
  samples = false,
  at = undefined as string | undefined,
  backup = undefined as string | undefined,
} = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "wrs-test-"));
  const template = backup ? undefined : process.env.TEST_DATABASE_TEMPLATE;
  const scratch = "DATABASE_URL" in env ? undefined : await createScratchDatabase(template);
  const environment = {
    DATA_DIR: dataDir,
    DATABASE_URL: scratch?.url,
    BARCODE_SOURCE_URL: "off",
    EXPO_PUSH_URL: "off",
    RATE_LIMIT: "off",
    LOG_LEVEL: "error",
    ...env,
  };
  if (backup) await unpackBackup(backup, readSettings(environment));
  let frozen = at;
  const services = await openServices(readSettings(environment), {
    now: () => new Date(frozen ?? Date.now()),
  });
  if (samples) await loadSamples(services);
  const app = assembleApp(services);
  const clientFor = (token: string | null) =>
    connectApi({
      baseUrl: ORIGIN,
      fetch: async (url, init) => app.request(url, init),
      token: () => token,
    });

  async function signUp({
    role = "user" as "user" | "editor",
    handle = `u${randomUUID().slice(0, 8)}`,
  } = {}) {
    const credentials = { email: `${handle}@example.com`, password: "a long test password" };
    const response = await app.request(`${ORIGIN}/api/auth/sign-up/email`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ ...credentials, name: handle }),
    });
    const token = response.headers.get("set-auth-token");
    if (!token) throw new Error(`Sign-up failed: ${await response.text()}`);
    const { id } = await authenticate(services, `Bearer ${token}`);
    await services.db.updateTable("users").set({ role }).where("id", "=", id).execute();
    return { id, handle, token, ...credentials, call: clientFor(token) };
  }

  return {
    app,
    services,
    db: services.db,
    environment,
    call: clientFor(null),
    clientFor,
    signUp,
    setTime: (instant: string) => void (frozen = instant),
    async stop() {
      await services.close();
      await scratch?.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
