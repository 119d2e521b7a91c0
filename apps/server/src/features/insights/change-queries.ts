import { randomUUID } from 'node:crypto';

import { LIMITS } from '@journal/core';
import { sql } from 'kysely';

import { mergeable, type Arg } from '../../db/compiled';
import type { CircleRow, Db, EntryRow } from '../../db/tables';

import type { ChangedEntryRow } from './tables';

export type SharedEntry = Pick<EntryRow, 'id' | 'version' | 'day_key' | 'text' | 'tags'>;

const upsertChange = mergeable((db, arg: Arg<ChangedEntryRow>) =>
	db
		.insertInto('changed_entries')
		.values({ entry_id: arg('entry_id'), stamp: arg('stamp') })
		.onConflict((conflict) => conflict.column('entry_id').doUpdateSet({ stamp: arg('stamp') }))
		.returning('entry_id'),
);

/** Runs inside every shared write, so it only marks the entry for `followChanges`. */
export async function markEntryChanged(db: Db, entryId: string): Promise<void> {
	await upsertChange(db, { entry_id: entryId, stamp: randomUUID() });
}

export function waitingChanges(db: Db, limit: number): Promise<ChangedEntryRow[]> {
	return db.selectFrom('changed_entries').selectAll().limit(limit).execute();
}

export async function clearChanges(db: Db, changes: readonly ChangedEntryRow[]): Promise<void> {
	const column = (name: keyof ChangedEntryRow): string[] => changes.map((change) => change[name]);
	await db
		.deleteFrom('changed_entries')
		.where('entry_id', 'in', column('entry_id'))
		.where('stamp', 'in', column('stamp'))
		.execute();
}

/** Those of the entries that are shared now. The join cannot reach a private one. */
export function sharedAmong(
	db: Db,
	ids: readonly string[],
): Promise<(SharedEntry & { circleId: string; premium_until: string | null })[]> {
	return db
		.selectFrom('entries')
		.innerJoin('circles', 'circles.id', 'entries.circle_id')
		.select(['entries.id', 'version', 'day_key', 'text', 'tags'])
		.select(['circles.id as circleId', 'premium_until'])
		.where('entries.id', 'in', ids)
		.execute();
}

/** Those that have too few entries for insights, not counting the ones that have just changed. */
export async function circlesNearMinimum(db: Db, ids: readonly string[]): Promise<CircleRow[]> {
	if (ids.length === 0) return [];
	const lastNeeded = sql`(select entries.id from entries where circle_id = circles.id
		and (select entry_id from changed_entries where entry_id = entries.id) is null
		order by day_key limit 1 offset ${sql.lit(LIMITS.insightEntries - 1)})`;
	return db
		.selectFrom('circles')
		.selectAll()
		.where('id', 'in', ids)
		.where(lastNeeded, 'is', null)
		.execute();
}

/** Changes neither version nor time. False, with nothing changed, if the entry was edited since. */
export async function setTags(
	db: Db,
	entry: SharedEntry,
	tags: readonly string[],
): Promise<boolean> {
	const { numUpdatedRows } = await db
		.updateTable('entries')
		.set({ tags: JSON.stringify(tags) })
		.where('id', '=', entry.id)
		.where('version', '=', entry.version)
		.executeTakeFirstOrThrow();
	return numUpdatedRows === 1n;
}
