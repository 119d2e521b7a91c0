import { ROUTES, viewMemory, type Memory } from '@journal/core';

import type { Context } from '../../context';
import type { Router } from '../../http/router';

import { moveFor, type MoveCall } from './move-call';
import { listPairs, readPair } from './read-service';
import type { AskedMove } from './write-service';

const kind = 'memory';

export function memoryRoutes({ signedIn }: Router, ctx: Context): void {
	const move = (call: MoveCall, made: AskedMove): Promise<Memory> =>
		moveFor(ctx, kind, call, made).then(viewMemory);

	signedIn(ROUTES.listMemories, ({ viewer, query }) =>
		listPairs(ctx, viewer, { ...query, kind }, viewMemory),
	);
	signedIn(ROUTES.getMemory, ({ viewer, params }) =>
		readPair(ctx, viewer, { ...params, kind }).then(viewMemory),
	);
	signedIn(ROUTES.putMemory, (call) => {
		const { title, date, before } = call.body;
		return move(call, {
			type: 'reword',
			topic: { text: title, date, promptId: null },
			before: before && { text: before.title, date: before.date },
		});
	});
	signedIn(ROUTES.putPerspective, (call) => move(call, { type: 'draft', ...call.body }));
	signedIn(ROUTES.finishMemory, (call) => move(call, { type: 'commit', ...call.body }));
	signedIn(ROUTES.putMemoryPhoto, (call) => move(call, { type: 'photo', ...call.body }));
	signedIn(ROUTES.nudgeMemory, (call) => move(call, { type: 'nudge' }));
	signedIn(ROUTES.openMemory, (call) => move(call, { type: 'open' }));
	signedIn(ROUTES.removeMemory, async (call) => void (await move(call, { type: 'remove' })));
}
