import { ownedBy, primary, required, type Step } from './step';

export const letters: Step = async (db, { key }) => {
	await db.schema
		.createTable('letters')
		.addColumn('id', key, primary)
		.addColumn('circle_id', key, ownedBy('circles.id'))
		.addColumn('author_id', key, ownedBy('users.id'))
		.addColumn('state', key, required)
		.addColumn('chosen', key, required)
		.addColumn('opens_on', key, required)
		.addColumn('opens_at', key, required)
		.addColumn('is_morning', 'integer', required)
		.addColumn('morning_zone', key, required)
		.addColumn('event_id', key)
		.addColumn('event_starts_at', key)
		.addColumn('is_surprise', 'integer', required)
		.addColumn('opened_at', key)
		.addColumn('seen', 'integer', required)
		.addColumn('version', 'integer', required)
		.addColumn('created_at', key, required)
		.addColumn('updated_at', key, required)
		.addColumn('text', 'text', required)
		.execute();
	for (const column of ['circle_id', 'author_id', 'event_id']) {
		await db.schema
			.createIndex(`letters_${column}`)
			.on('letters')
			.columns([column, 'opens_on', 'id'])
			.execute();
	}
};
