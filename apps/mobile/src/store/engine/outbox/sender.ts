import { ROUTES } from '@journal/core';

import type { Cancel } from '@/services/device-services';
import { bindWrite } from '@/store/all-writes';
import type { AccountContext } from '@/store/engine/account-context';
import {
	isOwnFault,
	isRefusal,
	toAppError,
	UNREACHABLE,
	type AppError,
} from '@/store/engine/app-error';
import { backoffMs } from '@/store/engine/backoff';
import type { Copy } from '@/store/engine/copy/copy';

import { progressed } from './outbox-slice';
import type { Queue } from './queue';
import type { StoredWrite } from './stored-write';
import type { BoundWrite } from './write-kind';

/** A write that fails this often through the app's own fault moves to "Couldn't send". */
const MOST_FAULTS = 3;
const FAULT_MESSAGE = 'Something in the app went wrong while sending this.';

export interface Sender {
	/** Starts whatever is due. */
	pump(): void;
	/** Ends the backoff, but not a wait that the server asked for. */
	retryNow(): void;
	stop(): void;
}

/** Sends one write at a time in each of two lanes, so that photos never hold back words. */
export function createSender(
	context: AccountContext,
	queue: Queue,
	copy: Pick<Copy, 'maySend' | 'expect' | 'fallBehind'>,
	onFinished: () => void,
): Sender {
	const { services, dispatch, getState } = context;
	const { clock, random } = services;
	const sending = new Map<string, { isSlow: boolean }>();
	const waiting = new Map<string, { failures: number; cancel?: Cancel }>();
	const faults = new Map<string, number>();
	let cancelPause: Cancel | undefined;

	/** Why the write leaves the queue, or undefined if it is worth another try. */
	function refusalOf(writeId: string, error: AppError): AppError | undefined {
		if (!isOwnFault(error)) return isRefusal(error) ? error : undefined;
		const count = (faults.get(writeId) ?? 0) + 1;
		faults.set(writeId, count);
		if (count < MOST_FAULTS) return undefined;
		return error.code === 'app_fault' ? { ...error, message: FAULT_MESSAGE } : error;
	}

	/** The version that these unanswered writes led to, if any. The rest can no longer arrive. */
	async function settle(writeIds: string[]): Promise<number | null> {
		return (await context.call(ROUTES.settleWrites, { body: { writeIds } })).version;
	}

	async function attempt(write: StoredWrite, bound: BoundWrite): Promise<void> {
		const base = await queue.receiptFor(write.base);
		let uploads = { ...base.notes, ...write.notes };
		let baseVersion = base.version;
		let { before } = write;
		if (!write.wasTried) {
			const reached = write.unconfirmed.length > 0 ? await settle(write.unconfirmed) : null;
			if (reached !== null) {
				// A write that went first may have built on it already.
				baseVersion = Math.max(reached, baseVersion ?? 0);
				before = write.beforeIfConfirmed;
			}
			const begun = {
				wasTried: true,
				unconfirmed: [],
				base: baseVersion,
				before,
				notes: uploads,
			};
			if (!(await queue.amend(write.id, begun))) return;
			copy.expect(write);
		}
		try {
			const version = await bound.send({
				stamp: { baseVersion, writeId: write.id },
				before,
				uploads,
				account: context,
				call(route, request) {
					// It may have been made private or deleted while its photos were on their way.
					const isWanted = getState().outbox.writes.some(({ id }) => id === write.id);
					return isWanted ? context.call(route, request) : Promise.reject(UNREACHABLE);
				},
				async saveUploads(next) {
					uploads = next;
					await queue.amend(write.id, { notes: uploads });
				},
				reportProgress: (fraction) => dispatch(progressed({ item: write.item, fraction })),
			});
			await queue.finish(write.id, { version: version ?? null, notes: uploads });
		} catch (thrown) {
			const error = toAppError(thrown);
			const reason = refusalOf(write.id, error);
			if (!reason) throw error;
			// An earlier try may have got through, and been built on since.
			const reached = write.wasTried ? await settle([write.id]) : null;
			const refusal = reached === null ? reason : undefined;
			await queue.finish(
				write.id,
				{ version: reached ?? baseVersion, notes: uploads },
				refusal,
			);
		}
		onFinished();
	}

	function wait(id: string, thrown: unknown): void {
		const { code, retryAfterMs } = toAppError(thrown);
		if (code === 'device_storage') context.reportStorageFailure();
		else if (retryAfterMs === undefined) copy.fallBehind();
		const failures = (waiting.get(id)?.failures ?? 0) + 1;
		const cancel = clock.after(backoffMs(failures, random), () => {
			waiting.set(id, { failures });
			pump();
		});
		waiting.set(id, { failures, cancel });
		if (retryAfterMs === undefined) return;
		cancelPause?.();
		cancelPause = clock.after(retryAfterMs, () => {
			cancelPause = undefined;
			pump();
		});
	}

	async function send(write: StoredWrite, bound: BoundWrite): Promise<void> {
		sending.set(write.item, bound);
		try {
			await attempt(write, bound);
			waiting.delete(write.id);
		} catch (error) {
			if (context.isOpen()) wait(write.id, error);
		}
		sending.delete(write.item);
		dispatch(progressed({ item: write.item }));
		pump();
	}

	function pump(): void {
		if (!context.isOpen() || cancelPause) return;
		const seen = new Set(sending.keys());
		const pending = getState().outbox.writes.filter(({ status }) => status === 'pending');
		const pendingItems = new Set(pending.map(({ item }) => item));
		for (const write of pending) {
			if (seen.has(write.item)) continue;
			seen.add(write.item);
			const bound = bindWrite(write);
			if (!bound || waiting.get(write.id)?.cancel) continue;
			if (bound.after && pendingItems.has(bound.after)) continue;
			const isLaneBusy = [...sending.values()].some(({ isSlow }) => isSlow === bound.isSlow);
			if (!isLaneBusy && copy.maySend()) void send(write, bound);
		}
	}

	function endWaits(): void {
		waiting.forEach(({ cancel }) => cancel?.());
		waiting.clear();
	}

	return {
		pump,
		retryNow() {
			endWaits();
			pump();
		},
		stop() {
			endWaits();
			cancelPause?.();
		},
	};
}
