import { randomUUID } from 'node:crypto';

import { sameDateIn, type EventBody, type IdeaBody } from '@journal/core';

import type { Seed } from './seed';

const PAST_PLANS = [
	[240, 'Night swim at the lido'],
	[150, 'Pottery for beginners'],
	[82, 'The long way to the lighthouse'],
	[33, 'Dumplings, from scratch'],
	[9, 'Late film and chips'],
] as const;

const IDEAS: readonly IdeaBody[] = [
	{ title: 'Pottery for beginners', setting: 'out', cost: 'treat', duration: 'hours' },
	{
		title: 'The sleeper train north',
		notes: 'Wake up somewhere with a mountain in the window.',
		setting: 'out',
		cost: 'treat',
		duration: 'day',
	},
	{ title: 'Cook from Gran’s recipe tin', setting: 'home', cost: 'cheap', duration: 'hours' },
];

/**
 * A start five years ago today, two more anniversaries, a few ideas, plans that the wheel decided,
 * and one that waits for it.
 */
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
		date: yearsBefore(day(0), 5),
		notes: 'The wrong platform, and the last train gone.',
		isStart: true,
	});
	await save(b, { ...yearly, title: 'We got engaged', date: yearsBefore(day(-6), 1) });
	await save(b, { ...yearly, title: 'Biscuit came home', date: yearsBefore(day(58), 1) });

	for (const [index, body] of IDEAS.entries())
		await (index % 2 ? a : b).call('putIdea', { params: { id: randomUUID() }, body });

	for (const [index, [daysAgo, title]] of PAST_PLANS.entries()) {
		await travel(daysAgo + 6, '20:15');
		await spunPlan(index % 2 ? a : b, { title, date: day(daysAgo), time: '19:00' });
	}
	await travel(9, '23:20');
	await b.write({
		dayKey: day(9),
		text: 'Neither of us understood the ending. The chips were very clear, though.',
	});
	await travel(2, '21:10');
	await spunPlan(b, {
		title: 'Supper at the harbour',
		date: day(-3),
		time: '19:30',
		notes: 'Ask for the table by the window.',
	});
	await save(a, { kind: 'date_plan', title: 'A Sunday with no plan', date: day(-18) });
};
