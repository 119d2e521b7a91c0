import { randomUUID } from 'node:crypto';

import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import type { EntryView } from '@/store/entries/entry-selectors';

import { furnishCircle, markOf } from '../../../server/src/test/furnished-circle';
import { samplePicture } from '../../../server/src/test/sample-photo';
import type { Person } from '../../../server/src/test/test-server';
import { useServer } from '../../../server/src/test/use-server';
import { exportOf } from '../device/export-of';
import { importOf, previewOf } from '../device/import-of';
import { deviceOf, onServer, pickPhoto, shown, textsOf, write } from '../device/paired-devices';
import type { TestDevice } from '../device/test-device';

const server = await useServer();

const servedExport = async (person: Person): Promise<Buffer> =>
	(await person.send('exportMe')).rawPayload;

/** A photo by its size and the colour of its middle, since the server encodes it anew. */
async function lookOf(device: TestDevice, path: string): Promise<unknown> {
	const image = sharp((await device.runtime.account().photos.fetchFull(path))!);
	const { width, height } = await image.metadata();
	return { width, height, colour: (await image.stats()).dominant };
}

async function journalOf(device: TestDevice, authorId: string): Promise<unknown[]> {
	const entries = [...shown(device), ...shown(device, 'private')];
	const described = async (entry: EntryView): Promise<unknown> => {
		const { text, visibility, dayKey, createdAt, mood, place, photoPaths } = entry;
		const photos = await Promise.all(photoPaths.map((path) => lookOf(device, path)));
		return { text, visibility, dayKey, createdAt, mood, place, photos };
	};
	return Promise.all(entries.filter((one) => one.authorId === authorId).map(described));
}

async function premiumCouple() {
	const couple = await server.pair();
	await couple.a.setPremium(true);
	return { ...couple, phone: await deviceOf(server, couple.a) };
}

test.each(['app', 'server'])(
	'the %s’s export gives a fresh account the same entries, days and photos',
	async (maker) => {
		const { a, b, phone } = await premiumCouple();
		const photo = async (width: number) => ({
			...(await pickPhoto(phone, await samplePicture(width, 60).jpeg().toBuffer())),
			width,
			height: 60,
		});
		const place = { lat: 38.7, lng: -9.1, label: 'Sample Street' };
		await write(phone, {
			text: '# Not *markup*\\.\n\n  שלום 😀 ',
			dayKey: '1999-12-31',
			mood: 3,
		});
		await write(phone, {
			text: 'Two photos',
			place,
			photos: [await photo(90), await photo(70)],
		});
		await write(phone, {
			text: 'Mine',
			visibility: 'private',
			place,
			photos: [await photo(80)],
		});
		await b.write({ text: 'The partner’s' });
		await phone.settle();
		const zip = maker === 'app' ? (await exportOf(phone)).zip : await servedExport(a);
		const keys = maker === 'app' ? [] : await phone.runtime.account().keys.all();

		const next = await premiumCouple();
		const { leftOut } = await previewOf(next.phone, zip);
		expect(leftOut.locked?.count).toBe(maker === 'app' ? undefined : 1);
		expect(leftOut.partner.count).toBe(1);
		await importOf(next.phone, zip, next.circleId, keys);

		const again = await journalOf(await deviceOf(server, next.a), next.a.id);
		expect(again).toHaveLength(3);
		expect(again).toEqual(await journalOf(phone, a.id));
		expect(await previewOf(phone, zip)).toMatchObject({ candidates: [], alreadyCount: 3 });
	},
);

test('a new partner meets no word of a former one, nor anything that was private', async () => {
	const { a, b } = await furnishCircle(server);
	const zip = await servedExport(a);
	await a.call('leaveCircle');
	const { b: next, circleId } = await server.pair(a, await server.signIn());
	const phone = await deviceOf(server, a);
	const { run } = await importOf(phone, zip, circleId);

	const [mine, theirs] = [markOf(a, 'seen'), markOf(b, 'seen')];
	const seen = await onServer(next);
	expect(seen).toHaveLength(6);
	expect(JSON.stringify(seen)).not.toMatch(
		new RegExp(`${theirs}|sealed[0-9a-f]|private[0-9a-f]`),
	);
	const kept = textsOf(await onServer(a, 'private'));
	const both = `${mine} wrote:\n“${mine}”\n\n${theirs} wrote:\n“${theirs}”`;
	expect(kept.filter((text) => text.endsWith(both))).toHaveLength(4);
	// What was never revealed brings only one's own side, and the private entry was there already.
	expect(kept.filter((text) => text.includes(markOf(a, 'sealed')))).toHaveLength(2);
	expect(kept).toHaveLength(7);
	expect(kept.join()).not.toContain(markOf(b, 'sealed'));
	expect(run.leftOut.section.named.map(({ name }) => name)).toEqual(
		expect.arrayContaining(['Replies', 'Moods']),
	);
});

test('from a partner’s export, nothing of theirs comes in as one’s own', async () => {
	const { a, b } = await furnishCircle(server);
	const zip = await servedExport(b);
	await a.call('leaveCircle');
	const { candidates } = await previewOf(await deviceOf(server, a), zip);
	const entries = candidates.filter(({ isPrivate }) => !isPrivate);
	expect(entries).toHaveLength(6);
	expect(textsOf(entries).join()).not.toContain(markOf(b, 'seen'));
	expect(textsOf(candidates).join()).not.toMatch(/(sealed|private)[0-9a-f]{32}/);
});

test('an export of 0.1.0 is read, and each part of a long reveal names its speaker', async () => {
	const [alex, sam, at] = [randomUUID(), randomUUID(), '2026-01-06T02:00:00.000Z'];
	const user = { id: alex, displayName: 'Alex', email: 'a@example.test', timeZone: 'US/Hawaii' };
	const question = {
		id: randomUUID(),
		circleId: randomUUID(),
		stage: 'done',
		isFrozen: true,
		ownVersion: 1,
		notes: { [sam]: { text: 'A note', notedAt: at } },
		nudges: {},
		createdAt: at,
		revealedAt: at,
		kind: 'question',
		promptId: null,
		text: 'Why?',
		askedBy: sam,
		state: 'revealed',
		answers: {
			[sam]: { text: 'word '.repeat(2000), answeredAt: at },
			[alex]: { text: 'Because', answeredAt: at },
		},
	};
	const file = (value: unknown): Uint8Array => strToU8(JSON.stringify(value));
	const zip = zipSync({
		'account.json': file({ user, circle: null, pastCircles: [] }),
		'just-for-me.json': file([]),
		'questions.json': file([question]),
	});
	const { candidates, leftOut } = await previewOf(
		await deviceOf(server, await server.signIn()),
		zip,
	);
	expect(candidates.map(({ text, dayKey }) => [dayKey, text.split('“')[0]]).reverse()).toEqual([
		['2026-01-05', 'Why?\n\nAlex wrote:\n'],
		['2026-01-05', 'Why?\n\nFormer partner wrote:\n'],
		['2026-01-05', 'Why?\n\nFormer partner wrote:\n'],
	]);
	expect(textsOf(candidates).join().match(/word/g)).toHaveLength(2000);
	expect(leftOut.section.named).toEqual([{ name: 'Replies' }]);
});
