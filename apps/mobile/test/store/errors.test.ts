import { ROUTES } from '@journal/core';
import { beforeEach, expect, test, vi } from 'vitest';

import { entryDelete } from '@/store/entries/entry-delete';
import { logMood } from '@/store/moods/log-mood';
import { selectRefused } from '@/store/review/refused';

import { scratchServer } from '../../../server/src/test/operations/scratch';
import { useServer } from '../../../server/src/test/use-server';
import { once } from '../device/faults';
import {
	deviceOf,
	onServer,
	pairWithPhone,
	pickPhoto,
	queueOf,
	textsOf,
	write,
} from '../device/paired-devices';

const server = await useServer();
const SECRET = 'The ring is in the blue sock';
const MINUTES = 600_000;

const printed = vi.spyOn(console, 'error').mockImplementation(() => undefined);
beforeEach(() => void printed.mockClear());

test.each([undefined, { ok: true }])('a proxy’s 200 with %o is not a deletion', async (body) => {
	const { b, phone } = await pairWithPhone(server);
	const { id, writeId } = await write(phone);
	await phone.settle();
	once(phone, 'DELETE', async () => ({ status: 200, body }));
	await phone.runtime.account().enqueue(entryDelete, { id }, { base: writeId });
	await phone.settle(MINUTES);
	expect(await onServer(b)).toEqual([]);
});

test('a write that fails through a bug is shown, and logged without its words', async () => {
	const { b, phone } = await pairWithPhone(server);
	const upload = vi.spyOn(phone.runtime.services.photoFiles, 'uploadOf');
	upload.mockRejectedValue(new TypeError(`Cannot read "${SECRET}"`));
	await write(phone, { text: SECRET, photos: [await pickPhoto(phone)] });
	await phone.settle(MINUTES);

	expect(queueOf(phone)).toMatchObject([
		{ status: 'refused', refusal: { code: 'app_fault' }, payload: { text: SECRET } },
	]);
	expect(upload).toHaveBeenCalledTimes(3);
	expect(await onServer(b)).toEqual([]);
	expect(printed.mock.calls.join()).toMatch(/TypeError\n.*errors\.test\.ts/);
	expect(printed.mock.calls.join()).not.toContain('sock');
});

test('a fault that passes costs only a retry', async () => {
	const { b, phone } = await pairWithPhone(server);
	vi.spyOn(phone.runtime.services.photoFiles, 'uploadOf').mockRejectedValueOnce(
		new Error('Busy'),
	);
	await write(phone, { text: SECRET, photos: [await pickPhoto(phone)] });
	await phone.settle(MINUTES);
	expect(textsOf(await onServer(b))).toEqual([SECRET]);
});

test('a write that arrived is not called unsent because its reply was unreadable', async () => {
	const { b, phone, circleId } = await pairWithPhone(server);
	phone.network = async (request, deliver) => {
		const reply = await deliver();
		const isSaved = request.method === 'PUT' && reply.status === 200;
		return isSaved ? { ...reply, body: { words: SECRET } } : reply;
	};
	await write(phone, { text: SECRET });
	await logMood(phone.runtime, { circleId, dayKey: '2027-03-10', value: 9 });
	await phone.settle(MINUTES);
	expect(textsOf(await onServer(b))).toEqual([SECRET]);
	expect(queueOf(phone)).toEqual([]);
	expect(printed.mock.calls.join()).toContain('PUT /entries/:id failed: update_needed');
	expect(printed.mock.calls.join()).not.toContain('sock');
});

test('a reply that does not match asks for an update, and a lost one carries its cause', async () => {
	const { phone } = await pairWithPhone(server);
	const getMe = () => phone.runtime.account().call(ROUTES.getMe, {});
	phone.network = async () => ({ status: 200, body: { user: 'of a later shape' } });
	await expect(getMe()).rejects.toMatchObject({
		message: expect.stringMatching(/^Update the app/),
	});
	await phone.runtime.account().sync();
	const { session, copy } = phone.runtime.store.getState();
	expect([session.isOffline, copy.error?.code]).toEqual([false, 'update_needed']);

	phone.isOnline = false;
	await expect(getMe()).rejects.toMatchObject({
		code: 'unreachable',
		cause: new Error('Offline'),
	});
});

test('a queued write whose record is damaged is sent from memory', async () => {
	const { b, phone } = await pairWithPhone(server);
	phone.setOnline(false);
	const { writeId } = await write(phone, { text: SECRET });
	await phone.settle();
	for (const key of phone.disk.records.keys())
		if (key.endsWith(`/outbox/${writeId}`)) phone.disk.records.set(key, '{"for');
	phone.setOnline(true);
	await phone.settle(MINUTES);
	expect([textsOf(await onServer(b)), queueOf(phone)]).toEqual([[SECRET], []]);
});

test('what a full account refused is not offered as a copy, and goes once there is room', async () => {
	const small = await scratchServer({ env: { TEXT_MB_PER_ACCOUNT: '0.01' } });
	const { a, b } = await small.pair();
	const phone = await deviceOf(small, a);
	const params = await a.write({ text: 'x'.repeat(10_000) });
	await write(phone, { text: SECRET });
	await phone.settle(MINUTES);
	const [refused] = selectRefused(phone.runtime.store.getState());
	expect(refused).toMatchObject({ canKeepPrivate: false, resend: { label: 'Try again' } });

	await a.call('deleteEntry', { params });
	small.advance(MINUTES);
	await refused!.resend!.run(phone.runtime);
	await phone.settle(MINUTES);
	expect([textsOf(await onServer(b)), queueOf(phone)]).toEqual([[SECRET], []]);
});
