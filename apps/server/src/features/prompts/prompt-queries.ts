import type { AskedQuestion } from '@journal/core/prompts';

import type { Db } from '../../db/tables';

/** Every question of a circle that has not been removed. */
export async function askedQuestions(db: Db, circleId: string): Promise<AskedQuestion[]> {
	const rows = await db
		.selectFrom('reveals')
		.select(['id', 'prompt_id as promptId', 'state', 'created_at as createdAt'])
		.where('circle_id', '=', circleId)
		.where('kind', '=', 'question')
		.execute();
	return rows.flatMap(({ state, ...row }) =>
		state === 'removed' ? [] : { ...row, state: state === 'open' ? 'pending' : state },
	);
}
