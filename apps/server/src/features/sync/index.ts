import { ERASED_PARTNER, ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { pruneChangesJob } from './history';
import { readFeed } from './sync-service';
import { reportTakenBack } from './taken-back-service';

export const syncFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.sync, ({ viewer, query }) => readFeed(ctx, viewer, query));
		signedIn(ROUTES.reportTakenBack, ({ viewer, body }) => reportTakenBack(ctx, viewer, body));
	},
	jobs: [pruneChangesJob],
	// The partner's device may hold words that a restore lost, which no other change names.
	erase: ({ circleId, keeperIds, untilNone }) =>
		untilNone(async (tx) => {
			tx.changed(keeperIds, ERASED_PARTNER, [circleId]);
			return [];
		}),
};
