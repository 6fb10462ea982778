export interface SearchTables {
  /** A SearchEntry as JSON. A removed family keeps an empty one, so that every server forgets it. */
  searchEntries: { familyId: number; revision: number; entry: string };
}
