import { isSame, meSchema, ROUTES, type Me } from '@journal/core';

import type { AccountContext } from '@/store/engine/account-context';
import { isRefusal, toAppError } from '@/store/engine/app-error';

import { sessionChanged } from './session-slice';

/** The feed's `me`. It has a record of its own, since the app opens from it. */
export interface Profile {
	show(record: Me): void;
	save(): Promise<void>;
	/** Tells the server the device's zone. */
	tellZone(): Promise<void>;
}

export function createProfile({ call, dispatch, getState, records }: AccountContext): Profile {
	// Sent once per zone and run, so two devices in different zones do not take turns for ever.
	let toldZone: string | undefined;
	let isSaved = true;

	return {
		show(record) {
			const me = meSchema.parse(record);
			if (isSame(me, getState().session.me)) return;
			const isOtherCircle = me.circle?.id !== getState().session.me?.circle?.id;
			dispatch(sessionChanged(isOtherCircle ? { me, viewedCircleId: null } : { me }));
			isSaved = false;
		},
		async save() {
			const { me } = getState().session;
			if (!isSaved && me) await records.set('me', me);
			isSaved = true;
		},
		async tellZone() {
			const { timeZone, me } = getState().session;
			if (timeZone !== toldZone && timeZone !== me?.user.timeZone) {
				await call(ROUTES.updateMe, { body: { timeZone } }).catch((error: unknown) => {
					if (!isRefusal(toAppError(error))) throw error;
				});
			}
			toldZone = timeZone;
		},
	};
}
