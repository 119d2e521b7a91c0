import type { Context, Viewer } from '../../context';
import { transact } from '../../db/transact';
import { Refusal } from '../../refusal';
import { endSessionsOfDeleted } from '../auth/session-queries';
import { readersOf } from '../circles/access';
import {
	changeCircle,
	everyCircleOf,
	lockCircle,
	lockUser,
	removeIfAbandoned,
	removeUser,
} from '../circles/circle-queries';
import { closeCircle } from '../circles/circle-service';
import { announceCircle } from '../sync/sync-service';

export async function deleteAccount(ctx: Context, viewer: Viewer): Promise<void> {
	await transact(ctx, async (tx) => {
		const circleIds = await everyCircleOf(tx.db, viewer.id);
		for (const id of circleIds) {
			const circle = await lockCircle(tx, id);
			if (!circle) continue;
			if (!circle.closed_at) await closeCircle(tx, circle, viewer.id);
			else if (circle.keeper_id === viewer.id)
				await changeCircle(tx.db, id, { keeper_id: null });
			const keeperId = readersOf(circle).find((reader) => reader !== viewer.id);
			if (keeperId) await announceCircle(tx, keeperId, id);
		}
		if ((await lockUser(tx, viewer.id))?.circle_id) {
			throw new Refusal('conflict', 'You joined a circle just now. Please try again.');
		}
		await endSessionsOfDeleted(tx, viewer.id);
		for (const feature of ctx.features) await feature.erase?.(tx, viewer.id, circleIds);
		await removeUser(tx.db, viewer.id);
		for (const id of circleIds) await removeIfAbandoned(tx.db, id);
	});
	ctx.live.signOut(viewer.id);
	await ctx.database.scrub();
}
