import { createHmac, createSecretKey, randomBytes, timingSafeEqual } from 'node:crypto';

import type { Db } from './tables';

/** A keyed hash of the parts, as base64url. The first part names the purpose. */
export type Signer = (purpose: string, ...parts: string[]) => string;

/** The key is made on first run and kept in the database, so every process and backup has it. */
export async function loadSigner(db: Db): Promise<Signer> {
	await db
		.insertInto('secrets')
		.values({ name: 'signing', value: randomBytes(32).toString('base64url') })
		.onConflict((conflict) => conflict.doNothing())
		.execute();
	const { value } = await db
		.selectFrom('secrets')
		.select('value')
		.where('name', '=', 'signing')
		.executeTakeFirstOrThrow();
	const key = createSecretKey(value, 'base64url');
	return (...parts) => createHmac('sha256', key).update(parts.join('\0')).digest('base64url');
}

export function sameSecret(given: string, expected: string): boolean {
	const [left, right] = [Buffer.from(given), Buffer.from(expected)];
	return left.length === right.length && timingSafeEqual(left, right);
}
