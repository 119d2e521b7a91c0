import {
	ideaBodySchema,
	ideaFieldsOf,
	ideaFieldsSchema,
	mergeIdea,
	NO_TAGS,
	type Idea,
	type IdeaFields,
} from '@journal/core';

import { useCouple } from '@/hooks/circles/use-couple';
import { useDraftKeys } from '@/hooks/use-draft';
import { useJointForm, type JointForm } from '@/hooks/use-joint-form';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import type { Write } from '@/store/engine/outbox/write-kind';
import { selectCircleIdeas, selectIdeas, type IdeaView } from '@/store/ideas/idea-selectors';
import { deleteIdea, saveIdea } from '@/store/ideas/save-idea';
import { unsentIdea } from '@/store/review/idea-review';

/** Stands for an id in the form of a new idea. */
export const NEW_IDEA = 'new';

export interface IdeaForm extends JointForm<IdeaFields> {
	/** Without one, saving makes a new idea. */
	readonly idea: IdeaView | undefined;
	remove(onRemoved: () => void): void;
}

function useDraftPrefix(): string {
	return `idea:${useCouple().circleId}:`;
}

/** The id of an idea that was deleted while a draft of it was kept. */
export function useStrayIdeaDraft(): string | undefined {
	const prefix = useDraftPrefix();
	const ideas = useAppSelector(selectIdeas);
	const ids = useDraftKeys(prefix).map((key) => key.slice(prefix.length));
	return ids.find((id) => id !== NEW_IDEA && !ideas.has(id));
}

/** `refused` is an edit of that idea to take up again. */
export function useIdeaForm(id: string, refused?: Write<Idea>): IdeaForm {
	const runtime = useRuntime();
	const idea = useAppSelector(selectCircleIdeas).find((one) => one.id === id);
	const prefix = useDraftPrefix();
	const draftKey = refused ? `idea:unsent:${refused.id}` : prefix + id;
	const current = idea && ideaFieldsOf(idea);
	const form = useJointForm<IdeaFields>({
		draftKey,
		fieldsSchema: ideaFieldsSchema,
		bodySchema: ideaBodySchema,
		merge: mergeIdea,
		current,
		initial: refused
			? unsentIdea(refused, idea)
			: (current ?? { ...NO_TAGS, title: '', notes: '' }),
		refused,
		store: (fields, how) => saveIdea(runtime, fields, idea, how),
	});
	return {
		...form,
		idea,
		remove(onRemoved) {
			const how = { draftKey, resolves: refused?.id };
			if (idea) form.finish(() => deleteIdea(runtime, idea, how), onRemoved);
		},
	};
}
