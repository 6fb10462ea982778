import { execFile } from "node:child_process";
import { createWriteStream, rmSync } from "node:fs";
import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";
import type { Settings } from "@/settings";
import { Problem } from "@/utils/problem";
import { rowsOfDump, schemaOfDump } from "./postgres-dump";
import { STILL_SERVING, type Snapshots } from "./snapshot";

const OTHER_CLIENTS = `select count(*) from pg_stat_activity
  where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`;

const DROP_TABLES = `do $$ declare name text; begin
  for name in select tablename from pg_tables where schemaname = current_schema() loop
    execute format('drop table if exists %I cascade', name);
  end loop; end $$`;

async function runClient(
  program: string,
  { DATABASE_URL = "" }: Settings,
  ...args: string[]
): Promise<string> {
  // Other users of the machine can read a command's arguments, but not its environment.
  const url = new URL(DATABASE_URL);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = "";
  try {
    return (
      await promisify(execFile)(program, ["--no-password", `--dbname=${url.href}`, ...args], {
        env,
      })
    ).stdout;
  } catch (error) {
    const { code, stderr = "" } = error as { code?: string; stderr?: string };
    const reason =
      code === "ENOENT"
        ? `Install PostgreSQL's ${program} first.`
        : stderr.split("\n").find((line) => /error/i.test(line));
    throw new Problem("unavailable", reason ?? `${program} failed.`);
  }
}

function psql(settings: Settings, ...args: string[]): Promise<string> {
  return runClient("psql", settings, "--no-psqlrc", "--quiet", "--set=ON_ERROR_STOP=1", ...args);
}

async function ask(settings: Settings, query: string): Promise<string> {
  return (await psql(settings, "--tuples-only", `--command=${query}`)).trim();
}

/** The schema that holds our tables. Any other belongs to someone else, and is left alone. */
const ourSchema = (settings: Settings): Promise<string> => ask(settings, "select current_schema()");

async function save(settings: Settings, path: string): Promise<void> {
  const only = `--schema=${await ask(settings, "select quote_ident(current_schema())")}`;
  await runClient("pg_dump", settings, "--no-owner", "--no-privileges", only, `--file=${path}`);
}

export const postgresSnapshots: Snapshots = {
  file: "catalogue.sql",
  save,
  rows: async (settings, path, table, columns) =>
    rowsOfDump(path, { schema: await ourSchema(settings), table, columns }),
  async load(settings, path, asidePath) {
    if (Number(await ask(settings, OTHER_CLIENTS)) > 0)
      throw new Problem("conflict", STILL_SERVING);
    await save(settings, asidePath);
    const draft = `${asidePath}.restoring`;
    try {
      await pipeline(schemaOfDump(path, await ourSchema(settings)), createWriteStream(draft));
      await psql(settings, "--single-transaction", `--command=${DROP_TABLES}`, `--file=${draft}`);
    } finally {
      rmSync(draft, { force: true });
    }
  },
};
