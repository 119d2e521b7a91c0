import { randomUUID } from 'node:crypto';

import pg from 'pg';

async function administer(url: string, statement: string): Promise<void> {
	const client = new pg.Client(url);
	await client.connect();
	await client.query(statement).finally(() => client.end());
}

export interface TestDatabase {
	/** Undefined when the tests run on the embedded database. */
	readonly url: string | undefined;
	drop(): Promise<void>;
}

/** A new, empty database on the PostgreSQL at TEST_DATABASE_URL, if that is set. */
export async function createTestDatabase(): Promise<TestDatabase> {
	const adminUrl = process.env.TEST_DATABASE_URL;
	if (!adminUrl) return { url: undefined, drop: async () => undefined };
	const name = `journal_test_${randomUUID().replaceAll('-', '')}`;
	await administer(adminUrl, `create database ${name}`);
	const url = new URL(adminUrl);
	url.pathname = name;
	return {
		url: url.href,
		drop: () => administer(adminUrl, `drop database ${name} with (force)`),
	};
}
