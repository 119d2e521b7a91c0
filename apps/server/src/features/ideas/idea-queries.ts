import type { SelectQueryBuilder } from 'kysely';

import { insertIfNew } from '../../db/insert-if-new';
import type { Db, Tables } from '../../db/tables';

import type { IdeaRow } from './tables';

export type IdeaKey = readonly [createdAt: string, id: string];

export function keyOfIdea(row: IdeaRow): IdeaKey {
	return [row.created_at, row.id];
}

export function ideasOf(db: Db, circleId: string): SelectQueryBuilder<Tables, 'ideas', object> {
	return db.selectFrom('ideas').where('circle_id', '=', circleId).where('is_deleted', '=', 0);
}

export function pageOfIdeas(
	db: Db,
	circleId: string,
	{ order, after, limit }: { order: 'asc' | 'desc'; after: IdeaKey | null; limit: number },
): Promise<IdeaRow[]> {
	const ideas = ideasOf(db, circleId)
		.selectAll()
		.orderBy('created_at', order)
		.orderBy('id', order)
		.limit(limit);
	if (!after) return ideas.execute();
	return ideas
		.where(({ eb, refTuple, tuple }) =>
			eb(refTuple('created_at', 'id'), order === 'asc' ? '>' : '<', tuple(...after)),
		)
		.execute();
}

/** Also finds deleted ones. */
export function findIdeas(db: Db, ids: readonly string[]): Promise<IdeaRow[]> {
	return db.selectFrom('ideas').selectAll().where('id', 'in', ids).execute();
}

/** False when another circle took the id at the same moment. */
export function addIdea(db: Db, row: IdeaRow): Promise<boolean> {
	return insertIfNew(db, 'ideas', ['id'], row);
}

export async function changeIdea(db: Db, id: string, change: Partial<IdeaRow>): Promise<void> {
	await db.updateTable('ideas').set(change).where('id', '=', id).execute();
}
