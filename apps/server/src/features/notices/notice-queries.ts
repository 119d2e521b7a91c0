import { browserSchema, type NoticeTarget, type NoticeToggles } from '@journal/core';
import { sql } from 'kysely';
import type { z } from 'zod';

import { compiledOnce, mergeable, type Arg } from '../../db/compiled';
import { insertIfNew } from '../../db/insert-if-new';
import { pipelined } from '../../db/pipelined';
import type { Db, UserRow } from '../../db/tables';
import type { Tx } from '../../db/transact';

import type { DeviceRow, NoticeTables } from './tables';

const storedBrowser = browserSchema.pick({ keys: true, reminders: true });

export type StoredDevice = Omit<DeviceRow, 'browser'> & Partial<z.infer<typeof storedBrowser>>;

function readDevice({ browser, ...device }: DeviceRow): StoredDevice {
	return browser ? { ...device, ...storedBrowser.parse(JSON.parse(browser)) } : device;
}

export async function findDevice(db: Db, session: string): Promise<StoredDevice | undefined> {
	const query = db.selectFrom('devices').selectAll().where('session', '=', session);
	const row = await query.executeTakeFirst();
	return row && readDevice(row);
}

export interface NoticeSettings {
	readonly toggles: NoticeToggles;
	readonly devices: readonly Pick<DeviceRow, 'session' | 'service'>[];
}

type SettingRow = NoticeSettings['devices'][number] & { muted: keyof NoticeToggles | null };

// One statement for both, since every shared write asks.
const settingsBy = mergeable(
	(_, arg: Arg<{ userId: string }>) =>
		sql<SettingRow>`select session, service, null as muted
			from sessions join devices on session = token_hash where user_id = ${arg('userId')}
			union all select null, null, toggle from muted_notices where user_id = ${arg('userId')}
		`,
);

export async function noticeSettingsOf(db: Db, userId: string): Promise<NoticeSettings> {
	const rows = await settingsBy(db, { userId });
	const toggles = { entries: true, reveals: true, roulette: true };
	for (const { muted } of rows) if (muted) toggles[muted] = false;
	return { toggles, devices: rows.filter(({ muted }) => !muted) };
}

export function findSessionUser(db: Db, session: string): Promise<UserRow | undefined> {
	return db
		.selectFrom('sessions')
		.innerJoin('users', 'users.id', 'sessions.user_id')
		.selectAll('users')
		.where('token_hash', '=', session)
		.executeTakeFirst();
}

/** False when the session has ended. */
export async function lockSession(tx: Tx, session: string): Promise<boolean> {
	const query = tx.db.selectFrom('sessions').select('user_id').where('token_hash', '=', session);
	return (await tx.locking(query).executeTakeFirst()) !== undefined;
}

/** Replaces the session's token, and takes the token from any session that had it. */
export async function saveDevice(
	db: Db,
	{ keys, reminders, ...rest }: StoredDevice,
): Promise<void> {
	const device = { ...rest, browser: keys ? JSON.stringify({ keys, reminders }) : null };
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

/** False when it was sent before. */
export function markReminderSent(tx: Tx, session: string, key: string): Promise<boolean> {
	return insertIfNew(tx.db, 'sent_reminders', ['session', 'key'], {
		session,
		key,
		sent_at: tx.now.toISOString(),
	});
}

export async function forgetSentReminders(db: Db, session: string, before: string): Promise<void> {
	await db
		.deleteFrom('sent_reminders')
		.where('session', '=', session)
		.where('sent_at', '<', before)
		.execute();
}

const lastOfRun = compiledOnce((db, arg: Arg<{ user_id: string }>) =>
	db.selectFrom('notice_runs').select('last_at').where('user_id', '=', arg('user_id')),
);

const saveRun = compiledOnce((db, arg: Arg<NoticeTables['notice_runs']>) =>
	db
		.insertInto('notice_runs')
		.values({ user_id: arg('user_id'), last_at: arg('last_at') })
		.onConflict((conflict) =>
			conflict.column('user_id').doUpdateSet({ last_at: arg('last_at') }),
		),
);

/** Records that one more of a run has arrived. Resolves to when the one before it did. */
export async function extendRun({ db, now }: Tx, user_id: string): Promise<string | undefined> {
	const [{ rows }] = await pipelined([
		lastOfRun(db, { user_id }),
		saveRun(db, { user_id, last_at: now.toISOString() }),
	]);
	return rows[0]?.last_at;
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
	letter: 'letters',
	event: 'events',
} as const;

/** A sign-in always is. Anything else has to be in the user's open circle, as no private entry is. */
export async function isStillNews(
	db: Db,
	userId: string,
	{ subject, subjectId }: NoticeTarget,
): Promise<boolean> {
	if (subject === 'session' || subject === 'evening') return true;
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
