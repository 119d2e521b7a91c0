import { sql, type Expression, type SelectQueryBuilder } from 'kysely';

import { argList, compiledOnce, forEachShape, mergeable, type Arg } from '../../db/compiled';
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
export type EntryList<Id = string> = { readonly sharedIn: Id } | { readonly privateTo: Id };

export function entriesIn(
	db: Db,
	list: EntryList<string | Expression<string>>,
): SelectQueryBuilder<Tables, 'entries', object> {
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

interface ListArgs extends Pick<ListOptions, 'limit' | 'after' | 'days' | 'authorId'> {
	readonly ownerId: string;
	readonly patterns: readonly string[];
}

/** All that the text of a list's query depends on. */
interface ListShape {
	readonly isShared: boolean;
	readonly oldestFirst: boolean;
	readonly hasAfter: boolean;
	readonly hasAuthor: boolean;
	readonly days: number | undefined;
	readonly patterns: number;
}

function buildList(shape: ListShape) {
	return compiledOnce((db, arg: Arg<ListArgs>) => {
		const order = shape.oldestFirst ? 'asc' : 'desc';
		const list = shape.isShared ? { sharedIn: arg('ownerId') } : { privateTo: arg('ownerId') };
		let query = entriesIn(db, list).select(SHOWN);
		if (shape.hasAfter) {
			const beyond = sql.raw(shape.oldestFirst ? '>' : '<');
			const key = sql.join(argList(arg, 3, ({ after }) => after));
			query = query.where(sql<boolean>`(day_key, created_at, id) ${beyond} (${key})`);
		}
		if (shape.days !== undefined)
			query = query.where(
				'day_key',
				'in',
				argList(arg, shape.days, ({ days }) => days),
			);
		if (shape.hasAuthor)
			query = query.where(
				'author_id',
				'=',
				arg(({ authorId }) => authorId),
			);
		for (const pattern of argList(arg, shape.patterns, ({ patterns }) => patterns))
			query = query.where(sql<boolean>`search_text like ${pattern} escape '!'`);
		return query
			.orderBy('day_key', order)
			.orderBy('created_at', order)
			.orderBy('id', order)
			.limit(arg('limit'));
	});
}

const keptList = forEachShape(buildList);
/** Lists of more days or terms than this come in too many lengths to keep. */
const KEPT_LENGTH = 4;

export async function readEntryList(
	db: Db,
	list: EntryList,
	{ limit, after, oldestFirst = false, terms = [], days, authorId }: ListOptions,
): Promise<ShownEntry[]> {
	// The longest term is the likeliest to rule an entry out, and each term reads the text anew.
	const patterns = terms
		.toSorted((left, right) => right.length - left.length)
		.map((term) => `%${term.replace(/[!%_]/g, '!$&')}%`);
	const isShared = 'sharedIn' in list;
	const isKept = (days?.length ?? 0) + patterns.length <= KEPT_LENGTH;
	const query = (isKept ? keptList : buildList)({
		isShared,
		oldestFirst,
		hasAfter: Boolean(after),
		hasAuthor: Boolean(authorId),
		days: days?.length,
		patterns: patterns.length,
	});
	const ownerId = isShared ? list.sharedIn : list.privateTo;
	return (await query(db, { ownerId, limit, after, days, authorId, patterns })).rows;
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

const insertEntry = mergeable((db, arg: Arg<EntryRow>) =>
	db
		.insertInto('entries')
		.columns(STORED)
		.expression(sql`values (${sql.join(STORED.map((name) => arg(name)))})`)
		.onConflict((conflict) => conflict.column('id').doNothing())
		.returning('id'),
);

/** False when the id is taken. */
export async function addEntry(db: Db, row: EntryRow): Promise<boolean> {
	return (await insertEntry(db, row)).length === 1;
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
