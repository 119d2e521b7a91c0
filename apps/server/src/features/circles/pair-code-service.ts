import { randomUUID } from 'node:crypto';

import { DAY_MS, PAIR_CODE_ALPHABET, PAIR_CODE_LENGTH, type PairCode } from '@journal/core';

import type { Signer } from '../../db/signer';
import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { isoAfter, isWithin, theLast } from '../../time';

import { addPairCode, findPairCode, removePairCode } from './circle-queries';

function codeFrom(sign: Signer, seed: string): string {
	const bytes = Buffer.from(sign('pair-seed', seed), 'base64url').subarray(0, PAIR_CODE_LENGTH);
	// The alphabet has 32 letters, which divides 256, so every letter is equally likely.
	return Array.from(bytes, (byte) => PAIR_CODE_ALPHABET[byte % PAIR_CODE_ALPHABET.length]).join(
		'',
	);
}

export function hashPairCode(sign: Signer, code: string): string {
	return sign('pair-code', code);
}

/** A code lives for the day after it was made, whatever a wrong clock said at the time. */
export function isLive(expiresAt: string, now: Date): boolean {
	return isWithin(isoAfter(new Date(expiresAt), -DAY_MS), theLast(DAY_MS, now));
}

export async function issuePairCode(tx: Tx, circleId: string): Promise<PairCode> {
	await removePairCode(tx.db, circleId);
	const seed = randomUUID();
	const code = codeFrom(tx.ctx.sign, seed);
	const expiresAt = isoAfter(tx.now, DAY_MS);
	const isNew = await addPairCode(tx.db, {
		code_hash: hashPairCode(tx.ctx.sign, code),
		circle_id: circleId,
		seed,
		expires_at: expiresAt,
		used: 0,
	});
	return isNew ? { code, expiresAt } : issuePairCode(tx, circleId);
}

export async function unusedPairCode(
	db: Db,
	sign: Signer,
	circleId: string,
): Promise<PairCode | null> {
	const row = await findPairCode(db, 'circle_id', circleId);
	return row && !row.used ? { code: codeFrom(sign, row.seed), expiresAt: row.expires_at } : null;
}
