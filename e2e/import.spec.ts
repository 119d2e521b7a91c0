import type { Page } from '@playwright/test';

import { dayOneEntry, dayOnePhoto, dayOneZip } from '../scripts/lib/sample-day-one';

import { closeRecoveryCode, expect, openedEntries, review } from './support';
import {
	button,
	chooseAudience,
	sharedEntries,
	shown,
	test,
	type TestFile,
} from './support/journal';
import { fileOf, landscape } from './support/photo-files';

const WITH_PHOTOS = 12;

async function sampleExport(): Promise<TestFile> {
	const large = await landscape(3000, 2250).jpeg().toBuffer();
	const small = await landscape(320, 240).jpeg().toBuffer();
	const entries = [
		...Array.from({ length: WITH_PHOTOS }, (_, number) =>
			dayOneEntry(number * 90, { photos: [dayOnePhoto('cd34')] }),
		),
		dayOneEntry(2000, {
			text: '# Home at last\\.\n\n- Tea\n- **Toast**\n\n![](dayone-moment://AB12)',
			location: { placeName: 'Sample Street', latitude: 38.7, longitude: -9.1 },
			photos: [dayOnePhoto('ab12'), dayOnePhoto('cd34', 1)],
			videos: [{}],
		}),
		dayOneEntry(1, { photos: [dayOnePhoto('0f3a77c2d9b14e6c8a5d21b7e94c60fd')] }),
		dayOneEntry(2, { text: '' }),
	];
	const zip = dayOneZip(entries, { 'photos/ab12.jpeg': large, 'photos/cd34.jpeg': small });
	return fileOf('Sample Day One export.zip', 'application/zip', Buffer.from(zip));
}

async function choose(page: Page, file: TestFile, opener = 'Choose a file'): Promise<void> {
	const chooser = page.waitForEvent('filechooser');
	await button(page, opener).click();
	await (await chooser).setFiles(file);
}

/** Holds each photo's decoding after the first few, until `release` is called in the page. */
function holdDecoding(after: number): void {
	const decode = createImageBitmap;
	const held = new Promise((release) => Object.assign(window, { release }));
	let count = 0;
	window.createImageBitmap = async (source: ImageBitmapSource) => {
		if (++count > after) await held;
		return decode(source);
	};
}

test('a Day One export is previewed, stopped, carried on, undone and imported again', async ({
	me,
}) => {
	const { page } = me;
	const file = await sampleExport();
	await me.open('/settings');
	await button(page, /^Import/).click();
	await expect(button(page, 'Choose a file')).toBeVisible();
	await review(page, 'import-1-start');
	await choose(page, { ...file, buffer: file.buffer.subarray(0, 5000) });
	await expect(page.getByRole('alert')).toHaveText(/cut off or damaged/);

	await choose(page, file);
	await expect(shown(page, '14 entries and 13 photos')).toBeVisible();
	await expect(shown(page, 'From 2012 to 2017')).toBeVisible();
	await expect(button(page, 'Who will read this: Just for me')).toBeVisible();
	await expect(shown(page, '1 photo beyond the limit')).toBeVisible();
	await chooseAudience(page, 'Shared');
	await expect(shown(page, 'Sam will be able to read 14 entries.')).toBeVisible();
	await review(page, 'import-2-preview');

	await page.evaluate(holdDecoding, 3);
	await button(page, 'Import 14 entries').click();
	await expect(shown(page, 'Importing: 4 of 14 entries')).toBeVisible();
	await review(page, 'import-3-running');
	await button(page, 'Stop').click();
	await page.evaluate('release()');
	await expect(shown(page, 'Stopped at 5 of 14 entries')).toBeVisible();

	await page.reload();
	await expect(shown(page, 'Stopped at 5 of 14 entries')).toBeVisible();
	await review(page, 'import-4-stopped');
	await choose(page, file, 'Carry on');
	await expect(button(page, 'Who will read this: Shared with Sam')).toBeVisible();
	await button(page, 'Import 9 entries').click();
	await expect(shown(page, '14 entries imported')).toBeVisible();
	await expect(shown(page, 'Your server has them.')).toBeVisible();
	await expect(shown(page, /2 Jan 2012: 0f3a77c2\w+\.jpeg/)).toBeVisible();
	await review(page, 'import-5-report');
	const entries = await sharedEntries(me);
	expect(entries).toHaveLength(14);
	expect(entries[0]).toMatchObject({
		text: 'Home at last.\n\n• Tea\n• Toast',
		place: { label: 'Sample Street' },
		photos: [{ width: 2048, height: 1536 }],
	});

	const reply = { to: entries[0]?.id ?? '', text: 'I remember this.' };
	await me.partner.call('putReply', { params: { id: crypto.randomUUID() }, body: reply });
	await button(page, 'Undo this import').click();
	await expect(page.getByRole('dialog', { name: 'Undo this import?' })).toContainText(
		'1 entry stays',
	);
	await review(page, 'import-6-undo');
	await button(page, 'Remove 13 entries').click();
	await expect(shown(page, 'Import undone')).toBeVisible();
	await expect.poll(() => sharedEntries(me)).toHaveLength(1);
	await review(page, 'import-7-undone');

	await choose(page, file);
	await expect(shown(page, '1 entry is in your journal already.')).toBeVisible();
	await button(page, 'Import 13 entries').click();
	await closeRecoveryCode(page);
	await expect(shown(page, /13 are in Just for me.*Your server has them/s)).toBeVisible();
	const sealed = await openedEntries(page, me.api);
	expect(
		sealed.filter(({ isSealed, text }) => isSealed && /^Sample entry/.test(text)),
	).toHaveLength(13);
});
