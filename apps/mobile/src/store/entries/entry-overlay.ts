import { excerptOf, LIMITS, type Entry, type TimelineDay, type TimelineEntry } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import type { Base } from '@/store/engine/outbox/stored-write';
import type { Write } from '@/store/engine/outbox/write-kind';
import { entryDelete } from '@/store/entries/entry-delete';
import { entryPut, type EntryPayload } from '@/store/entries/entry-put';
import type { RootState } from '@/store/store';

import { withDay } from './timeline-days';

export interface EntryView extends Entry {
	readonly isPending: boolean;
	/** Hand this back when saving an edit. */
	readonly base: Base;
}

export interface TimelineEntryView extends TimelineEntry {
	readonly isPending?: boolean;
}

export interface TimelineDayView extends TimelineDay {
	readonly entries: TimelineEntryView[];
	/** Only the date is known: the day has to be fetched again before it can show. */
	readonly isOutline?: boolean;
}

/** This device's last word on each entry, by id. Null for one that it deleted. */
export type LocalEntries = ReadonlyMap<string, EntryView | null>;

function viewOfWrite(write: Write<EntryPayload>, authorId: string): EntryView {
	const { writtenAt, circleId, mood, place, ...fields } = write.payload;
	return {
		...fields,
		authorId,
		circleId: fields.visibility === 'shared' ? (circleId ?? null) : null,
		mood: mood ?? null,
		place: place ?? null,
		photos: fields.photos.map((photo) => ({ ...photo, url: '', thumbnailUrl: '' })),
		photoPaths: fields.photos.map(({ path }) => path),
		tags: [],
		createdAt: writtenAt,
		updatedAt: writtenAt,
		version: write.version,
		isPending: write.status === 'pending',
		base: write.id,
	};
}

export const selectLocalEntries = createSelector(
	[(state: RootState) => state.outbox.writes, (state: RootState) => state.session.me?.user.id],
	(writes, userId = ''): LocalEntries => {
		const local = new Map<string, EntryView | null>();
		for (const stored of writes) {
			if (stored.status === 'refused') continue;
			const put = entryPut.read(stored);
			const deleted = entryDelete.read(stored);
			if (put) local.set(put.payload.id, viewOfWrite(put, userId));
			if (deleted) local.set(deleted.payload.id, null);
		}
		return local;
	},
);

const views = new WeakMap<Entry, EntryView>();

function viewOfEntry(entry: Entry): EntryView {
	const view = views.get(entry) ?? { ...entry, isPending: false, base: entry.version ?? null };
	views.set(entry, view);
	return view;
}

/** One entry as it should show. Null if this device deleted it. */
export function overEntry(
	fromServer: Entry | undefined,
	local: EntryView | null | undefined,
): EntryView | null | undefined {
	if (local === null || !fromServer) return local;
	const hasCaughtUp = (fromServer.version ?? 0) >= (local?.version ?? Infinity);
	if (!local || hasCaughtUp) return viewOfEntry(fromServer);
	const isSameAudience = local.visibility === fromServer.visibility;
	return isSameAudience
		? { ...local, createdAt: fromServer.createdAt, tags: fromServer.tags }
		: local;
}

function newestFirst(a: Entry, b: Entry): number {
	const [first, second] = [a.dayKey + a.createdAt, b.dayKey + b.createdAt];
	return first === second ? 0 : first < second ? 1 : -1;
}

/** A list of the server's with this device's writes laid over it, newest first. */
export function overEntries(
	fromServer: readonly Entry[],
	local: LocalEntries,
	belongs: (entry: Entry) => boolean,
): EntryView[] {
	const byId = new Map(fromServer.map((entry) => [entry.id, entry]));
	return [...new Set([...byId.keys(), ...local.keys()])]
		.flatMap((id) => overEntry(byId.get(id), local.get(id)) ?? [])
		.filter(belongs)
		.sort(newestFirst);
}

function withEntries(day: TimelineDay, entries: TimelineEntryView[]): TimelineDayView {
	const entryCounts = Object.fromEntries(Object.keys(day.entryCounts).map((id) => [id, 0]));
	for (const { authorId } of entries) entryCounts[authorId] = (entryCounts[authorId] ?? 0) + 1;
	return { ...day, entries, entryCounts };
}

export function overTimelineEntries(
	fromServer: readonly TimelineDay[],
	local: LocalEntries,
	circleId: string | null,
): readonly TimelineDayView[] {
	let days = fromServer;
	for (const [id, entry] of local) {
		const dayKey = entry && circleId && entry.circleId === circleId ? entry.dayKey : undefined;
		const isOther = (row: TimelineEntry): boolean => row.id !== id;
		days = days.map((day) =>
			day.dayKey === dayKey || day.entries.every(isOther)
				? day
				: withEntries(day, day.entries.filter(isOther)),
		);
		if (!entry || !dayKey) continue;
		const row: TimelineEntryView = {
			id,
			authorId: entry.authorId,
			excerpt: excerptOf(entry.text, LIMITS.excerpt),
			mood: entry.mood,
			photoCount: entry.photos.length,
			thumbnailUrl: entry.photos[0]?.path ?? null,
			isPending: entry.isPending,
		};
		days = withDay(days, dayKey, (day) =>
			withEntries(
				day,
				day.entries.every(isOther)
					? [row, ...day.entries]
					: day.entries.map((other) => (isOther(other) ? other : row)),
			),
		);
	}
	return days;
}
