import { dayKeyAt, letterTextField, mergeLetter } from '@journal/core';

import { selectCouple } from '@/store/circles/couple';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import type { Write } from '@/store/engine/outbox/write-kind';
import { timeOfName } from '@/store/engine/records';
import { selectLetters } from '@/store/letters/letter-selectors';
import {
	letterContentSchema,
	letterDelete,
	letterPut,
	type LetterContent,
	type LetterPayload,
} from '@/store/letters/letter-writes';
import { contentOf, deleteLetter, editLetter, saveLetter } from '@/store/letters/save-letter';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';
import { momentLabel } from '@/utils/letter-labels';

import { crossingOf, deletionCrossingOf, SAVE_BOTH, type Crossing, type Outline } from './outline';

function outliner({ session }: RootState, write: StoredWrite): (content: LetterContent) => Outline {
	const day = dayKeyAt(new Date(timeOfName(write.id)), session.timeZone);
	return (content) => ({
		text: content.text,
		photos: [],
		details: [`Opens ${momentLabel(content, day, session.timeZone)}`],
	});
}

function beforeOf({ before }: StoredWrite): LetterContent | undefined {
	return letterContentSchema.safeParse(before).data;
}

function editCrossing(state: RootState, write: Write<LetterPayload>): Crossing | undefined {
	const { payload } = write;
	const isKnown = ['stale', 'locked', 'deleted'].includes(write.refusal?.code ?? '');
	if (!isKnown || payload.circleId !== selectCouple(state).openCircleId) return undefined;
	const how = { resolves: write.id };
	const outlineOf = outliner(state, write);
	const current = selectLetters(state).get(payload.id);
	const before = beforeOf(write);
	const merged = current && mergeLetter(before, contentOf(payload), contentOf(current));
	if (!merged || current.openedAt || !letterTextField.safeParse(merged.text).success) {
		const run = (runtime: Runtime): Promise<string> =>
			saveLetter(runtime, { ...payload, id: runtime.services.random.uuid() }, how);
		const resend = { label: 'Send as a new letter', doneMessage: 'Letter sent', run };
		return { result: outlineOf(payload), resend };
	}
	return {
		...crossingOf(before && outlineOf(before), outlineOf(current), outlineOf(merged)),
		resend: { ...SAVE_BOTH, run: (runtime) => editLetter(runtime, current, merged, how) },
	};
}

function deletionCrossing(state: RootState, write: Write<{ id: string }>): Crossing | undefined {
	const current = selectLetters(state).get(write.payload.id);
	if (!current || current.openedAt || write.refusal?.code !== 'stale') return undefined;
	const [before, outlineOf] = [beforeOf(write), outliner(state, write)];
	const run = (runtime: Runtime): Promise<string> =>
		deleteLetter(runtime, current, { resolves: write.id });
	return {
		...deletionCrossingOf(before && outlineOf(before), outlineOf(current), run),
		result: outlineOf(current),
	};
}

export function letterCrossing(state: RootState, stored: StoredWrite): Crossing | undefined {
	const [edit, deletion] = [letterPut.read(stored), letterDelete.read(stored)];
	return (edit && editCrossing(state, edit)) ?? (deletion && deletionCrossing(state, deletion));
}
