import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { PHONE } from '../../scripts/lib/chromium.js';

const SMALLEST = { width: 320, height: 568 };
const SIZES = [PHONE.viewport, SMALLEST];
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

/** Whatever reaches past the window's side, unless it sits in a row that is meant to scroll. */
function overflowing(page: Page): Promise<string[]> {
	return page.evaluate(() => {
		const isInRow = (element: Element | null): boolean =>
			element !== null &&
			(/auto|scroll/.test(getComputedStyle(element).overflowX) ||
				isInRow(element.parentElement));
		return [...document.body.querySelectorAll('[dir], [role], input, textarea, img')]
			.filter((element) => element.checkVisibility({ visibilityProperty: true }))
			.filter((element) => {
				const { left, right } = element.getBoundingClientRect();
				return (left < -1 || right > innerWidth + 1) && !isInRow(element);
			})
			.map((element) => element.outerHTML.slice(0, 300));
	});
}

/** Holds the screen, on the smallest phone, to axe-core in light and dark and to the window's width. */
export async function review(page: Page, name: string): Promise<void> {
	await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
	await shots(page, name);
	await page.setViewportSize(SMALLEST);
	for (const colorScheme of ['dark', 'light'] as const) {
		await page.emulateMedia({ colorScheme });
		await expect(page.locator('html')).toHaveClass(new RegExp(colorScheme));
		await expectAccessible(page);
	}
	await expect.poll(() => overflowing(page), { message: `${name} overflows` }).toEqual([]);
	await page.setViewportSize(PHONE.viewport);
}
