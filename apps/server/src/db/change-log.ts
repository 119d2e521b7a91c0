import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { compiledOnce, type Arg } from './compiled';
import { pipelined } from './pipelined';
import type { ChangeRow, Db } from './tables';

export type Change = Pick<ChangeRow, 'user_id' | 'kind' | 'record_id'>;
type Stamped = Omit<ChangeRow, 'position'>;

/** In epoch milliseconds. */
export function timeOfStamp(stamp: string): number {
	return Number(stamp.split('.')[0]);
}

const insertNext = compiledOnce((db, arg: Arg<Stamped>) => {
	const next = sql`(select coalesce(max(position), 0) + 1 from changes where user_id = users.id)`;
	const values = [next, arg('stamp'), arg('kind'), arg('record_id')];
	return db
		.insertInto('changes')
		.columns(['user_id', 'position', 'stamp', 'kind', 'record_id'])
		.expression(sql`select id, ${sql.join(values)} from users where id = ${arg('user_id')}`)
		.onConflict((conflict) => conflict.doNothing());
});

/**
 * Positions follow the order of commits. The write's lock nearly always sees to that. Where two
 * writes hold different locks, the primary key makes the second wait for the first and try again.
 */
async function append(db: Db, change: Stamped): Promise<void> {
	const { numAffectedRows } = await insertNext(db, change);
	if (numAffectedRows === 1n) return;
	const user = db.selectFrom('users').select('id').where('id', '=', change.user_id);
	if (await user.executeTakeFirst()) await append(db, change);
}

/** The last step of a transaction, in the order of user ids, so that it cannot deadlock. */
export async function appendChanges(db: Db, changes: readonly Change[], now: Date): Promise<void> {
	const stamp = `${now.getTime()}.${randomUUID().slice(-10)}`;
	const inOrder = changes.toSorted((left, right) => left.user_id.localeCompare(right.user_id));
	await pipelined(inOrder.map((change) => append(db, { ...change, stamp })));
}
