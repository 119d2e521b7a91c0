import { readFileSync, writeFileSync } from 'node:fs';

import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { cipher } from '@/services/cipher';
import { selectRefused } from '@/store/review/refused';

import { scratchServer } from '../../../server/src/test/operations/scratch';
import { copyOf, diskText, queueOf, shown, textsOf, write } from '../device/paired-devices';
import { makeSampleStore } from '../device/sample-store';
import { createTestDevice } from '../device/test-device';
import fixture from '../fixtures/device-format-1.json';

// The phone's cipher, with expo-crypto's own WebCrypto module in place of the native one.
vi.mock('expo', () => ({
	NativeModule: class {},
	registerWebModule: (Module: new () => object) => new Module(),
}));
vi.mock('expo-modules-core', () => ({ CodedError: Error }));
vi.mock('expo-crypto', () => import('expo-crypto/src/aes/index.ts'));
vi.mock(
	'expo-crypto/src/aes/ExpoCryptoAES.ts',
	() => import('expo-crypto/src/aes/ExpoCryptoAES.web.ts'),
);
vi.mock('@/services/secret', () => ({
	secretNamed: () => ({ read: async () => fixture.sampleKey }),
}));

async function open(
	records: Record<string, string>,
	isSealed: boolean,
	from = { ...fixture, secrets: {} },
) {
	const files = Object.entries(from.files).map(
		([name, bytes]) => [name, Buffer.from(bytes, 'base64')] as const,
	);
	const disk = {
		records: new Map(Object.entries(records)),
		files: new Map(files),
		watchers: new Set<() => void>(),
		token: from.token,
		secrets: new Map<string, string>(Object.entries(from.secrets)),
	};
	const offline = { http: () => Promise.reject(new Error('Offline')) };
	const phone = createTestDevice(offline, { disk, services: isSealed ? { cipher } : {} });
	await phone.launch();
	return phone;
}

test.each([
	['a browser', fixture.records, false],
	['a phone', fixture.sealedRecords, true],
])('what %s stored in format 1 opens', async (_device, records, isSealed) => {
	const phone = await open(records, isSealed);
	const { store, account } = phone.runtime;
	expect(textsOf(shown(phone))).toEqual(['Sample: queued, блины 🥞']);
	expect(store.getState().session).toMatchObject({
		me: { user: { displayName: 'Alex' } },
		appearance: 'dark',
		preferences: { 'writes-privately': true },
		unreadableCount: 0,
	});
	expect(queueOf(phone).map(({ kind, status }) => `${kind} ${status}`)).toEqual([
		'entry.put refused',
		'entry.put pending',
		'entry.delete pending',
		'mood.put pending',
		'answer.put pending',
	]);
	expect(shown(phone)[0]?.photoPaths).toEqual([`kept:${Object.keys(fixture.files)[0]}`]);
	expect(selectRefused(store.getState())).toMatchObject([{ text: 'Sample: refused as stale' }]);
	expect(account().drafts.get('sample', z.unknown())).toEqual({ text: 'Sample: a draft' });
});

const FORMAT_2 = new URL('../fixtures/device-format-2.json', import.meta.url).pathname;

test.runIf(process.env.SAVE_FIXTURE)('saves the fixture of the latest format', async () => {
	const store = await makeSampleStore(await scratchServer(), cipher);
	writeFileSync(FORMAT_2, `${JSON.stringify(store, null, '\t')}\n`);
	expect(store.copied.length).toBeGreaterThan(20);
});

test.each([
	['a browser', 'records', false],
	['a phone', 'sealedRecords', true],
])('what %s stored in format 2 opens', async (_device, field, isSealed) => {
	const stored = JSON.parse(readFileSync(FORMAT_2, 'utf8'));
	const phone = await open(stored[field], isSealed, stored);
	await phone.settle();
	await phone.runtime.account().sync();
	const state = phone.runtime.store.getState();
	expect(state.copy.isWhole).toBe(true);
	expect(state.session.unreadableCount).toBe(0);
	expect([...copyOf(phone).keys()].sort()).toEqual(stored.copied);
	expect(textsOf(shown(phone))).toContain('Sample: only on this device');
	expect(shown(phone).filter(({ isPending }) => isPending)).toMatchObject([
		{ text: 'Sample: queued, блины 🥞', photoPaths: [`kept:${Object.keys(stored.files)[0]}`] },
	]);
	expect(textsOf(shown(phone, 'private'))).toContain('Sample: sealed');
	expect(selectRefused(state)).toMatchObject([{ text: 'Sample: refused' }]);
	const draft = phone.runtime.account().drafts.get('sample', z.unknown());
	expect(draft).toEqual({ text: 'Sample: a draft' });
});

test('a phone stores no word in the clear, and reads back what it sealed', async () => {
	const phone = await open(fixture.sealedRecords, true);
	await write(phone, { text: 'A secret 🤫', visibility: 'private' });
	expect(diskText(phone)).not.toMatch(/secret|Sample/);
	await phone.launch();
	expect(textsOf(shown(phone, 'private'))).toContain('A secret 🤫');
});

test('a sealed write that was tampered with is reported and left alone', async () => {
	const key = Object.keys(fixture.sealedRecords).find((name) => name.includes('/outbox/'))!;
	const damaged = `AAAA${(fixture.sealedRecords as Record<string, string>)[key]}`;
	const phone = await open({ ...fixture.sealedRecords, [key]: damaged }, true);
	expect(phone.runtime.store.getState().session.unreadableCount).toBe(1);
	expect(phone.disk.records.get(key)).toBe(damaged);
});
