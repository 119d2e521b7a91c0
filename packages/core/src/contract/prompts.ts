import { z } from 'zod';

import { pageOf, pageQuery } from './fields';
import { bare, type RouteTable } from './route';

export const promptCategoryField = z.enum(
	['memories', 'dreams', 'gratitude', 'unasked'],
	'category is memories, dreams, gratitude or unasked.',
);

export const promptSubjectField = z.enum(['money', 'repair', 'family', 'ageing', 'intimacy']);

const promptSchema = z.object({
	id: z.string(),
	category: promptCategoryField,
	/** Set for the harder ones. Those on intimacy are never today's question. */
	subject: promptSubjectField.optional(),
	text: z.string(),
	/** A question in which the circle has asked it, or null. */
	questionId: z.string().nullable(),
	/** The id to ask it under next. It makes one question, even when both partners ask at once. */
	askAs: z.string(),
});

const todaysQuestionSchema = z.object({
	prompt: promptSchema,
	/** Today's question under this id is one question, whether or not it has been asked yet. */
	askAs: z.string(),
});

export type PromptCategory = z.infer<typeof promptCategoryField>;
export type PromptSubject = z.infer<typeof promptSubjectField>;
export type Prompt = z.infer<typeof promptSchema>;
export type TodaysQuestion = z.infer<typeof todaysQuestionSchema>;

export const promptRoutes = {
	listPrompts: {
		...bare,
		method: 'GET',
		path: '/prompts',
		summary: 'The prompt library, marked where the circle has asked one',
		query: pageQuery.extend({ category: promptCategoryField.optional() }),
		result: pageOf(promptSchema),
	},
	getTodaysQuestion: {
		...bare,
		method: 'GET',
		path: '/prompts/today',
		summary: 'One suggestion a day, the same for both. Null without a partner',
		result: z.object({ today: todaysQuestionSchema.nullable() }),
	},
} as const satisfies RouteTable;
