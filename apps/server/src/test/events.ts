import { randomUUID } from 'node:crypto';

import type { CoupleEvent, EventBody, Occurrence } from '@journal/core';

import type { Client } from './client';

export const SAMPLE_PLAN: EventBody = { kind: 'date_plan', title: 'Dinner', date: '2027-03-20' };
export const YEARLY = { kind: 'anniversary', recursYearly: true } as const;

export function plan(
	who: Client,
	body: Partial<EventBody> = {},
	id: string = randomUUID(),
): Promise<CoupleEvent> {
	return who.call('putEvent', { params: { id }, body: { ...SAMPLE_PLAN, ...body } });
}

/** Saves `change` over the event as the caller last saw it, leaving the organiser out. */
export function edit(
	who: Client,
	seen: CoupleEvent,
	change: Partial<EventBody>,
): Promise<CoupleEvent> {
	const { kind, title, date, time, timeZone, recursYearly, notes, version } = seen;
	const body = { kind, title, date, time, timeZone, recursYearly, notes, baseVersion: version };
	return plan(who, { ...body, ...change }, seen.id);
}

export function spin(who: Client, { id }: { id: string }): Promise<CoupleEvent> {
	return who.call('spinEvent', { params: { id } });
}

export async function between(who: Client, from: string, to: string): Promise<Occurrence[]> {
	return (await who.call('listEvents', { query: { from, to } })).items;
}
