import {
  CompiledQuery,
  SelectQueryNode,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  type TransactionSettings,
} from "kysely";
import { Connection } from "./sqlite-connection";

export const IN_MEMORY = ":memory:";
const MAX_CONNECTIONS = 64;

class Pool {
  readonly #all: Connection[] = [];
  readonly #idle: Connection[] = [];
  readonly #waiting: ((connection: Connection) => void)[] = [];
  #reader: Connection | undefined;

  constructor(private readonly path: string) {}

  /** A read ends before the next begins, so all can share one connection and its page cache. */
  get reader(): Connection | undefined {
    return this.path === IN_MEMORY ? undefined : (this.#reader ??= this.#open());
  }

  async take(): Promise<Connection> {
    const idle = this.#idle.pop();
    if (idle) return idle;
    if (this.#all.length < (this.path === IN_MEMORY ? 1 : MAX_CONNECTIONS)) return this.#open();
    return new Promise((resolve) => this.#waiting.push(resolve));
  }

  giveBack(connection: Connection): void {
    const waiter = this.#waiting.shift();
    if (waiter) waiter(connection);
    else this.#idle.push(connection);
  }

  close(): void {
    for (const { sqlite } of this.#all.splice(0)) sqlite.close();
  }

  #open(): Connection {
    const connection = new Connection(this.path);
    this.#all.push(connection);
    return connection;
  }
}

/** Takes a connection of its own at the first statement that is not a plain read. */
class Lease implements DatabaseConnection {
  held: Promise<Connection> | undefined;

  constructor(private readonly pool: Pool) {}

  executeQuery<R>(query: CompiledQuery): Promise<QueryResult<R>> {
    const reader = !this.held && SelectQueryNode.is(query.query) && this.pool.reader;
    if (reader) return reader.executeQuery(query);
    return (this.held ??= this.pool.take()).then((connection) => connection.executeQuery(query));
  }

  async *streamQuery<R>(query: CompiledQuery): AsyncIterableIterator<QueryResult<R>> {
    yield* (await (this.held ??= this.pool.take())).streamQuery<R>(query);
  }
}

function driverOf(pool: Pool): Driver {
  const run = async (lease: DatabaseConnection, sql: string): Promise<void> =>
    void (await lease.executeQuery(CompiledQuery.raw(sql)));
  return {
    init: async () => {},
    acquireConnection: async () => new Lease(pool),
    // A connection that failed to open has nothing to give back.
    releaseConnection: async ({ held }: Lease) =>
      held?.then(
        (own) => pool.giveBack(own),
        () => {},
      ),
    beginTransaction: (lease, { accessMode }: TransactionSettings) =>
      run(lease, accessMode === "read only" ? "begin" : "begin immediate"),
    commitTransaction: (lease) => run(lease, "commit"),
    async rollbackTransaction(lease: Lease) {
      // A full disk rolls back by itself.
      if ((await lease.held)?.sqlite.inTransaction) await run(lease, "rollback");
    },
    destroy: async () => pool.close(),
  };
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
    createDriver: () => driverOf(new Pool(path)),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
