import type { ChangeKind } from '@journal/core';

import type { Cancel } from '@/services/device-services';
import { bindWrite } from '@/store/all-writes';
import { api } from '@/store/api';
import type { AccountContext } from '@/store/engine/account-context';
import { backoffMs } from '@/store/engine/backoff';
import type { Queue } from '@/store/engine/outbox/queue';

import type { DiskCache } from './disk-cache';

/** Copies that are not on screen wait this long, so that a burst of changes costs one refresh. */
const GATHER_MS = 400;

export interface Sync {
	/** Refetches what is on screen now, and the rest shortly. Resolves once `me` is fresh. */
	changed(kinds: readonly ChangeKind[]): Promise<void>;
	/** A read of these kinds failed. */
	retryLater(kinds: readonly ChangeKind[]): void;
	stop(): void;
}

export function createSync(
	context: AccountContext,
	cache: DiskCache,
	queue: Queue,
	refreshMe: () => Promise<void>,
): Sync {
	const { clock, random } = context.services;
	const behind = new Set<ChangeKind>();
	const failed = new Set<ChangeKind>();
	let failures = 0;
	let isCatchingUp = false;
	let cancelCatchUp: Cancel | undefined;
	let cancelRetry: Cancel | undefined;

	function retryLater(kinds: readonly ChangeKind[]): void {
		if (!context.isOpen()) return;
		kinds.forEach((kind) => failed.add(kind));
		cancelRetry ??= clock.after(backoffMs(++failures, random), () => {
			cancelRetry = undefined;
			void changed([...failed]);
		});
	}

	async function readsSettled(): Promise<void> {
		const running = context.dispatchThunk(api.util.getRunningQueriesThunk());
		if (running.length === 0) return;
		await Promise.all(running);
		await readsSettled();
	}

	/** Brings the stored copies up to date. Only then may a sent write stop being laid over them. */
	async function catchUp(): Promise<void> {
		const kinds = [...behind];
		behind.clear();
		const sent = context.getState().outbox.writes.filter(({ status }) => status === 'sent');
		try {
			await readsSettled();
			await cache.refresh();
			const caughtUp = sent.filter((write) =>
				bindWrite(write)?.changes.every(
					(kind) => kinds.includes(kind) && !failed.has(kind),
				),
			);
			if (caughtUp.length > 0) await queue.remove(caughtUp.map(({ id }) => id));
			if (failed.size === 0) failures = 0;
		} catch {
			retryLater(kinds);
		}
	}

	function scheduleCatchUp(): void {
		if (isCatchingUp || behind.size === 0 || !context.isOpen()) return;
		isCatchingUp = true;
		cancelCatchUp = clock.after(GATHER_MS, async () => {
			await catchUp();
			isCatchingUp = false;
			scheduleCatchUp();
		});
	}

	async function changed(kinds: readonly ChangeKind[]): Promise<void> {
		if (!context.isOpen()) return;
		for (const kind of kinds) {
			behind.add(kind);
			failed.delete(kind);
		}
		cache.markChanged(kinds);
		context.dispatch(api.util.invalidateTags([...kinds]));
		scheduleCatchUp();
		if (kinds.includes('me')) await refreshMe().catch(() => retryLater(['me']));
	}

	return {
		changed,
		retryLater,
		stop() {
			cancelCatchUp?.();
			cancelRetry?.();
		},
	};
}
