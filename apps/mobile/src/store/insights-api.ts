import { ROUTES } from '@journal/core';

import { api } from '@/store/api';
import { read, readPages } from '@/store/endpoints';

/** The server leaves out what rests on a removed entry at once, before the insight is redone. */
const KINDS = ['insights', 'entries'] as const;

export const insightsApi = api.injectEndpoints({
	endpoints: (build) => ({
		insights: readPages(build, ROUTES.listInsights, KINDS),
		insight: read(build, ROUTES.getInsight, KINDS, { slot: () => null }),
		insightProgress: read(build, ROUTES.getInsightProgress, ['entries']),
	}),
});
