import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { readDay, readTimeline } from './timeline-service';

export const timelineFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.getTimeline, ({ viewer, query }) => readTimeline(ctx, viewer, query));
		signedIn(ROUTES.getDay, ({ viewer, params, query }) =>
			readDay(ctx, viewer, { ...params, ...query }),
		);
	},
};
