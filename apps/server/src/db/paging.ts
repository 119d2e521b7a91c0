import { isStorable, type Page } from '@journal/core';
import type { z } from 'zod';

import { Refusal } from '../refusal';

/** A cursor is the sort key of a page's last row, so it says nothing that the page did not. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | null {
	if (cursor === undefined || cursor === '') return null;
	const text = Buffer.from(cursor, 'base64url').toString();
	const parsed = key.safeParse(text.split('|'));
	if (parsed.success && isStorable(text)) return parsed.data;
	throw new Refusal('invalid', 'That cursor is not valid. Start again from the first page.');
}

export function writeCursor(key: readonly string[]): string {
	return Buffer.from(key.join('|')).toString('base64url');
}

/** Makes a page from up to `limit + 1` rows: the extra row shows that another page follows. */
export function toPage<Row, Item>(
	rows: readonly Row[],
	limit: number,
	keyOf: (row: Row) => readonly string[],
	present: (row: Row) => Item,
): Page<Item> {
	const last = rows.length > limit ? rows[limit - 1] : undefined;
	return {
		items: rows.slice(0, limit).map(present),
		nextCursor: last ? writeCursor(keyOf(last)) : null,
	};
}

/** Reads a whole list, `limit` rows at a time. `read` gets the key of the last row so far. */
export async function* everyPage<Row, Key>(
	limit: number,
	keyOf: (row: Row) => Key,
	read: (page: { after: Key | null; limit: number }) => Promise<Row[]>,
): AsyncIterable<Row[]> {
	let after: Key | null = null;
	do {
		const rows: Row[] = await read({ after, limit });
		yield rows;
		const last = rows[limit - 1];
		after = last ? keyOf(last) : null;
	} while (after !== null);
}
