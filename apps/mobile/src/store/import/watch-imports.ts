import type { Cancel } from '@/services/device-services';
import type { Account } from '@/store/account';
import type { AccountContext } from '@/store/engine/account-context';
import { isBackground, type StoredWrite } from '@/store/engine/outbox/stored-write';
import { keptFileOf } from '@/store/engine/photo-names';
import { entryDelete } from '@/store/entries/entry-delete';
import { entryPut } from '@/store/entries/entry-put';
import type { AppStore, RootState } from '@/store/store';

import { isAsImported, markIn, marksOf, stemIn } from './import-ids';
import { entryIdOf, selectRuns } from './import-runs';

type Parts = Pick<Account, 'discardMany' | 'drafts'>;

/** The secret of this device's import that made a write, if one did. */
function secretsIn(state: RootState): (write: StoredWrite) => string | undefined {
	const byMark = new Map(
		selectRuns(state).flatMap(({ secret }) => marksOf(secret).map((mark) => [mark, secret])),
	);
	return (write) => (isBackground(write.id) ? byMark.get(markIn(entryIdOf(write))) : undefined);
}

/** Waiting entries that another device has imported meanwhile, and undos that a reply has met. */
function overtaken(state: RootState): string[] {
	const secretOf = secretsIn(state);
	const waiting = state.outbox.writes.filter((one) => one.status !== 'sent' && secretOf(one));
	if (waiting.length === 0) return [];
	const { entry, reply } = state.copy.tables;
	const deleted = new Set(
		state.outbox.writes.filter(({ kind }) => kind === entryDelete.name).map(entryIdOf),
	);
	const there = [...(entry?.values() ?? [])].filter(
		({ id, authorId }) => authorId === state.session.me?.user.id && !deleted.has(id),
	);
	const idByStem = new Map(there.map(({ id }) => [stemIn(id), id]));
	const repliedTo = new Set([...(reply?.values() ?? [])].map(({ to }) => to));
	return waiting
		.filter((write) => {
			const id = entryIdOf(write);
			if (write.kind === entryDelete.name) return repliedTo.has(id);
			const twin = idByStem.get(stemIn(id));
			if (twin === undefined || (twin === id && write.status === 'pending')) return false;
			const put = entryPut.read(write);
			return put && isAsImported(secretOf(write) ?? '', put.payload);
		})
		.map(({ id }) => id);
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
export function watchImports(context: AccountContext, store: AppStore, parts: Parts): Cancel {
	let last = store.getState();

	async function removeFiles(files: readonly string[]): Promise<void> {
		const drafts = await parts.drafts.everyOne();
		const edits = store.getState().outbox.writes.filter(({ id }) => !isBackground(id));
		const mentions = JSON.stringify([drafts, edits]);
		const spare = files.filter((file) => !mentions.includes(file));
		await Promise.all(spare.map(context.services.photoFiles.remove));
	}

	return store.subscribe(() => {
		const [before, state] = [last, store.getState()];
		last = state;
		if (selectRuns(state).length === 0) return;
		if (state.copy.tables !== before.copy.tables) {
			const ids = overtaken(state);
			if (ids.length > 0) void parts.discardMany(ids).catch(context.reportStorageFailure);
		}
		if (state.outbox.writes.length < before.outbox.writes.length) {
			const stillShown = new Set(sentFiles(state));
			const files = sentFiles(before).filter((file) => !stillShown.has(file));
			if (files.length > 0) void removeFiles(files).catch(context.reportStorageFailure);
		}
	});
}
