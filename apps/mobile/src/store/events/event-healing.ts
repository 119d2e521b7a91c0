import { fieldsOf, isSame, type CoupleEvent } from '@journal/core';

import {
	baseOver,
	baseToDelete,
	isBehind,
	STALE,
	step,
	type Healer,
} from '@/store/engine/healing/healer';

import { eventDelete, eventPut } from './event-writes';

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
		if (served && areAlike(held, served)) return {};
		if (held.editedBy !== healing.userId || !healing.isOpen(held.circleId))
			return served !== null && isBehind(served, held) ? { keep: held } : {};
		const base = baseOver(served, held, healing);
		if (base === undefined) return {};
		const before = served && base !== STALE ? fieldsOf(served) : undefined;
		return {
			steps: [step(eventPut, { event: held }, { base, before, label: 'Plans and dates' })],
		};
	},
	versions: { of: ({ version }) => version, areAlike },
};
