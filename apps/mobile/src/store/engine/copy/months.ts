import {
	isRecordKind,
	RECORD_SCHEMAS,
	type RecordKind,
	type RecordOf,
	type SyncItem,
} from '@journal/core';

import { FILING_DAYS } from '@/store/filing-days';

import type { Tables } from './copy-slice';

/** Records that belong to no past month. They are read before the first screen. */
export const CURRENT = 'current';
/** Deletions, and records that this version of the app does not understand. */
export const UNSHOWN = 'unshown';

type OpenTables = { [Kind in RecordKind]?: Map<string, RecordOf<Kind>> };

/** The feed's items by month, as they are stored, and by kind, as screens read them. */
export interface Months {
	/** Files an item in place of what had its id, and returns its month. */
	put(item: SyncItem): string;
	/** Forgets every record of a circle. */
	dropCircle(circleId: string): void;
	itemsOf(month: string): SyncItem[];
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

function keyOf({ kind, id }: SyncItem): string {
	return `${kind}/${id}`;
}

export function createMonths(): Months {
	const months = new Map<string, Map<string, SyncItem>>();
	const monthByKey = new Map<string, string>();
	const changed = new Set<string>();
	let shown: Tables = {};
	let open: OpenTables = {};

	function openTable<Kind extends RecordKind>(kind: Kind): Map<string, RecordOf<Kind>> {
		const tables: { [Only in Kind]?: Map<string, RecordOf<Only>> } = open;
		return (tables[kind] ??= new Map<string, RecordOf<Kind>>(shown[kind]));
	}

	function show<Kind extends RecordKind>(kind: Kind, { id, record }: SyncItem): string {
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

	return {
		put(item) {
			const key = keyOf(item);
			const month = isRecordKind(item.kind) ? show(item.kind, item) : UNSHOWN;
			unfile(key);
			months.set(month, (months.get(month) ?? new Map()).set(key, item));
			monthByKey.set(key, month);
			changed.add(month);
			return month;
		},
		dropCircle(circleId) {
			for (const item of [...months.values()].flatMap((items) => [...items.values()])) {
				if (Object(item.record).circleId !== circleId) continue;
				if (isRecordKind(item.kind)) openTable(item.kind).delete(item.id);
				unfile(keyOf(item));
			}
		},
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
