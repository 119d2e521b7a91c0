import { randomUUID } from 'node:crypto';

import type { Person } from '@journal/server/test/test-server';

import type { Seed } from './seed';

export const APOLOGY =
	'I was short with you at breakfast, and it had nothing to do with you. I am sorry. Can we talk about it?';

/** The two reply in turn. Each reply has been seen, unless it is the last and `endsUnseen`. */
export async function seedTalk(
	people: readonly [Person, Person],
	to: string,
	texts: readonly string[],
	endsUnseen = false,
): Promise<void> {
	let [writer, reader] = people;
	for (const [index, text] of texts.entries()) {
		const params = { id: randomUUID() };
		await writer.call('putReply', { params, body: { to, text } });
		if (!endsUnseen || index < texts.length - 1) await reader.call('markReplySeen', { params });
		[writer, reader] = [reader, writer];
	}
}

/** A sample entry by Alex, and the sample replies under it. */
export const seedReplies: Seed = async ({ a, b, day, travel }) => {
	await travel(1, '18:40');
	const { id } = await a.write({ dayKey: day(1), text: APOLOGY });
	await travel(1, '19:05');
	const talk = [
		'I knew it was the meeting. It still stung a little. Walk after dinner?',
		'Yes, please. The long way, by the canal.',
		'I’ll bring the good umbrella.',
	];
	await seedTalk([b, a], id, talk, true);
};
