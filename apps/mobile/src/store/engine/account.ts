import { changeKindField, type ChangeKind, type Me, type Route } from '@journal/core';
import { z } from 'zod';

import type { DeviceServices } from '@/services/device-services';
import { api, type Answer } from '@/store/api';
import { createAnswer } from '@/store/cache/answer';
import { createDiskCache } from '@/store/cache/disk-cache';
import { createSync } from '@/store/cache/sync';
import { keepRecentEntries } from '@/store/entries/keep-recent';
import { createKeptPhotos, type KeptPhotos } from '@/store/photos/kept-photos';
import type { AppStore } from '@/store/store';

import type { AccountContext } from './account-context';
import { SIGNED_OUT, toAppError } from './app-error';
import { createCall, type Call, type RequestParts, type UncheckedCall } from './call';
import { createDrafts, type Drafts } from './drafts';
import { createLive } from './live';
import { outboxClosed } from './outbox/outbox-slice';
import { createQueue, type Queue } from './outbox/queue';
import { createSender } from './outbox/sender';
import { openRecords, type Records } from './records';
import { createMeRefresher } from './session/profile';
import { preferenceSet, sessionChanged } from './session/session-slice';

export interface Credentials {
	readonly server: string;
	readonly userId: string;
	readonly token: string;
}

/** Everything that runs for one signed-in account on one server. */
export interface Account {
	readonly credentials: Credentials;
	readonly call: Call;
	readonly answer: Answer;
	readonly drafts: Drafts;
	readonly photos: KeptPhotos;
	readonly keepPhoto: KeptPhotos['keep'];
	readonly enqueue: Queue['add'];
	/** Removes a write from "Couldn't send". */
	discard(writeId: string): Promise<void>;
	/** Refetches these kinds, or everything. Resolves once `me` is fresh. */
	refresh(kinds?: readonly ChangeKind[]): Promise<void>;
	setPreference(name: string, value: unknown): Promise<void>;
	/** Reads the device's records, shows the account, and begins to sync. */
	open(me: Me): Promise<void>;
	/** The app is in front again, or the network has changed. */
	wake(): void;
	/** Stops all work. The queue and the drafts stay on the device. */
	close(): Promise<void>;
	/** After closing: removes all that the account has on the device. */
	erase(): Promise<void>;
}

export function recordsOf(services: DeviceServices, { server, userId }: Credentials): Records {
	return openRecords(services).folder(`${userId}@${server}`);
}

export function createAccount(
	services: DeviceServices,
	store: AppStore,
	credentials: Credentials,
	onExpired: () => void,
): Account {
	const records = recordsOf(services, credentials);
	const preferences = records.folder('preferences');
	const callServer = createCall(services, credentials.server, credentials.token);
	const stops: (() => void)[] = [];
	let isOpen = true;

	const dispatch: AccountContext['dispatch'] = (action) => isOpen && store.dispatch(action);

	function noteOffline(isOffline: boolean): void {
		if (!isOpen || store.getState().session.isOffline === isOffline) return;
		dispatch(sessionChanged({ isOffline }));
	}

	const call: UncheckedCall = async <R extends Route>(route: R, request: RequestParts) => {
		if (!isOpen) throw SIGNED_OUT;
		try {
			const result = await callServer(route, request);
			noteOffline(false);
			return result;
		} catch (thrown) {
			const error = toAppError(thrown);
			// A photo can fail on a connection that carries everything else.
			if (!request.upload) noteOffline(error.code === 'unreachable');
			if (error.code === 'signed_out' && isOpen) onExpired();
			throw error;
		}
	};

	const context: AccountContext = {
		services,
		userId: credentials.userId,
		records,
		call,
		dispatch,
		dispatchThunk: store.dispatch,
		getState: store.getState,
		isOpen: () => isOpen,
		reportStorageFailure: () => store.dispatch(sessionChanged({ hasStorageFailed: true })),
	};
	const drafts = createDrafts(context);
	const photos = createKeptPhotos(context);
	const queue = createQueue(context, drafts);
	const cache = createDiskCache(context);
	const sync = createSync(context, cache, queue, createMeRefresher(context, cache));
	const sender = createSender(context, queue, (kinds) => void sync.changed(kinds));
	const refresh: Account['refresh'] = (kinds = changeKindField.options) => sync.changed(kinds);
	const live = createLive(services, credentials, {
		onMessage(message) {
			if (message.type === 'changed') return void refresh(message.kinds);
			sender.retryNow();
			void refresh();
		},
		// Only the API's own 401 ends a session.
		onSignedOut: () => void refresh(['me']),
	});

	function wake(): void {
		if (!isOpen) return;
		live.connect();
		sender.retryNow();
		void refresh();
	}

	async function followOtherTab(writeId: string): Promise<void> {
		// The other tab sends its own writes. This one steps in only when it is next woken.
		const write = await queue.mirror(writeId);
		if (write?.status === 'sent') await refresh();
	}

	return {
		credentials,
		call,
		answer: createAnswer(context, cache, sync),
		drafts,
		photos,
		keepPhoto: photos.keep,
		refresh,
		wake,
		async enqueue(kind, payload, how) {
			const id = await queue.add(kind, payload, how).catch((error: unknown) => {
				throw toAppError(error);
			});
			sender.pump();
			return id;
		},
		discard: (writeId) => queue.remove([writeId]),
		async setPreference(name, value) {
			dispatch(preferenceSet({ name, value }));
			await preferences.set(name, value).catch(context.reportStorageFailure);
		},
		async open(me) {
			const { found } = await preferences.list(z.unknown());
			// The queue goes first: it removes the drafts that its writes have saved.
			const unreadableCount = (await queue.load()) + (await drafts.load());
			dispatch(
				sessionChanged({
					status: 'signed-in',
					server: credentials.server,
					me,
					expiredEmail: null,
					preferences: Object.fromEntries(found),
					unreadableCount,
				}),
			);
			wake();
			stops.push(
				keepRecentEntries(store),
				records.folder('outbox').watch((writeId) => void followOtherTab(writeId)),
			);
			void photos.sweep().catch(context.reportStorageFailure);
		},
		async close() {
			isOpen = false;
			[...stops, live.stop, sender.stop, sync.stop].forEach((stop) => stop());
			store.dispatch(outboxClosed());
			store.dispatch(api.util.resetApiState());
			await queue.drain();
			await drafts.flush();
			await Promise.all([cache.clear(), photos.removeSeen()]).catch(
				context.reportStorageFailure,
			);
		},
		async erase() {
			await drafts.drop();
			await photos.removeAll();
			await records.remove(await records.names());
		},
	};
}
