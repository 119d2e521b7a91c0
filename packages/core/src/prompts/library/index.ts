import {
	promptCategoryField,
	type Prompt,
	type PromptCategory,
	promptSubjectField,
	type PromptSubject,
} from '../../contract/prompts';

import { AGEING_PROMPTS } from './ageing';
import { DREAM_PROMPTS } from './dreams';
import { FAMILY_PROMPTS } from './family';
import { GRATITUDE_PROMPTS } from './gratitude';
import { INTIMACY_PROMPTS } from './intimacy';
import { MEMORY_PROMPTS } from './memories';
import { MONEY_PROMPTS } from './money';
import { REPAIR_PROMPTS } from './repair';
import { UNASKED_PROMPTS } from './unasked';

export type LibraryPrompt = Omit<Prompt, 'questionId' | 'askAs'>;

const TEXTS: Readonly<Record<PromptCategory, Readonly<Record<string, string>>>> = {
	memories: MEMORY_PROMPTS,
	dreams: DREAM_PROMPTS,
	gratitude: GRATITUDE_PROMPTS,
	unasked: UNASKED_PROMPTS,
};

/** The harder subjects. They are all among the things that people rarely ask. */
const SUBJECTS: Readonly<Record<PromptSubject, Readonly<Record<string, string>>>> = {
	money: MONEY_PROMPTS,
	repair: REPAIR_PROMPTS,
	family: FAMILY_PROMPTS,
	ageing: AGEING_PROMPTS,
	intimacy: INTIMACY_PROMPTS,
};

const numberOf = ({ id }: LibraryPrompt): number => Number(id.split('-')[1]);

/** The categories take turns, so that a page of the library is a mix. The subjects come last. */
export const LIBRARY: readonly LibraryPrompt[] = [
	...promptCategoryField.options.flatMap((category) =>
		Object.entries(TEXTS[category]).map(([id, text]) => ({ id, category, text })),
	),
	...promptSubjectField.options.flatMap((subject) =>
		Object.entries(SUBJECTS[subject]).map(([id, text]) => ({
			id,
			category: 'unasked' as const,
			subject,
			text,
		})),
	),
].sort((one, other) => numberOf(one) - numberOf(other));

export const PROMPTS_BY_ID: ReadonlyMap<string, LibraryPrompt> = new Map(
	LIBRARY.map((prompt) => [prompt.id, prompt]),
);
