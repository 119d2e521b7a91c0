import { randomUUID } from 'node:crypto';

import { EVENING_REMINDER } from '@journal/core';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createJobRunner } from '../../jobs/runner';
import { signInQuietly } from '../../test/sign-in-quietly';
import { startTestServer } from '../../test/test-server';
import { useServer } from '../../test/use-server';
import { startMockPushService } from '../../test/vendors/mock-web-push';
import { HOUR_MS, MINUTE_MS } from '../../time';

const service = await startMockPushService();
afterAll(() => {
	service.close();
	expect(service.strays).toEqual([]);
});
const server = await useServer({ env: { VENDOR_TIMEOUT_MS: '3000' } });

async function addBrowser(person, host?: string) {
	const browser = service.subscribe((await person.call('getPushKey')).key, host);
	await person.call('putDevice', { body: browser.device });
	return browser;
}

async function coupleWithBrowser() {
	const couple = await server.pair();
	return { ...couple, browser: await addBrowser(couple.b) };
}

async function after(ms: number) {
	server.advance(ms);
	await server.jobs.drain();
}

const texts = ({ got }) => got.map(({ text }) => text);
const tokenOf = async (person) => (await person.call('getMe')).user.pushToken;

describe('notices', () => {
	beforeEach(() => after(2 * HOUR_MS));

	test('each kind goes from the write to the browser, opens its screen and holds no writing', async () => {
		const { a, b, browser } = await coupleWithBrowser();
		const own = await addBrowser(a);
		const [question, memory, plan] = [0, 1, 2].map(() => ({ id: randomUUID() }));
		const text = 'Sample secret';
		const entry = await a.write({ text });
		const steps = [
			() => a.write({ text, visibility: 'private' }),
			() => a.call('putQuestion', { params: question, body: { text } }),
			() => a.call('putAnswer', { params: question, body: { text } }),
			() => a.call('nudgeQuestion', { params: question }),
			() => b.call('putAnswer', { params: question, body: { text } }),
			() =>
				a.call('putMemory', { params: memory, body: { title: text, date: '2027-01-01' } }),
			() => a.call('putPerspective', { params: memory, body: { text } }),
			() => a.call('finishMemory', { params: memory }),
			() =>
				a.call('putEvent', {
					params: plan,
					body: { kind: 'date_plan', title: text, date: '2028-06-01' },
				}),
			() => a.call('spinEvent', { params: plan }),
		];
		for (const step of steps) {
			await step();
			await after(0);
		}
		expect(browser.got.map((push) => [push.text, push.route])).toEqual([
			['Your partner shared a new entry.', `/entry/${entry.id}`],
			['A question is waiting for you.', `/question/${question.id}`],
			['Your partner would love to read your answer.', `/question/${question.id}`],
			['A memory is waiting for your side.', `/memory/${memory.id}`],
			['The roulette has been spun. See whose turn it is.', `/roulette?event=${plan.id}`],
		]);
		expect(texts(own)).toEqual(['Both answers are in.']);
		expect(JSON.stringify([own.got, browser.got, browser.asked])).not.toContain('secret');
		expect(new Set(browser.asked.map((headers) => headers.authorization)).size).toBe(1);
	});

	test.each([
		'fcm.googleapis.com',
		'updates.push.services.mozilla.com',
		'wns2-par02p.notify.windows.com',
	])('%s is a known service', async (host) => {
		const { a, b } = await server.pair();
		const browser = await addBrowser(b, host);
		await a.write();
		await after(0);
		expect(browser.got).toHaveLength(1);
	});

	test('any other address, or a key that is none, is refused', async () => {
		const person = await server.signIn();
		const { device } = service.subscribe('');
		const changes = [
			...[
				`${service.url}/sample`,
				'http://web.push.apple.com/sample',
				'https://web.push.apple.com:8443/sample',
				'https://web.push.apple.com.example.test/sample',
				'https://web.push.apple.com@example.test/sample',
				'https://example.test/web.push.apple.com/sample',
				'https://example.test#.push.apple.com/sample',
			].map((token) => ({ token })),
			{ keys: undefined },
			{ keys: { ...device.keys, p256dh: `B${'A'.repeat(86)}` } },
		];
		for (const change of changes) {
			const body = { ...device, ...change };
			expect(await person.outcome('putDevice', { body })).toBe('400 invalid');
		}
		expect(await tokenOf(person)).toBeNull();
	});

	test.each([
		[410, 'is dropped', null],
		[404, 'is dropped', null],
		[403, 'stays', 'Web Push 403'],
		[307, 'stays, and the redirect is not followed', 'Web Push 307'],
	])('after a %i the subscription %s', async (status, _, logged) => {
		const { a, b, browser } = await coupleWithBrowser();
		browser.fault = { status, headers: { location: `${service.url}/elsewhere` } };
		await a.write();
		await after(0);
		await after(MINUTE_MS);
		expect([browser.asked.length, service.strays]).toEqual([1, []]);
		expect(await tokenOf(b)).toBe(logged && browser.device.token);
		if (logged) expect(server.logged.at(-1)).toContain(logged);
		expect(server.logged.join()).not.toContain(browser.device.token);
	});

	test.each([{ status: 503 }, { status: 429 }, 'silence' as const])(
		'an outage is retried, and holds up no other service (%#)',
		async (fault) => {
			const { a, b, browser } = await coupleWithBrowser();
			const other = await addBrowser(
				await signInQuietly(server, b.email),
				'fcm.googleapis.com',
			);
			browser.fault = fault;
			await a.write();
			await after(0);
			browser.fault = undefined;
			await a.write();
			await after(0);
			expect(other.got).toHaveLength(2);
			await after(2 * MINUTE_MS);
			expect([browser.got.length, other.got.length]).toEqual([2, 2]);
		},
	);
});

describe('reminders', () => {
	// Each test has a year of its own, so that the clock never runs backwards.
	let year = 2029;
	beforeEach(() => server.setTime(`${(year += 1)}-06-08T12:00:00Z`));

	const at = async (dayAndTime: string) => {
		server.setTime(`${year}-06-${dayAndTime}:00Z`);
		await server.jobs.drain();
	};
	const travel = (person, timeZone: string) => person.call('updateMe', { body: { timeZone } });
	const addPlan = (person, body = {}, id = randomUUID()) =>
		person.call('putEvent', {
			params: { id },
			body: { kind: 'date_plan', title: 'Sample secret', date: `${year}-06-11`, ...body },
		});

	test('each comes once, at 09:00 the day before in the reader’s zone, without its title', async () => {
		const { a, b, browser } = await coupleWithBrowser();
		await travel(b, 'Europe/Berlin');
		const plan = await addPlan(a, { time: '18:00', timeZone: 'Europe/London' });
		await addPlan(a, { kind: 'anniversary', date: '2020-06-12', recursYearly: true });
		await at('09T07:00');
		await at('10T06:59');
		expect(browser.got).toEqual([]);
		await at('10T07:00');
		expect(browser.got).toMatchObject([{ route: `/event/${plan.id}` }]);
		expect(browser.asked[0].ttl).toBe(String(15 * 3600));

		await b.call('putDevice', { body: browser.device });
		for (const time of ['10T08:00', '11T07:00', '12T07:00']) await at(time);
		expect(texts(browser)).toEqual([
			'You have a date tomorrow at 19:00.',
			'You have an anniversary tomorrow.',
		]);
		expect(JSON.stringify(browser.got)).not.toContain('secret');
	});

	test('the evening’s is off until chosen, skips a day with writing, and tells the partner nothing', async () => {
		const { a, b, browser } = await coupleWithBrowser();
		const partners = await addBrowser(a);
		await travel(b, 'Europe/Berlin');
		await at('08T21:00');
		expect(browser.got).toEqual([]);

		await at('09T10:00');
		await b.call('putDevice', { body: { ...browser.device, reminders: { eveningHour: 21 } } });
		await a.write();
		await at('09T18:59');
		expect(browser.got).toHaveLength(1);
		await at('09T19:00');
		expect(browser.got[1]).toMatchObject({ text: EVENING_REMINDER, route: '/write' });

		// Just after midnight in Berlin.
		await at('09T22:10');
		await b.write({ visibility: 'private' });
		await at('10T19:00');
		expect(browser.got).toHaveLength(2);
		await at('11T19:00');
		expect(browser.got).toHaveLength(3);
		expect(partners.got).toEqual([]);
		await b.call('putDevice', { body: browser.device });
		await at('12T19:00');
		expect(browser.got).toHaveLength(3);
	});

	test('two processes send it once, with the same key', async () => {
		const { a, browser } = await coupleWithBrowser();
		await addPlan(a);
		const { DATA_DIR, DATABASE_URL } = server.ctx.env;
		const env = { DATA_DIR, DATABASE_URL };
		// Only PostgreSQL is shared by servers. On SQLite a second runner stands in.
		const other = DATABASE_URL ? await startTestServer({ env, clock: server.ctx.clock }) : null;
		const second = other?.jobs ?? (await createJobRunner(server.ctx));
		await Promise.all([at('10T09:00'), second.drain()]);
		expect(browser.got).toHaveLength(1);
		await addPlan(a, { date: `${year}-06-12` });
		server.setTime(`${year}-06-11T09:00:00Z`);
		await second.drain();
		await server.jobs.drain();
		expect(browser.got).toHaveLength(2);
		await other?.close();
	});

	test('after downtime it comes late that day, and never on the day itself', async () => {
		const { a, browser } = await coupleWithBrowser();
		const plan = await addPlan(a);
		await addPlan(a, { date: `${year}-06-10` });
		await at('10T22:30');
		expect(browser.got).toMatchObject([{ route: `/event/${plan.id}` }]);
	});

	test.each([
		['an all-day plan', {}],
		['a timed plan that falls on another day there', { time: '20:00', timeZone: 'UTC' }],
	])('a change of zone does not repeat it, for %s', async (_, when) => {
		const { a, b, browser } = await coupleWithBrowser();
		await addPlan(a, when);
		await at('10T09:00');
		await travel(b, 'America/Los_Angeles');
		await at('10T16:00');
		await travel(b, 'Asia/Tokyo');
		for (const time of ['10T17:00', '11T00:00', '12T00:00']) await at(time);
		expect(browser.got).toHaveLength(1);
	});

	test('a flight east over 09:00 does not skip it', async () => {
		const { a, b, browser } = await coupleWithBrowser();
		await addPlan(a);
		await at('10T06:00');
		await travel(b, 'Asia/Tokyo');
		await at('10T06:00');
		expect(browser.got).toHaveLength(1);
	});

	test('the switch is each browser’s own, and can be turned on again', async () => {
		const { a, b, browser } = await coupleWithBrowser();
		const other = await addBrowser(await signInQuietly(server, b.email));
		const choose = (dates: boolean) =>
			b.call('putDevice', { body: { ...browser.device, reminders: { dates } } });
		await addPlan(a);
		await addPlan(a, { date: `${year}-06-12` });
		await choose(false);
		await at('10T09:00');
		expect([browser.got.length, other.got.length]).toEqual([0, 1]);
		await choose(true);
		await at('11T09:00');
		expect([browser.got.length, other.got.length]).toEqual([1, 2]);
	});

	test.each([
		['nothing changes', 1, () => undefined],
		['the plan is deleted', 0, ({ a }, { id }) => a.call('deleteEvent', { params: { id } })],
		[
			'the plan is moved',
			0,
			({ a }, { id, version }) =>
				addPlan(a, { date: `${year}-07-01`, baseVersion: version }, id),
		],
		['the partner leaves', 0, ({ a }) => a.call('leaveCircle')],
		['the reader signs out', 0, ({ b }) => b.call('signOut')],
	])('when %s during an outage, %i arrives', async (_, count, change) => {
		const couple = await coupleWithBrowser();
		const plan = await addPlan(couple.a);
		couple.browser.fault = { status: 503 };
		await at('10T09:00');
		couple.browser.fault = undefined;
		await change(couple, plan);
		await at('10T09:01');
		expect(couple.browser.got).toHaveLength(count);
	});
});
