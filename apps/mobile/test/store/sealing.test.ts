import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LIMITS, type PhotoSize } from '@journal/core';
import { keyFromSecret } from '@journal/core/sealing';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';

import { createKeys } from '@/store/engine/keys';
import { contentOf } from '@/store/entries/entry-content';
import { draftOfEntry, followEntry } from '@/store/entries/entry-draft';
import { privateEntrySearch } from '@/store/entries/entry-search';
import type { EntryView } from '@/store/entries/entry-selectors';
import { deleteEntry, type EntryInput } from '@/store/entries/save-entry';
import { keepAsPrivate } from '@/store/review/keep-private';
import { selectRefused } from '@/store/review/refused';
import { deleteLocked } from '@/store/sealing/delete-locked';
import { enterCode, keysToShow, markSaved } from '@/store/sealing/recovery-code';
import {
	selectLocked,
	selectLockedEntries,
	selectUnsealable,
} from '@/store/sealing/sealing-selectors';

import { backUp } from '../../../server/src/cli/backup';
import { scratchFolder, scratchServer } from '../../../server/src/test/operations/scratch';
import { takeSnapshot } from '../../../server/src/test/rewind';
import type { Person, TestServer } from '../../../server/src/test/test-server';
import { useServer } from '../../../server/src/test/use-server';
import { loseReply, once } from '../device/faults';
import {
	deviceOf,
	onServer,
	pickPhoto,
	queueOf,
	SAMPLE_JPEG,
	shown,
	stateOf,
	textsOf,
	uploadSample,
	write,
} from '../device/paired-devices';
import type { TestDevice } from '../device/test-device';

const server = await useServer();
const PLACE = { lat: 48.858372, lng: 2.294481, label: 'Quince orchard' };
const SECRET = { text: 'A marzipan secret', dayKey: '1999-12-31', mood: 3, place: PLACE };
const PRIVATE = { visibility: 'private' } as const;
/** The start of every JPEG's tables. */
const JPEG = Buffer.from('ffd8ffdb', 'hex').toString('latin1');
const TRACES = ['marzipan', 'uince', '1999-12-31', '48.858', JPEG];

const lockedOn = (phone: TestDevice) => selectLocked(stateOf(phone));
const privateOn = (phone: TestDevice) => textsOf(shown(phone, 'private')).sort();
const newDevice = (person: Person, on = server) => deviceOf(on, person, { isNew: true });
const listed = async (person: Person) =>
	(await person.call('listEntries', { query: { ...PRIVATE, limit: 100 } })).items;

async function settle(...phones: TestDevice[]) {
	for (let round = 0; round < 2; round++) for (const phone of phones) await phone.settle(5000);
}

async function saveCode({ runtime }: TestDevice): Promise<string> {
	const keys = await keysToShow(runtime);
	await markSaved(runtime, keys);
	return keys[0]!.code;
}

async function enter(phone: TestDevice, code: string) {
	await enterCode(phone.runtime, code);
	await settle(phone);
}

function edit(phone: TestDevice, entry: EntryView, change: Partial<EntryInput>) {
	const before = contentOf(entry);
	return write(phone, { ...before, id: entry.id, ...change }, { base: entry.base, before });
}

async function photoOn(phone: TestDevice, path: string, size: PhotoSize) {
	let uri = '';
	phone.runtime.account().photos.load({ path, size, onReady: (ready) => (uri = ready) });
	await settle(phone);
	const bytes = phone.disk.files.get(uri.replace('file:///kept/', ''));
	return bytes && Buffer.from(bytes);
}

function filesIn(folder: string): string {
	return readdirSync(folder, { recursive: true, withFileTypes: true })
		.filter((one) => one.isFile())
		.map((one) => readFileSync(join(one.parentPath, one.name), 'latin1'))
		.join();
}

/** Every row, every file in the data folder and in a backup, and the log. */
async function allThatIsKept({ ctx, logged }: TestServer): Promise<string> {
	const rows = [];
	for (const { name } of await ctx.db.introspection.getTables())
		rows.push((await sql`select * from ${sql.table(name)}`.execute(ctx.db)).rows);
	const files = filesIn(ctx.config.DATA_DIR);
	const backup = scratchFolder();
	const { DATA_DIR, DATABASE_URL } = ctx.config;
	const dump = join(process.env.TEST_POSTGRES_BIN ?? '', 'pg_dump');
	if (DATABASE_URL) execFileSync(dump, ['--file', join(backup, 'dump.sql'), DATABASE_URL]);
	else await backUp({ DATA_DIR }, backup, ctx.log);
	return [JSON.stringify(rows), files, filesIn(backup), logged].join();
}

async function allThatWasSent({ requests }: TestDevice): Promise<string> {
	const sent = requests.map(async ({ body, ...request }) => {
		const form = body instanceof FormData && (await new Response(body).arrayBuffer());
		return JSON.stringify([request, body]) + (form ? Buffer.from(form).toString('latin1') : '');
	});
	return (await Promise.all(sent)).join();
}

const foundIn = (text: string, traces: readonly string[]) =>
	traces.filter((trace) => text.includes(trace));

test('nothing of a private entry or its key is sent or kept, and only the code opens it', async () => {
	const own = await scratchServer({ inMemory: false });
	const { a } = await own.pair();
	const phone = await newDevice(a, own);
	await write(phone, { ...SECRET, ...PRIVATE, photos: [await pickPhoto(phone)] });
	expect(stateOf(phone).session).toMatchObject({ isCodeShown: true, keys: [{ isSaved: false }] });
	await settle(phone);
	const code = await saveCode(phone);
	const { bytes } = await phone.runtime.account().keys.forSealing();
	const key = (['hex', 'base64', 'latin1'] as const).map((as) => Buffer.from(bytes).toString(as));
	const traces = [...TRACES, code, code.replaceAll('-', ''), ...key];
	expect(foundIn(SAMPLE_JPEG.toString('latin1'), traces)).toEqual([JPEG]);
	expect(foundIn(await allThatWasSent(phone), traces)).toEqual([]);
	expect(foundIn(await allThatIsKept(own), traces)).toEqual([]);
	expect(await listed(a)).toMatchObject([
		{ isSealed: true, text: '', mood: null, place: null, photos: [{ width: 0, height: 0 }] },
	]);

	phone.kill();
	const fresh = await newDevice(a, own);
	expect([privateOn(fresh), lockedOn(fresh).count]).toEqual([[], 1]);
	expect(foundIn(JSON.stringify([...fresh.disk.records]), traces)).toEqual([]);
	const refusal = (typed: string) =>
		enterCode(fresh.runtime, typed).catch(({ message }) => message);
	expect(await refusal(code.slice(1))).toContain('This has 31');
	expect(await refusal((code[0] === '2' ? '3' : '2') + code.slice(1))).toContain(
		'typing mistake',
	);
	expect(await refusal(keyFromSecret(new Uint8Array(16)).code)).toContain('isn’t the one');
	expect(stateOf(fresh).session.keys).toEqual([]);

	fresh.setOnline(false);
	await enter(fresh, code.toLowerCase());
	await fresh.launch();
	await settle(fresh);
	const [entry] = shown(fresh, 'private');
	expect(entry).toMatchObject({ ...SECRET, photos: [{ width: 48, height: 48 }] });
	expect(privateEntrySearch(stateOf(fresh))[0]?.writings).toMatchObject([
		{ text: SECRET.text, labels: [PLACE.label] },
	]);
	fresh.setOnline(true);
	for (const size of ['thumb', 'full'] as const)
		expect(await photoOn(fresh, entry!.photoPaths[0]!, size)).toEqual(SAMPLE_JPEG);
});

test('plain entries are sealed once the code is saved, through kills, and leave no trace', async () => {
	const own = await scratchServer({ inMemory: false });
	const { a } = await own.pair();
	await a.write({ ...SECRET, ...PRIVATE, photoPaths: [await uploadSample(a)] });
	for (let index = 0; index < 150; index++) {
		const text = `${SECRET.text} ${index} `.repeat(1 + ((index * 37) % 11) ** 2);
		await a.write({ ...SECRET, ...PRIVATE, text });
		await a.write({ text: 'Shared words '.repeat(1 + (index % 17)) });
	}
	const phone = await newDevice(a, own);
	const before = shown(phone, 'private').map(({ id, text, dayKey }) => ({ id, text, dayKey }));
	await keysToShow(phone.runtime);
	await settle(phone);
	expect((await listed(a)).filter(({ isSealed }) => isSealed)).toEqual([]);
	expect(foundIn(await allThatIsKept(own), TRACES)).toEqual(TRACES);

	await saveCode(phone);
	for (const ms of [60, 700, 900]) {
		once(phone, 'PUT', loseReply);
		await phone.settle(ms);
		expect(queueOf(phone)).toEqual([]);
		await phone.launch();
	}
	await phone.settle(60_000);
	own.advance(60_000);
	await own.jobs.drain();
	expect(foundIn(await allThatIsKept(own), TRACES)).toEqual([]);
	expect(shown(phone, 'private')).toMatchObject(before);
	const [path] = shown(phone, 'private').flatMap(({ photoPaths }) => photoPaths);
	phone.disk.files.clear();
	expect((await photoOn(phone, path!, 'full'))?.toString('latin1')).toContain(JPEG);
});

test('an old entry whose photo cannot be had keeps it, says why, and holds back no other', async () => {
	const { a } = await server.pair();
	const [failing, lost] = [await uploadSample(a), await uploadSample(a)];
	const entries = [
		await a.write({ text: 'First', ...PRIVATE }),
		await a.write({ text: 'Failing', ...PRIVATE, photoPaths: [failing] }),
		await a.write({ text: 'Lost', ...PRIVATE, photoPaths: [lost] }),
		await a.write({ text: 'Last', ...PRIVATE }),
	];
	await server.ctx.photos.remove(lost);
	const phone = await newDevice(a);
	const { photoFiles } = phone.runtime.services;
	const { fetchBytes } = photoFiles;
	const outage = vi
		.spyOn(photoFiles, 'fetchBytes')
		.mockImplementation((url) =>
			url.includes(failing) ? Promise.reject(new Error('500')) : fetchBytes(url),
		);
	const plain = async () => textsOf((await listed(a)).filter((one) => !one.isSealed)).sort();
	await saveCode(phone);
	await phone.settle(60_000);
	expect(await plain()).toEqual(['Failing', 'Lost']);
	expect(selectUnsealable(stateOf(phone))).toEqual({
		id: entries[2]!.id,
		reason: expect.stringContaining('A photo is lost'),
	});

	outage.mockRestore();
	await edit(
		phone,
		shown(phone, 'private').find(({ text }) => text === 'Lost')!,
		{ photos: [] },
	);
	await phone.settle(600_000);
	expect([await plain(), selectUnsealable(stateOf(phone))]).toEqual([[], undefined]);
	expect((await listed(a)).flatMap(({ photoPaths }) => photoPaths)).toHaveLength(1);
});

test('a key that another tab wrote over comes back, but not one that was erased', async () => {
	const phone = await newDevice((await server.pair()).a);
	const { keys, credentials } = phone.runtime.account();
	const { id } = await keys.forSealing();
	phone.disk.secrets?.clear();
	const otherTab = createKeys(phone.runtime.services, credentials);
	const other = await otherTab.forSealing();
	await keys.all();
	expect((await otherTab.all()).map((key) => key.id)).toEqual([other.id, id]);
	await otherTab.erase();
	expect(await keys.all()).toEqual([]);
});

test('a device without the code keeps reading what it could, and cannot save over the seal', async () => {
	const { a } = await server.pair();
	await a.write({ text: 'Old', ...PRIVATE });
	const [phone, tablet] = [await newDevice(a), await newDevice(a)];
	const code = await saveCode(phone);
	await settle(phone, tablet);
	await edit(phone, shown(phone, 'private')[0]!, { text: 'Old\nPhone' });
	await settle(phone, tablet);
	await tablet.launch();
	await settle(tablet);
	expect([privateOn(tablet), lockedOn(tablet).count]).toEqual([['Old'], 1]);

	await edit(tablet, shown(tablet, 'private')[0]!, { text: 'Tablet\nOld' });
	await settle(tablet);
	expect(textsOf(await onServer(a, 'private'))).toEqual(['Old\nPhone']);
	expect(selectRefused(stateOf(tablet))[0]?.resend).toBeUndefined();
	await enter(tablet, code);
	await selectRefused(stateOf(tablet))[0]!.resend!.run(tablet.runtime);
	await settle(tablet, phone);
	expect(privateOn(phone)).toEqual(['Tablet\nOld\nPhone']);
});

test('an edit or a deletion is not held because another device has sealed its entry', async () => {
	const { a } = await server.pair();
	await a.write({ text: 'Edited', ...PRIVATE, photoPaths: [await uploadSample(a)] });
	await a.write({ text: 'Deleted', ...PRIVATE, dayKey: '2020-01-01' });
	const [phone, tablet] = [await deviceOf(server, a), await deviceOf(server, a)];
	tablet.setOnline(false);
	const [edited, deleted] = shown(tablet, 'private');
	await edit(tablet, edited!, { text: 'Edited offline' });
	await deleteEntry(tablet.runtime, deleted!);
	await saveCode(phone);
	await settle(phone);
	tablet.setOnline(true);
	await settle(tablet);
	expect(queueOf(tablet)).toEqual([]);
	expect(await onServer(a, 'private')).toMatchObject([{ text: 'Edited offline', photos: [{}] }]);
});

describe('sharing an old private entry with a photo', () => {
	async function oldEntry() {
		const { a, b } = await server.pair();
		await a.write({ ...PRIVATE, photoPaths: [await uploadSample(a)] });
		const phone = await deviceOf(server, a);
		return { a, b, phone, plain: shown(phone, 'private')[0]! };
	}

	async function seal(phone: TestDevice) {
		await saveCode(phone);
		await settle(phone);
		return shown(phone, 'private')[0]!;
	}

	test('is not held because the entry has just been sealed', async () => {
		const { b, phone, plain } = await oldEntry();
		expect(await seal(phone)).toMatchObject({ isSealed: true });
		await edit(phone, plain, { visibility: 'shared' });
		await settle(phone);
		expect(queueOf(phone)).toEqual([]);
		expect(await onServer(b)).toMatchObject([{ id: plain.id, photos: [{ width: 48 }] }]);
	});

	test('is held if another photo of the same size has taken its place', async () => {
		const { b, phone, plain } = await oldEntry();
		await edit(phone, await seal(phone), { photos: [await pickPhoto(phone)] });
		await settle(phone);
		await edit(phone, plain, { visibility: 'shared' });
		await settle(phone);
		expect(selectRefused(stateOf(phone))).toHaveLength(1);
		expect(await onServer(b)).toEqual([]);
	});

	test('keeps the tap on Shared in an open editor, and says nothing of a merge', async () => {
		const { phone, plain } = await oldEntry();
		const typed = { text: 'Typed since', sharedIn: 'our circle' };
		const draft = { ...draftOfEntry(plain, plain.base, null), ...typed };
		const sealed = await seal(phone);
		const followed = followEntry(draft, sealed);
		expect(followed).toMatchObject({ ...typed, base: sealed.base, photos: sealed.photos });
		expect(followed.wasMerged).toBeUndefined();

		await edit(phone, sealed, { text: 'A new secret' });
		await settle(phone);
		const edited = shown(phone, 'private')[0]!;
		expect(followEntry(draft, edited)).toMatchObject({ sharedIn: null, wasMerged: true });
	});
});

test('locked entries can be deleted offline, but not one that was edited meanwhile', async () => {
	const { a } = await server.pair();
	const [phone, tablet] = [await newDevice(a), await newDevice(a)];
	await write(phone, { text: 'Given up', ...PRIVATE, photos: [await pickPhoto(phone)] });
	await write(phone, { text: 'In use', ...PRIVATE });
	await settle(phone, tablet);
	tablet.setOnline(false);
	await deleteLocked(tablet.runtime, selectLockedEntries(stateOf(tablet)));
	expect(lockedOn(tablet).count).toBe(0);

	const inUse = shown(phone, 'private').find(({ text }) => text === 'In use')!;
	await edit(phone, inUse, { text: 'Still in use' });
	await settle(phone);
	tablet.setOnline(true);
	await settle(tablet, phone);
	expect(privateOn(phone)).toEqual(['Still in use']);
	expect(lockedOn(tablet).count).toBe(1);
	expect(selectRefused(stateOf(tablet))).toHaveLength(1);
});

test('two devices that each made a key offline lose nothing', async () => {
	const { a } = await server.pair();
	const phones = [await newDevice(a), await newDevice(a)];
	const codes = [];
	for (const [index, phone] of phones.entries()) {
		phone.setOnline(false);
		await write(phone, { text: `From ${index}`, ...PRIVATE });
		codes.push(await saveCode(phone));
	}
	phones.forEach((phone) => phone.setOnline(true));
	await settle(...phones);
	for (const [index, phone] of phones.entries()) {
		expect([privateOn(phone), lockedOn(phone).count]).toEqual([[`From ${index}`], 1]);
		await enter(phone, codes[1 - index]!);
		expect(privateOn(phone)).toEqual(['From 0', 'From 1']);
		expect((await keysToShow(phone.runtime)).map(({ code }) => code).sort()).toEqual(
			codes.toSorted(),
		);
	}
});

test('an entry goes private and comes back with all its photos, also after premium', async () => {
	const { a, b } = await server.pair();
	await a.setPremium(true);
	await a.write({ photoPaths: [await uploadSample(a), await uploadSample(a)] });
	await a.setPremium(false);
	const phone = await newDevice(a);
	await edit(phone, shown(phone)[0]!, PRIVATE);
	await settle(phone);
	expect(await onServer(b)).toEqual([]);
	const sealedPath = expect.stringMatching(/\.sealed$/);
	expect(await listed(a)).toMatchObject([{ text: '', photoPaths: [sealedPath, sealedPath] }]);

	phone.disk.files.clear();
	await edit(phone, shown(phone, 'private')[0]!, { visibility: 'shared' });
	await settle(phone);
	const [entry] = await onServer(b);
	expect(entry).toMatchObject({ text: 'Sample entry', photos: [{ width: 48 }, { width: 48 }] });
	expect(entry).not.toHaveProperty('isSealed');
});

test('a sealed photo that moves to a new entry is sealed again for that one', async () => {
	const { a } = await server.pair();
	const [phone, tablet] = [await deviceOf(server, a), await deviceOf(server, a)];
	await write(phone, { ...PRIVATE, photos: [await pickPhoto(phone)] });
	await settle(phone);
	const [old] = shown(phone, 'private');
	await write(phone, { ...PRIVATE, photos: old!.photos });
	await settle(phone);
	await deleteEntry(phone.runtime, old!);
	await settle(phone, tablet);
	const [path] = shown(tablet, 'private').flatMap(({ photoPaths }) => photoPaths);
	expect(await photoOn(tablet, path!, 'full')).toEqual(SAMPLE_JPEG);
});

test('a damaged or swapped ciphertext is one unreadable entry, and is never overwritten', async () => {
	const { a } = await server.pair();
	const phone = await newDevice(a);
	const ids = [];
	for (const text of ['Whole', 'Damaged', 'Swapped'])
		ids.push((await write(phone, { text, ...PRIVATE })).id);
	const code = await saveCode(phone);
	await settle(phone);
	const stored = (id: string) => a.call('getEntry', { params: { id } });
	const [whole, damaged, swapped] = await Promise.all(ids.map(stored));
	const spoilt = [
		[damaged!, damaged!.ciphertext!.slice(0, 80)],
		[swapped!, whole!.ciphertext!],
	] as const;
	for (const [{ id, version }, ciphertext] of spoilt)
		await a.call('putSealedEntry', {
			params: { id },
			body: { ciphertext, baseVersion: version },
		});

	const fresh = await newDevice(a);
	await enter(fresh, code);
	expect(privateOn(fresh)).toEqual(['Whole']);
	expect(lockedOn(fresh)).toMatchObject({ count: 0, damaged: 2 });

	await settle(phone);
	expect(privateOn(phone)).toEqual(['Damaged', 'Swapped', 'Whole']);
	const kept = shown(phone, 'private').find(({ text }) => text === 'Damaged')!;
	await edit(phone, kept, { text: 'Mended' });
	await settle(phone);
	await keepAsPrivate(phone.runtime, selectRefused(stateOf(phone))[0]!);
	await settle(phone, fresh);
	expect(privateOn(fresh)).toEqual(['Mended', 'Whole']);
	for (const [{ id }, ciphertext] of spoilt)
		expect(await stored(id)).toMatchObject({ ciphertext });

	await deleteLocked(fresh.runtime, selectLockedEntries(stateOf(fresh)));
	await settle(fresh, phone);
	expect([privateOn(phone), lockedOn(phone).damaged]).toEqual([['Mended', 'Whole'], 0]);
});

test('a key outlives a revoked session, and goes when its owner signs out', async () => {
	const { a } = await server.pair();
	const phone = await newDevice(a);
	await write(phone, { text: 'Mine', ...PRIVATE });
	await settle(phone);
	for (const { id, isCurrent } of (await a.call('listSessions')).items)
		if (!isCurrent) await a.call('deleteSession', { params: { id } });
	await settle(phone);
	expect(stateOf(phone).session).toMatchObject({ status: 'signed-out', keys: [] });
	await phone.signIn(a.email);
	await settle(phone);
	expect(privateOn(phone)).toEqual(['Mine']);
	await phone.runtime.session.signOut();
	expect(phone.disk.secrets?.size).toBe(0);
});

describe('after the server has gone back in time', () => {
	async function rewindAround(change: () => Promise<unknown>, ...phones: TestDevice[]) {
		server.advance(3_600_000);
		const snapshot = await takeSnapshot(server.ctx);
		server.advance(3_600_000);
		await change();
		await settle(...phones);
		phones.forEach((phone) => phone.setOnline(false));
		server.advance(3_600_000);
		await snapshot.rewind();
	}

	test('two devices put the same sealed entry back once, and neither is held', async () => {
		const { a } = await server.pair();
		const phones = [await deviceOf(server, a), await deviceOf(server, a)];
		await rewindAround(() => write(phones[0]!, { ...SECRET, ...PRIVATE }), ...phones);
		phones.forEach((phone) => phone.setOnline(true));
		await Promise.all(phones.map((phone) => settle(phone)));
		await settle(...phones);
		expect(await onServer(a, 'private')).toMatchObject([{ ...SECRET, isSealed: true }]);
		expect(phones.flatMap(queueOf)).toEqual([]);
	});

	test('a device without the key hides what went private, and puts the rest back with the code', async () => {
		const { a, b } = await server.pair();
		await a.write({ text: 'Was shared' });
		const [lost, tablet] = [await newDevice(a), await newDevice(a)];
		const code = await saveCode(lost);
		await rewindAround(
			async () => {
				await edit(lost, shown(lost)[0]!, PRIVATE);
				await write(lost, { text: 'New', ...PRIVATE });
			},
			lost,
			tablet,
		);
		tablet.setOnline(true);
		await settle(tablet);
		expect(await onServer(b)).toEqual([]);
		await enter(tablet, code);
		await settle(tablet);
		const entries = await onServer(a, 'private');
		expect(textsOf(entries).sort()).toEqual(['New', 'Was shared']);
		expect(entries.map(({ isSealed }) => isSealed)).toEqual([true, true]);
		expect(queueOf(tablet)).toEqual([]);
	});

	test.each([
		['its own path', (path: string) => path],
		['its file’s name', (path: string, userId: string) => `kept:full-${path}-${userId}.jpg`],
	])('a private photo is not put back in a shared entry that names it by %s', async (_, name) => {
		const { a } = await server.pair();
		const phone = await deviceOf(server, a);
		await write(phone, { ...PRIVATE, photos: [await pickPhoto(phone)] });
		await settle(phone);
		const path = name(shown(phone, 'private')[0]!.photoPaths[0]!, a.id);
		const photos = [{ path, width: 48, height: 48 }];
		phone.network = async ({ url }, deliver) => {
			const reply = await deliver();
			for (const { kind, record } of url.endsWith('/sync')
				? (Object(reply.body).items ?? [])
				: [])
				if (kind === 'entry' && record?.circleId) record.photos = photos;
			return reply;
		};
		await rewindAround(() => a.write({ text: 'Bait' }), phone);
		phone.setOnline(true);
		await settle(phone);
		expect(foundIn(await allThatWasSent(phone), [JPEG])).toEqual([]);
	});

	test('a plain entry is not sealed under a key that nobody has saved', async () => {
		const { a } = await server.pair();
		const borrowed = await newDevice(a);
		await rewindAround(() => a.write({ text: 'Plain', ...PRIVATE }), borrowed);
		borrowed.setOnline(true);
		await settle(borrowed);
		expect(textsOf(await listed(a))).toEqual(['Plain']);
	});
});

test('a private photo is not kept under a plain path that the server gives it', async () => {
	const phone = await deviceOf(server, (await server.pair()).a);
	const id = randomUUID();
	phone.network = async ({ url }, deliver) =>
		url.endsWith('/sealed-photos') ? { status: 200, body: { path: `${id}.jpg` } } : deliver();
	await write(phone, { ...PRIVATE, photos: [await pickPhoto(phone)] });
	await phone.settle(60_000);
	expect([...phone.disk.files.keys()].join()).not.toContain(id);
	expect(selectRefused(stateOf(phone))).toMatchObject([{ photos: [{}] }]);
});

test('the API limits a ciphertext, keeps the two kinds of photo apart, and hides it from the partner', async () => {
	const { a, b } = await server.pair();
	const params = { id: randomUUID() };
	const put = (body: object, who = a) => who.outcome('putSealedEntry', { params, body });
	const ciphertext = 'A'.repeat(LIMITS.ciphertext);
	expect(await put({ ciphertext: `${ciphertext}A` })).toBe('400 invalid');
	expect(await put({ ciphertext: 'not base64' })).toBe('400 invalid');
	expect(await put({ ciphertext, photoPaths: [await uploadSample(a)] })).toBe('400 invalid');
	const signals = b.signals.length;
	expect([await put({ ciphertext }), await put({ ciphertext })]).toEqual(['200', '200']);
	expect(await put({ ciphertext: 'AAAA' })).toBe('409 stale');
	expect(await put({ ciphertext: 'AAAA' }, b)).toBe('404 not_found');
	expect(b.signals).toHaveLength(signals);
	const [{ version: baseVersion } = { version: 0 }] = await listed(a);
	const body = { text: 'Over it', ...PRIVATE, dayKey: '2027-03-10', baseVersion };
	expect(await a.outcome('putEntry', { params, body })).toBe('409 conflict');
});

test('a crossed edit of an old entry keeps its photo, also when it is settled before the next sync', async () => {
	const { a } = await server.pair();
	const body = { ...PRIVATE, text: 'First', photoPaths: [await uploadSample(a)] };
	const { id, version } = await a.write(body);
	const phone = await deviceOf(server, a);
	const { network } = phone;
	phone.network = (request, deliver) =>
		request.url.includes('/sync') ? Promise.reject(new Error('Lost')) : deliver();
	await a.write({ ...body, text: 'First\nElsewhere', baseVersion: version }, id);
	await edit(phone, shown(phone, 'private')[0]!, { text: 'Here\nFirst' });

	for (const isLast of [false, true]) {
		await phone.settle(120_000);
		await selectRefused(stateOf(phone))[0]!.resend!.run(phone.runtime);
		if (!isLast) phone.network = network;
	}
	await settle(phone);

	const [entry] = await onServer(a, 'private');
	expect(entry?.text).toBe('Here\nFirst\nElsewhere');
	expect(entry?.photos).toHaveLength(1);
});
