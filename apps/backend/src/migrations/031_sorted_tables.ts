import { ddl } from "./ddl";

export const sortedTables = ddl(`
  create index families_by_producer on families (lower(producer), id);
  create index reviews_by_score on reviews (score, id);
  create index listings_by_price on listings (priceCents, retailerId, sku);
`);
