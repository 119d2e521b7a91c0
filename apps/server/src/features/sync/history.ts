import { DAY_MS, type LostSpan } from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { timeOfStamp } from '../../db/change-log';
import { predatesRestore, raiseVersionFloor, readVersionFloor } from '../../db/versions';
import { defineJob } from '../../jobs/job';

import type { Cursor } from './cursor';
import { latestChange, removeSuperseded, userIdsAfter, type LoggedChange } from './sync-queries';

/** For this long every change is kept, and after that only the last one to each record. */
const KEPT_MS = 90 * DAY_MS;

const instantOf = (stamp: string): string => new Date(timeOfStamp(stamp)).toISOString();

/** The last change that the cursor's device and this database have in common, or an earlier one. */
function lastShared({ db }: Context, viewer: Viewer, { position, stamp }: Cursor) {
	return latestChange(db, viewer.id, { position, time: timeOfStamp(stamp) });
}

/**
 * Whether the cursor names a change of this database that has since been pruned. Its stamp is gone,
 * so its time has to fit between the changes on either side, with no restore since.
 */
export async function wasPruned(
	ctx: Context,
	viewer: Viewer,
	from: Cursor,
	next: LoggedChange | undefined,
): Promise<boolean> {
	const time = timeOfStamp(from.stamp);
	if (!next || time > Math.min(timeOfStamp(next.stamp), ctx.clock().getTime() - KEPT_MS))
		return false;
	const [before, shared, versionFloor] = await Promise.all([
		latestChange(ctx.db, viewer.id, { position: from.position }),
		lastShared(ctx, viewer, from),
		readVersionFloor(ctx.db),
	]);
	return (
		before?.position === shared?.position &&
		!predatesRestore({ versionFloor }, instantOf(from.stamp))
	);
}

/** A device has seen changes that this database lacks. It may be the first sign of a restore. */
export async function noteLoss(ctx: Context, viewer: Viewer, lost: Cursor): Promise<LostSpan> {
	const until = instantOf(lost.stamp);
	ctx.versionFloor = await readVersionFloor(ctx.db);
	if (!predatesRestore(ctx, until))
		ctx.versionFloor = await raiseVersionFloor(ctx.db, ctx.clock());
	// Whatever was written after the restore is later than the cursor, whichever position it has.
	return { after: instantOf((await lastShared(ctx, viewer, lost))?.stamp ?? '0'), until };
}

export const pruneChangesJob = defineJob({
	name: 'prune-changes',
	payload: z.object({}),
	everyMs: 7 * DAY_MS,
	async run({ db, clock }) {
		const before = clock().getTime() - KEPT_MS;
		for (let after: string | undefined = ''; after !== undefined;) {
			const userIds: string[] = await userIdsAfter(db, after);
			for (const userId of userIds) await removeSuperseded(db, userId, before);
			after = userIds.at(-1);
		}
	},
});
