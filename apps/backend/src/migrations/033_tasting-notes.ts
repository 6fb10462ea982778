import { ddl } from "./ddl";

const add = (tables: string[], ...columns: string[]): string =>
  tables
    .flatMap((table) => columns.map((column) => `alter table ${table} add column ${column};`))
    .join("");

// Stored reviews get their `readable`, date and year from the job that reads them anew.
export const retailersWords = ddl(`
  ${add(["listings", "heldRows", "undoListings", "undoHeldRows"], "sugarGl text", "note text")}
  ${add(["reviews", "undoReviews"], "scoreAsWritten text", "readable integer not null default 1")}
  drop index reviews_by_wine;
  create index reviews_by_wine on reviews (wineId, state, readable, publishedAt, id, score);
`);
