import { sql } from "kysely";
import { ddl, type MigrationStep } from "./ddl";

const JOURNALLED =
  `Families Wines Barcodes Listings PriceHistory Reviews Stores Stock ParkedStock HeldRows
  Labels Namings Corrections ImportMappings`.split(/\s+/);

const EDITED = {
  listings: {
    twin: "undoListings",
    key: ["retailerId", "sku"],
    fields: "wineId gtin sizeMl pack priceCents saleCents bonusPoints validFrom validTo delistedOn",
  },
  reviews: {
    twin: "undoReviews",
    key: ["uuid"],
    fields: "wineId score publishedAt editorSummary rights",
  },
  stores: {
    twin: "undoStores",
    key: ["retailerId", "code"],
    fields: "name lat lng address postalCode",
  },
};

/** Of edits made since the last import, only the rows are known. All their fields count as the editor's. */
const noteEarlierEdits: MigrationStep = async (db) => {
  for (const [table, { twin, key, fields }] of Object.entries(EDITED)) {
    const sameRow = key.map((column) => sql`${sql.id("u", column)} = ${sql.id("t", column)}`);
    for (const field of fields.split(" "))
      await sql`insert into corrections ("tableName", "rowId", field, version)
        select ${sql.lit(table)}, t.id, ${sql.lit(field)}, t.version
        from ${sql.id(twin)} u join ${sql.id(table)} t on ${sql.join(sameRow, sql` and `)}
        where t.version > coalesce(u.version, 0) + 1 and ${sql.id("t", field)} is not null
        on conflict do nothing`.execute(db);
  }
};

const tables = ddl(`
  create table corrections (
    tableName text not null, rowId integer not null, field text not null, filed text, version integer not null,
    primary key (tableName, rowId, field)
  );
  create index corrections_by_field on corrections (tableName, field, filed);
  create table undoCorrections as select 0 as importId, cast('' as text) as step, * from corrections where false;
  create table undoImportMappings as select 0 as importId, cast('' as text) as step, * from importMappings where false;
  ${JOURNALLED.map((name) => `create index undo_${name.toLowerCase()}_by_import on undo${name} (importId);`).join("")}
  alter table importRuns add column savedOrder integer not null default 0;
  update importRuns set savedOrder = 1 where undoable = 1;
  alter table heldRows add column lacking text not null default '';
  alter table undoHeldRows add column lacking text not null default '';
`);

/** A merge used to end the undo and leave its journal. */
const dropEndedJournals = ddl(
  JOURNALLED.map(
    (name) =>
      `delete from undo${name} where importId not in (select id from importRuns where undoable = 1);`,
  ).join(""),
);

export const undoing: MigrationStep = async (db, engine) => {
  await tables(db, engine);
  await noteEarlierEdits(db, engine);
  await dropEndedJournals(db, engine);
};
