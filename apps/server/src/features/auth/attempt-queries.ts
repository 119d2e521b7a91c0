import { sql } from 'kysely';

import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import type { Period } from '../../time';

import type { AttemptRow } from './tables';

const LOCK_CLASSES = { caller: 1, email: 2 } as const;

/** A lock on something that has no row. Callers are always locked before addresses. */
export async function lockHash(
	tx: Tx,
	kind: keyof typeof LOCK_CLASSES,
	hash: string,
): Promise<void> {
	if (tx.ctx.database.kind !== 'postgres') return;
	await sql`select pg_advisory_xact_lock(${LOCK_CLASSES[kind]}, hashtext(${hash}))`.execute(
		tx.db,
	);
}

/** Oldest first. */
export function attemptsOfCaller(
	db: Db,
	callerHash: string,
	{ after, until }: Period,
): Promise<AttemptRow[]> {
	return db
		.selectFrom('sign_in_attempts')
		.selectAll()
		.where('caller_hash', '=', callerHash)
		.where('created_at', '>', after)
		.where('created_at', '<=', until)
		.orderBy('created_at')
		.execute();
}

/** The wrong tries made in `counted`, plus all that the codes made in `live` still allow. */
export async function triesAgainst(
	db: Db,
	emailHash: string,
	limits: { counted: Period; live: Period; triesPerCode: number },
): Promise<number> {
	const tries = sql<number>`case when code_hash is not null and created_at > ${limits.live.after}
		then ${sql.lit(limits.triesPerCode)} else wrong_tries end`;
	const { total } = await db
		.selectFrom('sign_in_attempts')
		.select(({ fn }) => fn.sum(tries).as('total'))
		.where('email_hash', '=', emailHash)
		.where('created_at', '>', limits.counted.after)
		.where('created_at', '<=', limits.counted.until)
		.executeTakeFirstOrThrow();
	return Number(total);
}

export async function addAttempt(db: Db, attempt: Omit<AttemptRow, 'position'>): Promise<void> {
	const position = db
		.selectFrom('sign_in_attempts')
		.select(sql<number>`coalesce(max(position), 0) + 1`.as('next'))
		.where('email_hash', '=', attempt.email_hash);
	await db
		.insertInto('sign_in_attempts')
		.values({ ...attempt, position })
		.execute();
}

/** The latest of an address's attempts that has this hash in this column. */
export function findAttempt(
	db: Db,
	emailHash: string,
	column: 'attempt_hash' | 'caller_hash',
	hash: string,
): Promise<AttemptRow | undefined> {
	return db
		.selectFrom('sign_in_attempts')
		.selectAll()
		.where('email_hash', '=', emailHash)
		.where(column, '=', hash)
		.orderBy('position', 'desc')
		.limit(1)
		.executeTakeFirst();
}

export async function changeAttempt(
	db: Db,
	attemptHash: string,
	change: Partial<AttemptRow>,
): Promise<void> {
	await db
		.updateTable('sign_in_attempts')
		.set(change)
		.where('attempt_hash', '=', attemptHash)
		.execute();
}

/** One that was tried stays, or a broken mail server would give unlimited guesses. */
export async function removeUntriedAttempt(db: Db, attemptHash: string): Promise<void> {
	await db
		.deleteFrom('sign_in_attempts')
		.where('attempt_hash', '=', attemptHash)
		.where('wrong_tries', '=', 0)
		.execute();
}

export async function removeAttemptsOutside(db: Db, { after, until }: Period): Promise<void> {
	await db
		.deleteFrom('sign_in_attempts')
		.where((where) =>
			where.or([where('created_at', '<=', after), where('created_at', '>', until)]),
		)
		.execute();
}
