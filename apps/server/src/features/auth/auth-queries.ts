import { batched } from '../../db/batched';
import type { Db, SessionRow, SignInRow, UserRow } from '../../db/tables';
import type { Tx } from '../../db/transact';

export async function ensureSignIn(tx: Tx, emailHash: string): Promise<void> {
	const now = tx.now.toISOString();
	await tx.db
		.insertInto('sign_ins')
		.values({
			email_hash: emailHash,
			expires_at: now,
			tries: 0,
			sent_times: '',
			wrong_times: '',
			touched_at: now,
		})
		.onConflict((conflict) => conflict.column('email_hash').doUpdateSet({ touched_at: now }))
		.execute();
}

export function lockSignIn(tx: Tx, emailHash: string): Promise<SignInRow | undefined> {
	return tx
		.locking(tx.db.selectFrom('sign_ins').selectAll().where('email_hash', '=', emailHash))
		.executeTakeFirst();
}

export async function changeSignIn(
	tx: Tx,
	emailHash: string,
	change: Partial<SignInRow>,
): Promise<void> {
	await tx.db
		.updateTable('sign_ins')
		.set({ ...change, touched_at: tx.now.toISOString() })
		.where('email_hash', '=', emailHash)
		.execute();
}

export async function findOrAddUser(db: Db, user: UserRow): Promise<UserRow> {
	return db
		.insertInto('users')
		.values(user)
		.onConflict((conflict) => conflict.column('email').doUpdateSet({ email: user.email }))
		.returningAll()
		.executeTakeFirstOrThrow();
}

export async function addSession(db: Db, session: SessionRow): Promise<void> {
	await db.insertInto('sessions').values(session).execute();
}

type SessionUser = Pick<UserRow, 'id' | 'circle_id' | 'time_zone'> &
	Pick<SessionRow, 'token_hash' | 'last_used_at'>;

export const findSession = batched<SessionUser>(
	(db, tokenHashes) =>
		db
			.selectFrom('sessions')
			.innerJoin('users', 'users.id', 'sessions.user_id')
			.select([
				'users.id',
				'users.circle_id',
				'users.time_zone',
				'token_hash',
				'last_used_at',
			])
			.where('token_hash', 'in', tokenHashes)
			.execute(),
	(session) => session.token_hash,
);

export async function touchSession(db: Db, tokenHash: string, now: string): Promise<void> {
	await db
		.updateTable('sessions')
		.set({ last_used_at: now })
		.where('token_hash', '=', tokenHash)
		.execute();
}

export async function removeSession(db: Db, tokenHash: string): Promise<void> {
	await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

export async function removeUnused(
	db: Db,
	before: { sessions: string; signIns: string },
): Promise<void> {
	await db.deleteFrom('sessions').where('last_used_at', '<', before.sessions).execute();
	await db.deleteFrom('sign_ins').where('touched_at', '<', before.signIns).execute();
}
