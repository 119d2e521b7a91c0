import { ok } from 'node:assert';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';

import { ROOT } from './run.js';

/** Unpacks the tarball beside links to only those libraries that it declares. */
function unpack(folder: string): string {
	const flags = ['--silent', '--pack-destination', folder];
	execFileSync('npm', ['pack', ...flags], { cwd: ROOT });
	execFileSync('tar', ['-xzf', ...fs.readdirSync(folder)], { cwd: folder });
	const manifest = JSON.parse(fs.readFileSync(join(folder, 'package/package.json'), 'utf8'));
	for (const name of Object.keys(manifest.dependencies)) {
		const link = join(folder, 'node_modules', name);
		fs.mkdirSync(dirname(link), { recursive: true });
		fs.symlinkSync(join(ROOT, 'node_modules', name), link);
	}
	return join(folder, 'package', manifest.bin['couples-journal']);
}

async function expectServing(address: string): Promise<void> {
	ok((await fetch(`${address}/health`)).ok, 'The API does not answer.');
	const page = await (await fetch(address)).text();
	const script = /src="([^"]+entry-\w+\.js)"/.exec(page)?.[1];
	ok(script && (await fetch(address + script)).ok, 'The app is not served.');
}

/** True if the command in `npm pack`'s tarball serves the API and the app outside the checkout. */
export async function checkPackage(): Promise<boolean> {
	const folder = fs.mkdtempSync(join(tmpdir(), 'journal-package-'));
	try {
		const server = spawn(unpack(folder), {
			cwd: folder,
			env: { PATH: process.env.PATH, PORT: '0' },
			stdio: ['ignore', 'pipe', 'inherit'],
			timeout: 120_000,
		});
		const exit = once(server, 'exit');
		for await (const line of createInterface(server.stdout)) {
			const address = /is at (http:\/\/[\d.:]+)/.exec(line)?.[1];
			if (!address) continue;
			await expectServing(address).finally(() => server.kill());
			return (await exit)[0] === 0;
		}
		return false;
	} catch (error) {
		console.error(error);
		return false;
	} finally {
		fs.rmSync(folder, { recursive: true, force: true });
	}
}
