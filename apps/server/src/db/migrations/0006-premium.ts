import { ownedBy, primary, required, type Step } from './step';

export const premium: Step = async ({ schema }, { key }) => {
	await schema
		.createTable('subscriptions')
		.addColumn('id', key, primary)
		.addColumn('payer_id', key, ownedBy('users.id'))
		.addColumn('store', 'text', required)
		.addColumn('reference', 'text', required)
		.addColumn('expires_at', key, required)
		.addColumn('renews', 'integer', required)
		.addColumn('counts_until', key, required)
		.addColumn('as_of', key, required)
		.execute();
	await schema
		.createIndex('subscriptions_payer')
		.on('subscriptions')
		.column('payer_id')
		.execute();
};
