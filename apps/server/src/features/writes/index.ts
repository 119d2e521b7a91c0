import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { performBatch } from './batch-service';
import { settleWrites, sweepWritesJob } from './write-log-service';

export const writesFeature: Feature = {
	routes(router, ctx) {
		const { signedIn } = router;
		signedIn(ROUTES.batchWrites, async (call) => ({
			replies: await performBatch(router, call, call.body.writes),
		}));
		signedIn(ROUTES.settleWrites, async ({ viewer, body }) => ({
			version: await settleWrites(ctx, viewer, body.writeIds),
		}));
	},
	jobs: [sweepWritesJob],
};
