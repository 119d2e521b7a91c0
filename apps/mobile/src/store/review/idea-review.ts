import {
	ideaBodySchema,
	ideaFieldsOf,
	mergeIdea,
	TAG_LABELS,
	type Idea,
	type IdeaFields,
} from '@journal/core';

import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import { editable, type Write } from '@/store/engine/outbox/write-kind';
import { wordsOf } from '@/store/events/event-writes';
import { selectIdeas } from '@/store/ideas/idea-selectors';
import { ideaBefore, ideaDelete, ideaPut } from '@/store/ideas/idea-writes';
import { deleteIdea, saveIdea } from '@/store/ideas/save-idea';
import type { RootState } from '@/store/store';

import { jointCrossing } from './joint-review';
import type { Crossing, Outline } from './outline';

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

export function ideaCrossing(state: RootState, write: StoredWrite): Crossing | undefined {
	const edit = ideaPut.read(write);
	const id = (edit ?? ideaDelete.read(write))?.payload.id;
	if (!id) return undefined;
	const shown = selectIdeas(state).get(id);
	return jointCrossing(state, {
		noun: 'idea',
		write,
		current: shown && editable(shown),
		before: ideaBefore(write),
		edit: edit && { circleId: edit.payload.circleId, fields: unsentIdea(edit, shown) },
		bodySchema: ideaBodySchema,
		outlineOf,
		save: saveIdea,
		remove: deleteIdea,
	});
}
