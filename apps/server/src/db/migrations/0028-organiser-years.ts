import type { Step } from './step';

export const organiserYears: Step = async ({ schema }) => {
	await schema.alterTable('events').addColumn('organiser_year', 'integer').execute();
};
