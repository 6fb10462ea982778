const same = (...columns: string[]): string =>
  columns.map((column) => `kept."${column}" = moved."${column}"`).join(" and ");

interface Holder {
  /** When the wine that a merge keeps already has the row. */
  twin?: string;
  /** Phones hold a copy of these rows, so a merge moves them with `moveKeptWine`. */
  synced?: boolean;
  /** These rows don't count as a use of the wine, so undoing its import still removes it. */
  incidental?: boolean;
}

/** Every table with a `wineId`. A test fails if one is missing. */
export const WINE_HOLDERS: Record<string, Holder> = {
  reviews: {},
  listings: {},
  labels: {},
  submissions: {},
  formerWineIds: {},
  barcodes: { twin: same("gtin"), incidental: true },
  stock: { twin: same("storeId", "sku") },
  curatedWines: { twin: same("listId") },
  likes: { twin: same("userId") },
  alerts: { twin: `${same("userId", "kind")} and kept.kind = 'new_vintage'`, incidental: true },
  cellarEntries: { synced: true },
  listItems: { synced: true },
};
