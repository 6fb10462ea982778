import { join } from "node:path";
import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Tables } from "@/schema/tables";
import type { Settings } from "@/settings";
import { nameKeptStatements } from "./prepared-statements";
import { IN_MEMORY, pooledSqliteDialect } from "./sqlite-dialect";

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Engine = "sqlite" | "postgres";

export interface Storage {
  db: Db;
  engine: Engine;
  /** Set on PostgreSQL, for libraries that need the driver itself. */
  pool?: pg.Pool;
  /** An in-memory database can't be opened from another thread. */
  inMemory: boolean;
}

export const SQLITE_FILE = "catalogue.sqlite";

function openPool(connectionString: string): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  // A lost connection fails its query and is replaced; unheard, its event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool.on("connect", nameKeptStatements);
}

export function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, inMemory = false): Storage {
  if (DATABASE_URL && !inMemory) {
    const pool = openPool(DATABASE_URL);
    return {
      db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
      engine: "postgres",
      pool,
      inMemory,
    };
  }
  const path = inMemory ? IN_MEMORY : join(DATA_DIR, SQLITE_FILE);
  return { db: new Kysely({ dialect: pooledSqliteDialect(path) }), engine: "sqlite", inMemory };
}
