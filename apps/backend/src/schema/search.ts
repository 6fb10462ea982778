export interface SearchTables {
  /** A SearchEntry as JSON. A removed family keeps an empty one, so that every server forgets it. */
  searchEntries: { familyId: number; revision: number; entry: string };
  /** At most one row, which vouches that the snapshot file with this checksum was made from this database. */
  searchSnapshots: { token: string; revision: number };
}
