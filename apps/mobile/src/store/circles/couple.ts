import { FORMER_PARTNER, type Circle, type Me, type Member } from '@journal/core';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/store';
import { marksOf } from '@/utils/names';

export interface Person {
	readonly id: string;
	readonly name: string;
	/** One or two characters that tell this person from the other. */
	readonly mark: string;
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

function nameOf({ displayName, isFormer }: Member): string {
	return isFormer ? FORMER_PARTNER : displayName;
}

export function coupleOf(me: Me | null, viewedCircleId: string | null): Couple {
	const open = me?.circle?.members.length === 2 ? me.circle : null;
	const pastCircles = me?.pastCircles ?? [];
	const circle =
		pastCircles.find(({ id }) => id === viewedCircleId) ?? open ?? pastCircles[0] ?? null;
	const id = me?.user.id ?? '';
	const role = circle?.members.find((member) => member.id === id)?.role ?? 'creator';
	const partner = circle?.members.find((member) => member.id !== id);
	const name = me?.user.displayName ?? '';
	const other = partner ? nameOf(partner) : '';
	// The creator goes first, so that both devices give the same marks.
	const [creator, joiner] = role === 'creator' ? marksOf(name, other) : marksOf(other, name);
	const marks = { creator, joiner };
	return {
		me: { id, role, name, mark: marks[role], isFormer: false },
		partner: partner
			? {
					id: partner.id,
					role: partner.role,
					name: other,
					mark: marks[partner.role],
					isFormer: partner.isFormer,
				}
			: null,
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
