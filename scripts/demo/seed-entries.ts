import { daysBetween, weekdayOf, type EntryBody } from '@journal/core';

import { drawPhoto } from './draw-photo';
import * as everyday from './everyday-writing';
import type { Sample } from './everyday-writing';
import type { SampleCircle, Seed } from './seed';

type Who = 'a' | 'b';

const TODAY: Record<Who, Sample> = {
	a: [
		8,
		'Up early enough to see the sun come over the hill. You were still asleep, so I saved you some.',
		'sunset',
	],
	b: [
		7,
		'Woke to coffee already made. A slow start, and choir tonight.\n\n(We are made up: this journal is sample data. Write anything you like in it.)',
	],
};

/** This date one, two and three years ago. */
const EARLIER_YEARS: readonly (readonly [Who, Sample])[] = [
	['b', [9, 'We said we were only going to look at the kittens. Her name is Biscuit.']],
	['a', [9, 'We have the keys! Ate noodles on the floor of our own empty kitchen.', 'night']],
	['b', [8, 'Missed the last ferry and didn’t mind at all.', 'sea']],
];

const PRIVATE: readonly Sample[] = [
	[8, 'Present ideas: the green scarf, a weekend by the sea, the book we saw in the window.'],
	[4, 'I say “fine” too quickly. Next time, wait a breath and give the real answer.'],
	[6, 'What would I do if I weren’t afraid of being bad at it? Pottery, apparently.'],
	[7, 'The surprise is booked. Must not grin at breakfast.'],
	[5, 'Not sure about the job any more. I want to know what I think before I say it aloud.'],
];

const PLACES = {
	sea: { label: 'The harbour', lat: 50.15, lng: -5.07 },
	hills: { label: 'The ridge path', lat: 53.35, lng: -1.81 },
};

async function write(
	circle: SampleCircle,
	who: Who,
	[mood, text, scene]: Sample,
	body: Pick<EntryBody, 'dayKey'> & Partial<EntryBody>,
): Promise<void> {
	const person = circle[who];
	const photoPaths: string[] = [];
	// A day by the sea or in the hills comes home with several.
	const scenes =
		scene === 'sea' || scene === 'hills' ? ([scene, 'sunset', scene] as const) : [scene];
	for (const one of scenes) {
		if (one)
			photoPaths.push((await person.upload(await drawPhoto(one, circle.random))).json().path);
	}
	await person.write({
		text,
		mood,
		photoPaths,
		place: scene === 'sea' || scene === 'hills' ? PLACES[scene] : null,
		...body,
	});
}

/** Deals every item once before any comes again. */
function deck<Item>(items: readonly Item[], random: () => number): () => Item | undefined {
	let left: Item[] = [];
	return () => {
		if (left.length === 0) left = [...items];
		return left.splice(Math.floor(random() * left.length), 1)[0];
	};
}

async function writeYear(circle: SampleCircle, who: Who): Promise<void> {
	const { day, travel, random } = circle;
	const weekday = deck(who === 'a' ? everyday.ALEX_WEEKDAYS : everyday.SAM_WEEKDAYS, random);
	const weekend = deck(who === 'a' ? everyday.ALEX_WEEKENDS : everyday.SAM_WEEKENDS, random);
	const afterthought = deck(everyday.AFTERTHOUGHTS, random);
	// Newest first, so that the weeks that people scroll through repeat nothing.
	for (let daysAgo = 1; daysAgo < circle.days; daysAgo++) {
		if (random() > (daysAgo < 45 ? 0.8 : 0.4)) continue;
		const sample = weekdayOf(day(daysAgo)) >= 5 ? weekend() : weekday();
		if (!sample) continue;
		const [hour, minute] = [18 + Math.floor(random() * 5), Math.floor(random() * 60)];
		await travel(daysAgo, `${hour}:${String(minute).padStart(2, '0')}`);
		const text = random() < 0.35 ? `${sample[1]}\n\n${afterthought()}` : sample[1];
		await write(circle, who, sample, { dayKey: day(daysAgo), text });
	}
}

export const seedEntries: Seed = async (circle) => {
	const { day, travel } = circle;
	for (const [index, [who, sample]] of EARLIER_YEARS.entries()) {
		const year = Number(day(0).slice(0, 4)) - index - 1;
		const dayKey = `${year}${day(0).slice(4).replace('02-29', '02-28')}`;
		await travel(daysBetween(dayKey, day(0)));
		await write(circle, who, sample, { dayKey });
	}
	for (const who of ['a', 'b'] as const) {
		await writeYear(circle, who);
		for (const [index, sample] of PRIVATE.entries()) {
			const daysAgo = index * index * 4 + (who === 'a' ? 1 : 2);
			await travel(daysAgo, '22:40');
			await write(circle, who, sample, { dayKey: day(daysAgo), visibility: 'private' });
		}
		await travel(0, who === 'a' ? '07:20' : '08:45');
		await write(circle, who, TODAY[who], { dayKey: day(0) });
	}
};
