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
	// The flags outrank settings inherited from an outer npm, such as `install --global`.
	const flags = ['--include=dev', '--global=false', '--dry-run=false', `--prefix=${ROOT}`];
	if (!succeeds(['npm', 'ci', ...flags, '--no-audit', '--no-fund'], { stdio: [0, 2, 2] })) {
		giveUp('Installing failed. The reason is above.');
	}
	markInstalled();
}
