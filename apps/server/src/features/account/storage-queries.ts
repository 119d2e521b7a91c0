import { sql, type RawBuilder } from 'kysely';

import type { Db, Tables } from '../../db/tables';

/** What a row counts for beside its text, so that tiny rows are limited too. */
export const ROW_BYTES = 500;
/** A row of a log, which holds only ids. */
const LOG_BYTES = 100;

/** A table whose rows count against their owner, or against both members of their circle. */
type Counted = {
	[Table in keyof Tables]: {
		readonly table: Table;
		readonly by: keyof Tables[Table] & string;
		readonly texts: readonly (keyof Tables[Table] & string)[];
		readonly rowBytes?: number;
	};
}[keyof Tables];

const WRITE_LOG: Counted = { table: 'writes', by: 'user_id', texts: [], rowBytes: LOG_BYTES };

// A circle's rows are ones that both partners see, so no count shows the other's private writing.
const COUNTED: readonly Counted[] = [
	{ table: 'entries', by: 'author_id', texts: ['text', 'ciphertext'] },
	{ table: 'deleted_entries', by: 'author_id', texts: [] },
	{ table: 'reveal_sides', by: 'user_id', texts: ['text'] },
	{ table: 'replies', by: 'author_id', texts: ['text'] },
	{ table: 'letters', by: 'author_id', texts: ['text'] },
	{ table: 'moods', by: 'user_id', texts: [] },
	{ table: 'circles', by: 'creator_id', texts: [] },
	// Editing one item without end grows these, until they are pruned.
	{ table: 'changes', by: 'user_id', texts: [], rowBytes: LOG_BYTES },
	WRITE_LOG,
	{ table: 'reveals', by: 'circle_id', texts: ['topic'] },
	{ table: 'events', by: 'circle_id', texts: ['title', 'notes'] },
	{ table: 'ideas', by: 'circle_id', texts: ['title', 'notes'] },
];

function bytesIn(counted: Counted, userId: string): RawBuilder<number> {
	const { table, by, texts, rowBytes = ROW_BYTES } = counted;
	const lengths = texts.map((text) => sql`coalesce(octet_length(${sql.ref(text)}), 0)`);
	const owners =
		by === 'circle_id'
			? sql`select id from circles where creator_id = ${userId} or joiner_id = ${userId}`
			: userId;
	return sql`(select coalesce(sum(${sql.join([sql.lit(rowBytes), ...lengths], sql` + `)}), 0)
		from ${sql.table(table)} where ${sql.ref(by)} in (${owners}))`;
}

async function totalOf(db: Db, tables: readonly Counted[], userId: string): Promise<number> {
	const parts = tables.map((counted) => bytesIn(counted, userId));
	const query = sql<{ total: number }>`select ${sql.join(parts, sql` + `)} as total`;
	return Number((await query.execute(db)).rows[0]?.total);
}

export function storedTextBytes(db: Db, userId: string): Promise<number> {
	return totalOf(db, COUNTED, userId);
}

export function writeLogBytes(db: Db, userId: string): Promise<number> {
	return totalOf(db, [WRITE_LOG], userId);
}

export async function storedPhotoBytes(db: Db, userId: string): Promise<number> {
	const { total } = await db
		.selectFrom('photos')
		.select(({ fn }) => fn.sum('bytes').as('total'))
		.where('owner_id', '=', userId)
		.executeTakeFirstOrThrow();
	return Number(total);
}

/** The length of the user's own shared entry, or undefined if they have none with this id. */
export async function sharedTextLength(
	db: Db,
	userId: string,
	entryId: string,
): Promise<number | undefined> {
	const entry = await db
		.selectFrom('entries')
		.select('text')
		.where('id', '=', entryId)
		.where('author_id', '=', userId)
		.where('circle_id', 'is not', null)
		.executeTakeFirst();
	return entry?.text.length;
}
