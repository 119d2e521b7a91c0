export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** How long requests and jobs get to finish when the server stops. Docker allows ten seconds. */
export const SHUTDOWN_GRACE_MS = 5000;

export type Clock = () => Date;

/** Instants are stored as ISO text in UTC, which sorts by time. */
export function isoAfter(now: Date, ms: number): string {
	return new Date(now.getTime() + ms).toISOString();
}

/** A time that a device claims. One in the future, or none, counts as now. */
export function claimedTime(claimed: string | undefined, now: Date): string {
	const time = claimed === undefined ? Infinity : Math.max(0, Date.parse(claimed));
	return new Date(Math.min(time, now.getTime())).toISOString();
}

/** How far the clocks of two processes may differ. */
const SKEW_MS = MINUTE_MS;

export interface Period {
	readonly after: string;
	readonly until: string;
}

/** The time that a limit looks back on. Anything later was timed by a clock since set back. */
export function theLast(ms: number, now: Date): Period {
	return { after: isoAfter(now, -ms), until: isoAfter(now, SKEW_MS) };
}

export function isWithin(instant: string, { after, until }: Period): boolean {
	return instant > after && instant <= until;
}

/** Of a stored list of times, those within the last `windowMs`, oldest first. */
export function timesWithin(stored: string, now: Date, windowMs: number): number[] {
	return stored
		.split(',')
		.map(Number)
		.filter((time) => isWithin(new Date(time).toISOString(), theLast(windowMs, now)));
}

/** UTC+14, where each day begins first. */
export const EARLIEST_ZONE = 'Etc/GMT-14';
