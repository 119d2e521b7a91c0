import { moodId, type MoodLog } from '@journal/core';

import { selectCouple } from '@/store/circles/couple';
import type { Runtime } from '@/store/runtime';

import { selectMoods } from './mood-selectors';
import { moodPut } from './mood-writes';

/** The value logged last wins, so it is dated after the one on screen even if the clock is slow. */
export async function logMood(
	runtime: Runtime,
	mood: Pick<MoodLog, 'circleId' | 'dayKey' | 'value'>,
): Promise<string> {
	const state = runtime.store.getState();
	const seen = selectMoods(state).get(moodId({ ...mood, userId: selectCouple(state).me.id }));
	const time = Math.max(runtime.services.clock.now(), seen ? Date.parse(seen.updatedAt) + 1 : 0);
	return runtime.account().enqueue(moodPut, { ...mood, loggedAt: new Date(time).toISOString() });
}
