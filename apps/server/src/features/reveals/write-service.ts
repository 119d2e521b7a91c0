import { isDeepStrictEqual } from 'node:util';

import {
	applyMove,
	dayKeyAt,
	FUTURE_MEMORY,
	isIdOfPrompt,
	isSealedPhoto,
	isShown,
	newPair,
	turnRound,
	viewReveal,
	type Move,
	type NoticeKind,
	type Pair,
} from '@journal/core';

import type { Context, Viewer } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { nextVersion, predatesRestore } from '../../db/versions';
import { notFound, Refusal } from '../../refusal';
import { claimedTime, EARLIEST_ZONE } from '../../time';
import {
	circleChanged,
	isForAnother,
	lockWriter,
	requireCouple,
	writerIn,
} from '../circles/access';
import { findUsers } from '../circles/circle-queries';
import { notify } from '../notices/notify';
import { setLooseSince } from '../photos/photo-queries';
import { ownPhotos } from '../photos/photo-service';
import { isHeld } from '../restores/held-queries';
import { prove, readProof } from '../restores/proofs';
import { recordWrite } from '../writes/write-log-service';

import { readablePair, type Address } from './read-service';
import { addPair, changePair, committedTexts, findPairs } from './reveal-queries';

export interface Target extends Address {
	/** The circle that the client wrote this for, if it says. */
	readonly circleId?: string | null;
	readonly writeId?: string;
	/** When it was first done, if it is being put back after a restore. */
	readonly writtenAt?: string;
	readonly proof?: string;
}

/** A request names a photo by its path. */
export type AskedMove =
	| Exclude<Move, { type: 'photo' }>
	| (Omit<Extract<Move, { type: 'photo' }>, 'photo'> & { readonly path: string | null });

async function moveOf(tx: Tx, viewer: Viewer, asked: AskedMove): Promise<Move> {
	if (asked.type !== 'photo') return asked;
	if (asked.path && isSealedPhoto(asked.path))
		throw new Refusal('invalid', 'Only a sealed entry takes a sealed photo.');
	const [photo = null] = await ownPhotos(tx, viewer.id, asked.path ? [asked.path] : []);
	return { type: 'photo', photo, replaces: asked.replaces };
}

function photoPathsOf({ mine, theirs }: Pair): string[] {
	return [mine, theirs].flatMap(({ photo }) => photo?.path ?? []);
}

function partnersView(pair: Pair): unknown {
	const theirs = turnRound(pair);
	return isShown(theirs) ? viewReveal(theirs) : null;
}

function noticeOf(ctx: Context, before: Pair, after: Pair): NoticeKind | null {
	const isNews = (at: string | null): boolean => at !== null && !predatesRestore(ctx, at);
	if (after.revealedAt !== before.revealedAt) return isNews(after.revealedAt) ? 'revealed' : null;
	if (after.mine.nudgedAt !== before.mine.nudgedAt) return 'nudge';
	// Answering again after a withdrawal is silent, or it would be a nudge without a limit.
	const isFirstGo = before.kind === 'memory' || before.mine.version === 0;
	return isFirstGo && isNews(after.mine.committedAt) && !before.mine.committedAt
		? 'your_turn'
		: null;
}

/** The partner is signalled exactly when what they can read has changed. */
async function announce(tx: Tx, before: Pair, after: Pair): Promise<void> {
	const { id, kind, mine, theirs } = after;
	const isNews = !isDeepStrictEqual(partnersView(before), partnersView(after));
	tx.changed(isNews ? [mine.userId, theirs.userId] : [mine.userId], 'reveal', [id]);
	const notice = noticeOf(tx.ctx, before, after);
	if (notice) await notify(tx, theirs.userId, { kind: notice, subject: kind, subjectId: id });
}

/** Adds what the rule cannot know: the version's number, the day, and whether a restore holds it. */
async function complete(tx: Tx, viewer: Viewer, before: Pair, moved: Pair): Promise<Pair> {
	const { id, mine, theirs } = moved;
	const isRewritten = mine.version !== before.mine.version;
	const version = isRewritten ? nextVersion(tx.ctx, before.mine.version) : mine.version;
	const after = { ...moved, mine: { ...mine, version } };
	if (after.revealedAt === before.revealedAt) return after;
	if (await isHeld(tx.db, theirs.userId, id))
		return { ...after, state: 'open', revealedAt: null };
	// After a restore the two texts can come back in either order.
	const last = (theirs.committedAt ?? '') > (mine.committedAt ?? '') ? theirs : mine;
	const [other] = last === theirs ? await findUsers(tx.db, [theirs.userId]) : [];
	const at = new Date(last.committedAt ?? tx.now);
	const revealedOn = dayKeyAt(at, other?.time_zone ?? viewer.timeZone);
	return { ...after, revealedAt: at.toISOString(), revealedOn };
}

/** Nothing is done to an item before it was started. */
function timeOfMove({ now }: Tx, { writtenAt }: Target, before: Pair | null | undefined): string {
	const claimed = claimedTime(writtenAt, now);
	return writtenAt && before && claimed < before.createdAt ? before.createdAt : claimed;
}

async function record(tx: Tx, before: Pair, after: Pair): Promise<void> {
	await changePair(tx.db, before, after);
	const dropped = photoPathsOf(before).filter((path) => !photoPathsOf(after).includes(path));
	if (dropped.length > 0) await setLooseSince(tx.db, dropped, tx.now.toISOString());
	const added = photoPathsOf(after).filter((path) => !photoPathsOf(before).includes(path));
	if (added.length > 0) await setLooseSince(tx.db, added, null);
	await announce(tx, before, after);
}

/** A title belongs to whoever worded it, also when the starter's device puts it back. */
function credited(ctx: Context, pair: Pair, { proof }: Target): Pair {
	const { id, topic, createdBy, theirs } = pair;
	const isTheirs = readProof(ctx, 'topic', [id, topic.text, theirs.userId], proof);
	const wordedBy = isTheirs ? theirs.userId : pair.wordedBy;
	const facts = [id, topic.text, wordedBy];
	return { ...pair, wordedBy, proof: wordedBy === createdBy ? null : prove(ctx, 'topic', facts) };
}

async function start(tx: Tx, pair: Pair): Promise<Pair> {
	if (!(await addPair(tx.db, pair))) throw notFound(pair.kind);
	tx.changed([pair.mine.userId, pair.theirs.userId], 'reveal', [pair.id]);
	return pair;
}

/** A prompt is asked under an id that both devices work out, and neither may know of a removal. */
function asksAgain(before: Pair, move: Move): move is Extract<Move, { type: 'reword' }> {
	const { id, circleId, state } = before;
	return (
		state === 'removed' &&
		move.type === 'reword' &&
		isIdOfPrompt(id, circleId, move.topic.promptId)
	);
}

/** A writer's own zone may not have reached the server yet, so any zone's today passes. */
function refuseFutureDate(move: Move, before: Pair | null | undefined, now: Date): void {
	const date = move.type === 'reword' ? move.topic.date : null;
	if (date && date !== before?.topic.date && date > dayKeyAt(now, EARLIEST_ZONE))
		throw new Refusal('invalid', FUTURE_MEMORY);
}

/** Every write to a memory or a question, under the circle's lock. Wording an unknown id creates it. */
export function makeMove(
	ctx: Context,
	viewer: Viewer,
	target: Target,
	asked: AskedMove,
): Promise<Pair> {
	return transact(ctx, async (tx) => {
		const circle = await lockWriter(tx, viewer);
		const writer = writerIn(circle, viewer);
		const before = await readablePair(tx.db, writer, target);
		const now = timeOfMove(tx, target, before);
		const move = await moveOf(tx, viewer, asked);
		refuseFutureDate(move, before, tx.now);

		if (!before) {
			if (isForAnother(circle, target.circleId)) throw circleChanged();
			if (move.type !== 'reword') throw notFound(target.kind);
			const couple = requireCouple(tx, viewer, circle);
			const by = { ...couple, circleId: couple.circle.id, userId: viewer.id, now };
			await recordWrite(tx, viewer, target.writeId, 0);
			return start(tx, credited(ctx, newPair(target, move.topic, by), target));
		}

		const { circleId, mine, theirs } = before;
		const moved = asksAgain(before, move)
			? newPair(target, move.topic, {
					circleId,
					userId: mine.userId,
					partnerId: theirs.userId,
					now,
				})
			: applyMove(before, move, now);
		if (moved === before) return before;
		// Opening an envelope is reading it, which the one who kept a closed circle may do.
		if (move.type !== 'open') {
			if (before.circleId !== circle?.id) throw circleChanged();
			requireCouple(tx, viewer, circle, target.circleId);
		}
		if ('refused' in moved) throw new Refusal(moved.refused, moved.message);
		// The restore may have lost a reveal, in which this writer read the other side.
		const isLate = predatesRestore(ctx, moved.createdAt) && !predatesRestore(ctx, now);
		const spansRestore = moved.spansRestore || (move.type === 'commit' && isLate);
		const worded = move.type === 'reword' ? credited(ctx, moved, target) : moved;
		const after = await complete(tx, viewer, before, { ...worded, spansRestore });
		await recordWrite(tx, viewer, target.writeId, after.mine.version);
		await record(tx, before, after);
		return after;
	});
}

/** Reveals what both had committed while a restore held the author's text. */
async function revealHeld(tx: Tx, author: Viewer, ids: readonly string[]): Promise<void> {
	for (const pair of await findPairs(tx.db, author.id, ids)) {
		const isDue = pair.state === 'open' && pair.mine.committedAt && pair.theirs.committedAt;
		if (!isDue || pair.circleId !== author.circleId) continue;
		const revealed: Pair = { ...pair, state: 'revealed', revealedAt: tx.now.toISOString() };
		await record(tx, pair, await complete(tx, author, pair, revealed));
	}
}

export const sealedReveals = { list: committedTexts, release: revealHeld };
