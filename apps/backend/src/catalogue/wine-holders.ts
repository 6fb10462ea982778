const same = (...columns: string[]): string =>
  columns.map((column) => `kept."${column}" = moved."${column}"`).join(" and ");

interface Holder {
  /** When the wine that a merge keeps already has the row. */
  twin?: string;
  /** What tells a wine's rows apart, for a split to take back those that a merge brought. */
  key?: string;
  /** The rows have a `userId`. */
  personal?: boolean;
  /** The rows have a `namingId`, and go where their naming goes. */
  named?: boolean;
  /** Phones hold a copy of these rows, so they move with `moveKeptWine`. */
  synced?: boolean;
  /** These rows don't count as a use of the wine, so undoing its import still removes it. */
  incidental?: boolean;
}

/** Every table with a `wineId`. A test fails if one is missing. */
export const WINE_HOLDERS: Record<string, Holder> = {
  reviews: { named: true },
  listings: { named: true },
  barcodes: { named: true, twin: same("gtin"), key: "gtin", incidental: true },
  labels: { key: "uuid" },
  submissions: { key: "id", personal: true },
  formerWineIds: { key: "uuid" },
  // A retailer's counts follow its listing, so only an editor's has a key.
  stock: { twin: same("storeId", "sku"), key: `case when sku = '' then "storeId" end` },
  curatedWines: { twin: same("listId"), key: `"listId"` },
  likes: { twin: same("userId"), key: `"userId"`, personal: true },
  alerts: {
    twin: `${same("userId", "kind")} and kept.kind = 'new_vintage'`,
    key: "id",
    personal: true,
    incidental: true,
  },
  cellarEntries: { synced: true, key: "id", personal: true },
  listItems: {
    synced: true,
    twin: `${same("listId")} and kept."deletedAt" is null`,
    key: `case when "deletedAt" is null then "listId" end`,
    personal: true,
  },
  scanChoices: { key: "id", incidental: true },
  mergeTrail: { incidental: true },
};
