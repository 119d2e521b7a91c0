import { expect, test } from 'vitest';

import { useServer } from '../../../server/src/test/use-server';
import {
	deviceOf,
	onServer,
	pickPhoto,
	shown,
	stateOf,
	textsOf,
	uploadSample,
	write,
} from '../device/paired-devices';
import { expectHealed, restoring, settle } from '../device/restoring';
import { backendOf } from '../device/server-backend';
import { createTestDevice } from '../device/test-device';

const server = await useServer();
const { backUp, comeBack } = restoring(server);

test.each([
	['is gone', () => undefined],
	['is cut off', (now: string) => now.slice(0, 40)],
	['was not saved with its months', (_now: string, old: string) => old],
])('a copy whose index %s still puts back its words', async (_how, damage) => {
	const { a } = await server.pair();
	const { id, version } = await a.write();
	const phone = await deviceOf(server, a);
	const { records } = phone.disk;
	const key = [...records.keys()].find((one) => one.endsWith('/copy/index'))!;
	const old = records.get(key)!;
	const backup = await backUp(phone);
	await a.write({ text: 'Edited', baseVersion: version }, id);
	await a.write({ text: 'New' });
	await backup.restore();

	const damaged = damage(records.get(key)!, old);
	if (damaged) records.set(key, damaged);
	else records.delete(key);
	await phone.launch();
	const author = await comeBack(phone, a);
	expect(textsOf(await onServer(author)).sort()).toEqual(['Edited', 'New']);
	await expectHealed(phone, author);
	expect(stateOf(phone).copy.isWhole).toBe(true);
});

test.each(['before', 'after'])(
	'a tab that fell asleep %s the backup stores nothing over what another tab heard',
	async (when) => {
		const { a, b } = await server.pair();
		const { id, version } = await a.write({ text: 'Old' });
		const tab = await deviceOf(server, a);
		const sleeper = createTestDevice(backendOf(server), { disk: tab.disk });
		await sleeper.launch();
		await settle(sleeper);
		if (when === 'before') sleeper.setOnline(false);
		await b.write({ text: 'In the backup' });
		const backup = await backUp(tab);
		await b.write({ text: 'Theirs' });
		await settle(sleeper);
		sleeper.setOnline(false);
		await a.write({ text: 'Edited', baseVersion: version }, id);
		await backup.rewind();
		tab.kill();

		await comeBack(sleeper, a);
		expect(textsOf(await onServer(a)).sort()).toEqual(['Edited', 'In the backup']);
		await sleeper.launch();
		await settle(sleeper);
		expect(textsOf(shown(sleeper)).sort()).toEqual(['Edited', 'In the backup', 'Theirs']);
	},
);

test('a photo that was sealed since the backup survives a device that never fetched it', async () => {
	const { a } = await server.pair();
	const { id } = await a.write({ visibility: 'private', photoPaths: [await uploadSample(a)] });
	const [phone, tablet] = [await deviceOf(server, a), await deviceOf(server, a)];
	const backup = await backUp(phone, tablet);
	const [{ photos, base }] = shown(phone, 'private');
	await write(phone, { id, text: 'Sealed', visibility: 'private', photos }, { base });
	await backup.restore();
	expect(await onServer(await comeBack(tablet, a), 'private')).toMatchObject([
		{ text: 'Sealed', isSealed: true, photos: [{ width: 48 }] },
	]);
});

test('an edit that waited offline keeps a photo that another device has put back', async () => {
	const { a } = await server.pair();
	const [phone, tablet] = [await deviceOf(server, a), await deviceOf(server, a)];
	const backup = await backUp(phone, tablet);
	const { id } = await write(phone, { photos: [await pickPhoto(phone)] });
	await backup.restore();
	const [{ photos, base }] = shown(tablet);
	await write(tablet, { id, text: 'Edited', photos }, { base });
	await comeBack(phone, a);
	expect(await onServer(await comeBack(tablet, a))).toMatchObject([
		{ text: 'Edited', photos: [{ width: 48 }] },
	]);
});
