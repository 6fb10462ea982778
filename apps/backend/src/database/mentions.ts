import { foldText } from "@wrs/rules/text";
import { PostgresAdapter, sql, type Expression, type SqlBool } from "kysely";
import type { Db } from "./open";

const LATIN = Array.from({ length: 0x180 }, (_, code) => String.fromCharCode(code));
const REWRITTEN = { "'": "", "’": "", œ: "oe", Œ: "oe" };

/** "e" gives "[EeÈÉÊË…]", which reads the same as a glob and as a regular expression. */
function anySpellingOf(letter: string): string {
  return `[${letter}${LATIN.filter((other) => foldText(other) === letter).join("")}]`;
}

/** Every typed word is somewhere in the columns, whatever its case and accents. It reads each row. */
export function mentions(db: Db, columns: string[], typed: string): Expression<SqlBool> {
  const text = Object.entries(REWRITTEN).reduce(
    (written, [from, to]) => sql`replace(${written}, ${from}, ${to})`,
    sql.join(
      columns.map((column) => sql.ref(column)),
      sql` || ' ' || `,
    ),
  );
  const tests = foldText(typed)
    .split(" ")
    .map((word) => Array.from(word, anySpellingOf).join(""))
    .map((pattern) =>
      db.getExecutor().adapter instanceof PostgresAdapter
        ? sql`${text} ~ ${pattern}`
        : sql`${text} glob ${`*${pattern}*`}`,
    );
  return sql<SqlBool>`${sql.join(tests, sql` and `)}`;
}
