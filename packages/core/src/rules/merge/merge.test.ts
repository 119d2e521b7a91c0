import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { EventFields } from '../../contract/events';

import { mergeEntry, mergeEvent, mergeTitle, type EntryContent } from './items';
import { lineOrigins, linesOf, mergeText } from './lines';

const SEEDED = { seed: 20270106, numRuns: 1000 };
const text = (slashed: string): string => slashed.replaceAll('/', '\n');

const common = fc.constantFrom('', '', 'Dinner', 'wine', 'Saturday', 'Sunday');
/** What one side does at each old line: the lines that it puts above it, and whether it keeps it. */
const steps = fc.array(
	fc.record({
		adds: fc.array(fc.option(common), { maxLength: 2 }),
		keeps: fc.constantFrom(true, true, true, false),
	}),
	{ minLength: 9, maxLength: 9 },
);

function edited(
	old: readonly string[],
	each: { adds: (string | null)[]; keeps: boolean }[],
	side: string,
): { text: string; added: string[] } {
	const places = each.slice(0, old.length + 1).map(({ adds, keeps }, at) => ({
		added: adds.map((line, index) => line ?? `${side} ${at}.${index}`),
		kept: keeps ? old.slice(at, at + 1) : [],
	}));
	return {
		text: places.flatMap(({ added, kept }) => [...added, ...kept]).join('\n'),
		added: places.flatMap(({ added }) => added),
	};
}

function holdsInOrder(whole: string, lines: readonly string[]): boolean {
	const rest = whole.split('\n').values();
	return lines.every((line) => {
		for (let next = rest.next(); !next.done; next = rest.next())
			if (next.value === line) return true;
		return false;
	});
}

test('every line that either side added or changed is in the result, in its own order', () => {
	const numbered = fc.nat(8).map((length) => Array.from({ length }, (_, at) => `old ${at}`));
	fc.assert(
		fc.property(numbered, steps, steps, (old, mySteps, theirSteps) => {
			const [mine, theirs] = [edited(old, mySteps, 'my'), edited(old, theirSteps, 'their')];
			fc.pre(mine.text !== '' && theirs.text !== '');
			const merged = mergeText(old.join('\n'), mine.text, theirs.text);
			expect(holdsInOrder(merged, mine.added)).toBe(true);
			expect(holdsInOrder(merged, theirs.added)).toBe(true);
			const keptByBoth = old.filter((_, at) => mySteps[at].keeps && theirSteps[at].keeps);
			expect(linesOf(merged).filter((line) => old.includes(line))).toEqual(keptByBoth);
		}),
		SEEDED,
	);
});

test('among repeats and blank lines too, and a side that changed nothing gives the other’s text', () => {
	fc.assert(
		fc.property(fc.array(common, { maxLength: 8 }), steps, steps, (old, one, other) => {
			const before = old.join('\n');
			const [mine, theirs] = [edited(old, one, 'my').text, edited(old, other, 'their').text];
			expect(mergeText(before, before, theirs)).toBe(theirs);
			expect(mergeText(before, mine, before)).toBe(mine);
			expect(mergeText(before, mine, mine)).toBe(mine);
			for (const side of [mine, theirs]) {
				const origins = lineOrigins(before, side);
				const added = linesOf(side).filter((_, at) => origins[at] === undefined);
				expect(holdsInOrder(mergeText(before, mine, theirs), added)).toBe(true);
				expect(holdsInOrder(mergeText(undefined, mine, theirs), linesOf(side))).toBe(true);
			}
		}),
		SEEDED,
	);
});

test.each([
	[
		'repeats and blank lines stay',
		['Saturday/Dinner', 'Saturday/Dinner//Sunday/Dinner', 'Saturday/Dinner/Book it'],
		'Saturday/Dinner/Book it//Sunday/Dinner',
	],
	[
		'each line lands under its own heading',
		['A:/wine/B:/cake', 'A:/wine/cups/B:/cake', 'A:/wine/B:/cake/forks'],
		'A:/wine/cups/B:/cake/forks',
	],
	['neighbouring lines do not clash', ['a/b', 'A/b', 'a/B'], 'A/B'],
	['both versions of one passage stand', ['a/b/c', 'a/mine/c', 'a/theirs/c'], 'a/theirs/mine/c'],
	['a changed line outlives its removal', ['a/b', 'a', 'a/B'], 'a/B'],
	['a line put above a changed one stays above it', ['a', 'new/a', 'A'], 'new/A'],
])('%s', (_, [before, mine, theirs], merged) => {
	expect(mergeText(text(before), text(mine), text(theirs))).toBe(text(merged));
});

test('thousands of repeated lines are merged whole, also past the length limit', () => {
	const middle = 'a\n\n'.repeat(3000);
	const merged = mergeText(`${middle}end`, `my start\n${middle}my end`, `${'b\n'.repeat(4000)}b`);
	expect(merged).toBe(`${'b\n'.repeat(4000)}b\nmy start\n${middle}my end`);
	expect(mergeText(middle, `mine\n${middle}`, `${middle}theirs`)).toBe(`mine\n${middle}theirs`);
});

test('among a thousand blank lines, what one side removed or changed does not come back', () => {
	const before = Array.from({ length: 1000 }, (_, at) => `<${at}>`).join('\n\n');
	const mine = (old: string) => `Top\n${old.replace('<700>', 'constructor')}\nEnd`;
	const theirs = (old: string) => old.replace('<300>\n\n', '').replace('<500>', 'Changed');
	expect(mergeText(before, mine(before), theirs(before))).toBe(mine(theirs(before)));
});

const entry: EntryContent = {
	text: 'Walk',
	visibility: 'shared',
	dayKey: '2027-03-01',
	mood: 5,
	place: null,
	photos: [{ path: 'old' }, { path: 'dropped' }],
};

test('an entry keeps the fields and photos of both, and the narrower audience', () => {
	const place = { lat: 1, lng: 2, label: 'Pier' };
	const mine = { ...entry, mood: null, photos: [{ path: 'old' }, { path: 'mine' }] };
	const photos = [...entry.photos, { path: 'theirs' }];
	const theirs = { ...entry, place, photos, dayKey: '2027-03-02' };
	expect(mergeEntry(entry, mine, theirs)).toEqual({
		...theirs,
		mood: null,
		photos: [{ path: 'old' }, { path: 'theirs' }, { path: 'mine' }],
	});
	expect(mergeEntry(undefined, mine, theirs)).toMatchObject({ mood: 5, place });
	const hidden = { ...entry, visibility: 'private' } as const;
	expect(mergeEntry(hidden, entry, hidden).visibility).toBe('private');
	expect(mergeEntry(entry, hidden, entry).visibility).toBe('private');
});

test('a plan’s date, time and zone are one field', () => {
	const before: EventFields = {
		kind: 'date_plan',
		title: 'Dinner',
		date: '2027-03-20',
		time: '19:00',
		timeZone: 'Europe/London',
		recursYearly: false,
		organiserId: null,
		notes: '',
		isStart: false,
	};
	const theirs = { ...before, timeZone: 'Asia/Tokyo', organiserId: 'b' };
	expect(mergeEvent(before, { ...before, time: '20:00' }, theirs)).toEqual({
		...before,
		time: '20:00',
		organiserId: 'b',
	});
});

test('two new titles stand side by side', () => {
	expect(mergeTitle('Dinner', 'Picnic', 'Cinema')).toBe('Cinema / Picnic');
	expect(mergeTitle('Dinner', 'Tea', 'Team night')).toBe('Team night / Tea');
	expect(mergeTitle('Dinner', 'No wine', 'wine')).toBe('wine / No wine');
	expect(mergeTitle('Dinner', 'Picnic', 'Cinema / Picnic')).toBe('Cinema / Picnic');
	expect(mergeTitle('Dinner', '', 'Cinema')).toBe('Cinema');
	expect(mergeTitle('Dinner out', 'Dinner', 'Dinner out')).toBe('Dinner');
	expect(mergeTitle('Dinner out', 'Dinner out', 'Dinner')).toBe('Dinner');
});
