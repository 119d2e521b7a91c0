import type { StoredWrite } from '@/store/outbox/stored-write';
import type { AnyWriteKind, BoundWrite } from '@/store/outbox/write-kind';

import { entryDelete } from './entry-delete';
import { entryPut } from './entry-put';
import { eventWrites } from './event-write';
import { moodWrites } from './mood-write';
import { revealWrites } from './reveal-write';

const KINDS: readonly AnyWriteKind[] = [
	entryPut,
	entryDelete,
	...moodWrites,
	...revealWrites,
	...eventWrites,
];

/** Undefined for a write that this version of the app does not understand. */
export function bindWrite(stored: StoredWrite): BoundWrite | undefined {
	for (const kind of KINDS) {
		const bound = kind.bind(stored);
		if (bound) return bound;
	}
	return undefined;
}
