export type EditingTables = Record<never, never>;
