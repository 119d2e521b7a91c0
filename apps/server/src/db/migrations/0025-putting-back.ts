import { ownedBy, required, type Step } from './step';

export const puttingBack: Step = async ({ schema }, { key }) => {
	await schema
		.createTable('setting_times')
		.addColumn('user_id', key, ownedBy('users.id'))
		.addColumn('setting', key, required)
		.addColumn('chosen_at', key, required)
		.addPrimaryKeyConstraint('setting_times_key', ['user_id', 'setting'])
		.execute();
	await schema
		.alterTable('reveals')
		.addColumn('spans_restore', 'integer', (column) => column.notNull().defaultTo(0))
		.execute();
	for (const table of ['events', 'ideas', 'spins', 'reveals'])
		await schema.alterTable(table).addColumn('proof', 'text').execute();
};
