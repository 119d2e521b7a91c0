import type { RecordOf } from '@journal/core';
import { isLocked } from '@journal/core/sealing';

import {
	baseOver,
	baseToDelete,
	isBehind,
	STALE,
	step,
	type Repair,
	type Healer,
	type HealingContext,
} from '@/store/engine/healing/healer';
import type { StoredWrite, Uploads } from '@/store/engine/outbox/stored-write';

import { contentOf, saysTheSame } from './entry-content';
import { entryDelete } from './entry-delete';
import { entryPrivate } from './entry-private';
import { entryPut } from './entry-put';

type Entry = RecordOf<'entry'>;

/** A photo that was put back has a new path, and one that a device never fetched is left out. */
function areAlike(held: Entry, served: Entry): boolean {
	if (isLocked(held) || isLocked(served)) return false;
	const isPutBack = !isBehind(served, held) && served.photos.length >= held.photos.length;
	const photos = isPutBack ? served.photos : held.photos;
	return held.circleId === served.circleId && saysTheSame({ ...held, photos }, served);
}

/** A new path may hide another photo, which an edit must not share unseen. */
function photoPaths(held: Entry, served: Entry, edit: StoredWrite): Uploads | null {
	const moved = held.photos.flatMap(({ path }, at) => {
		const now = served.photos[at]?.path ?? path;
		return now === path ? [] : [[path, now]];
	});
	const shares = !held.circleId && entryPut.read(edit)?.payload.visibility === 'shared';
	return shares && moved.length > 0 ? null : Object.fromEntries(moved);
}

function repairDeleted(served: Entry | undefined, healing: HealingContext): Repair<Entry> {
	if (!served) return { keep: null };
	// An entry that is shared again starts afresh, so an older one is what was taken back.
	if (served.authorId !== healing.userId)
		return served.createdAt <= healing.lost.until ? { keep: null } : {};
	const base = baseToDelete(
		{ ...served, version: served.version ?? served.lockedVersion },
		healing,
	);
	const { id, circleId } = served;
	// While its author is asked again, the partner does not get it back.
	const hide = base === STALE && circleId ? [step(entryPrivate, { id })] : [];
	return { steps: [...hide, step(entryDelete, { id }, { base, label: 'Deletions' })] };
}

/** It is kept from the partner at once, and held until this device can open it. */
function repairLocked(held: Entry, served: Entry | null | undefined): Repair<Entry> {
	return { keep: held, steps: served?.circleId ? [step(entryPrivate, { id: held.id })] : [] };
}

function repairOwn(
	held: Entry,
	served: Entry | null | undefined,
	healing: HealingContext,
): Repair<Entry> {
	const { id, circleId, createdAt: writtenAt } = held;
	const base = baseOver(served, held, healing);
	if (base === undefined) return {};
	if (isLocked(held)) return repairLocked(held, served);
	if (circleId && !healing.isOpen(circleId))
		return served && areAlike(held, served) ? {} : { keep: held };

	const staysPlain = (!circleId && !held.isSealed && !served?.isSealed) || undefined;
	const payload = { ...contentOf(held), id, circleId, writtenAt, staysPlain };
	const before = served && base !== STALE ? contentOf(served) : undefined;
	// If it was shared afresh, it was private in between, and the partner may have seen only that.
	const wasPrivate = !circleId || (base !== STALE && served && served.createdAt < writtenAt);
	if (served?.circleId && wasPrivate) {
		const label = circleId ? 'Entries' : 'Entries made private';
		const hide = step(entryPrivate, { id }, { base, before, label });
		return { steps: [hide, step(entryPut, payload, { base: 'previous step', before })] };
	}
	if (served && areAlike(held, served)) return {};
	return { steps: [step(entryPut, payload, { base, before, label: 'Entries' })] };
}

export const entryHealer: Healer<Entry> = {
	repair(held, served, healing) {
		if (held?.authorId === healing.userId) return repairOwn(held, served, healing);
		if (served === null) return {};
		if (!held) return repairDeleted(served, healing);
		return isBehind(served, held) && !(served && areAlike(held, served)) ? { keep: held } : {};
	},
	versions: {
		of: ({ version }) => version,
		areAlike: (held, served) =>
			areAlike(held, served) && held.photos.length === served.photos.length,
		photoPaths,
	},
};
