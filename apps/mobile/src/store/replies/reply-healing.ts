import type { Reply } from '@journal/core';

import type { Tables } from '@/store/engine/copy/copy-slice';
import {
	baseOver,
	baseToDelete,
	isBehind,
	STALE,
	step,
	type Repair,
	type Healer,
	type HealingContext,
} from '@/store/engine/healing/healer';

import { replyDelete, replyPut, replySeen } from './reply-writes';

function takesReplies({ entry, reveal }: Tables, to: string): boolean {
	return Boolean(entry?.get(to)?.circleId) || reveal?.get(to)?.state === 'revealed';
}

/** What it replies to may be the partner's to put back, so a reply waits for that. */
function mayChange({ to, circleId }: Reply, { tables, isOpen }: HealingContext): boolean {
	return isOpen(circleId) && takesReplies(tables.served, to) && takesReplies(tables.known, to);
}

/** One that only closed with its entry is not deleted: it closes again, and stays in the export. */
function repairGone(served: Reply | undefined, healing: HealingContext): Repair<Reply> {
	if (!served) return { keep: null };
	if (served.authorId !== healing.userId)
		return served.updatedAt <= healing.lost.until ? { keep: null } : {};
	if (healing.isSending || !mayChange(served, healing)) return { keep: null };
	const base = baseToDelete(served, healing);
	return { steps: [step(replyDelete, { id: served.id }, { base, label: 'Deletions' })] };
}

function repairOwn(held: Reply, served: Reply | undefined, healing: HealingContext): Repair<Reply> {
	const base = baseOver(served, held, healing);
	if (base === undefined || held.text === served?.text) return {};
	if (!mayChange(held, healing)) return { keep: held };
	const { id, to, subject, circleId, text, createdAt: writtenAt } = held;
	const how = { base, before: base === STALE ? undefined : served?.text, label: 'Replies' };
	return { steps: [step(replyPut, { id, to, subject, circleId, text, writtenAt }, how)] };
}

export const replyHealer: Healer<Reply> = {
	repair(held, served, healing) {
		if (served === null) return {};
		if (!held) return repairGone(served, healing);
		if (held.authorId === healing.userId) return repairOwn(held, served, healing);
		const { served: server, known } = healing.tables;
		const isTakenBack = !takesReplies(server, held.to) && !takesReplies(known, held.to);
		if (isTakenBack) return {};
		if (held.text !== served?.text && isBehind(served, held)) return { keep: held };
		return served?.isNew && !held.isNew ? { steps: [step(replySeen, { id: held.id })] } : {};
	},
	versions: {
		of: ({ version }) => version,
		areAlike: (held, served) => held.text === served.text,
	},
};
