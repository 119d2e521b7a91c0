export type PremiumTables = Record<never, never>;
