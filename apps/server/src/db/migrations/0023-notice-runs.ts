import { ownedBy, required, type Step } from './step';

export const noticeRuns: Step = async ({ schema }, { key }) => {
	await schema
		.createTable('notice_runs')
		.addColumn('user_id', key, (column) => ownedBy('users.id')(column).primaryKey())
		.addColumn('last_at', key, required)
		.execute();
};
