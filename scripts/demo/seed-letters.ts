import { randomUUID } from 'node:crypto';

import { daysBetween, instantAt, sameDateIn, startOfEvent, type LetterBody } from '@journal/core';
import type { Person } from '@journal/server/test/test-server';

import type { Seed } from './seed';

const LAST_YEAR =
	'Dear Sam,\n\nFour years. I still check the platform twice, and I am still glad that I once didn’t.\n\nAlex';
const THIS_YEAR =
	'Dear Alex,\n\nI am writing this a week early, while you argue with the boiler. Five years ago you asked me if this was the train to Leeds. It was not, and I have never been so pleased to give bad news.\n\nHere’s to the next wrong platform.\n\nSam';
const NEXT_YEAR = 'Dear Sam,\n\nDid we ever paint the hall? If not, I forgive us.\n\nAlex';
const SURPRISE = 'The ferry steps, ten minutes early. Bring a warm jumper, and don’t eat first.';

/** A letter that was read, one in its envelope today, and a letter and a surprise that wait. */
export const seedLetters: Seed = async ({ a, b, day, travel, timeZone }) => {
	const { events } = await a.call('getAgenda');
	const start = events.find(({ isStart }) => isStart);
	const plan = events.find(({ spin, date }) => spin && date > day(0));
	if (!start || !plan) throw new Error('Letters need the sample start and a plan.');
	const inYears = (years: number): string =>
		sameDateIn(Number(day(0).slice(0, 4)) + years, day(0));

	async function write(who: Person, body: LetterBody): Promise<{ id: string }> {
		return who.call('putLetter', { params: { id: randomUUID() }, body });
	}

	const yearAgo = daysBetween(inYears(-1), day(0));
	await travel(yearAgo, '10:00');
	const read = await write(a, { text: LAST_YEAR, opensOn: inYears(-1) });
	await b.call('markLetterSeen', { params: read });

	// At midnight, so that it has arrived whenever the demo is started.
	await travel(7, '21:30');
	await write(b, {
		text: THIS_YEAR,
		opensOn: day(0),
		opensAt: instantAt(day(0), '00:00', timeZone).toISOString(),
	});
	await travel(1, '22:05');
	await write(a, { text: NEXT_YEAR, opensOn: inYears(1), eventId: start.id });
	await write(plan.organiserId === a.id ? a : b, {
		text: SURPRISE,
		eventId: plan.id,
		isAtStart: true,
		...startOfEvent(plan, plan.date),
	});
};
