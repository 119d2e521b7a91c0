import type { MoodLog } from '@journal/core';

import { step, type Healer } from '@/store/engine/healing/healer';

import { moodPut } from './mood-writes';

export const moodHealer: Healer<MoodLog> = {
	repair(held, served, { userId, isOpen }) {
		if (!held || served === null) return {};
		const { circleId, dayKey, value, updatedAt: loggedAt } = held;
		if (served && (served.updatedAt > loggedAt || served.value === value)) return {};
		if (held.userId !== userId || !isOpen(circleId)) return { keep: held };
		return {
			steps: [step(moodPut, { circleId, dayKey, value, loggedAt }, { label: 'Moods' })],
		};
	},
};
