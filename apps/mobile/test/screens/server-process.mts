// The real server in a process of its own, since jest's React Native environment can't load it.
import { createClient } from '../../../server/src/test/client';
import { startTestServer } from '../../../server/src/test/test-server';

let ahead = 0;
const server = await startTestServer({ clock: () => new Date(Date.now() + ahead) });

const commands = {
	listen: () => server.listen(),
	code: (email) => server.codes.get(email),
	advance: (ms) => (ahead += ms),
	drain: () => server.jobs.drain(),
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
