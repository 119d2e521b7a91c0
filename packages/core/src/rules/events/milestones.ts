import { daysBetween, shiftDay } from '../day-keys';

export interface Togetherness {
	/** Whole days since the start: 0 on the day itself. */
	readonly days: number;
	/** The next of 100, 500 and each 1,000 days. It stays until its own day ends. */
	readonly milestone: number;
	readonly milestoneOn: string;
	/** The milestone before it, or 0. */
	readonly lastMilestone: number;
}

function milestonesAround(days: number): [last: number, next: number] {
	if (days <= 100) return [0, 100];
	if (days <= 500) return [100, 500];
	const next = Math.ceil(days / 1000) * 1000;
	return [Math.max(500, next - 1000), next];
}

/** Null while the start still lies ahead. */
export function togetherness(start: string, today: string): Togetherness | null {
	const days = daysBetween(start, today);
	if (days < 0) return null;
	const [lastMilestone, milestone] = milestonesAround(days);
	return { days, milestone, milestoneOn: shiftDay(start, milestone), lastMilestone };
}
