import { hash } from 'node:crypto';

import { fillPath, ROUTES, shiftDay, type Route } from '@journal/core';

import type { Client } from '../client';

/** Suggestions, which are free to change between versions. */
const NOT_STORED: readonly Route[] = [ROUTES.listPrompts, ROUTES.getTodaysQuestion];
const ITEMS_OPENED = 3;
// Links and cursors are made afresh for each answer, so only where they lead is compared.
const LINKS = ['url', 'thumbnailUrl'];

async function settled(client: Client, value: unknown): Promise<unknown> {
	if (Array.isArray(value)) return Promise.all(value.map((item) => settled(client, item)));
	if (typeof value !== 'object' || value === null) return value;
	const fields = Object.entries(value).map(async ([key, field]) => {
		if (key === 'nextCursor') return [key, field !== null];
		if (!LINKS.includes(key) || !field) return [key, await settled(client, field)];
		return [key, hash('sha256', (await client.inject({ url: field })).rawPayload)];
	});
	return Object.fromEntries(await Promise.all(fields));
}

/** What a person gets from every JSON read in the route table, by address. */
export async function readEverything(
	client: Client,
	today: string,
): Promise<Record<string, unknown>> {
	const answers: Record<string, unknown> = {};
	const idsAt = new Map<string, string[]>();
	async function read(path: string, query = ''): Promise<void> {
		const response = await client.inject({ url: path + query });
		const answer = response.json();
		answers[path + query] = answer?.error?.code ?? (await settled(client, answer));
		const ids = (answer?.items ?? []).map(({ id }: { id: string }) => id);
		idsAt.set(path, [...(idsAt.get(path) ?? []), ...ids.slice(0, ITEMS_OPENED)]);
	}

	const routes = Object.values<Route>(ROUTES).filter(
		(route) =>
			route.method === 'GET' &&
			!route.isPublic &&
			!route.produces &&
			!NOT_STORED.includes(route),
	);
	const range = `?from=${shiftDay(today, -366)}&to=${shiftDay(today, 366)}`;
	await read(ROUTES.listEntries.path, '?visibility=private');
	for (const { path, query } of routes.filter((route) => !route.path.includes(':id'))) {
		await read(fillPath(path, { dayKey: today }), query.safeParse({}).success ? '' : range);
	}
	for (const { path } of routes.filter((route) => route.path.includes(':id'))) {
		for (const id of idsAt.get(path.split('/:id')[0] ?? '') ?? [])
			await read(fillPath(path, { id }));
	}
	return answers;
}
