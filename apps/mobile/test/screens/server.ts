import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';

let child;
const waiting = new Map();

function ask(command: string, ...args) {
	const id = randomUUID();
	return new Promise((resolve, reject) => {
		waiting.set(id, { resolve, reject });
		child.send({ id, command, args });
	});
}

/** Someone on another phone: `call` takes a name from the route table, as in the server's tests. */
async function signIn(displayName: string, email = `${randomUUID()}@example.test`) {
	await ask('call', '', 'startSignIn', { body: { email } });
	const code = await ask('code', email);
	const { token, user } = await ask('call', '', 'verifySignIn', { body: { email, code } });
	const call = (name: string, input = {}) => ask('call', token, name, input);
	if (displayName) await call('updateMe', { body: { displayName } });
	return { id: user.id, email, token, displayName, call };
}

/** The real server on an in-memory database, one per test file. */
export const server = {
	url: '',
	signIn,
	codeFor: (email: string) => ask('code', email),
	/** Moves the server's clock, which otherwise keeps real time. */
	advance: (ms: number) => ask('advance', ms),
	runJobs: () => ask('drain'),
	/** With `process.env.TEST_STORES` set, a mock store makes a sale. Resolves to its receipt. */
	sell: (platform: string, purchase: object) => ask('sell', platform, purchase),
	endOutage: (receipt: string) => ask('endOutage', receipt),
	async pair() {
		const [a, b] = [await signIn('Ana'), await signIn('Ben')];
		const { code, circle } = await a.call('createCircle');
		await b.call('joinCircle', { body: { code } });
		return { a, b, circleId: circle.id };
	},
};

beforeAll(async () => {
	child = fork(join(__dirname, 'server-process.mts'), {
		execArgv: ['--import', 'tsx'],
		env: { ...process.env, TEST_DATABASE_URL: '' },
	});
	child.on('message', ({ id, result, error }) => {
		if (error) waiting.get(id).reject(new Error(error));
		else waiting.get(id).resolve(result);
		waiting.delete(id);
	});
	child.on('exit', () =>
		waiting.forEach(({ reject }) => reject(new Error('The server stopped.'))),
	);
	server.url = await ask('listen');
});

afterAll(async () => {
	child.disconnect();
	await once(child, 'exit');
});
