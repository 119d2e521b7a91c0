import { expect, test } from 'vitest';

import { initialOf, marksOf, shortName } from './names';

test.each([
	['🇳🇴 Ola', '🇳🇴'],
	['👩🏽‍🚀 Sam', '👩🏽‍🚀'],
	['🏴󠁧󠁢󠁷󠁬󠁳󠁿 Rhys', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'],
	['e\u0301mile', 'É'],
	['श्रीया', 'श्री'],
	[' \u200Fנועה', 'נ'],
	['', ''],
])('%s starts with a whole character', (name, initial) => {
	expect(initialOf(name)).toBe(initial);
});

test.each([
	['Alex', 'Sam', 'A', 'S'],
	['Sam', 'sofia', 'Sa', 'So'],
	['Sam', 'Sara', 'Sm', 'Sr'],
	['Sam', 'Samantha', 'S', 'Sa'],
	['Alex Brown', 'Alex Cole', 'AB', 'AC'],
	['Sam', 'sam', 'S1', 'S2'],
])('%s and %s have different marks', (one, other, ...marks) => {
	expect(marksOf(one, other)).toEqual(marks);
});

test('a long name is never cut inside a character', () => {
	expect(shortName(`${'a'.repeat(15)}🇳🇴 Ola`)).toBe(`${'a'.repeat(15)}🇳🇴…`);
});
