import { sql } from 'kysely';

import type { Step } from './step';

/** A revealed memory also shows on the day that it tells of. */
export const memoryDays: Step = async ({ schema }) => {
	await schema
		.createIndex('reveals_told_of')
		.on('reveals')
		.columns(['circle_id', 'date'])
		.where(sql.ref('timeline_day'), 'is not', null)
		.execute();
};
