import { randomUUID } from 'node:crypto';

import { sameDateIn, type EventBody } from '@journal/core';

import type { Seed } from './seed';

const PAST_PLANS = [
	[240, 'Night swim at the lido'],
	[150, 'Pottery for beginners'],
	[82, 'The long way to the lighthouse'],
	[40, 'Dumplings, from scratch'],
	[9, 'Late film and chips'],
] as const;

/** A start, two more anniversaries, plans that the wheel decided, and one that waits for it. */
export const seedDates: Seed = async ({ a, b, day, travel, timeZone }) => {
	const save = (who: typeof a, body: EventBody) =>
		who.call('putEvent', { params: { id: randomUUID() }, body: { timeZone, ...body } });
	const yearsBefore = (date: string, years: number): string =>
		sameDateIn(Number(date.slice(0, 4)) - years, date);

	async function spunPlan(spinner: typeof a, body: Omit<EventBody, 'kind'>): Promise<void> {
		const params = await save(spinner, { kind: 'date_plan', ...body });
		await spinner.call('spinEvent', { params });
		await (spinner === a ? b : a).call('markSpinSeen', { params });
	}

	await travel(365);
	const yearly = { kind: 'anniversary', recursYearly: true } as const;
	await save(a, {
		...yearly,
		title: 'The day we met',
		date: yearsBefore(day(-12), 5),
		notes: 'The wrong platform, and the last train gone.',
		isStart: true,
	});
	await save(b, { ...yearly, title: 'Keys to our flat', date: yearsBefore(day(-96), 3) });
	await save(b, { ...yearly, title: 'Biscuit came home', date: yearsBefore(day(58), 1) });

	for (const [index, [daysAgo, title]] of PAST_PLANS.entries()) {
		await travel(daysAgo + 6, '20:15');
		await spunPlan(index % 2 ? a : b, { title, date: day(daysAgo), time: '19:00' });
	}
	await travel(2, '21:10');
	await spunPlan(b, {
		title: 'Supper at the harbour',
		date: day(-3),
		time: '19:30',
		notes: 'Ask for the table by the window.',
	});
	await save(a, { kind: 'date_plan', title: 'A Sunday with no plan', date: day(-18) });
};
