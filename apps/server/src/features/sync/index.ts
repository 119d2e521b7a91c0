import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { readFeed } from './sync-service';

export const syncFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.sync, ({ viewer, query }) => readFeed(ctx, viewer, query));
	},
};
