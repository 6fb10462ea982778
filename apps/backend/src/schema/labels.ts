export type LabelTables = Record<never, never>;
