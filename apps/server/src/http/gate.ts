import type { FastifyRequest } from 'fastify';

import type { Context, Viewer } from '../context';
import { authenticate } from '../features/auth/session-service';
import { Refusal } from '../refusal';

import { networkOf } from './network';
import { createRequestLimit } from './request-limit';

/**
 * Says who is calling, and counts the request. Partners often share a network, so a request with
 * a working token counts only against its account: neither can slow, or count, the other's writes.
 */
export interface Gate {
	admit(request: FastifyRequest, authorization?: string): Promise<Viewer>;
	admitAnyone(request: FastifyRequest): void;
	/** For a request that does the work of several. */
	countMore(viewer: Viewer, requests: number): void;
}

export function createGate(ctx: Context): Gate {
	const count = createRequestLimit(ctx.config.REQUESTS_PER_MINUTE, ctx.clock);
	const admitAnyone: Gate['admitAnyone'] = (request) => count(`network ${networkOf(request)}`);
	return {
		admitAnyone,
		countMore: (viewer, requests) => count(viewer.id, requests),
		async admit(request, authorization = request.headers.authorization) {
			const viewer = await authenticate(ctx, authorization).catch((error: unknown) => {
				if (error instanceof Refusal) admitAnyone(request);
				throw error;
			});
			count(viewer.id);
			return viewer;
		},
	};
}
