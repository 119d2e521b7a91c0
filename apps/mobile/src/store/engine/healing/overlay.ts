import { isRecordKind, LEFT_CIRCLE, type RecordKind, type RecordOf } from '@journal/core';

import type { Tables } from '@/store/engine/copy/copy-slice';
import { circleOf, recordOf } from '@/store/engine/copy/months';

import type { Difference } from './differences';

type Table<Kind extends RecordKind> = ReadonlyMap<string, RecordOf<Kind>>;

function overlaid<Kind extends RecordKind>(
	kind: Kind,
	served: Table<Kind> | undefined,
	differences: readonly Difference[],
): Table<Kind> | undefined {
	const own = differences.filter((one) => one.kind === kind);
	const left = new Set(differences.flatMap((one) => (one.kind === LEFT_CIRCLE ? one.id : [])));
	if (own.length === 0 && left.size === 0) return served;
	const table = new Map([...(served ?? [])].filter(([, record]) => !left.has(circleOf(record))));
	for (const { id, held } of own) {
		const record = recordOf(kind, held);
		if (record) table.set(id, record);
		else if (record === null) table.delete(id);
	}
	return table;
}

/** The server's tables with what this device knows better. An unchanged table stays the same object. */
export function createOverlay(): (served: Tables, differences: readonly Difference[]) => Tables {
	let last: { served: Tables; shown: Tables; differences?: unknown } = { served: {}, shown: {} };
	return (served, differences) => {
		if (differences.length === 0) return served;
		const kinds = new Set([...Object.keys(served), ...differences.map(({ kind }) => kind)]);
		const changed = [...kinds]
			.filter(isRecordKind)
			.filter(
				(kind) => differences !== last.differences || served[kind] !== last.served[kind],
			)
			.map((kind) => [kind, overlaid<RecordKind>(kind, served[kind], differences)]);
		last = { served, differences, shown: { ...last.shown, ...Object.fromEntries(changed) } };
		return last.shown;
	};
}
