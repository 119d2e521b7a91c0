import { isRecordKind, ROUTES, type SyncItem, type SyncPage } from '@journal/core';

import type { AccountContext } from '@/store/engine/account-context';
import { isOwnFault, toAppError, UPDATE_NEEDED, type AppError } from '@/store/engine/app-error';
import { createOpener, readableOver } from '@/store/engine/copy/opener';
import { createHealing } from '@/store/engine/healing/healing';
import type { Queue } from '@/store/engine/outbox/queue';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import { createProfile } from '@/store/engine/session/profile';

import { copyChanged } from './copy-slice';
import { askAhead, cursorToFollow, type Ahead } from './feed-requests';
import { fileItem } from './file-item';
import { createMonths, keyOf, UNSHOWN } from './months';
import { createSentWrites } from './sent-writes';
import { createStoredCopy, START, type Position } from './stored-copy';
import { createSyncSchedule, type SyncSchedule } from './sync-schedule';

/** The device's copy of the journal, kept up to date by `GET /sync`. */
export interface Copy extends Pick<SyncSchedule, 'sync' | 'syncWithin'> {
	/**
	 * Resolves once the recent months are in the store. The rest follow by themselves. No sync begins
	 * before the queue is read, since what waits there decides what a sync has to do.
	 */
	load(queued: Promise<unknown>): Promise<void>;
	/** The server was out of reach, and may have been restored meanwhile. */
	fallBehind(): void;
	/** False while the device has to pull before it pushes. It then syncs, and calls `onMaySend`. */
	maySend(): boolean;
	/** The write is about to be sent for the first time. */
	expect(write: StoredWrite): void;
	/** The feed has named this record, if only as deleted. */
	hasHeardOf(key: Pick<SyncItem, 'kind' | 'id'>): boolean;
	/** The person has seen what was put back. */
	markReportSeen(): Promise<void>;
	/** Resolves once nothing more will be stored. */
	stop(): Promise<void>;
}

/** An unknown kind is no sign of trouble, but a record of a known kind should have been shown. */
function isUnreadable({ kind, record }: SyncItem): boolean {
	return record !== null && isRecordKind(kind);
}

export function createCopy(context: AccountContext, queue: Queue, onMaySend: () => void): Copy {
	const { call, dispatch, getState } = context;
	const months = createMonths();
	const stored = createStoredCopy(context, months);
	const profile = createProfile(context);
	const healing = createHealing(context, queue, months);
	const sentWrites = createSentWrites(context, queue);
	const { sync, syncWithin, inTurn, stop } = createSyncSchedule(context, attempt);
	const [opener, heldOpener] = [createOpener(context), createOpener(context)];
	let position = START;
	let saving = Promise.resolve();
	let isBehind = true;
	/** A restore holds this person's sealed texts until a sync says that nothing is left to send. */
	let mayHoldTexts = true;

	const writes = (): readonly StoredWrite[] => getState().outbox.writes;
	const hasWork = (): boolean =>
		writes().some(({ status }) => status !== 'refused') || healing.awaitsReview();

	function endWait(): void {
		if (!isBehind) return;
		isBehind = false;
		onMaySend();
	}

	function show(): void {
		const isWhole = position.isWhole && !position.isDamaged;
		dispatch(copyChanged({ tables: healing.tables(), isWhole }));
	}

	function showMe(): void {
		const me = healing.me();
		if (me) profile.show(me);
	}

	/** A page is taken in only once the one before it is stored. */
	async function takeIn(page: SyncPage): Promise<void> {
		await saving;
		if (!context.isOpen()) return;
		const isWhole = position.isWhole || !page.hasMore;
		if (page.nextCursor === position.cursor && isWhole === position.isWhole) return;
		for (const item of page.items)
			fileItem(months, context.userId, readableOver(item, months.get(item)));
		if (page.items.some(({ kind }) => kind === 'me')) showMe();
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

	/**
	 * Another browser tab may have stored words that the server has lost since. So this one never
	 * stores over them: it goes on from where that tab is, unless it is about to be there anyway.
	 */
	async function takeOverFromOtherTab(nextCursor?: string): Promise<boolean> {
		await saving;
		if (!(await stored.isOvertaken(position.cursor, nextCursor))) return false;
		position = await stored.loadAgain();
		await healing.load();
		show();
		showMe();
		return true;
	}

	async function followFeed(): Promise<void> {
		let ahead: Ahead | undefined;
		for (let hasMore = true; hasMore && context.isOpen();) {
			const cursor = await cursorToFollow(call, position);
			position = { ...position, cursor, spareCursor: undefined };
			const keepSealed = mayHoldTexts && hasWork() ? 'true' : undefined;
			const page = await (ahead && ahead.cursor === cursor
				? ahead.page
				: call(ROUTES.sync, { query: { cursor, keepSealed } }));
			mayHoldTexts &&= keepSealed !== undefined;
			ahead = mayHoldTexts ? undefined : askAhead(call, page);
			const items = await opener.open(page.items);
			const isOvertaken = await takeOverFromOtherTab(page.nextCursor);
			if (!isOvertaken) await takeIn({ ...page, items });
			for (const item of page.items) sentWrites.hear(keyOf(item));
			hasMore = page.hasMore || isOvertaken;
			// A long first sync holds back no write.
			if (page.hasMore && !isOvertaken && !healing.hasDifferences()) endWait();
		}
		await saving;
	}

	/** The copy and its old cursor stay until the differences are stored, so this can be cut short. */
	async function followRewoundFeed(): Promise<void> {
		[isBehind, mayHoldTexts] = [true, true];
		const keepSealed = 'true';
		let page = await call(ROUTES.sync, { query: { lostCursor: position.cursor, keepSealed } });
		const { lost } = page;
		if (!lost) throw UPDATE_NEEDED;
		const items = await opener.open(page.items);
		while (page.hasMore) {
			page = await call(ROUTES.sync, { query: { cursor: page.nextCursor, keepSealed } });
			items.push(...(await opener.open(page.items)));
		}
		await saving;
		if (!context.isOpen()) return;
		const served = new Map(items.map((item) => [keyOf(item), item]));
		await healing.storeDifferences(served, lost);
		for (const item of months.items())
			if (!served.has(keyOf(item)) && (isRecordKind(item.kind) || item.record === null))
				months.forget(item);
		position = START;
		await takeIn({ ...page, items });
		await saving;
	}

	/** Opens what was locked until the device got its latest key. */
	async function unlock(): Promise<void> {
		const opened = await opener.openAgain(months.items);
		const held = await heldOpener.openAgain(() =>
			getState().copy.differences.map(({ kind, id, held: record }) => ({ kind, id, record })),
		);
		if (opened.length + held.length === 0) return;
		await saving;
		if (!context.isOpen()) return;
		opened.forEach(months.put);
		await healing.hold(held);
		show();
		if (!(await stored.isOvertaken(position.cursor)) && context.isOpen())
			saving = save(position);
	}

	async function followAnyFeed(): Promise<void> {
		try {
			await followFeed();
		} catch (error) {
			const { code } = toAppError(error);
			if (code === 'invalid') position = { ...position, isDamaged: true };
			else if (code !== 'rewound') throw error;
			else await ((await takeOverFromOtherTab()) ? followAnyFeed() : followRewoundFeed());
		}
	}

	async function catchUp(): Promise<void> {
		await unlock();
		const sent = writes().filter(({ status }) => status === 'sent');
		await followAnyFeed();
		if (position.isDamaged) {
			position = START;
			await followFeed();
		}
		if (!context.isOpen()) return;

		const last = new Set(writes());
		await healing.follow(sent);
		await sentWrites.settle(sent);
		if (healing.hasDifferences()) {
			await healing.review();
			show();
			showMe();
			await profile.save();
		}
		if (writes().some((write) => write.status === 'pending' && !last.has(write))) onMaySend();
		endWait();
		if (mayHoldTexts && !hasWork()) syncWithin(0);
		await profile.tellZone();
	}

	async function attempt(): Promise<AppError | null> {
		const failure = await catchUp().then(() => null, toAppError);
		const error =
			failure ?? (months.itemsOf(UNSHOWN).some(isUnreadable) ? UPDATE_NEEDED : null);
		const { copy } = getState();
		if (copy.error !== error || copy.isCatchingUp)
			dispatch(copyChanged({ error, isCatchingUp: false }));
		// Waiting for the feed is no use if it is the app that cannot follow it.
		if (failure && isOwnFault(failure)) endWait();
		return failure;
	}

	return {
		sync,
		syncWithin,
		expect: sentWrites.expect,
		hasHeardOf: (key) => months.get(key) !== undefined,
		markReportSeen: healing.markSeen,
		fallBehind: () => void (isBehind = true),
		maySend() {
			if (isBehind) void sync();
			return !isBehind;
		},
		load(queued) {
			const recent = inTurn(() =>
				Promise.all([stored.loadRecent(), healing.load()]).then(show),
			);
			void inTurn(async () => {
				await Promise.allSettled([queued]);
				for (const write of writes()) if (write.wasTried) sentWrites.expect(write);
				if (stored.hasOlder()) await context.services.firstPaint();
				position = await stored.loadOlder();
				show();
			});
			return recent.catch(context.reportStorageFailure);
		},
		async stop() {
			stop();
			await saving;
		},
	};
}
