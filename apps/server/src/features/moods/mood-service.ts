import { moodId, type BodyOf, type DayRange, type MoodLog, type ROUTES } from '@journal/core';

import type { Context, Viewer } from '../../context';
import type { MoodRow } from '../../db/tables';
import { claimedTime } from '../../time';
import { circleToRead, writeToCircle } from '../circles/access';
import { tellFeatures } from '../feature';
import { recordWrite } from '../writes/write-log-service';

import { moodsBetween, storeMood } from './mood-queries';

export function presentMood(row: MoodRow): MoodLog {
	return {
		userId: row.user_id,
		circleId: row.circle_id,
		dayKey: row.day_key,
		value: row.value,
		updatedAt: row.updated_at,
	};
}

/** Answers with the mood that stands, which is not this one if a later one arrived first. */
export function logMood(
	ctx: Context,
	viewer: Viewer,
	dayKey: string,
	body: BodyOf<typeof ROUTES.putMood>,
): Promise<MoodLog> {
	return writeToCircle(ctx, viewer, body.circleId, async (tx, { circle, bothIds }) => {
		const ofDay = await moodsBetween(tx.db, circle.id, { from: dayKey, to: dayKey });
		const old = ofDay.find((mood) => mood.user_id === viewer.id);
		const loggedAt = claimedTime(body.loggedAt, tx.now);
		if (old && claimedTime(old.logged_at, tx.now) > loggedAt) return presentMood(old);

		// The same value logged anew moves `updatedAt`, so that a device can log after it.
		const isRepeat =
			old?.value === body.value && (!body.loggedAt || loggedAt === old.updated_at);
		const row = {
			circle_id: circle.id,
			day_key: dayKey,
			user_id: viewer.id,
			value: body.value,
			logged_at: loggedAt,
			updated_at: isRepeat ? old.updated_at : loggedAt,
		};
		// A replay from a clock that runs ahead would otherwise count as logged just now.
		await recordWrite(tx, viewer, body.writeId, 0);
		await storeMood(tx.db, row);
		if (!isRepeat) await tellFeatures(tx, (on) => on.moodChanged?.(tx, circle.id, dayKey));
		const mood = presentMood(row);
		if (!isRepeat) tx.changed(bothIds, 'mood', [moodId(mood)]);
		return mood;
	});
}

export async function listMoods(
	ctx: Context,
	viewer: Viewer,
	query: DayRange & { readonly circleId?: string | null },
): Promise<MoodLog[]> {
	const circleId = await circleToRead(ctx.db, viewer, query.circleId);
	return circleId ? (await moodsBetween(ctx.db, circleId, query)).map(presentMood) : [];
}
