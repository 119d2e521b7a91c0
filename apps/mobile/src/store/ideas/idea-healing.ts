import { ideaFieldsOf, isSame, type Idea } from '@journal/core';

import {
	baseOver,
	baseToDelete,
	isBehind,
	STALE,
	step,
	type Healer,
} from '@/store/engine/healing/healer';

import { ideaDelete, ideaPut } from './idea-writes';

function areAlike(held: Idea, served: Idea): boolean {
	return isSame(ideaFieldsOf(held), ideaFieldsOf(served));
}

/** Both may edit an idea, so it is put back by the one who saved it last. */
export const ideaHealer: Healer<Idea> = {
	repair(held, served, healing) {
		if (!held) {
			if (served === null) return {};
			if (!served || !healing.isOpen(served.circleId)) return { keep: null };
			const how = { base: baseToDelete(served, healing), label: 'Deletions' };
			return { steps: [step(ideaDelete, { id: served.id }, how)] };
		}
		if (served && areAlike(held, served)) return {};
		if (held.editedBy !== healing.userId || !healing.isOpen(held.circleId))
			return served !== null && isBehind(served, held) ? { keep: held } : {};
		const base = baseOver(served, held, healing);
		if (base === undefined) return {};
		const before = served && base !== STALE ? ideaFieldsOf(served) : undefined;
		return { steps: [step(ideaPut, held, { base, before, label: 'Ideas' })] };
	},
	versions: { of: ({ version }) => version, areAlike },
};
