import { tooMany } from '../refusal';
import { MINUTE_MS, type Clock } from '../time';

/** Counts a request against an account or a network, and throws when that has had too many. */
export type RequestLimit = (key: string, requests?: number) => void;

/** Each key's minute starts with its first request. A limit of 0 allows everything. */
export function createRequestLimit(perMinute: number, clock: Clock): RequestLimit {
	if (perMinute === 0) return () => undefined;
	// In the order in which the minutes started.
	const minutes = new Map<string, { readonly start: number; count: number }>();
	let latest = 0;

	function forgetEnded(now: number): void {
		const wasClockSetBack = now < latest;
		if (wasClockSetBack) minutes.clear();
		latest = now;
		for (const [key, { start }] of minutes) {
			if (start + MINUTE_MS > now) return;
			minutes.delete(key);
		}
	}

	return (key, requests = 1) => {
		const now = clock().getTime();
		forgetEnded(now);
		const minute = minutes.get(key) ?? { start: now, count: 0 };
		minutes.set(key, minute);
		if (minute.count >= perMinute) throw tooMany('requests', minute.start + MINUTE_MS - now);
		minute.count += requests;
	};
}
