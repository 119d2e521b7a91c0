import {
	batchedRouteField,
	LIMITS,
	ROUTES,
	type BatchedReply,
	type BatchedWrite,
	type Route,
} from '@journal/core';

import type { AccountContext } from '@/store/engine/account-context';
import { isRefusal, toAppError, UNREACHABLE, UPDATE_NEEDED } from '@/store/engine/app-error';
import { resultOf, type RequestParts, type UncheckedCall } from '@/store/engine/call';

const MOST_BYTES = LIMITS.bodyBytes - JSON.stringify({ writes: [] }).length;

/** One write's part in a batch. Its first request goes with those of the others, and any later one alone. */
export interface BatchPart {
	readonly call: UncheckedCall;
	/** The write has ended, so the others no longer wait for its request. */
	leave(): void;
}

interface Waiting {
	readonly write: BatchedWrite;
	readonly bytes: number;
	isWanted(): boolean;
	/** With nothing, the request is sent by its own route. */
	resolve(reply?: BatchedReply): void;
	reject(error: unknown): void;
}

/** Removes from the list as many as fit in one request. */
function takeFitting(waiting: Waiting[]): Waiting[] {
	let room = MOST_BYTES;
	const tooMany = waiting.findIndex(({ bytes }) => (room -= bytes) < 0);
	return waiting.splice(0, tooMany < 0 ? waiting.length : Math.max(1, tooMany));
}

/**
 * Lets `size` writes share their requests, though each is sent by its kind's own code. Returns the
 * function that each of them joins with. Nothing goes out until each of them has called or left.
 */
export function createBatch(
	context: AccountContext,
	size: number,
): (isWanted: () => boolean) => BatchPart {
	const waiting: Waiting[] = [];
	let expected = size;

	async function send(taken: readonly Waiting[]): Promise<void> {
		const part = taken.filter(({ isWanted }) => isWanted());
		let replies: readonly BatchedReply[] = [];
		try {
			if (part.length > 1) {
				const body = { writes: part.map(({ write }) => write) };
				const bytes = part.reduce((sum, one) => sum + one.bytes, 0);
				({ replies } = await context.call(ROUTES.batchWrites, { body, bytes }));
				if (replies.length !== part.length) throw UPDATE_NEEDED;
			}
		} catch (error) {
			// A refusal of the batch, as by a proxy with a smaller limit, says nothing of its writes.
			if (!isRefusal(toAppError(error)))
				for (const { reject } of [...part, ...waiting.splice(0)]) reject(error);
		}
		for (const one of taken) one.resolve(replies[part.indexOf(one)]);
	}

	async function arrive(): Promise<void> {
		if (--expected > 0) return;
		while (waiting.length > 0) await send(takeFitting(waiting));
	}

	return (isWanted) => {
		let hasArrived = size === 1;

		function leave(): void {
			if (!hasArrived) void arrive();
			hasArrived = true;
		}

		function replyInBatch(
			route: Route,
			{ params, query, body }: RequestParts,
		): Promise<BatchedReply | undefined> {
			return new Promise((resolve, reject) => {
				const name = batchedRouteField.options.find((one) => ROUTES[one] === route);
				if (name) {
					const write = { route: name, params, query, body };
					const bytes = new TextEncoder().encode(`${JSON.stringify(write)},`).length;
					waiting.push({ write, bytes, isWanted, resolve, reject });
				} else resolve(undefined);
				leave();
			});
		}

		return {
			leave,
			async call(route, request) {
				const reply = hasArrived ? undefined : await replyInBatch(route, request);
				if (reply)
					return resultOf(
						route,
						{ body: undefined, ...reply },
						context.services.clock.now(),
					);
				// It may have been made private or deleted while its photos were on their way.
				if (!isWanted()) throw UNREACHABLE;
				return context.call(route, request);
			},
		};
	};
}
