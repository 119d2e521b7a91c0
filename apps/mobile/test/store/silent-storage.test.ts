import { expect, test } from 'vitest';

import { useServer } from '../../../server/src/test/use-server';
import { deviceOf, onServer, shown, write } from '../device/paired-devices';
import { backendOf } from '../device/server-backend';
import { createTestDevice } from '../device/test-device';

const server = await useServer();

test('the app opens while the copy’s database is silent, and catches up once it answers', async () => {
	const { a, b } = await server.pair();
	await a.write();
	const before = await deviceOf(server, a);
	before.kill();

	let answer = (): void => undefined;
	const answered = new Promise<void>((resolve) => (answer = resolve));
	const storage = createTestDevice(backendOf(server), { disk: before.disk });
	const { copyStorage } = (await storage.launch()).services;
	await storage.runtime.account().close();
	const slow = { ...copyStorage, keys: () => answered.then(copyStorage.keys) };
	const phone = createTestDevice(backendOf(server), {
		disk: before.disk,
		services: { copyStorage: slow },
	});
	void phone.launch();
	await phone.settle(10_000);
	const { getState } = phone.runtime.store;
	expect(getState().session.status).toBe('signed-in');
	expect(getState().copy.error?.message).toMatch(/storage isn’t answering/);

	await write(phone);
	answer();
	await phone.settle(10_000);
	expect(getState().copy.error).toBeNull();
	expect([shown(phone).length, (await onServer(b)).length]).toEqual([2, 2]);
});
