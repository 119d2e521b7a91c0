import { LIMITS } from '@journal/core';

import { bindWrite } from '@/store/all-writes';

import { isBackground, type StoredWrite } from './stored-write';
import type { BoundWrite } from './write-kind';

/** Lanes send side by side, so photos never hold back words, nor an import a new entry. */
export type Lane = `${'ordinary' | 'background'} ${'words' | 'photos'}`;

export interface Ready {
	readonly write: StoredWrite;
	readonly bound: BoundWrite;
}

/** The first pending write to each item that waits for no other, by lane and in queue order. */
export function readyByLane(
	writes: readonly StoredWrite[],
	isHeld: (write: StoredWrite) => boolean,
): Map<Lane, Ready[]> {
	const firsts = new Map<string, StoredWrite>();
	const awaitedItems = new Set<string | undefined>();
	for (const write of writes) {
		if (write.status !== 'pending') continue;
		if (!firsts.has(write.item)) firsts.set(write.item, write);
		if (!isBackground(write.id)) awaitedItems.add(write.item).add(bindWrite(write)?.after);
	}
	const lanes = new Map<Lane, Ready[]>();
	for (const write of firsts.values()) {
		const bound = bindWrite(write);
		if (!bound || isHeld(write) || (bound.after && firsts.has(bound.after))) continue;
		// A background write that an ordinary one waits for goes as an ordinary one.
		const urgency = awaitedItems.has(write.item) ? 'ordinary' : 'background';
		const lane: Lane = `${urgency} ${bound.isSlow ? 'photos' : 'words'}`;
		const ready = lanes.get(lane) ?? [];
		ready.push({ write, bound });
		lanes.set(lane, ready);
	}
	return lanes;
}

/**
 * What a lane sends next. Shared writes go before private ones and never with them, so that the
 * partner cannot count private writes from the size of a batch or from the gaps in it.
 */
export function nextOf(ready: readonly Ready[]): Ready[] {
	if (!ready[0]?.bound.batch) return ready.slice(0, 1);
	const audience = ready.some(({ bound }) => bound.batch === 'shared') ? 'shared' : 'private';
	return ready.filter(({ bound }) => bound.batch === audience).slice(0, LIMITS.batch);
}
