import { join } from 'node:path';

import { startOwnPostgres } from '@journal/server/test/operations/own-postgres';

import { checkPackage } from './lib/check-package';
import { EXPO_ENV, MOBILE, ROOT, say, succeeds, tool } from './lib/run.js';
import { conclude, npmTest, vitest, type Tally } from './lib/suites.js';

const tallies: Tally[] = [];
const failedChecks: string[] = [];

/** A check is no test, so it is counted only when it fails. */
async function check(what: string, passes: () => boolean | Promise<boolean>): Promise<void> {
	say(`Checking ${what}.`);
	if (await passes()) return;
	failedChecks.push(what);
	tallies.push({ passed: 0, failed: 1 });
}

function exportsForPhones(): boolean {
	const flags = ['--platform', 'ios', '--platform', 'android'];
	// The Hermes compiler comes only for x64 on Linux.
	if (process.platform === 'linux' && process.arch !== 'x64') flags.push('--no-bytecode');
	const folder = join(ROOT, '.cache/phone-bundles');
	const command = [...tool('expo'), 'export', ...flags, '--output-dir', folder];
	return succeeds(command, { cwd: MOBILE, env: EXPO_ENV });
}

await check('the lint rules', () => succeeds(['npm', 'run', '--silent', 'lint']));
await check('the formatting', () => succeeds(['npm', 'run', '--silent', 'format:check']));
await check('the types', () => succeeds(['npm', 'run', '--silent', 'typecheck']));

const { TEST_POSTGRES_BIN = '' } = process.env;
// The first round is `npm test` as it runs without PostgreSQL.
delete process.env.TEST_POSTGRES_BIN;
delete process.env.TEST_DATABASE_URL;
tallies.push(npmTest());

const postgres = await startOwnPostgres(TEST_POSTGRES_BIN);
try {
	const env = { TEST_DATABASE_URL: postgres.url, TEST_POSTGRES_BIN };
	tallies.push(vitest('the server on PostgreSQL', ['--project', 'server'], env));
	tallies.push(vitest('sealing on PostgreSQL', ['apps/mobile/test/store/sealing.test.ts'], env));
} finally {
	await postgres.remove();
}

await check('the iOS and Android bundles', exportsForPhones);
await check('the packed command', checkPackage);

for (const what of failedChecks) say(`Failed: ${what}.`);
conclude(tallies);
