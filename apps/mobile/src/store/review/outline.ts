import { isBlank, lineChanges, type PhotoFile } from '@journal/core';

import type { Runtime } from '@/store/runtime';

/** One version of an item of any kind, as the review shows it. */
export interface Outline {
	readonly text: string;
	readonly photos: readonly PhotoFile[];
	/** Each other field in words: "Mood 7", "No place". Every version of an item has them in one order. */
	readonly details: readonly string[];
}

/** What another device, or the partner, did to the item in the meantime. */
export interface Changes extends Outline {
	/** The lines that were taken out, or have become the ones in `text`. */
	readonly removedText: string;
}

/** Sends a refused write again, over the item as it is now. */
export interface Resend {
	readonly label: string;
	readonly doneMessage: string;
	readonly isDeletion?: boolean;
	run(runtime: Runtime): Promise<unknown>;
}

/** What the review knows of a refused write whose item may have changed. */
export interface Crossing {
	/** What would be saved. Its details are only those that either side changed. */
	readonly result?: Outline;
	readonly changes?: Changes;
	readonly resend?: Resend;
	/** Some version of the item is private. */
	readonly isPrivate?: boolean;
}

export const SAVE_BOTH = { label: 'Save both', doneMessage: 'Saved with both changes' };
export const DELETE_ANYWAY = { label: 'Delete anyway', doneMessage: 'Deleted', isDeletion: true };

function newDetails(before: Outline | undefined, after: Outline): string[] {
	return after.details.filter((detail, at) => before && detail !== before.details[at]);
}

/** Undefined if nothing differs. Without `before`, all of the text counts as new. */
function changesBetween(before: Outline | undefined, after: Outline): Changes | undefined {
	const { added, removed } = lineChanges(before?.text ?? '', after.text);
	const [text = '', removedText = ''] = [added, removed].map((lines) =>
		lines.filter((line) => !isBlank(line)).join('\n'),
	);
	const photos = after.photos.filter(
		({ path }) => !before?.photos.some((old) => old.path === path),
	);
	const lostPhotos = (before?.photos.length ?? 0) + photos.length - after.photos.length;
	const details = [...newDetails(before, after), ...(lostPhotos > 0 ? ['Fewer photos'] : [])];
	const isEmpty = !text && !removedText && photos.length + details.length === 0;
	return isEmpty ? undefined : { text, removedText, photos, details };
}

export function crossingOf(
	before: Outline | undefined,
	theirs: Outline,
	merged: Outline,
): Crossing {
	return {
		result: { ...merged, details: newDetails(before ?? theirs, merged) },
		changes: changesBetween(before, theirs),
	};
}

/** A deletion that was refused because the item had changed. `run` deletes it as it is now. */
export function deletionCrossingOf(
	before: Outline | undefined,
	theirs: Outline,
	run: Resend['run'],
): Crossing {
	return {
		changes: changesBetween(before, theirs),
		result: { ...theirs, details: [] },
		resend: { ...DELETE_ANYWAY, run },
	};
}
