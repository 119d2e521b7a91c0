import { keyFromCode, sealEntry } from '@journal/core/sealing';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import vectors from '../fixtures/sealing-vectors.json';

const { cipher, entry } = vectors;

export const KNOWN_ANSWERS = [cipher.sealed, entry.keyId, entry.ciphertext];

/** What this runtime makes of the vectors' inputs. */
export function answers(): string[] {
	const nonce = hexToBytes(cipher.nonce);
	const standard = xchacha20poly1305(
		hexToBytes(cipher.key),
		nonce,
		hexToBytes(cipher.associated),
	);
	const key = keyFromCode(entry.code)!;
	return [
		bytesToHex(standard.encrypt(utf8ToBytes(cipher.plain))),
		key.id,
		sealEntry(key, nonce, entry.id, entry.content),
	];
}
