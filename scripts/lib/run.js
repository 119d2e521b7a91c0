import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = join(ROOT, 'apps/mobile');

/** Expo needs no account and no network for anything that this project asks of it. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Progress goes to stderr, where it cannot end up in output that another program reads.
 * @param {string} message
 */
export function say(message) {
	console.error(`› ${message}`);
}

/**
 * Runs a program in view of the user, and tells whether it succeeded.
 * @param {string[]} command
 * @param {import('node:child_process').SpawnSyncOptions} [options] `env` adds to the environment.
 */
export function succeeds([program = '', ...args], options = {}) {
	const env = { ...process.env, ...options.env };
	return spawnSync(program, args, { cwd: ROOT, stdio: 'inherit', ...options, env }).status === 0;
}

/**
 * @param {string} message
 * @returns {never}
 */
export function giveUp(message) {
	say(message);
	process.exit(1);
}

/**
 * The command for an installed package's program, with no shell and so the same on every system.
 * @param {string} name The package.
 * @param {string} [program]
 */
export function tool(name, program = name) {
	const manifest = createRequire(join(MOBILE, 'package.json')).resolve(`${name}/package.json`);
	const { bin } = JSON.parse(readFileSync(manifest, 'utf8'));
	return [process.execPath, join(dirname(manifest), bin[program] ?? bin)];
}
