import { compareText, type RecordOf } from '@journal/core';

import type { Cancel } from '@/services/device-services';
import type { Account } from '@/store/account';
import type { AccountContext } from '@/store/engine/account-context';
import { isBackground, type StoredWrite } from '@/store/engine/outbox/stored-write';
import { keptFileOf } from '@/store/engine/photo-names';
import { entryDelete } from '@/store/entries/entry-delete';
import { entryPut } from '@/store/entries/entry-put';
import { selectRefusedInBulk } from '@/store/review/piles';
import type { AppStore, RootState } from '@/store/store';

import { isAsImported, markIn, marksOf, stemIn } from './import-ids';
import { entryIdOf, selectRuns } from './import-runs';
import { planUndo, removeUntouched } from './undo-import';

type Entry = RecordOf<'entry'>;

/** The secret of this device's import that made a write, if one did. */
function secretsIn(state: RootState): (write: StoredWrite) => string | undefined {
	const byMark = new Map(
		selectRuns(state).flatMap(({ secret }) => marksOf(secret).map((mark) => [mark, secret])),
	);
	return (write) => (isBackground(write.id) ? byMark.get(markIn(entryIdOf(write))) : undefined);
}

/** A shared entry before a private one, then the one with more photos. Every device agrees. */
function isBetter(one: Entry, other: Entry): boolean {
	const shared = Number(one.circleId !== null) - Number(other.circleId !== null);
	const photos = one.photoPaths.length - other.photoPaths.length;
	return (shared || photos || compareText(other.id, one.id)) > 0;
}

interface Twins {
	/** For each stem, the server's entry that stays. */
	readonly kept: ReadonlyMap<string, Entry>;
	/** The other entries with those stems, which two imports at once have brought. */
	readonly spareIds: ReadonlySet<string>;
}

function twinsIn(state: RootState): Twins {
	// What is being deleted or undone, or has only come back with a restore, is no reason to drop its twin.
	const unsure = new Set([
		...state.outbox.writes.filter(({ kind }) => kind === entryDelete.name).map(entryIdOf),
		...state.copy.differences.map(({ id }) => id),
	]);
	const undone = selectRuns(state).flatMap(({ status, secret }) =>
		status === 'undone' ? marksOf(secret) : [],
	);
	const kept = new Map<string, Entry>();
	const spareIds = new Set<string>();
	for (const entry of state.copy.tables.entry?.values() ?? []) {
		if (entry.authorId !== state.session.me?.user.id || unsure.has(entry.id)) continue;
		if (undone.includes(markIn(entry.id))) continue;
		const twin = kept.get(stemIn(entry.id));
		const isKept = !twin || isBetter(entry, twin);
		if (isKept) kept.set(stemIn(entry.id), entry);
		if (twin) spareIds.add(isKept ? twin.id : entry.id);
	}
	return { kept, spareIds };
}

/** The waiting and refused writes of entries that another import has brought meanwhile. */
function overtaken(state: RootState, { kept }: Twins): string[] {
	const secretOf = secretsIn(state);
	return state.outbox.writes.flatMap((write) => {
		const secret = write.status !== 'sent' && secretOf(write);
		const put = secret && entryPut.read(write);
		if (!put) return [];
		const twin = kept.get(stemIn(put.payload.id))?.id;
		if (!twin || (twin === put.payload.id && write.status === 'pending')) return [];
		return isAsImported(secret, put.payload) ? write.id : [];
	});
}

/** The device's files of the photos that the server has taken from an import. */
function sentFiles(state: RootState): string[] {
	const secretOf = secretsIn(state);
	return state.outbox.writes
		.filter((write) => write.status === 'sent' && secretOf(write))
		.flatMap((write) => Object.keys(write.notes).flatMap((path) => keptFileOf(path) ?? []));
}

/**
 * Looks after an import's writes once it has queued them. The app pulls before it sends, so what
 * a sync has made needless is dropped in time. Thousands of photos do not wait for the next sweep.
 */
export function watchImports(context: AccountContext, store: AppStore, account: Account): Cancel {
	let last = store.getState();
	let refusedCount = 0;

	async function removeFiles(files: readonly string[]): Promise<void> {
		const drafts = await account.drafts.everyOne();
		const edits = store.getState().outbox.writes.filter(({ id }) => !isBackground(id));
		const mentions = JSON.stringify([drafts, edits]);
		const spare = files.filter((file) => !mentions.includes(file));
		await Promise.all(spare.map(context.services.photoFiles.remove));
	}

	/** Each device takes back only what its own imports brought. */
	async function dropTwins(state: RootState): Promise<void> {
		const twins = twinsIn(state);
		const writeIds = overtaken(state, twins).filter((id) => !account.drafts.hasEditOf(id));
		const spare = (twins.spareIds.size > 0 ? selectRuns(state) : [])
			.flatMap((run) => planUndo(state, account, run).removed)
			.filter(({ id }) => twins.spareIds.has(id));
		if (writeIds.length > 0) await account.discardMany(writeIds);
		if (spare.length > 0) await removeUntouched(account, spare);
	}

	return store.subscribe(() => {
		const [before, state] = [last, store.getState()];
		last = state;
		if (selectRuns(state).length === 0) return;
		const hasNewRefusal = selectRefusedInBulk(state).length > refusedCount;
		refusedCount = selectRefusedInBulk(state).length;
		if (hasNewRefusal || state.copy.tables.entry !== before.copy.tables.entry)
			void dropTwins(state).catch(context.reportStorageFailure);
		if (state.outbox.writes.length < before.outbox.writes.length) {
			const stillShown = new Set(sentFiles(state));
			const files = sentFiles(before).filter((file) => !stillShown.has(file));
			if (files.length > 0) void removeFiles(files).catch(context.reportStorageFailure);
		}
	});
}
