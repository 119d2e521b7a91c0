import { instantOfMoment, isSame, type Letter } from '@journal/core';

import {
	baseOver,
	baseToDelete,
	STALE,
	step,
	type Healer,
	type HealingContext,
	type Repair,
} from '@/store/engine/healing/healer';

import { letterDelete, letterPut, letterSeen } from './letter-writes';
import { contentOf } from './save-letter';

const areAlike = (held: Letter, served: Letter): boolean =>
	isSame(contentOf(held), contentOf(served));

/** Only a waiting letter can have been deleted, or any by a partner who deleted their account. */
function repairGone(served: Letter | undefined, healing: HealingContext): Repair<Letter> {
	if (served?.authorId !== healing.userId) return { keep: null };
	const base = baseToDelete(served, healing);
	return { steps: [step(letterDelete, { id: served.id }, { base, label: 'Deletions' })] };
}

/** A postponement leaves a letter's version as it was, so the later moment is the one to keep. */
function baseOf(
	held: Letter,
	served: Letter | undefined,
	healing: HealingContext,
): number | null | undefined {
	if (served?.updatedAt !== held.updatedAt || served.version !== held.version)
		return baseOver(served, held, healing);
	const wasPostponed = instantOfMoment(held, 'UTC') > instantOfMoment(served, 'UTC');
	return wasPostponed && !served.openedAt ? served.version : undefined;
}

function repairOwn(
	held: Letter,
	served: Letter | undefined,
	healing: HealingContext,
): Repair<Letter> {
	const keep = held.openedAt && !served?.openedAt ? held : undefined;
	const base = served && areAlike(held, served) ? undefined : baseOf(held, served, healing);
	if (base === undefined) return { keep };
	if (!healing.isOpen(held.circleId)) return { keep: held };
	const { id, circleId, createdAt: writtenAt } = held;
	const before = base === STALE || !served ? undefined : contentOf(served);
	const payload = { ...contentOf(held), id, circleId, writtenAt };
	return { keep, steps: [step(letterPut, payload, { base, before, label: 'Letters' })] };
}

export const letterHealer: Healer<Letter> = {
	repair(held, served, healing) {
		if (served === null) return {};
		if (!held) return repairGone(served, healing);
		if (held.authorId === healing.userId) return repairOwn(held, served, healing);
		if (held.text !== served?.text) return { keep: held };
		return served.isNew && !held.isNew ? { steps: [step(letterSeen, { id: held.id })] } : {};
	},
	versions: { of: ({ version }) => version, areAlike },
};
