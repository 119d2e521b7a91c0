import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { contentOf } from '@/store/entries/entry-content';
import { stemIn } from '@/store/import/import-ids';
import { importStopping } from '@/store/import/import-slice';
import { runImport } from '@/store/import/run-import';

import {
	dayOneEntries,
	dayOneEntry,
	dayOnePhoto,
	dayOneZip,
} from '../../../../scripts/lib/sample-day-one';
import { useServer } from '../../../server/src/test/use-server';
import { finished } from '../device/finished';
import { importOf, lastImport, opened, previewOf, undoLast } from '../device/import-of';
import {
	deviceOf,
	onServer,
	pairWithPhone,
	pickPhoto,
	queueOf,
	recordsOnServer,
	SAMPLE_JPEG,
	shown,
	textsOf,
	write,
} from '../device/paired-devices';
import type { TestDevice } from '../device/test-device';

const server = await useServer();

const PHOTOS = { 'photos/ab12.jpeg': SAMPLE_JPEG };
const THREE = dayOneZip(dayOneEntries(3));
const WITH_PHOTOS = dayOneZip(
	[0, 1, 2, 3].map((number) => dayOneEntry(number, { photos: [dayOnePhoto('ab12')] })),
	PHOTOS,
);

/** Starts importing the file with photos, and calls `act` once two of its entries are queued. */
async function halfway(phone: TestDevice, audience: string | null, act: () => void): Promise<void> {
	const { store } = phone.runtime;
	const file = await opened(phone, WITH_PHOTOS);
	const reached = new Promise<void>((resolve) => {
		const stop = store.subscribe(() => {
			if (lastImport(phone)?.entries.length !== 2) return;
			stop();
			resolve(act());
		});
	});
	void runImport(phone.runtime, file, audience);
	await finished(phone, reached);
	await phone.settle(5000);
}

test('Just for me is sealed, offers the code, and shows the partner nothing', async () => {
	const { a, b } = await server.pair();
	const phone = await deviceOf(server, a, { isNew: true });
	const before = await recordsOnServer(b);
	await importOf(phone, WITH_PHOTOS);
	expect(phone.runtime.store.getState().session.isCodeShown).toBe(true);
	expect(JSON.stringify(phone.requests)).not.toMatch(/Sample entry|2012/);
	expect(await onServer(a, 'private')).toHaveLength(4);
	expect(await recordsOnServer(b)).toEqual(before);
	// Only the copies of what the server has are left.
	expect([...phone.disk.files.keys()].filter((name) => !name.startsWith('full-'))).toEqual([]);
});

test('the partner gets one notice', async () => {
	const { b, circleId, phone } = await pairWithPhone(server);
	await importOf(phone, dayOneZip(dayOneEntries(120)), circleId);
	await importOf(
		phone,
		dayOneZip([dayOneEntry(200, { photos: [dayOnePhoto('ab12')] })], PHOTOS),
		circleId,
	);
	expect(server.ctx.notifier.recorded.filter(({ userId }) => userId === b.id)).toHaveLength(1);
});

test('two people who import one file each get their own entries, under unrelated ids', async () => {
	const { a, b, circleId, phone } = await pairWithPhone(server);
	await importOf(phone, THREE, circleId);
	await importOf(await deviceOf(server, b), THREE, circleId);
	const entries = await onServer(a);
	expect(entries.filter(({ authorId }) => authorId === b.id)).toHaveLength(3);
	expect(new Set(entries.map(({ id }) => stemIn(id))).size).toBe(6);
});

test('two devices that import one file, one of them offline, double nothing', async () => {
	const { a, phone } = await pairWithPhone(server);
	const tablet = await deviceOf(server, a);
	phone.setOnline(false);
	await importOf(phone, dayOneZip(dayOneEntries(4)));
	await importOf(tablet, THREE);
	phone.setOnline(true);
	await phone.settle(5000);
	expect(await onServer(a, 'private')).toHaveLength(4);
	expect(shown(phone, 'private')).toHaveLength(4);
});

test('a device that lacks the code still knows what is there', async () => {
	const { a, phone } = await pairWithPhone(server);
	await importOf(phone, THREE);
	const plan = await previewOf(await deviceOf(server, a, { isNew: true }), THREE);
	expect(plan).toMatchObject({ candidates: [], alreadyCount: 3 });
});

test.each(['stop', 'kill'])('after a %s it carries on, and is undone as one', async (how) => {
	const { a, circleId, phone } = await pairWithPhone(server);
	await halfway(phone, circleId, () =>
		how === 'kill' ? phone.kill() : phone.runtime.store.dispatch(importStopping()),
	);
	await phone.launch();
	await phone.settle(5000);
	expect(await onServer(a)).toHaveLength(2);
	expect(await previewOf(phone, WITH_PHOTOS)).toMatchObject({
		candidates: { length: 2 },
		alreadyCount: 0,
		resumes: { doneCount: 2, run: { audience: circleId } },
	});
	const { run, entries } = await importOf(phone, WITH_PHOTOS, circleId);
	expect([run.status, entries.length]).toEqual(['finished', 4]);
	expect((await onServer(a)).map(({ photos }) => photos.length)).toEqual([1, 1, 1, 1]);
	await undoLast(phone);
	expect(await onServer(a)).toEqual([]);
});

test('what was meant for a circle that closes goes nowhere else, and can be undone', async () => {
	const { a, b, circleId, phone } = await pairWithPhone(server);
	phone.setOnline(false);
	await importOf(phone, THREE, circleId);
	await b.call('leaveCircle');
	await server.pair(a, await server.signIn());
	phone.setOnline(true);
	await phone.settle(5000);
	expect(lastImport(phone).refused).toHaveLength(3);
	await undoLast(phone);
	expect((await importOf(phone, THREE, circleId)).run.failure).toMatch(/circle has closed/);
	expect([await onServer(a), queueOf(phone)]).toEqual([[], []]);
});

test.each(['sent', 'waiting'])(
	'an import that is %s can be undone, and done again',
	async (state) => {
		const { a, phone } = await pairWithPhone(server);
		await write(phone, { text: 'Written by hand', visibility: 'private' });
		phone.setOnline(state === 'sent');
		await importOf(phone, WITH_PHOTOS);
		await undoLast(phone);
		expect(textsOf(shown(phone, 'private'))).toEqual(['Written by hand']);
		await importOf(phone, WITH_PHOTOS);
		phone.setOnline(true);
		await phone.settle(5000);
		expect(await onServer(a, 'private')).toHaveLength(5);
		expect(queueOf(phone)).toEqual([]);
	},
);

test('an undo keeps what was edited or replied to, also while it waited', async () => {
	const { a, b, circleId, phone } = await pairWithPhone(server);
	const tablet = await deviceOf(server, a);
	const withPhoto = dayOneEntry(6, { photos: [dayOnePhoto('ab12')] });
	await importOf(phone, dayOneZip([...dayOneEntries(6), withPhoto], PHOTOS), circleId);
	await tablet.settle();
	const [swapped, edited, replied, lateEdited, lateReplied] = shown(tablet);
	const change = (entry: typeof edited, fields: object) =>
		write(tablet, { ...contentOf(entry), id: entry.id, ...fields }, { base: entry.base });
	const reply = (to: string) =>
		b.call('putReply', { params: { id: randomUUID() }, body: { to, text: 'Sample reply' } });

	await change(swapped, { photos: [await pickPhoto(tablet)] });
	await change(edited, { text: 'Edited' });
	await reply(replied.id);
	await tablet.settle();
	await phone.settle();
	phone.setOnline(false);
	expect((await undoLast(phone)).entries).toHaveLength(3);
	await change(lateEdited, { text: 'Edited late' });
	await reply(lateReplied.id);
	await tablet.settle();
	phone.setOnline(true);
	await phone.settle(5000);

	const kept = [swapped, edited, replied, lateEdited, lateReplied].map(({ id }) => id);
	expect((await onServer(b)).map(({ id }) => id)).toEqual(kept);
	expect(lastImport(phone).entries).toHaveLength(5);
});
