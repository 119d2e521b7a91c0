export type EventTables = Record<never, never>;
