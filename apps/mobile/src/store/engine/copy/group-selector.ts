import type { RecordKind, RecordOf } from '@journal/core';
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/store/store';

interface Source<Item> {
	values(): Iterable<Item>;
}

export type Groups<Item> = ReadonlyMap<string, readonly Item[]>;

/** What is left of two lists without the start and the end that they share. */
function middlesOf<Item>(old: readonly Item[], next: readonly Item[]): [Item[], Item[]] {
	const shared = Math.min(old.length, next.length);
	let [start, end] = [0, 0];
	while (start < shared && old[start] === next[start]) start++;
	while (start + end < shared && old.at(-1 - end) === next.at(-1 - end)) end++;
	return [old.slice(start, old.length - end), next.slice(start, next.length - end)];
}

/**
 * Sorts a table or a list into named groups, each in no order. A change looks only at the items
 * around it, and the other groups stay the same arrays, so what is built on them can be kept too.
 */
export function groupSelector<Item, Params extends unknown[]>(
	selectItems: (state: RootState, ...params: Params) => Source<Item>,
	namesOf: (item: Item) => readonly string[],
): (state: RootState, ...params: Params) => Groups<Item> {
	let last: { items: readonly Item[]; groups: Groups<Item> } = { items: [], groups: new Map() };

	function regroup(source: Source<Item>): Groups<Item> {
		const items = [...source.values()];
		const [gone, come] = middlesOf(last.items, items);
		const isGone = new Set(gone);
		const changed = new Map<string, Item[]>();
		function open(name: string): Item[] {
			const group =
				changed.get(name) ?? last.groups.get(name)?.filter((one) => !isGone.has(one)) ?? [];
			changed.set(name, group);
			return group;
		}
		for (const item of gone) namesOf(item).forEach(open);
		for (const item of come) for (const name of namesOf(item)) open(name).push(item);
		const groups = [...new Map([...last.groups, ...changed])];
		last = { items, groups: new Map(groups.filter(([, group]) => group.length > 0)) };
		return last.groups;
	}

	const groupsOf = weakMapMemoize(regroup);
	return (state, ...params) => groupsOf(selectItems(state, ...params));
}

/** The stored records of a kind that pass a test. It is the same array until one of them changes. */
export function storedWhere<Kind extends RecordKind>(
	kind: Kind,
	isWanted: (record: RecordOf<Kind>) => boolean,
): (state: RootState) => readonly RecordOf<Kind>[] {
	const none: RecordOf<Kind>[] = [];
	const selectGroups = groupSelector(
		(state): Source<RecordOf<Kind>> => state.copy.tables[kind] ?? none,
		(record) => (isWanted(record) ? ['wanted'] : []),
	);
	return (state) => selectGroups(state).get('wanted') ?? none;
}
