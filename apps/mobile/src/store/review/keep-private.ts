import { isBlank, LIMITS } from '@journal/core';

import { keptFileOf } from '@/store/engine/photo-names';
import { entryPrivate } from '@/store/entries/entry-private';
import { entryPut } from '@/store/entries/entry-put';
import { saveEntry, type EntryInput } from '@/store/entries/save-entry';
import type { Refused } from '@/store/review/refused';
import type { Runtime } from '@/store/runtime';

import { saveOver, unsentEntry } from './entry-review';

/** Saves words under Just for me, in as many entries as their length needs. */
export async function savePrivately(
	runtime: Runtime,
	{ text, photos, ...fields }: Omit<EntryInput, 'id' | 'visibility'>,
	resolves?: string,
): Promise<void> {
	const points = Array.from(text);
	for (let start = 0; start < points.length; start += LIMITS.entryText) {
		const part = points.slice(start, start + LIMITS.entryText).join('');
		const isLast = isBlank(points.slice(start + LIMITS.entryText).join(''));
		if (isBlank(part)) continue;
		const entry = { ...fields, id: runtime.services.random.uuid(), text: part, photos };
		await saveEntry(
			runtime,
			{ ...entry, visibility: 'private' },
			{ resolves: isLast ? resolves : undefined },
		);
	}
}

/**
 * An entry that is still there becomes private itself, with both changes. Any other words become a
 * new private entry, as do an entry's when the two changes together would pass a limit.
 */
export async function keepAsPrivate(runtime: Runtime, refused: Refused): Promise<void> {
	const { write, text, photos = [] } = refused;
	const edit = entryPut.read(write);
	const unsent = edit && unsentEntry(runtime.store.getState(), edit);
	if (unsent?.current && unsent.fits) {
		await saveOver(
			runtime,
			unsent.current,
			{ ...unsent.content, visibility: 'private' },
			write.id,
		);
		return;
	}
	if (unsent?.current?.visibility === 'shared')
		await runtime.account().enqueue(entryPrivate, { id: unsent.current.id });
	const { dayKey = refused.dayKey, mood, place } = edit?.payload ?? {};
	const ownPhotos = photos.filter(({ path }) => keptFileOf(path));
	await savePrivately(runtime, { text, dayKey, mood, place, photos: ownPhotos }, write.id);
}
