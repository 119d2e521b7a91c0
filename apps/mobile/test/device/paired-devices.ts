import { createHash, randomUUID } from 'node:crypto';

import {
	newestEntryFirst,
	type CoupleEvent,
	type Entry,
	type PhotoFile,
	type Visibility,
} from '@journal/core';
import { keyFromSecret } from '@journal/core/sealing';

import { keysNameOf } from '@/store/engine/keys';
import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import { editable } from '@/store/engine/outbox/write-kind';
import {
	selectPrivateEntries,
	selectSharedEntries,
	type EntryView,
} from '@/store/entries/entry-selectors';
import { saveEntry, type EntryInput } from '@/store/entries/save-entry';
import { selectRefused, type Refused } from '@/store/review/refused';
import type { RootState } from '@/store/store';

import type { Client } from '../../../server/src/test/client';
import { readRecords } from '../../../server/src/test/read-records';
import { samplePicture } from '../../../server/src/test/sample-photo';
import type { Person, TestServer } from '../../../server/src/test/test-server';

import { noteKeys, opened } from './sealed';
import { backendOf } from './server-backend';
import {
	createTestDevice,
	TEST_SERVER,
	type TestDevice,
	type TestDeviceOptions,
} from './test-device';

export const SAMPLE_JPEG = await samplePicture(48, 48).jpeg().toBuffer();

/**
 * A device on which `person` has signed in and synced. Unless it `isNew`, it has the same key as
 * their other devices, with a code that is not saved, so it leaves plain entries as they are.
 */
export async function deviceOf(
	server: TestServer,
	person: Pick<Person, 'id' | 'email'>,
	options?: TestDeviceOptions & { readonly isNew?: boolean },
): Promise<TestDevice> {
	const device = createTestDevice(backendOf(server), options);
	if (!options?.isNew) {
		const { code } = keyFromSecret(createHash('md5').update(person.email).digest());
		const name = keysNameOf({ server: TEST_SERVER, userId: person.id });
		device.disk.secrets?.set(name, noteKeys(code));
	}
	await device.launch();
	await device.signIn(person.email);
	await device.settle();
	return device;
}

/** A new couple, with a device on which `a` has signed in. */
export async function pairWithPhone(server: TestServer) {
	const couple = await server.pair();
	return { ...couple, phone: await deviceOf(server, couple.a) };
}

export const stateOf = (device: TestDevice): RootState => device.runtime.store.getState();
export const sessionOf = (device: TestDevice): RootState['session'] => stateOf(device).session;
export const refusedOf = (device: TestDevice): Refused[] => selectRefused(stateOf(device));

/** Goes online, and gives what the server then refused. */
export async function reconnect(device: TestDevice, ms = 5000): Promise<Refused[]> {
	device.setOnline(true);
	await device.settle(ms);
	return refusedOf(device);
}

export async function write(
	device: TestDevice,
	fields: Partial<EntryInput> = {},
	how?: EnqueueOptions,
): Promise<{ id: string; writeId: string }> {
	const entry: EntryInput = {
		id: randomUUID(),
		text: 'Sample entry',
		visibility: 'shared',
		dayKey: '2027-03-10',
		photos: [],
		...fields,
	};
	return { id: entry.id, writeId: await saveEntry(device.runtime, entry, how) };
}

export function samplePlan(id: string, circleId: string): CoupleEvent {
	const now = '2027-03-10T12:00:00.000Z';
	return {
		id,
		circleId,
		kind: 'date_plan',
		title: 'Sample plan',
		notes: '',
		date: '2027-04-01',
		time: null,
		timeZone: null,
		recursYearly: false,
		isStart: false,
		organiserId: null,
		organiserChangedBy: null,
		spin: null,
		createdBy: '',
		createdAt: now,
		updatedAt: now,
		version: 0,
	};
}

/** Uploads a plain photo through the API, and gives its path. */
export async function uploadSample(person: Person): Promise<string> {
	return (await person.upload(SAMPLE_JPEG)).json().path;
}

export function pickPhoto(device: TestDevice, bytes: Uint8Array = SAMPLE_JPEG): Promise<PhotoFile> {
	device.gallery.set('file:///cache/picked.jpg', bytes);
	return device.runtime
		.account()
		.photos.keep({ uri: 'file:///cache/picked.jpg', width: 48, height: 48 });
}

/** The entries that the device's lists show now. */
export function shown(device: TestDevice, visibility: Visibility = 'shared'): EntryView[] {
	const state = device.runtime.store.getState();
	const select = visibility === 'private' ? selectPrivateEntries : selectSharedEntries;
	return select(state).map(editable).sort(newestEntryFirst);
}

/** Sealed entries are opened. */
export async function onServer(
	person: Person,
	visibility: Visibility = 'shared',
): Promise<Entry[]> {
	return (await person.call('listEntries', { query: { visibility, limit: 100 } })).items.map(
		opened,
	);
}

export const queueOf = (device: TestDevice): readonly StoredWrite[] =>
	device.runtime.store.getState().outbox.writes;

export const textsOf = (entries: readonly Pick<Entry, 'text'>[]): string[] =>
	entries.map(({ text }) => text);

export const diskText = (device: TestDevice): string => JSON.stringify([...device.disk.records]);

/** The device's tables, in the form of the server tests' `readRecords`. */
export function copyOf(device: TestDevice): Map<string, unknown> {
	const { tables } = device.runtime.store.getState().copy;
	return new Map(
		Object.entries(tables).flatMap(([kind, table]) =>
			[...table].map(([id, record]) => [`${kind} ${id}`, record] as const),
		),
	);
}

/** What `copyOf` should give, read through the other routes and opened. */
export async function recordsOnServer(client: Client): Promise<Map<string, unknown>> {
	const records = await readRecords(client);
	for (const [key, record] of records)
		if (key.startsWith('entry ')) records.set(key, opened(record as Entry));
	return records;
}
