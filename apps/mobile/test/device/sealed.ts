import type { Entry, RecordOf } from '@journal/core';
import { openEntry, type Key } from '@journal/core/sealing';

import { parseKeys } from '@/store/engine/keys';

const everyKey = new Map<string, Key>();

/** Takes note of what a test device puts in its secure store, and gives it back. */
export function noteKeys(stored: string): string {
	for (const key of parseKeys(stored)) everyKey.set(key.id, key);
	return stored;
}

/** An entry of the API's as someone would read it who had every test device's keys. */
export function opened<One extends RecordOf<'entry'> | Entry>(entry: One): One {
	return openEntry([...everyKey.values()], entry) as One;
}
