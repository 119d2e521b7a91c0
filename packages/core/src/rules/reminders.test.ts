import { Temporal } from '@js-temporal/polyfill';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_REMINDERS, planReminders } from './reminders';

const yearly = (date, id = 'event') => ({
	id,
	date,
	time: null,
	timeZone: null,
	recursYearly: true,
});
const once = (date, id = 'event') => ({ ...yearly(date, id), recursYearly: false });
const plan = (events, now, zone = 'UTC', marks = []) =>
	planReminders(events, new Date(now), zone, marks);
const days = ({ reminders }) => reminders.map(({ dayKey }) => dayKey);

const nineOn = (day, timeZone) =>
	day.toPlainDateTime({ hour: 9 }).toZonedDateTime(timeZone).epochMilliseconds;

/** When a phone would ring for one reminder if the app were never opened again. */
function ringsOf({ at, dayKey, repeatsYearly }, now, zone) {
	if (!repeatsYearly) return [at];
	// A yearly trigger knows only the month and the day.
	const day = Temporal.PlainDate.from(dayKey);
	const years = [-1, 0, 1, 2, 3, 4].map((count) => nineOn(day.add({ years: count }), zone));
	const rings = years.filter((ring) => ring > now);
	expect(at).toBe(rings[0]);
	return rings;
}

test('10 May in Auckland: 9 May at 09:00, this year and the next', () => {
	const now = Date.parse('2027-03-10T00:00:00Z');
	const { reminders } = plan([yearly('2019-05-10')], now, 'Pacific/Auckland');
	expect(reminders).toHaveLength(1);
	expect(ringsOf(reminders[0], now, 'Pacific/Auckland').slice(0, 2)).toEqual([
		Date.parse('2027-05-09T09:00:00+12:00'),
		Date.parse('2028-05-09T09:00:00+12:00'),
	]);
});

test('29 February is announced on the 27th, and on the 28th in a leap year', () => {
	expect(days(plan([yearly('2024-02-29')], '2027-01-01')).slice(0, 2)).toEqual([
		'2027-02-27',
		'2028-02-28',
	]);
});

test('1 March is announced on the last day of February', () => {
	expect(days(plan([yearly('2020-03-01')], '2027-01-01')).slice(0, 2)).toEqual([
		'2027-02-28',
		'2028-02-29',
	]);
});

test('a timed plan is announced on the day before the partner’s own date', () => {
	const dinner = { ...once('2027-06-12'), time: '19:00', timeZone: 'America/Los_Angeles' };
	expect(plan([dinner], '2027-06-01', 'Pacific/Auckland').reminders).toMatchObject([
		{ dayKey: '2027-06-12', localTime: '14:00', at: Date.parse('2027-06-12T09:00:00+12:00') },
	]);
});

test('nothing is set in the past, or before the original date', () => {
	expect(days(plan([once('2027-05-10')], '2027-05-09T08:59:59Z'))).toEqual(['2027-05-09']);
	expect(days(plan([once('2027-05-10')], '2027-05-09T09:00:00Z'))).toEqual([]);
	expect(plan([yearly('2030-05-10')], '2027-01-01').reminders[0]).toMatchObject({
		dayKey: '2030-05-09',
		repeatsYearly: false,
	});
});

test('the soonest 64 are kept, in order', () => {
	const start = Temporal.PlainDate.from('2027-04-01');
	const events = Array.from({ length: 100 }, (_, index) =>
		once(start.add({ days: index }).toString(), `event-${index}`),
	);
	const { reminders } = plan(events.toReversed(), '2027-03-10');
	expect(reminders.map(({ event }) => event)).toEqual(events.slice(0, MAX_REMINDERS));
});

test('a flight west over the date line does not ring a reminder twice', () => {
	const events = [yearly('2019-05-10')];
	const atHome = plan(events, '2027-05-01', 'Pacific/Auckland');
	const landed = plan(events, '2027-05-09T06:00:00-07:00', 'America/Los_Angeles', atHome.marks);
	const reopened = plan(events, '2027-05-09T08:00:00-07:00', 'America/Los_Angeles', landed.marks);
	expect(reopened.reminders[0]).toMatchObject({ dayKey: '2028-05-09', repeatsYearly: false });
	const later = plan(events, '2027-05-20', 'America/Los_Angeles', reopened.marks);
	expect(later.reminders).toMatchObject([{ dayKey: '2028-05-09', repeatsYearly: true }]);
	expect(later.marks).toHaveLength(1);
});

/** Within a day after the zone's next change of offset, if it has one in the coming half year. */
function justAfterClockChange(moment) {
	let later = moment;
	for (let days = 128; days >= 1; days /= 2) {
		const tried = later.add({ hours: days * 24 });
		if (tried.offset === moment.offset) later = tried;
	}
	return later.add({ hours: 24 });
}

function expectedRings(event, now, until, zone) {
	const rings = [];
	for (let years = 0; years <= (event.recursYearly ? 40 : 0); years += 1) {
		const own = Temporal.PlainDate.from(event.date).add({ years });
		const year = new Date(now).getUTCFullYear();
		if (own.year < year - 1 || own.year > year + 4) continue;
		const seen = event.time
			? own
					.toPlainDateTime(event.time)
					.toZonedDateTime(event.timeZone)
					.withTimeZone(zone)
					.toPlainDate()
			: own;
		rings.push(nineOn(seen.subtract({ days: 1 }), zone));
	}
	return rings.filter((ring) => ring > now && ring < until);
}

test('in every zone, from 1970 to 2100, an unopened phone rings when Temporal says', () => {
	const zones = Intl.supportedValuesOf('timeZone');
	const cases = fc.record({
		now: fc.integer({ min: 0, max: Date.UTC(2101, 0, 1) / 60_000 }),
		atClockChange: fc.boolean(),
		daysAway: fc.oneof(fc.integer({ min: -1, max: 2 }), fc.integer({ min: -11_000, max: 800 })),
		monthDay: fc.constantFrom(null, null, null, '02-29', '03-01', '01-01'),
		time: fc.constantFrom(null, null, '00:00', '02:30', '23:30'),
		eventZone: fc.constantFrom(...zones),
		recursYearly: fc.boolean(),
	});
	zones.forEach((zone, seed) => {
		for (const given of fc.sample(cases, { seed, numRuns: 5 })) {
			let moment = Temporal.Instant.fromEpochMilliseconds(
				given.now * 60_000,
			).toZonedDateTimeISO(zone);
			if (given.atClockChange) moment = justAfterClockChange(moment);
			if (moment.year < 1970) continue;
			const day = moment.toPlainDate().add({ days: given.daysAway });
			const leapYear = Math.min(2096, day.year - (day.year % 4));
			const event = {
				id: 'event',
				date: given.monthDay ? `${leapYear}-${given.monthDay}` : day.toString(),
				time: given.time,
				timeZone: given.time && given.eventZone,
				recursYearly: given.recursYearly,
			};
			const now = moment.epochMilliseconds;
			const until = now + 3 * 366 * 86_400_000;
			const rings = plan([event], now, zone).reminders.flatMap((reminder) =>
				ringsOf(reminder, now, zone),
			);
			expect(
				rings.filter((ring) => ring < until),
				JSON.stringify({ zone, now, event }),
			).toEqual(expectedRings(event, now, until, zone));
		}
	});
});
