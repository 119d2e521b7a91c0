import { instantAt, shiftDay, type CoupleEvent } from '@journal/core';
import ical, { type ICalEventData } from 'ical-generator';
import { tzlib_get_ical_block } from 'timezones-ical-library';

import { HOUR_MS } from '../../time';

/** iCalendar text may hold no control character but a tab or a line break. */
const CONTROLS = /(?![\t\r\n])\p{Cc}/gu;

/** The zone's name and definition as calendars know them, whichever alias or case was given. */
function calendarZone(timeZone: string): { name: string; block: string } | undefined {
	const canonical = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
	const [block, tzid] = tzlib_get_ical_block(canonical);
	return block && tzid ? { block, name: tzid.replace('TZID=', '') } : undefined;
}

function yearlyRule(date: string): string {
	// A plain yearly rule skips the years that have no 29 February.
	return date.endsWith('-02-29') ? 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1' : 'FREQ=YEARLY';
}

function timingOf({ date, time, timeZone }: CoupleEvent, zoneName?: string): ICalEventData {
	if (time === null || timeZone === null)
		return { allDay: true, start: `${date}T00:00Z`, end: `${shiftDay(date, 1)}T00:00Z` };
	if (zoneName) {
		// Given a zone, the library writes the start's local fields as they stand.
		const start = new Date(`${date}T${time}`);
		return { timezone: zoneName, start, end: new Date(start.getTime() + HOUR_MS) };
	}
	const start = instantAt(date, time, timeZone);
	return { start, end: new Date(start.getTime() + HOUR_MS) };
}

/** A single timed event is an instant. A yearly one keeps its wall time, so it carries its zone. */
export function calendarFile(event: CoupleEvent): string {
	const zone = event.recursYearly && event.timeZone ? calendarZone(event.timeZone) : undefined;
	const calendar = ical({ prodId: { company: 'Couples Journal', product: 'Dates' } });
	if (zone) calendar.timezone({ name: null, generator: () => zone.block });
	calendar.createEvent({
		...timingOf(event, zone?.name),
		id: event.id,
		sequence: event.version,
		stamp: new Date(event.updatedAt),
		summary: event.title.replace(CONTROLS, ''),
		description: event.notes.replace(CONTROLS, '') || null,
		repeating: event.recursYearly ? yearlyRule(event.date) : null,
	});
	return `${calendar.toString()}\r\n`;
}
