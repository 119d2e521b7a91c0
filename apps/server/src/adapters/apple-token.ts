import type { KeyObject } from 'node:crypto';

import type { SignOptions } from 'jsonwebtoken';

/** The signed token by which APNs and the App Store's API know this server. */
export async function signAppleToken(
	key: { readonly id: string; readonly secret: KeyObject },
	now: Date,
	options: SignOptions,
	claims: object = {},
): Promise<string> {
	const { default: jwt } = await import('jsonwebtoken');
	return jwt.sign({ ...claims, iat: Math.floor(now.getTime() / 1000) }, key.secret, {
		...options,
		algorithm: 'ES256',
		keyid: key.id,
	});
}
