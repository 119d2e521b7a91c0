import { expect, test } from 'vitest';

import { standingInsight, themeVerdict } from './insights';

const theme = {
	label: 'work',
	kind: 'drains',
	evidenceCount: 3,
	entryIds: ['a1', 'a2', 'b1'],
	authorIds: ['a', 'b'],
};
const insight = {
	themes: [theme],
	partnerSummaries: { a: 'Of A', b: 'Of B' },
	entryIdsByAuthor: { a: ['a1', 'a2'], b: ['b1', 'b2'] },
};
const without = (...gone: string[]) => standingInsight(insight, (id) => !gone.includes(id));

test('an insight loses what rests on an entry that is gone, and no more', () => {
	expect(without()).toEqual(insight);
	expect(without('b1')).toEqual({
		themes: [{ ...theme, evidenceCount: 2, entryIds: ['a1', 'a2'], authorIds: ['a'] }],
		partnerSummaries: { a: 'Of A' },
		entryIdsByAuthor: { a: ['a1', 'a2'], b: ['b2'] },
	});
	expect(without('a1', 'a2')).toMatchObject({ themes: [], partnerSummaries: { b: 'Of B' } });
	expect(without('a1', 'b1')).toBeNull();
});

test.each([
	[['a'], 'May be draining you'],
	[['b'], 'May be draining Ben'],
	[['b', 'a'], 'May be draining you both'],
])('a theme by %j is named for its authors', (authorIds, verdict) => {
	expect(themeVerdict({ ...theme, authorIds }, 'a', () => 'Ben')).toBe(verdict);
});
