import type { ImportKind } from "@wrs/schemas/import-mapping";

/** A table that imports write. */
export interface Target {
  table: string;
  /** Names its `undo…` twin, when another target has the same table. */
  journalAs?: string;
  key: readonly string[];
  /** Compared, updated, and restored by an undo. */
  values: readonly string[];
  /** Those of the values that only say when, and under what name, the row was last seen. */
  sightings?: readonly string[];
  /** Written once, with the row. */
  fixed?: readonly string[];
  versioned?: boolean;
  /** Editors' changes to it are noted in `corrections`, so an undo goes by field. Else it leaves an edited row whole. */
  editable?: boolean;
  /** An import of these kinds can't be undone while a later one has changed the same rows. Other tables' rows are just left. */
  subjectOf?: readonly ImportKind[];
  /** For a table that search reads, the column that leads to the family. */
  searchedBy?: "familyId" | "familyKey" | "wineId";
}

export const FAMILIES: Target = {
  table: "families",
  key: ["familyKey"],
  values: ["country", "region", "grape"],
  fixed: ["name", "producer", "style"],
  searchedBy: "familyKey",
  versioned: true,
};

/** A naming never changes. A family's name, style and place follow from its namings, so those are not journalled. */
export const NAMINGS: Target = {
  table: "namings",
  key: ["namingKey", "source"],
  values: [],
  fixed: [
    "familyId",
    "name",
    "producer",
    "style",
    "country",
    "region",
    "grape",
    "centsPerLitre",
    "cutWord",
  ],
  searchedBy: "familyId",
};

export const WINES: Target = {
  table: "wines",
  key: ["familyId", "vintageKey"],
  values: [],
  fixed: ["uuid", "createdAt"],
  searchedBy: "familyId",
};

export const BARCODES: Target = {
  table: "barcodes",
  key: ["gtin", "wineId"],
  values: ["sizeMl", "pack"],
  fixed: ["namingId"],
};

/** The columns of a price row that go into its listing as they are. */
export const PRICE_TERMS = [
  ...["sizeMl", "pack", "priceCents", "saleCents", "bonusPoints", "validFrom", "validTo"],
  ...["seenOn", "priceEndsOn", "sweetnessCode", "sugarGl", "note"],
];

export const LISTINGS: Target = {
  table: "listings",
  key: ["retailerId", "sku"],
  values: ["wineId", "gtin", "otherGtins", "delistedOn", "namingId", "listedAs", ...PRICE_TERMS],
  sightings: ["seenOn", "namingId", "listedAs"],
  searchedBy: "wineId",
  versioned: true,
  editable: true,
  subjectOf: ["prices"],
};

/** Journalled apart from the prices, so that either can be undone without the other. */
export const LISTING_CODES: Target = {
  table: "listings",
  journalAs: "listingCodes",
  key: ["retailerId", "sku"],
  values: ["otherGtins", "addedGtins"],
  searchedBy: "wineId",
  subjectOf: ["barcodes"],
};

export const PRICE_HISTORY: Target = {
  table: "priceHistory",
  key: ["listingId", "seenOn"],
  values: ["priceCents", "saleCents", "validFrom", "validTo"],
};

export const WINE_NAMING = [
  "nameKey",
  "style",
  "name",
  "producer",
  "vintageKey",
  "country",
  "region",
  "grape",
  "gtin",
  "otherGtins",
  "listedAs",
];

export const HELD_ROWS: Target = {
  table: "heldRows",
  key: ["retailerId", "sku"],
  values: ["reason", "dismissed", "lacking", ...WINE_NAMING, ...PRICE_TERMS],
  fixed: ["uuid"],
};

export const UPCOMING_PRICES: Target = {
  table: "upcomingPrices",
  key: ["retailerId", "startsOn", "sku"],
  values: ["priceRow", "line", "request"],
  sightings: ["line", "request"],
  subjectOf: ["prices"],
};

export const REVIEWS: Target = {
  table: "reviews",
  key: ["uuid"],
  values: [
    "wineId",
    "score",
    "scoreAsWritten",
    "publishedAt",
    "editorSummary",
    "readable",
    "rights",
  ],
  fixed: ["namingId", "listedAs", "text", "reviewer", "state", "analysis", "rulesVersion"],
  searchedBy: "wineId",
  versioned: true,
  editable: true,
  subjectOf: ["reviews"],
};

export const STORES: Target = {
  table: "stores",
  key: ["retailerId", "code"],
  values: ["name", "lat", "lng", "address", "postalCode"],
  fixed: ["uuid"],
  versioned: true,
  editable: true,
  subjectOf: ["stores"],
};

const COUNT = { values: ["quantity", "updatedAt"], sightings: ["updatedAt"] };

export const STOCK: Target = {
  table: "stock",
  key: ["wineId", "storeId", "sku"],
  searchedBy: "wineId",
  subjectOf: ["stock"],
  ...COUNT,
};

/** Counts of SKUs that have no listing yet. */
export const PARKED_STOCK: Target = { table: "parkedStock", key: ["sku", "storeId"], ...COUNT };

export const CORRECTIONS: Target = {
  table: "corrections",
  key: ["tableName", "rowId", "field"],
  values: [],
  fixed: ["filed", "version"],
};

export const MAPPINGS: Target = {
  table: "importMappings",
  key: ["retailerId", "kind"],
  values: ["mapping"],
};

/** Each comes before the tables that it refers to. */
export const TARGETS = [
  MAPPINGS,
  CORRECTIONS,
  HELD_ROWS,
  UPCOMING_PRICES,
  PARKED_STOCK,
  STOCK,
  STORES,
  REVIEWS,
  PRICE_HISTORY,
  LISTING_CODES,
  LISTINGS,
  BARCODES,
  WINES,
  NAMINGS,
  FAMILIES,
];
