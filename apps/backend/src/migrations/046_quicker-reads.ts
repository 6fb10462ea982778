import { ddl } from "./ddl";

export const quickerReads = ddl(`
  create index listings_on_sale on listings (wineId, retailerId, delistedOn) where saleCents is not null;
  create index undo_listings_by_wine on undoListings (wineId) where wineId is not null;
  create index undo_reviews_by_wine on undoReviews (wineId) where wineId is not null;
  create index undo_barcodes_by_wine on undoBarcodes (wineId);
  create index undo_stock_by_wine on undoStock (wineId);
`);
