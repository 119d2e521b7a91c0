import { IMPORT_FAULTS, IMPORT_LIMITS } from '@journal/core/import';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import {
	dayOneEntries,
	dayOneEntry,
	dayOneJson,
	dayOnePhoto,
	dayOneZip,
} from '../../../../scripts/lib/sample-day-one';
import { useServer } from '../../../server/src/test/use-server';
import { importOf, opened, previewOf } from '../device/import-of';
import {
	deviceOf,
	onServer,
	pairWithPhone,
	SAMPLE_JPEG,
	shown,
	textsOf,
} from '../device/paired-devices';

const server = await useServer();

// A preview changes nothing, so those tests share a device.
const { phone: reader } = await pairWithPhone(server);

const PHOTOS = { 'photos/ab12.jpeg': SAMPLE_JPEG, 'photos/cd34.jpeg': SAMPLE_JPEG };

async function packed(options: object): Promise<Uint8Array> {
	const zip = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
	await zip.add('Journal.json', new Uint8ArrayReader(dayOneJson(dayOneEntries(2))));
	return zip.close();
}

test('no text: a photo is kept under a caption, and an empty entry is counted and skipped', async () => {
	const { a, phone } = await pairWithPhone(server);
	const entries = [
		dayOneEntry(1, { text: undefined, photos: [dayOnePhoto('ab12')] }),
		dayOneEntry(2, { text: '![](dayone-moment://CD34)', photos: [dayOnePhoto('cd34')] }),
		dayOneEntry(3, { text: undefined }),
		dayOneEntry(4, { text: '![](dayone-moment:/video/EF)', videos: [{}], audios: [{}, {}] }),
	];
	const { run } = await importOf(phone, dayOneZip(entries, PHOTOS));
	const caption = {
		text: 'A photo from this day',
		photoPaths: [expect.stringMatching(/sealed$/)],
	};
	expect(await onServer(a, 'private')).toMatchObject([caption, caption]);
	expect(run.leftOut).toMatchObject({
		empty: { count: 2 },
		video: { count: 1 },
		audio: { count: 2 },
	});
});

test('broken photo: the text comes in, and the report names the photo', async () => {
	const { a, phone } = await pairWithPhone(server);
	const photos = [
		{ identifier: 'NO-MD5', type: 'jpeg' },
		{ identifier: 'NO-TYPE', md5: 'ab12' },
		dayOnePhoto('absent'),
		dayOnePhoto('short'),
	];
	const entries = photos.map((photo, at) => dayOneEntry(at, { photos: [photo] }));
	const files = { ...PHOTOS, 'photos/short.jpeg': SAMPLE_JPEG.subarray(0, 200) };
	const { run } = await importOf(phone, dayOneZip(entries, files));
	expect((await onServer(a, 'private')).map(({ photos }) => photos)).toEqual([[], [], [], []]);
	expect([...run.leftOut.photo.named, ...run.failed.photo.named]).toEqual([
		{ name: 'NO-MD5', dayKey: '2012-01-01' },
		{ name: 'ab12', dayKey: '2012-01-02' },
		{ name: 'absent.jpeg', dayKey: '2012-01-03' },
		{ name: 'short.jpeg', dayKey: '2012-01-04' },
	]);
});

test('one bad entry among 5,000: the other 4,999 come in', async () => {
	const { phone } = await pairWithPhone(server);
	const entries = dayOneEntries(5000).with(2500, dayOneEntry(2500, { text: { not: 'text' } }));
	phone.setOnline(false);
	const { run } = await importOf(phone, dayOneZip(entries));
	expect(shown(phone, 'private')).toHaveLength(4999);
	expect(run.leftOut).toEqual({
		unreadable: { count: 1, named: [{ name: 'Journal.json, entry 2501' }] },
	});
	phone.kill();
});

test.each([
	[{ timeZone: 'Europe/Lisbon' }, '2021-07-10'],
	[{ timeZone: 'America/New_York' }, '2021-07-09'],
	[{ timeZone: 'GMT+0530' }, '2021-07-10'],
	[{ timeZone: 'Nowhere', location: { timeZoneName: 'Asia/Tokyo' } }, '2021-07-10'],
	[{ timeZone: null, creationDate: '2021-07-10 01:30:00 +0200' }, '2021-07-10'],
])('zone: 23:30 UTC on 9 July with %j is on %s', async (fields, dayKey) => {
	const entry = dayOneEntry(1, { creationDate: '2021-07-09T23:30:00Z', ...fields });
	const { candidates, leftOut } = await previewOf(reader, dayOneJson([entry]));
	expect(candidates).toMatchObject([{ dayKey, writtenAt: '2021-07-09T23:30:00.000Z' }]);
	expect(leftOut).toEqual({});
});

test('markup: an entry has its plain words, day, time, place, tags and first photo', async () => {
	const { b, circleId, phone } = await pairWithPhone(server);
	const entry = dayOneEntry(1, {
		text: 'Home at last\\. ![](dayone-moment://AB12)',
		photos: [dayOnePhoto('cd34', 1), dayOnePhoto('ab12', 0)],
		location: { placeName: 'Sample Street', latitude: 38.7, longitude: -9.1 },
	});
	const tagged = dayOneEntry(0, { tags: ['sea', 'us'], location: { localityName: 'Porto' } });
	const zip = dayOneZip([entry, tagged], PHOTOS);
	expect((await previewOf(phone, zip)).candidates[0].photos[0]).toEqual({
		file: 'photos/ab12.jpeg',
	});
	const { run } = await importOf(phone, zip, circleId);
	expect(await onServer(b)).toMatchObject([
		{
			text: 'Home at last.',
			dayKey: '2012-01-02',
			createdAt: '2012-01-02T09:00:00.000Z',
			place: { label: 'Sample Street' },
			photos: [{ width: 48 }],
		},
		{ text: 'Sample entry 0.\n\nPlace: Porto\nTags: sea, us' },
	]);
	expect(run.leftOut).toEqual({ extra: { count: 1, named: [] } });
});

test('repacked: by macOS, by Windows, as ZIP64 or as the JSON alone, it has the same entries', async () => {
	const entries = [dayOneEntry(0, { photos: [dayOnePhoto('ab12')] }), dayOneEntry(1)];
	const json = dayOneJson(entries);
	const litter = strToU8('\0\x05\x16\x07');
	const files = [
		dayOneZip(entries, PHOTOS),
		zipSync({
			'Export/Año 1.json': json,
			'Export/photos/ab12.jpeg': SAMPLE_JPEG,
			'Export/.DS_Store': litter,
			'__MACOSX/Export/._Año 1.json': litter,
			'__MACOSX/Export/photos/._ab12.jpeg': litter,
		}),
		zipSync({ 'Export\\Journal.JSON': json, 'Export\\Photos\\AB12.jpg': SAMPLE_JPEG }),
		await packed({ zip64: true }),
		Buffer.concat([Buffer.from('\ufeff'), json]),
	];
	const plans = [];
	for (const file of files) plans.push(await previewOf(reader, file));
	for (const { candidates, fingerprint } of plans) {
		expect(textsOf(candidates)).toEqual(['Sample entry 1.', 'Sample entry 0.']);
		expect(fingerprint).toBe(plans[0].fingerprint);
	}
	expect(plans.map(({ photoCount }) => photoCount)).toEqual([1, 1, 1, 0, 0]);
	expect(plans.map(({ leftOut }) => Object.keys(leftOut))).toEqual([[], [], [], [], ['photo']]);
});

test('twice: nothing is doubled, on another device, for another audience or after an edit', async () => {
	const { a, circleId, phone } = await pairWithPhone(server);
	const zip = dayOneZip(dayOneEntries(3));
	await importOf(phone, zip, circleId);
	const [{ id, version, dayKey }] = await onServer(a);
	const body = { text: 'Edited', visibility: 'shared', dayKey, baseVersion: version } as const;
	await a.call('putEntry', { params: { id }, body });
	await importOf(phone, zip, circleId);
	const { run } = await importOf(await deviceOf(server, a), dayOneZip(dayOneEntries(4)));
	expect(run).toMatchObject({ total: 1, alreadyCount: 3 });
	expect(await onServer(a)).toHaveLength(3);
	expect(textsOf(await onServer(a, 'private'))).toEqual(['Sample entry 3.']);
});

test('a long entry is split at a paragraph, and its parts keep their order', async () => {
	const { a, circleId, phone } = await pairWithPhone(server);
	const paragraphs = ['a', 'b', 'c', 'd', 'e'].map((letter) => `${letter.repeat(4000)}.`);
	await importOf(
		phone,
		dayOneJson([dayOneEntry(0, { text: paragraphs.join('\n\n') })]),
		circleId,
	);
	const parts = textsOf(await onServer(a)).reverse();
	expect(parts).toHaveLength(3);
	expect(parts.join('\n\n')).toBe(paragraphs.join('\n\n'));
});

test('what is odd in a journal is kept or counted', async () => {
	const richText = JSON.stringify({ contents: [{ text: 'Rich ' }, {}, { text: 'only' }] });
	const heic = { photos: [{ md5: 'ef56', type: 'heic' }] };
	const entries = [
		dayOneEntry(0, { text: undefined, richText, timeZone: undefined }),
		dayOneEntry(1, { text: 'Half \ud83d a face', ...heic }),
		dayOneEntry(2),
		dayOneEntry(2),
		dayOneEntry(2, { text: 'Other words under the same id' }),
		dayOneEntry(3, { creationDate: '01/02/2012' }),
		dayOneEntry(4, { creationDate: '0001-01-01T00:00:00Z' }),
		null,
	];
	const files = {
		'photos/ef56.heic': strToU8('\0\0\0\x18ftypheic'),
		'Second.json': dayOneJson([dayOneEntry(9)]),
		'Cut.json': dayOneJson([dayOneEntry(8)]).subarray(0, 90),
	};
	const { candidates, leftOut } = await previewOf(reader, dayOneZip(entries, files));
	expect(textsOf(candidates)).toEqual([
		'Sample entry 9.',
		'Sample entry 2.',
		'Other words under the same id',
		'Half \ufffd a face',
		'Rich only',
	]);
	expect(leftOut).toMatchObject({
		zone: { count: 1 },
		heic: { count: 1 },
		unreadable: { count: 3 },
		file: { named: [{ name: 'Cut.json' }] },
	});
});

describe('a file that cannot be read is refused with its cause', async () => {
	const zip = dayOneZip(dayOneEntries(50));
	const stored = Buffer.from(zipSync({ 'J.json': dayOneJson(dayOneEntries(2)) }, { level: 0 }));
	const altered = Buffer.from(stored).fill(
		'X',
		stored.indexOf('Sample'),
		stored.indexOf('ample'),
	);
	const claimingMore = Buffer.from(stored);
	claimingMore.writeUInt32LE(IMPORT_LIMITS.textBytes + 1, stored.indexOf('PK\x01\x02') + 24);
	const json = dayOneJson(dayOneEntries(2));

	test.each<[string, Uint8Array, keyof typeof IMPORT_FAULTS]>([
		['nothing', new Uint8Array(), 'empty'],
		['a photo', SAMPLE_JPEG, 'foreign'],
		['other JSON', strToU8('{"notes":[]}'), 'foreign'],
		['another ZIP', zipSync({ 'letter.txt': strToU8('Dear') }), 'foreign'],
		['one file of our export', strToU8('[{"circleId":null}]'), 'part'],
		['a password', await packed({ password: 'sample' }), 'encrypted'],
		['a ZIP that is cut off', zip.subarray(0, zip.length - 30), 'cutOff'],
		['a ZIP with one byte changed', altered, 'cutOff'],
		['JSON that is cut off', json.subarray(0, 100), 'syntax'],
		['UTF-16', Buffer.from('\ufeff{"entries":[]}', 'utf16le'), 'encoding'],
		['Latin-1', Buffer.from('{"entries":["é"]}', 'latin1'), 'encoding'],
		['deep nesting', strToU8(`{"entries":${'['.repeat(1e6)}`), 'deep'],
		['too much text', claimingMore, 'heavy'],
		['too many entries', dayOneJson(Array(IMPORT_LIMITS.entries + 1).fill(0)), 'manyEntries'],
	])('%s', async (_what, bytes, fault) => {
		await expect(opened(reader, bytes)).rejects.toMatchObject({
			message: IMPORT_FAULTS[fault],
		});
	});
});
