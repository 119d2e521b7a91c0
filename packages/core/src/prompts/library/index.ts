import { promptCategoryField, type Prompt, type PromptCategory } from '../../contract/reveals';

import { DREAM_PROMPTS } from './dreams';
import { GRATITUDE_PROMPTS } from './gratitude';
import { MEMORY_PROMPTS } from './memories';
import { UNASKED_PROMPTS } from './unasked';

export type LibraryPrompt = Omit<Prompt, 'questionId' | 'askAs'>;

const TEXTS: Readonly<Record<PromptCategory, Readonly<Record<string, string>>>> = {
	memories: MEMORY_PROMPTS,
	dreams: DREAM_PROMPTS,
	gratitude: GRATITUDE_PROMPTS,
	unasked: UNASKED_PROMPTS,
};

const numberOf = ({ id }: LibraryPrompt): number => Number(id.split('-')[1]);

/** The categories take turns, so that any page of the whole library is a mix. */
export const LIBRARY: readonly LibraryPrompt[] = promptCategoryField.options
	.flatMap((category) =>
		Object.entries(TEXTS[category]).map(([id, text]) => ({ id, category, text })),
	)
	.sort((one, other) => numberOf(one) - numberOf(other));

export const PROMPTS_BY_ID: ReadonlyMap<string, LibraryPrompt> = new Map(
	LIBRARY.map((prompt) => [prompt.id, prompt]),
);
