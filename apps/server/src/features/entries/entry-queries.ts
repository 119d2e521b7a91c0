import { sql, type SelectQueryBuilder } from 'kysely';

import { compiledOnce, type Arg } from '../../db/compiled';
import type { Db, EntryRow, Tables } from '../../db/tables';
import type { DayWindow } from '../day-source';

const SHOWN = [
	'id',
	'author_id',
	'circle_id',
	'day_key',
	'created_at',
	'updated_at',
	'version',
	'mood',
	'link_key',
	'photos',
	'tags',
	'place_label',
	'place_lat',
	'place_lng',
	'text',
	'ciphertext',
] as const;
const STORED = [...SHOWN, 'excerpt', 'search_text'] as const;
const PREVIEWED = [
	'id',
	'author_id',
	'day_key',
	'created_at',
	'mood',
	'link_key',
	'photos',
	'excerpt',
] as const;

export type ShownEntry = Pick<EntryRow, (typeof SHOWN)[number]>;
export type PreviewedEntry = Pick<EntryRow, (typeof PREVIEWED)[number]>;
export type EntryKey = readonly [dayKey: string, createdAt: string, id: string];

/** The only two places that a list of entries can come from. */
export type EntryList = { readonly sharedIn: string } | { readonly privateTo: string };

export function entriesIn(db: Db, list: EntryList): SelectQueryBuilder<Tables, 'entries', object> {
	const entries = db.selectFrom('entries');
	return 'sharedIn' in list
		? entries.where('circle_id', '=', list.sharedIn)
		: entries.where('author_id', '=', list.privateTo).where('circle_id', 'is', null);
}

export function keyOfEntry(row: ShownEntry): EntryKey {
	return [row.day_key, row.created_at, row.id];
}

interface ListOptions {
	readonly limit: number;
	readonly after?: EntryKey | null;
	readonly oldestFirst?: boolean;
	readonly terms?: readonly string[];
	readonly days?: readonly string[];
	readonly authorId?: string;
}

export function readEntryList(
	db: Db,
	list: EntryList,
	options: ListOptions,
): Promise<ShownEntry[]> {
	const { limit, after, oldestFirst, terms = [], days, authorId } = options;
	const order = oldestFirst ? 'asc' : 'desc';
	let query = entriesIn(db, list).select(SHOWN);
	if (after) {
		const beyond = sql.raw(oldestFirst ? '>' : '<');
		query = query.where(sql<boolean>`(day_key, created_at, id) ${beyond} (${sql.join(after)})`);
	}
	if (days) query = query.where('day_key', 'in', days);
	if (authorId) query = query.where('author_id', '=', authorId);
	// The longest term is the likeliest to rule an entry out, and each term reads the text anew.
	for (const term of terms.toSorted((left, right) => right.length - left.length)) {
		const pattern = `%${term.replace(/[!%_]/g, '!$&')}%`;
		query = query.where(sql<boolean>`search_text like ${pattern} escape '!'`);
	}
	return query
		.orderBy('day_key', order)
		.orderBy('created_at', order)
		.orderBy('id', order)
		.limit(limit)
		.execute();
}

export function previewDays(
	db: Db,
	circleId: string,
	{ until, days }: DayWindow,
): Promise<PreviewedEntry[]> {
	const shared = entriesIn(db, { sharedIn: circleId }).where('day_key', '<=', until);
	const latestDays = shared.select('day_key').distinct().orderBy('day_key', 'desc').limit(days);
	const firstDay = db
		.selectFrom(latestDays.as('latest'))
		.select(({ fn }) => fn.min('day_key').as('day'));
	return shared.select(PREVIEWED).where('day_key', '>=', firstDay).execute();
}

export async function firstSharedDay(db: Db, circleId: string): Promise<string | undefined> {
	const first = entriesIn(db, { sharedIn: circleId })
		.select('day_key')
		.orderBy('day_key')
		.limit(1);
	return (await first.executeTakeFirst())?.day_key;
}

/** Finds any entry. Check `maySeeEntry` before handing the row on. */
export function findEntry(db: Db, id: string): Promise<ShownEntry | undefined> {
	return db.selectFrom('entries').select(SHOWN).where('id', '=', id).executeTakeFirst();
}

export function findEntries(db: Db, ids: readonly string[]): Promise<ShownEntry[]> {
	return db.selectFrom('entries').select(SHOWN).where('id', 'in', ids).execute();
}

const authorById = compiledOnce((db, arg: Arg<{ id: string }>) => {
	const among = (table: 'entries' | 'deleted_entries') =>
		db.selectFrom(table).select('author_id').where('id', '=', arg('id'));
	return among('entries').unionAll(among('deleted_entries'));
});

/** Who has used this id, for an entry that is there or for one that was deleted. */
export async function authorOfId(db: Db, id: string): Promise<string | undefined> {
	return (await authorById(db, { id })).rows[0]?.author_id;
}

const insertEntry = compiledOnce((db, arg: Arg<EntryRow>) =>
	db
		.insertInto('entries')
		.columns(STORED)
		.expression(sql`values (${sql.join(STORED.map(arg))})`)
		.onConflict((conflict) => conflict.column('id').doNothing()),
);

/** False when the id is taken. */
export async function addEntry(db: Db, row: EntryRow): Promise<boolean> {
	return (await insertEntry(db, row)).numAffectedRows === 1n;
}

/** False when the entry is no longer at `baseVersion`. */
export async function replaceEntry(
	db: Db,
	{ id, ...row }: ShownEntry,
	baseVersion: number,
): Promise<boolean> {
	const result = await db
		.updateTable('entries')
		.set(row)
		.where('id', '=', id)
		.where('version', '=', baseVersion)
		.executeTakeFirstOrThrow();
	return result.numUpdatedRows === 1n;
}

export async function removeEntry(
	db: Db,
	{ id, author_id }: Pick<EntryRow, 'id' | 'author_id'>,
): Promise<void> {
	await db.deleteFrom('entries').where('id', '=', id).execute();
	await db
		.insertInto('deleted_entries')
		.values({ id, author_id })
		.onConflict((conflict) => conflict.doNothing())
		.execute();
}

/** Shared or private. */
export async function hasWrittenSince(db: Db, authorId: string, since: string): Promise<boolean> {
	const entry = await db
		.selectFrom('entries')
		.select('id')
		.where('author_id', '=', authorId)
		.where('created_at', '>=', since)
		.limit(1)
		.executeTakeFirst();
	return entry !== undefined;
}
