import { ownedBy, required, type Step } from './step';

export const browsers: Step = async ({ schema }, { key }) => {
	await schema.alterTable('devices').addColumn('browser', 'text').execute();

	await schema
		.createTable('sent_reminders')
		.addColumn('session', key, ownedBy('sessions.token_hash'))
		.addColumn('key', key, required)
		.addColumn('sent_at', key, required)
		.addPrimaryKeyConstraint('sent_reminders_key', ['session', 'key'])
		.execute();
};
