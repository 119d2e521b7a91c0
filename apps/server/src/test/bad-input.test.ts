import { errorBodySchema, ROUTES } from '@journal/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { everyRead } from './every-read';
import { furnishCircle, markOf } from './furnished-circle';
import { useServer } from './use-server';

const server = await useServer();
const document = (await server.anonymous.inject({ url: '/openapi.json' })).json();
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
	Object.entries(methods).map(([method, operation]) => ({
		path,
		method: method.toUpperCase(),
		...operation,
	})),
);
const other = await furnishCircle(server);
const othersView = async () => [
	await everyRead(other.a, other.ids),
	await everyRead(other.b, other.ids),
];
const othersIds = [other.circleId, other.a.id, ...other.ids];

const wrongValue = fc.oneof(
	fc.constantFrom(
		null,
		true,
		[],
		{},
		[null],
		-1,
		0,
		6.5,
		2 ** 31,
		1e308,
		'',
		' ',
		'\0',
		'\ud83d',
		'%',
		'x'.repeat(10_001),
	),
	fc.constantFrom(
		'2027-02-30',
		'0000-01-01',
		'9999-12-31',
		'25:00',
		'Mars/Base',
		'0000-01-01T00:00:00+23:59',
	),
	fc.string({ unit: 'binary' }),
);

/** A value that the schema would mostly accept, so that bad ones get past the first field. */
function fitting(schema, name, ids) {
	const options = schema.anyOf ?? schema.oneOf;
	if (options) return fc.oneof(...options.map((option) => fitting(option, name, ids)));
	if (schema.enum) return fc.constantFrom(...schema.enum);
	if ('const' in schema) return fc.constant(schema.const);
	if (schema.properties) {
		const fields = Object.entries(schema.properties).map(([key, field]) => [
			key,
			fitting(field, key, ids),
		]);
		return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
	}
	if (schema.type === 'array')
		return fc.array(fitting(schema.items, name, ids), { maxLength: 1 });
	if (schema.type === 'null') return fc.constant(null);
	if (schema.type === 'boolean') return fc.boolean();
	if (['integer', 'number'].includes(schema.type)) return fc.integer({ min: 1, max: 3 });
	if (schema.format === 'uuid')
		return fc.oneof(fc.constantFrom(...ids), fc.constantFrom(...othersIds), fc.uuid());
	if (schema.format === 'date')
		return fc.constantFrom('1900-01-01', '2024-02-29', '2027-03-10', '2199-12-31');
	if (schema.format === 'date-time') return fc.constant('2027-03-10T09:00:00Z');
	return fc.constant(
		{
			email: 'sample@example.test',
			code: '234567',
			time: '02:30',
			timeZone: 'Pacific/Kiritimati',
		}[name] ?? 'Sample',
	);
}

function requests(operation, ids) {
	const part = (place) => {
		const own = (operation.parameters ?? []).filter((parameter) => parameter.in === place);
		const properties = Object.fromEntries(own.map(({ name, schema }) => [name, schema]));
		return fitting(
			{
				properties,
				required: own.filter(({ required }) => required).map(({ name }) => name),
			},
			place,
			ids,
		);
	};
	const bodySchema = operation.requestBody?.content['application/json']?.schema ?? {
		properties: {},
	};
	const good = fc.record({
		path: part('path'),
		query: part('query'),
		body: fitting(bodySchema, 'body', ids),
	});
	return fc
		.tuple(good, fc.nat(), fc.option(wrongValue, { nil: undefined, freq: 3 }))
		.map(([parts, pick, wrong]) => {
			const request = structuredClone(parts);
			const spots = Object.keys(request).flatMap((place) =>
				Object.keys(request[place]).map((key) => [request[place], key]),
			);
			const [holder, key] = [...spots, [request, 'body']][pick % (spots.length + 1)];
			if (wrong !== undefined) holder[key] = wrong;
			const encode = (value) => encodeURIComponent(String(value).toWellFormed());
			const query = Object.entries(request.query).map(
				([name, value]) => `${name}=${encode(value)}`,
			);
			return {
				method: operation.method,
				url: `${operation.path.replace(/\{(\w+)\}/g, (_, name) => encode(request.path[name]))}?${query.join('&')}`,
				...(operation.method !== 'GET' && {
					payload: JSON.stringify(request.body),
					headers: { 'content-type': 'application/json' },
				}),
			};
		});
}

test('the OpenAPI document lists exactly the route table', () => {
	const inTable = Object.values(ROUTES).map(
		({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`,
	);
	expect(operations.map(({ method, path }) => `${method} ${path}`).sort()).toEqual(
		inTable.sort(),
	);
});

test('every route that is not public needs a token', async () => {
	for (const operation of operations.filter(({ security }) => security.length > 0)) {
		const [request] = fc.sample(requests({ ...operation, parameters: [] }, other.ids), {
			seed: 1,
			numRuns: 1,
		});
		expect((await server.anonymous.inject(request)).statusCode, request.url).toBe(401);
	}
});

test('generated input never causes a 5xx, and never reaches another circle', async () => {
	const { a, ids, circleId } = await furnishCircle(server);
	const before = await othersView();
	const endsTheSession = (operation) =>
		/leave|sign-out/.test(operation.path) ||
		(operation.path === '/me' && operation.method === 'DELETE');
	const inOrder = [
		...operations.filter((operation) => !endsTheSession(operation)),
		...operations.filter(endsTheSession),
	];
	const statuses = new Set();
	for (const operation of inOrder) {
		const caller = endsTheSession(operation) ? await server.signIn(a.email) : a;
		for (const request of fc.sample(requests(operation, [circleId, ...ids]), {
			seed: 20270310,
			numRuns: Number(process.env.BAD_INPUT_RUNS ?? 60),
		})) {
			const { statusCode, body } = await caller.inject(request);
			const what = `${request.method} ${request.url.slice(0, 300)} ${request.payload?.slice(0, 300)}`;
			statuses.add(statusCode);
			expect(statusCode, what).toBeLessThan(500);
			if (statusCode >= 400)
				expect(errorBodySchema.parse(JSON.parse(body)).error.message, what).not.toBe('');
			for (const person of [other.a, other.b])
				expect(body, what).not.toContain(markOf(person, 'seen'));
		}
	}
	expect([...statuses]).toEqual(expect.arrayContaining([200, 400, 404, 409]));
	expect(await othersView()).toEqual(before);
});

test.each([
	[
		'broken JSON',
		{ payload: '{"displayName":', headers: { 'content-type': 'application/json' } },
	],
	[
		'bytes that are not UTF-8',
		{
			payload: Buffer.from('{"displayName":"\xe9"}', 'latin1'),
			headers: { 'content-type': 'application/json' },
		},
	],
	[
		'a form',
		{
			payload: 'displayName=Sample',
			headers: { 'content-type': 'application/x-www-form-urlencoded' },
		},
	],
	['a broken address', { url: '/days/%E0%A4', method: 'GET' }],
])('%s gets the error shape', async (_, request) => {
	const response = await (
		await server.signIn()
	).inject({ method: 'PATCH', url: '/me', ...request });
	expect([response.statusCode, response.json().error.code]).toEqual([400, 'invalid']);
});

test('a call that needs no body may be labelled as a form, and a form is refused', async () => {
	const person = await server.signIn();
	const headers = { 'content-type': 'application/x-www-form-urlencoded' };
	const post = (payload) => person.inject({ method: 'POST', url: '/circles', headers, payload });
	expect((await post(undefined)).statusCode).toBe(200);
	expect((await post('a=1')).json().error.message).toBe('Send the body as application/json.');
});
