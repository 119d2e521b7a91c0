import {
	idToAsk,
	nextOccurrence,
	occurrencesBetween,
	ROUTES,
	type CoupleEvent,
} from '@journal/core';

import { toAppError } from '@/store/engine/app-error';
import { whenItemSent } from '@/store/engine/outbox/when-sent';
import type { Runtime } from '@/store/runtime';

import type { EventView, OccurrenceView } from './event-selectors';
import { eventItem } from './event-writes';

/** The title of a plan that was spun for before anyone had said what it is. */
export const BLANK_TITLE = 'Time together';

export function isBlankPlan({ kind, title }: Pick<CoupleEvent, 'kind' | 'title'>): boolean {
	return kind === 'date_plan' && title === BLANK_TITLE;
}

/** Roughly when. */
export interface Slot {
	/** The same for both partners: a weekend's is its Saturday. */
	readonly key: string;
	/** The days that are left of it. A new plan takes the first. */
	readonly days: readonly string[];
}

/** The plan that a spin for these days is for, if they have any: first one that still needs an organiser. */
export function planInSlot(
	events: readonly EventView[],
	{ days }: Slot,
	today: string,
	zone: string,
): OccurrenceView | undefined {
	const [from = today, ...later] = [...days].sort();
	const plans = occurrencesBetween(events, { from, to: later.at(-1) ?? from }, zone).filter(
		(one) => one.kind === 'date_plan' && nextOccurrence(one, today, zone)?.years === one.years,
	);
	return plans.find(({ organiserId }) => !organiserId) ?? plans[0];
}

/**
 * Finds or makes the slot's one plan, and resolves to its id. Both partners work out the same id, so
 * two who spin for one weekend get one plan and one spin. It needs a connection, as the spin does.
 */
export async function planForSlot(
	runtime: Runtime,
	circleId: string,
	{ key, days }: Slot,
): Promise<string> {
	const { sendNow } = runtime.account();
	const body = { kind: 'date_plan', title: BLANK_TITLE, date: days[0] ?? key, circleId } as const;

	/** False if an earlier plan had the id, and was deleted or moved away. */
	async function claim(id: string): Promise<boolean> {
		await whenItemSent(runtime, eventItem(id));
		try {
			await sendNow(ROUTES.putEvent, { params: { id }, body });
			return true;
		} catch (error) {
			const { code } = toAppError(error);
			if (code === 'deleted') return false;
			if (code !== 'stale') throw error;
			const { kind, date } = await sendNow(ROUTES.getEvent, { params: { id } });
			return kind === 'date_plan' && days.includes(date);
		}
	}

	for (const taken = new Set<string>(); ;) {
		const id = idToAsk(circleId, `plan:${key}`, taken);
		if (await claim(id)) return id;
		taken.add(id);
	}
}
