import { selectCouple } from '@/store/circles/couple';
import { letScreenDraw } from '@/store/engine/let-screen-draw';
import { isBackground } from '@/store/engine/outbox/stored-write';
import { editable } from '@/store/engine/outbox/write-kind';
import { contentOf } from '@/store/entries/entry-content';
import { entryDelete } from '@/store/entries/entry-delete';
import type { ShownEntry } from '@/store/entries/entry-selectors';
import { selectReplies } from '@/store/replies/reply-selectors';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';

import { isAsImported } from './import-ids';
import { entryIdOf, saveRun, selectRunStates, type ImportRun } from './import-runs';
import { inGroups } from './pacing';

export interface UndoPlan {
	readonly removed: readonly ShownEntry[];
	/** Entries that were edited or replied to, are locked here, or are in a circle that has closed. */
	readonly keptCount: number;
	/** Writes of its entries that the server refused. */
	readonly refusedIds: readonly string[];
}

export function planUndo(state: RootState, { secret }: ImportRun): UndoPlan {
	const { entries = [], refused = [] } =
		selectRunStates(state).find(({ run }) => run.secret === secret) ?? {};
	const { openCircleId } = selectCouple(state);
	const touched = new Set([
		...[...selectReplies(state).values()].map(({ to }) => to),
		...state.outbox.writes.filter(({ id }) => !isBackground(id)).map(entryIdOf),
	]);
	const firstVersion = entries.reduce(
		(min, { version = min }) => Math.min(min, version),
		Infinity,
	);
	const removed = entries.filter(
		(entry) =>
			!touched.has(entry.id) &&
			// The check in an id does not see one photo put in place of another.
			(entry.photos.length === 0 || (entry.version ?? 0) <= firstVersion) &&
			entry.ciphertext === undefined &&
			(entry.circleId === null || entry.circleId === openCircleId) &&
			isAsImported(secret, entry),
	);
	const refusedIds = refused.map(({ id }) => id);
	return { removed, keptCount: entries.length - removed.length, refusedIds };
}

/** Deletes what the import brought and nobody has touched since. It is safe to repeat. */
export async function undoImport(runtime: Runtime, run: ImportRun): Promise<void> {
	const account = runtime.account();
	const { removed, refusedIds } = planUndo(runtime.store.getState(), run);
	for (const group of inGroups(removed)) {
		const deletions = group.map((entry) => ({
			payload: { id: entry.id },
			base: editable(entry).base,
			before: contentOf(entry),
		}));
		await account.enqueueMany(entryDelete, deletions);
		await letScreenDraw(runtime.services.clock);
	}
	await account.discardMany(refusedIds);
	if (runtime.account() === account) await saveRun(runtime, { ...run, status: 'undone' });
}
