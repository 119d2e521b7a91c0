import { entryBodySchema, mergeEntry, photoAllowance } from '@journal/core';
import { isLocked } from '@journal/core/sealing';

import { selectCouple } from '@/store/circles/couple';
import { STALE } from '@/store/engine/healing/healer';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import { editable, type Write } from '@/store/engine/outbox/write-kind';
import { keptFileOf } from '@/store/engine/photo-names';
import { audienceOf, narrowestAudience, visibilityOf } from '@/store/entries/audience';
import { asUploaded, beforeOf, contentOf, type Content } from '@/store/entries/entry-content';
import { entryDelete } from '@/store/entries/entry-delete';
import { draftOfEntry, type EntryDraft } from '@/store/entries/entry-draft';
import { entryPut, type EntryPayload } from '@/store/entries/entry-put';
import { selectEntries, type EntryView } from '@/store/entries/entry-selectors';
import { deleteEntry, saveEntry } from '@/store/entries/save-entry';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';
import { fullDay } from '@/utils/day-labels';

import { crossingOf, deletionCrossingOf, SAVE_BOTH, type Crossing, type Outline } from './outline';

/** A refused entry, made ready to be sent again. */
export interface UnsentEntry {
	readonly content: Content;
	/** The entry that it has been merged with. Without one, it can only become a new entry. */
	readonly current?: EntryView;
	readonly before?: Content;
	/** The server would take it as it is. Two edits together can pass a limit. */
	readonly fits: boolean;
}

export function unsentEntry(state: RootState, write: Write<EntryPayload>): UnsentEntry {
	const { openCircleId, isPremium } = selectCouple(state);
	const { payload } = write;
	const shown = selectEntries(state).get(payload.id);
	const visibility = visibilityOf(
		narrowestAudience(
			openCircleId,
			audienceOf(payload),
			audienceOf(shown ?? state.copy.tables.entry?.get(payload.id) ?? payload),
		),
	);
	// A photo that a restore lost is on this device under its old path, and is uploaded again.
	const isHere = (path: string): boolean =>
		Boolean(keptFileOf(path)) || write.base === null || write.base === STALE;
	if (!shown || isLocked(shown) || (shown.circleId ?? openCircleId) !== openCircleId) {
		const photos = payload.photos.filter(({ path }) => isHere(path));
		return { content: contentOf({ ...payload, visibility, photos }), fits: false };
	}

	const current = editable(shown);
	const theirs = contentOf(current);
	// A photo that was uploaded again to be sealed or shared is still the one that the entry has.
	const uploads = Object.fromEntries(
		Object.entries(write.notes).filter(([path]) => !current.photoPaths.includes(path)),
	);
	const before = write.base === current.base ? theirs : beforeOf(write.before, uploads);
	const merged = mergeEntry(before, asUploaded(payload, uploads), theirs);
	// The server removes uploads that no entry has, so mine go back to the files on this device.
	const photos = merged.photos.flatMap((photo) =>
		current.photoPaths.includes(photo.path)
			? [photo]
			: payload.photos.filter(
					({ path }) => isHere(path) && (uploads[path] ?? path) === photo.path,
				),
	);
	const hasRoom =
		photos.length <= photoAllowance(isPremium) || !photos.some(({ path }) => keptFileOf(path));
	const fits = hasRoom && entryBodySchema.shape.text.safeParse(merged.text).success;
	return { content: { ...merged, visibility, photos }, current, before, fits };
}

export function draftOfUnsent(
	{ store, services }: Runtime,
	write: Write<EntryPayload>,
): EntryDraft {
	const state = store.getState();
	const { content, current } = unsentEntry(state, write);
	const entry = { ...content, id: current?.id ?? services.random.uuid() };
	const draft = draftOfEntry(entry, current?.base ?? null, selectCouple(state).openCircleId);
	return { ...draft, before: current && contentOf(current), resolves: write.id };
}

export function saveOver(
	runtime: Runtime,
	current: EntryView,
	content: Content,
	resolves: string,
): Promise<string> {
	const how = { base: current.base, before: contentOf(current), resolves };
	return saveEntry(runtime, { ...content, id: current.id }, how);
}

function outlineOf({ text, photos, visibility, dayKey, mood, place }: Content): Outline {
	const details = [
		visibility === 'private' ? 'Just for me' : 'Shared',
		fullDay(dayKey),
		mood === null ? 'No mood' : `Mood ${mood}`,
		place?.label ?? 'No place',
	];
	return { text, photos, details };
}

const hasPrivate = (...versions: readonly (Content | undefined)[]): boolean =>
	versions.some((version) => version?.visibility === 'private');

function editCrossing(state: RootState, write: Write<EntryPayload>): Crossing | undefined {
	const { content, current, before, fits } = unsentEntry(state, write);
	if (!current) return undefined;
	const theirs = contentOf(current);
	const run = (runtime: Runtime): Promise<string> =>
		saveOver(runtime, current, content, write.id);
	return {
		...crossingOf(before && outlineOf(before), outlineOf(theirs), outlineOf(content)),
		resend: fits && write.refusal?.code === 'stale' ? { ...SAVE_BOTH, run } : undefined,
		isPrivate: hasPrivate(before, theirs, content),
	};
}

function deletionCrossing(state: RootState, write: Write<{ id: string }>): Crossing | undefined {
	const shown = selectEntries(state).get(write.payload.id);
	if (!shown || isLocked(shown) || write.refusal?.code !== 'stale') return undefined;
	const [before, theirs] = [beforeOf(write.before, write.notes), contentOf(shown)];
	const run = (runtime: Runtime): Promise<string> =>
		deleteEntry(runtime, editable(shown), { resolves: write.id });
	return {
		...deletionCrossingOf(before && outlineOf(before), outlineOf(theirs), run),
		isPrivate: hasPrivate(before, theirs),
	};
}

export function entryCrossing(state: RootState, stored: StoredWrite): Crossing | undefined {
	const [edit, deletion] = [entryPut.read(stored), entryDelete.read(stored)];
	return (edit && editCrossing(state, edit)) ?? (deletion && deletionCrossing(state, deletion));
}
