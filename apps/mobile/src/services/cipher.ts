import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

import type { Cipher } from './device-services';
import { secretNamed } from './secret';

const storedKey = secretNamed('journal.key');
let loading: Promise<AESEncryptionKey> | undefined;

async function loadKey(): Promise<AESEncryptionKey> {
	const hex = await storedKey.read();
	if (hex !== null) return AESEncryptionKey.import(hex, 'hex');
	const key = await AESEncryptionKey.generate();
	await storedKey.write(await key.encoded('hex'));
	return key;
}

function deviceKey(): Promise<AESEncryptionKey> {
	loading ??= loadKey().catch((error: unknown) => {
		loading = undefined;
		throw error;
	});
	return loading;
}

// Android's fromCombined takes bytes only, whatever its types say.
function bytesOf(base64: string): Uint8Array {
	const binary = atob(base64);
	const bytes = new Uint8Array(binary.length);
	for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
	return bytes;
}

/** AES-256-GCM over JSON. Sealed, it is base64 of the 12-byte nonce, the ciphertext and the 16-byte tag. */
export const cipher: Cipher = {
	async seal(text) {
		const sealed = await aesEncryptAsync(new TextEncoder().encode(text), await deviceKey());
		return sealed.combined('base64');
	},
	async open(text) {
		const sealed = AESSealedData.fromCombined(bytesOf(text));
		const bytes = await aesDecryptAsync(sealed, await deviceKey());
		// Android hands back its whole output buffer, which may be longer than the text.
		const padding = bytes.indexOf(0);
		return new TextDecoder().decode(padding < 0 ? bytes : bytes.subarray(0, padding));
	},
};
