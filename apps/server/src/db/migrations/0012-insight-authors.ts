import { sql } from 'kysely';

import type { Step } from './step';

/**
 * Insights name their entries by author. The ones stored so far could be wrong or unkind, so each
 * is emptied, which hides it, and queued to be made again.
 */
export const insightAuthors: Step = async (db) => {
	await db.schema
		.alterTable('insights')
		.addColumn('entry_ids', 'text', (column) => column.notNull().defaultTo('{}'))
		.execute();
	await sql`update insights set themes = '[]', summaries = '{}'`.execute(db);
	// SQLite needs a `where` between a select and `on conflict`.
	await sql`
		insert into pending_periods (circle_id, period_start, period, due_at, stamp)
		select circle_id, period_start, period, created_at, id from insights where true
		on conflict do nothing`.execute(db);
};
