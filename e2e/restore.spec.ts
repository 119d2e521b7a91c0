import { readFile } from 'node:fs/promises';

import { takeSnapshot } from '@journal/server/test/rewind';
import { strFromU8, unzipSync } from 'fflate';

import { expect, review } from './support';
import { button, saveEntry, shown, startEntry, test, utcToday } from './support/journal';
import { signInThroughWelcome } from './support/sign-in';

test('after a restore the words return, and the partner’s stay to read and export', async ({
	server,
	me,
}) => {
	const { page } = me;
	const backup = await takeSnapshot(server.ctx);
	await startEntry(page, 'Written after the backup');
	await saveEntry(page);
	await expect.poll(async () => (await me.api.call('listEntries')).items).toHaveLength(1);
	await me.partner.write({ text: 'From Sam, whose phone is lost', dayKey: utcToday() });
	await expect(shown(page, 'From Sam, whose phone is lost')).toBeVisible();

	await backup.restore();
	await page.reload();
	await signInThroughWelcome(page, me.email, server.mailbox.codeFor);
	await expect(shown(page, /This device put back 1 change/)).toBeVisible();
	await expect(shown(page, 'From Sam, whose phone is lost')).toBeVisible();
	const partner = await server.signIn(me.partner.email);
	await expect
		.poll(async () => (await partner.call('listEntries')).items)
		.toMatchObject([{ text: 'Written after the backup', authorId: me.id }]);
	await review(page, 'restored-timeline');

	await button(page, 'See').click();
	const download = page.waitForEvent('download');
	await button(page, /^Export/).click();
	const files = unzipSync(await readFile(await (await download).path()));
	expect(strFromU8(files['entries.md'])).toContain('Sam\n\nFrom Sam, whose phone is lost');
	await review(page, 'put-back');
	await page.goBack();
	await expect(shown(page, /went back to an earlier time/)).toHaveCount(0);
});
