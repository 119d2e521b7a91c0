import type { Account } from '@/store/account';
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

/** New entries start at version 1, or after a restore all at one higher version. An edit jumps past it. */
function firstVersionOf(entries: readonly ShownEntry[]): number {
	const [lowest = 1, next] = entries
		.flatMap(({ version }) => version ?? [])
		.sort((a, b) => a - b);
	return lowest === next ? lowest : 1;
}

export function planUndo(state: RootState, { drafts }: Account, { secret }: ImportRun): UndoPlan {
	const { entries = [], refused = [] } =
		selectRunStates(state).find(({ run }) => run.secret === secret) ?? {};
	const { openCircleId } = selectCouple(state);
	const touched = new Set([
		...[...selectReplies(state).values()].map(({ to }) => to),
		...state.outbox.writes.filter(({ id }) => !isBackground(id)).map(entryIdOf),
	]);
	const firstVersion = firstVersionOf(entries);
	const removed = entries.filter(
		(entry) =>
			!touched.has(entry.id) &&
			!drafts.hasEditOf(entry.id) &&
			// The check in an id does not see one photo put in place of another.
			(entry.photos.length === 0 || (entry.version ?? 0) <= firstVersion) &&
			entry.ciphertext === undefined &&
			(entry.circleId === null || entry.circleId === openCircleId) &&
			isAsImported(secret, entry),
	);
	const refusedIds = refused.map(({ id }) => id).filter((id) => !drafts.hasEditOf(id));
	return { removed, keptCount: entries.length - removed.length, refusedIds };
}

/** The server keeps an entry that is edited or replied to before its deletion arrives. */
export async function removeUntouched(
	account: Account,
	entries: readonly ShownEntry[],
): Promise<void> {
	const deletions = entries.map((entry) => ({
		payload: { id: entry.id, onlyIfUnchanged: true },
		base: editable(entry).base,
		before: contentOf(entry),
	}));
	await account.enqueueMany(entryDelete, deletions);
}

/** Deletes what the import brought and nobody has touched since. It is safe to repeat. */
export async function undoImport(runtime: Runtime, run: ImportRun): Promise<void> {
	const account = runtime.account();
	const { removed, refusedIds } = planUndo(runtime.store.getState(), account, run);
	for (const group of inGroups(removed)) {
		await removeUntouched(account, group);
		await letScreenDraw(runtime.services.clock);
	}
	await account.discardMany(refusedIds);
	if (runtime.account() === account) await saveRun(runtime, { ...run, status: 'undone' });
}
