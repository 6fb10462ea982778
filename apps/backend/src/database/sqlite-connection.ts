import { setTimeout as pause } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import type { CompiledQuery, DatabaseConnection, QueryResult } from "kysely";

const MAX_CACHED_STATEMENTS = 400;
const MAX_LOCK_WAIT_MS = 120_000;
const CHANGES_TABLES = /^\s*(create|alter) /;

type Run = (parameters: readonly unknown[]) => QueryResult<unknown>;

/** Rows are named here, which is quicker than in the driver's native code. */
function runnerOf(statement: Sqlite.Statement): Run {
  if (!statement.reader)
    return (parameters) => ({
      rows: [],
      numAffectedRows: BigInt(statement.run(...parameters).changes),
    });
  const fields = statement
    .raw()
    .columns()
    .map(({ name }, place) => `${JSON.stringify(name)}: values[${place}]`);
  // A literal of its own for each statement lets V8 make a row in one step.
  const rowOf = new Function("values", `return { ${fields.join()} }`) as (
    values: unknown[],
  ) => unknown;
  return (parameters) => ({ rows: (statement.all(...parameters) as unknown[][]).map(rowOf) });
}

export class Connection implements DatabaseConnection {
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
      run = runnerOf(this.sqlite.prepare(sql));
      // A new table may give a kept `select *` other columns.
      if (this.#statements.size >= MAX_CACHED_STATEMENTS || CHANGES_TABLES.test(sql))
        this.#statements.clear();
      else this.#statements.set(sql, run);
    }
    return run(parameters) as QueryResult<R>;
  }
}
