import type { ErrorCode } from '@journal/core';

/** An expected "no", with a message fit to show a person. */
export class Refusal extends Error {
	constructor(
		readonly code: ErrorCode,
		message: string,
		readonly retryAfterSeconds?: number,
	) {
		super(message);
	}
}

/** The one answer for what is unknown and for what is not the caller's to see. */
export function notFound(thing: string): Refusal {
	return new Refusal('not_found', `That ${thing} isn’t here any more.`);
}

export function signedOut(): Refusal {
	return new Refusal('signed_out', 'Please sign in again.');
}

export function accountDeleted(): Refusal {
	return new Refusal('account_deleted', 'This account has been deleted.');
}

export function storageFull(): Refusal {
	return new Refusal('storage_full', 'The server’s storage is full, so this was not saved.');
}

export function tooMany(what: string, waitMs: number): Refusal {
	const minutes = Math.max(1, Math.ceil(waitMs / 60_000));
	const wait =
		minutes > 90
			? `${Math.ceil(minutes / 60)} hours`
			: `${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`;
	const seconds = Math.max(1, Math.ceil(waitMs / 1000));
	return new Refusal('rate_limited', `Too many ${what}. Try again in ${wait}.`, seconds);
}
