import { moodId } from '@journal/core';

import { deleteSome } from '../../db/delete-some';
import type { Erasure } from '../feature';

export function eraseMoods({ userId, circleId, keeperIds, untilNone }: Erasure): Promise<void> {
	return untilNone(async (tx) => {
		const own = { circle_id: circleId, user_id: userId };
		const erased = await deleteSome(tx.db, 'moods', ['circle_id', 'day_key', 'user_id'], own);
		const ids = erased.map((row) => moodId({ circleId, dayKey: row.day_key, userId }));
		tx.changed(keeperIds, 'mood', ids);
		return ids;
	});
}
