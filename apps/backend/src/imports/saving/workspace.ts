import { CompiledQuery, sql } from "kysely";
import { v7 } from "uuid";
import { CATALOGUE_LOCK } from "@/database/catalogue-lock";
import type { Db, Engine } from "@/database/open";
import type { Services } from "@/services";
import { columnList, q, type Statement } from "./statement";
import type { WorkTable } from "./work-tables";

export type ColumnTypes<Row> = Record<keyof Row & string, "text" | "integer" | "double precision">;

const ROWS_PER_INSERT = 1000;
const SQLITE_CACHE_KB = { importing: 32_000, usual: 16_000 };

/** One connection and its temporary tables, which take no lock on the catalogue and spill to disk. */
export class Workspace {
  readonly #tables = new Set<string>();

  constructor(
    public db: Db,
    readonly engine: Engine,
  ) {}

  /** Resolves to the number of rows written. */
  async run(statement: Statement): Promise<number> {
    return Number((await statement.execute(this.db)).numAffectedRows ?? 0);
  }

  async all<Row>(statement: Statement): Promise<Row[]> {
    return (await statement.execute(this.db)).rows as Row[];
  }

  async count(rows: Statement): Promise<number> {
    const [row] = await this.all<{ total: number }>(q`select count(*) as total from ${rows}`);
    return row?.total ?? 0;
  }

  /** Makes a temporary table, from `(columns)` or `as select …`, in place of any of that name. */
  async create(table: WorkTable, definition: Statement): Promise<void> {
    await this.run(q`drop table if exists ${sql.id(table)}`);
    await this.run(q`create temporary table ${sql.id(table)} ${definition}`);
    this.#tables.add(table);
    await this.analyse(table);
  }

  has(table: WorkTable): boolean {
    return this.#tables.has(table);
  }

  async index(table: WorkTable, columns: readonly string[]): Promise<void> {
    await this.run(
      q`create index ${sql.id(`${table}_${columns[0]}`)} on ${sql.id(table)} (${columnList(columns)})`,
    );
  }

  /** PostgreSQL plans badly for a table that has just been filled. */
  async analyse(table: string): Promise<void> {
    if (this.engine === "postgres") await this.run(q`analyze ${sql.id(table)}`);
  }

  /** Written by hand, because building a query for each batch would cost more than running it. */
  async insert<Row>(
    table: string,
    columns: readonly (keyof Row & string)[],
    rows: Row[],
  ): Promise<void> {
    const into = `insert into "${table}" ("${columns.join('","')}") values `;
    const tuple = `(${columns.map(() => "?").join()})`;
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      const batch = rows.slice(start, start + ROWS_PER_INSERT);
      const values: unknown[] = [];
      for (const row of batch) for (const column of columns) values.push(row[column]);
      let place = 0;
      const tuples = `${tuple},`.repeat(batch.length - 1) + tuple;
      const text =
        into + (this.engine === "postgres" ? tuples.replaceAll("?", () => `$${++place}`) : tuples);
      await this.db.executeQuery(CompiledQuery.raw(text, values));
    }
  }

  /** Runs `work` as the only import that is writing. What it wrote is rolled back unless `keep` is set. */
  async transaction<T>(keep: boolean, work: () => Promise<T>): Promise<T> {
    const connection = this.db;
    try {
      return await connection.transaction().execute(async (trx) => {
        this.db = trx;
        if (this.engine === "postgres")
          await this.run(q`select pg_advisory_xact_lock(${CATALOGUE_LOCK})`);
        if (!keep) await this.run(q`savepoint untouched`);
        const result = await work();
        if (!keep) await this.run(q`rollback to savepoint untouched`);
        return result;
      });
    } finally {
      this.db = connection;
    }
  }

  async #setCache(kilobytes: number): Promise<void> {
    if (this.engine !== "sqlite") return;
    await this.run(q`pragma cache_size = ${-kilobytes}`);
    await this.run(q`pragma temp.cache_size = ${-kilobytes / 2}`);
  }

  static open<T>({ db, engine }: Services, work: (space: Workspace) => Promise<T>): Promise<T> {
    return db.connection().execute(async (connection) => {
      const space = new Workspace(connection, engine);
      await space.#setCache(SQLITE_CACHE_KB.importing);
      try {
        return await work(space);
      } finally {
        for (const table of space.#tables)
          await space.run(q`drop table if exists ${sql.id(table)}`);
        await space.#setCache(SQLITE_CACHE_KB.usual);
      }
    });
  }
}

/** Version 7 ids made in SQL: one random id whose last nine digits are replaced by the row's line. */
export function uuidFor(line: Statement): Statement {
  return q`${v7().slice(0, -9)} || substr(cast(1000000000 + ${line} as text), 2)`;
}
