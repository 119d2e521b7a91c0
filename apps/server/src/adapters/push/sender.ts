import type { Browser, Tapped } from '@journal/core';

import { HOUR_MS, MINUTE_MS } from '../../time';
import { ServiceError } from '../service-error';

export interface Push {
	readonly token: string;
	/** What a browser's push is encrypted with. */
	readonly keys?: Browser['keys'];
	readonly text: string;
	readonly notice: Tapped;
	/** For a push that goes out of date sooner than the usual two days. */
	readonly lifeSeconds?: number;
	/** A second push with this id replaces the first on the device. At most 64 bytes. */
	readonly collapseId: string;
}

/** `dead`: the token will never work again. `refused`: this push will not, and the reason. */
export type Delivery = 'sent' | 'dead' | { readonly refused: string };

/** Throws when trying again later may help. */
export type PushSender = (push: Push, now: Date) => Promise<Delivery>;

/** How long Apple and Google keep a push for a phone that is off. */
export const PUSH_LIFE_SECONDS = 2 * 86_400;

export function waitAskedBy({ status, headers }: Response): number {
	const askedMs = Number(headers.get('retry-after')) * 1000;
	return Math.min(HOUR_MS, askedMs || (status === 429 ? MINUTE_MS : 0));
}

const OUTAGE_REST_MS = 30_000;

/** Fails at once after a service gave no answer or asked for a pause, so other jobs can run. */
export function restingAfterOutage(send: PushSender): PushSender {
	let restUntil = 0;
	return async (push, now) => {
		if (now.getTime() < restUntil) throw new ServiceError('waiting out an outage');
		try {
			return await send(push, now);
		} catch (error) {
			const waitMs = error instanceof ServiceError ? error.waitMs : OUTAGE_REST_MS;
			restUntil = Math.max(restUntil, now.getTime() + waitMs);
			throw error;
		}
	};
}
