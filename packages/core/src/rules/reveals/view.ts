import type { PhotoFile } from '../../contract/photos';
import type { Memory, Question, Reveal, RevealKind } from '../../contract/reveals';

import { stageOf, type Pair, type Side } from './pair';

/** One partner's text as a viewer may know it. */
export interface SeenText {
	readonly committedAt: string | null;
	readonly text?: string;
	readonly photo?: PhotoFile;
	readonly version?: number;
}

function unsealed({ text, photo, committedAt }: Side): SeenText {
	return { text, committedAt, ...(photo && { photo }) };
}

/** The only place where a stored text or photo becomes something that can be sent. */
function seenTexts({ state, mine, theirs }: Pair): [string, SeenText][] {
	const seen: [string, SeenText][] = [];
	if (mine.text !== '' || mine.photo)
		seen.push([mine.userId, { ...unsealed(mine), version: mine.version }]);
	const { userId, committedAt } = theirs;
	if (committedAt) seen.push([userId, state === 'revealed' ? unsealed(theirs) : { committedAt }]);
	return seen;
}

/** A stored topic is empty once its author has deleted their account. */
export function shownTopic(kind: RevealKind, stored: string): string {
	return stored || `A ${kind}`;
}

function commonView(pair: Pair): Omit<Reveal, 'kind' | 'state'> {
	const sides = [pair.mine, pair.theirs];
	return {
		id: pair.id,
		circleId: pair.circleId,
		stage: stageOf(pair),
		isFrozen: pair.isFrozen,
		ownVersion: pair.mine.version,
		nudges: Object.fromEntries(
			sides.flatMap(({ userId, nudgedAt }) => (nudgedAt ? [[userId, nudgedAt]] : [])),
		),
		createdAt: pair.createdAt,
		revealedAt: pair.revealedAt,
		revealedOn: pair.revealedOn,
		// Before the reveal it would show that the partner has edited an answer.
		...(pair.spansRestore && pair.state === 'revealed' && { spansRestore: true }),
	};
}

export function viewMemory(pair: Pair): Memory {
	return {
		...commonView(pair),
		kind: 'memory',
		title: shownTopic(pair.kind, pair.topic.text),
		date: pair.topic.date ?? '',
		createdBy: pair.createdBy,
		...(pair.proof && { proof: pair.proof }),
		state: pair.state === 'passed' ? 'open' : pair.state,
		perspectives: Object.fromEntries(
			seenTexts(pair).map(([userId, { committedAt, ...seen }]) => [
				userId,
				{ ...seen, finishedAt: committedAt },
			]),
		),
	};
}

export function viewQuestion(pair: Pair): Question {
	return {
		...commonView(pair),
		kind: 'question',
		promptId: pair.topic.promptId,
		text: shownTopic(pair.kind, pair.topic.text),
		askedBy: pair.createdBy,
		state: pair.state === 'revealed' || pair.state === 'passed' ? pair.state : 'pending',
		answers: Object.fromEntries(
			seenTexts(pair).flatMap(([userId, { committedAt, ...seen }]) =>
				committedAt ? [[userId, { ...seen, answeredAt: committedAt }]] : [],
			),
		),
	};
}

export function viewReveal(pair: Pair): Reveal {
	return pair.kind === 'memory' ? viewMemory(pair) : viewQuestion(pair);
}

/** A memory's title or a question's wording. */
export function topicOf(reveal: Reveal): string {
	return reveal.kind === 'memory' ? reveal.title : reveal.text;
}

export function starterOf(reveal: Reveal): string {
	return reveal.kind === 'memory' ? reveal.createdBy : reveal.askedBy;
}

/** Still being written: neither revealed, passed nor removed. */
export function isUnderWay(reveal: Reveal): boolean {
	return reveal.state === 'open' || reveal.state === 'pending';
}

/** Reads a perspective and an answer alike. */
export function textBy(reveal: Reveal, userId: string): SeenText | null {
	if (reveal.kind === 'memory') {
		const perspective = reveal.perspectives[userId];
		return perspective ? { ...perspective, committedAt: perspective.finishedAt } : null;
	}
	const answer = reveal.answers[userId];
	return answer ? { ...answer, committedAt: answer.answeredAt } : null;
}

/** The photos of a memory's sides that the viewer has been sent, the starter's first. */
export function sidePhotosOf(reveal: Reveal): PhotoFile[] {
	if (reveal.kind !== 'memory') return [];
	const { createdBy, perspectives } = reveal;
	const userIds = new Set([createdBy, ...Object.keys(perspectives)]);
	return [...userIds].flatMap((userId) => perspectives[userId]?.photo ?? []);
}

/** Revealed, and the viewer has opened the envelope. Until then no card or list shows what is in it. */
export function isOpened(reveal: Reveal): boolean {
	return reveal.state === 'revealed' && reveal.stage === 'done';
}

export function coverOf(reveal: Reveal): PhotoFile | undefined {
	return isOpened(reveal) ? sidePhotosOf(reveal)[0] : undefined;
}
