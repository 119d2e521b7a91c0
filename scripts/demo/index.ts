import { explainFailure } from '@journal/server/cli/explain-failure';

import { giveUp, say } from '../lib/run.js';

import { PARTNERS, startDemo } from './start-demo';

say('Writing a year of sample data for two made-up partners.');
const { PORT = '3000', HOST } = process.env;
const server = await startDemo({
	env: { PORT, HOST },
	timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
	onCode: (email, code) => console.log(`  Sign-in code for ${email}:  ${code}`),
});
const address = await server.listen().catch(async (error: unknown) => {
	await server.close();
	return giveUp(explainFailure(error));
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());

console.log(`
  The demo is at ${address}/app

  Sign in as ${PARTNERS.a.email} or ${PARTNERS.b.email}. The code is printed below.
  To be both at once, open a private window for the second.
  All of it is sample data, and it is gone when you press Ctrl-C.
`);
