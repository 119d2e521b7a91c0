import type { NoticeTarget, NoticeToggles } from '@journal/core';

import { compiledOnce, type Arg } from '../../db/compiled';
import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';

import type { DeviceRow } from './tables';

export function findDevice(db: Db, session: string): Promise<DeviceRow | undefined> {
	return db.selectFrom('devices').selectAll().where('session', '=', session).executeTakeFirst();
}

export function devicesOf(db: Db, userId: string): Promise<DeviceRow[]> {
	return db
		.selectFrom('sessions')
		.innerJoin('devices', 'devices.session', 'sessions.token_hash')
		.selectAll('devices')
		.where('sessions.user_id', '=', userId)
		.execute();
}

/** False when the session has ended. */
export async function lockSession(tx: Tx, session: string): Promise<boolean> {
	const query = tx.db.selectFrom('sessions').select('user_id').where('token_hash', '=', session);
	return (await tx.locking(query).executeTakeFirst()) !== undefined;
}

/** Replaces the session's token, and takes the token from any session that had it. */
export async function saveDevice(db: Db, device: DeviceRow): Promise<void> {
	await db.deleteFrom('devices').where('session', '=', device.session).execute();
	await db
		.insertInto('devices')
		.values(device)
		.onConflict((conflict) => conflict.column('token').doUpdateSet(device))
		.execute();
}

export async function removeDevice(db: Db, token: string): Promise<void> {
	await db.deleteFrom('devices').where('token', '=', token).execute();
}

const mutedBy = compiledOnce((db, arg: Arg<{ userId: string }>) =>
	db.selectFrom('muted_notices').select('toggle').where('user_id', '=', arg('userId')),
);

export async function togglesOf(db: Db, userId: string): Promise<NoticeToggles> {
	const { rows: muted } = await mutedBy(db, { userId });
	const toggles = { entries: true, reveals: true, roulette: true };
	for (const { toggle } of muted) toggles[toggle] = false;
	return toggles;
}

export async function setToggle(
	db: Db,
	userId: string,
	toggle: keyof NoticeToggles,
	isOn: boolean,
): Promise<void> {
	const change = isOn
		? db.deleteFrom('muted_notices').where('user_id', '=', userId).where('toggle', '=', toggle)
		: db
				.insertInto('muted_notices')
				.values({ user_id: userId, toggle })
				.onConflict((conflict) => conflict.doNothing());
	await change.execute();
}

const SUBJECT_TABLES = {
	entry: 'entries',
	memory: 'reveals',
	question: 'reveals',
	event: 'events',
} as const;

/** Whether the subject is still there, in the user's open circle. A private entry is in none. */
export async function isInOpenCircle(
	db: Db,
	userId: string,
	{ subject, subjectId }: NoticeTarget,
): Promise<boolean> {
	const circleId = db
		.selectFrom(SUBJECT_TABLES[subject])
		.select('circle_id')
		.where('id', '=', subjectId);
	const user = await db
		.selectFrom('users')
		.select('id')
		.where('id', '=', userId)
		.where('circle_id', 'in', circleId)
		.executeTakeFirst();
	return user !== undefined;
}
