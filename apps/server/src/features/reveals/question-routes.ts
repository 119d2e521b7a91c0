import { ROUTES, viewQuestion, type Question } from '@journal/core';

import type { Context } from '../../context';
import type { Router } from '../../http/router';
import { topicOfQuestion } from '../prompts/prompt-service';

import { moveFor, type MoveCall } from './move-call';
import { listPairs, readPair } from './read-service';
import type { AskedMove } from './write-service';

const kind = 'question';

export function questionRoutes({ signedIn }: Router, ctx: Context): void {
	const move = (call: MoveCall, made: AskedMove): Promise<Question> =>
		moveFor(ctx, kind, call, made).then(viewQuestion);

	signedIn(ROUTES.listQuestions, ({ viewer, query }) =>
		listPairs(ctx, viewer, { ...query, kind }, viewQuestion),
	);
	signedIn(ROUTES.getQuestion, ({ viewer, params }) =>
		readPair(ctx, viewer, { ...params, kind }).then(viewQuestion),
	);
	signedIn(ROUTES.putQuestion, (call) =>
		move(call, {
			type: 'reword',
			topic: topicOfQuestion(call.body),
			before: call.body.before && { ...call.body.before, date: null },
		}),
	);
	signedIn(ROUTES.putAnswer, (call) => move(call, { type: 'commit', ...call.body }));
	signedIn(ROUTES.withdrawAnswer, (call) => move(call, { type: 'withdraw', ...call.query }));
	signedIn(ROUTES.passQuestion, (call) => move(call, { type: 'pass' }));
	signedIn(ROUTES.nudgeQuestion, (call) => move(call, { type: 'nudge' }));
	signedIn(ROUTES.openQuestion, (call) => move(call, { type: 'open' }));
	signedIn(ROUTES.removeQuestion, async (call) => void (await move(call, { type: 'remove' })));
}
