import { samplePicture, uploadSample } from '@journal/server/test/sample-photo';

import { expect, expectAccessible, shots, test } from './support';
import {
	button,
	pickPhotos,
	saveEntry,
	shown,
	startEntry,
	test as onePhone,
} from './support/journal';

test('acceptance 9: premium covers both', async ({ couple: { a, b } }) => {
	await a.open('/premium');
	await expect(button(a.page, 'Turn on Premium')).toBeVisible();
	await shots(a.page, 'premium-offer');
	await expectAccessible(a.page);
	await button(a.page, 'Turn on Premium').click();
	await expect(shown(a.page, 'Premium is on for you both')).toBeVisible();
	await shots(a.page, 'premium-on');

	const buffer = await samplePicture().jpeg().toBuffer();
	const files = [1, 2, 3, 4, 5].map((number) => ({
		name: `${number}.jpg`,
		mimeType: 'image/jpeg',
		buffer,
	}));
	await startEntry(b.page, 'Five sample photos');
	await pickPhotos(b.page, ...files);
	await expect(button(b.page, /^Remove photo/)).toHaveCount(5);
	await button(b.page, 'Add photo').click();
	await expect(shown(b.page, 'An entry holds at most 5 photos.')).toBeVisible();
	await saveEntry(b.page);

	const shared = () => a.api.call('listEntries', { query: { visibility: 'shared' } });
	await expect.poll(async () => (await shared()).items[0]?.photos.length).toBe(5);
	const { id, version, photoPaths } = (
		await b.api.call('listEntries', { query: { visibility: 'shared' } })
	).items[0];
	const sixth = { baseVersion: version, photoPaths: [...photoPaths, await uploadSample(b.api)] };
	await expect(b.api.write(sixth, id)).rejects.toThrow(/putEntry: 400/);
});

onePhone('a notification toggle is kept by the server', async ({ me }) => {
	await me.open('/settings');
	const entries = me.page.getByRole('switch', { name: 'New entries' });
	await entries.click();
	await expect(entries).not.toBeChecked();
	await expect.poll(async () => (await me.api.call('getNoticeToggles')).entries).toBe(false);
	await shots(me.page, 'notice-settings');
	await expectAccessible(me.page);
});

onePhone.describe('on a server that sells through the stores', () => {
	onePhone.use({ serverEnv: { BILLING: 'stores' } });

	onePhone('a browser says why it cannot subscribe', async ({ me }) => {
		await me.open('/premium');
		await expect(
			shown(me.page, 'This server isn’t set up to sell Premium here.'),
		).toBeVisible();
		await expect(button(me.page, /Premium|Subscribe/)).toHaveCount(0);
		await shots(me.page, 'premium-no-store');
	});
});
