import { DAY_MS, offsetAt } from '@journal/core';
import { tzlib_get_ical_block } from 'timezones-ical-library';

/** Shorter than any stretch between two changes of a zone's clocks. */
const STEP_MS = 6 * DAY_MS;

interface ClockChange {
	readonly at: number;
	readonly from: number;
	readonly to: number;
}

function changesBetween(start: number, end: number, zone: string): ClockChange[] {
	const changes: ClockChange[] = [];
	let from = offsetAt(start, zone);
	for (let step = start; step < end; step += STEP_MS) {
		const to = offsetAt(step + STEP_MS, zone);
		if (to === from) continue;
		let [before, at] = [step, step + STEP_MS];
		while (at - before > 1000) {
			const middle = before + Math.floor((at - before) / 2000) * 1000;
			if (offsetAt(middle, zone) === from) before = middle;
			else at = middle;
		}
		changes.push({ at, from, to });
		from = to;
	}
	return changes;
}

function offsetText(offset: number): string {
	const digits = new Date(Math.abs(offset)).toISOString().slice(11, 19).replaceAll(':', '');
	return (offset < 0 ? '-' : '+') + digits.replace(/00$/, '');
}

function observance({ at, from, to }: ClockChange, rule?: string): string[] {
	const kind = to > from ? 'DAYLIGHT' : 'STANDARD';
	return [
		`BEGIN:${kind}`,
		`DTSTART:${new Date(at + from).toISOString().slice(0, 19).replace(/[-:]/g, '')}`,
		`TZOFFSETFROM:${offsetText(from)}`,
		`TZOFFSETTO:${offsetText(to)}`,
		...(rule ? [rule] : []),
		`END:${kind}`,
	];
}

/**
 * A zone's name and VTIMEZONE, whichever alias or case was given. The library knows only today's
 * rules, so each change from `firstYear` on is listed, and those rules take over after `lastYear`.
 */
export function calendarZone(
	timeZone: string,
	{ firstYear, lastYear }: { firstYear: number; lastYear: number },
): { name: string; block: string } {
	const canonical = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
	const [current = '', tzid = canonical] = tzlib_get_ical_block(canonical);
	const found = current.matchAll(/TZOFFSETTO:(\S+)\s+DTSTART:\S+\s+(RRULE:\S+)/g);
	const rules = new Map([...found].map(([, offset, rule]) => [offset, rule]));

	const start = Date.UTC(firstYear - 1, 11, 1);
	const end = Date.UTC(lastYear + 1, 0, 1);
	const changes = changesBetween(start, end, timeZone);
	const firstRuled = changes.length - rules.size;
	const offset = offsetAt(start, timeZone);
	const name = tzid.replace('TZID=', '');
	const lines = [
		'BEGIN:VTIMEZONE',
		`TZID:${name}`,
		...observance({ at: start, from: offset, to: offset }),
		...changes.flatMap((change, index) =>
			observance(change, index >= firstRuled ? rules.get(offsetText(change.to)) : undefined),
		),
		'END:VTIMEZONE',
	];
	return { name, block: lines.join('\r\n') };
}
