import { expect, test } from 'vitest';

import { nextThemeSentence } from './insight-labels';

test('the empty state names the day of the next theme, and the entries that count', () => {
	expect(nextThemeSentence('2027-01-06', false)).toBe(
		'January’s theme comes on 1 February, if a subject stands out in two shared entries from January.',
	);
	expect(nextThemeSentence('2026-12-31', true)).toMatch(/on Monday, and December’s .* 1 January/);
});
