import type { MemoryBody, QuestionBody, Reveal } from '@journal/core';

import type { AppStore } from '@/store/store';

import { revealsApi } from './reveals-api';

const { endpoints, util } = revealsApi;

export interface Commitment {
	readonly text: string;
	readonly baseVersion: number;
	readonly mayReveal: boolean;
}

/** What needs a connection. Each rejects with an AppError. */
export interface RevealActions {
	saveMemory(id: string, body: MemoryBody): Promise<Reveal>;
	saveQuestion(id: string, body: QuestionBody): Promise<Reveal>;
	commit(reveal: Reveal, commitment: Commitment): Promise<Reveal>;
	withdraw(reveal: Reveal, baseVersion: number): Promise<Reveal>;
	pass(reveal: Reveal): Promise<Reveal>;
	nudge(reveal: Reveal): Promise<Reveal>;
	remove(reveal: Reveal): Promise<unknown>;
}

const UNTRACKED = { track: false };

export function createRevealActions({ dispatch }: AppStore): RevealActions {
	/** Puts the reply on screen at once, without waiting for the refetch. */
	async function show(sent: { unwrap(): Promise<Reveal> }): Promise<Reveal> {
		const reveal = await sent.unwrap();
		const request = { params: { id: reveal.id } };
		if (reveal.kind === 'memory')
			dispatch(util.updateQueryData('memory', request, () => reveal));
		else dispatch(util.updateQueryData('question', request, () => reveal));
		return reveal;
	}
	const inBody = ({ id, circleId }: Reveal) => ({ params: { id }, body: { circleId } });
	const inQuery = ({ id, circleId }: Reveal) => ({ params: { id }, query: { circleId } });

	return {
		saveMemory: (id, body) =>
			show(dispatch(endpoints.putMemory.initiate({ params: { id }, body }, UNTRACKED))),
		saveQuestion: (id, body) =>
			show(dispatch(endpoints.putQuestion.initiate({ params: { id }, body }, UNTRACKED))),
		commit({ kind, id, circleId }, commitment) {
			const request = { params: { id }, body: { circleId, ...commitment } };
			return kind === 'memory'
				? show(dispatch(endpoints.finishMemory.initiate(request, UNTRACKED)))
				: show(dispatch(endpoints.answerNow.initiate(request, UNTRACKED)));
		},
		withdraw({ id, circleId }, baseVersion) {
			const request = { params: { id }, query: { circleId, baseVersion } };
			return show(dispatch(endpoints.withdrawAnswer.initiate(request, UNTRACKED)));
		},
		pass: (reveal) =>
			show(dispatch(endpoints.passQuestion.initiate(inBody(reveal), UNTRACKED))),
		nudge: (reveal) =>
			reveal.kind === 'memory'
				? show(dispatch(endpoints.nudgeMemory.initiate(inBody(reveal), UNTRACKED)))
				: show(dispatch(endpoints.nudgeQuestion.initiate(inBody(reveal), UNTRACKED))),
		remove: (reveal) =>
			reveal.kind === 'memory'
				? dispatch(endpoints.removeMemory.initiate(inQuery(reveal), UNTRACKED)).unwrap()
				: dispatch(endpoints.removeQuestion.initiate(inQuery(reveal), UNTRACKED)).unwrap(),
	};
}
