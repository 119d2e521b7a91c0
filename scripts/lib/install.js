import { hash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { giveUp, ROOT, say, succeeds } from './run.js';

const MARK = join(ROOT, 'node_modules/.installed-lock');

function lockHash() {
	return hash('sha256', readFileSync(join(ROOT, 'package-lock.json')));
}

/** Records that node_modules matches the lock file. */
export function markInstalled() {
	rmSync(MARK, { force: true });
	writeFileSync(MARK, lockHash());
}

export function ensureInstalled() {
	if (existsSync(MARK) && readFileSync(MARK, 'utf8').trim() === lockHash()) return;
	say('Installing the dependencies. This takes a minute or two, once.');
	// On Windows npm is a batch file, which only a shell can start.
	const shell = process.platform === 'win32';
	if (!succeeds(['npm', 'ci', '--include=dev', '--no-audit', '--no-fund'], { shell })) {
		giveUp('Installing failed. The reason is above.');
	}
	markInstalled();
}
