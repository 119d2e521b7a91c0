import fc from 'fast-check';
import { expect, test } from 'vitest';

import { groupSelector } from '@/store/engine/copy/group-selector';

const step = fc.record({
	id: fc.nat(12),
	names: fc.option(fc.uniqueArray(fc.constantFrom('a', 'b', 'c', 'd'))),
});

test('after any changes, each group holds its items, and an untouched one is the same array', () => {
	fc.assert(
		fc.property(fc.array(fc.array(step, { maxLength: 3 }), { maxLength: 30 }), (changes) => {
			const select = groupSelector(
				(table) => table,
				({ names }) => names,
			);
			let table = new Map();
			for (const change of changes) {
				const [old, before] = [table, select(table)];
				table = new Map(old);
				for (const item of change)
					if (item.names) table.set(item.id, item);
					else table.delete(item.id);

				const groups = select(table);
				for (const name of 'abcd') {
					const wanted = [...table.values()].filter(({ names }) => names.includes(name));
					const found = [...(groups.get(name) ?? [])];
					expect(found.length).toBe(wanted.length);
					expect(wanted.every((item) => found.includes(item))).toBe(true);
					const touched = change.flatMap(({ id, names }) => [names, old.get(id)?.names]);
					if (change.length === 1 && !touched.flat().includes(name))
						expect(groups.get(name)).toBe(before.get(name));
				}
			}
		}),
		{ seed: 1, numRuns: 200 },
	);
});
