import { FORMER_PARTNER, type Circle, type Me, type Member } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/store';

export interface Person {
	readonly id: string;
	readonly name: string;
	readonly role: Member['role'];
	readonly isFormer: boolean;
}

export interface Couple {
	/** Its id is empty while nobody is signed in. */
	readonly me: Person;
	readonly partner: Person | null;
	/** The circle on screen: a chosen past one, else the open one, else the latest closed one. */
	readonly circle: Circle | null;
	/** Reads carry this. */
	readonly circleId: string | null;
	/** Shared writes carry this. Null until a partner has joined. */
	readonly openCircleId: string | null;
	readonly pastCircles: readonly Circle[];
	readonly isPaired: boolean;
	/** The circle on screen is closed. */
	readonly isReadOnly: boolean;
	readonly isPremium: boolean;
}

function personOf({ id, displayName, role, isFormer }: Member): Person {
	return { id, role, isFormer, name: isFormer ? FORMER_PARTNER : displayName };
}

export function coupleOf(me: Me | null, viewedCircleId: string | null): Couple {
	const open = me?.circle?.members.length === 2 ? me.circle : null;
	const pastCircles = me?.pastCircles ?? [];
	const circle =
		pastCircles.find(({ id }) => id === viewedCircleId) ?? open ?? pastCircles[0] ?? null;
	const id = me?.user.id ?? '';
	const role = circle?.members.find((member) => member.id === id)?.role ?? 'creator';
	const partner = circle?.members.find((member) => member.id !== id);
	return {
		me: { id, role, name: me?.user.displayName ?? '', isFormer: false },
		partner: partner ? personOf(partner) : null,
		circle,
		circleId: circle?.id ?? null,
		openCircleId: open?.id ?? null,
		pastCircles,
		isPaired: open !== null,
		isReadOnly: circle !== null && circle !== open,
		isPremium: me?.circle?.premium ?? false,
	};
}

export const selectCouple = createSelector(
	[(state: RootState) => state.session.me, (state: RootState) => state.session.viewedCircleId],
	coupleOf,
);

export function selectCircleId(state: RootState): string | null {
	return selectCouple(state).circleId;
}
