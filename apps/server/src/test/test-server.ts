import { deepStrictEqual } from 'node:assert';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ChangeKind, Entry, EntryBody, Route } from '@journal/core';

import { createLog } from '../log';
import { createServer, type Server, type ServerOptions } from '../server';

import { createClient, type Client } from './client';
import { createTestDatabase } from './test-database';

export interface Person extends Client {
	readonly id: string;
	readonly email: string;
	readonly token: string;
	/** Every live signal that this person has been sent. */
	readonly signals: (readonly ChangeKind[])[];
	write(body?: Partial<EntryBody>, id?: string): Promise<Entry>;
	setPremium(active: boolean): Promise<unknown>;
}

export interface TestCouple {
	/** The creator. */
	readonly a: Person;
	readonly b: Person;
	readonly circleId: string;
}

export interface TestServer extends Server {
	readonly anonymous: Client;
	/** The latest sign-in code of each address. */
	readonly codes: Map<string, string>;
	readonly logged: string[];
	/** The clock stands still unless it is moved. */
	setTime(instant: string | Date): void;
	advance(ms: number): void;
	/** Signs in a new person or, with a known address, another device of theirs. */
	signIn(email?: string): Promise<Person>;
	pair(a?: Person, b?: Person): Promise<TestCouple>;
}

/** A result has to parse, and to hold nothing that its schema does not name. */
function holdToContract(route: Route, result: unknown): void {
	const sent: unknown = JSON.parse(JSON.stringify(result));
	deepStrictEqual(sent, route.result.parse(sent));
}

/** The real server, in memory or on TEST_DATABASE_URL. Jobs run on `jobs.drain()` or `listen()`. */
export async function startTestServer(options: Partial<ServerOptions> = {}): Promise<TestServer> {
	const [folder, database] = await Promise.all([
		mkdtemp(join(tmpdir(), 'journal-test-')),
		createTestDatabase(),
	]);
	const codes = new Map<string, string>();
	const logged: string[] = [];
	let now = Date.parse('2027-03-10T12:00:00Z');
	const server = await createServer({
		inMemory: true,
		clock: () => new Date(now),
		log: {
			info: (line) => logged.push(line),
			failure(what, error) {
				createLog((line) => logged.push(line)).failure(what, error);
				if (process.env.DEBUG_FAILURES) console.error(what, error);
			},
		},
		mailer: { sendSignInCode: async (email, code) => void codes.set(email, code) },
		checkResult: holdToContract,
		...options,
		env: {
			PORT: '0',
			DATA_DIR: folder,
			DATABASE_URL: database.url,
			BILLING: 'local',
			REQUESTS_PER_MINUTE: '0',
			...options.env,
		},
	});
	const anonymous = createClient(server.app);

	async function signIn(email = `${randomUUID()}@example.test`): Promise<Person> {
		// Each device has a network of its own, as one network gets only so many codes.
		const device = createClient(server.app, undefined, `10.${randomBytes(3).join('.')}`);
		await device.call('startSignIn', { body: { email } });
		const { token, user } = await device.call('verifySignIn', {
			body: { email, code: codes.get(email) ?? '' },
		});
		const client = createClient(server.app, token);
		const signals: Person['signals'] = [];
		server.ctx.live.listen(user.id, {
			tokenHash: '',
			onChange: (kinds) => signals.push(kinds),
			onSignOut: () => undefined,
		});
		const write: Person['write'] = (body, id = randomUUID()) =>
			client.call('putEntry', {
				params: { id },
				body: { text: 'Sample entry', visibility: 'shared', dayKey: '2027-03-10', ...body },
			});
		const setPremium: Person['setPremium'] = (active) =>
			client.call('reportPurchase', { body: { store: 'local', active } });
		return { ...client, id: user.id, email, token, signals, write, setPremium };
	}

	return {
		...server,
		anonymous,
		codes,
		logged,
		signIn,
		setTime: (instant) => void (now = new Date(instant).getTime()),
		advance: (ms) => void (now += ms),
		async pair(creator, joiner) {
			const a = creator ?? (await signIn());
			const b = joiner ?? (await signIn());
			const { code, circle } = await a.call('createCircle');
			await b.call('joinCircle', { body: { code } });
			return { a, b, circleId: circle.id };
		},
		async close() {
			await server.close();
			await Promise.all([database.drop(), rm(folder, { recursive: true, force: true })]);
		},
	};
}
