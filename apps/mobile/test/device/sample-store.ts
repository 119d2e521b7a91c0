import type { Cipher } from '@/services/device-services';

import { furnishCircle } from '../../../server/src/test/furnished-circle';
import { takeSnapshot } from '../../../server/src/test/rewind';
import type { TestServer } from '../../../server/src/test/test-server';

import { copyOf, deviceOf, pickPhoto, write } from './paired-devices';

/** What a device stores once it has a copy, a restore behind it, a queue and a draft. */
export async function makeSampleStore(server: TestServer, cipher: Cipher) {
	const { a, b } = await furnishCircle(server);
	const edited = await a.write({ text: 'Sample: to be edited' });
	const phone = await deviceOf(server, a);
	await write(phone, { text: 'Sample: sealed', visibility: 'private' });
	await phone.settle();
	const backup = await takeSnapshot(server.ctx);
	server.advance(60_000);
	await b.write({ text: 'Sample: only on this device' });
	await phone.settle();
	await backup.rewind();
	await phone.runtime.account().sync();
	await write(phone, { id: edited.id, text: 'Sample: refused' }, { base: edited.version + 1 });
	await phone.settle();

	phone.setOnline(false);
	const photos = [await pickPhoto(phone)];
	await write(phone, { text: 'Sample: queued, блины 🥞', photos });
	phone.runtime.account().drafts.set('sample', { text: 'Sample: a draft' });
	await phone.settle();
	const { records, files, token, secrets = [] } = phone.disk;
	const sealed = [...records].map(async ([key, text]) => [key, await cipher.seal(text)]);
	return {
		about: 'Sample data: a device store. Never make it again after its release; add one per format.',
		token: JSON.stringify({ ...JSON.parse(token!), token: 'sample-token' }),
		secrets: Object.fromEntries(secrets),
		files: Object.fromEntries(
			[...files].map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]),
		),
		/** Every record that the copy showed. */
		copied: [...copyOf(phone).keys()].sort(),
		records: Object.fromEntries(records),
		sealedRecords: Object.fromEntries(await Promise.all(sealed)),
	};
}
