// The real server in a process of its own, since jest's React Native environment can't load it.
import { DAY_MS } from '@journal/core';

import { createClient } from '../../../server/src/test/client';
import { startTestServer } from '../../../server/src/test/test-server';
import { mockAppStore } from '../../../server/src/test/vendors/mock-app-store';
import { mockPlay } from '../../../server/src/test/vendors/mock-play';

let ahead = 0;
const clock = () => new Date(Date.now() + ahead);

const realFetch = fetch;
globalThis.fetch = (input, init) =>
	new URL(input).hostname === '127.0.0.1'
		? realFetch(input, init)
		: Promise.reject(new Error('Tests reach only their own mocks.'));

const stores = process.env.TEST_STORES && {
	ios: await mockAppStore(clock),
	android: await mockPlay(),
};
const env = stores ? { ...stores.ios.env, ...stores.android.env, BILLING: 'stores' } : {};
const server = await startTestServer({ clock, env });
const purchases = new Map();

const commands = {
	listen: () => server.listen(),
	code: (email) => server.codes.get(email),
	advance: (ms) => (ahead += ms),
	drain: () => server.jobs.drain(),
	sell(platform, { days, ...fields }) {
		const expiresAt = clock().getTime() + days * DAY_MS;
		const { purchase, receipt } = stores[platform].sell({ expiresAt, ...fields });
		purchases.set(receipt, purchase);
		return receipt;
	},
	endOutage: (receipt) => delete purchases.get(receipt).fault,
	call: (token, name, input) => createClient(server.app, token).call(name, input),
};

process.on('disconnect', () => server.close().finally(() => process.exit()));
process.on('message', async ({ id, command, args }) => {
	try {
		process.send({ id, result: await commands[command](...args) });
	} catch (error) {
		process.send({ id, error: String(error) });
	}
});
