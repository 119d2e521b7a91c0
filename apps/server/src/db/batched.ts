import { setImmediate } from 'node:timers/promises';

import type { Db } from './tables';

const MAX_KEYS = 16;

interface Batch<Row> {
	readonly keys: string[];
	readonly rows: Promise<readonly Row[]>;
}

/**
 * Makes one query of the look-ups that begin in one turn of the event loop. Nothing is cached: the
 * query starts after the last of them has asked.
 */
export function batched<Row>(
	findAll: (db: Db, keys: readonly string[]) => Promise<readonly Row[]>,
	keyOf: (row: Row) => string,
): (db: Db, key: string) => Promise<Row | undefined> {
	const open = new WeakMap<Db, Batch<Row>>();

	function start(db: Db): Batch<Row> {
		const keys: string[] = [];
		const rows = setImmediate().then(() => {
			if (open.get(db)?.keys === keys) open.delete(db);
			return findAll(db, keys);
		});
		open.set(db, { keys, rows });
		return { keys, rows };
	}

	return async (db, key) => {
		const { keys, rows } = open.get(db) ?? start(db);
		if (keys.push(key) === MAX_KEYS) open.delete(db);
		return (await rows).find((row) => keyOf(row) === key);
	};
}
