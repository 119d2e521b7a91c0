import type { Occurrence } from '@journal/core';
import { router } from 'expo-router';

export function openOccurrence({ id, occursOn }: Pick<Occurrence, 'id' | 'occursOn'>): void {
	router.push({ pathname: '/event/[id]', params: { id, on: occursOn } });
}

/** With a plan's id it spins for that plan, or shows the spin that it has had. */
export function openRoulette(eventId?: string): void {
	router.push({ pathname: '/roulette', params: eventId ? { event: eventId } : {} });
}

/** With a plan's id, the idea that is picked becomes that plan. */
export function ideasPath(planId?: string): string {
	return planId ? `/ideas?plan=${planId}` : '/ideas';
}
