import { createECDH, ECDH } from 'node:crypto';

import { isPushEndpoint, routeOf, type BrowserPush } from '@journal/core';
import { encrypt, getVapidHeaders } from 'web-push';
import { z } from 'zod';

import type { Signer } from '../../db/signer';
import { HOUR_MS } from '../../time';
import { ServiceError } from '../service-error';
import { timeoutSetting } from '../service-settings';

import { PUSH_LIFE_SECONDS, restingAfterOutage, waitAskedBy, type PushSender } from './sender';

const CURVE = 'prime256v1';
const ENCODING = 'aes128gcm';
// A signature is good for 12 hours, and Apple wants a new one at most once an hour.
const SIGNATURE_LIFE_MS = 6 * HOUR_MS;

/** Push services want a contact address, and Apple refuses one that is not on a public domain. */
function contactIn(mailFrom = ''): string {
	const [address = ''] = /[\w.+-]+@[a-z\d.-]+\.[a-z]{2,}/i.exec(mailFrom) ?? [];
	const isPublic = address && !/\.(arpa|home|internal|invalid|lan|local\w*|test)$/i.test(address);
	return `mailto:${isPublic ? address : 'journal@example.com'}`;
}

export const webPushSettings = z.object({
	MAIL_FROM: z.string().optional(),
	VENDOR_TIMEOUT_MS: timeoutSetting,
});

type Settings = z.infer<typeof webPushSettings>;

interface KeyPair {
	readonly publicKey: string;
	readonly privateKey: string;
}

/** Derived from the server's own secret, so every process and every backup has the same pair. */
export function pushKeysFrom(sign: Signer): KeyPair {
	const privateKey = sign('web-push');
	const curve = createECDH(CURVE);
	curve.setPrivateKey(privateKey, 'base64url');
	return { privateKey, publicKey: curve.getPublicKey('base64url') };
}

/** Whether a browser's `p256dh` is a point that a message can be encrypted to. */
export function isBrowserKey(key: string): boolean {
	try {
		ECDH.convertKey(key, CURVE, 'base64url');
		return true;
	} catch {
		return false;
	}
}

function senderTo(origin: string, pair: KeyPair, settings: Settings): PushSender {
	const contact = contactIn(settings.MAIL_FROM);
	let signature: { header: string; madeAt: number } | undefined;

	function authorization(now: Date): string {
		if (!signature || Math.abs(now.getTime() - signature.madeAt) >= SIGNATURE_LIFE_MS) {
			const made = getVapidHeaders(
				origin,
				contact,
				pair.publicKey,
				pair.privateKey,
				ENCODING,
			);
			signature = { header: made.Authorization, madeAt: now.getTime() };
		}
		return signature.header;
	}

	return async ({ token, keys, text, notice, collapseId, lifeSeconds }, now) => {
		if (!keys) return 'dead';
		const push: BrowserPush = { text, tag: collapseId, tapped: notice, route: routeOf(notice) };
		const { cipherText } = encrypt(keys.p256dh, keys.auth, JSON.stringify(push), ENCODING);
		const response = await fetch(token, {
			method: 'POST',
			redirect: 'manual',
			signal: AbortSignal.timeout(settings.VENDOR_TIMEOUT_MS),
			headers: {
				authorization: authorization(now),
				'content-encoding': ENCODING,
				'content-type': 'application/octet-stream',
				ttl: String(lifeSeconds ?? PUSH_LIFE_SECONDS),
				// Anything less waits until a dozing Android phone wakes.
				urgency: 'high',
			},
			body: new Uint8Array(cipherText),
		});
		await response.body?.cancel();

		const { ok, status } = response;
		if (ok) return 'sent';
		if (status === 404 || status === 410) return 'dead';
		const reason = `Web Push ${status}`;
		if (status === 429 || status >= 500) throw new ServiceError(reason, waitAskedBy(response));
		return { refused: reason };
	};
}

/** Each browser's push service has its own signature, and its outage holds up no other. */
export function webPushSender(pair: KeyPair, settings: Settings): PushSender {
	const senders = new Map<string, PushSender>();
	return async (push, now) => {
		if (!isPushEndpoint(push.token)) return 'dead';
		const { origin } = new URL(push.token);
		const send = senders.get(origin) ?? restingAfterOutage(senderTo(origin, pair, settings));
		senders.set(origin, send);
		return send(push, now);
	};
}
