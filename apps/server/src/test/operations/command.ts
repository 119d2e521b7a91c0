import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished } from 'vitest';

import { buildServer, SERVER_PROGRAM } from '../../../../../scripts/lib/server-build.js';
import type { Env } from '../../config';

import { eventually } from './scratch';

export interface Running {
	readonly child: ChildProcess;
	/** All that it has printed. */
	output(): string;
	readonly exitCode: Promise<number | null>;
	kill(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ServerProcess extends Running {
	readonly url: string;
}

let built: Promise<void> | undefined;

export function launch([program = '', ...args]: string[], env: Env): Running {
	const child = spawn(program, args, {
		env: { PATH: process.env.PATH, PORT: '0', REQUESTS_PER_MINUTE: '0', ...env },
	});
	let output = '';
	for (const stream of [child.stdout, child.stderr])
		stream.on('data', (data) => (output += data));
	const exitCode = once(child, 'close').then(([code]) => code);
	const kill: Running['kill'] = (signal = 'SIGKILL') => {
		child.kill(signal);
		return exitCode;
	};
	onTestFinished(async () => void (await kill()));
	return { child, output: () => output, exitCode, kill };
}

/** Runs `couples-journal`, as it is shipped, to its end. */
export async function runCommand(
	args: string[],
	env: Env = {},
): Promise<{ code: number | null; output: string }> {
	await (built ??= buildServer());
	const running = launch([process.execPath, SERVER_PROGRAM, ...args], env);
	return { code: await running.exitCode, output: running.output() };
}

/** Starts `couples-journal`, under `wrapper` if there is one, and waits until it listens. */
export async function startProcess(
	env: Env,
	wrapper: string[] = [],
	args: string[] = [],
): Promise<ServerProcess> {
	await (built ??= buildServer());
	const running = launch([...wrapper, process.execPath, SERVER_PROGRAM, ...args], env);
	const url = await eventually(() => {
		const address = /is at (http:\/\/[\d.:]+)/.exec(running.output())?.[1];
		if (!address) throw new Error(`Not listening:\n${running.output()}`);
		return address;
	});
	return { ...running, url };
}
