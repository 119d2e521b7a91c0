import type { CoupleEvent } from '../contract/events';
import type { Letter } from '../contract/letters';

import { daysBetween, instantAt, yearOf } from './day-keys';
import { sameDateIn, type Schedule } from './events/occurrences';

const LETTER_MORNING = '09:00';

/** When a letter opens: at an instant or, without one, on the morning of its day. */
export type Moment = Pick<Letter, 'opensOn' | 'opensAt'>;

export function morningOf(opensOn: string): Moment {
	return { opensOn, opensAt: null };
}

/** `zone` is where the morning is. */
export function instantOfMoment({ opensOn, opensAt }: Moment, zone: string): string {
	return opensAt ?? instantAt(opensOn, LETTER_MORNING, zone).toISOString();
}

export function isSameMoment(one: Moment, other: Moment): boolean {
	return (one.opensAt ?? one.opensOn) === (other.opensAt ?? other.opensOn);
}

function dateNearest({ date, recursYearly }: Schedule, dayKey: string): string {
	if (!recursYearly) return date;
	const year = yearOf(dayKey);
	const distance = (one: string): number => Math.abs(daysBetween(one, dayKey));
	return [year - 1, year, year + 1]
		.map((one) => sameDateIn(one, date))
		.filter((one) => one >= date)
		.reduce((best, one) => (distance(one) < distance(best) ? one : best), date);
}

/**
 * When a letter for this event opens: as a plan with a time starts, and otherwise in the morning.
 * Of a yearly event, it is the occurrence nearest to `dayKey`.
 */
export function startOfEvent(event: Schedule & Pick<CoupleEvent, 'kind'>, dayKey: string): Moment {
	const { kind, time, timeZone } = event;
	const opensOn = dateNearest(event, dayKey);
	if (kind === 'anniversary' || !time || !timeZone) return morningOf(opensOn);
	return { opensOn, opensAt: instantAt(opensOn, time, timeZone).toISOString() };
}
