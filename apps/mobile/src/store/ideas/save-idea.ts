import { ideaFieldsOf, type IdeaFields } from '@journal/core';

import { agreedId } from '@/store/circles/agreed-id';
import { selectCouple } from '@/store/circles/couple';
import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import type { Runtime } from '@/store/runtime';

import type { IdeaView } from './idea-selectors';
import { ideaDelete, ideaPut } from './idea-writes';

type How = Pick<EnqueueOptions, 'draftKey' | 'resolves'>;

/** Queues `fields` over an idea as it was seen, or as a new one, under `id` if given. Resolves to its id. */
export async function saveIdea(
	runtime: Runtime,
	fields: IdeaFields,
	over?: IdeaView,
	{ id, ...how }: How & { readonly id?: string } = {},
): Promise<string> {
	const { me, circleId } = selectCouple(runtime.store.getState());
	const now = new Date(runtime.services.clock.now()).toISOString();
	const origin = over ?? {
		id: id ?? runtime.services.random.uuid(),
		circleId: circleId ?? '',
		createdBy: me.id,
		createdAt: now,
		version: 0,
	};
	const idea = { ...origin, ...ideaFieldsOf(fields), editedBy: me.id, updatedAt: now };
	const options = { ...how, base: over?.base, before: over && ideaFieldsOf(over) };
	await runtime.account().enqueue(ideaPut, idea, options);
	return idea.id;
}

export function keepSuggestion(runtime: Runtime, suggestion: IdeaFields): Promise<string> {
	const id = agreedId(runtime, 'idea', suggestion.title);
	return saveIdea(runtime, suggestion, undefined, { id });
}

/** It is held if the idea has changed since it was `seen`. */
export async function deleteIdea(runtime: Runtime, seen: IdeaView, how?: How): Promise<string> {
	const options = { ...how, base: seen.base, before: ideaFieldsOf(seen) };
	return runtime.account().enqueue(ideaDelete, { id: seen.id }, options);
}
