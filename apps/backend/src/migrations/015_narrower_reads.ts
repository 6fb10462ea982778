import { ddl } from "./ddl";

/**
 * A scan reads only its own province's listings, and a wine's leading score with no sort.
 * Deleting a store reads only its own stock; `sku` keeps reads by wine on the primary key.
 */
export const narrowerReads = ddl(`
  drop index listings_by_wine;
  create index listings_by_wine on listings (wineId, retailerId, delistedOn);
  drop index reviews_by_wine;
  create index reviews_by_wine on reviews (wineId, state, publishedAt, id, score);
  create index stock_by_store on stock (storeId, sku);
`);
