import type { Step } from './step';

export const sealing: Step = async ({ schema }) => {
	await schema.alterTable('entries').addColumn('ciphertext', 'text').execute();
};
