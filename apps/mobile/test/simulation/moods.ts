import type { MoodLog } from '@journal/core';
import { expect } from 'vitest';

import { selectCircleMoods } from '@/store/moods/mood-selectors';
import { moodPut } from '@/store/moods/mood-writes';

import { stateOf, type Activity, type World } from './activity';

const DAY = '2027-03-09';

export function loggingMoods(world: World): Activity {
	const { dice, people, actors, circleId } = world;
	const request = { query: { from: DAY, to: DAY, circleId } };
	const logs: { userId: string; value: number; isSaved: boolean }[] = [];
	const onServer = async (): Promise<MoodLog[]> =>
		(await people[0].call('listMoods', request)).items;

	return {
		onServer,
		async use({ device, person }) {
			const value = 1 + Math.floor(dice.fraction() * 10);
			const log = { userId: person.id, value, isSaved: false };
			const loggedAt = new Date(Date.parse(DAY) + logs.push(log) * 1000).toISOString();
			const mood = { circleId, dayKey: DAY, value, loggedAt };
			await device.runtime.account().enqueue(moodPut, mood);
			log.isSaved = true;
			world.count('moods');
		},
		async check() {
			const stored = await onServer();
			for (const { id } of people) {
				const own = logs.filter(({ userId }) => userId === id);
				const last = own.findLastIndex(({ isSaved }) => isSaved);
				if (last < 0) continue;
				// A later one may have been stored just before a kill.
				const possible = own.slice(last).map(({ value }) => value);
				expect(possible).toContain(stored.find(({ userId }) => userId === id)?.value);
			}
			for (const actor of actors)
				expect(new Set(selectCircleMoods(stateOf(actor)))).toEqual(new Set(stored));
		},
	};
}
