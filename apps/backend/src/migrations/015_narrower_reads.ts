import { ddl } from "./ddl";

/** A scan reads only its own province's listings, and a wine's leading score with no sort. */
export const narrowerReads = ddl(`
  drop index listings_by_wine;
  create index listings_by_wine on listings (wineId, retailerId, delistedOn);
  drop index reviews_by_wine;
  create index reviews_by_wine on reviews (wineId, state, publishedAt, id, score);
`);
