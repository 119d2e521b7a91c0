import { sql } from 'kysely';

import { ownedBy, primary, required, type Step } from './step';

export const reveals: Step = async ({ schema }, { key }) => {
	await schema
		.createTable('reveals')
		.addColumn('id', key, primary)
		.addColumn('circle_id', key, ownedBy('circles.id'))
		.addColumn('kind', key, required)
		.addColumn('state', key, required)
		.addColumn('topic', 'text', required)
		.addColumn('date', key)
		.addColumn('prompt_id', key)
		.addColumn('created_by', key, required)
		.addColumn('invited_id', key, required)
		.addColumn('worded_by', key, required)
		.addColumn('frozen', 'integer', required)
		.addColumn('created_at', key, required)
		.addColumn('revealed_at', key)
		.addColumn('timeline_day', key)
		.execute();
	await schema
		.createIndex('reveals_created')
		.on('reveals')
		.columns(['circle_id', 'kind', 'created_at', 'id'])
		.execute();
	await schema
		.createIndex('reveals_timeline')
		.on('reveals')
		.columns(['circle_id', 'timeline_day'])
		.where(sql.ref('timeline_day'), 'is not', null)
		.execute();
	await schema
		.createIndex('reveals_prompt')
		.on('reveals')
		.columns(['circle_id', 'prompt_id', 'id'])
		.where(sql.ref('prompt_id'), 'is not', null)
		.execute();

	await schema
		.createTable('reveal_sides')
		.addColumn('reveal_id', key, ownedBy('reveals.id'))
		.addColumn('user_id', key, ownedBy('users.id'))
		.addColumn('circle_id', key, required)
		.addColumn('kind', key, required)
		.addColumn('shelf', 'integer', required)
		.addColumn('shelved_at', key, required)
		.addColumn('version', 'integer', required)
		.addColumn('committed_at', key)
		.addColumn('nudged_at', key)
		.addColumn('opened_at', key)
		.addColumn('noted_at', key)
		.addColumn('note', 'text')
		.addColumn('text', 'text', required)
		.addPrimaryKeyConstraint('reveal_sides_key', ['reveal_id', 'user_id'])
		.execute();
	await schema
		.createIndex('reveal_sides_list')
		.on('reveal_sides')
		.columns(['user_id', 'circle_id', 'kind', 'shelf', 'shelved_at', 'reveal_id'])
		.execute();

	await schema
		.createTable('daily_prompts')
		.addColumn('circle_id', key, (column) => ownedBy('circles.id')(column).primaryKey())
		.addColumn('prompt_id', key, required)
		.addColumn('ask_as', key, required)
		.addColumn('day_key', key, required)
		.addColumn('time_zone', 'text', required)
		.execute();
};
