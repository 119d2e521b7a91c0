import { z } from 'zod';

/** Sizes count UTF-16 units of JSON. Sealed, a unit takes at most 4 bytes. */
export const CACHE_BOUNDS = {
	record: 400_000,
	total: 1_500_000,
	records: 60,
	refreshedLists: 14,
	refreshedItems: 6,
} as const;

const pageSchema = z.object({ items: z.array(z.unknown()), nextCursor: z.string().nullable() });

interface Candidate {
	readonly slot: string;
	readonly size: number;
	readonly usedAt: number;
	readonly params?: unknown;
}

/** The data as it can be stored: a page loses items from its end, anything else fits or not. */
export function fitRecord(data: unknown): { data: unknown; size: number } | undefined {
	const size = JSON.stringify(data).length;
	if (size <= CACHE_BOUNDS.record) return { data, size };
	const items = pageSchema.safeParse(data).data?.items ?? [];
	if (items.length < 2) return undefined;
	const count = Math.max(1, Math.floor((items.length * CACHE_BOUNDS.record) / size));
	return fitRecord({ items: items.slice(0, count), nextCursor: null });
}

const isList = ({ params }: Candidate): boolean => params === undefined;

/** Lists come before single items, since one list serves many screens. Then the last used. */
function byWorth<Read extends Candidate>(reads: readonly Read[]): Read[] {
	return [...reads].sort((a, b) => Number(isList(b)) - Number(isList(a)) || b.usedAt - a.usedAt);
}

export function overBudget(reads: readonly Candidate[]): string[] {
	let total = 0;
	return byWorth(reads)
		.filter(({ size }, index) => {
			total += size;
			return total > CACHE_BOUNDS.total || index >= CACHE_BOUNDS.records;
		})
		.map(({ slot }) => slot);
}

/** Which stale reads are fetched again. The rest are dropped, so a sync is bounded work. */
export function worthRefreshing<Read extends Candidate>(stale: readonly Read[]): Read[] {
	const ranked = byWorth(stale);
	return [
		...ranked.filter(isList).slice(0, CACHE_BOUNDS.refreshedLists),
		...ranked.filter((read) => !isList(read)).slice(0, CACHE_BOUNDS.refreshedItems),
	];
}
