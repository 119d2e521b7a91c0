// The whole of the cryptography of Just for me. docs/developing/formats.md describes the format.
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

export const SECRET_BYTES = 16;
export const NONCE_BYTES = 24;
export const CODE_LENGTH = 32;
const CHECKSUM_BYTES = 4;
const FORMAT = 1;
const ID_BYTES = 8;
const KEY_BYTES = 32;
/** The format and the key's id. */
export const HEADER_BYTES = 1 + ID_BYTES;

export interface Key {
	/** Every ciphertext names its key by this. It tells nothing of the key. */
	readonly id: string;
	/** The recovery code, in groups of four. */
	readonly code: string;
	readonly bytes: Uint8Array;
}

export function keyFromSecret(secret: Uint8Array): Key {
	const derive = (purpose: string, length: number): Uint8Array =>
		hkdf(sha256, secret, undefined, utf8ToBytes(`couples-journal ${purpose}`), length);
	const checksum = sha256(secret).subarray(0, CHECKSUM_BYTES);
	const code = base32crockford.encode(concatBytes(secret, checksum));
	return {
		id: bytesToHex(derive('key id', ID_BYTES)),
		code: code.replace(/.{4}(?=.)/g, '$&-'),
		bytes: derive('key', KEY_BYTES),
	};
}

/** A code as typed, without its spaces and dashes, and with look-alike letters read as digits. */
export function tidyRecoveryCode(typed: string): string {
	const characters = typed
		.normalize('NFKC')
		.toUpperCase()
		.replace(/[^0-9A-Z]/g, '');
	return characters.replace(/O/g, '0').replace(/[IL]/g, '1').replace(/U/g, 'V');
}

/** Undefined if a character is missing or wrong. */
export function keyFromCode(typed: string): Key | undefined {
	const code = tidyRecoveryCode(typed);
	if (code.length !== CODE_LENGTH) return undefined;
	const key = keyFromSecret(base32crockford.decode(code).subarray(0, SECRET_BYTES));
	return tidyRecoveryCode(key.code) === code ? key : undefined;
}

function cipherOf(key: Key, header: Uint8Array, nonce: Uint8Array, subject: string) {
	return xchacha20poly1305(key.bytes, nonce, concatBytes(header, utf8ToBytes(subject)));
}

/** `subject` says what the bytes are and whose: they open as nothing else. `nonce` is random. */
export function seal(key: Key, nonce: Uint8Array, subject: string, plain: Uint8Array): Uint8Array {
	const header = concatBytes(Uint8Array.of(FORMAT), hexToBytes(key.id));
	return concatBytes(header, nonce, cipherOf(key, header, nonce, subject).encrypt(plain));
}

/** Undefined for bytes of another format. */
export function keyIdOf(sealed: Uint8Array): string | undefined {
	return sealed[0] === FORMAT ? bytesToHex(sealed.subarray(1, HEADER_BYTES)) : undefined;
}

/** Undefined if its key is not among these, or it was changed, or it belongs to another subject. */
export function unseal(
	keys: readonly Key[],
	subject: string,
	sealed: Uint8Array,
): Uint8Array | undefined {
	const key = keys.find(({ id }) => id === keyIdOf(sealed));
	const header = sealed.subarray(0, HEADER_BYTES);
	const nonce = sealed.subarray(HEADER_BYTES, HEADER_BYTES + NONCE_BYTES);
	const body = sealed.subarray(HEADER_BYTES + NONCE_BYTES);
	try {
		return key && cipherOf(key, header, nonce, subject).decrypt(body);
	} catch {
		return undefined;
	}
}
