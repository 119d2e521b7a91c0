import { ownedBy, primary, required, type Step } from './step';

export const accounts: Step = async ({ schema }, { key }) => {
	await schema
		.createTable('secrets')
		.addColumn('name', key, primary)
		.addColumn('value', 'text', required)
		.execute();

	await schema
		.createTable('circles')
		.addColumn('id', key, primary)
		.addColumn('creator_id', key, required)
		.addColumn('joiner_id', key)
		.addColumn('closed_at', key)
		.addColumn('keeper_id', key)
		.addColumn('premium_until', key)
		.addColumn('last_organiser_id', key)
		.addColumn('created_at', key, required)
		.execute();
	await schema.createIndex('circles_creator').on('circles').column('creator_id').execute();
	await schema.createIndex('circles_joiner').on('circles').column('joiner_id').execute();
	await schema.createIndex('circles_keeper').on('circles').column('keeper_id').execute();

	await schema
		.createTable('users')
		.addColumn('id', key, primary)
		.addColumn('email', key, (column) => column.notNull().unique())
		.addColumn('display_name', 'text', required)
		.addColumn('circle_id', key, (column) =>
			column.references('circles.id').onDelete('set null'),
		)
		.addColumn('time_zone', 'text', required)
		.addColumn('wrong_joins', 'text', required)
		.addColumn('created_at', key, required)
		.execute();
	await schema.createIndex('users_circle').on('users').column('circle_id').execute();

	await schema
		.createTable('sessions')
		.addColumn('token_hash', key, primary)
		.addColumn('user_id', key, ownedBy('users.id'))
		.addColumn('last_used_at', key, required)
		.execute();
	await schema.createIndex('sessions_user').on('sessions').column('user_id').execute();

	await schema
		.createTable('sign_ins')
		.addColumn('email_hash', key, primary)
		.addColumn('code_hash', 'text')
		.addColumn('expires_at', key, required)
		.addColumn('tries', 'integer', required)
		.addColumn('sent_times', 'text', required)
		.addColumn('wrong_times', 'text', required)
		.addColumn('touched_at', key, required)
		.execute();

	await schema
		.createTable('pair_codes')
		.addColumn('code_hash', key, primary)
		.addColumn('circle_id', key, (column) => ownedBy('circles.id')(column).unique())
		.addColumn('seed', 'text', required)
		.addColumn('expires_at', key, required)
		.addColumn('used', 'integer', required)
		.execute();

	await schema
		.createTable('jobs')
		.addColumn('key', key, primary)
		.addColumn('name', 'text', required)
		.addColumn('payload', 'text', required)
		.addColumn('run_at', key, required)
		.addColumn('attempts', 'integer', required)
		.addColumn('claim', 'text')
		.execute();
	await schema.createIndex('jobs_due').on('jobs').column('run_at').execute();
};
