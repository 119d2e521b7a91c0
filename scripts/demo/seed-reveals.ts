import { randomUUID } from 'node:crypto';

import { sameDateIn } from '@journal/core';
import type { Person } from '@journal/server/test/test-server';

import { drawPhoto, type Scene } from './draw-photo';
import type { SampleCircle, Seed } from './seed';
import { seedTalk } from './seed-replies';

/** Sample writing by Alex and Sam. A missing side is still to be written. */
interface Sample {
	readonly daysAgo: number;
	readonly topic:
		| { title: string; happened: number; yearsEarlier?: number }
		| { promptId: string }
		| { text: string };
	readonly alex?: string;
	readonly sam?: string;
	/** Drawn for Alex's side, then Sam's. */
	readonly scenes?: readonly Scene[];
	/** By Alex and Sam in turn. */
	readonly replies?: readonly string[];
	readonly isUnopened?: boolean;
}

const SAMPLES: readonly Sample[] = [
	{
		daysAgo: 310,
		topic: { title: 'The day we got the keys', happened: 0, yearsEarlier: 2 },
		alex: 'The estate agent was late and it had started to sleet, so we stood in the doorway of the launderette opposite and looked up at our own windows like burglars.\n\nWhen we finally got in, the only thing left in the flat was a single egg cup. You put it on the mantelpiece and said, “There. Furnished.” I had been sick with worry about the money all week and it just went.',
		sam: 'I remember how loud our shoes were. I walked through every room twice, opening cupboards, because I didn’t want you to see that I was about to cry over a radiator.\n\nWe ate noodles on the floor with one fork. You fell asleep on the coats before nine, and I stayed up listening to the building, learning which noises were ours.',
		scenes: ['sunset'],
		replies: ['A radiator! You told me it was dust.', 'It was a very moving radiator.'],
	},
	{
		daysAgo: 240,
		topic: { promptId: 'dreams-001' },
		alex: 'Old maps, none of them accurate, and a cat asleep on Portugal.',
		sam: 'One perfect lemon tart under a glass dome. We close when it sells.',
	},
	{
		daysAgo: 150,
		topic: { title: 'Lost above the lake', happened: 160 },
		alex: 'We were not lost. We were on a path that the map had not heard of yet.',
		sam: 'We were lost for three hours. It was the best view of the whole trip.',
		scenes: ['hills', 'mist'],
	},
	{
		daysAgo: 75,
		topic: { promptId: 'unasked-002' },
		alex: 'Usually “I’m hungry”. Now and then, “ask me again once we’re walking”.',
		sam: 'If I’m tidying while I say it, I am not fine.',
	},
	{
		daysAgo: 12,
		topic: { title: 'The night of the power cut', happened: 20 },
		alex: 'You found the birthday candles and stuck them in a potato. We played cards until they ran out, and I was a little sorry when the fridge came back on.',
		sam: 'You read me the boiler manual in a ghost-story voice. I haven’t laughed like that since the spring.',
		scenes: ['night'],
		isUnopened: true,
	},
	{
		daysAgo: 4,
		topic: { promptId: 'gratitude-001' },
		alex: 'You turn my bike round to face the gate on the mornings I’m late. I have known for two years.',
		sam: 'You take the chipped mug. Every single time, as if it just happened to be nearest.',
		replies: ['I like the chipped mug. Mostly.', 'Two years! I thought I was a ninja.'],
	},
	{
		daysAgo: 2,
		topic: { title: 'Our first try at dumplings', happened: 33 },
		alex: 'Forty dumplings, no two of the same species. Flour in your eyebrows until Tuesday.',
	},
	{
		daysAgo: 1,
		topic: { text: 'Which ordinary day of this year would you live again?' },
		sam: 'The wet Sunday when we moved the bookshelf and ended up reading on the floor.',
	},
];

async function seedSample(circle: SampleCircle, sample: Sample): Promise<void> {
	const { a, b, day, travel, random } = circle;
	const { topic, daysAgo, alex, sam, scenes = [], replies = [], isUnopened } = sample;
	const params = { id: randomUUID() };
	const isMemory = 'title' in topic;
	const starter = alex ? a : b;
	const sides: [Person, string | undefined, Scene | undefined][] = [
		[a, alex, scenes[0]],
		[b, sam, scenes[1]],
	];

	await travel(daysAgo, '20:15');
	if (isMemory) {
		const date = day(topic.happened);
		const year = Number(date.slice(0, 4)) - (topic.yearsEarlier ?? 0);
		const body = { title: topic.title, date: sameDateIn(year, date) };
		await starter.call('putMemory', { params, body });
	} else await starter.call('putQuestion', { params, body: topic });
	for (const [person, text, scene] of sides) {
		if (scene) {
			const { path } = (await person.upload(await drawPhoto(scene, random))).json();
			await person.call('putMemoryPhoto', { params, body: { path } });
		}
		if (text)
			await person.call(isMemory ? 'finishMemory' : 'putAnswer', { params, body: { text } });
	}
	if (!alex || !sam || isUnopened) return;
	for (const person of [a, b])
		await person.call(isMemory ? 'openMemory' : 'openQuestion', { params });
	await seedTalk([a, b], params.id, replies);
}

export const seedReveals: Seed = async (circle) => {
	for (const sample of SAMPLES) await seedSample(circle, sample);
};
