import { searchableText } from '@journal/core';
import { sql, type Kysely } from 'kysely';

import type { Step } from './step';

const BATCH = 500;

interface Row {
	id: string;
	text: string;
	place_label: string | null;
	search_text: string;
}

async function foldEntriesAgain(db: Kysely<unknown>): Promise<void> {
	for (let after: string | undefined = ''; after !== undefined;) {
		const { rows }: { rows: Row[] } = await sql<Row>`
			select id, text, place_label, search_text from entries
			where id > ${after} order by id limit ${BATCH}`.execute(db);
		for (const { id, text, place_label: label, search_text: before } of rows) {
			const folded = searchableText({ text, place: label === null ? null : { label } });
			if (folded !== before)
				await sql`update entries set search_text = ${folded} where id = ${id}`.execute(db);
		}
		after = rows.at(-1)?.id;
	}
}

export const promptsAndSearch: Step = async (db) => {
	await db.schema.dropTable('daily_prompts').execute();
	await db.schema.dropTable('photo_removals').execute();
	await db.schema
		.alterTable('circles')
		.addColumn('time_zone', 'text', (column) => column.notNull().defaultTo('UTC'))
		.execute();
	await sql`
		update circles set time_zone = coalesce(
			(select time_zone from users where users.id = circles.creator_id), 'UTC')
		where closed_at is null`.execute(db);
	await foldEntriesAgain(db);
};
