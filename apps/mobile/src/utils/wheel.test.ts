import { drawnOrganiser, rouletteOdds } from '@journal/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { drawnAngle, restingRotation, SLICE_DEGREES, sliceOwners } from './wheel';

const oddsAfter = (last: string | null) => rouletteOdds(['a', 'b'], last);

test('the slices show the true odds', () => {
	expect(sliceOwners(oddsAfter(null)).join('')).toBe('ababababab');
	expect(sliceOwners(oddsAfter('a')).sort().join('')).toBe('aaabbbbbbb');
	expect(sliceOwners(oddsAfter('b')).sort().join('')).toBe('aaaaaaabbb');
});

test('from anywhere and either way, it stops well inside a slice of whoever was drawn', () => {
	const step = fc.oneof(fc.nat(999_999), fc.constantFrom(299_999, 300_000, 500_000, 700_000));
	const property = fc.property(
		fc.constantFrom('a', 'b', null),
		step,
		fc.integer({ min: -5000, max: 5000 }),
		fc.constantFrom(1, -1),
		(last, millionths, from, direction) => {
			const [odds, draw] = [oddsAfter(last), millionths / 1_000_000];
			const to = restingRotation(from, drawnAngle(odds, draw), direction);
			const underPointer = (((-to % 360) + 360) % 360) / SLICE_DEGREES;
			expect(sliceOwners(odds)[Math.floor(underPointer)]).toBe(drawnOrganiser(odds, draw));
			expect(Math.abs((underPointer % 1) - 0.5)).toBeLessThan(0.36);
			expect((to - from) * direction).toBeGreaterThanOrEqual(720);
		},
	);
	fc.assert(property, { seed: 3, numRuns: 2000 });
});
