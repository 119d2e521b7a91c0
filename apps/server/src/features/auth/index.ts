import { ROUTES } from '@journal/core';

import { networkOf } from '../../http/network';
import type { Feature } from '../feature';

import {
	listSessions,
	readSessionsRecord,
	revokeSession,
	signOut,
	sweepSessionsJob,
} from './session-service';
import { startSignIn, sweepAttemptsJob, verifySignIn } from './sign-in-service';

export const authFeature: Feature = {
	routes({ anyone, signedIn }, ctx) {
		anyone(ROUTES.startSignIn, ({ request, body }) =>
			startSignIn(ctx, networkOf(request), body),
		);
		anyone(ROUTES.verifySignIn, ({ request, body }) =>
			verifySignIn(ctx, networkOf(request), body),
		);
		signedIn(ROUTES.signOut, ({ viewer }) => signOut(ctx, viewer));
		signedIn(ROUTES.listSessions, ({ viewer }) => listSessions(ctx, viewer));
		signedIn(ROUTES.deleteSession, ({ viewer, params }) =>
			revokeSession(ctx, viewer, params.id),
		);
	},
	feed: [{ kind: 'sessions', read: readSessionsRecord }],
	jobs: [sweepSessionsJob, sweepAttemptsJob],
};
