import { randomInt, randomUUID } from 'node:crypto';

import { DAY_MS, LIMITS, type SignInAttempt, type User } from '@journal/core';
import { z } from 'zod';

import type { Context } from '../../context';
import { sameSecret } from '../../db/signer';
import { transact, type Tx } from '../../db/transact';
import { defineJob } from '../../jobs/job';
import { Refusal, tooMany } from '../../refusal';
import { HOUR_MS, isWithin, MINUTE_MS, theLast } from '../../time';

import {
	addAttempt,
	attemptsOfCaller,
	changeAttempt,
	findAttempt,
	lockHash,
	removeAttemptsOutside,
	removeUntriedAttempt,
	triesAgainst,
} from './attempt-queries';
import { presentUser } from './present-user';
import { reviewCodeFor } from './review-accounts';
import { findOrAddUser } from './session-queries';
import { openSession } from './session-service';

const CODE_LIFE_MS = 10 * MINUTE_MS;
const TRIES_PER_CODE = 5;
const TRIES_BEFORE_LONG_CODES = 15;
/** A try counts for a day, and may come at the end of its code's life. */
const COUNTED_MS = DAY_MS + CODE_LIFE_MS;

function isAllowed({ config }: Context, email: string): boolean {
	if (reviewCodeFor(config, email)) return true;
	return config.ALLOWED_EMAILS?.includes(email) ?? true;
}

/**
 * Nobody is ever refused for someone else's wrong tries: the codes get longer instead. The tries
 * that live codes still allow count as made, so asking for many codes first gains nothing. The
 * last short code is issued at 14 tries and allows 5 more, which makes 19 in a million a day.
 */
async function codeLengthFor(tx: Tx, emailHash: string): Promise<SignInAttempt['codeLength']> {
	const tries = await triesAgainst(tx.db, emailHash, {
		counted: theLast(COUNTED_MS, tx.now),
		live: theLast(CODE_LIFE_MS, tx.now),
		triesPerCode: TRIES_PER_CODE,
	});
	return tries < TRIES_BEFORE_LONG_CODES ? 6 : 12;
}

async function checkCallerLimit(tx: Tx, callerHash: string): Promise<void> {
	await lockHash(tx, 'caller', callerHash);
	const recent = await attemptsOfCaller(tx.db, callerHash, theLast(HOUR_MS, tx.now));
	const oldest = recent.at(-LIMITS.codesPerHour);
	if (oldest) {
		throw tooMany('sign-in codes', Date.parse(oldest.created_at) + HOUR_MS - tx.now.getTime());
	}
}

export async function startSignIn(
	ctx: Context,
	caller: string,
	{ email, replaces }: { email: string; replaces?: string | null },
): Promise<SignInAttempt> {
	const attempt = randomUUID();
	const attemptHash = ctx.sign('attempt', email, attempt);
	const [emailHash, callerHash] = [ctx.sign('email', email), ctx.sign('caller', caller)];

	const reviewCode = reviewCodeFor(ctx.config, email);

	const { code, codeLength } = await transact(ctx, async (tx) => {
		await checkCallerLimit(tx, callerHash);
		await lockHash(tx, 'email', emailHash);
		if (replaces) {
			await changeAttempt(tx.db, ctx.sign('attempt', email, replaces), { code_hash: null });
		}
		const length = reviewCode ? 12 : await codeLengthFor(tx, emailHash);
		const digits = reviewCode ?? String(randomInt(10 ** length)).padStart(length, '0');
		await addAttempt(tx.db, {
			attempt_hash: attemptHash,
			email_hash: emailHash,
			caller_hash: callerHash,
			code_hash: ctx.sign('sign-in', attemptHash, digits),
			wrong_tries: 0,
			created_at: tx.now.toISOString(),
		});
		return { code: digits, codeLength: length };
	});

	if (reviewCode) return { attempt, codeLength, sentTo: 'nowhere' };

	try {
		if (isAllowed(ctx, email)) await ctx.mailer.sendSignInCode(email, code);
		// A stranger waits for the mail server too, and hears when it is down.
		else await ctx.mailer.checkConnection?.();
	} catch (error) {
		ctx.log.failure('Sending a sign-in code', error);
		// A code that never left does not count, so that an outage locks nobody out.
		await transact(ctx, async (tx) => {
			await lockHash(tx, 'email', emailHash);
			await removeUntriedAttempt(tx.db, attemptHash);
		});
		throw new Refusal(
			'unavailable',
			'We couldn’t send the mail. Check the address, or try again soon.',
		);
	}
	return { attempt, codeLength, sentTo: ctx.config.SMTP_URL ? 'mail' : 'terminal' };
}

interface Proof {
	readonly email: string;
	readonly code: string;
	readonly attempt?: string | null;
	readonly deviceName?: string | null;
}

/** Returns the reason instead of throwing it, because a wrong try has to be committed. */
async function useCode(tx: Tx, caller: string, proof: Proof): Promise<string | null> {
	const { sign, clock } = tx.ctx;
	const { email, code, attempt } = proof;
	const emailHash = sign('email', email);
	await lockHash(tx, 'email', emailHash);
	const row = await (attempt
		? findAttempt(tx.db, emailHash, 'attempt_hash', sign('attempt', email, attempt))
		: findAttempt(tx.db, emailHash, 'caller_hash', sign('caller', caller)));
	// The clock is read under the lock, so a code that was counted as expired stays expired.
	if (!row?.code_hash || !isWithin(row.created_at, theLast(CODE_LIFE_MS, clock()))) {
		return 'That code no longer works. Ask for a new one.';
	}

	const isRight = sameSecret(sign('sign-in', row.attempt_hash, code), row.code_hash);
	if (isRight && isAllowed(tx.ctx, email)) {
		await changeAttempt(tx.db, row.attempt_hash, { code_hash: null });
		return null;
	}
	const wrongTries = row.wrong_tries + 1;
	await changeAttempt(tx.db, row.attempt_hash, {
		wrong_tries: wrongTries,
		code_hash: wrongTries < TRIES_PER_CODE ? row.code_hash : null,
	});
	return 'That code isn’t right. Check the latest one and try again.';
}

export async function verifySignIn(
	ctx: Context,
	caller: string,
	proof: Proof,
): Promise<{ token: string; user: User }> {
	const outcome = await transact(ctx, async (tx) => {
		const reason = await useCode(tx, caller, proof);
		if (reason) return new Refusal('wrong_code', reason);
		const user = await findOrAddUser(tx.db, {
			id: randomUUID(),
			email: proof.email,
			display_name: '',
			circle_id: null,
			time_zone: 'UTC',
			wrong_joins: '',
			deleted_at: null,
			created_at: tx.now.toISOString(),
		});
		const token = await openSession(tx, user.id, proof.deviceName || null);
		return { token, user: presentUser(user, null) };
	});
	if (outcome instanceof Refusal) throw outcome;
	return outcome;
}

export const sweepAttemptsJob = defineJob({
	name: 'sweep-attempts',
	payload: z.object({}),
	everyMs: HOUR_MS,
	run: ({ db, clock }) => removeAttemptsOutside(db, theLast(COUNTED_MS, clock())),
});
