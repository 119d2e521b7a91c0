import { DAY_MS } from '@journal/core';

import type { Standing } from '../../adapters/stores/store';
import { HOUR_MS, isoAfter, MINUTE_MS } from '../../time';

import type { SubscriptionRow } from './tables';

type Term = Pick<SubscriptionRow, 'expires_at' | 'renews' | 'counts_until'>;

/** A subscription that is set to renew counts this much longer while its store is silent. */
const RENEWAL_LEEWAY_MS = 3 * DAY_MS;
/** Covers the stores' 60 days of retrying a failed payment, and Play's pause of three months. */
export const FOLLOW_LAPSED_MS = 120 * DAY_MS;

export function termOf({ expiresAt, renews }: Standing, now: Date, before?: Term): Term {
	if (expiresAt) {
		return {
			expires_at: expiresAt.toISOString(),
			renews: Number(renews),
			counts_until: isoAfter(expiresAt, renews ? RENEWAL_LEEWAY_MS : 0),
		};
	}
	const moment = now.toISOString();
	const end = before && before.expires_at < moment ? before.expires_at : moment;
	return { expires_at: end, renews: 0, counts_until: end };
}

/** Every six hours for a refund, and when the period ends. Daily once it has lapsed. */
export function nextCheck(term: Term, now: Date): Date {
	if (term.counts_until <= now.toISOString()) return new Date(now.getTime() + DAY_MS);
	const leftMs = Date.parse(term.expires_at) - now.getTime();
	return new Date(now.getTime() + (leftMs > 0 ? Math.min(leftMs, 6 * HOUR_MS) : 10 * MINUTE_MS));
}

/** Whether the couple would see a difference: another term, or one that ran out since last time. */
export function isNews(term: Term, before: SubscriptionRow | undefined, asOf: string): boolean {
	if (term.expires_at !== before?.expires_at || term.renews !== before.renews) return true;
	return before.as_of < term.counts_until && term.counts_until <= asOf;
}
