import { isSame, sidePhotosOf, starterOf, textBy, topicOf, type Reveal } from '@journal/core';

import {
	STALE,
	step,
	type Repair,
	type Healer,
	type HealingContext,
	type Step,
} from '@/store/engine/healing/healer';

import { answerWithdraw, memoryFinish, questionPass, revealRemove } from './reveal-repeats';
import { revealReword, wordingOf } from './reveal-reword';
import { revealStart, type StartPayload } from './reveal-start';
import { answerPut, envelopeOpen, perspectivePut, sidePhotoPut } from './reveal-writes';

const label = 'Memories and questions';

function targetOf(reveal: Reveal) {
	return { kind: reveal.kind, id: reveal.id, circleId: reveal.circleId, topic: topicOf(reveal) };
}

function startOf(reveal: Reveal): StartPayload {
	const common = { id: reveal.id, circleId: reveal.circleId, writtenAt: reveal.createdAt };
	return reveal.kind === 'memory'
		? { ...common, kind: 'memory', text: reveal.title, date: reveal.date, proof: reveal.proof }
		: { ...common, kind: 'question', text: reveal.text, promptId: reveal.promptId };
}

function textsOf(reveal: Reveal): Record<string, string | undefined> {
	const sides = reveal.kind === 'memory' ? reveal.perspectives : reveal.answers;
	return Object.fromEntries(Object.entries(sides).map(([userId, { text }]) => [userId, text]));
}

/** The backup has a text of the partner's that this device saw withdrawn. */
function showsWithdrawn(held: Reveal, served: Reveal, { userId, lost }: HealingContext): boolean {
	return Object.keys(textsOf(served)).some((id) => {
		const committedAt = id === userId ? null : textBy(served, id)?.committedAt;
		return committedAt && committedAt <= lost.after && !textBy(held, id);
	});
}

/**
 * The second text in opens both, so its author is asked, also when it is second only because of a
 * restore. Nobody is asked twice: for a reveal that they saw, or where the partner saw their text waiting.
 */
function mayReveal(held: Reveal, served: Reveal | undefined, userId: string): boolean {
	return held.state === 'revealed' || Boolean(served && textBy(served, userId)?.committedAt);
}

/** A finished side goes back as a draft, since finishing it now would open both. */
function isToFinishAgain(held: Reveal, served: Reveal | undefined, userId: string): boolean {
	const isFinished = held.kind === 'memory' && Boolean(textBy(held, userId)?.committedAt);
	return isFinished && served?.stage === 'partner_ready' && !mayReveal(held, served, userId);
}

function photoSteps(held: Reveal, served: Reveal | undefined, { userId }: HealingContext): Step[] {
	const [photo = null, stored] = [textBy(held, userId)?.photo, served && textBy(served, userId)];
	if (stored?.committedAt || photo?.path === stored?.photo?.path) return [];
	return [step(sidePhotoPut, { ...targetOf(held), photo }, { label })];
}

function sideSteps(held: Reveal, served: Reveal | undefined, healing: HealingContext): Step[] {
	const { userId } = healing;
	const [mine, stored] = [textBy(held, userId), served && textBy(served, userId)];
	const isRewritten = mine?.text !== stored?.text;
	const version = served?.ownVersion ?? 0;
	const isBehind = version < held.ownVersion;
	const how = { label, base: isBehind || !isRewritten ? version : STALE };
	if (!mine?.text)
		return stored?.committedAt && isBehind ? [step(answerWithdraw, targetOf(held), how)] : [];

	const side = { ...targetOf(held), userId, text: mine.text };
	if (!mine.committedAt || isToFinishAgain(held, served, userId))
		return isRewritten ? [step(perspectivePut, side, how)] : [];
	if (!isRewritten && stored?.committedAt) return [];
	if (served && showsWithdrawn(held, served, healing)) return [];
	const commit = {
		...side,
		writtenAt: mine.committedAt,
		mayReveal: mayReveal(held, served, userId),
	};
	return [
		held.kind === 'memory' ? step(memoryFinish, commit, how) : step(answerPut, commit, how),
	];
}

/** Up to the reveal. Only the one who started it can start it again. */
function openSteps(held: Reveal, served: Reveal | undefined, healing: HealingContext): Step[] {
	const isStarter = starterOf(held) === healing.userId;
	if (!healing.isOpen(held.circleId) || (!served && !isStarter)) return [];
	const isReworded = served && !served.isFrozen && !isSame(wordingOf(held), wordingOf(served));
	const proof = held.kind === 'memory' ? held.proof : undefined;
	const isPassed = held.state === 'passed' && (!served || served.state === 'pending');
	return [
		...(served ? [] : [step(revealStart, startOf(held), { label })]),
		...(isStarter && isReworded
			? [
					step(
						revealReword,
						{ ...targetOf(held), ...wordingOf(held), proof },
						{ label, before: wordingOf(served) },
					),
				]
			: []),
		...photoSteps(held, served, healing),
		...sideSteps(held, served, healing),
		...(isPassed ? [step(questionPass, targetOf(held), { label })] : []),
	];
}

/** A reveal stays as it was first seen, for as long as the server's differs. */
function repairRevealed(
	held: Reveal,
	served: Reveal | undefined,
	healing: HealingContext,
): Repair<Reveal> {
	if (served?.state !== 'revealed')
		return { keep: held, steps: openSteps(held, served, healing) };
	// Only deleting an account takes a text out of a reveal.
	if (Object.keys(textsOf(served)).length < Object.keys(textsOf(held)).length) return {};

	const isOpened = held.stage === 'done' && served.stage !== 'done';
	const steps = isOpened ? [step(envelopeOpen, targetOf(held))] : [];
	const isChanged =
		!isSame(textsOf(held), textsOf(served)) ||
		topicOf(held) !== topicOf(served) ||
		sidePhotosOf(held).length !== sidePhotosOf(served).length;
	if (!isChanged) return { steps };
	const stage = served.stage === 'done' ? 'done' : held.stage;
	return { steps, isChanged, keep: { ...held, stage } };
}

function repairRemoved(served: Reveal | undefined, healing: HealingContext): Repair<Reveal> {
	if (!served) return { keep: null };
	if (served.state === 'revealed' || served.createdAt > healing.lost.until) return {};
	const mayRemove = starterOf(served) === healing.userId || served.state === 'removed';
	const remove = step(revealRemove, targetOf(served), { label: 'Deletions' });
	return { keep: null, steps: mayRemove && healing.isOpen(served.circleId) ? [remove] : [] };
}

/** As the server leaves a reveal when the partner deletes their account. */
function ownPartOf(reveal: Reveal, userId: string): Reveal {
	const own = <Side>(sides: Record<string, Side>): Record<string, Side> =>
		Object.fromEntries(Object.entries(sides).filter(([id]) => id === userId));
	return reveal.kind === 'memory'
		? { ...reveal, perspectives: own(reveal.perspectives) }
		: { ...reveal, answers: own(reveal.answers) };
}

export const revealHealer: Healer<Reveal> = {
	repair(held, served, healing) {
		if (!held) return served === null ? {} : repairRemoved(served, healing);
		if (healing.isErased(held.circleId)) {
			const ownText = textsOf(held)[healing.userId];
			const isLost = ownText && ownText !== (served && textsOf(served)[healing.userId]);
			return isLost ? { keep: ownPartOf(held, healing.userId) } : {};
		}
		// A prompt is asked again under the same id, so its removal may be older than this asking.
		const isAskedAgain =
			held.kind === 'question' &&
			held.promptId !== null &&
			held.createdAt > healing.lost.after;
		if (served === null && !isAskedAgain)
			return held.state === 'revealed' ? { keep: held } : {};

		if (held.state === 'revealed') return repairRevealed(held, served ?? undefined, healing);
		const steps = openSteps(held, served ?? undefined, healing);
		const isUnfinished = isToFinishAgain(held, served ?? undefined, healing.userId);
		const missed = isUnfinished ? 'Memories to finish again' : undefined;
		// Its owner's side has been written since, and that is what they should see from now on.
		const isOvertaken = served && served.ownVersion > held.ownVersion;
		if (isOvertaken && steps.every(({ kind }) => healing.queued.includes(kind)))
			return { missed };
		const isUnderWay = steps.some(
			({ kind }) => healing.isSending || !healing.queued.includes(kind),
		);
		const isOnlyHere =
			!served ||
			showsWithdrawn(held, served, healing) ||
			(!healing.isOpen(held.circleId) && served.ownVersion < held.ownVersion);
		return isUnderWay || isOnlyHere ? { steps, missed, keep: held } : { missed };
	},
	versions: {
		of: ({ ownVersion }) => ownVersion,
		areAlike: (held, served, userId) => textsOf(held)[userId] === textsOf(served)[userId],
	},
};
