import { ddl } from "./ddl";

export const quickerReads = ddl(`
  create index listings_on_sale on listings (wineId, retailerId, delistedOn) where saleCents is not null;
`);
