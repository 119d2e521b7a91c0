import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { settleWrites, sweepWritesJob } from './write-log-service';

export const writesFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.settleWrites, async ({ viewer, body }) => ({
			version: await settleWrites(ctx, viewer, body.writeIds),
		}));
	},
	jobs: [sweepWritesJob],
};
