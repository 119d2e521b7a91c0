import { randomInt, randomUUID } from 'node:crypto';

import { DAY_MS, type User } from '@journal/core';

import type { Context } from '../../context';
import { sameSecret } from '../../db/signer';
import type { SignInRow } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { Refusal, tooMany } from '../../refusal';
import { HOUR_MS, isoAfter, MINUTE_MS, timesWithin } from '../../time';
import { presentUser } from '../account/me-service';

import { changeSignIn, ensureSignIn, findOrAddUser, lockSignIn } from './auth-queries';
import { openSession } from './session-service';

const CODE_LIFE_MS = 10 * MINUTE_MS;
const TRIES_PER_CODE = 5;
const CODES = { max: 10, windowMs: HOUR_MS, what: 'codes for this address' };
const WRONG_TRIES = { max: 20, windowMs: DAY_MS, what: 'wrong codes' };

/** The stored times with this one added, unless the limit is used up. */
function spend(stored: string, now: Date, limit: typeof CODES): string {
	const times = timesWithin(stored, now, limit.windowMs);
	const [oldest = 0] = times;
	if (times.length >= limit.max)
		throw tooMany(limit.what, oldest + limit.windowMs - now.getTime());
	return [...times, now.getTime()].join(',');
}

export async function startSignIn(ctx: Context, email: string): Promise<void> {
	const emailHash = ctx.sign('email', email);
	const code = String(randomInt(1_000_000)).padStart(6, '0');
	await transact(ctx, async (tx) => {
		await ensureSignIn(tx, emailHash);
		const row = await lockSignIn(tx, emailHash);
		await changeSignIn(tx, emailHash, {
			sent_times: spend(row?.sent_times ?? '', tx.now, CODES),
			code_hash: ctx.sign('sign-in', email, code),
			expires_at: isoAfter(tx.now, CODE_LIFE_MS),
			tries: 0,
		});
	});

	try {
		await ctx.mailer.sendSignInCode(email, code);
	} catch (error) {
		ctx.log.failure('Sending a sign-in code', error);
		// A code that never left does not count, so that an outage locks nobody out.
		await transact(ctx, async (tx) => {
			const sent = (await lockSignIn(tx, emailHash))?.sent_times.split(',') ?? [];
			await changeSignIn(tx, emailHash, { sent_times: sent.slice(0, -1).join(',') });
		});
		throw new Refusal(
			'unavailable',
			'We couldn’t send the mail. Check the address, or try again soon.',
		);
	}
}

function liveCodeHash(row: SignInRow, now: Date): string | null {
	return row.tries < TRIES_PER_CODE && row.expires_at > now.toISOString() ? row.code_hash : null;
}

const NEEDS_NEW_CODE = 'That code no longer works. Ask for a new one.';

/** Returns the reason instead of throwing it, because a wrong try has to be committed. */
async function useCode(tx: Tx, email: string, code: string): Promise<string | null> {
	const emailHash = tx.ctx.sign('email', email);
	const row = await lockSignIn(tx, emailHash);
	if (!row) return NEEDS_NEW_CODE;
	const wrongTimes = spend(row.wrong_times, tx.now, WRONG_TRIES);
	const expected = liveCodeHash(row, tx.now);
	if (expected && sameSecret(tx.ctx.sign('sign-in', email, code), expected)) {
		await changeSignIn(tx, emailHash, { code_hash: null });
		return null;
	}
	await changeSignIn(tx, emailHash, { tries: row.tries + 1, wrong_times: wrongTimes });
	return expected
		? 'That code isn’t right. Check the latest mail and try again.'
		: NEEDS_NEW_CODE;
}

export async function verifySignIn(
	ctx: Context,
	{ email, code }: { email: string; code: string },
): Promise<{ token: string; user: User }> {
	const outcome = await transact(ctx, async (tx) => {
		const reason = await useCode(tx, email, code);
		if (reason) return new Refusal('wrong_code', reason);
		const user = await findOrAddUser(tx.db, {
			id: randomUUID(),
			email,
			display_name: '',
			circle_id: null,
			time_zone: 'UTC',
			wrong_joins: '',
			created_at: tx.now.toISOString(),
		});
		return { token: await openSession(tx, user.id), user: presentUser(user, null) };
	});
	if (outcome instanceof Refusal) throw outcome;
	return outcome;
}
