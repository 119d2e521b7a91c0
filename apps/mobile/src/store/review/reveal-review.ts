import {
	isUnderWay,
	memoryBodySchema,
	mergeWording,
	perspectiveTextField,
	questionTextField,
} from '@journal/core';

import { coupleOf } from '@/store/circles/couple';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import {
	revealReword,
	reword,
	wordingOf,
	wordingSchema,
	type Wording,
} from '@/store/reveals/reveal-reword';
import { selectReveals } from '@/store/reveals/reveal-selectors';
import { revealView } from '@/store/reveals/reveal-view';
import { answerPut, perspectivePut, sidePhotoPut } from '@/store/reveals/reveal-writes';
import { draftOfSide, saveSide, saveSidePhoto, withRefused } from '@/store/reveals/side-draft';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';
import { fullDay } from '@/utils/day-labels';

import { crossingOf, DELETE_ANYWAY, SAVE_BOTH, type Crossing, type Outline } from './outline';

const SEND_ANSWER = { label: 'Send it', doneMessage: 'Answer sent' };
const USE_PHOTO = { label: 'Use this photo', doneMessage: 'Photo changed' };

function outlineOf(text: string, topic: string): Outline {
	return { text, photos: [], details: [`“${topic}”`] };
}

function sideCrossing(state: RootState, stored: StoredWrite): Crossing | undefined {
	const write = perspectivePut.read(stored) ?? answerPut.read(stored);
	const reveal = write && selectReveals(state).get(write.payload.id);
	if (!write || !reveal || !isUnderWay(reveal)) return undefined;
	const view = revealView(reveal, coupleOf(state.session.me, reveal.circleId));
	const { mine, theirs, topic, couple } = view;
	const isQuestion = reveal.kind === 'question';
	if (couple.isReadOnly || (!isQuestion && mine.isCommitted)) return undefined;

	const merged = withRefused(draftOfSide(view), write);
	const before = typeof write.before === 'string' ? write.before : '';
	const code = write.refusal?.code;
	// An answer that would open both is given in its editor, which asks first.
	const canResend =
		(code === 'stale' || code === 'reworded') &&
		!(isQuestion && theirs.isCommitted) &&
		perspectiveTextField.safeParse(merged.text).success;
	const run = (runtime: Runtime): Promise<string> => saveSide(runtime, view, merged);
	return {
		...crossingOf(
			outlineOf(before, write.payload.topic),
			outlineOf(mine.text, topic),
			outlineOf(merged.text, topic),
		),
		resend: canResend ? { ...(code === 'stale' ? SAVE_BOTH : SEND_ANSWER), run } : undefined,
	};
}

function photoCrossing(state: RootState, stored: StoredWrite): Crossing | undefined {
	const write = sidePhotoPut.read(stored);
	const reveal = write && selectReveals(state).get(write.payload.id);
	if (!write || !reveal || !isUnderWay(reveal) || write.refusal?.code !== 'stale')
		return undefined;
	const view = revealView(reveal, coupleOf(state.session.me, reveal.circleId));
	if (view.couple.isReadOnly || view.mine.isCommitted) return undefined;
	const [{ photo }, current] = [write.payload, view.mine.photo];
	const run = (runtime: Runtime): Promise<void> => saveSidePhoto(runtime, view, photo);
	const other = { text: '', photos: current ? [current] : [], details: [] };
	return photo
		? { changes: current && { ...other, removedText: '' }, resend: { ...USE_PHOTO, run } }
		: { result: other, resend: { ...DELETE_ANYWAY, run } };
}

function wordingOutline({ title, date }: Wording): Outline {
	return { text: title, photos: [], details: date ? [fullDay(date)] : [] };
}

function wordingCrossing(state: RootState, stored: StoredWrite): Crossing | undefined {
	const write = revealReword.read(stored);
	const reveal = write && selectReveals(state).get(write.payload.id);
	if (!write || !reveal || reveal.isFrozen || write.refusal?.code !== 'reworded')
		return undefined;
	const [before, theirs] = [wordingSchema.safeParse(write.before).data, wordingOf(reveal)];
	const merged = mergeWording(before, write.payload, theirs);
	const titleField = reveal.kind === 'memory' ? memoryBodySchema.shape.title : questionTextField;
	const run = (runtime: Runtime): Promise<string> =>
		reword(runtime, reveal, merged, { resolves: write.id });
	return {
		...crossingOf(
			before && wordingOutline(before),
			wordingOutline(theirs),
			wordingOutline(merged),
		),
		resend: titleField.safeParse(merged.title).success ? { ...SAVE_BOTH, run } : undefined,
	};
}

export function revealCrossing(state: RootState, stored: StoredWrite): Crossing | undefined {
	return (
		sideCrossing(state, stored) ??
		photoCrossing(state, stored) ??
		wordingCrossing(state, stored)
	);
}
