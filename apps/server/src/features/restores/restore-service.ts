import type { Context, Viewer } from '../../context';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import { raiseVersionFloor } from '../../db/versions';
import { lockWriter } from '../circles/access';
import type { Feature } from '../feature';

import { heldItemsOf, holdTexts, releaseTexts } from './held-queries';

/** The database may hold tokens that were signed out since, and texts that were taken back. */
export async function markRestored(db: Db, features: readonly Feature[], now: Date): Promise<void> {
	await db.deleteFrom('sessions').execute();
	await db.deleteFrom('sign_in_attempts').execute();
	await raiseVersionFloor(db, now);
	for (const { sealedTexts } of features)
		await holdTexts(db, (await sealedTexts?.list(db)) ?? []);
}

/** The viewer's device has put back what it knew, so what is still sealed is meant. False if none was held. */
export async function releaseHeldTexts(ctx: Context, viewer: Viewer): Promise<boolean> {
	if ((await heldItemsOf(ctx.db, viewer.id)).length === 0) return false;
	await transact(ctx, async (tx) => {
		const circle = await lockWriter(tx, viewer);
		const itemIds = await heldItemsOf(tx.db, viewer.id);
		await releaseTexts(tx.db, viewer.id);
		if (!circle) return;
		for (const { sealedTexts } of ctx.features) await sealedTexts?.release(tx, viewer, itemIds);
	});
	return true;
}
