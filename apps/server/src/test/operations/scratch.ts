import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished, vi } from 'vitest';

import type { ServerOptions } from '../../server';
import { createTestDatabase } from '../test-database';
import { startTestServer, type TestServer } from '../test-server';

// Whatever is made here is cleared away when its test ends, the newest first.

export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);

export function scratchFolder(): string {
	const folder = mkdtempSync(join(tmpdir(), 'journal-test-'));
	onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
	return folder;
}

/** The settings for storage that outlives a server, on whichever database is being tested. */
export async function scratchStorage(): Promise<{ DATA_DIR: string; DATABASE_URL?: string }> {
	const database = await createTestDatabase();
	onTestFinished(database.drop);
	return { DATA_DIR: scratchFolder(), DATABASE_URL: database.url };
}

export async function scratchServer(options?: Partial<ServerOptions>): Promise<TestServer> {
	const server = await startTestServer(options);
	onTestFinished(server.close);
	return server;
}

export function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
	return vi.waitFor(check, { timeout: 60_000, interval: 25 });
}
