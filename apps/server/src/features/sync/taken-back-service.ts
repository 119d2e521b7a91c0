import { isRecordKind, type BodyOf, type ROUTES } from '@journal/core';

import type { Context, Viewer } from '../../context';
import { transact } from '../../db/transact';
import { Refusal } from '../../refusal';
import { isMemberOf, lockWriter, readersOf } from '../circles/access';
import { findCircle } from '../circles/circle-queries';
import { tellFeatures } from '../feature';

import { isNamedInFeed } from './sync-queries';

/**
 * Something was shared and taken back after the backup, so only the partner's device may still
 * have it. Their feed then names it, and says as always only what they may see of it.
 */
export function reportTakenBack(
	ctx: Context,
	viewer: Viewer,
	{ circleId, kind, id, isDeleted }: BodyOf<typeof ROUTES.reportTakenBack>,
): Promise<void> {
	return transact(ctx, async (tx) => {
		if (!isRecordKind(kind)) throw new Refusal('invalid', 'That is no kind of record.');
		const open = await lockWriter(tx, viewer);
		if (isDeleted) await tellFeatures(tx, (on) => on.deletionLost?.(tx, viewer, { kind, id }));
		// Only a waiting letter can be taken back, and the partner must not learn that there was one.
		if (kind === 'letter') return;
		const circle = circleId ? await findCircle(tx.db, circleId) : open;
		if (!circle || !isMemberOf(circle, viewer.id)) return;
		// Naming it twice would show that a private entry has been edited since.
		for (const userId of readersOf(circle).filter((reader) => reader !== viewer.id))
			if (!(await isNamedInFeed(tx.db, userId, { kind, id })))
				tx.changed([userId], kind, [id]);
	});
}
