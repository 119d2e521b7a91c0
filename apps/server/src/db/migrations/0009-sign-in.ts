import { primary, required, type Step } from './step';

export const signIn: Step = async ({ schema }, { key }) => {
	// It held codes that live for ten minutes, and counts of tries.
	await schema.dropTable('sign_ins').execute();
	await schema
		.createTable('sign_in_attempts')
		.addColumn('attempt_hash', key, primary)
		.addColumn('email_hash', key, required)
		.addColumn('caller_hash', key, required)
		.addColumn('position', 'integer', required)
		.addColumn('code_hash', 'text')
		.addColumn('wrong_tries', 'integer', required)
		.addColumn('created_at', key, required)
		.execute();
	await schema
		.createIndex('sign_in_attempts_email')
		.on('sign_in_attempts')
		.columns(['email_hash', 'created_at'])
		.execute();
	await schema
		.createIndex('sign_in_attempts_caller')
		.on('sign_in_attempts')
		.columns(['caller_hash', 'created_at'])
		.execute();

	await schema.alterTable('sessions').addColumn('device_name', 'text').execute();
	await schema.alterTable('sessions').addColumn('created_at', key).execute();

	await schema
		.createTable('ended_sessions')
		.addColumn('token_hash', key, primary)
		.addColumn('user_id', key)
		.addColumn('ended_at', key, required)
		.execute();
	await schema
		.createIndex('ended_sessions_user')
		.on('ended_sessions')
		.column('user_id')
		.execute();
};
