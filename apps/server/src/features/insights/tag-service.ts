import { LIMITS } from '@journal/core';

import type { Context } from '../../context';
import type { CircleRow } from '../../db/tables';
import { transact } from '../../db/transact';
import { isPremium, readersOf } from '../circles/access';
import { findCircle, lockCircle } from '../circles/circle-queries';

import { analyseEach } from './analysis/reading';
import { setTags, type SharedEntry } from './change-queries';

function getsTags(circle: CircleRow | undefined, now: Date): circle is CircleRow {
	return circle !== undefined && !circle.closed_at && isPremium(circle, now);
}

/** Tags those of a circle's shared entries that have none. False when the circle gets no tags. */
export async function tagEntries(
	ctx: Context,
	circleId: string,
	entries: readonly SharedEntry[],
): Promise<boolean> {
	if (!getsTags(await findCircle(ctx.db, circleId), ctx.clock())) return false;
	const untagged = entries.filter((entry) => entry.tags === '[]');
	const found = (await analyseEach(untagged, ctx.log)).filter(({ topics }) => topics.length > 0);
	if (found.length === 0) return true;

	return transact(ctx, async (tx) => {
		const circle = await lockCircle(tx, circleId);
		if (!getsTags(circle, tx.now)) return false;
		for (const entry of found) {
			const tags = entry.topics.slice(0, LIMITS.tags).map(({ topic }) => topic);
			if (await setTags(tx.db, entry, tags))
				tx.changed(readersOf(circle), 'entry', [entry.id]);
		}
		return true;
	});
}
