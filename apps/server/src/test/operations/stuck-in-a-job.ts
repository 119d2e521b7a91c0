// A server that starts a job and never ends it, for a test to kill.
import { z } from 'zod';

import { transact } from '../../db/transact';
import { defineJob } from '../../jobs/job';
import { createServer } from '../../server';

const job = defineJob({
	name: 'sample',
	payload: z.number(),
	run: ({ log }, number) => new Promise(() => log.info(`Working on ${number}`)),
});
const server = await createServer({
	env: process.env,
	features: [{ jobs: [job] }],
	clock: () => new Date(0),
});
await server.listen();
await transact(server.ctx, (tx) => job.enqueue(tx, 7));
