import { dayKeyAt, instantAt, shiftDay } from '@journal/core';
import type { Env } from '@journal/server/config';
import { startTestServer, type Person, type TestServer } from '@journal/server/test/test-server';

import { seededRandom } from '../lib/seeded-random';
import { WEB_FOLDER } from '../lib/web-build.js';

import type { SampleCircle } from './seed';
import { SEEDS } from './seeds';

export const PARTNERS = {
	a: { name: 'Alex', email: 'alex@example.test' },
	b: { name: 'Sam', email: 'sam@example.test' },
} as const;

const RANDOM_SEED = 20_240_229;
const PAIRED_DAYS_AGO = 3 * 366 + 10;

interface DemoOptions {
	readonly env?: Env;
	readonly timeZone: string;
	readonly days?: number;
	/** Hears the codes of those who sign in once the demo is ready. */
	onCode?(email: string, code: string): void;
}

/** A server in memory, with one circle full of sample writing. Closing it leaves nothing behind. */
export async function startDemo(options: DemoOptions): Promise<TestServer> {
	const { env, timeZone, days = 365, onCode } = options;
	let past = Infinity;
	let isReady = false;
	const server: TestServer = await startTestServer({
		env: { ...env, DATABASE_URL: undefined },
		webFolder: WEB_FOLDER,
		clock: () => new Date(Math.min(past, Date.now())),
		log: undefined,
		mailer: {
			async sendSignInCode(email, code) {
				server.codes.set(email, code);
				if (isReady) onCode?.(email, code);
			},
		},
	});

	const today = dayKeyAt(new Date(), timeZone);
	const day: SampleCircle['day'] = (daysAgo) => shiftDay(today, -daysAgo);
	async function setClock(time: number): Promise<void> {
		past = time;
		// A leap of months would otherwise end the sample partners' sessions as unused.
		const last_used_at = server.ctx.clock().toISOString();
		await server.ctx.db.updateTable('sessions').set({ last_used_at }).execute();
	}
	const travel: SampleCircle['travel'] = (daysAgo, time = '20:00') =>
		setClock(instantAt(day(daysAgo), time, timeZone).getTime());
	async function signIn({ name, email }: { name: string; email: string }): Promise<Person> {
		const person = await server.signIn(email);
		await person.call('updateMe', { body: { displayName: name, timeZone } });
		return person;
	}

	await travel(PAIRED_DAYS_AGO);
	const { a, b } = await server.pair(await signIn(PARTNERS.a), await signIn(PARTNERS.b));
	await a.setPremium(true);
	await setClock(Infinity);
	for (const seed of SEEDS) {
		await seed({
			a,
			b,
			server,
			timeZone,
			days,
			day,
			travel,
			random: seededRandom(RANDOM_SEED),
		});
		await setClock(Infinity);
	}
	await server.jobs.drain();
	isReady = true;
	return server;
}
