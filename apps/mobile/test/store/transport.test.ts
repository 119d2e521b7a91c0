import { expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { http } from '@/services/http';
import { openSocket } from '@/services/socket';

import { useServer } from '../../../server/src/test/use-server';
import { onServer, pickPhoto, shown, textsOf, write } from '../device/paired-devices';
import { backendOf } from '../device/server-backend';
import { createTestDevice } from '../device/test-device';

const server = await useServer();
vi.stubGlobal('WebSocket', WebSocket);

test('axios and the socket carry a sign-in, a photo, a live change and a sign-out', async () => {
	const defaultServer = await server.listen();
	const { a, b } = await server.pair();
	const phone = createTestDevice(backendOf(server), {
		services: { http, openSocket, defaultServer },
	});
	await phone.launch();
	await phone.signIn(a.email);

	await write(phone, { text: 'Mine', photos: [await pickPhoto(phone)] });
	const patiently = { timeout: 60_000 };
	await expect.poll(() => onServer(b), patiently).toMatchObject([{ photos: [{ width: 48 }] }]);
	await b.write({ text: 'Theirs' });
	await expect.poll(() => textsOf(shown(phone)).sort(), patiently).toEqual(['Mine', 'Theirs']);

	await a.call('deleteMe');
	await expect.poll(() => phone.disk.token, patiently).toBeNull();
});
