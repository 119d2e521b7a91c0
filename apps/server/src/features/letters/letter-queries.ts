import type { SelectQueryBuilder } from 'kysely';

import { insertIfNew } from '../../db/insert-if-new';
import type { Db, Tables } from '../../db/tables';

import type { LetterRow } from './tables';

export type Letters = SelectQueryBuilder<Tables, 'letters', object>;
export type LetterKey = readonly [opensOn: string, id: string];

export function keyOfLetter(row: LetterRow): LetterKey {
	return [row.opens_on, row.id];
}

export function findLetters(db: Db, ids: readonly string[]): Promise<LetterRow[]> {
	return db.selectFrom('letters').selectAll().where('id', 'in', ids).execute();
}

export function waitingLetters(db: Db): Letters {
	return db.selectFrom('letters').where('state', '=', 'waiting');
}

export function openLetters(db: Db, circleId: string): Letters {
	return db.selectFrom('letters').where('circle_id', '=', circleId).where('state', '=', 'open');
}

/** Those that have opened, and the reader's own that wait. */
export function visibleLetters(db: Db, readerId: string, circleId: string): Letters {
	return db
		.selectFrom('letters')
		.where('circle_id', '=', circleId)
		.where('state', '!=', 'deleted')
		.where((eb) => eb('state', '=', 'open').or('author_id', '=', readerId));
}

/** The latest day first, or with `asc` the earliest. */
export function pageOfLetters(
	letters: Letters,
	{ after, limit, order }: { after: LetterKey | null; limit: number; order: 'asc' | 'desc' },
): Promise<LetterRow[]> {
	return letters
		.selectAll()
		.$if(after !== null, (query) =>
			query.where(({ eb, refTuple, tuple }) =>
				eb(
					refTuple('opens_on', 'id'),
					order === 'asc' ? '>' : '<',
					tuple(...(after ?? ['', ''])),
				),
			),
		)
		.orderBy('opens_on', order)
		.orderBy('id', order)
		.limit(limit)
		.execute();
}

/** False when the id is taken. */
export function addLetter(db: Db, row: LetterRow): Promise<boolean> {
	return insertIfNew(db, 'letters', ['id'], row);
}

export async function changeLetter(db: Db, id: string, change: Partial<LetterRow>): Promise<void> {
	await db.updateTable('letters').set(change).where('id', '=', id).execute();
}
