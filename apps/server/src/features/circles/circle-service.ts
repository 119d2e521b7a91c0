import { randomUUID } from 'node:crypto';

import { changeKindField, LEFT_CIRCLE, type Circle, type PairCode } from '@journal/core';

import type { Context, Viewer } from '../../context';
import type { CircleRow } from '../../db/tables';
import type { UserRow } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { Refusal } from '../../refusal';
import { tellFeatures } from '../feature';

import { lockViewer, lockWriter, readersOf } from './access';
import {
	addCircle,
	changeCircle,
	changeUser,
	findCircle,
	removeCircle,
	removePairCode,
} from './circle-queries';
import { isLive, issuePairCode, unusedPairCode } from './pair-code-service';
import { currentCircle } from './present-circle';

export function alreadyPaired(): Refusal {
	return new Refusal('already_paired', 'You’re already in a circle.');
}

async function startCircle(tx: Tx, { id: creatorId, time_zone }: UserRow): Promise<string> {
	const id = randomUUID();
	await addCircle(tx.db, {
		id,
		creator_id: creatorId,
		joiner_id: null,
		closed_at: null,
		keeper_id: null,
		premium_until: null,
		last_organiser_id: null,
		time_zone,
		created_at: tx.now.toISOString(),
	});
	await changeUser(tx.db, creatorId, { circle_id: id });
	await tellFeatures(tx, (on) => on.membersChanged?.(tx, id));
	tx.changed([creatorId], 'me', [creatorId]);
	return id;
}

/** Asking again while waiting returns the same circle, and its code while that lasts. */
export function createCircle(ctx: Context, viewer: Viewer): Promise<PairCode & { circle: Circle }> {
	return transact(ctx, async (tx) => {
		await lockWriter(tx, viewer);
		const user = await lockViewer(tx, viewer);
		const id = user.circle_id ?? (await startCircle(tx, user));
		if ((await findCircle(tx.db, id))?.joiner_id) throw alreadyPaired();

		const waiting = await unusedPairCode(tx.db, ctx.sign, id);
		const code =
			waiting && isLive(waiting.expiresAt, tx.now) ? waiting : await issuePairCode(tx, id);
		tx.signal([viewer.id], 'me');
		return { ...code, circle: await currentCircle(tx, id) };
	});
}

export function regenerateCode(ctx: Context, viewer: Viewer): Promise<PairCode> {
	return transact(ctx, async (tx) => {
		const circle = await lockWriter(tx, viewer);
		if (!circle) throw new Refusal('conflict', 'Create a circle first.');
		if (circle.joiner_id) throw alreadyPaired();
		tx.signal([viewer.id], 'me');
		return issuePairCode(tx, circle.id);
	});
}

/** Closes a locked circle for good, or deletes it if nobody ever joined. */
export async function closeCircle(tx: Tx, circle: CircleRow, leaverId: string): Promise<void> {
	const members = readersOf(circle);
	tx.signal(members, ...changeKindField.options);
	tx.changed([leaverId], LEFT_CIRCLE, [circle.id]);
	for (const id of members) tx.changed([id], 'me', [id]);
	if (!circle.joiner_id) return removeCircle(tx.db, circle.id);

	await changeCircle(tx.db, circle.id, {
		closed_at: tx.now.toISOString(),
		keeper_id: members.find((id) => id !== leaverId),
	});
	await removePairCode(tx.db, circle.id);
	for (const id of members) await changeUser(tx.db, id, { circle_id: null });
	await tellFeatures(tx, (on) => on.membersChanged?.(tx, circle.id));
}

/** With `circleId`, a late repeat cannot close the next circle. */
export function leaveCircle(
	ctx: Context,
	viewer: Viewer,
	{ circleId, onlyIfWaiting }: { circleId?: string | null; onlyIfWaiting?: boolean },
): Promise<void> {
	return transact(ctx, async (tx) => {
		const circle = await lockWriter(tx, viewer);
		if (!circle || circle.id !== (circleId ?? circle.id)) return;
		if (onlyIfWaiting && circle.joiner_id)
			throw new Refusal('conflict', 'Your partner has just joined, so the circle stays.');
		await closeCircle(tx, circle, viewer.id);
	});
}
