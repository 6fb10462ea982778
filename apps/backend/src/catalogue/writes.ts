import {
  expressionBuilder,
  type Expression,
  type FilterObject,
  type Insertable,
  type Kysely,
  type Selectable,
  type SqlBool,
  type Updateable,
} from "kysely";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import type { Tables } from "@/schema/tables";
import { markFamiliesStale, markWinesStale } from "./stale";

/** The tables that search is made from, each with the column that leads to a family. */
const OWNER_COLUMNS = {
  families: "id",
  wines: "familyId",
  barcodes: "wineId",
  listings: "wineId",
  reviews: "wineId",
  stock: "wineId",
} as const;

type Searched = keyof typeof OWNER_COLUMNS;
type Row<Table extends Searched> = Selectable<Tables[Table]>;
type Where<Table extends Searched> = FilterObject<Tables, Table> | Expression<SqlBool>;
/** Kysely can't check a query on a table that is a type parameter. */
type AnyTables = Kysely<Record<string, Record<string, unknown>>>;

function conditionOf<Table extends Searched>(where: Where<Table>): Expression<SqlBool> {
  return "toOperationNode" in where
    ? (where as Expression<SqlBool>)
    : expressionBuilder<Tables, Table>().and(where);
}

async function written<Table extends Searched>(
  trx: Db,
  table: Table,
  query: { execute: () => Promise<Record<string, unknown>[]> },
): Promise<Row<Table>[]> {
  const column = OWNER_COLUMNS[table];
  const rows = await query.execute();
  const owners = rows.map((row) => row[column] as number);
  await (column === "wineId" ? markWinesStale : markFamiliesStale)(trx, owners);
  return rows as Row<Table>[];
}

/** Answers with the rows that were added. One whose key is taken is left out. */
export async function addRows<Table extends Searched>(
  trx: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<Row<Table>[]> {
  if (rows.length === 0) return [];
  const insert = (trx as unknown as AnyTables)
    .insertInto(table as string)
    .values(rows)
    .onConflict((conflict) => conflict.doNothing());
  return written(trx, table, insert.returningAll());
}

export async function changeRows<Table extends Searched>(
  trx: Db,
  table: Table,
  where: Where<Table>,
  changes: Updateable<Tables[Table]>,
): Promise<Row<Table>[]> {
  const db = trx as unknown as AnyTables;
  const condition = conditionOf(where);
  const column = OWNER_COLUMNS[table];
  // A row that moves also changes the family that it leaves.
  if (column in changes)
    await written(
      trx,
      table,
      db
        .selectFrom(table as string)
        .select(column)
        .where(condition),
    );
  const update = db
    .updateTable(table as string)
    .set(changes)
    .where(condition);
  return written(trx, table, update.returningAll());
}

export const FACTS = ["name", "producer", "style", "country", "region", "grape"] as const;
type FamilyFacts = Pick<Row<"families">, "id" | (typeof FACTS)[number]>;

const updateFacts = precompile((db, family: FamilyFacts) =>
  db
    .updateTable("families")
    .set(Object.fromEntries(FACTS.map((fact) => [fact, family[fact]])))
    .set("version", (eb) => eb("version", "+", 1))
    .where("id", "=", family.id),
);

/** As `changeRows`, for the thousands of families that one import may rename. */
export async function changeFamilyFacts(trx: Db, families: FamilyFacts[]): Promise<void> {
  for (const family of families) await updateFacts(trx, family);
  await markFamiliesStale(
    trx,
    families.map(({ id }) => id),
  );
}

export function removeRows<Table extends Searched>(
  trx: Db,
  table: Table,
  where: Where<Table>,
): Promise<Row<Table>[]> {
  const removal = (trx as unknown as AnyTables).deleteFrom(table as string);
  return written(trx, table, removal.where(conditionOf(where)).returningAll());
}
