import { LIMITS } from '@journal/core';
import type { Locator } from '@playwright/test';
import sharp from 'sharp';

import { type AppServer, expect, expectAccessible, shots, type User } from './support';
import {
	button,
	entryField,
	pickPhotos,
	saveEntry,
	sharedEntries,
	shown,
	startEntry,
	test,
	utcToday,
} from './support/journal';
import { fileOf, jpegFile, landscape } from './support/photo-files';

async function storedPhotos(server: AppServer, user: User, count: number) {
	await expect.poll(async () => (await sharedEntries(user))[0]?.photos.length).toBe(count);
	const [{ photos }] = await sharedEntries(user);
	return Promise.all(
		photos.map(async ({ url }) => sharp(await (await fetch(server.url + url)).arrayBuffer())),
	);
}

async function expectLoadedPhoto(within: Locator): Promise<void> {
	const width = () =>
		within
			.locator('img')
			.last()
			.evaluate((image: HTMLImageElement) => image.naturalWidth);
	await expect.poll(width).toBeGreaterThan(0);
}

test('acceptance check 8: free photo limit', async ({ me, server }) => {
	const { page } = me;
	await startEntry(page, 'The hills');
	await pickPhotos(page, await jpegFile(landscape(4000, 3000)));
	await expectLoadedPhoto(button(page, 'Photo 1'));
	await shots(page, 'editor-photo');

	await button(page, 'Add photo').click();
	await expect(page.getByRole('dialog', { name: 'More photos with Premium' })).toBeVisible();
	await shots(page, 'editor-premium');
	await button(page, 'See Premium').click();
	await expect(page).toHaveURL(/\/premium$/);
	await page.goBack();

	await expect(entryField(page)).toHaveValue('The hills');
	await expect(button(page, /^Remove photo/)).toHaveCount(1);
	await saveEntry(page);
	const [photo] = await storedPhotos(server, me, 1);
	expect(await photo.metadata()).toMatchObject({ width: 2048, height: 1536 });
});

test('written offline with a photo and closed, it reaches the partner once after reopening', async ({
	couple: { a, b },
}) => {
	await expect(shown(a.page, 'Your first page')).toBeVisible();
	await a.context.setOffline(true);
	await startEntry(a.page, 'No signal up here');
	await pickPhotos(a.page, await jpegFile());
	await expect(button(a.page, 'Photo 1')).toBeVisible();
	await saveEntry(a.page);
	const card = `day-${utcToday()}`;
	await expect(a.page.getByTestId(card)).toContainText('Pending');
	await expectLoadedPhoto(a.page.getByTestId(card));
	await shots(a.page, 'timeline-offline');
	await a.page.close();
	expect(await sharedEntries(b)).toEqual([]);

	await a.context.setOffline(false);
	const reopened = await a.context.newPage();
	await reopened.goto('/app/');
	await expect(b.page.getByTestId(card)).toContainText('No signal up here');
	await expectLoadedPhoto(b.page.getByTestId(card));
	await expect(reopened.getByTestId(card)).toContainText('1 entry');
	await expect(reopened.getByTestId(card)).not.toContainText('Pending');
	expect(await sharedEntries(b)).toMatchObject([{ photos: [{ width: 1200, height: 900 }] }]);
});

test('a photo that was seen shows with no server to give it, until it is taken back', async ({
	me,
}) => {
	const { page, partner, context } = me;
	const keptFiles = async () =>
		JSON.stringify(await context.storageState({ indexedDB: true })).match(/"thumb-/g) ?? [];
	const dayKey = utcToday();
	const { path } = (await partner.upload((await jpegFile()).buffer)).json();
	const { id } = await partner.write({ dayKey, photoPaths: [path] });
	await expectLoadedPhoto(page.getByTestId(`day-${dayKey}`));

	await context.route(/\/photo/, (route) => route.abort());
	await page.reload();
	await expectLoadedPhoto(page.getByTestId(`day-${dayKey}`));
	expect(await keptFiles()).toHaveLength(1);
	await partner.call('deleteEntry', { params: { id } });
	await expect.poll(keptFiles).toEqual([]);
});

test('a slow upload shows its progress', async ({ me }) => {
	const { page, context } = me;
	const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
	const grainy = sharp({
		create: { width: 1600, height: 1200, channels: 3, background: 'grey', noise },
	});
	await startEntry(page, 'Grain');
	await pickPhotos(page, await jpegFile(grainy));
	await expect(button(page, 'Photo 1')).toBeVisible();
	const browser = await context.newCDPSession(page);
	await browser.send('Network.emulateNetworkConditions', {
		offline: false,
		latency: 0,
		downloadThroughput: -1,
		uploadThroughput: 10_000,
	});
	await saveEntry(page);
	await expect(shown(page, /^Pending · \d+%$/)).toBeVisible();
});

test('a bad file is refused with its cause, and the text is kept', async ({ me }) => {
	const { page } = me;
	const { buffer: jpeg } = await jpegFile();
	const vast = sharp({
		create: { width: 10_001, height: 10_000, channels: 3, background: 'red' },
	});
	const heic = `\0\0\0\x18ftypheic\0\0\0\0mif1heic${'\0'.repeat(64)}`;
	const cases = [
		[fileOf('a.jpg', 'image/jpeg', ''), 'That file is empty.'],
		[fileOf('b.jpg', 'image/jpeg', jpeg.subarray(0, jpeg.length / 2)), 'damaged or cut short'],
		[fileOf('c.jpg', 'image/jpeg', 'Dear diary'), 'isn’t a photo'],
		[fileOf('d.svg', 'image/svg+xml', '<svg xmlns="http://www.w3.org/2000/svg"/>'), 'an SVG'],
		[fileOf('e.pdf', 'application/pdf', '%PDF-1.7'), 'isn’t a photo'],
		[fileOf('f.jpg', 'image/jpeg', Buffer.alloc(LIMITS.photoBytes + 1)), 'over 25 MB'],
		[await jpegFile(vast), 'more than 100 megapixels'],
		[fileOf('g.heic', 'image/heic', heic), 'This browser can’t read HEIC'],
	] as const;

	await startEntry(page, 'These words stay');
	for (const [file, cause] of cases) {
		await pickPhotos(page, file);
		await expect(page.getByRole('alert')).toContainText(cause);
	}
	await shots(page, 'editor-refusal');
	await saveEntry(page);
	await expect
		.poll(() => sharedEntries(me))
		.toMatchObject([{ text: 'These words stay', photos: [] }]);
});

test('PNG, WebP, CMYK, progressive and rotated photos arrive upright and bare', async ({
	me,
	server,
}) => {
	await me.api.setPremium(true);
	await me.open('/write');
	const small = () => landscape(400, 300);
	const clear = { width: 400, height: 300, channels: 4, background: '#00000000' } as const;
	const sideways = sharp(await small().rotate(270).png().toBuffer())
		.withMetadata({ orientation: 6 })
		.withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 30/1 0/1' } });
	await entryField(me.page).fill('All kinds');
	await pickPhotos(
		me.page,
		fileOf('a.png', 'image/png', await sharp({ create: clear }).png().toBuffer()),
		fileOf('b.webp', 'image/webp', await small().webp().toBuffer()),
		await jpegFile(small().flatten().toColourspace('cmyk')),
		fileOf('d.jpg', 'image/jpeg', await small().jpeg({ progressive: true }).toBuffer()),
		await jpegFile(sideways),
		await jpegFile(),
	);
	await expect(me.page.getByRole('alert')).toHaveText('An entry holds at most 5 photos.');
	await saveEntry(me.page);

	for (const [index, photo] of (await storedPhotos(server, me, 5)).entries()) {
		const { width, height, exif } = await photo.metadata();
		expect({ width, height, exif }).toEqual({ width: 400, height: 300, exif: undefined });
		const [red, , blue] = await photo.raw().toBuffer();
		// The top left corner is sky, or white where the photo was transparent.
		expect(blue).toBeGreaterThan(180);
		expect(red > 240).toBe(index === 0);
	}
});

test('extra photos outlast premium, and the viewer turns and zooms them', async ({ me }) => {
	const { page } = me;
	await me.api.setPremium(true);
	await me.open('/write');
	await entryField(page).fill('Three views');
	const skies = ['#8fc1e8', '#f2b38a', '#3b4270'];
	await pickPhotos(
		page,
		...(await Promise.all(skies.map((sky) => jpegFile(landscape(1200, 900, sky))))),
	);
	await expect(button(page, /^Remove photo/)).toHaveCount(3);
	await saveEntry(page);
	await expect.poll(() => sharedEntries(me)).toHaveLength(1);
	const [{ id, photoPaths }] = await sharedEntries(me);

	await me.api.setPremium(false);
	await me.open(`/entry/${id}`);
	await button(page, 'Edit entry').click();
	await button(page, 'Add photo').click();
	await button(page, 'Not now').click();
	await entryField(page).fill('Three views, kept');
	await saveEntry(page);
	await expect
		.poll(() => sharedEntries(me))
		.toMatchObject([{ text: 'Three views, kept', photoPaths }]);
	await expectAccessible(page);
	await shots(page, 'entry-photos');

	await button(page, 'Photo 2 of 3').click();
	const viewer = page.getByRole('dialog', { name: 'Photos' });
	await expect(viewer).toContainText('2 of 3');
	await expectLoadedPhoto(viewer);
	await shots(page, 'viewer');
	await page.mouse.move(330, 420);
	await page.mouse.down();
	await page.mouse.move(60, 420, { steps: 8 });
	await page.mouse.up();
	await expect(viewer).toContainText('3 of 3');
	await button(page, 'Previous photo').click();
	await expect(viewer).toContainText('2 of 3');

	const width = async () => (await page.getByTestId('zoomable-photo').boundingBox())?.width;
	expect(await width()).toBe(390);
	await page.mouse.dblclick(195, 420);
	await expect.poll(width).toBeGreaterThan(900);
	await page.keyboard.press('Escape');
	await expect(viewer).toBeHidden();
});
