import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { migrate } from '../migrate';
import { openSqlite } from '../sqlite';

test.each([
	{ date: '2026-03-01', yearly: 0, year: 2026 },
	{ date: '2029-03-01', yearly: 1, year: 2029 },
	{ date: '2020-06-15', yearly: 1, year: 2027 },
	{ date: '2020-03-01', yearly: 1, year: 2028 },
])('a spin from 15 June 2027 for a plan of $date is for $year', async ({ date, yearly, year }) => {
	const database = openSqlite(':memory:');
	const { db } = database;
	await migrate(database, '0021-ideas');
	await sql`pragma foreign_keys = off`.execute(db);
	await sql`insert into events (id, circle_id, is_deleted, kind, date, recurs_yearly, is_start,
			created_by, created_at, updated_at, version, edited_version, title, notes, notes_by)
		values ('plan', 'circle', 0, 'date_plan', ${date}, ${yearly}, 0, 'a', '', '', 2, 1, '', '', '[]')`.execute(
		db,
	);
	await sql`insert into spins
		values ('plan', 'circle', 1, 'a', 'b', '[]', 0.5, '2027-06-15T12:00:00.000Z', null)`.execute(db);

	await migrate(database);
	const spins = db.selectFrom('events').innerJoin('spins', 'spins.id', 'events.spin_id');
	expect(await spins.selectAll('spins').execute()).toMatchObject([
		{ id: 'plan', event_id: 'plan', chosen_id: 'b', year },
	]);
	await db.destroy();
});
