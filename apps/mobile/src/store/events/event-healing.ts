import { fieldsOf, type CoupleEvent, type SpinRecord } from '@journal/core';

import { isBehind, step, type Healer } from '@/store/engine/healing/healer';
import { jointHealer } from '@/store/engine/healing/joint-healer';

import { eventDelete, eventPut, spinPutBack, spinSeen } from './event-writes';

export const eventHealer = jointHealer<CoupleEvent>({
	fieldsOf,
	// A spin, or a choice for another year, can name the very person who was the organiser already.
	hasLostMore: (held, served) =>
		isBehind(served, held) &&
		(held.spin?.spunAt !== served.spin?.spunAt || held.organiserYear !== served.organiserYear),
	put: (event, how) =>
		step(eventPut, { event, proof: event.proof }, { ...how, label: 'Plans and dates' }),
	deletion: eventDelete,
});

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
