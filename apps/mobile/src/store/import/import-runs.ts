import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';

import { isBackground, type StoredWrite } from '@/store/engine/outbox/stored-write';
import { entryDelete } from '@/store/entries/entry-delete';
import { entryItem } from '@/store/entries/entry-put';
import { selectEveryEntry, type ShownEntry } from '@/store/entries/entry-selectors';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';

import { markIn, marksOf } from './import-ids';
import { tallySchema } from './tally';

const PREFERENCE = 'import-';

const importRunSchema = z.object({
	/** It never leaves the device. The ids of the run's entries are made from it. */
	secret: z.string(),
	fileName: z.string(),
	fingerprint: z.string(),
	startedAt: z.number(),
	/** The circle that was chosen, or null for Just for me. */
	audience: z.string().nullable(),
	status: z.enum(['unfinished', 'finished', 'undone']),
	/** Why it stopped by itself. */
	failure: z.string().optional(),
	total: z.number(),
	alreadyCount: z.number(),
	/** What the preview knew would be left out. */
	leftOut: tallySchema,
	/** The photos that then turned out to be damaged. */
	failed: tallySchema,
});

/** One import, as this device remembers it. Its entries are found by their ids. */
export type ImportRun = z.infer<typeof importRunSchema>;

export function saveRun(runtime: Runtime, run: ImportRun): Promise<void> {
	return runtime.account().setPreference(PREFERENCE + run.secret, run);
}

/** Newest first. */
export const selectRuns = createSelector(
	[(state: RootState) => state.session.preferences],
	(preferences) =>
		Object.entries(preferences)
			.filter(([name]) => name.startsWith(PREFERENCE))
			.flatMap(([, value]) => importRunSchema.safeParse(value).data ?? [])
			.sort((one, other) => other.startedAt - one.startedAt),
);

export const entryIdOf = ({ item }: StoredWrite): string => item.slice(entryItem('').length);

/** Where an import stands now. */
export interface RunState {
	readonly run: ImportRun;
	/** Those of its entries that are in the journal. */
	readonly entries: readonly ShownEntry[];
	/** Its entries and deletions that the server has yet to take. */
	readonly pendingCount: number;
	/** The writes of its entries that the server refused. */
	readonly refused: readonly StoredWrite[];
}

export const selectRunStates = createSelector(
	[selectRuns, selectEveryEntry, (state: RootState) => state.outbox.writes],
	(runs, entries, writes): RunState[] =>
		runs.map((run) => {
			const marks = marksOf(run.secret);
			const isIts = (id: string): boolean => marks.includes(markIn(id));
			const own = writes.filter((write) => isBackground(write.id) && isIts(entryIdOf(write)));
			const present = [...entries.values()].filter(({ id }) => isIts(id));
			// A kill can come between the last entry and the note that it was the last.
			const isDone = run.status === 'unfinished' && present.length >= run.total;
			return {
				run: isDone ? { ...run, status: 'finished' } : run,
				entries: present,
				pendingCount: own.filter(({ status }) => status === 'pending').length,
				refused: own.filter(
					({ status, kind }) => status === 'refused' && kind !== entryDelete.name,
				),
			};
		}),
);
