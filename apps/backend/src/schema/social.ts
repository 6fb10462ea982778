export type SocialTables = Record<never, never>;
