/** An import's temporary tables, in the order that they are made. Each reads only those before it. */
export type WorkTable =
  // Before the catalogue is locked:
  /** The file's rows, by line. A row that is rejected, held or set aside is deleted from it. */
  | "staged"
  /** Price rows that are dated after today, in place of `staged`. */
  | "upcoming"
  /** Each barcode of each staged row. */
  | "stagedCodes"
  /** Rows whose key an earlier row has. They leave `staged` before anything else reads it. */
  | "repeats"
  /** Barcodes on several rows, each with the row that leads. */
  | "sharedCodes"
  // While saving:
  /** SKUs of rejected and upcoming rows, which a complete file does not delist. Read before any row leaves `staged`. */
  | "spared"
  /** Each row's naming and family. It is filled before `fresh` and again after `joined`. */
  | "matched"
  /** The namings that the source has not used before. Each id is minus the line of its first row. */
  | "fresh"
  /** The fresh namings of each shared code. */
  | "sharers"
  /** What a fresh naming shares with another: a barcode, a SKU or a former name. */
  | "ties"
  /** For one batch of fresh namings, the new families, then the family of each naming. */
  | "founded"
  | "joined"
  /** The codes of a barcode file that their listings lack. */
  | "newCodes"
  /** Each matched row's wine, once the vintages exist. */
  | "placed"
  /** Other wines that have a row's barcode. */
  | "disputed"
  /** What the journal's last write changed. The next write replaces it, so read it at once. */
  | "changes"
  /** Listings that moved to another wine, copied from `changes`. */
  | "moves"
  /** SKUs of a stock file that have no listing. */
  | "unlisted"
  // While undoing:
  /** The wine that each of the import's SKUs had until now. */
  | "undoneListings";
