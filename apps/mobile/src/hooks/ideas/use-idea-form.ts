import {
	ideaBodySchema,
	ideaFieldsOf,
	ideaFieldsSchema,
	isSame,
	mergeIdea,
	NO_TAGS,
	type Idea,
	type IdeaFields,
} from '@journal/core';
import { useState } from 'react';
import { z } from 'zod';

import { useCouple } from '@/hooks/circles/use-couple';
import { useAttempt } from '@/hooks/use-attempt';
import { useDraft, useDraftKeys } from '@/hooks/use-draft';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import type { Write } from '@/store/engine/outbox/write-kind';
import { selectCircleIdeas, selectIdeas, type IdeaView } from '@/store/ideas/idea-selectors';
import { deleteIdea, saveIdea } from '@/store/ideas/save-idea';
import { unsentIdea } from '@/store/review/idea-review';

/** Stands for an id in the form of a new idea. */
export const NEW_IDEA = 'new';

const formSchema = z.object({
	fields: ideaFieldsSchema,
	/** The idea that these fields are a change of. */
	before: ideaFieldsSchema.nullable(),
	/** Changes from another device have been merged in. */
	wasMerged: z.boolean().optional(),
	resolves: z.string().optional(),
});

type FormValue = z.infer<typeof formSchema>;

export interface IdeaForm extends Pick<FormValue, 'fields' | 'wasMerged'> {
	/** Without one, saving makes a new idea. */
	readonly idea: IdeaView | undefined;
	readonly wasDeleted: boolean;
	readonly errors: Readonly<Partial<Record<keyof IdeaFields, string>>>;
	readonly saveError: string | null;
	readonly isRestored: boolean;
	readonly isSaving: boolean;
	change(fields: Partial<IdeaFields>): void;
	discard(): void;
	save(onSaved: () => void): void;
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

/** The form, with whatever has been saved to the idea since it was opened. */
function followIdea(value: FormValue, idea: IdeaView | undefined): FormValue {
	const before = idea && ideaFieldsOf(idea);
	if (!before || isSame(before, value.before)) return value;
	const fields = mergeIdea(value.before ?? undefined, value.fields, before);
	return {
		...value,
		fields,
		before,
		wasMerged: value.wasMerged || !isSame(fields, value.fields),
	};
}

/** `refused` is an edit of that idea to take up again. */
export function useIdeaForm(id: string, refused?: Write<Idea>): IdeaForm {
	const runtime = useRuntime();
	const idea = useAppSelector(selectCircleIdeas).find((one) => one.id === id);
	const prefix = useDraftPrefix();
	const draftKey = refused ? `idea:unsent:${refused.id}` : prefix + id;
	const seen = idea ? ideaFieldsOf(idea) : null;
	const draft = useDraft(draftKey, formSchema, {
		fields: refused
			? unsentIdea(refused, idea)
			: (seen ?? { ...NO_TAGS, title: '', notes: '' }),
		before: seen,
		resolves: refused?.id,
	});
	const { run, isBusy, error } = useAttempt();
	const [wasTried, setWasTried] = useState(false);
	const { fields, before, wasMerged } = followIdea(draft.value, idea);
	const issues = ideaBodySchema.safeParse(fields).error?.issues ?? [];
	const how = { draftKey, resolves: refused?.id };

	function finish(task: () => Promise<unknown>, onDone: () => void): void {
		void run(() => draft.save(task).then(onDone));
	}

	return {
		idea,
		fields,
		wasMerged,
		wasDeleted: !idea && (before !== null || refused?.refusal?.code === 'deleted'),
		errors: wasTried
			? Object.fromEntries(issues.map(({ path, message }) => [path[0], message]))
			: {},
		saveError: error,
		isRestored: draft.isRestored,
		isSaving: isBusy,
		change: (next) =>
			draft.setValue((stored) => {
				const now = followIdea(stored, idea);
				return { ...now, fields: { ...now.fields, ...next } };
			}),
		discard: draft.discard,
		save(onSaved) {
			setWasTried(true);
			if (issues.length === 0) finish(() => saveIdea(runtime, fields, idea, how), onSaved);
		},
		remove(onRemoved) {
			if (idea) finish(() => deleteIdea(runtime, idea, how), onRemoved);
		},
	};
}
