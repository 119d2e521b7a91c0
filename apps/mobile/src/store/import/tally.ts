import type { Omission } from '@journal/core/import';
import { z } from 'zod';

/** How many things of one kind a report names. It counts them all. */
const MOST_NAMES = 200;

/** Beside what the readers leave out: photos over the plan's limit, and those a browser can't read. */
export type LeftOutKind = Omission['kind'] | 'extra' | 'heic';
export type LeftOut = Omit<Omission, 'kind'> & { readonly kind: LeftOutKind };

const namedSchema = z.object({ name: z.string(), dayKey: z.string().optional() });

export const tallySchema = z.record(
	z.string(),
	z.object({ count: z.number(), named: z.array(namedSchema) }),
);

/** What was left out, by kind. */
export type Tally = z.infer<typeof tallySchema>;

export function tallyOf(leftOut: readonly LeftOut[], before: Tally = {}): Tally {
	const tally = { ...before };
	for (const { kind, name, dayKey } of leftOut) {
		const { count = 0, named = [] } = tally[kind] ?? {};
		if (kind === 'section' && named.some((other) => other.name === name)) continue;
		const isNamed = name !== undefined && named.length < MOST_NAMES;
		const added = isNamed ? [...named, { name: name.slice(0, 120), dayKey }] : named;
		tally[kind] = { count: count + 1, named: added };
	}
	return tally;
}

/** The days say when its author wrote, which of private entries is behind the lock. */
export function withoutDays(tally: Tally): Tally {
	return Object.fromEntries(
		Object.entries(tally).map(([kind, { count, named }]) => [
			kind,
			{ count, named: named.map(({ name }) => ({ name })) },
		]),
	);
}

export function joinTallies(one: Tally, other: Tally): Tally {
	const joined = { ...one };
	for (const [kind, { count, named }] of Object.entries(other)) {
		const first = one[kind] ?? { count: 0, named: [] };
		joined[kind] = { count: first.count + count, named: [...first.named, ...named] };
	}
	return joined;
}
