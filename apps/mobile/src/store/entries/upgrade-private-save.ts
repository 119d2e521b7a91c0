import type { StoredWrite } from '@/store/engine/outbox/stored-write';

import { entryPrivate } from './entry-private';
import { entryPut } from './entry-put';

/**
 * 0.1.0 made an entry private by saving it whole, which can be stale and leave it shared. Such a save
 * gets the write that never is, straight behind it. Its `before` becomes null, so this happens once.
 */
export function upgradePrivateSave(stored: StoredWrite): StoredWrite[] | undefined {
	const { id, position, item, base, before, status, refusal } = stored;
	const isWaiting = status === 'pending' || refusal?.code === 'stale';
	const entry = entryPut.read(stored)?.payload;
	if (entry?.visibility !== 'private' || base === null || before !== undefined || !isWaiting)
		return undefined;
	const hiding: StoredWrite = {
		id: `${id}-private`,
		position: position + 0.5,
		kind: entryPrivate.name,
		item,
		payload: { id: entry.id },
		base: null,
		status: 'pending',
		wasTried: false,
		notes: {},
		replaces: [],
		unconfirmed: [],
	};
	return [hiding, { ...stored, before: null }];
}
