import { setTimeout as pause } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  type TransactionSettings,
} from "kysely";

export const IN_MEMORY = ":memory:";
const MAX_CONNECTIONS = 64;
const MAX_CACHED_STATEMENTS = 400;
const MAX_LOCK_WAIT_MS = 120_000;

type Run = (parameters: readonly unknown[]) => QueryResult<unknown>;

/** Rows are named here, which is quicker than in the driver's native code. */
function runnerOf(statement: Sqlite.Statement): Run {
  if (!statement.reader)
    return (parameters) => ({
      rows: [],
      numAffectedRows: BigInt(statement.run(...parameters).changes),
    });
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));
  const rowOf = (values: unknown[]): unknown => {
    const row = { ...blank };
    for (let column = 0; column < names.length; column++) row[names[column]!] = values[column];
    return row;
  };
  return (parameters) => ({ rows: (statement.all(...parameters) as unknown[][]).map(rowOf) });
}

class Connection implements DatabaseConnection {
  readonly sqlite: Sqlite.Database;
  readonly #statements = new Map<string, Run>();

  constructor(path: string) {
    this.sqlite = new Sqlite(path);
    this.sqlite.exec(`
      pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on;
      pragma journal_size_limit = 67108864; pragma busy_timeout = 0;`);
  }

  // SQLite's own wait for a lock would stall every request in the process.
  async executeQuery<R>(query: CompiledQuery): Promise<QueryResult<R>> {
    for (let waited = 0, delay = 1; ; waited += delay, delay = Math.min(delay * 2, 50)) {
      try {
        return this.#run(query);
      } catch (error) {
        const locked =
          error instanceof Sqlite.SqliteError && /^SQLITE_BUSY(_RECOVERY)?$/.test(error.code);
        if (!locked || waited > MAX_LOCK_WAIT_MS) throw error;
        await pause(delay);
      }
    }
  }

  async *streamQuery<R>({ sql, parameters }: CompiledQuery): AsyncIterableIterator<QueryResult<R>> {
    for (const row of this.sqlite.prepare(sql).iterate(parameters)) yield { rows: [row as R] };
  }

  #run<R>({ sql, parameters }: CompiledQuery): QueryResult<R> {
    let run = this.#statements.get(sql);
    if (!run) {
      if (this.#statements.size >= MAX_CACHED_STATEMENTS) this.#statements.clear();
      run = runnerOf(this.sqlite.prepare(sql));
      this.#statements.set(sql, run);
    }
    return run(parameters) as QueryResult<R>;
  }
}

class PooledDriver implements Driver {
  readonly #all: Connection[] = [];
  readonly #idle: Connection[] = [];
  readonly #waiting: ((connection: Connection) => void)[] = [];

  constructor(private readonly path: string) {}

  async init(): Promise<void> {}

  async acquireConnection(): Promise<Connection> {
    const idle = this.#idle.pop();
    if (idle) return idle;
    if (this.#all.length >= (this.path === IN_MEMORY ? 1 : MAX_CONNECTIONS)) {
      return new Promise((resolve) => this.#waiting.push(resolve));
    }
    const connection = new Connection(this.path);
    this.#all.push(connection);
    return connection;
  }

  async releaseConnection(connection: Connection): Promise<void> {
    const waiter = this.#waiting.shift();
    if (waiter) waiter(connection);
    else this.#idle.push(connection);
  }

  async beginTransaction(
    connection: Connection,
    { accessMode }: TransactionSettings,
  ): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(accessMode === "read only" ? "begin" : "begin immediate"),
    );
  }

  async commitTransaction(connection: Connection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("commit"));
  }

  async rollbackTransaction({ sqlite }: Connection): Promise<void> {
    // A full disk rolls back by itself.
    if (sqlite.inTransaction) sqlite.exec("rollback");
  }

  async destroy(): Promise<void> {
    for (const { sqlite } of this.#all.splice(0)) sqlite.close();
  }
}

class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/**
 * Kysely's own SQLite driver has one connection and prepares every statement anew.
 * This one reuses statements and lets reads pass a write that is waiting for an import.
 */
export function pooledSqliteDialect(path: string): Dialect {
  return {
    createDriver: () => new PooledDriver(path),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
