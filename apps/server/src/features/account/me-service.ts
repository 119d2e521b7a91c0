import type { BodyOf, Me, ROUTES } from '@journal/core';

import type { Context, Viewer } from '../../context';
import { transact } from '../../db/transact';
import { signedOut } from '../../refusal';
import { presentUser } from '../auth/present-user';
import { lockWriter, readersOf } from '../circles/access';
import { changeUser, findCircle, findUsers, keptCircles } from '../circles/circle-queries';
import { followSharedZone } from '../circles/circle-zone-service';
import { unusedPairCode } from '../circles/pair-code-service';
import { presentCircle } from '../circles/present-circle';
import { pushTokenOf } from '../notices/notify';
import { rescheduleReminders } from '../notices/reminder-service';
import { recordChoice } from '../restores/setting-queries';

export async function readMe({ db, clock, sign, config }: Context, viewer: Viewer): Promise<Me> {
	const [[user], kept, pushToken] = await Promise.all([
		findUsers(db, [viewer.id]),
		keptCircles(db, viewer.id),
		pushTokenOf(db, viewer.tokenHash),
	]);
	if (!user) throw signedOut();
	const found = user.circle_id ? await findCircle(db, user.circle_id) : undefined;
	const open = found?.closed_at === null ? found : null;
	return {
		user: presentUser(user, pushToken),
		circle: open && (await presentCircle(db, open, clock())),
		pastCircles: await Promise.all(kept.map((circle) => presentCircle(db, circle, clock()))),
		pairCode: open && !open.joiner_id ? await unusedPairCode(db, sign, open.id) : null,
		billing: config.BILLING,
	};
}

export async function updateMe(
	ctx: Context,
	viewer: Viewer,
	{ displayName: name, timeZone, writtenAt }: BodyOf<typeof ROUTES.updateMe>,
): Promise<Me> {
	if (!name && !timeZone) return readMe(ctx, viewer);
	await transact(ctx, async (tx) => {
		const circle = await lockWriter(tx, viewer);
		const choice = { kind: 'me', setting: 'name', writtenAt } as const;
		const displayName =
			name && (await recordChoice(tx, [viewer.id], choice)) ? name : undefined;
		if (!displayName && !timeZone) return;
		await changeUser(tx.db, viewer.id, { display_name: displayName, time_zone: timeZone });
		// Local times of events follow the zone. The partner does not learn that it changed.
		if (timeZone && timeZone !== viewer.timeZone) {
			tx.signal([viewer.id], 'me', 'events');
			await rescheduleReminders(tx, viewer.id);
		}
		if (timeZone && circle) await followSharedZone(tx, circle);
		if (displayName) tx.signal(circle ? readersOf(circle) : [viewer.id], 'me');
	});
	return readMe(ctx, viewer);
}
