import { cpSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';

import { ON_POSTGRES, scratchFolder, scratchServer } from '../../test/operations/scratch';

const RELEASED = new URL('../../../fixtures/0.1.0/data', import.meta.url);

test.skipIf(ON_POSTGRES).each([
	['an open circle', 'select 1'],
	[
		'a closed circle without premium',
		'update circles set closed_at = created_at, premium_until = null',
	],
])('the insights that 0.1.0 made for %s are withdrawn and made again', async (_, change) => {
	const DATA_DIR = scratchFolder();
	cpSync(RELEASED, DATA_DIR, { recursive: true });
	const sqlite = new Sqlite(`${DATA_DIR}/journal.sqlite`).exec(change);
	const before = sqlite.prepare("select * from insights where period = 'week' order by id").all();
	sqlite.close();
	expect(JSON.stringify(before)).toContain('It reads like a good week');

	const server = await scratchServer({ env: { DATA_DIR }, inMemory: false });
	const weeks = server.ctx.db
		.selectFrom('insights')
		.selectAll()
		.where('period', '=', 'week')
		.orderBy('id');
	expect(JSON.stringify(await weeks.execute())).not.toMatch(/good week|lifts/);
	server.setTime('2027-01-07T00:00:00Z');
	await server.jobs.drain();
	expect(await weeks.execute()).toMatchObject(
		before.map(({ id }) => ({ id, summaries: expect.stringContaining('They shared') })),
	);
});
