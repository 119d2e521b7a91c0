import { expect, test } from 'vitest';

import { useServer } from '../../../server/src/test/use-server';
import {
	deviceOf,
	diskText,
	onServer,
	pickPhoto,
	sessionOf,
	shown,
	textsOf,
	write,
} from '../device/paired-devices';
import { backendOf } from '../device/server-backend';
import { createTestDevice, type TestDevice } from '../device/test-device';

const server = await useServer();
const UNSENT = /(?=.*Queued words)(?=.*Drafted words)/;

/** An offline phone with a copy of one entry, a queued one and a draft. */
async function withUnsentWork() {
	const { a, b } = await server.pair();
	await a.write({ text: 'Copied words' });
	const phone = await deviceOf(server, a);
	phone.setOnline(false);
	await write(phone, { text: 'Queued words', photos: [await pickPhoto(phone)] });
	phone.runtime.account().drafts.set('entry', 'Drafted words');
	await phone.settle();
	return { a, b, phone };
}

async function reconnect(phone: TestDevice): Promise<void> {
	phone.setOnline(true);
	await phone.settle();
	await phone.launch();
}

async function secondTab(phone: TestDevice): Promise<TestDevice> {
	const tab = createTestDevice(backendOf(server), { disk: phone.disk, clock: phone.clock });
	await tab.launch();
	await tab.settle();
	return tab;
}

test.each(['signed_out', 'of_a_later_server'])('a 401 %s erases nothing', async (code) => {
	const { phone } = await withUnsentWork();
	phone.network = async () => ({ status: 401, body: { error: { code, message: 'No.' } } });
	await reconnect(phone);
	expect(sessionOf(phone)).toMatchObject({
		status: 'signed-out',
		endedSessions: [{ reason: code }],
	});
	expect(diskText(phone)).toMatch(UNSENT);
	expect(diskText(phone)).toContain('Copied words');
});

test('a device that another signs out clears its copy, and keeps what is unsent', async () => {
	const { a, b, phone } = await withUnsentWork();
	const other = (await a.call('listSessions')).items.find(({ isCurrent }) => !isCurrent)!;
	await a.call('deleteSession', { params: { id: other.id } });
	await reconnect(phone);
	expect(sessionOf(phone).endedSessions).toMatchObject([{ reason: 'session_revoked' }]);
	expect(diskText(phone)).not.toContain('Copied words');
	expect(diskText(phone)).toMatch(UNSENT);

	await phone.signIn(a.email);
	await phone.settle();
	expect(sessionOf(phone).endedSessions).toEqual([]);
	expect(textsOf(shown(phone)).sort()).toEqual(['Copied words', 'Queued words']);
	expect(await onServer(b)).toContainEqual(
		expect.objectContaining({ photoPaths: [expect.any(String)] }),
	);
});

test('a deleted account stays on another device until a tap there, which spares the next account', async () => {
	const { a, b, phone } = await withUnsentWork();
	await b.write({ text: 'Their own words', visibility: 'private' });
	await a.call('deleteMe');
	await reconnect(phone);
	const [ended] = sessionOf(phone).endedSessions;
	expect(ended).toMatchObject({ reason: 'account_deleted', email: a.email });
	expect(diskText(phone)).toMatch(UNSENT);

	await phone.signIn(b.email);
	await phone.settle();
	expect(await phone.runtime.session.countUnsent(ended!)).toBe(2);
	await phone.runtime.session.clearEnded(ended!);
	await phone.settle();
	expect(diskText(phone)).not.toMatch(/Copied words|Queued words|Drafted words/);
	expect(diskText(phone)).not.toContain(a.email);
	expect([phone.disk.files.size, sessionOf(phone).endedSessions]).toEqual([0, []]);
	expect(textsOf(shown(phone, 'private'))).toEqual(['Their own words']);
});

test('a tab counts the draft of another before signing out, and the other then closes too', async () => {
	const phone = await deviceOf(server, (await server.pair()).a);
	const tab = await secondTab(phone);
	const { session, account } = tab.runtime;
	expect(await session.countUnsent(account().credentials)).toBe(0);
	phone.setOnline(false);
	phone.runtime.account().drafts.set('entry', 'Drafted words');
	await phone.settle();
	expect(await session.countUnsent(account().credentials)).toBe(1);

	await session.signOut();
	await tab.settle();
	expect(sessionOf(phone)).toMatchObject({ status: 'signed-out', endedSessions: [] });
	expect([...phone.disk.records.keys()].filter((key) => key !== 'journal/settings')).toEqual([]);
});

test('a draft that one tab discards is no longer offered in another', async () => {
	const phone = await deviceOf(server, (await server.pair()).a);
	phone.runtime.account().drafts.set('entry', 'Drafted words');
	await phone.settle();
	const tab = await secondTab(phone);
	await phone.runtime.account().drafts.discard('entry');
	await tab.settle();
	expect(tab.runtime.account().drafts.keys()).toEqual([]);
});
