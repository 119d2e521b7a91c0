import { ROUTES, type Reveal } from '@journal/core';

import type { Call } from '@/store/engine/call';

export interface Commitment {
	readonly text: string;
	readonly baseVersion: number;
	readonly mayReveal: boolean;
	readonly wording: string;
}

/** What needs a connection. Each rejects with an AppError. */
export interface RevealActions {
	commit(reveal: Reveal, commitment: Commitment): Promise<Reveal>;
	withdraw(reveal: Reveal, baseVersion: number): Promise<Reveal>;
	pass(reveal: Reveal): Promise<Reveal>;
	nudge(reveal: Reveal): Promise<Reveal>;
	remove(reveal: Reveal): Promise<unknown>;
}

export function createRevealActions(sendNow: Call): RevealActions {
	const inBody = ({ id, circleId }: Reveal) => ({ params: { id }, body: { circleId } });
	const inQuery = ({ id, circleId }: Reveal) => ({ params: { id }, query: { circleId } });

	return {
		commit({ kind, id, circleId }, commitment) {
			const request = { params: { id }, body: { circleId, ...commitment } };
			return kind === 'memory'
				? sendNow(ROUTES.finishMemory, request)
				: sendNow(ROUTES.putAnswer, request);
		},
		withdraw: ({ id, circleId }, baseVersion) =>
			sendNow(ROUTES.withdrawAnswer, { params: { id }, query: { circleId, baseVersion } }),
		pass: (reveal) => sendNow(ROUTES.passQuestion, inBody(reveal)),
		nudge: (reveal) =>
			reveal.kind === 'memory'
				? sendNow(ROUTES.nudgeMemory, inBody(reveal))
				: sendNow(ROUTES.nudgeQuestion, inBody(reveal)),
		remove: (reveal) =>
			reveal.kind === 'memory'
				? sendNow(ROUTES.removeMemory, inQuery(reveal))
				: sendNow(ROUTES.removeQuestion, inQuery(reveal)),
	};
}
