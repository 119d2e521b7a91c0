import { isDeepStrictEqual } from 'node:util';

import {
	applyMove,
	dayKeyAt,
	emptySide,
	FUTURE_MEMORY,
	isIdOfPrompt,
	isShown,
	turnRound,
	viewReveal,
	type Move,
	type NoticeKind,
	type Pair,
	type Topic,
} from '@journal/core';

import type { Context, Viewer } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { notFound, Refusal } from '../../refusal';
import { circleChanged, isForAnother, lockWriter, requireCouple } from '../circles/access';
import { notify } from '../notices/notify';
import { recordWrite } from '../writes/write-log-service';

import { readablePair, type Address } from './read-service';
import { addPair, changePair, eraseTopics } from './reveal-queries';

/** Where each day begins first. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

export interface Target extends Address {
	/** The circle that the client wrote this for, if it says. */
	readonly circleId?: string | null;
	readonly writeId?: string;
}

function partnersView(pair: Pair): unknown {
	const theirs = turnRound(pair);
	return isShown(theirs) ? viewReveal(theirs) : null;
}

function noticeOf(before: Pair, after: Pair): NoticeKind | null {
	if (after.revealedAt !== before.revealedAt) return 'revealed';
	if (after.mine.nudgedAt !== before.mine.nudgedAt) return 'nudge';
	// Answering again after a withdrawal is silent, or it would be a nudge without a limit.
	const isFirstGo = before.kind === 'memory' || before.mine.version === 0;
	return isFirstGo && after.mine.committedAt && !before.mine.committedAt ? 'your_turn' : null;
}

/** The partner is signalled exactly when what they can read has changed. */
async function announce(tx: Tx, before: Pair, after: Pair): Promise<void> {
	const { id, kind, mine, theirs } = after;
	const isNews = !isDeepStrictEqual(partnersView(before), partnersView(after));
	tx.changed(isNews ? [mine.userId, theirs.userId] : [mine.userId], 'reveal', [id]);
	const notice = noticeOf(before, after);
	if (notice) await notify(tx, theirs.userId, { kind: notice, subject: kind, subjectId: id });
}

async function record(tx: Tx, viewer: Viewer, before: Pair, moved: Pair): Promise<Pair> {
	const isReveal = moved.revealedAt !== before.revealedAt;
	const after = isReveal ? { ...moved, revealedOn: dayKeyAt(tx.now, viewer.timeZone) } : moved;
	await changePair(tx.db, before, after);
	await announce(tx, before, after);
	return after;
}

async function start(tx: Tx, pair: Pair): Promise<Pair> {
	if (!(await addPair(tx.db, pair))) throw notFound(pair.kind);
	tx.changed([pair.mine.userId, pair.theirs.userId], 'reveal', [pair.id]);
	return pair;
}

function newPair(
	{ id, kind }: Address,
	topic: Topic,
	by: { circleId: string; userId: string; partnerId: string; now: string },
): Pair {
	return {
		id,
		kind,
		topic,
		circleId: by.circleId,
		state: 'open',
		createdBy: by.userId,
		wordedBy: by.userId,
		isFrozen: false,
		createdAt: by.now,
		revealedAt: null,
		revealedOn: null,
		mine: emptySide(by.userId),
		theirs: emptySide(by.partnerId),
	};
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
export function makeMove(ctx: Context, viewer: Viewer, target: Target, move: Move): Promise<Pair> {
	return transact(ctx, async (tx) => {
		const circle = await lockWriter(tx, viewer);
		// The lock may have been waited for, and the viewer may have left in the meantime.
		const writer = { ...viewer, circleId: circle?.id ?? null };
		const before = await readablePair(tx.db, writer, target);
		const now = tx.now.toISOString();
		refuseFutureDate(move, before, tx.now);

		if (!before) {
			if (isForAnother(circle, target.circleId)) throw circleChanged();
			if (move.type !== 'reword') throw notFound(target.kind);
			const couple = requireCouple(tx, viewer, circle);
			const by = { ...couple, circleId: couple.circle.id, userId: viewer.id, now };
			await recordWrite(tx, viewer, target.writeId, 0);
			return start(tx, newPair(target, move.topic, by));
		}

		const { circleId, mine, theirs } = before;
		const after = asksAgain(before, move)
			? newPair(target, move.topic, {
					circleId,
					userId: mine.userId,
					partnerId: theirs.userId,
					now,
				})
			: applyMove(before, move, now);
		if (after === before) return before;
		if (before.circleId !== circle?.id) throw circleChanged();
		requireCouple(tx, viewer, circle, target.circleId);
		if ('refused' in after) throw new Refusal(after.refused, after.message);
		await recordWrite(tx, viewer, target.writeId, after.mine.version);
		return record(tx, viewer, before, after);
	});
}

export async function eraseReveals(
	tx: Tx,
	userId: string,
	circleIds: readonly string[],
): Promise<void> {
	for (const circleId of circleIds) await eraseTopics(tx.db, userId, circleId);
}
