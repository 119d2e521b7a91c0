import type { Step } from './step';

/** About what a phone's photo takes with its thumbnail, for those whose size was not kept. */
const USUAL_PHOTO_BYTES = 500_000;

export const limits: Step = async ({ schema }, { key }) => {
	await schema
		.alterTable('photos')
		.addColumn('bytes', 'integer', (column) => column.notNull().defaultTo(USUAL_PHOTO_BYTES))
		.execute();
	await schema.alterTable('users').addColumn('deleted_at', key).execute();
	await schema.alterTable('jobs').addColumn('timed_at', key).execute();
};
