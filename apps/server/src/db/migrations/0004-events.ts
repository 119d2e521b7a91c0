import { ownedBy, primary, required, type Step } from './step';

export const events: Step = async ({ schema }, { key }) => {
	await schema
		.createTable('events')
		.addColumn('id', key, primary)
		.addColumn('circle_id', key, ownedBy('circles.id'))
		.addColumn('is_deleted', 'integer', required)
		.addColumn('kind', 'text', required)
		.addColumn('date', key, required)
		.addColumn('time', key)
		.addColumn('time_zone', 'text')
		.addColumn('recurs_yearly', 'integer', required)
		.addColumn('is_start', 'integer', required)
		.addColumn('organiser_id', key)
		.addColumn('organiser_changed_by', key)
		.addColumn('created_by', key, required)
		.addColumn('created_at', key, required)
		.addColumn('updated_at', key, required)
		.addColumn('version', 'integer', required)
		.addColumn('edited_version', 'integer', required)
		.addColumn('title', 'text', required)
		.addColumn('title_authors', 'text', required)
		.addColumn('notes', 'text', required)
		.addColumn('notes_authors', 'text', required)
		.execute();
	await schema
		.createIndex('events_by_date')
		.on('events')
		.columns(['circle_id', 'is_deleted', 'recurs_yearly', 'date'])
		.execute();
	await schema
		.createIndex('events_start')
		.on('events')
		.columns(['circle_id', 'is_start'])
		.execute();

	await schema
		.createTable('spins')
		.addColumn('event_id', key, (column) => ownedBy('events.id')(column.primaryKey()))
		.addColumn('circle_id', key, ownedBy('circles.id'))
		.addColumn('turn', 'integer', required)
		.addColumn('spun_by', key, required)
		.addColumn('chosen_id', key, required)
		.addColumn('odds', 'text', required)
		.addColumn('draw', 'double precision', required)
		.addColumn('spun_at', key, required)
		.addColumn('unseen_by', key)
		.addUniqueConstraint('spins_in_turn', ['circle_id', 'turn'])
		.execute();
	await schema
		.createIndex('spins_unseen')
		.on('spins')
		.columns(['circle_id', 'unseen_by'])
		.execute();
};
