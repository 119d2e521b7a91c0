import { duringSystemDialog } from '@/services/app-presence';

import type { LockRepair } from './device-lock';

// The lock is a passkey that only this page uses: a browser asks for the face, fingerprint or PIN
// in no other way. It guards the screen, as a phone's lock does, so the server has no part in it.
const CREDENTIAL = 'journal.lock';
const WAIVER_MS = 5 * 60_000;
const [ES256, RS256] = [-7, -257];
const FLAGS_AT = 32;
const USER_VERIFIED = 0b100;

let waivedAt = -Infinity;

const challenge = (): BufferSource => crypto.getRandomValues(new Uint8Array(32));

function isVerified(authenticatorData: ArrayBuffer): boolean {
	return (new DataView(authenticatorData).getUint8(FLAGS_AT) & USER_VERIFIED) !== 0;
}

async function hasLock(): Promise<boolean> {
	// WebAuthn needs https, and a name rather than an IP address.
	if (!('PublicKeyCredential' in window) || /^([\d.]+|\[.*])$/.test(location.hostname))
		return false;
	return PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();
}

/** Making the passkey asks for the device's lock too, so it counts as passing. */
async function makeCredential(): Promise<boolean> {
	const name = 'Couples Journal lock';
	const made = await navigator.credentials.create({
		publicKey: {
			challenge: challenge(),
			rp: { name: 'Couples Journal' },
			// Not one id for all: a synced keychain would replace the passkey of another device.
			user: { id: challenge(), name, displayName: name },
			pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
			authenticatorSelection: {
				authenticatorAttachment: 'platform',
				residentKey: 'discouraged',
				userVerification: 'required',
			},
		},
	});
	if (!(made instanceof PublicKeyCredential)) return false;
	if (!(made.response instanceof AuthenticatorAttestationResponse)) return false;
	localStorage.setItem(CREDENTIAL, new Uint8Array(made.rawId).join());
	return isVerified(made.response.getAuthenticatorData());
}

async function askCredential(storedId: string): Promise<boolean> {
	const id = Uint8Array.from(storedId.split(','), Number);
	const given = await navigator.credentials.get({
		publicKey: {
			challenge: challenge(),
			allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
			userVerification: 'required',
		},
	});
	return (
		given instanceof PublicKeyCredential &&
		given.response instanceof AuthenticatorAssertionResponse &&
		isVerified(given.response.authenticatorData)
	);
}

/** Asks for the face, fingerprint or PIN. A device that has none lets its holder in. */
export async function passDeviceLock(_promptMessage: string): Promise<boolean> {
	const sinceWaived = Date.now() - waivedAt;
	if ((sinceWaived >= 0 && sinceWaived < WAIVER_MS) || !(await hasLock())) return true;
	const id = localStorage.getItem(CREDENTIAL);
	// A browser reports a cancelled prompt and a lost passkey with the same error.
	return duringSystemDialog(() => (id ? askCredential(id) : makeCredential())).catch(() => false);
}

export const lockRepair: LockRepair | null = {
	forgetCredential: () => localStorage.removeItem(CREDENTIAL),
	waive: () => void (waivedAt = Date.now()),
};
