import { ownedBy, required, type Step } from './step';

export const devices: Step = async ({ schema }, { key }) => {
	await schema
		.createTable('writes')
		.addColumn('user_id', key, ownedBy('users.id'))
		.addColumn('id', key, required)
		.addColumn('version', 'integer')
		.addColumn('created_at', key, required)
		.addPrimaryKeyConstraint('writes_key', ['user_id', 'id'])
		.execute();
	await schema.createIndex('writes_age').on('writes').column('created_at').execute();

	await schema
		.createTable('photo_removals')
		.addColumn('user_id', key, (column) => ownedBy('users.id')(column).primaryKey())
		.addColumn('total', 'integer', required)
		.execute();
};
