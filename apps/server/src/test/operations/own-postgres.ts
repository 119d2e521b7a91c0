import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { freePorts } from './ports';

export interface OwnPostgres {
	readonly url: string;
	start(): Promise<void>;
	/** "immediate" is a crash, after which PostgreSQL recovers from its log. */
	stop(mode: 'fast' | 'immediate'): Promise<void>;
	remove(): Promise<void>;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
	if (process.getuid?.() !== 0) return undefined;
	const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
	return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway PostgreSQL on a free loopback port, from the programs in the folder `bin`. */
export async function startOwnPostgres(bin: string): Promise<OwnPostgres> {
	const folder = await mkdtemp(join(tmpdir(), 'journal-postgres-'));
	const user = unprivileged();
	if (user) await chown(folder, user.uid, user.gid);
	const [port] = await freePorts(1);
	const run = async (program: string, ...args: string[]): Promise<void> => {
		const options = { ...user, cwd: folder };
		await promisify(execFile)(join(bin, program), ['-D', 'data', ...args], options);
	};
	const flags = `-h 127.0.0.1 -p ${port} -k ${folder} -N 200`;
	const postgres: OwnPostgres = {
		url: `postgres://postgres@127.0.0.1:${port}/postgres`,
		start: () => run('pg_ctl', '--wait', '--log=log', '-o', flags, 'start'),
		stop: (mode) => run('pg_ctl', '--wait', `--mode=${mode}`, 'stop'),
		async remove() {
			await postgres.stop('immediate').catch(() => undefined);
			await rm(folder, { recursive: true, force: true });
		},
	};
	await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
	await postgres.start();
	return postgres;
}
