import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { closeSession, sweepSessionsJob } from './session-service';
import { startSignIn, verifySignIn } from './sign-in-service';

export const authFeature: Feature = {
	routes({ anyone, signedIn }, ctx) {
		anyone(ROUTES.startSignIn, ({ body }) => startSignIn(ctx, body.email));
		anyone(ROUTES.verifySignIn, ({ body }) => verifySignIn(ctx, body));
		signedIn(ROUTES.signOut, ({ viewer }) => closeSession(ctx, viewer));
	},
	jobs: [sweepSessionsJob],
};
