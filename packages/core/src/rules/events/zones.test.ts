import { Temporal } from '@js-temporal/polyfill';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { instantAt, shiftDay, wallClockAt } from '../day-keys';

import { occurrencesOf, type DayRange, type Schedule } from './occurrences';

// ALL_ZONES=1 visits every clock change of every zone. By default each zone gets a seeded few.
const IS_EXHAUSTIVE = Boolean(process.env.ALL_ZONES);
const ZONES = [...Intl.supportedValuesOf('timeZone'), 'UTC', 'Etc/GMT+12'];
const END = Temporal.Instant.from('2101-01-01T00:00Z');
const LONG = { timeout: IS_EXHAUSTIVE ? 3_600_000 : 120_000 };

const clock = { smallestUnit: 'minute' } as const;
const anyZone = fc.constantFrom(...ZONES);
const anyDay = fc.oneof(
	fc.integer({ min: 0, max: 47_846 }).map((days) => shiftDay('1970-01-01', days)),
	fc
		.tuple(fc.integer({ min: 493, max: 524 }), fc.constantFrom('02-29', '12-31', '01-01'))
		.map(([leap, date]) => `${leap * 4}-${date}`),
);
const anyTime = fc
	.integer({ min: 0, max: 1439 })
	.map((minutes) => new Temporal.PlainTime().add({ minutes }).toString(clock));

function expectedOccurrences(event: Schedule, range: DayRange, viewerZone: string) {
	const first = Temporal.PlainDate.from(event.date);
	const from = Math.max(0, Number(range.from.slice(0, 4)) - 1 - first.year);
	const to = event.recursYearly ? Number(range.to.slice(0, 4)) + 1 - first.year : 0;
	const found = [];
	for (let years = from; years <= to; years += 1) {
		const date = first.add({ years });
		const start =
			event.time && event.timeZone
				? date.toZonedDateTime({ timeZone: event.timeZone, plainTime: event.time })
				: null;
		const local = start?.withTimeZone(viewerZone);
		found.push({
			...event,
			years,
			occursOn: (local?.toPlainDate() ?? date).toString(),
			localTime: local?.toPlainTime().toString(clock) ?? null,
			startsAt: start && new Date(start.epochMilliseconds).toISOString(),
		});
	}
	return found.filter(({ occursOn }) => occursOn >= range.from && occursOn <= range.to);
}

function* clockChanges(zone: string, year: number, count: number) {
	let change: Temporal.ZonedDateTime | null = Temporal.Instant.from(
		`${year}-01-01T00:00Z`,
	).toZonedDateTimeISO(zone);
	for (let made = 0; made < count; made += 1) {
		change = change.getTimeZoneTransition('next');
		if (!change || change.epochMilliseconds >= END.epochMilliseconds) return;
		yield change;
	}
}

test('occurrences agree with Temporal in every zone, 1970 to 2100', LONG, () => {
	const cases = fc.record({
		date: anyDay,
		time: fc.option(anyTime),
		recursYearly: fc.boolean(),
		viewerZone: anyZone,
		yearsOn: fc.oneof(fc.constant(0), fc.nat(130)),
		edge: fc.integer({ min: -3, max: 3 }),
		span: fc.oneof(fc.nat(3), fc.nat(1100)),
	});
	for (const [seed, timeZone] of ZONES.entries()) {
		const property = fc.property(cases, ({ viewerZone, yearsOn, edge, span, ...rest }) => {
			const event = { ...rest, timeZone: rest.time && timeZone };
			const first = Temporal.PlainDate.from(event.date);
			const near = first.add({ years: Math.min(yearsOn, 2100 - first.year) });
			const from = near.add({ days: edge }).toString();
			const range = { from, to: shiftDay(from, span) };
			expect(occurrencesOf(event, range, viewerZone)).toEqual(
				expectedOccurrences(event, range, viewerZone),
			);
		});
		fc.assert(property, { seed, numRuns: IS_EXHAUSTIVE ? 300 : 6 });
	}
});

test('times around clock changes agree with Temporal in every zone', LONG, () => {
	const wrong: string[] = [];
	let checked = 0;
	for (const [index, zone] of ZONES.entries()) {
		const changes = IS_EXHAUSTIVE
			? clockChanges(zone, 1970, Infinity)
			: clockChanges(zone, 1970 + ((index * 37) % 130), 2);
		for (const change of changes) {
			for (const minutes of [-61, -60, -30, -1, 0, 1, 30, 59, 60, 61]) {
				const wall = change.toPlainDateTime().round('minute').add({ minutes });
				const [day = '', time = ''] = wall.toString(clock).split('T');
				const expected = wall.toZonedDateTime(zone, { disambiguation: 'compatible' });
				const instant = instantAt(day, time, zone);
				const shown = wallClockAt(instant, zone);
				const isRight =
					instant.getTime() === expected.epochMilliseconds &&
					`${shown.dayKey}T${shown.time}` === expected.toPlainDateTime().toString(clock);
				if (!isRight) wrong.push(`${zone} ${day} ${time}`);
				checked += 1;
			}
		}
	}
	expect(wrong).toEqual([]);
	expect(checked).toBeGreaterThan(IS_EXHAUSTIVE ? 300_000 : 3000);
});
