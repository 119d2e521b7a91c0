import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { dayKeyAt, isOpened } from '@journal/core';
import { chromium, type Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

import { signInThroughWelcome } from '../../e2e/support/sign-in';
import { launchOptions, PHONE } from '../lib/chromium.js';
import { ROOT, say } from '../lib/run.js';
import { ensureChromium } from '../lib/suites.js';

import { APOLOGY } from './seed-replies';
import { PARTNERS, startDemo } from './start-demo';

const FOLDER = join(ROOT, 'docs/screenshots');
const TIME_ZONE = 'Europe/London';
const SETTLE_MS = 1500;
/** They follow the Timeline. */
const IN_STRIP = ['replies', 'memory', 'anniversary', 'dates'];
const GAP = 24;
const RADIUS = 28;

async function save(image: Sharp, name: string): Promise<void> {
	await image.png({ palette: true, dither: 0.5 }).toFile(join(FOLDER, `${name}.png`));
}

/** It fails rather than take a blank page, or a photo that has yet to load. */
async function whenDrawn(page: Page): Promise<Buffer> {
	await page.getByRole('button').first().waitFor();
	await page.waitForTimeout(SETTLE_MS);
	const unloaded = page.getByTestId('thumbnail').filter({ hasNot: page.locator('img') });
	await unloaded.first().waitFor({ state: 'detached' });
	await page.waitForTimeout(SETTLE_MS);
	return page.screenshot();
}

async function capture(page: Page, url: string): Promise<Buffer> {
	await page.goto(url);
	return whenDrawn(page);
}

/** The demo's Timeline is led by an anniversary, so this scrolls on to its days. */
async function captureDays(page: Page, url: string): Promise<Buffer> {
	await page.goto(url);
	await page
		.getByTestId(`day-${dayKeyAt(new Date(), TIME_ZONE)}`)
		.evaluate((card) => card.scrollIntoView());
	return whenDrawn(page);
}

async function strip(screens: readonly Buffer[]): Promise<Sharp> {
	const { width, height } = PHONE.viewport;
	const outline = (paint: string): Buffer =>
		Buffer.from(`<svg width="${width}" height="${height}">
			<rect x="0.5" y="0.5" width="${width - 1}" height="${height - 1}" rx="${RADIUS}" ${paint}/>
		</svg>`);
	const cards = screens.map(async (screen, index) => ({
		input: await sharp(screen)
			.resize(width, height)
			.composite([
				{ input: outline(''), blend: 'dest-in' },
				{ input: outline('fill="none" stroke="#d4d4d8"') },
			])
			.toBuffer(),
		left: index * (width + GAP),
		top: 0,
	}));
	const canvas = { width: screens.length * (width + GAP) - GAP, height, background: '#0000' };
	return sharp({ create: { ...canvas, channels: 4 } }).composite(await Promise.all(cards));
}

await ensureChromium();
await mkdir(FOLDER, { recursive: true });
const server = await startDemo({ timeZone: TIME_ZONE });
const browser = await chromium.launch(launchOptions());
try {
	const app = `${await server.listen()}/app`;
	const alex = await server.signIn(PARTNERS.a.email);
	const question = (await alex.call('listQuestions')).items.find(isOpened);
	const memory = (await alex.call('listMemories')).items.findLast(isOpened);
	const entry = (await alex.call('listEntries')).items.find(({ text }) => text === APOLOGY);
	if (!question || !memory || !entry) throw new Error('The demo lacks a reveal or a reply.');
	const start = (await alex.call('getAgenda')).events.find(({ isStart }) => isStart);
	const routes = {
		day: `/day/${dayKeyAt(new Date(), TIME_ZONE)}`,
		replies: `/entry/${entry.id}`,
		memory: `/memory/${memory.id}`,
		question: `/question/${question.id}`,
		anniversary: `/event/${start?.id}`,
		dates: '/together?tab=dates',
		photos: '/photos',
		mood: '/mood',
		insights: '/insights',
	};

	const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5, timezoneId: TIME_ZONE });
	await page.goto(`${app}/welcome`);
	await signInThroughWelcome(page, alex.email, (email) => server.codes.get(email) ?? '');
	await page.getByTestId('today').waitFor();
	const timeline = await captureDays(page, app);
	await save(sharp(timeline), 'timeline');
	const forStrip = [timeline];
	for (const [name, route] of Object.entries(routes)) {
		const screen = await capture(page, app + route);
		await save(sharp(screen), name);
		if (IN_STRIP.includes(name)) forStrip.push(screen);
	}
	await page.goto(app);
	await page.getByRole('button', { name: 'Jump to a date' }).click();
	await page.getByRole('button', { name: 'Previous month' }).click();
	await save(sharp(await whenDrawn(page)), 'calendar');
	await page.emulateMedia({ colorScheme: 'dark' });
	await save(sharp(await capture(page, app)), 'timeline-dark');
	await save(await strip(forStrip), 'strip');
	say(`Saved the screenshots in ${FOLDER}`);
} finally {
	await browser.close();
	await server.close();
}
