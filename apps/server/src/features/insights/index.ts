import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { analyseJob, watchAnalysisJob } from './analysis-jobs';
import { insightSections } from './insight-export';
import { insightFeed } from './insight-feed';
import { eraseInsights, listInsights, readInsight, readProgress } from './insight-service';
import { insightListeners } from './listener-service';
import { tagBacklogJob } from './premium-started';

export const insightsFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.listInsights, ({ viewer, query }) => listInsights(ctx, viewer, query));
		signedIn(ROUTES.getInsight, ({ viewer, params }) => readInsight(ctx, viewer, params.id));
		signedIn(ROUTES.getInsightProgress, ({ viewer, query }) =>
			readProgress(ctx, viewer, query.circleId),
		);
	},
	feed: [insightFeed],
	on: insightListeners,
	jobs: [watchAnalysisJob, analyseJob, tagBacklogJob],
	exportSections: insightSections,
	erase: eraseInsights,
};
