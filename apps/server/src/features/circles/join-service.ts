import { LEFT_CIRCLE, type Circle } from '@journal/core';

import type { Context, Viewer } from '../../context';
import type { CircleRow, PairCodeRow, UserRow } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { Refusal, tooMany } from '../../refusal';
import { HOUR_MS, MINUTE_MS, timesWithin } from '../../time';
import { tellFeatures } from '../feature';

import { lockViewer } from './access';
import {
	changeCircle,
	changeUser,
	findCircle,
	findPairCode,
	lockCircle,
	markPairCodeUsed,
	removeCircle,
} from './circle-queries';
import { alreadyPaired } from './circle-service';
import { hashPairCode, isLive } from './pair-code-service';
import { currentCircle } from './present-circle';

const WRONG_CODES = 10;
const WAIT_MS = 15 * MINUTE_MS;

interface JoinRequest {
	readonly code: string;
	readonly discardOwn?: boolean;
}

/** The wrong tries that count towards the next wait. Serving a wait starts the count again. */
function recentWrongTries(user: UserRow, now: Date): number[] {
	const all = timesWithin(user.wrong_joins, now, HOUR_MS + WAIT_MS);
	if (all.length < WRONG_CODES) return timesWithin(user.wrong_joins, now, HOUR_MS);
	const waitMs = Math.max(...all) + WAIT_MS - now.getTime();
	if (waitMs > 0) throw tooMany('wrong codes', waitMs);
	return [];
}

function usableCode(code: PairCodeRow | undefined, now: Date): PairCodeRow | Refusal {
	if (!code)
		return new Refusal('not_found', 'We don’t know that code. Check it with your partner.');
	if (code.used) return new Refusal('conflict', 'That circle already has two people.');
	if (!isLive(code.expires_at, now)) return new Refusal('code_expired', 'Code expired');
	return code;
}

interface Locked {
	readonly user: UserRow;
	readonly own: CircleRow | undefined;
	readonly code: PairCodeRow | undefined;
}

async function lockForJoin(tx: Tx, viewer: Viewer, codeHash: string): Promise<Locked> {
	const seen = await findPairCode(tx.db, 'code_hash', codeHash);
	for (const id of [seen?.circle_id, viewer.circleId].sort()) if (id) await lockCircle(tx, id);
	const user = await lockViewer(tx, viewer);
	return {
		user,
		own: user.circle_id ? await findCircle(tx.db, user.circle_id) : undefined,
		// Read again, now that nobody else can use or replace it.
		code: seen && (await findPairCode(tx.db, 'code_hash', codeHash)),
	};
}

async function tryJoin(tx: Tx, viewer: Viewer, request: JoinRequest): Promise<Circle | Refusal> {
	const { user, own, code } = await lockForJoin(
		tx,
		viewer,
		hashPairCode(tx.ctx.sign, request.code),
	);
	const wrongTries = recentWrongTries(user, tx.now);
	const isOwnCode = own !== undefined && own.id === code?.circle_id;
	if (isOwnCode && own.joiner_id === user.id) return currentCircle(tx, own.id);
	if (own?.joiner_id) throw alreadyPaired();
	if (isOwnCode) throw new Refusal('conflict', 'That’s your own code. Send it to your partner.');

	const usable = usableCode(code, tx.now);
	if (usable instanceof Refusal) {
		const wrongJoins = [...wrongTries, tx.now.getTime()].join(',');
		await changeUser(tx.db, user.id, { wrong_joins: wrongJoins });
		return usable;
	}
	// A circle made since this request began is not locked, so it is never discarded.
	if (own && (!request.discardOwn || own.id !== viewer.circleId)) {
		throw new Refusal(
			'own_code_waiting',
			'You have a code of your own waiting. Discard it to join.',
		);
	}

	if (own) await removeCircle(tx.db, own.id);
	await changeCircle(tx.db, usable.circle_id, { joiner_id: user.id });
	await changeUser(tx.db, user.id, { circle_id: usable.circle_id });
	await markPairCodeUsed(tx.db, usable.circle_id);
	await tellFeatures(tx, (on) => on.membersChanged?.(tx, usable.circle_id));
	const circle = await currentCircle(tx, usable.circle_id);
	if (own) tx.changed([user.id], LEFT_CIRCLE, [own.id]);
	for (const id of circle.memberIds) tx.changed([id], 'me', [id]);
	return circle;
}

export async function joinCircle(
	ctx: Context,
	viewer: Viewer,
	request: JoinRequest,
): Promise<Circle> {
	// A wrong code is returned, not thrown, so that its count is committed.
	const outcome = await transact(ctx, (tx) => tryJoin(tx, viewer, request));
	if (outcome instanceof Refusal) throw outcome;
	return outcome;
}
