import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { freePorts } from '@journal/server/test/operations/ports';
import { expect } from '@playwright/test';

/** Each step is tried until it works, for long enough that a busy machine does not matter. */
const PATIENCE = { timeout: 120_000, intervals: [250] };
const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';

export interface WebKit {
	open(url: string): Promise<void>;
	/** Starts the app afresh at this path. */
	reloadAt(path: string): Promise<void>;
	/** The button with this name, in the dialog if one is open. */
	press(name: string): Promise<void>;
	type(field: string, text: string): Promise<void>;
	expectText(text: string): Promise<void>;
	run<Result>(script: () => Result): Promise<Awaited<Result>>;
	close(): Promise<void>;
}

/** Runs in the page. An element that is still sliding in would move from under the pointer. */
async function findAtRest(selector: string, name: string): Promise<Element | null> {
	const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
	const found = [...scope.querySelectorAll(selector)].findLast(
		(element) =>
			(element.getAttribute('aria-label') ?? element.textContent) === name &&
			element.getAttribute('aria-disabled') !== 'true' &&
			element.getClientRects().length > 0,
	);
	const before = JSON.stringify(found?.getBoundingClientRect());
	for (let frame = 0; frame < 5; frame += 1) await new Promise(requestAnimationFrame);
	return found && JSON.stringify(found.getBoundingClientRect()) === before ? found : null;
}

/** WebKitGTK's MiniBrowser on a display of its own, through WebDriver. */
export async function startWebKit(driverPath: string): Promise<WebKit> {
	const [port] = await freePorts(1);
	const home = await mkdtemp(join(tmpdir(), 'journal-webkit-'));
	// Detached, so that the display, the driver and the browser can be ended as one group.
	const driver = spawn(
		'xvfb-run',
		['-a', '-s', '-screen 0 1280x1024x24', driverPath, `--port=${port}`],
		{
			detached: true,
			stdio: 'ignore',
			env: { PATH: process.env.PATH, HOME: home, TMPDIR: home, LANG: 'C.UTF-8' },
		},
	);
	const exited = once(driver, 'exit');
	async function close(): Promise<void> {
		if (driver.exitCode === null) process.kill(-driver.pid, 'SIGTERM');
		await exited;
		await rm(home, { recursive: true, force: true, maxRetries: 5 });
	}

	async function send(path: string, body: object) {
		const response = await fetch(`http://127.0.0.1:${port}${path}`, {
			method: 'POST',
			body: JSON.stringify(body),
		});
		const { value } = await response.json();
		if (!response.ok) throw new Error(`WebDriver: ${value.error}. ${value.message}`);
		return value;
	}

	let session = '';
	await expect(async () => {
		// With no browser named, the driver starts its own MiniBrowser.
		const capabilities = { alwaysMatch: { timeouts: { script: PATIENCE.timeout } } };
		session = `/session/${(await send('/session', { capabilities })).sessionId}`;
	})
		.toPass(PATIENCE)
		.catch((error) => close().then(() => Promise.reject(error)));

	const run = (script: (...args: never[]) => unknown, ...args: unknown[]) =>
		send(`${session}/execute/sync`, { script: `return (${script})(...arguments)`, args });

	const act = (selector: string, name: string, action: string, body: object): Promise<void> =>
		expect(async () => {
			const found = await run(findAtRest, selector, name);
			if (!found)
				throw new Error(`No "${name}" in: ${await run(() => document.body.innerText)}`);
			await send(`${session}/element/${found[ELEMENT]}/${action}`, body);
		}).toPass(PATIENCE);

	return {
		run,
		close,
		open: (url) => send(`${session}/url`, { url }),
		async reloadAt(path) {
			await run((to: string) => history.replaceState(null, '', to), path);
			await send(`${session}/refresh`, {});
		},
		press: (name) => act('button, [role=button]', name, 'click', {}),
		type: (field, text) => act('input, textarea', field, 'value', { text }),
		expectText: (text) =>
			expect.poll(() => run(() => document.body.innerText), PATIENCE).toContain(text),
	};
}
