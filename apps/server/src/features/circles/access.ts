import type { Context, Viewer } from '../../context';
import { pipelined } from '../../db/pipelined';
import type { CircleRow, Db, UserRow } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { accountDeleted, notFound, Refusal } from '../../refusal';

import { findCircle, lockCircle, lockUser } from './circle-queries';

/** The open, paired circle of a write, with its row locked. */
export interface Couple {
	readonly circle: CircleRow;
	readonly partnerId: string;
	readonly bothIds: readonly [string, string];
	readonly isPremium: boolean;
}

export function isPremium(circle: Pick<CircleRow, 'premium_until'>, now: Date): boolean {
	return circle.premium_until !== null && circle.premium_until > now.toISOString();
}

/** Who may read the circle now: its members or, once it is closed, the one who stayed. */
export function readersOf(circle: CircleRow): string[] {
	const ids = circle.closed_at ? [circle.keeper_id] : [circle.creator_id, circle.joiner_id];
	return ids.filter((id) => id !== null);
}

/** One of the two who are or were in the circle, whether or not they may still read it. */
export function isMemberOf(circle: CircleRow, userId: string): boolean {
	return circle.creator_id === userId || circle.joiner_id === userId;
}

/** A caller with many rows to check gives `circleIds`, from `readableCircles`. */
export type CircleReader = Pick<Viewer, 'id' | 'circleId'> & {
	readonly circleIds?: readonly string[];
};

export async function mayReadCircle(
	db: Db,
	viewer: CircleReader,
	circleId: string,
): Promise<boolean> {
	if (viewer.circleIds) return viewer.circleIds.includes(circleId);
	if (circleId === viewer.circleId) return true;
	const circle = await findCircle(db, circleId);
	return circle !== undefined && readersOf(circle).includes(viewer.id);
}

/** The circle that a list addresses: the one asked for, or the open one. Null reads as empty. */
export async function circleToRead(
	db: Db,
	viewer: Viewer,
	asked?: string | null,
): Promise<string | null> {
	if (!asked) return viewer.circleId;
	if (await mayReadCircle(db, viewer, asked)) return asked;
	throw notFound('circle');
}

/** Keeps the viewer's account from being deleted until the transaction ends. */
export async function lockViewer(tx: Tx, viewer: Pick<Viewer, 'id'>): Promise<UserRow> {
	const user = await lockUser(tx, viewer.id);
	if (!user || user.deleted_at) throw accountDeleted();
	return user;
}

/** Takes the lock of a write: the writer's open circle or, without one, the writer. */
export async function lockWriter(tx: Tx, viewer: Viewer): Promise<CircleRow | null> {
	const circle = viewer.circleId === null ? undefined : await lockCircle(tx, viewer.circleId);
	if (circle && !circle.closed_at) return circle;
	await lockViewer(tx, viewer);
	return null;
}

/** The viewer as they stand under `lockWriter`. They may have left while the lock was waited for. */
export function writerIn(circle: CircleRow | null, viewer: Viewer): Viewer {
	return { ...viewer, circleId: circle?.id ?? null };
}

/** Takes the lock of a write and reads under it, in one round trip. */
export async function lockAndRead<Value>(
	tx: Tx,
	viewer: Viewer,
	read: () => Promise<Value>,
): Promise<[CircleRow | null, Value]> {
	const [circle, value] = await pipelined([lockWriter(tx, viewer), read()]);
	// If the circle has just closed, the writer's own lock was taken only after the read.
	const hasJustClosed = viewer.circleId !== null && circle === null;
	return [circle, hasJustClosed ? await read() : value];
}

export function circleChanged(): Refusal {
	return new Refusal('circle_changed', 'That circle has closed, so nothing in it can change.');
}

/** `writtenFor` is the `circleId` that the client sent with the write, if any. */
export function isForAnother(circle: CircleRow | null, writtenFor?: string | null): boolean {
	return Boolean(writtenFor) && writtenFor !== circle?.id;
}

export function requireCouple(
	tx: Tx,
	viewer: Viewer,
	circle: CircleRow | null,
	writtenFor?: string | null,
): Couple {
	if (isForAnother(circle, writtenFor)) throw circleChanged();
	if (!circle?.joiner_id)
		throw new Refusal('not_paired', 'Pair with your partner to share this.');
	return {
		circle,
		partnerId: circle.creator_id === viewer.id ? circle.joiner_id : circle.creator_id,
		bothIds: [circle.creator_id, circle.joiner_id],
		isPremium: isPremium(circle, tx.now),
	};
}

/** Runs a shared write in a transaction that holds the circle's lock. */
export function writeToCircle<Result>(
	ctx: Context,
	viewer: Viewer,
	writtenFor: string | null | undefined,
	work: (tx: Tx, couple: Couple) => Promise<Result>,
): Promise<Result> {
	return transact(ctx, async (tx) =>
		work(tx, requireCouple(tx, viewer, await lockWriter(tx, viewer), writtenFor)),
	);
}
