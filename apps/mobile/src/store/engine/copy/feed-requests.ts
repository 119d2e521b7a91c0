import { ROUTES, type SyncPage } from '@journal/core';

import type { AccountContext } from '@/store/engine/account-context';
import { toAppError } from '@/store/engine/app-error';

import type { Position } from './stored-copy';

type Call = AccountContext['call'];

export interface Ahead {
	readonly cursor: string;
	readonly page: Promise<SyncPage>;
}

/** Lets the server make the next page while this device takes in the last. */
export function askAhead(call: Call, { hasMore, nextCursor: cursor }: SyncPage): Ahead | undefined {
	if (!hasMore) return undefined;
	const page = call(ROUTES.sync, { query: { cursor } });
	// It fails where it is awaited, if it is still wanted then.
	page.catch(() => undefined);
	return { cursor, page };
}

/** The months of a damaged copy can be newer than its cursor, and the server may lack just those. */
export async function cursorToFollow(
	call: Call,
	{ cursor, spareCursor }: Position,
): Promise<string | undefined> {
	if (spareCursor === undefined || spareCursor === cursor) return cursor;
	try {
		await call(ROUTES.sync, { query: { cursor: spareCursor, keepSealed: 'true' } });
	} catch (error) {
		const { code } = toAppError(error);
		if (code === 'rewound') return spareCursor;
		if (code !== 'invalid') throw error;
	}
	return cursor;
}
