import { readFile } from 'node:fs/promises';

import { finish, startMemory } from '@journal/server/test/reveal-steps';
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
	const memory = await startMemory(me.api);
	const backup = await takeSnapshot(server.ctx);
	await finish(me.api, memory, 'Rain on the deck');
	await startEntry(page, 'Written after the backup');
	await saveEntry(page);
	await expect.poll(async () => (await me.api.call('listEntries')).items).toHaveLength(1);
	await me.partner.write({ text: 'From Sam, whose phone is lost', dayKey: utcToday() });
	await expect(shown(page, 'From Sam, whose phone is lost')).toBeVisible();

	// A restore is timed to the second.
	await page.waitForTimeout(1000);
	await backup.restore();
	const partner = await server.signIn(me.partner.email);
	await finish(partner, memory, 'Chips at midnight');
	await page.reload();
	await signInThroughWelcome(page, me.email, server.mailbox.codeFor);
	await expect(shown(page, /This device put back 2 changes/)).toBeVisible();
	await expect(shown(page, 'From Sam, whose phone is lost')).toBeVisible();
	await expect
		.poll(async () => (await partner.call('listEntries')).items)
		.toMatchObject([{ text: 'Written after the backup', authorId: me.id }]);
	await review(page, 'restored-timeline');

	await button(page, 'See').click();
	const download = page.waitForEvent('download');
	await button(page, /^Export/).click();
	const files = unzipSync(await readFile(await (await download).path()));
	expect(strFromU8(files['entries.md'])).toContain('Sam\n\nFrom Sam, whose phone is lost');
	await expect(shown(page, 'Memories to finish again')).toBeVisible();
	await review(page, 'put-back');
	await page.goBack();
	await expect(shown(page, /went back to an earlier time/)).toHaveCount(0);

	await finish(await server.signIn(me.email), memory);
	await me.open(`/memory/${memory.params.id}`);
	await button(page, 'Open the envelope').click();
	await expect(shown(page, /sent after your server was restored/)).toBeVisible();
	await review(page, 'reveal-after-restore');
});
