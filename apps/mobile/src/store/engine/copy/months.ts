import {
	isRecordKind,
	RECORD_SCHEMAS,
	type RecordKind,
	type RecordOf,
	syncItemSchema,
} from '@journal/core';
import { z } from 'zod';

import { FILING_DAYS } from '@/store/filing-days';

import type { Tables } from './copy-slice';

/** Records that belong to no past month. They are read before the first screen. */
const CURRENT = 'current';
/** Deletions, and records that this version of the app does not understand. */
export const UNSHOWN = 'unshown';

export const filedItemSchema = syncItemSchema.extend({
	/** Of a deletion: this device saw the record go while it could still read the circle. */
	wasSeen: z.boolean().optional(),
	/** Of the owner's own record: the circle from which this device saw it deleted or made private. */
	takenFrom: z.string().optional(),
});

export type FiledItem = z.infer<typeof filedItemSchema>;
type Key = Pick<FiledItem, 'kind' | 'id'>;
type OpenTables = { [Kind in RecordKind]?: Map<string, RecordOf<Kind>> };

/** The feed's items by month, as they are stored, and by kind, as screens read them. */
export interface Months {
	/** Files an item in place of what had its id, and returns its month. */
	put(item: FiledItem): string;
	get(key: Key): FiledItem | undefined;
	items(): FiledItem[];
	/** Leaves no sign that it was there, unlike a deletion. */
	forget(key: Key): void;
	/** Forgets every record of a circle. */
	dropCircle(circleId: string): void;
	itemsOf(month: string): FiledItem[];
	names(): string[];
	/** The months that have changed since this was last asked. */
	takeChanged(): string[];
	/** A table that has not changed is the same object as before. */
	tables(): Tables;
}

/** The record is kept as it came, so that fields of a newer server survive until an update. */
function isRecord<Kind extends RecordKind>(kind: Kind, value: unknown): value is RecordOf<Kind> {
	return value !== null && RECORD_SCHEMAS[kind].safeParse(value).success;
}

/** Null for a deletion, and undefined for nothing or for what this version does not understand. */
export function recordOf<Kind extends RecordKind>(
	kind: Kind,
	value: unknown,
): RecordOf<Kind> | null | undefined {
	if (value === null) return null;
	return isRecord(kind, value) ? value : undefined;
}

/** Empty for what belongs to no circle. */
export function circleOf(record: unknown): string {
	return Object(record).circleId ?? '';
}

/** Who wrote it or, of a plan, saved it last. Undefined for what both write, such as a reveal. */
export function writerOf(record: unknown): string | undefined {
	const { authorId, userId, editedBy } = Object(record);
	return authorId ?? userId ?? editedBy ?? undefined;
}

/** The same as the `item` of a write to that record. */
export function keyOf({ kind, id }: Key): string {
	return `${kind}:${id}`;
}

export function createMonths(): Months {
	const months = new Map<string, Map<string, FiledItem>>();
	const monthByKey = new Map<string, string>();
	const changed = new Set<string>();
	let shown: Tables = {};
	let open: OpenTables = {};

	function openTable<Kind extends RecordKind>(kind: Kind): Map<string, RecordOf<Kind>> {
		const tables: { [Only in Kind]?: Map<string, RecordOf<Only>> } = open;
		return (tables[kind] ??= new Map<string, RecordOf<Kind>>(shown[kind]));
	}

	function show<Kind extends RecordKind>(kind: Kind, { id, record }: FiledItem): string {
		if (!isRecord(kind, record)) {
			if ((open[kind] ?? shown[kind])?.has(id)) openTable(kind).delete(id);
			return UNSHOWN;
		}
		openTable(kind).set(id, record);
		return FILING_DAYS[kind]?.(record)?.slice(0, 7) ?? CURRENT;
	}

	function unfile(key: string): void {
		const month = monthByKey.get(key);
		if (month === undefined) return;
		months.get(month)?.delete(key);
		monthByKey.delete(key);
		changed.add(month);
	}

	function items(): FiledItem[] {
		return [...months.values()].flatMap((month) => [...month.values()]);
	}

	function forget(item: Key): void {
		if (isRecordKind(item.kind)) openTable(item.kind).delete(item.id);
		unfile(keyOf(item));
	}

	return {
		items,
		forget,
		get: (item) => months.get(monthByKey.get(keyOf(item)) ?? '')?.get(keyOf(item)),
		put(item) {
			const key = keyOf(item);
			const month = isRecordKind(item.kind) ? show(item.kind, item) : UNSHOWN;
			unfile(key);
			months.set(month, (months.get(month) ?? new Map()).set(key, item));
			monthByKey.set(key, month);
			changed.add(month);
			return month;
		},
		dropCircle: (circleId) =>
			items()
				.filter(({ record }) => circleOf(record) === circleId)
				.forEach(forget),
		itemsOf: (month) => [...(months.get(month)?.values() ?? [])],
		names: () => [...months.keys()],
		takeChanged() {
			const names = [...changed];
			changed.clear();
			return names;
		},
		tables() {
			shown = { ...shown, ...open };
			open = {};
			return shown;
		},
	};
}
