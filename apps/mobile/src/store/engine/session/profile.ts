import { changeKindField, ROUTES, type Me } from '@journal/core';

import { api } from '@/store/api';
import type { DiskCache } from '@/store/cache/disk-cache';
import type { AccountContext } from '@/store/engine/account-context';
import { isRefusal, toAppError } from '@/store/engine/app-error';
import { dropSeenPhotos } from '@/store/photos/photo-names';
import { createTurns } from '@/utils/in-turn';

import { sessionChanged } from './session-slice';

function circleIdsOf(me: Me | null): string[] {
	return [...(me?.circle ? [me.circle] : []), ...(me?.pastCircles ?? [])].map(({ id }) => id);
}

/** Returns a function that fetches `/me`, stores it, and tells the server the device's zone. */
export function createMeRefresher(context: AccountContext, cache: DiskCache): () => Promise<void> {
	const { call, dispatch, getState, records } = context;
	const inTurn = createTurns();
	// Sent once per zone and run, so two devices in different zones do not take turns for ever.
	let toldZone: string | undefined;
	let started = 0;
	let applied = 0;

	async function tellZone(me: Me): Promise<Me> {
		const { timeZone } = getState().session;
		if (timeZone === toldZone) return me;
		const told =
			timeZone === me.user.timeZone
				? me
				: await call(ROUTES.updateMe, { body: { timeZone } }).catch((error: unknown) => {
						if (isRefusal(toAppError(error))) return me;
						throw error;
					});
		toldZone = timeZone;
		return told;
	}

	async function apply(me: Me, turn: number): Promise<void> {
		const before = getState().session.me;
		if (turn < applied || !context.isOpen()) return;
		applied = turn;
		if (JSON.stringify(me) === JSON.stringify(before)) return;
		const circleIds = circleIdsOf(me);
		const hasLeft = circleIdsOf(before).some((id) => !circleIds.includes(id));
		const hasPaired = me.circle?.id !== before?.circle?.id;
		dispatch(sessionChanged(hasPaired ? { me, viewedCircleId: null } : { me }));
		if (hasLeft) dispatch(api.util.invalidateTags(changeKindField.options));
		await cache.keepCircles(circleIds);
		if (hasLeft || me.photoRemovals !== before?.photoRemovals)
			await dropSeenPhotos(context.services.photoFiles).catch(context.reportStorageFailure);
		await records.set('me', me).catch(context.reportStorageFailure);
	}

	return async () => {
		const turn = ++started;
		const me = await call(ROUTES.getMe, {});
		await inTurn(() => apply(me, turn));
		const told = await tellZone(me);
		if (told !== me) await inTurn(() => apply(told, turn));
	};
}
