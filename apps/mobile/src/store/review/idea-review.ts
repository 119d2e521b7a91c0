import {
	ideaBodySchema,
	ideaFieldsOf,
	mergeIdea,
	TAG_LABELS,
	type Idea,
	type IdeaFields,
} from '@journal/core';

import { selectCouple } from '@/store/circles/couple';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import { editable, type Write } from '@/store/engine/outbox/write-kind';
import { wordsOf } from '@/store/events/event-writes';
import { selectIdeas } from '@/store/ideas/idea-selectors';
import { ideaBefore, ideaDelete, ideaPut } from '@/store/ideas/idea-writes';
import { deleteIdea, saveIdea } from '@/store/ideas/save-idea';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';

import {
	changesBetween,
	crossingOf,
	DELETE_ANYWAY,
	SAVE_BOTH,
	type Crossing,
	type Outline,
} from './outline';

const SAVE_ANEW = { label: 'Save as a new idea', doneMessage: 'Saved as a new idea' };

/** A refused edit, merged with the idea as it is now, if that is still there. */
export function unsentIdea(write: Write<Idea>, current?: IdeaFields): IdeaFields {
	const mine = ideaFieldsOf(write.payload);
	return current ? mergeIdea(ideaBefore(write), mine, current) : mine;
}

function outlineOf(idea: IdeaFields): Outline {
	const details = [
		idea.setting ? TAG_LABELS[idea.setting] : 'Anywhere',
		idea.cost ? TAG_LABELS[idea.cost] : 'Any cost',
		idea.duration ? TAG_LABELS[idea.duration] : 'Any length',
	];
	return { text: wordsOf(idea), photos: [], details };
}

export function ideaCrossing(state: RootState, stored: StoredWrite): Crossing | undefined {
	const edit = ideaPut.read(stored);
	const id = (edit ?? ideaDelete.read(stored))?.payload.id;
	if (!id) return undefined;
	const shown = selectIdeas(state).get(id);
	if ((edit?.payload ?? shown)?.circleId !== selectCouple(state).openCircleId) return undefined;
	const [current, fieldsBefore] = [shown && editable(shown), ideaBefore(stored)];
	const before = fieldsBefore && outlineOf(fieldsBefore);
	const [code, how] = [stored.refusal?.code, { resolves: stored.id }];

	if (!edit) {
		if (!current || code !== 'stale') return undefined;
		return {
			changes: changesBetween(before, outlineOf(current)),
			result: { ...outlineOf(current), details: [] },
			resend: { ...DELETE_ANYWAY, run: (runtime) => deleteIdea(runtime, current, how) },
		};
	}
	const fields = unsentIdea(edit, current);
	const run = (runtime: Runtime): Promise<string> => saveIdea(runtime, fields, current, how);
	if (!current) return code === 'deleted' ? { resend: { ...SAVE_ANEW, run } } : undefined;
	const canResend = code === 'stale' && ideaBodySchema.safeParse(fields).success;
	return {
		...crossingOf(before, outlineOf(current), outlineOf(fields)),
		resend: canResend ? { ...SAVE_BOTH, run } : undefined,
	};
}
