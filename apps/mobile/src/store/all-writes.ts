import { takenBack } from '@/store/engine/healing/taken-back';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import type { AnyWriteKind, BoundWrite } from '@/store/engine/outbox/write-kind';

import { circleLeave } from './circles/circle-leave';
import { entryDelete } from './entries/entry-delete';
import { entryPrivate } from './entries/entry-private';
import { entryPut } from './entries/entry-put';
import { upgradePrivateSave } from './entries/upgrade-private-save';
import { eventWrites } from './events/event-writes';
import { ideaWrites } from './ideas/idea-writes';
import { letterWrites } from './letters/letter-writes';
import { moodWrites } from './moods/mood-writes';
import { replyWrites } from './replies/reply-writes';
import { upgradeNoteWrite } from './replies/upgrade-notes';
import { revealRepeats } from './reveals/reveal-repeats';
import { revealWrites } from './reveals/reveal-writes';
import { settingRepeats } from './settings/setting-repeats';

const KINDS: readonly AnyWriteKind[] = [
	entryPut,
	entryPrivate,
	entryDelete,
	...moodWrites,
	...revealWrites,
	...revealRepeats,
	...replyWrites,
	...letterWrites,
	circleLeave,
	...settingRepeats,
	takenBack,
	...eventWrites,
	...ideaWrites,
];

const boundWrites = new WeakMap<StoredWrite, BoundWrite>();

/** Undefined for a write that this version of the app does not understand. */
export function bindWrite(stored: StoredWrite): BoundWrite | undefined {
	const known = boundWrites.get(stored);
	if (known) return known;
	for (const kind of KINDS) {
		const bound = kind.bind(stored);
		if (!bound) continue;
		boundWrites.set(stored, bound);
		return bound;
	}
	return undefined;
}

/** What a write of an earlier version becomes. Undefined if it can be sent as it is. */
export function upgradeWrite(stored: StoredWrite, userId: string): StoredWrite[] | undefined {
	const reply = upgradeNoteWrite(stored, userId);
	return reply ? [reply] : upgradePrivateSave(stored);
}
