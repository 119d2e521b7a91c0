import { LEFT_CIRCLE, ROUTES, type SyncPage } from '@journal/core';

import type { Cancel } from '@/services/device-services';
import type { AccountContext } from '@/store/engine/account-context';
import { toAppError } from '@/store/engine/app-error';
import { backoffMs } from '@/store/engine/backoff';
import type { Queue } from '@/store/engine/outbox/queue';
import { createProfile } from '@/store/engine/session/profile';
import { createTurns } from '@/utils/in-turn';

import { copyChanged } from './copy-slice';
import { createMonths } from './months';
import { createStoredCopy, START, type Position } from './stored-copy';

/** Older months are read this long after the recent ones, so that the first screen comes first. */
const OLDER_AFTER_MS = 100;

/** The device's copy of the journal, kept up to date by `GET /sync`. */
export interface Copy {
	/** Resolves once the recent months are in the store. The rest follow by themselves. */
	load(): Promise<void>;
	/** Resolves once a sync that began after this call has ended. A failed one is tried again. */
	sync(): Promise<void>;
	/** Syncs after `ms` at the latest, so that several reasons to sync cost one request. */
	syncWithin(ms: number): void;
	/** Resolves once nothing more will be stored. */
	stop(): Promise<void>;
}

export function createCopy(context: AccountContext, queue: Queue): Copy {
	const { call, dispatch, getState } = context;
	const { clock, random } = context.services;
	const months = createMonths();
	const stored = createStoredCopy(context, months);
	const profile = createProfile(context);
	const inTurn = createTurns();
	let position = START;
	let saving = Promise.resolve();
	let waiting: Promise<void> | undefined;
	let timer: { at: number; cancel: Cancel } | undefined;
	let failures = 0;

	function show(): void {
		const isWhole = position.isWhole && !position.isDamaged;
		dispatch(copyChanged({ tables: months.tables(), isWhole }));
	}

	/** The next page is asked for while this one is stored, and taken in only after that. */
	async function takeIn(page: SyncPage): Promise<void> {
		await saving;
		if (!context.isOpen()) return;
		const isWhole = position.isWhole || !page.hasMore;
		if (page.nextCursor === position.cursor && isWhole === position.isWhole) return;
		for (const item of page.items) {
			if (item.kind === LEFT_CIRCLE) months.dropCircle(item.id);
			if (item.kind === 'me') profile.show(item.record);
			else months.put(item);
		}
		position = { ...position, cursor: page.nextCursor, isWhole };
		show();
		saving = save(position);
	}

	async function save(reached: Position): Promise<void> {
		try {
			await profile.save();
			await stored.save(reached);
		} catch (error) {
			context.reportStorageFailure(error);
		}
	}

	async function followFeed(): Promise<void> {
		for (let hasMore = true; hasMore && context.isOpen();) {
			const page = await call(ROUTES.sync, { query: { cursor: position.cursor } });
			await takeIn(page);
			hasMore = page.hasMore;
		}
		await saving;
	}

	async function catchUp(): Promise<void> {
		const sent = getState().outbox.writes.filter(({ status }) => status === 'sent');
		const isCursorLost = await followFeed().then(
			() => false,
			(error: unknown) => {
				if (['rewound', 'invalid'].includes(toAppError(error).code)) return true;
				throw error;
			},
		);
		// What the device holds stays meanwhile: a record goes only when the server says so.
		if (isCursorLost || position.isDamaged) {
			position = START;
			await followFeed();
		}
		// The copy now holds what these writes did.
		if (sent.length > 0 && context.isOpen()) await queue.remove(sent.map(({ id }) => id));
		await profile.tellZone();
	}

	function sync(): Promise<void> {
		return (waiting ??= inTurn(async () => {
			waiting = undefined;
			timer?.cancel();
			timer = undefined;
			try {
				await catchUp();
				failures = 0;
				const { error, isCatchingUp } = getState().copy;
				if (error || isCatchingUp)
					dispatch(copyChanged({ error: null, isCatchingUp: false }));
			} catch (thrown) {
				const error = toAppError(thrown);
				dispatch(copyChanged({ error, isCatchingUp: false }));
				syncWithin(error.retryAfterMs ?? backoffMs(++failures, random));
			}
		}));
	}

	function syncWithin(ms: number): void {
		const at = clock.now() + ms;
		if (!context.isOpen() || (timer && timer.at <= at)) return;
		timer?.cancel();
		timer = { at, cancel: clock.after(ms, () => void sync()) };
	}

	return {
		sync,
		syncWithin,
		load() {
			const recent = inTurn(() => stored.loadRecent().then(show));
			void inTurn(async () => {
				if (stored.hasOlder())
					await new Promise<void>((go) => clock.after(OLDER_AFTER_MS, go));
				position = await stored.loadOlder();
				show();
			});
			return recent.catch(context.reportStorageFailure);
		},
		async stop() {
			timer?.cancel();
			await saving;
		},
	};
}
