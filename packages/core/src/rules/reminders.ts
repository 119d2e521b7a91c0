import { z } from 'zod';

import { DAY_MS, dayKeyAt, daysBetween, instantAt, shiftDay, yearOf } from './day-keys';
import { occurrencesOf, sameDateIn, type Schedule } from './events';

export const REMINDER_HOUR = 9;
export const REMINDER_TIME = timeOfHour(REMINDER_HOUR);
/** iOS keeps this many scheduled notifications for an app, and drops the rest. */
export const MAX_REMINDERS = 64;

/** Far enough to meet a leap year. */
const HORIZON_DAYS = 4 * 366;

type Dated = Schedule & { readonly id: string };

export const reminderMarkSchema = z.object({ key: z.string(), at: z.number() });

/** Names one occurrence's reminder, and the epoch time that it was set for. */
export type ReminderMark = z.infer<typeof reminderMarkSchema>;

export interface Reminder<Event = Dated> extends ReminderMark {
	readonly event: Event;
	/** The day that it rings on, at 09:00. */
	readonly dayKey: string;
	/** The time of the event on the next day, in the device's zone. */
	readonly localTime: string | null;
	/** It also rings on this month and day of each later year, with no help from the app. */
	readonly repeatsYearly: boolean;
}

export interface ReminderPlan<Event> {
	readonly reminders: Reminder<Event>[];
	/** Give these to the next planning, so that a flight west does not repeat a reminder. */
	readonly marks: ReminderMark[];
}

interface Present {
	readonly today: string;
	readonly timeZone: string;
	readonly rung: ReadonlySet<string>;
	hasPassed(dayKey: string): boolean;
}

/**
 * One repeating reminder where that is exact. Otherwise one for each year: the day before 29
 * February or 1 March moves, and a phone cannot start a repeat more than a year from now.
 */
function remindersOf<Event extends Dated>(
	event: Event,
	present: Present,
): Omit<Reminder<Event>, 'at'>[] {
	const { today, timeZone, rung } = present;
	const to = shiftDay(event.date > today ? event.date : today, HORIZON_DAYS);
	const coming = occurrencesOf(event, { from: today, to }, timeZone)
		.map(({ occursOn, localTime }) => ({
			key: `${event.id}:${occursOn}`,
			event,
			dayKey: shiftDay(occursOn, -1),
			localTime,
			repeatsYearly: false,
		}))
		.filter(({ key, dayKey }) => !rung.has(key) && !present.hasPassed(dayKey));

	const [first] = coming;
	if (!first || !event.recursYearly) return coming;
	const isAlikeEachYear = coming.every(
		({ dayKey, localTime }) =>
			dayKey.slice(4) === first.dayKey.slice(4) && localTime === first.localTime,
	);
	const yearBefore = sameDateIn(yearOf(first.dayKey) - 1, first.dayKey);
	return isAlikeEachYear && present.hasPassed(yearBefore)
		? [{ ...first, repeatsYearly: true }]
		: coming;
}

/** All that the device should have scheduled, soonest first: 09:00 on the day before each event. */
export function planReminders<Event extends Dated>(
	events: readonly Event[],
	now: Date,
	timeZone: string,
	earlierMarks: readonly ReminderMark[] = [],
): ReminderPlan<Event> {
	const today = dayKeyAt(now, timeZone);
	const ringsAt = (dayKey: string): number =>
		instantAt(dayKey, REMINDER_TIME, timeZone).getTime();
	const rung = earlierMarks.filter(
		({ at }) => at <= now.getTime() && at > now.getTime() - 2 * DAY_MS,
	);
	const present: Present = {
		today,
		timeZone,
		rung: new Set(rung.map(({ key }) => key)),
		// Reading a zone's clock is slow on a phone, and only the nearest days need it.
		hasPassed: (dayKey) =>
			Math.abs(daysBetween(today, dayKey)) > 1
				? dayKey < today
				: ringsAt(dayKey) <= now.getTime(),
	};
	const reminders = events
		.flatMap((event) => remindersOf(event, present))
		.sort(
			(one, other) => daysBetween(other.dayKey, one.dayKey) || (one.key < other.key ? -1 : 1),
		)
		.slice(0, MAX_REMINDERS)
		.map((reminder) => ({ ...reminder, at: ringsAt(reminder.dayKey) }));
	return { reminders, marks: [...rung, ...reminders.map(({ key, at }) => ({ key, at }))] };
}

export const EVENING_REMINDER = 'A line about today, if you feel like it.';
/** A phone whose app stays closed for this many days stops reminding. */
const EVENINGS_AHEAD = 14;

/** "09:00" for 9. */
export function timeOfHour(hour: number): string {
	return `${String(hour).padStart(2, '0')}:00`;
}

/** The evenings on which a phone should ring, soonest first. A day with writing in it is skipped. */
export function planEvenings(
	hour: number,
	now: Date,
	timeZone: string,
	hasWrittenToday: boolean,
): { dayKey: string; at: number }[] {
	const today = dayKeyAt(now, timeZone);
	return Array.from({ length: EVENINGS_AHEAD }, (_, ahead) => shiftDay(today, ahead))
		.filter((dayKey) => !hasWrittenToday || dayKey !== today)
		.map((dayKey) => ({ dayKey, at: instantAt(dayKey, timeOfHour(hour), timeZone).getTime() }))
		.filter(({ at }) => at > now.getTime());
}
