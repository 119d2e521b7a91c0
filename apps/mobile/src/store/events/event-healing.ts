import { fieldsOf, isSame, type CoupleEvent, type SpinRecord } from '@journal/core';

import {
	baseOver,
	baseToDelete,
	isBehind,
	STALE,
	step,
	type Healer,
} from '@/store/engine/healing/healer';

import { eventDelete, eventPut, spinPutBack, spinSeen } from './event-writes';

function areAlike(held: CoupleEvent, served: CoupleEvent): boolean {
	return isSame(fieldsOf(held), fieldsOf(served));
}

/** Both may edit a plan, so it is put back by the one who saved it last. */
export const eventHealer: Healer<CoupleEvent> = {
	repair(held, served, healing) {
		if (!held) {
			if (served === null) return {};
			if (!served || !healing.isOpen(served.circleId)) return { keep: null };
			const how = { base: baseToDelete(served, healing), label: 'Deletions' };
			return { steps: [step(eventDelete, { id: served.id }, how)] };
		}
		// A spin can choose the very person who had been chosen by hand, or last year.
		const isSpinLost =
			held.spin &&
			held.spin.spunAt !== served?.spin?.spunAt &&
			isBehind(served ?? undefined, held);
		if (served && areAlike(held, served) && !isSpinLost) return {};
		if (held.editedBy !== healing.userId || !healing.isOpen(held.circleId))
			return served !== null && isBehind(served, held) ? { keep: held } : {};
		const base = baseOver(served, held, healing);
		if (base === undefined) return {};
		const before = served && base !== STALE ? fieldsOf(served) : undefined;
		return {
			steps: [
				step(
					eventPut,
					{ event: held, proof: held.proof },
					{ base, before, label: 'Plans and dates' },
				),
			],
		};
	},
	versions: { of: ({ version }) => version, areAlike },
};

/** A spin is the server's own word, so either partner hands it back, once its plan is there. */
export const spinHealer: Healer<SpinRecord> = {
	repair(held, served, { tables, isOpen, isErased }) {
		if (!held || served === null || isErased(held.circleId)) return {};
		const { eventId, year, proof } = held;
		if (served?.spunAt === held.spunAt)
			return held.isSeen && !served.isSeen
				? { steps: [step(spinSeen, { id: eventId })] }
				: {};
		const spins = [...(tables.served.spin?.values() ?? [])];
		if (served || spins.some((one) => one.eventId === eventId && one.year === year))
			return { missed: 'Spins that were made again' };
		const hasPlan = held.isPlanDeleted || tables.served.event?.has(eventId);
		if (!proof || year === undefined || !hasPlan || !isOpen(held.circleId))
			return { keep: held };
		return {
			keep: held,
			steps: [step(spinPutBack, { ...held, year, proof }, { label: 'Spins' })],
		};
	},
};
