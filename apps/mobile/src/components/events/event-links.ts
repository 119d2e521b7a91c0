import type { Occurrence, SpinRecord } from '@journal/core';
import { router } from 'expo-router';

export function openOccurrence({ id, occursOn }: Pick<Occurrence, 'id' | 'occursOn'>): void {
	router.push({ pathname: '/event/[id]', params: { id, on: occursOn } });
}

/** With a plan's id it spins for that plan, or shows the spin that it has had. */
export function openRoulette(eventId?: string): void {
	router.push({ pathname: '/roulette', params: eventId ? { event: eventId } : {} });
}

export function watchSpin({ id, eventId }: Pick<SpinRecord, 'id' | 'eventId'>): void {
	router.push({ pathname: '/roulette', params: { event: eventId, spin: id } });
}

/** Ends on the plan's page, which may be the one that the person came from. */
export function showPlan(id: string): void {
	router.dismissTo({ pathname: '/event/[id]', params: { id } });
}

/** With a plan's id, the idea that is picked becomes that plan. */
export function ideasPath(planId?: string): string {
	return planId ? `/ideas?plan=${planId}` : '/ideas';
}
