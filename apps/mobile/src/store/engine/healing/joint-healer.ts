import { isSame } from '@journal/core';

import type { WriteKind } from '@/store/engine/outbox/write-kind';

import { baseOver, baseToDelete, isBehind, STALE, step, type Healer, type Step } from './healer';

interface JointRecord {
	readonly id: string;
	readonly circleId: string;
	readonly editedBy?: string;
	readonly updatedAt: string;
	readonly version: number;
}

interface JointKind<Record> {
	/** What an edit can change. */
	fieldsOf(record: Record): unknown;
	/** Whether the server has lost something besides those fields. */
	hasLostMore?(held: Record, served: Record): boolean;
	put(held: Record, how: Pick<Step, 'base' | 'before'>): Step;
	readonly deletion: WriteKind<{ id: string }>;
}

/** For what both partners may edit. It is put back by the one who saved it last. */
export function jointHealer<Record extends JointRecord>({
	fieldsOf,
	hasLostMore,
	put,
	deletion,
}: JointKind<Record>): Healer<Record> {
	const areAlike = (held: Record, served: Record): boolean =>
		isSame(fieldsOf(held), fieldsOf(served));
	return {
		repair(held, served, healing) {
			if (!held) {
				if (served === null) return {};
				if (!served || !healing.isOpen(served.circleId)) return { keep: null };
				const how = { base: baseToDelete(served, healing), label: 'Deletions' };
				return { steps: [step(deletion, { id: served.id }, how)] };
			}
			if (served && areAlike(held, served) && !hasLostMore?.(held, served)) return {};
			if (held.editedBy !== healing.userId || !healing.isOpen(held.circleId))
				return served !== null && isBehind(served, held) ? { keep: held } : {};
			const base = baseOver(served, held, healing);
			if (base === undefined) return {};
			const before = served && base !== STALE ? fieldsOf(served) : undefined;
			return { steps: [put(held, { base, before })] };
		},
		versions: { of: ({ version }) => version, areAlike },
	};
}
