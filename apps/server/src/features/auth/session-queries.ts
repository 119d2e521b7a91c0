import { batched } from '../../db/batched';
import { argList, compiledOnce, forEachShape, type Arg } from '../../db/compiled';
import type { Db, UserRow } from '../../db/tables';
import type { Tx } from '../../db/transact';

import type { EndedSessionRow, SessionRow } from './tables';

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

const sessionsByHash = forEachShape((length: number) =>
	compiledOnce((db, arg: Arg<readonly string[]>) =>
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
			.where(
				'token_hash',
				'in',
				argList(arg, length, (hashes) => hashes),
			),
	),
);

export const findSession = batched<SessionUser>(
	async (db, tokenHashes) => (await sessionsByHash(tokenHashes.length)(db, tokenHashes)).rows,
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

/** Most recently used first. */
export function sessionsOf(db: Db, userId: string): Promise<SessionRow[]> {
	return db
		.selectFrom('sessions')
		.selectAll()
		.where('user_id', '=', userId)
		.orderBy('last_used_at', 'desc')
		.orderBy('token_hash')
		.execute();
}

export async function addEndedSession(db: Db, ended: EndedSessionRow): Promise<void> {
	await db.insertInto('ended_sessions').values(ended).execute();
}

export function findEndedSession(db: Db, tokenHash: string): Promise<EndedSessionRow | undefined> {
	return db
		.selectFrom('ended_sessions')
		.selectAll()
		.where('token_hash', '=', tokenHash)
		.executeTakeFirst();
}

export function endedSessionsOf(db: Db, userId: string): Promise<EndedSessionRow[]> {
	return db.selectFrom('ended_sessions').selectAll().where('user_id', '=', userId).execute();
}

/** Keeps the hashes of a deleted account's tokens, and nothing that says whose they were. */
export async function endSessionsOfDeleted({ db, now }: Tx, userId: string): Promise<void> {
	const ended_at = now.toISOString();
	for (const { token_hash } of await sessionsOf(db, userId)) {
		await addEndedSession(db, { token_hash, user_id: null, ended_at });
	}
	await db.deleteFrom('sessions').where('user_id', '=', userId).execute();
	await db
		.updateTable('ended_sessions')
		.set({ user_id: null })
		.where('user_id', '=', userId)
		.execute();
}

export async function stopNoticesToUnused(db: Db, before: string): Promise<void> {
	const unused = db
		.selectFrom('sessions')
		.select('token_hash')
		.where('last_used_at', '<', before);
	await db.deleteFrom('devices').where('session', 'in', unused).execute();
}

export async function removeOldSessions(db: Db, before: string): Promise<void> {
	await db.deleteFrom('sessions').where('last_used_at', '<', before).execute();
	await db.deleteFrom('ended_sessions').where('ended_at', '<', before).execute();
}
