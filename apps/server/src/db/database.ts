import type { Db } from './tables';

export interface Database {
	readonly kind: 'sqlite' | 'postgres';
	readonly db: Db;
	/** Resolves once the work is committed and on the disk. Features use `transact`. */
	transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
	/** Overwrites what deleted rows left in the database's own files, where that is possible. */
	scrub(): Promise<void>;
}
