import type { Db } from './tables';

export interface Database {
	readonly kind: 'sqlite' | 'postgres';
	readonly db: Db;
	/** Overwrites what deleted rows left in the database's own files, where that is possible. */
	scrub(): Promise<void>;
}
