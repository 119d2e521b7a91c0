import { randomBytes } from 'node:crypto';

import { LIMITS } from '@journal/core';
import { keyFromCode, keyFromSecret, seal, sealEntry, unseal } from '@journal/core/sealing';
import { expect, test } from 'vitest';

import { answers, KNOWN_ANSWERS } from '../device/known-answers';
import vectors from '../fixtures/sealing-vectors.json';

const { code, id, content } = vectors.entry;
const key = keyFromCode(code)!;

test('the cipher and the format give the known answers', () => {
	expect(answers()).toEqual(KNOWN_ANSWERS);
});

test('a code is read in any case and spacing, and with look-alike characters', () => {
	const typed = [
		code.toLowerCase(),
		` ${code.replaceAll('-', ' ')}\n`,
		code.replaceAll('-', '–').replaceAll('0', 'o').replaceAll('1', 'l'),
		code.replaceAll('-', '').replaceAll('1', 'I').replaceAll('4', '４'),
	];
	for (const one of typed) expect(keyFromCode(one)?.id, one).toBe(key.id);
});

test('every wrong character, and every swap of two neighbours, is caught', () => {
	const right = code.replaceAll('-', '');
	const mistakes = [...right].flatMap((_, at) => [
		...[...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'].map(
			(other) => right.slice(0, at) + other + right.slice(at + 1),
		),
		right.slice(0, at) + right.charAt(at + 1) + right.charAt(at) + right.slice(at + 2),
		right.slice(0, at) + right.slice(at + 1),
	]);
	expect(new Set(mistakes.filter(keyFromCode))).toEqual(new Set([right]));
});

test('sealed bytes open only whole, with their key, and as their subject', () => {
	const plain = Uint8Array.of(1, 2, 3);
	const sealed = seal(key, randomBytes(24), 'full one', plain);
	const other = keyFromSecret(randomBytes(16));
	expect(unseal([other, key], 'full one', sealed)).toEqual(plain);
	expect(unseal([other], 'full one', sealed)).toBeUndefined();
	for (const subject of ['full two', 'thumb one'])
		expect(unseal([key], subject, sealed)).toBeUndefined();
	for (const at of sealed.keys()) {
		expect(unseal([key], 'full one', sealed.with(at, sealed[at]! ^ 1))).toBeUndefined();
		expect(unseal([key], 'full one', sealed.subarray(0, at))).toBeUndefined();
	}
});

test('the longest entry fits the server’s limit', () => {
	const longest = {
		...content,
		text: '\u0001'.repeat(LIMITS.entryText),
		place: { lat: -1 / 3, lng: -1 / 3, label: '\u0001'.repeat(LIMITS.placeLabel) },
		photos: Array(LIMITS.premiumPhotos).fill({
			path: `${id}.sealed`,
			width: 2048,
			height: 2048,
		}),
	};
	expect(sealEntry(key, randomBytes(24), id, longest).length).toBeLessThan(82_000);
});
