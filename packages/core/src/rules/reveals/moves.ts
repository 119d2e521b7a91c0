import type { ErrorCode } from '../../contract/errors';
import { isBlank } from '../text';

import type { Pair, Side, Topic } from './pair';
import { shownTopic } from './view';

interface Writing {
	readonly baseVersion?: number | null;
}

interface Rewording {
	readonly topic: Topic;
	/** The topic that its author saw. Null when they meant to start the item. */
	readonly before?: Pick<Topic, 'text' | 'date'> | null;
}

interface Committing extends Writing {
	readonly text?: string;
	readonly mayReveal?: boolean;
	/** The topic's text as its author saw it. */
	readonly wording?: string | null;
}

export type Move =
	| ({ readonly type: 'reword' } & Rewording)
	| ({ readonly type: 'draft'; readonly text: string } & Writing)
	| ({ readonly type: 'commit' } & Committing)
	| ({ readonly type: 'photo'; readonly replaces?: readonly string[] } & Pick<Side, 'photo'>)
	| ({ readonly type: 'withdraw' } & Writing)
	| { readonly type: 'pass' | 'remove' | 'nudge' | 'open' };

export interface RefusedMove {
	readonly refused: ErrorCode;
	readonly message: string;
}

type Outcome = Pair | RefusedMove;
type MoveOf<Type> = Extract<Move, { type: Type }>;

const NO_TOPIC: Topic = { text: '', date: null, promptId: null };

function refuse(refused: ErrorCode, message: string): RefusedMove {
	return { refused, message };
}

function withMine(pair: Pair, change: Partial<Side>): Pair {
	return { ...pair, mine: { ...pair.mine, ...change } };
}

function withText(pair: Pair, text: string): Pair {
	return withMine(pair, { text, version: pair.mine.version + 1 });
}

function refuseClosed({ state, kind }: Pair): RefusedMove | null {
	if (state === 'open') return null;
	if (state === 'removed') return refuse('deleted', `This ${kind} was removed.`);
	return state === 'passed'
		? refuse('conflict', 'This question was set aside.')
		: refuse('locked', `This ${kind} has been revealed, so it can’t change any more.`);
}

function refuseWriting(pair: Pair, { baseVersion }: Writing): RefusedMove | null {
	if (pair.state === 'revealed' || pair.state === 'passed') return refuseClosed(pair);
	if (pair.kind === 'memory' && pair.mine.committedAt)
		return refuse('locked', 'You’ve finished your side, so it can’t change any more.');
	return (baseVersion ?? pair.mine.version) === pair.mine.version
		? null
		: refuse('stale', 'You changed this on another device.');
}

function refuseReworded({ kind }: Pair): RefusedMove {
	const what = kind === 'memory' ? 'This memory’s title or date' : 'This question';
	return refuse('reworded', `${what} was changed in the meantime.`);
}

function isWorded({ kind, topic }: Pair, text: string): boolean {
	return text === shownTopic(kind, topic.text);
}

function reword(pair: Pair, { topic, before }: MoveOf<'reword'>): Outcome {
	const old = pair.topic;
	const isSameTopic = topic.promptId
		? topic.promptId === old.promptId
		: !old.promptId && topic.text === old.text && topic.date === old.date;
	if (isSameTopic || (before === null && pair.createdBy === pair.mine.userId)) return pair;
	if (pair.isFrozen)
		return refuse('locked', 'One of you has written to this, so it stays as it is.');
	if (pair.kind === 'question' && pair.createdBy !== pair.mine.userId)
		return refuse('forbidden', 'Only the one who asked can reword a question.');
	if (before === null || (before && !(isWorded(pair, before.text) && before.date === old.date)))
		return refuseReworded(pair);
	const wordedBy = topic.text === old.text ? pair.wordedBy : pair.mine.userId;
	return refuseClosed(pair) ?? { ...pair, topic, wordedBy };
}

function draft(pair: Pair, move: MoveOf<'draft'>): Outcome {
	if (move.text === pair.mine.text) return pair;
	return refuseWriting(pair, move) ?? withText(pair, move.text);
}

/** The partner's draft outlives a removed memory, and so do the words on their way to it, even its first. */
function outlivesRemoval({ mine, createdBy }: Pair, move: MoveOf<'draft'>): boolean {
	const isFirst = move.baseVersion === 0 && mine.version === 0 && createdBy !== mine.userId;
	return !isBlank(move.text) && (isFirst || !isBlank(mine.text));
}

function commit(pair: Pair, move: MoveOf<'commit'>, now: string): Outcome {
	const { mine, theirs } = pair;
	const isSameText = (move.text ?? mine.text) === mine.text;
	if (mine.committedAt && isSameText) return pair;
	// Words that are already stored overwrite nothing, whichever version they were based on.
	const refusal = refuseWriting(pair, move.text === mine.text ? {} : move);
	if (refusal) return refusal;
	const text = move.text ?? mine.text;
	if (isBlank(text)) return refuse('invalid', 'Write something before you finish.');
	if (typeof move.wording === 'string' && !isWorded(pair, move.wording))
		return refuseReworded(pair);
	if (theirs.committedAt && move.mayReveal === false)
		return refuse('would_reveal', 'Your partner got there first, so this will open both.');

	const written = isSameText ? pair : withText(pair, text);
	const committed = withMine(written, { committedAt: mine.committedAt ?? now });
	return theirs.committedAt
		? { ...committed, state: 'revealed', revealedAt: now }
		: { ...committed, isFrozen: true };
}

function withdraw(pair: Pair, move: MoveOf<'withdraw'>): Outcome {
	if (!pair.mine.committedAt) return pair;
	const refusal = pair.state === 'passed' ? null : refuseWriting(pair, move);
	return refusal ?? withMine(withText(pair, ''), { committedAt: null });
}

/** Whether it succeeds never depends on the partner's draft, which outlives the item. */
function remove(pair: Pair): Outcome {
	if (pair.state === 'revealed') return refuse('locked', 'What has been revealed stays.');
	if (pair.state === 'removed' && isBlank(pair.mine.text)) return pair;
	if (pair.state !== 'removed' && pair.createdBy !== pair.mine.userId)
		return refuse('forbidden', `Only the one who started this ${pair.kind} can remove it.`);
	if (pair.theirs.committedAt)
		return refuse('locked', `Your partner has written to this ${pair.kind}, so it stays.`);
	const removed: Pair = {
		...withMine(pair, { text: '', photo: null, committedAt: null }),
		state: 'removed',
	};
	if (!isBlank(pair.theirs.text)) return removed;
	return { ...removed, topic: NO_TOPIC, theirs: { ...pair.theirs, photo: null } };
}

function nudge(pair: Pair, now: string): Outcome {
	if (pair.mine.nudgedAt) return pair;
	if (pair.state === 'open' && pair.mine.committedAt) return withMine(pair, { nudgedAt: now });
	return refuse('conflict', 'You can nudge only while you’re waiting for your partner.');
}

function setPhoto(pair: Pair, { photo, replaces }: MoveOf<'photo'>): Outcome {
	const old = pair.mine.photo?.path;
	if (photo?.path === old) return pair;
	const refusal = refuseWriting(pair, {});
	if (refusal) return refusal;
	return old && replaces && !replaces.includes(old)
		? refuse('stale', 'You chose another photo on another device.')
		: withMine(pair, { photo });
}

function open(pair: Pair, now: string): Outcome {
	if (pair.state !== 'revealed') return refuse('conflict', 'This opens once you’re both in.');
	return pair.mine.openedAt ? pair : withMine(pair, { openedAt: now });
}

/**
 * The one rule of memories and questions: what a move by the owner of `pair.mine` leads to.
 * A move that has already taken effect returns the very same pair.
 */
export function applyMove(pair: Pair, move: Move, now: string): Outcome {
	if (pair.state === 'removed' && move.type !== 'remove') {
		return move.type === 'draft' && outlivesRemoval(pair, move)
			? draft(pair, move)
			: refuse('deleted', `This ${pair.kind} was removed.`);
	}
	switch (move.type) {
		case 'reword':
			return reword(pair, move);
		case 'draft':
			return draft(pair, move);
		case 'commit':
			return commit(pair, move, now);
		case 'withdraw':
			return withdraw(pair, move);
		case 'pass':
			if (pair.state === 'passed') return pair;
			return refuseClosed(pair) ?? { ...pair, state: 'passed' };
		case 'remove':
			return remove(pair);
		case 'nudge':
			return nudge(pair, now);
		case 'photo':
			return setPhoto(pair, move);
		case 'open':
			return open(pair, now);
	}
}
