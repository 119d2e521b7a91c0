import { photoAllowance } from '@journal/core';

import { selectCouple } from '@/store/circles/couple';
import { selectReveals } from '@/store/reveals/reveal-selectors';
import type { RootState } from '@/store/store';

import { fingerprintOf, stemIn } from './import-ids';
import { selectEveryEntry, selectRunStates, type ImportRun } from './import-runs';
import type { OpenedImport, Page } from './opened-import';
import { tallyOf, type LeftOut, type Tally } from './tally';

/** What importing a file would do to the journal as it is now. */
export interface ImportPlan {
	/** Those that are not there yet, newest first. */
	readonly pages: readonly Page[];
	readonly photosEach: number;
	readonly photoCount: number;
	/** How many go to Just for me whatever is chosen. */
	readonly privateCount: number;
	readonly alreadyCount: number;
	readonly leftOut: Tally;
	readonly fingerprint: string;
	/** An unfinished import of the same file, which this one carries on, and how far it came. */
	readonly resumes?: { readonly run: ImportRun; readonly doneCount: number };
}

const sameWords = (instant: string, text: string): string => `${Date.parse(instant)} ${text}`;

/** A page is there if it was imported before, was exported from here, or came by another file. */
function isThereIn(state: RootState): (page: Page) => boolean {
	const [entries, reveals] = [selectEveryEntry(state), selectReveals(state)];
	const own = [...entries.values()].filter(
		({ authorId }) => authorId === state.session.me?.user.id,
	);
	const stems = new Set(own.map(({ id }) => stemIn(id)));
	const words = new Set(own.map(({ createdAt, text }) => sameWords(createdAt, text)));
	return ({ stem, originalId = '', writtenAt, text }) =>
		stems.has(stem) ||
		entries.has(originalId) ||
		reveals.has(originalId) ||
		words.has(sameWords(writtenAt, text));
}

export function planImport(state: RootState, opened: OpenedImport): ImportPlan {
	const fingerprint = fingerprintOf(opened.pages.map(({ stem }) => stem));
	const unfinished = selectRunStates(state).find(
		({ run }) => run.status === 'unfinished' && run.fingerprint === fingerprint,
	);
	const done = new Set(unfinished?.entries.map(({ id }) => stemIn(id)));
	const isThere = isThereIn(state);
	const pages = opened.pages
		.filter((page) => !isThere(page))
		.sort((one, other) => Date.parse(other.writtenAt) - Date.parse(one.writtenAt));
	const photosEach = photoAllowance(selectCouple(state).isPremium);
	// The report of a resumed import covers all of it.
	const lostPhotos = [...pages, ...opened.pages.filter(({ stem }) => done.has(stem))].flatMap(
		({ photos, heicCount }): LeftOut[] => [
			...photos.slice(photosEach).map(() => ({ kind: 'extra' }) as const),
			...Array.from({ length: heicCount }, () => ({ kind: 'heic' }) as const),
		],
	);
	return {
		pages,
		photosEach,
		photoCount: pages.reduce((sum, { photos }) => sum + Math.min(photos.length, photosEach), 0),
		privateCount: pages.filter(({ isPrivate }) => isPrivate).length,
		alreadyCount: opened.pages.length - pages.length - done.size,
		leftOut: tallyOf([...opened.omissions, ...lostPhotos]),
		fingerprint,
		resumes: unfinished && { run: unfinished.run, doneCount: done.size },
	};
}
