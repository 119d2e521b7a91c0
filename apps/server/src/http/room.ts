import { existsSync, statfsSync } from 'node:fs';

import { LIMITS, ROUTES, type Route } from '@journal/core';
import type { FastifyRequest } from 'fastify';

import { usesBucket } from '../adapters/photo-store';
import type { Context, Viewer } from '../context';
import { createQuota } from '../features/account/quota';
import {
	ROW_BYTES,
	sharedTextLength,
	storedPhotoBytes,
	storedTextBytes,
	writeLogBytes,
} from '../features/account/storage-queries';
import { Refusal, storageFull } from '../refusal';
import { isWithin, MINUTE_MS, theLast } from '../time';

const MB = 1_000_000;
/** Left free for deleting and making private. Photos stop at twice this, so words go on longer. */
const RESERVE_BYTES = 64 * MB;
/** More than the largest request to settle can add to the write log. */
const SETTLE_BYTES = 50_000;

/** Beside every DELETE, these take something back or keep a device working, and add next to nothing. */
const ALWAYS_ALLOWED = /^\/(auth|me)(\/|$)|\/(private|leave|premium|seen|open)$/;

/** A request, or one write of a batch. */
type Sent = Pick<FastifyRequest, 'params' | 'body' | 'headers'>;

/** Keeps one account from filling the server, and a full server able to take things back. */
export interface Room {
	/** Throws if the request would add to an account or a disk that has no room. */
	check(route: Route, request: Sent, viewer: Viewer): Promise<void>;
	/** Records that the database or the photo store refused a write for lack of room. */
	markFull(): void;
	isFull(): boolean;
}

export function hasFreeSpace(folder: string, reserves: number): boolean {
	// With PostgreSQL, the folder comes with the first photo.
	if (!existsSync(folder)) return true;
	const { bsize, blocks, bavail } = statfsSync(folder);
	return bavail * bsize >= reserves * Math.min(RESERVE_BYTES, (blocks * bsize) / 5);
}

function accountFull(what: string, megabytes: number): Refusal {
	return new Refusal(
		'account_full',
		`Your account holds its limit of ${megabytes.toLocaleString('en')} MB of ${what}. Delete some, and try again later.`,
	);
}

export function createRoom({ config, env, db, clock }: Context): Room {
	const { DATA_DIR, TEXT_MB_PER_ACCOUNT: textMb, PHOTO_MB_PER_ACCOUNT: photoMb } = config;
	const textQuota = createQuota(textMb * MB, (id) => storedTextBytes(db, id), clock);
	const photoQuota = createQuota(photoMb * MB, (id) => storedPhotoBytes(db, id), clock);
	// A device settles a write before deleting it, so that is allowed beyond the limit on writing.
	const settleQuota = createQuota(textMb * MB, (id) => writeLogBytes(db, id), clock);
	const hasDiskForText = (): boolean => Boolean(config.DATABASE_URL) || hasFreeSpace(DATA_DIR, 1);
	const hasDiskForPhotos = (): boolean =>
		usesBucket(env) ? hasDiskForText() : hasFreeSpace(DATA_DIR, 2);
	let fullAt = '';

	/** Making an entry private by saving it whole, which is as good as its own route. */
	async function onlyMakesPrivate(request: Sent, viewer: Viewer): Promise<boolean> {
		const { id } = ROUTES.putEntry.params.parse(request.params);
		const { visibility, text } = ROUTES.putEntry.body.parse(request.body);
		const shared = await sharedTextLength(db, viewer.id, id);
		return visibility === 'private' && shared !== undefined && text.length <= shared;
	}

	async function refusalOfText(request: Sent, userId: string): Promise<Refusal | null> {
		if (!hasDiskForText()) return storageFull();
		const bodyBytes = Number(request.headers['content-length'] ?? LIMITS.bodyBytes);
		// A memory or a question is three rows.
		const hasRoom = await textQuota(userId, bodyBytes + 3 * ROW_BYTES);
		return hasRoom ? null : accountFull('writing', textMb);
	}

	return {
		async check(route, request, viewer) {
			if (route.method === 'GET' || route.method === 'DELETE') return;
			// Each of its writes is checked by itself.
			if (route === ROUTES.batchWrites) return;
			if (route.consumes) {
				if (!hasDiskForPhotos()) throw storageFull();
				if (await photoQuota(viewer.id, LIMITS.photoBytes)) return;
				throw accountFull('photos', photoMb);
			}
			if (ALWAYS_ALLOWED.test(route.path)) return;
			if (route === ROUTES.settleWrites && (await settleQuota(viewer.id, SETTLE_BYTES)))
				return;
			const refusal = await refusalOfText(request, viewer.id);
			if (!refusal) return;
			if (route !== ROUTES.putEntry || !(await onlyMakesPrivate(request, viewer)))
				throw refusal;
		},
		markFull: () => void (fullAt = clock().toISOString()),
		isFull: () => !hasDiskForPhotos() || isWithin(fullAt, theLast(MINUTE_MS, clock())),
	};
}
