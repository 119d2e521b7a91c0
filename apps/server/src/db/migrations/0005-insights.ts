import { ownedBy, primary, required, type Step } from './step';

export const insights: Step = async ({ schema }, { key }) => {
	await schema
		.createTable('changed_entries')
		.addColumn('entry_id', key, primary)
		.addColumn('stamp', key, required)
		.execute();

	await schema
		.createTable('pending_periods')
		.addColumn('circle_id', key, ownedBy('circles.id'))
		.addColumn('period_start', key, required)
		.addColumn('period', key, required)
		.addColumn('due_at', key, required)
		.addColumn('stamp', key, required)
		.addPrimaryKeyConstraint('pending_periods_key', ['circle_id', 'period_start', 'period'])
		.execute();
	await schema
		.createIndex('pending_periods_due')
		.on('pending_periods')
		.column('due_at')
		.execute();

	await schema
		.createTable('insights')
		.addColumn('id', key, primary)
		.addColumn('circle_id', key, ownedBy('circles.id'))
		.addColumn('period_start', key, required)
		.addColumn('period', key, required)
		.addColumn('themes', 'text', required)
		.addColumn('summaries', 'text', required)
		.addColumn('created_at', key, required)
		.addUniqueConstraint('insights_period', ['circle_id', 'period_start', 'period'])
		.execute();

	await schema
		.createTable('insight_sources')
		.addColumn('insight_id', key, ownedBy('insights.id'))
		.addColumn('entry_id', key, required)
		.addColumn('author_id', key, required)
		.addPrimaryKeyConstraint('insight_sources_key', ['insight_id', 'entry_id'])
		.execute();
	await schema
		.createIndex('insight_sources_entry')
		.on('insight_sources')
		.column('entry_id')
		.execute();
};
