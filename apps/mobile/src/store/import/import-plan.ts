import { photoAllowance } from '@journal/core';

import { selectCouple } from '@/store/circles/couple';
import { selectEveryEntry } from '@/store/entries/entry-selectors';
import { selectReveals } from '@/store/reveals/reveal-selectors';
import type { RootState } from '@/store/store';

import { fingerprintOf, stemIn } from './import-ids';
import { selectRunStates, type ImportRun } from './import-runs';
import type { OpenedImport, Candidate } from './opened-import';
import { tallyOf, type LeftOut, type Tally } from './tally';

/** What importing a file would do to the journal as it is now. */
export interface ImportPlan {
	/** Those that are not there yet, newest first. */
	readonly candidates: readonly Candidate[];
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

/** In every zone, a day starts at a multiple of this. */
const QUARTER_HOUR_MS = 900_000;

const sameWords = (instant: string, text: string): string => `${Date.parse(instant)} ${text}`;

/** Entries for a whole day have one time, and may differ only in their photos. */
function isToldByWords({ writtenAt, photos }: Candidate): boolean {
	return photos.length === 0 || Date.parse(writtenAt) % QUARTER_HOUR_MS !== 0;
}

/** A candidate is there if it was imported before, was exported from here, or came by another file. */
function missingOf(state: RootState, candidates: readonly Candidate[]): Candidate[] {
	const [entries, reveals] = [selectEveryEntry(state), selectReveals(state)];
	const own = [...entries.values()].filter(
		({ authorId }) => authorId === state.session.me?.user.id,
	);
	const stems = new Set(own.map(({ id }) => stemIn(id)));
	const inFile = new Set(candidates.flatMap(({ stem, originalId = '' }) => [stem, originalId]));
	const words = new Set(
		own
			.filter(({ id }) => !inFile.has(id) && !inFile.has(stemIn(id)))
			.map(({ createdAt, text }) => sameWords(createdAt, text)),
	);
	return candidates.filter((candidate) => {
		const { stem, originalId = '', writtenAt, text } = candidate;
		if (stems.has(stem) || entries.has(originalId) || reveals.has(originalId)) return false;
		return !(isToldByWords(candidate) && words.has(sameWords(writtenAt, text)));
	});
}

export function planImport(state: RootState, opened: OpenedImport): ImportPlan {
	const fingerprint = fingerprintOf(opened.candidates.map(({ stem }) => stem));
	const unfinished = selectRunStates(state).find(
		({ run }) => run.status === 'unfinished' && run.fingerprint === fingerprint,
	);
	const done = new Set(unfinished?.entries.map(({ id }) => stemIn(id)));
	const missing = missingOf(state, opened.candidates);
	// It is left for a device that can read its photos.
	const isBare = ({ isCaption, photos }: Candidate): boolean =>
		Boolean(isCaption) && photos.length === 0;
	const candidates = missing
		.filter((candidate) => !isBare(candidate))
		.sort((one, other) => Date.parse(other.writtenAt) - Date.parse(one.writtenAt));
	const photosEach = photoAllowance(selectCouple(state).isPremium);
	// The report of a resumed import covers all of it.
	const lostPhotos = [
		...missing,
		...opened.candidates.filter(({ stem }) => done.has(stem)),
	].flatMap(({ photos, heicCount }): LeftOut[] => [
		...photos.slice(photosEach).map(() => ({ kind: 'extra' }) as const),
		...Array.from({ length: heicCount }, () => ({ kind: 'heic' }) as const),
	]);
	const bare = missing.filter(isBare).map(() => ({ kind: 'empty' }) as const);
	return {
		candidates,
		photosEach,
		photoCount: candidates.reduce(
			(sum, { photos }) => sum + Math.min(photos.length, photosEach),
			0,
		),
		privateCount: candidates.filter(({ isPrivate }) => isPrivate).length,
		alreadyCount: opened.candidates.length - missing.length - done.size,
		leftOut: tallyOf([...opened.omissions, ...lostPhotos, ...bare]),
		fingerprint,
		resumes: unfinished && { run: unfinished.run, doneCount: done.size },
	};
}
