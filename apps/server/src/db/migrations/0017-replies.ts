import { replyIdOfNote } from '@journal/core';
import { sql } from 'kysely';

import { ownedBy, primary, required, type Step } from './step';

type Note = Record<'reveal_id' | 'user_id', string>;

export const replies: Step = async (db, { key }) => {
	await db.schema
		.createTable('replies')
		.addColumn('id', key, primary)
		.addColumn('circle_id', key, ownedBy('circles.id'))
		.addColumn('author_id', key, ownedBy('users.id'))
		.addColumn('subject', key, required)
		.addColumn('subject_id', key, required)
		.addColumn('state', key, required)
		.addColumn('seen', 'integer', required)
		.addColumn('version', 'integer', required)
		.addColumn('created_at', key, required)
		.addColumn('updated_at', key, required)
		.addColumn('text', 'text', required)
		.execute();
	for (const column of ['subject_id', 'circle_id', 'author_id']) {
		await db.schema
			.createIndex(`replies_${column}`)
			.on('replies')
			.columns([column, 'created_at', 'id'])
			.execute();
	}

	// Each partner's one note on a reveal becomes a reply that has been seen.
	const notes = sql<Note>`select reveal_id, user_id from reveal_sides where note is not null`;
	for (const { reveal_id, user_id } of (await notes.execute(db)).rows) {
		await sql`insert into replies
			select ${replyIdOfNote(reveal_id, user_id)}, circle_id, user_id, kind, reveal_id,
				'open', 1, 1, noted_at, noted_at, note
			from reveal_sides where reveal_id = ${reveal_id} and user_id = ${user_id}`.execute(db);
	}
	for (const column of ['note', 'noted_at'])
		await db.schema.alterTable('reveal_sides').dropColumn(column).execute();
};
