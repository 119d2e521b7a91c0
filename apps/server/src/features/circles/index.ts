import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { createCircle, leaveCircle, regenerateCode } from './circle-service';
import { joinCircle } from './join-service';

export const circlesFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.createCircle, ({ viewer }) => createCircle(ctx, viewer));
		signedIn(ROUTES.regenerateCode, ({ viewer }) => regenerateCode(ctx, viewer));
		signedIn(ROUTES.joinCircle, async ({ viewer, body }) => ({
			circle: await joinCircle(ctx, viewer, body),
		}));
		signedIn(ROUTES.leaveCircle, ({ viewer, body }) => leaveCircle(ctx, viewer, body));
	},
};
