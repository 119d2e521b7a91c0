import { ROUTES, type Route, type RouteName } from '@journal/core';
import { strFromU8, unzipSync } from 'fflate';

import type { Client, Input } from './client';

const DAYS = ['2027-03-10', '2027-03-09', '2027-02-08', '2028-03-09'];
const RANGE = { from: '2026-01-01', to: '2028-01-01' };
const QUERIES = [{}, { limit: 1 }, { visibility: 'private' }, { q: 'private' }, { q: 'e' }];

export function unzipped(zip: Uint8Array): Record<string, string> {
	return Object.fromEntries(
		Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, strFromU8(bytes)]),
	);
}

/** The texts of the server's export, by file name. */
export async function exportedFiles(client: Client): Promise<Record<string, string>> {
	return unzipped((await client.send('exportMe')).rawPayload);
}

function inputsOf(
	route: Route,
	{ ids, paths }: Record<'ids' | 'paths', readonly string[]>,
	circleId?: string,
): Input[] {
	const [, parameter] = /:(\w+)/.exec(route.path) ?? [];
	const query = { ...RANGE, circleId };
	if (route === ROUTES.listReplies) return ids.map((to) => ({ query: { ...query, to } }));
	if (route === ROUTES.linkPhotos) return paths.map((one) => ({ query: { paths: one } }));
	if (parameter === undefined) return QUERIES.map((extra) => ({ query: { ...query, ...extra } }));
	const values = { id: ids, dayKey: DAYS, path: ids.map((id) => `${id}.jpg`) }[parameter];
	if (!values) throw new Error(`Add sample values for :${parameter} of ${route.path}.`);
	return values.map((value) => ({ params: { [parameter]: value }, query }));
}

/** Calls every GET route of the route table, so that a new route cannot escape a privacy test. */
export async function everyRead(
	reader: Client,
	ids: readonly string[],
	circleId?: string,
	paths: readonly string[] = [''],
): Promise<Record<string, string>> {
	const seen: Record<string, string> = {};
	for (const [name, route] of Object.entries(ROUTES) as [RouteName, Route][]) {
		if (route.method !== 'GET') continue;
		const isZip = route.produces === 'application/zip';
		for (const input of isZip ? [{}] : inputsOf(route, { ids, paths }, circleId)) {
			const { statusCode, headers, body, rawPayload } = await reader.send(name, input);
			if (statusCode === 400 || statusCode >= 500)
				throw new Error(`${name}: ${statusCode} ${body}`);
			const { date: _, ...otherHeaders } = headers;
			const content =
				isZip && statusCode === 200 ? JSON.stringify(unzipped(rawPayload)) : body;
			seen[`${name} ${JSON.stringify(input)}`] =
				`${statusCode} ${JSON.stringify(otherHeaders)} ${content}`;
		}
	}
	return seen;
}
