// An import that meets something else: another import, an edit, a full account or a restore.
import { randomUUID } from 'node:crypto';

import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';

import { contentOf } from '@/store/entries/entry-content';
import { ENTRY_DRAFTS } from '@/store/entries/entry-draft';
import { runImport } from '@/store/import/run-import';
import { selectPiles } from '@/store/review/piles';

import {
	dayOneEntries,
	dayOneEntry,
	dayOnePhoto,
	dayOneZip,
} from '../../../../scripts/lib/sample-day-one';
import { scratchServer } from '../../../server/src/test/operations/scratch';
import { useServer } from '../../../server/src/test/use-server';
import { finished } from '../device/finished';
import { importOf, lastImport, opened, previewOf, undoLast } from '../device/import-of';
import {
	deviceOf,
	onServer,
	pairWithPhone,
	pickPhoto,
	queueOf,
	refusedOf,
	SAMPLE_JPEG,
	shown,
	stateOf,
	textsOf,
	write,
} from '../device/paired-devices';
import { expectHealed, restoring, settle } from '../device/restoring';

const server = await useServer();

const PHOTOS = { 'photos/ab12.jpeg': SAMPLE_JPEG, 'photos/cd34.jpeg': SAMPLE_JPEG };
const withPhoto = (number: number, fields = {}) =>
	dayOneEntry(number, { photos: [dayOnePhoto('ab12')], ...fields });

test.each([
	['a whole day', '2012-01-01T00:00:00Z', { text: undefined }, false],
	['one second', '2012-01-01T09:10:11Z', { photos: [], text: 'Again' }, true],
])('two entries of %s with the same words both come in', async (_, time, fields, isOneFile) => {
	const { a, phone } = await pairWithPhone(server);
	const [first, second] = [0, 1].map((at) => withPhoto(at, { creationDate: time, ...fields }));
	await importOf(phone, dayOneZip([first], PHOTOS));
	await importOf(phone, dayOneZip(isOneFile ? [first, second] : [second], PHOTOS));
	expect(await onServer(a, 'private')).toHaveLength(2);
});

test('an entry that is only a HEIC photo is left for a device that can read it', async () => {
	const { phone } = await pairWithPhone(server);
	const entry = dayOneEntry(0, { text: undefined, photos: [{ md5: 'ef56', type: 'heic' }] });
	const zip = dayOneZip([entry], { 'photos/ef56.heic': strToU8('\0\0\0\x18ftypheic') });
	expect(await previewOf(phone, zip)).toMatchObject({
		candidates: [],
		alreadyCount: 0,
		leftOut: { heic: { count: 1 }, empty: { count: 1 } },
	});
});

test('two devices that send one file at the same moment leave each entry once', async () => {
	const { a, circleId, phone } = await pairWithPhone(server);
	const tablet = await deviceOf(server, a);
	const zip = dayOneZip([...dayOneEntries(8), withPhoto(8)], PHOTOS);
	// Neither hears of the other until both have sent everything.
	let hear = () => {};
	const isHeard = new Promise<void>((resolve) => (hear = resolve));
	const files = [await opened(phone, zip), await opened(tablet, zip)];
	for (const device of [phone, tablet])
		device.network = async ({ url }, deliver) =>
			url.includes('/sync') ? isHeard.then(deliver) : deliver();
	await finished(phone, runImport(phone.runtime, files[0], null));
	await finished(tablet, runImport(tablet.runtime, files[1], circleId));
	await settle(phone, tablet);
	expect(await onServer(a, 'private')).toHaveLength(9);
	hear();
	await settle(phone, tablet);
	expect([(await onServer(a)).length, (await onServer(a, 'private')).length]).toEqual([9, 0]);
	expect([queueOf(phone), queueOf(tablet)]).toEqual([[], []]);
});

test('an undo keeps an entry whose reply this device has not heard of, and asks nothing', async () => {
	const { b, circleId, phone } = await pairWithPhone(server);
	const { entries } = await importOf(phone, dayOneZip(dayOneEntries(3)), circleId);
	const body = { to: entries[0].id, text: 'Sample reply' };
	phone.network = async ({ url }, deliver) => {
		if (url.endsWith('/batch'))
			await b.call('putReply', { params: { id: randomUUID() }, body });
		return deliver();
	};
	await undoLast(phone);
	await settle(phone);
	expect(await onServer(b)).toMatchObject([{ id: body.to }]);
	expect([shown(phone).length, queueOf(phone)]).toEqual([1, []]);
});

test('an undo keeps an entry with a draft, and an import’s only entry with another photo', async () => {
	const { a, phone } = await pairWithPhone(server);
	const { entries } = await importOf(phone, dayOneZip(dayOneEntries(2)));
	phone.runtime.account().drafts.set(ENTRY_DRAFTS + entries[0].id, { text: 'More' });
	expect((await undoLast(phone)).entries).toMatchObject([{ id: entries[0].id }]);

	await importOf(phone, dayOneZip([withPhoto(5)], PHOTOS));
	const [entry] = shown(phone, 'private');
	const swapped = { ...contentOf(entry), id: entry.id, photos: [await pickPhoto(phone)] };
	await write(phone, swapped, { base: entry.base });
	await settle(phone);
	await undoLast(phone);
	expect(await onServer(a, 'private')).toHaveLength(2);
});

test('what a full account refuses is one pile, and a draft of it outlives an undo', async () => {
	const small = await scratchServer({ env: { TEXT_MB_PER_ACCOUNT: '0.05' } });
	const { a, phone } = await pairWithPhone(small);
	const { entries, refused } = await importOf(phone, dayOneZip(dayOneEntries(150)));
	expect(entries).toHaveLength((await onServer(a, 'private')).length);
	expect(entries.length + refused.length).toBe(150);
	expect(selectPiles(stateOf(phone))).toMatchObject([
		{ ids: { length: refused.length }, refusal: { code: 'account_full' }, isPrivate: true },
	]);
	expect(refusedOf(phone)).toHaveLength(3);

	const { drafts } = phone.runtime.account();
	drafts.set(ENTRY_DRAFTS + refused[0].id, { text: 'More' });
	await undoLast(phone);
	expect([await onServer(a, 'private'), drafts.keys().length]).toEqual([[], 1]);
});

test('a device that fills up stops the import, which carries on with its photos', async () => {
	const { a, phone } = await pairWithPhone(server);
	const zip = dayOneZip([dayOneEntry(0), withPhoto(1)], PHOTOS);
	const file = await opened(phone, zip);
	const { set } = phone.gallery;
	phone.gallery.set = () => {
		throw new Error('No space left on device');
	};
	await finished(phone, runImport(phone.runtime, file, null));
	expect(lastImport(phone).run).toMatchObject({ status: 'unfinished' });
	expect(lastImport(phone).run.failure).toMatch(/Free up/);
	phone.gallery.set = set;
	await importOf(phone, zip);
	const stored = await onServer(a, 'private');
	expect([stored.length, stored.flatMap(({ photos }) => photos).length]).toEqual([2, 1]);
});

test('a restore neither loses a second import nor brings back the first', async () => {
	const own = await scratchServer();
	const { backUp, comeBack } = restoring(own);
	const { a, circleId, phone } = await pairWithPhone(own);
	const zip = dayOneZip(dayOneEntries(8));
	await importOf(phone, zip, circleId);
	const backup = await backUp(phone);
	await undoLast(phone);
	await importOf(phone, zip);
	await backup.restore();
	await importOf(phone, dayOneZip(dayOneEntries(12)));
	const me = await comeBack(phone, a);
	await expectHealed(phone, me);
	expect(await onServer(me)).toEqual([]);
	expect(textsOf(await onServer(me, 'private'))).toHaveLength(12);
});

test('signing out ends an import, and the next account gets nothing of it', async () => {
	const { b, phone } = await pairWithPhone(server);
	const file = await opened(phone, dayOneZip([withPhoto(0), withPhoto(1)], PHOTOS));
	const decode: typeof file.decode = async (photo) => {
		await phone.runtime.session.signOut();
		await phone.signIn(b.email);
		return file.decode(photo);
	};
	await finished(phone, runImport(phone.runtime, { ...file, decode }, null));
	await settle(phone);
	expect([await onServer(b, 'private'), queueOf(phone), lastImport(phone)]).toEqual([
		[],
		[],
		undefined,
	]);
	expect([phone.disk.files.size, phone.gallery.size]).toEqual([0, 0]);
});
