import { daysShowing, firstOfMonth, isOpened, sidePhotosOf, type PhotoFile } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectDays, type ShownDay } from '@/store/timeline/timeline-selectors';

export const PHOTOS_IN_ROW = 3;

export interface DayPhoto extends PhotoFile {
	readonly dayKey: string;
}

/** A month's heading, which is its first day, or some of its photos by their place among all. */
export type GridRow = string | { readonly start: number; readonly photos: DayPhoto[] };

/** An opened memory's photos count once, on the day that it tells of. */
export function photosOf({ dayKey, entries, memories }: ShownDay): PhotoFile[] {
	const told = memories.filter((one) => isOpened(one) && daysShowing(one).at(-1) === dayKey);
	return [...entries.flatMap(({ photos }) => photos), ...told.flatMap(sidePhotosOf)];
}

/** The photos on the Timeline's days, newest first, so never a private or a sealed one. */
export const selectPhotos = createSelector([selectDays], (days): DayPhoto[] =>
	days.flatMap((day) =>
		photosOf(day).map(({ path, width, height }) => ({
			path,
			width,
			height,
			dayKey: day.dayKey,
		})),
	),
);

export const selectPhotoGrid = createSelector([selectPhotos], (photos) => {
	const rows: GridRow[] = [];
	let month = '';
	photos.forEach((photo, start) => {
		const itsMonth = firstOfMonth(photo.dayKey);
		if (itsMonth !== month) rows.push((month = itsMonth));
		const row = rows.at(-1);
		if (typeof row === 'object' && row.photos.length < PHOTOS_IN_ROW) row.photos.push(photo);
		else rows.push({ start, photos: [photo] });
	});
	return rows;
});
