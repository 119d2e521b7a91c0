import { isSame } from '@journal/core';

import type { AccountContext } from '@/store/engine/account-context';
import { keyOf } from '@/store/engine/copy/months';
import type { Queue } from '@/store/engine/outbox/queue';
import type { Base, StoredWrite } from '@/store/engine/outbox/stored-write';

import type { Difference } from './differences';
import { STALE, type Healer, type Step } from './healer';

interface Case<Record> {
	readonly difference: Difference;
	readonly steps: readonly Step[];
	readonly healer: Healer<Record>;
	readonly held: Record | null;
	readonly served: Record | null | undefined;
}

function isStep(write: StoredWrite, step: Step): boolean {
	const isBased = step.base === 'previous step' || write.base === (step.base ?? null);
	return isBased && write.kind === step.kind && isSame(write.payload, step.payload);
}

/**
 * Queues the steps ahead of the device's own unsent writes to that record. Those were made from
 * versions that the server has lost, whose numbers it may give out again, so they get new bases.
 * It can be run again after the app was ended half-way.
 */
export async function putBack<Record>(
	{ getState, userId }: AccountContext,
	queue: Queue,
	{ difference, steps, healer: { versions }, held, served }: Case<Record>,
): Promise<void> {
	const item = steps[0]?.item ?? keyOf(difference);
	const ofItem = getState().outbox.writes.filter((write) => write.item === item);
	const pending = ofItem.filter(({ status }) => status === 'pending');
	const own = pending.filter((write) => !steps.some((step) => isStep(write, step)));

	const isAlike = held && served && versions?.areAlike(held, served, userId);
	let next: Base = isAlike ? (versions?.of(served) ?? STALE) : served ? STALE : null;
	let previous: Base = null;
	for (const step of steps) {
		const aheadOf = difference.isRebased ? undefined : own[0]?.id;
		const queued = pending.find((write) => isStep(write, step));
		const base: Base = step.base === 'previous step' ? previous : (step.base ?? null);
		previous = queued?.id ?? (await queue.insert({ ...step, base }, aheadOf));
		if (step.base !== undefined) next = previous;
	}
	if (difference.isRebased || !held || !versions) return;

	for (const edit of own) {
		const { id, base, notes } = edit;
		if (base === null || pending.some((write) => write.id === base)) continue;
		const { version } = await queue.receiptFor(base);
		const earlier = own.find((write) => write.version === version && write.id !== id);
		// Another device may have put the photos back already, under new paths.
		const paths = isAlike ? versions.photoPaths?.(held, served, edit) : undefined;
		const follows = version === versions.of(held) && paths !== null;
		const rebased = earlier?.id ?? (follows ? next : STALE);
		// A merge must not take what the server has lost for something that was taken out on purpose.
		const isUnrelated = rebased === STALE || rebased === null;
		await queue.amend(
			id,
			isUnrelated
				? { base: rebased, before: undefined }
				: { base: rebased, notes: { ...notes, ...paths } },
		);
	}
}
