import { ROUTES } from '@journal/core';

import type { Cancel } from '@/services/device-services';
import type { AccountContext } from '@/store/engine/account-context';
import { isOwnFault, isRefusal, toAppError, type AppError } from '@/store/engine/app-error';
import { backoffMs } from '@/store/engine/backoff';
import type { Copy } from '@/store/engine/copy/copy';

import { createBatch, type BatchPart } from './batch';
import { nextOf, readyByLane, type Lane, type Ready } from './lanes';
import { progressed, writesById } from './outbox-slice';
import type { Queue } from './queue';
import type { StoredWrite } from './stored-write';

/** A write that fails this often through the app's own fault moves to "Couldn't send". */
const MOST_FAULTS = 3;
const FAULT_MESSAGE = 'Something in the app went wrong while sending this.';

interface Begun extends Pick<StoredWrite, 'before' | 'notes'> {
	readonly base: number | null;
}

export interface Sender {
	/** Starts whatever is due. */
	pump(): void;
	/** Ends the backoff, but not a wait that the server asked for. */
	retryNow(): void;
	stop(): void;
}

/** Sends one write, or one batch of writes, at a time in each lane. */
export function createSender(
	context: AccountContext,
	queue: Queue,
	copy: Pick<Copy, 'maySend' | 'expect' | 'fallBehind'>,
	onFinished: () => void,
): Sender {
	const { services, dispatch, getState } = context;
	const { clock, random } = services;
	const sending = new Map<Lane, readonly Ready[]>();
	const waiting = new Map<string, { failures: number; cancel?: Cancel }>();
	const faults = new Map<string, number>();
	let cancelPause: Cancel | undefined;

	/** Why the write leaves the queue. Throws the error again if it is worth another try. */
	function refusalOf(writeId: string, thrown: unknown): AppError {
		const error = toAppError(thrown);
		if (isRefusal(error)) return error;
		if (!isOwnFault(error)) throw error;
		const count = (faults.get(writeId) ?? 0) + 1;
		faults.set(writeId, count);
		if (count < MOST_FAULTS) throw error;
		return error.code === 'app_fault' ? { ...error, message: FAULT_MESSAGE } : error;
	}

	/** The version that these unanswered writes led to, if any. The rest can no longer arrive. */
	async function settle(writeIds: string[]): Promise<number | null> {
		return (await context.call(ROUTES.settleWrites, { body: { writeIds } })).version;
	}

	/** Marks a write as tried, once those that it replaced are settled. Undefined if it is not to be sent. */
	async function begin(write: StoredWrite): Promise<Begun | undefined> {
		const { version, notes } = await queue.receiptFor(write.base);
		const begun = { base: version, before: write.before, notes: { ...notes, ...write.notes } };
		if (write.wasTried) return begun;
		try {
			const reached = write.unconfirmed.length > 0 ? await settle(write.unconfirmed) : null;
			if (reached !== null) {
				// A write that went first may have built on it already.
				begun.base = Math.max(reached, version ?? 0);
				begun.before = write.beforeIfConfirmed;
			}
		} catch (error) {
			await queue.finish(
				write.id,
				{ version, notes: begun.notes },
				refusalOf(write.id, error),
			);
			return undefined;
		}
		if (!(await queue.amend(write.id, { ...begun, wasTried: true, unconfirmed: [] })))
			return undefined;
		copy.expect(write);
		return begun;
	}

	async function attempt({ write, bound }: Ready, { call }: BatchPart): Promise<void> {
		const begun = await begin(write);
		if (!begun) return;
		const { base: baseVersion, before } = begun;
		let uploads = begun.notes;
		try {
			const version = await bound.send({
				stamp: { baseVersion, writeId: write.id },
				before,
				uploads,
				account: context,
				call,
				async saveUploads(next) {
					uploads = next;
					await queue.amend(write.id, { notes: uploads });
				},
				reportProgress: (fraction) => dispatch(progressed({ item: write.item, fraction })),
			});
			await queue.finish(write.id, { version: version ?? null, notes: uploads });
		} catch (error) {
			const reason = refusalOf(write.id, error);
			// An earlier try may have got through, and been built on since. If the app cannot find
			// that out, the person decides.
			const reached = write.wasTried
				? await settle([write.id]).catch(
						(failure: unknown) => refusalOf(write.id, failure) && null,
					)
				: null;
			const refusal = reached === null ? reason : undefined;
			await queue.finish(
				write.id,
				{ version: reached ?? baseVersion, notes: uploads },
				refusal,
			);
		}
	}

	/** Writes that failed together wait together, so that they are one batch again. */
	function wait(failed: ReadonlyMap<string, AppError>): void {
		const ids = [...failed.keys()];
		const failures = Math.max(...ids.map((id) => waiting.get(id)?.failures ?? 0)) + 1;
		const cancel = clock.after(backoffMs(failures, random), () => {
			for (const id of ids) waiting.set(id, { failures });
			pump();
		});
		for (const id of ids) waiting.set(id, { failures, cancel });
		const causes = new Map([...failed.values()].map((error) => [error.code, error]));
		for (const { code, retryAfterMs } of causes.values()) {
			if (code === 'device_storage') context.reportStorageFailure();
			else if (retryAfterMs === undefined) copy.fallBehind();
			else pause(retryAfterMs);
		}
	}

	function pause(ms: number): void {
		cancelPause?.();
		cancelPause = clock.after(ms, () => {
			cancelPause = undefined;
			pump();
		});
	}

	async function send(lane: Lane, group: readonly Ready[]): Promise<void> {
		const join = createBatch(context, group.length);
		const failed = new Map<string, AppError>();
		async function sendOne(ready: Ready): Promise<void> {
			const { id, item } = ready.write;
			const part = join(() => writesById(getState().outbox.writes).has(id));
			try {
				await attempt(ready, part);
				waiting.delete(id);
			} catch (error) {
				failed.set(id, toAppError(error));
			}
			part.leave();
			if (item in getState().outbox.progress) dispatch(progressed({ item }));
		}

		sending.set(lane, group);
		await Promise.all(group.map(sendOne));
		sending.delete(lane);
		if (failed.size < group.length) onFinished();
		if (failed.size > 0 && context.isOpen()) wait(failed);
		pump();
	}

	function pump(): void {
		if (!context.isOpen() || cancelPause) return;
		const busyItems = new Set([...sending.values()].flat().map(({ write }) => write.item));
		const isHeld = ({ id, item }: StoredWrite): boolean =>
			busyItems.has(item) || waiting.get(id)?.cancel !== undefined;
		for (const [lane, ready] of readyByLane(getState().outbox.writes, isHeld))
			if (!sending.has(lane) && copy.maySend()) void send(lane, nextOf(ready));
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
