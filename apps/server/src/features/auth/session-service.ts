import { hash, randomBytes } from 'node:crypto';

import { DAY_MS } from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import type { Tx } from '../../db/transact';
import { defineJob } from '../../jobs/job';
import { signedOut } from '../../refusal';
import { HOUR_MS, isoAfter } from '../../time';

import { addSession, findSession, removeSession, removeUnused, touchSession } from './auth-queries';

const UNUSED_LIFE_MS = 180 * DAY_MS;

function hashToken(token: string): string {
	return hash('sha256', token, 'base64url');
}

export async function openSession(tx: Tx, userId: string): Promise<string> {
	const token = randomBytes(32).toString('base64url');
	await addSession(tx.db, {
		token_hash: hashToken(token),
		user_id: userId,
		last_used_at: tx.now.toISOString(),
	});
	return token;
}

export async function authenticate(ctx: Context, authorization = ''): Promise<Viewer> {
	const token = /^bearer +(\S+)$/i.exec(authorization)?.[1];
	if (!token) throw signedOut();
	const tokenHash = hashToken(token);
	const session = await findSession(ctx.db, tokenHash);
	if (!session) throw signedOut();

	const now = ctx.clock();
	const unusedMs = now.getTime() - Date.parse(session.last_used_at);
	if (unusedMs >= UNUSED_LIFE_MS) throw signedOut();
	if (unusedMs >= HOUR_MS) {
		// Reading has to go on when the disk is full.
		await touchSession(ctx.db, tokenHash, now.toISOString()).catch((error: unknown) =>
			ctx.log.failure('Renewing a session', error),
		);
	}
	return { id: session.id, tokenHash, circleId: session.circle_id, timeZone: session.time_zone };
}

export async function closeSession(ctx: Context, viewer: Viewer): Promise<void> {
	await removeSession(ctx.db, viewer.tokenHash);
	ctx.live.signOut(viewer.id, viewer.tokenHash);
}

export const sweepSessionsJob = defineJob({
	name: 'sweep-sessions',
	payload: z.object({}),
	everyMs: DAY_MS,
	run: ({ db, clock }) =>
		removeUnused(db, {
			sessions: isoAfter(clock(), -UNUSED_LIFE_MS),
			signIns: isoAfter(clock(), -DAY_MS),
		}),
});
