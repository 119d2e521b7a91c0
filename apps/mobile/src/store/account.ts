import { isSame, type Me, type Route } from '@journal/core';
import { z } from 'zod';

import type { DeviceServices } from '@/services/device-services';
import { log } from '@/utils/log';

import type { AccountContext } from './engine/account-context';
import { recordsOf, type Credentials } from './engine/account-id';
import { SIGNED_OUT, toAppError, toOnlineOnlyError, type AppError } from './engine/app-error';
import { createCall, type Call, type RequestParts, type UncheckedCall } from './engine/call';
import { createCopy, type Copy } from './engine/copy/copy';
import { copyChanged, EMPTY_COPY } from './engine/copy/copy-slice';
import { AFTER_WRITE_MS, GATHER_MS, selectGatherMs } from './engine/copy/sync-delay';
import { waitForCopy } from './engine/copy/wait-for-copy';
import { createDrafts, type Drafts } from './engine/drafts';
import { createKeys, type Keys } from './engine/keys';
import { createLive } from './engine/live';
import { outboxClosed } from './engine/outbox/outbox-slice';
import { createQueue, type Queue } from './engine/outbox/queue';
import { createSender, type Sender } from './engine/outbox/sender';
import { writeFolderOf } from './engine/outbox/write-folder';
import { eraseRecords } from './engine/session/erase-records';
import { preferenceSet, sessionChanged } from './engine/session/session-slice';
import { watchImports } from './import/watch-imports';
import { createKeptPhotos, type KeptPhotos } from './photos/kept-photos';
import { sweepWithCopy } from './photos/sweep-photos';
import { upgradeNoteDrafts } from './replies/upgrade-notes';
import { sealPlainEntries } from './sealing/seal-plain-entries';
import type { AppStore } from './store';

/** Everything that runs for one signed-in account on one server. */
export interface Account {
	readonly credentials: Credentials;
	readonly call: Call;
	/** A write that is never queued. Resolves once the copy shows what it did. */
	readonly sendNow: Call;
	readonly drafts: Drafts;
	readonly keys: Keys;
	readonly photos: KeptPhotos;
	readonly enqueue: Queue['add'];
	/** For an import and its undoing. Other writes overtake these, but wait while they are stored. */
	readonly enqueueMany: Queue['addMany'];
	/** Removes a write from "Couldn't send". */
	discard(writeId: string): Promise<void>;
	readonly discardMany: Queue['remove'];
	/** Sends a write under "Couldn't send" again, as it is. */
	retry(writeId: string): Promise<void>;
	readonly retryMany: Queue['retry'];
	/** Resolves once the copy has caught up with the server, or failed to. */
	sync(): Promise<void>;
	readonly hasHeardOf: Copy['hasHeardOf'];
	/** The person has seen what was put back after a restore. */
	markReportSeen(): Promise<void>;
	setPreference(name: string, value: unknown): Promise<void>;
	/** Reads the device's records, shows the account, and begins to sync. */
	open(me: Me): Promise<void>;
	/** The app is in front again, or the network has changed. */
	wake(): void;
	/** Stops all work, and erases nothing. */
	close(): Promise<void>;
	/** After closing: removes the copy of what the server has. The queue and the drafts stay. */
	clearCopy(): Promise<void>;
	/** After closing: removes all that the account has on the device. */
	erase(): Promise<void>;
}

export function createAccount(
	services: DeviceServices,
	store: AppStore,
	credentials: Credentials,
	onEnded: (error: AppError) => void,
): Account {
	const records = recordsOf(services, credentials);
	const preferences = records.folder('preferences');
	const callServer = createCall(services, credentials.server, credentials.token);
	const stops: (() => void)[] = [];
	let isOpen = true;

	const dispatch: AccountContext['dispatch'] = (action) => isOpen && store.dispatch(action);

	function setOffline(isOffline: boolean): void {
		if (!isOpen || store.getState().session.isOffline === isOffline) return;
		dispatch(sessionChanged({ isOffline }));
	}

	const call: UncheckedCall = async <R extends Route>(route: R, request: RequestParts) => {
		if (!isOpen) throw SIGNED_OUT;
		try {
			const result = await callServer(route, request);
			setOffline(false);
			return result;
		} catch (thrown) {
			const error = toAppError(thrown);
			// A photo can fail on a connection that carries everything else.
			if (!request.upload) setOffline(error.code === 'unreachable');
			if (error.status === 401 && isOpen) onEnded(error);
			throw error;
		}
	};

	const keys = createKeys(services, credentials, (held) => {
		const known = held.map(({ id, isSaved }) => ({ id, isSaved }));
		if (!isSame(known, store.getState().session.keys))
			dispatch(sessionChanged({ keys: known }));
	});

	const context: AccountContext = {
		services,
		userId: credentials.userId,
		records,
		keys,
		call,
		dispatch,
		getState: store.getState,
		isOpen: () => isOpen,
		reportStorageFailure(cause) {
			log.error('storage', 'Could not store', cause);
			store.dispatch(sessionChanged({ hasStorageFailed: true }));
		},
	};
	const drafts = createDrafts(context);
	const photos = createKeptPhotos(context);
	const queue = createQueue(context, drafts);
	const copy = createCopy(context, queue, () => sender.pump());
	const sender: Sender = createSender(context, queue, copy, () =>
		copy.syncWithin(selectGatherMs(store.getState()) ?? AFTER_WRITE_MS),
	);
	const live = createLive(services, credentials, {
		onMessage({ type }) {
			const waitMs = selectGatherMs(store.getState());
			if (type === 'changed' && waitMs) return copy.syncWithin(waitMs);
			if (type === 'ready') sender.retryNow();
			void copy.sync();
		},
		onClose(isSignedOut) {
			copy.fallBehind();
			// Only the API's own 401 ends a session.
			if (isSignedOut || store.getState().copy.isCatchingUp) void copy.sync();
		},
	});

	/** The socket reports no change from before it opened, so the sync follows its opening. */
	function wake(): void {
		if (!isOpen) return;
		dispatch(copyChanged({ isCatchingUp: true }));
		copy.fallBehind();
		copy.syncWithin(GATHER_MS);
		live.connect();
		void keys.all().catch(context.reportStorageFailure);
		sender.retryNow();
	}

	async function followOtherTab(writeId: string): Promise<void> {
		// The other tab sends its own writes. This one steps in only when it is next woken.
		const write = await queue.mirror(writeId);
		if (write?.status === 'sent') copy.syncWithin(AFTER_WRITE_MS);
	}

	async function thenSend<Result>(queueing: Promise<Result>): Promise<Result> {
		const result = await queueing.catch((error: unknown) => Promise.reject(toAppError(error)));
		sender.pump();
		return result;
	}

	function countUnreadable(count: number): void {
		const unreadableCount = store.getState().session.unreadableCount + count;
		if (count > 0) dispatch(sessionChanged({ unreadableCount }));
	}

	async function clearCopy(): Promise<void> {
		const months = records.copyFolder();
		await Promise.all([months.names().then(months.remove), photos.removeSeen()]);
	}

	const account: Account = {
		credentials,
		call,
		async sendNow(route, request) {
			try {
				const result = await call(route, request);
				await copy.sync();
				return result;
			} catch (error) {
				// A refusal means that the screen was behind, and a lost reply may hide a success.
				void copy.sync();
				throw toOnlineOnlyError(error);
			}
		},
		drafts,
		keys,
		photos,
		sync: copy.sync,
		hasHeardOf: copy.hasHeardOf,
		markReportSeen: copy.markReportSeen,
		clearCopy,
		wake,
		enqueue: (kind, payload, how) => thenSend(queue.add(kind, payload, how)),
		enqueueMany: (kind, changes) => thenSend(queue.addMany(kind, changes)),
		discardMany: queue.remove,
		discard: (writeId) => queue.remove([writeId]),
		retry: (writeId) => thenSend(queue.retry([writeId])),
		retryMany: (writeIds) => thenSend(queue.retry(writeIds)),
		async setPreference(name, value) {
			dispatch(preferenceSet({ name, value }));
			await preferences.set(name, value).catch(context.reportStorageFailure);
		},
		async open(me) {
			const queued = queue.load();
			const queuedInBackground = queued.then(queue.loadBackground);
			const recentMonths = copy.load(queuedInBackground);
			const { found } = await preferences.list(z.unknown());
			// The queue goes first: it removes the drafts that its writes have saved.
			const unreadableCount = (await queued) + (await drafts.load());
			await upgradeNoteDrafts(drafts, () => store.getState().session.hasStorageFailed);
			await waitForCopy(context, recentMonths);
			dispatch(
				sessionChanged({
					status: 'signed-in',
					server: credentials.server,
					me,
					preferences: Object.fromEntries(found),
					unreadableCount,
				}),
			);
			queuedInBackground.then(countUnreadable, context.reportStorageFailure);
			wake();
			if (!store.getState().copy.tables.notices) void copy.sync();
			stops.push(
				sweepWithCopy(
					store,
					(paths) => void photos.sweep(paths).catch(context.reportStorageFailure),
				),
				sealPlainEntries(context, store),
				watchImports(context, store, account),
				drafts.followOtherTabs(),
				writeFolderOf(records, 'outbox').watch((writeId) => void followOtherTab(writeId)),
			);
			// Format 1 kept replies of the server here.
			const cache = records.folder('cache');
			void cache.names().then(cache.remove).catch(context.reportStorageFailure);
		},
		async close() {
			isOpen = false;
			[...stops, live.stop, sender.stop].forEach((stop) => stop());
			store.dispatch(outboxClosed());
			store.dispatch(copyChanged(EMPTY_COPY));
			await queue.drain();
			await drafts.flush();
			await copy.stop();
		},
		async erase() {
			await drafts.drop();
			await photos.removeAll();
			await clearCopy();
			await eraseRecords(records);
			await keys.erase();
		},
	};
	return account;
}
