import { ownedBy, required, type Step } from './step';

export const notices: Step = async ({ schema }, { key }) => {
	await schema
		.createTable('devices')
		.addColumn('session', key, (column) => ownedBy('sessions.token_hash')(column).primaryKey())
		.addColumn('service', 'text', required)
		.addColumn('token', key, (column) => column.notNull().unique())
		.execute();

	await schema
		.createTable('muted_notices')
		.addColumn('user_id', key, ownedBy('users.id'))
		.addColumn('toggle', key, required)
		.addPrimaryKeyConstraint('muted_notices_key', ['user_id', 'toggle'])
		.execute();
};
