import { moodId } from '@journal/core';
import { sql } from 'kysely';

import type { FeedKind } from '../sync/feed-kind';

import { moodsOnDays } from './mood-queries';
import { presentMood } from './mood-service';

export const moodFeed: FeedKind = {
	kind: 'mood',
	list: (db, { circleIds }) =>
		circleIds.map((circleId) =>
			db
				.selectFrom('moods')
				.select(sql<string>`circle_id || ':' || day_key || ':' || user_id`.as('id'))
				.select('day_key as at')
				.where('circle_id', '=', circleId),
		),
	async find(db, { circleIds }, ids) {
		const days = [...new Set(ids.flatMap((id) => id.split(':')[1] ?? []))];
		const rows = await Promise.all(circleIds.map((id) => moodsOnDays(db, id, days)));
		const moods = rows.flat().map(presentMood);
		return new Map(moods.map((mood) => [moodId(mood), mood]));
	},
};
