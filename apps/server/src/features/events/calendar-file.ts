import { instantAt, shiftDay, yearOf, type CoupleEvent } from '@journal/core';
import ical, { type ICalEventData } from 'ical-generator';

import { HOUR_MS } from '../../time';

import { calendarZone } from './calendar-zone';

/** iCalendar text may hold no control character but a tab or a line break. */
const CONTROLS = /(?![\t\r\n])\p{Cc}/gu;

/** Some zones' changes fit no yearly rule, so they are listed this far ahead. */
const LISTED_YEARS = 30;

function yearlyRule(date: string): string {
	// A plain yearly rule skips the years that have no 29 February.
	return date.endsWith('-02-29') ? 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1' : 'FREQ=YEARLY';
}

function timingOf({ date, time, timeZone, recursYearly }: CoupleEvent): ICalEventData {
	if (time === null || timeZone === null)
		return { allDay: true, start: `${date}T00:00Z`, end: `${shiftDay(date, 1)}T00:00Z` };
	const start = instantAt(date, time, recursYearly ? 'UTC' : timeZone);
	return { floating: recursYearly, start, end: new Date(start.getTime() + HOUR_MS) };
}

/**
 * Puts a floating time into its zone. Given the zone, the library would read the time through the
 * server's own, in which it may not exist.
 */
function inZone(file: string, event: CoupleEvent, timeZone: string): string {
	const firstYear = yearOf(event.date);
	const lastYear = Math.max(firstYear, yearOf(event.updatedAt)) + LISTED_YEARS;
	const { name, block } = calendarZone(timeZone, { firstYear, lastYear });
	return file
		.replace(/\r\n(DTSTART|DTEND):/g, `\r\n$1;TZID=${name}:`)
		.replace('BEGIN:VEVENT', `${block}\r\nBEGIN:VEVENT`);
}

/** A single timed event is an instant. A yearly one keeps its wall time, so it carries its zone. */
export function calendarFile(event: CoupleEvent): string {
	const calendar = ical({ prodId: { company: 'Couples Journal', product: 'Dates' } });
	calendar.createEvent({
		...timingOf(event),
		id: event.id,
		sequence: event.version,
		stamp: new Date(event.updatedAt),
		summary: event.title.replace(CONTROLS, ''),
		description: event.notes.replace(CONTROLS, '') || null,
		repeating: event.recursYearly ? yearlyRule(event.date) : null,
	});
	const file = `${calendar.toString()}\r\n`;
	return event.recursYearly && event.timeZone ? inZone(file, event, event.timeZone) : file;
}
