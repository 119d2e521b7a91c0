import { randomUUID } from 'node:crypto';

import { compiledOnce, type Arg } from '../../db/compiled';
import type { Db, EntryRow } from '../../db/tables';

import type { ChangedEntryRow } from './tables';

export type SharedEntry = Pick<EntryRow, 'id' | 'version' | 'day_key' | 'text' | 'tags'>;

const upsertChange = compiledOnce((db, arg: Arg<ChangedEntryRow>) =>
	db
		.insertInto('changed_entries')
		.values({ entry_id: arg('entry_id'), stamp: arg('stamp') })
		.onConflict((conflict) => conflict.column('entry_id').doUpdateSet({ stamp: arg('stamp') })),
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
