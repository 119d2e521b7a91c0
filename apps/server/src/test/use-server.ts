import { afterAll } from 'vitest';

import type { ServerOptions } from '../server';

import { startTestServer, type TestServer } from './test-server';

/** One server for a whole test file: `const server = await useServer()` at its top level. */
export async function useServer(options?: Partial<ServerOptions>): Promise<TestServer> {
	const server = await startTestServer(options);
	afterAll(() => server.close());
	return server;
}
