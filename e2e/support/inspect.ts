import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { PHONE } from '../../scripts/lib/chromium.js';

const SIZES = [PHONE.viewport, { width: 320, height: 568 }];
const SETTLE_MS = 500;

/**
 * With SHOTS_DIR set, saves the screen as `<name>-<light|dark>-<390|320>.png` there.
 * Without it, does nothing.
 */
export async function shots(page: Page, name: string): Promise<void> {
	const folder = process.env.SHOTS_DIR;
	if (!folder) return;
	const before = page.viewportSize() ?? PHONE.viewport;
	for (const size of SIZES) {
		await page.setViewportSize(size);
		for (const colorScheme of ['light', 'dark'] as const) {
			await page.emulateMedia({ colorScheme });
			await page.waitForTimeout(SETTLE_MS);
			await page.screenshot({
				path: join(folder, `${name}-${colorScheme}-${size.width}.png`),
			});
		}
	}
	await page.emulateMedia({ colorScheme: 'light' });
	await page.setViewportSize(before);
}

async function seriousFindings(page: Page): Promise<string[]> {
	const { violations } = await page.evaluate(() =>
		(window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] }),
	);
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.flatMap(({ id, nodes }) =>
			nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
		);
}

/** Fails on whatever axe-core rates serious or critical, once transitions have ended. */
export async function expectAccessible(page: Page): Promise<void> {
	await page.evaluate(axe.source);
	await expect.poll(() => seriousFindings(page)).toEqual([]);
}
