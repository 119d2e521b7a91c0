import { moodId, type Page, type RouteName } from '@journal/core';

import type { Client } from './client';

const EVER = { from: '2020-01-01', to: '2029-12-31' };

type Listed = Record<string, unknown> & { id: string; photos: object[] };

async function everyPage(client: Client, name: RouteName, query: object): Promise<Listed[]> {
	const page: Page<Listed> = (await client.send(name, { query: { ...query } })).json();
	if (!page.nextCursor) return page.items;
	return [
		...page.items,
		...(await everyPage(client, name, { ...query, cursor: page.nextCursor })),
	];
}

function withoutLinks(entry: Listed): unknown {
	const isLink = (key: string): boolean => key === 'url' || key === 'thumbnailUrl';
	return JSON.parse(JSON.stringify(entry, (key, value) => (isLink(key) ? undefined : value)));
}

/** What the feed should add up to, by kind and id, read through the other routes. */
export async function readRecords(client: Client): Promise<Map<string, unknown>> {
	const me = await client.call('getMe');
	const sessions = (await client.call('listSessions')).items
		.map(({ lastUsedAt: _, ...session }) => session)
		.sort((left, right) => left.id.localeCompare(right.id));
	const records = new Map<string, unknown>([
		[`sessions ${me.user.id}`, { items: sessions }],
		[`me ${me.user.id}`, me],
		[`notices ${me.user.id}`, await client.call('getNoticeToggles')],
		[`billing ${me.user.id}`, await client.call('getSubscription')],
	]);
	for (const entry of await everyPage(client, 'listEntries', { visibility: 'private' }))
		records.set(`entry ${entry.id}`, withoutLinks(entry));

	for (const { id: circleId } of [...(me.circle ? [me.circle] : []), ...me.pastCircles]) {
		const list = (name: RouteName): Promise<Listed[]> => everyPage(client, name, { circleId });
		const entries = await list('listEntries');
		const reveals = [...(await list('listMemories')), ...(await list('listQuestions'))];
		for (const entry of entries) records.set(`entry ${entry.id}`, withoutLinks(entry));
		for (const reveal of reveals) records.set(`reveal ${reveal.id}`, reveal);
		for (const { id: to } of [...entries, ...reveals])
			for (const reply of await everyPage(client, 'listReplies', { to }))
				records.set(`reply ${reply.id}`, reply);
		for (const letter of await list('listLetters')) records.set(`letter ${letter.id}`, letter);
		for (const spin of await list('listSpins')) records.set(`spin ${spin.id}`, spin);
		for (const idea of await list('listIdeas')) records.set(`idea ${idea.id}`, idea);
		for (const insight of await list('listInsights'))
			records.set(`insight ${insight.id}`, insight);
		const query = { ...EVER, circleId };
		for (const mood of (await client.call('listMoods', { query })).items)
			records.set(`mood ${moodId(mood)}`, mood);
		for (const { id } of (await client.call('listEvents', { query })).items)
			records.set(`event ${id}`, await client.call('getEvent', { params: { id } }));
	}
	return records;
}
