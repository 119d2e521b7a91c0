import { randomBytes } from 'node:crypto';

import { dayKeyAt } from '@journal/core';
import { sql } from 'kysely';

import { ownedBy, required, type Step } from './step';

export const feed: Step = async (db, { key }) => {
	await db.schema
		.createTable('changes')
		.addColumn('user_id', key, ownedBy('users.id'))
		.addColumn('position', 'integer', required)
		.addColumn('stamp', key, required)
		.addColumn('kind', key, required)
		.addColumn('record_id', key, required)
		.addPrimaryKeyConstraint('changes_key', ['user_id', 'position'])
		.execute();
	// With this first change, a device notices if an even older backup is restored later.
	const stamp = `0.${randomBytes(6).toString('base64url')}`;
	await sql`insert into changes select id, 1, ${stamp}, 'me', id from users`.execute(db);

	await db.schema
		.createTable('held_texts')
		.addColumn('user_id', key, ownedBy('users.id'))
		.addColumn('item_id', key, required)
		.addPrimaryKeyConstraint('held_texts_key', ['user_id', 'item_id'])
		.execute();

	await db.schema
		.createIndex('reveal_sides_latest')
		.on('reveal_sides')
		.columns(['user_id', 'shelved_at'])
		.execute();

	await db.schema.alterTable('events').addColumn('edited_by', key).execute();

	// Until now only memories kept the day of their reveal.
	const questions = await sql<{ id: string; revealed_at: string; time_zone: string | null }>`
		select id, revealed_at, (
			select time_zone from reveal_sides join users on users.id = user_id
			where reveal_id = reveals.id order by committed_at desc limit 1
		) as time_zone
		from reveals where revealed_at is not null and timeline_day is null`.execute(db);
	for (const { id, revealed_at, time_zone } of questions.rows) {
		const day = dayKeyAt(new Date(revealed_at), time_zone ?? 'UTC');
		await sql`update reveals set timeline_day = ${day} where id = ${id}`.execute(db);
	}
};
