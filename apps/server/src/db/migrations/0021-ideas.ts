import { ownedBy, primary, required, type Step } from './step';

export const ideas: Step = async ({ schema }, { key }) => {
	await schema
		.createTable('ideas')
		.addColumn('id', key, primary)
		.addColumn('circle_id', key, ownedBy('circles.id'))
		.addColumn('is_deleted', 'integer', required)
		.addColumn('setting', 'text')
		.addColumn('cost', 'text')
		.addColumn('duration', 'text')
		.addColumn('created_by', key, required)
		.addColumn('edited_by', key, required)
		.addColumn('created_at', key, required)
		.addColumn('updated_at', key, required)
		.addColumn('version', 'integer', required)
		.addColumn('title', 'text', required)
		.addColumn('title_by', key)
		.addColumn('notes', 'text', required)
		.addColumn('notes_by', 'text', required)
		.execute();
	await schema
		.createIndex('ideas_by_age')
		.on('ideas')
		.columns(['circle_id', 'is_deleted', 'created_at', 'id'])
		.execute();
	await schema.alterTable('events').addColumn('idea_id', key).execute();
};
