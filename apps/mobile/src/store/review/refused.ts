import { dayKeyAt, isBlank, LIMITS, photoAllowance } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { bindWrite } from '@/store/all-writes';
import { selectCouple } from '@/store/circles/couple';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import type { Unsent } from '@/store/engine/outbox/write-kind';
import { timeOfName } from '@/store/engine/records';
import { entryPut } from '@/store/entries/entry-put';
import { saveEntry } from '@/store/entries/save-entry';
import { keptFileOf } from '@/store/photos/kept-photos';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';

/** A write under "Couldn't send". */
export interface Refused extends Unsent {
	readonly write: StoredWrite;
	readonly reason: string;
	/** The day it was written on, in the device's zone. */
	readonly dayKey: string;
	/** The entry that it would have changed, had another device not changed it first. */
	readonly rivalEntryId: string | undefined;
	readonly canKeepPrivate: boolean;
}

export const selectRefused = createSelector(
	[
		(state: RootState) => state.outbox.writes,
		(state: RootState) => state.session.timeZone,
		(state: RootState) => selectCouple(state).isPremium,
	],
	(writes, timeZone, isPremium): Refused[] =>
		writes.flatMap((write) => {
			const unsent = write.status === 'refused' && bindWrite(write)?.unsent();
			if (!unsent || !write.refusal) return [];
			const { code, message } = write.refusal;
			const ownPhotos = unsent.photos?.filter(({ path }) => keptFileOf(path)) ?? [];
			// A private copy with the same photos would only be refused again.
			const arePhotosRefused =
				ownPhotos.length > photoAllowance(isPremium) ||
				['bad_photo', 'too_large'].includes(code);
			return {
				...unsent,
				write,
				reason: message,
				dayKey: dayKeyAt(new Date(timeOfName(write.id)), timeZone),
				rivalEntryId: code === 'stale' ? entryPut.read(write)?.payload.id : undefined,
				canKeepPrivate: !isBlank(unsent.text) && !arePhotosRefused,
			};
		}),
);

/** Saves refused words under Just for me. Photos that the server has stay with their entry. */
export async function keepAsPrivate(runtime: Runtime, refused: Refused): Promise<void> {
	const { write, text, photos = [], dayKey } = refused;
	const entry = entryPut.read(write)?.payload;
	const points = Array.from(text);
	// A plan's title and notes together can be longer than one entry.
	for (let start = 0; start < points.length; start += LIMITS.entryText) {
		const part = points.slice(start, start + LIMITS.entryText).join('');
		const isLast = isBlank(points.slice(start + LIMITS.entryText).join(''));
		if (isBlank(part)) continue;
		await saveEntry(
			runtime,
			{
				id: runtime.services.random.uuid(),
				visibility: 'private',
				text: part,
				dayKey: entry?.dayKey ?? dayKey,
				mood: entry?.mood,
				place: entry?.place,
				photos: photos.filter(({ path }) => keptFileOf(path)),
			},
			{ resolves: isLast ? write.id : undefined },
		);
	}
}
