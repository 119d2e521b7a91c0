import { randomUUID } from 'node:crypto';

import type { Db } from '../../db/tables';
import type { DailyPromptRow } from '../reveals/tables';

export interface AskedPrompt {
	readonly times: number;
	readonly questionId: string;
}

/** By prompt id. A removed question has lost its prompt, and so does not count. */
export async function askedPrompts(
	db: Db,
	circleId: string,
	promptIds: readonly string[],
): Promise<Map<string, AskedPrompt>> {
	if (promptIds.length === 0) return new Map();
	const rows = await db
		.selectFrom('reveals')
		.select(({ fn }) => ['prompt_id', fn.countAll().as('times'), fn.max('id').as('id')])
		.where('circle_id', '=', circleId)
		.where('prompt_id', 'is not', null)
		.where('prompt_id', 'in', promptIds)
		.groupBy('prompt_id')
		.$narrowType<{ prompt_id: string }>()
		.execute();
	return new Map(
		rows.map((row) => [row.prompt_id, { times: Number(row.times), questionId: row.id }]),
	);
}

export function lastAsking(
	db: Db,
	circleId: string,
	promptId: string,
): Promise<{ id: string; created_at: string } | undefined> {
	return db
		.selectFrom('reveals')
		.select(['id', 'created_at'])
		.where('circle_id', '=', circleId)
		.where('prompt_id', '=', promptId)
		.orderBy('created_at', 'desc')
		.orderBy('id')
		.executeTakeFirst();
}

export function findDailyPrompt(db: Db, circleId: string): Promise<DailyPromptRow | undefined> {
	return db
		.selectFrom('daily_prompts')
		.selectAll()
		.where('circle_id', '=', circleId)
		.executeTakeFirst();
}

export async function saveDailyPrompt(db: Db, row: DailyPromptRow): Promise<void> {
	await db
		.insertInto('daily_prompts')
		.values(row)
		.onConflict((conflict) => conflict.column('circle_id').doUpdateSet(row))
		.execute();
}

/** Lets today's question be asked again after the question with its id was removed or reworded. */
export async function freeAskAs(db: Db, circleId: string, usedId: string): Promise<void> {
	await db
		.updateTable('daily_prompts')
		.set({ ask_as: randomUUID() })
		.where('circle_id', '=', circleId)
		.where('ask_as', '=', usedId)
		.execute();
}
