import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { eraseMoods } from './erase-service';
import { moodSections } from './mood-export';
import { moodFeed } from './mood-feed';
import { listMoods, logMood } from './mood-service';

export const moodsFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.putMood, ({ viewer, params, body }) =>
			logMood(ctx, viewer, params.dayKey, body),
		);
		signedIn(ROUTES.listMoods, async ({ viewer, query }) => ({
			items: await listMoods(ctx, viewer, query),
		}));
	},
	feed: [moodFeed],
	exportSections: moodSections,
	erase: eraseMoods,
};
