export type RevealTables = Record<never, never>;
