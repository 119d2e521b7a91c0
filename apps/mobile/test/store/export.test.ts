import { expect, test } from 'vitest';

import { exportedFiles } from '../../../server/src/test/every-read';
import { furnishCircle } from '../../../server/src/test/furnished-circle';
import { uploadSample } from '../../../server/src/test/sample-photo';
import { useServer } from '../../../server/src/test/use-server';
import { exportOf } from '../device/export-of';
import { deviceOf, pickPhoto, SAMPLE_JPEG, write } from '../device/paired-devices';
import { backendOf } from '../device/server-backend';
import { createTestDevice } from '../device/test-device';

const server = await useServer();

const linkedPhotos = (markdown: string): string[] => markdown.match(/photos\/[^)]+/g) ?? [];
const sortedLines = (text: string): string[] => text.split('\n').sort();

test.each(['stays', 'has left'])(
	'it holds all of the server’s export for one who %s',
	async (who) => {
		const { a } = await furnishCircle(server);
		const path = await uploadSample(a);
		await a.write({ photoPaths: [path] });
		if (who === 'has left') await a.call('leaveCircle');
		const { texts, missing } = await exportOf(await deviceOf(server, a));
		const served = await exportedFiles(a);
		expect(missing).toEqual([]);
		expect(Object.keys(served)).toContain(`photos/${path}`);
		for (const [name, text] of Object.entries(served)) {
			if (name.endsWith('.md'))
				expect(sortedLines(texts[name]), name).toEqual(sortedLines(text));
			else if (name.startsWith('photos/')) expect(texts[name], name).toBe(text);
			else if (name === 'account.json')
				expect(JSON.parse(texts[name])).toEqual(JSON.parse(text));
			else expect(new Set(JSON.parse(texts[name])), name).toEqual(new Set(JSON.parse(text)));
		}
	},
);

test('private entries are readable, and a device without the code counts them', async () => {
	const { a } = await server.pair();
	const phone = await deviceOf(server, a);
	await write(phone, {
		text: 'Only mine',
		visibility: 'private',
		photos: [await pickPhoto(phone)],
	});
	await phone.settle();
	phone.disk.files.clear();
	const { texts, files, missing } = await exportOf(phone);
	expect(missing).toEqual([]);
	expect(texts['just-for-me.md']).toContain('Only mine');
	const [photo] = linkedPhotos(texts['just-for-me.md']);
	expect(photo).toMatch(/\.jpg$/);
	expect(Buffer.from(files[photo])).toEqual(SAMPLE_JPEG);

	const other = await exportOf(await deviceOf(server, a, { isNew: true }));
	expect(other.missing).toEqual([expect.stringContaining('1 locked private entry')]);
	expect(other.texts['MISSING.txt']).toContain('1 locked private entry');
});

test('offline it holds pending, refused and draft writing, and says what it lacks', async () => {
	const { a, b } = await server.pair();
	const unseen = await uploadSample(b);
	await b.write({ text: 'From the partner', photoPaths: [unseen] });
	const phone = await deviceOf(server, a);
	await write(phone, { text: 'Refused', photos: [await pickPhoto(phone, Buffer.from('no'))] });
	await phone.settle();
	const otherTab = createTestDevice(backendOf(server), { disk: phone.disk });
	await otherTab.launch();
	otherTab.runtime
		.account()
		.drafts.set('event:new', { fields: { title: 'Picnic', notes: 'Rug' } });
	await otherTab.settle();
	otherTab.kill();
	phone.setOnline(false);
	await write(phone, { text: '# <b>Pending</b>', photos: [await pickPhoto(phone)] });
	const { drafts } = phone.runtime.account();
	drafts.set('entry:new', { text: 'Half a thought', photos: [await pickPhoto(phone)] });
	drafts.set('note:one', 'A bare note');

	const { texts, files, missing } = await exportOf(phone);
	expect(texts['entries.md']).toContain('From the partner');
	expect(texts['unsent.md']).toMatch(/Couldn’t send[^]*Refused[^]*Waiting[^]*\\# \\<b\\>Pending/);
	for (const words of ['Half a thought', 'A bare note', 'Picnic', 'Rug'])
		expect(texts['drafts.md']).toContain(words);
	const own = linkedPhotos(texts['unsent.md'] + texts['drafts.md']);
	expect(own.filter((name) => files[name])).toHaveLength(3);
	expect(missing.join()).toMatch(/hasn’t received.*circle that you left.*1 photo/);
	expect(texts['MISSING.txt']).toContain(`photos/${unseen}`);
});

test('it writes as it goes, and is never finished once stopped or signed out', async () => {
	const { a } = await server.pair();
	await a.write({ photoPaths: [await uploadSample(a)] });
	const phone = await deviceOf(server, a);
	const stopping = new AbortController();
	let written = 0;
	const stopped = exportOf(phone, {
		signal: stopping.signal,
		write: (bytes) => void (written += bytes.length),
		onProgress: ({ step }) => step === 'photos' && stopping.abort(),
	});
	await expect(stopped).rejects.toThrow('stopped');
	expect(written).toBeGreaterThan(0);

	phone.network = async ({ url }, deliver) => {
		if (url.includes('/export/photos/')) await a.call('deleteMe');
		return deliver();
	};
	await expect(exportOf(phone)).rejects.toMatchObject({ status: 401 });
});

test('a stranger gets no photo by the export’s route', async () => {
	const { a } = await server.pair();
	const path = await uploadSample(a);
	await a.write({ photoPaths: [path] });
	expect(await (await server.signIn()).outcome('exportPhoto', { params: { path } })).toMatch(
		/404/,
	);
});
