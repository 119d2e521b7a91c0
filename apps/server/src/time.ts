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

/** Of a stored list of times, those within the last `windowMs`, oldest first. */
export function timesWithin(stored: string, now: Date, windowMs: number): number[] {
	return stored
		.split(',')
		.map(Number)
		.filter((time) => time > now.getTime() - windowMs);
}
