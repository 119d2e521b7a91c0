import { sql } from 'kysely';

import { ownedBy, primary, required, type Step } from './step';

/** A plan had one spin, under its own id. That is now the spin of the next date that the plan had. */
export const yearlySpins: Step = async (db, { key }) => {
	// SQLite cannot change a primary key, so the table is made again.
	await sql`create table old_spins as select * from spins`.execute(db);
	await db.schema.dropTable('spins').execute();
	await db.schema
		.createTable('spins')
		.addColumn('id', key, primary)
		.addColumn('event_id', key, ownedBy('events.id'))
		.addColumn('circle_id', key, ownedBy('circles.id'))
		.addColumn('turn', 'integer', required)
		.addColumn('spun_by', key, required)
		.addColumn('chosen_id', key, required)
		.addColumn('odds', 'text', required)
		.addColumn('draw', 'double precision', required)
		.addColumn('spun_at', key, required)
		.addColumn('unseen_by', key)
		.addColumn('year', 'integer', required)
		.addUniqueConstraint('spins_in_turn', ['circle_id', 'turn'])
		.addUniqueConstraint('spins_once_a_year', ['event_id', 'year'])
		.execute();
	await db.schema
		.createIndex('spins_unseen')
		.on('spins')
		.columns(['circle_id', 'unseen_by'])
		.execute();
	await sql`insert into spins
		select event_id, event_id, events.circle_id, turn, spun_by, chosen_id, odds, draw, spun_at,
			unseen_by,
			case when recurs_yearly = 0 or events.date >= substr(spun_at, 1, 10)
				then cast(substr(events.date, 1, 4) as integer)
				else cast(substr(spun_at, 1, 4) as integer)
					+ case when substr(events.date, 6) < substr(spun_at, 6, 5) then 1 else 0 end
			end
		from old_spins join events on events.id = event_id`.execute(db);
	await db.schema.dropTable('old_spins').execute();

	await db.schema.alterTable('events').addColumn('spin_id', key).execute();
	await sql`update events set spin_id = id where id in (select id from spins)`.execute(db);
};
