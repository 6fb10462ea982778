import { copyFileSync, existsSync, renameSync, rmSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { SQLITE_FILE } from "@/database/open";
import { Problem } from "@/utils/problem";
import { STILL_SERVING, type Snapshots } from "./snapshot";

function withFile<T>(path: string, work: (sqlite: Sqlite.Database) => T): T {
  const sqlite = new Sqlite(path, { fileMustExist: true, timeout: 1000 });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

/** The code of the SQLite error that `work` ends in, if any. */
function failureOf(path: string, work: (sqlite: Sqlite.Database) => unknown): string | undefined {
  try {
    withFile(path, work);
    return undefined;
  } catch (error) {
    return (error as { code?: string }).code ?? "SQLITE_CORRUPT";
  }
}

function verify(sqlite: Sqlite.Database): void {
  if (sqlite.pragma("quick_check", { simple: true }) !== "ok") throw new Error("damaged");
  sqlite.prepare("select name from kysely_migration").get();
}

export const sqliteSnapshots: Snapshots = {
  file: SQLITE_FILE,

  async save({ DATA_DIR }, path) {
    const live = join(DATA_DIR, SQLITE_FILE);
    if (!existsSync(live)) throw new Problem("not_found", `There is no database in ${DATA_DIR}.`);
    withFile(live, (sqlite) => sqlite.prepare("vacuum into ?").run(path));
  },

  async rows(_, path, table, columns) {
    let rows: never[] = [];
    failureOf(path, (sqlite) => {
      rows = sqlite.prepare<[], never>(`select ${columns.join()} from ${table}`).all();
    });
    return rows;
  },

  async load({ DATA_DIR }, path, asidePath) {
    const live = join(DATA_DIR, SQLITE_FILE);
    // Leaving WAL mode needs the file to itself. A damaged file fails otherwise, and is set aside.
    if (failureOf(live, (sqlite) => sqlite.pragma("journal_mode = delete")) === "SQLITE_BUSY") {
      throw new Problem("conflict", STILL_SERVING);
    }
    const draft = `${live}.restoring`;
    try {
      copyFileSync(path, draft);
      if (failureOf(draft, verify))
        throw new Problem("invalid", "The backup's database is damaged.");
      for (const suffix of ["", "-wal", "-shm"]) {
        if (existsSync(live + suffix)) renameSync(live + suffix, asidePath + suffix);
      }
      renameSync(draft, live);
    } finally {
      rmSync(draft, { force: true });
    }
  },
};
