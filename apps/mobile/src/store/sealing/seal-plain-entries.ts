import { ROUTES, type RecordOf } from '@journal/core';

import type { Cancel } from '@/services/device-services';
import type { AccountContext } from '@/store/engine/account-context';
import { isOwnFault, isRefusal, toAppError } from '@/store/engine/app-error';
import { backoffMs } from '@/store/engine/backoff';
import type { Uploads } from '@/store/engine/outbox/stored-write';
import { sessionChanged } from '@/store/engine/session/session-slice';
import { entryItem } from '@/store/entries/entry-put';
import { withPhotos } from '@/store/photos/upload-photos';
import type { AppStore } from '@/store/store';

import { putSealed } from './put-sealed';
import { selectPlainEntries, versionKey } from './sealing-selectors';

/** Between two entries, so that the person's own writing is not kept waiting. */
const PAUSE_MS = 50;

/**
 * Seals plain private entries one by one, while the device has a key whose code was saved. It keeps
 * no list: whatever is still plain after a kill is found again in the copy.
 */
export function sealPlainEntries(account: AccountContext, store: AppStore): Cancel {
	const { call, services } = account;
	/** Versions that are sealed already, or that cannot be until they change or the app restarts. */
	const passed = new Set<string>();
	/** Entries that are tried again after the others, so that one bad photo holds back no more. */
	const deferred = new Set<string>();
	/** The photos that have been uploaded for each entry. */
	const uploads = new Map<string, Uploads>();
	let failures = 0;
	let cancel: Cancel | undefined;

	/** It seals what the server has now, so it can never put an older text over a newer one. */
	async function sealOne(id: string): Promise<void> {
		const entry = await call(ROUTES.getEntry, { params: { id } });
		if (entry.isSealed || entry.visibility !== 'private') return;
		const context = {
			account,
			call,
			uploads: uploads.get(id) ?? {},
			saveUploads: async (done: Uploads) => void uploads.set(id, done),
			reportProgress: () => undefined,
		};
		await withPhotos({ id, photos: entry.photos, isSealed: true }, context, (photos) =>
			putSealed(
				id,
				{ ...entry, photos, sealedFrom: entry.version },
				{ baseVersion: entry.version },
				context,
			),
		);
	}

	function next(): RecordOf<'entry'> | undefined {
		const state = store.getState();
		const { session, copy, outbox } = state;
		const isCalm = copy.isWhole && !copy.isCatchingUp && !session.isOffline;
		if (!isCalm || !session.keys.some(({ isSaved }) => isSaved)) return undefined;
		const isDue = (entry: RecordOf<'entry'>): boolean =>
			!passed.has(versionKey(entry)) &&
			!copy.differences.some(({ id }) => id === entry.id) &&
			!outbox.writes.some(
				({ item, status }) => item === entryItem(entry.id) && status !== 'refused',
			);
		const plain = selectPlainEntries(state);
		const entry = plain.find((one) => !deferred.has(one.id) && isDue(one));
		if (entry) return entry;
		deferred.clear();
		return plain.find(isDue);
	}

	/** Resolves to how long to wait before the next. */
	async function step(): Promise<number> {
		const entry = next();
		if (!entry) return 0;
		try {
			await sealOne(entry.id);
		} catch (thrown) {
			const error = toAppError(thrown);
			if (!isRefusal(error) && !isOwnFault(error)) {
				deferred.add(entry.id);
				return error.retryAfterMs ?? backoffMs(++failures, services.random);
			}
			// Otherwise it was changed or deleted meanwhile, which the next sync will show.
			if (error.code !== 'stale' && error.code !== 'not_found') {
				const { sealingFaults } = store.getState().session;
				const faults = { ...sealingFaults, [versionKey(entry)]: error.message };
				account.dispatch(sessionChanged({ sealingFaults: faults }));
			}
		}
		passed.add(versionKey(entry));
		uploads.delete(entry.id);
		failures = 0;
		return PAUSE_MS;
	}

	function goOn(afterMs = PAUSE_MS): void {
		if (cancel || !account.isOpen() || !next()) return;
		cancel = services.clock.after(afterMs, async () => {
			const wait = await step();
			cancel = undefined;
			goOn(wait);
		});
	}

	const unsubscribe = store.subscribe(() => goOn());
	return () => {
		unsubscribe();
		cancel?.();
	};
}
