import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { followChangesJob, watchChangesJob } from './change-jobs';
import { insightSections } from './insight-export';
import { eraseInsights, listInsights, readInsight, readProgress } from './insight-service';
import { periodJob } from './period-job';
import { tagBacklogJob } from './premium-started';

export const insightsFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.listInsights, ({ viewer, query }) => listInsights(ctx, viewer, query));
		signedIn(ROUTES.getInsight, ({ viewer, params }) => readInsight(ctx, viewer, params.id));
		signedIn(ROUTES.getInsightProgress, ({ viewer, query }) =>
			readProgress(ctx, viewer, query.circleId),
		);
	},
	jobs: [watchChangesJob, followChangesJob, periodJob, tagBacklogJob],
	exportSections: insightSections,
	erase: eraseInsights,
};
