import type { RecordKind, RecordOf } from '@journal/core';
import type { AliasableExpression } from 'kysely';

import type { Context, Viewer } from '../../context';
import type { Db } from '../../db/tables';

export interface Reader extends Pick<Viewer, 'id' | 'circleId'> {
	/** Every circle that they may read: the open one, and the closed ones that they keep. */
	readonly circleIds: readonly string[];
}

/** A record's place in a first sync. `at` is a day or an instant, and the latest goes first. */
export interface Listed {
	readonly id: string;
	readonly at: string;
}

interface Collection<Kind extends RecordKind> {
	readonly kind: Kind;
	/** Queries that together list the reader's records. Each needs an index that leads to `at`. */
	list(db: Db, reader: Reader): AliasableExpression<Listed>[];
	/** Ids that the first screens need whatever their age, which go in the first page. */
	urgent?(ctx: Context, reader: Reader, limit: number): Promise<{ id: string }[]>;
	/** Those of the records that the reader may see, by the rule that the other routes use. */
	find(db: Db, reader: Reader, ids: readonly string[]): Promise<Map<string, RecordOf<Kind>>>;
}

interface Single<Kind extends RecordKind> {
	readonly kind: Kind;
	read(ctx: Context, viewer: Viewer): Promise<RecordOf<Kind>>;
}

/** A kind with many records. Every write to one calls `tx.changed`. */
export type CollectionKind = { [Kind in RecordKind]: Collection<Kind> }[RecordKind];
/** A kind with one record for each user. It is read for every request, and sent if it differs. */
export type SingleKind = { [Kind in RecordKind]: Single<Kind> }[RecordKind];
export type FeedKind = CollectionKind | SingleKind;

/** For `find`: presents the rows by id, leaving out those for which `present` gives null. */
export async function recordsById<Row extends { id: string }, Record>(
	rows: readonly Row[],
	present: (row: Row) => Promise<Record | null>,
): Promise<Map<string, Record>> {
	const records = new Map<string, Record>();
	for (const row of rows) {
		const record = await present(row);
		if (record) records.set(row.id, record);
	}
	return records;
}
