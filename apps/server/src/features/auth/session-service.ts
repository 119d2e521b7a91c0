import { hash, randomBytes } from 'node:crypto';

import { DAY_MS, LIMITS, type Page, type RecordOf, type SignedInDevice } from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { defineJob } from '../../jobs/job';
import { accountDeleted, notFound, Refusal, signedOut } from '../../refusal';
import { sessionId } from '../../session-id';
import { HOUR_MS, isoAfter } from '../../time';
import { lockViewer } from '../circles/access';
import { notify } from '../notices/notify';

import {
	addEndedSession,
	addSession,
	endedSessionsOf,
	findEndedSession,
	findSession,
	removeOldSessions,
	removeSession,
	sessionsOf,
	stopNoticesToUnused,
	touchSession,
} from './session-queries';

const UNUSED_LIFE_MS = 180 * DAY_MS;
/** Rows outlast their tokens, so that a clock that was wrong for a while signs nobody out. */
const KEPT_MS = 5 * 365 * DAY_MS;

function hashToken(token: string): string {
	return hash('sha256', token, 'base64url');
}

async function endSession(tx: Tx, userId: string, tokenHash: string): Promise<void> {
	await removeSession(tx.db, tokenHash);
	tx.afterCommit(() => tx.ctx.live.signOut(userId, tokenHash));
	tx.afterCommit(() => tx.ctx.live.publish([userId], ['me']));
}

/** The user's row has to be locked. Past the limit, the device unused for longest is signed out. */
export async function openSession(
	tx: Tx,
	userId: string,
	deviceName: string | null,
): Promise<string> {
	const others = await sessionsOf(tx.db, userId);
	for (const old of others.slice(LIMITS.sessions - 1))
		await endSession(tx, userId, old.token_hash);

	const token = randomBytes(32).toString('base64url');
	const now = tx.now.toISOString();
	await addSession(tx.db, {
		token_hash: hashToken(token),
		user_id: userId,
		last_used_at: now,
		device_name: deviceName,
		created_at: now,
	});
	tx.signal([userId], 'me');
	if (others.length > 0) {
		const subjectId = sessionId(hashToken(token));
		await notify(tx, userId, { kind: 'sign_in', subject: 'session', subjectId });
	}
	return token;
}

async function whyEnded(ctx: Context, tokenHash: string): Promise<Refusal> {
	const ended = await findEndedSession(ctx.db, tokenHash);
	if (!ended) return signedOut();
	if (ended.user_id === null) return accountDeleted();
	return new Refusal('session_revoked', 'This device was signed out from another one.');
}

export async function authenticate(ctx: Context, authorization = ''): Promise<Viewer> {
	const token = /^bearer +(\S+)$/i.exec(authorization)?.[1];
	if (!token) throw signedOut();
	const tokenHash = hashToken(token);
	const session = await findSession(ctx.db, tokenHash);
	if (!session) throw await whyEnded(ctx, tokenHash);

	const now = ctx.clock();
	// It is negative if the clock has been set back since.
	const unusedMs = now.getTime() - Date.parse(session.last_used_at);
	if (unusedMs >= UNUSED_LIFE_MS) throw signedOut();
	if (Math.abs(unusedMs) >= HOUR_MS) {
		// Reading has to go on when the disk is full.
		await touchSession(ctx.db, tokenHash, now.toISOString()).catch((error: unknown) =>
			ctx.log.failure('Renewing a session', error),
		);
	}
	return { id: session.id, tokenHash, circleId: session.circle_id, timeZone: session.time_zone };
}

export function signOut(ctx: Context, viewer: Viewer): Promise<void> {
	return transact(ctx, (tx) => endSession(tx, viewer.id, viewer.tokenHash));
}

export async function listSessions(ctx: Context, viewer: Viewer): Promise<Page<SignedInDevice>> {
	const unusedSince = isoAfter(ctx.clock(), -UNUSED_LIFE_MS);
	const items = (await sessionsOf(ctx.db, viewer.id))
		.filter((row) => row.last_used_at > unusedSince)
		.map((row) => ({
			id: sessionId(row.token_hash),
			isCurrent: row.token_hash === viewer.tokenHash,
			deviceName: row.device_name ?? 'Unnamed device',
			signedInAt: row.created_at,
			lastUsedAt: row.last_used_at,
		}));
	return { items, nextCursor: null };
}

export async function readSessionsRecord(
	ctx: Context,
	viewer: Viewer,
): Promise<RecordOf<'sessions'>> {
	const { items } = await listSessions(ctx, viewer);
	const byId = items.sort((left, right) => left.id.localeCompare(right.id));
	return { items: byId.map(({ lastUsedAt: _, ...session }) => session) };
}

export function revokeSession(ctx: Context, viewer: Viewer, id: string): Promise<void> {
	const hasId = (row: { token_hash: string }): boolean => sessionId(row.token_hash) === id;
	return transact(ctx, async (tx) => {
		await lockViewer(tx, viewer);
		const session = (await sessionsOf(tx.db, viewer.id)).find(hasId);
		if (!session) {
			if ((await endedSessionsOf(tx.db, viewer.id)).some(hasId)) return;
			throw notFound('device');
		}
		await addEndedSession(tx.db, {
			token_hash: session.token_hash,
			user_id: viewer.id,
			ended_at: tx.now.toISOString(),
		});
		await endSession(tx, viewer.id, session.token_hash);
	});
}

export const sweepSessionsJob = defineJob({
	name: 'sweep-sessions',
	payload: z.object({}),
	everyMs: DAY_MS,
	async run({ db, clock }) {
		await stopNoticesToUnused(db, isoAfter(clock(), -UNUSED_LIFE_MS));
		await removeOldSessions(db, isoAfter(clock(), -KEPT_MS));
	},
});
