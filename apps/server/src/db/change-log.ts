import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { forEachShape, mergeable, type Arg } from './compiled';
import type { ChangeRow, Db } from './tables';

export type Change = Pick<ChangeRow, 'user_id' | 'kind' | 'record_id'>;

const CHANGES_PER_INSERT = 50;

/** In epoch milliseconds. */
export function timeOfStamp(stamp: string): number {
	return Number(stamp.split('.')[0]);
}

export function keyOfChange({ user_id, kind, record_id }: Change): string {
	return `${user_id} ${kind} ${record_id}`;
}

interface Insert {
	/** A user's first change is one step past their latest position, the second two, and so on. */
	readonly changes: readonly (Change & { readonly step: number })[];
	readonly stamp: string;
}

const insertChanges = forEachShape((length: number) =>
	mergeable((_, arg: Arg<Insert>) => {
		const values = Array.from({ length }, (_, at) => {
			const of = (name: keyof Change | 'step') => arg(({ changes }) => changes[at]?.[name]);
			return sql`(${sql.lit(at)}, cast(${of('step')} as integer),
				${of('user_id')}, ${of('kind')}, ${of('record_id')})`;
		});
		return sql<Change>`
			with added (at, step, owner, kind, record_id) as (values ${sql.join(values)})
			insert into changes (user_id, position, stamp, kind, record_id)
			select owner, (select coalesce(max(position), 0) from changes where user_id = owner) + step,
				${arg('stamp')}, kind, record_id
			from added where exists (select 1 from users where id = owner) order by at
			on conflict do nothing returning user_id, kind, record_id`;
	}),
);

/** Returns those that it added. It leaves out any whose position was taken, or whose user is gone. */
function insertNext(db: Db, changes: readonly Change[], stamp: string): Promise<Change[]> {
	const counts = new Map<string, number>();
	const stepped = changes.map(({ user_id, kind, record_id }) => {
		const step = (counts.get(user_id) ?? 0) + 1;
		counts.set(user_id, step);
		return { user_id, kind, record_id, step };
	});
	return insertChanges(changes.length)(db, { changes: stepped, stamp });
}

/**
 * Positions follow the order of commits. The write's lock nearly always sees to that. Where two
 * writes hold different locks, the primary key makes the second wait for the first and try again.
 */
async function append(db: Db, changes: readonly Change[], stamp: string): Promise<void> {
	const added = new Set((await insertNext(db, changes, stamp)).map(keyOfChange));
	const missed = changes.filter((change) => !added.has(keyOfChange(change)));
	if (missed.length === 0) return;
	const userIds = missed.map(({ user_id }) => user_id);
	const users = await db.selectFrom('users').select('id').where('id', 'in', userIds).execute();
	const left = missed.filter(({ user_id }) => users.some(({ id }) => id === user_id));
	if (left.length > 0) await append(db, left, stamp);
}

/** The last step of a transaction, in the order of user ids, so that it cannot deadlock. */
export async function appendChanges(db: Db, changes: readonly Change[], now: Date): Promise<void> {
	if (changes.length === 0) return;
	const stamp = `${now.getTime()}.${randomUUID().slice(-10)}`;
	const inOrder = changes.toSorted((left, right) => left.user_id.localeCompare(right.user_id));
	for (let from = 0; from < inOrder.length; from += CHANGES_PER_INSERT)
		await append(db, inOrder.slice(from, from + CHANGES_PER_INSERT), stamp);
}
