import { ROUTES, type Letter } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectCouple } from '@/store/circles/couple';
import { whenItemSent } from '@/store/engine/outbox/when-sent';
import { eventItem } from '@/store/events/event-writes';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';

import { letterItem } from './letter-writes';

export type Delivery = 'sealed' | 'opened' | 'unsent';

/** What became of a letter that was just saved. Only the server knows when the recipient's morning is. */
export async function deliveryOf(runtime: Runtime, id: string): Promise<Delivery> {
	const item = letterItem({ id });
	try {
		await whenItemSent(runtime, item);
		const { writes } = runtime.store.getState().outbox;
		if (writes.some((write) => write.item === item && write.refusal)) return 'unsent';
		const { openedAt } = await runtime.account().call(ROUTES.getLetter, { params: { id } });
		return openedAt ? 'opened' : 'sealed';
	} catch {
		return 'unsent';
	}
}

/** While offline: my letters that the server is going to open. Nothing done here reaches them for now. */
export const selectLettersOutOfReach = createSelector(
	[
		(state: RootState) => (state.session.isOffline ? state.copy.tables.letter : undefined),
		(state: RootState) => state.copy.tables.event,
		(state: RootState) => selectCouple(state).openCircleId,
	],
	(letters, events, circleId): Letter[] =>
		[...(letters?.values() ?? [])].filter((one) => {
			const isOnHold = one.isSurprise && one.eventId !== null && !events?.has(one.eventId);
			return one.circleId === circleId && !one.openedAt && !isOnHold;
		}),
);

/** Those of them that have a change, or a change to their event, waiting to be sent. */
export const selectLettersChangedOffline = createSelector(
	[selectLettersOutOfReach, (state: RootState) => state.outbox.writes],
	(letters, writes) =>
		letters.filter((letter) => {
			const items = [letterItem(letter), eventItem(letter.eventId ?? '')];
			return writes.some(({ item, status }) => status === 'pending' && items.includes(item));
		}),
);
