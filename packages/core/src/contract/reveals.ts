import { z } from 'zod';

import {
	circleScope,
	dayKeyField,
	idParams,
	optionalText,
	pageOf,
	pageQuery,
	requiredText,
	versionField,
	versionQuery,
} from './fields';
import { LIMITS } from './limits';
import { photoFileSchema, photoPathField } from './photos';
import { bare, type RouteTable } from './route';
import { proofField, putBackFields, writeIdField } from './writes';

/** Where an item stands for one viewer. Lists run from the last of these to the first. */
export const stageField = z.enum(['done', 'their_turn', 'your_turn', 'partner_ready', 'sealed']);

const revealFields = {
	id: z.string(),
	circleId: z.string(),
	stage: stageField,
	/** Someone has committed a text, so the wording can no longer change. */
	isFrozen: z.boolean(),
	/** The `baseVersion` of the caller's next write, also when they have no text. */
	ownVersion: z.int(),
	/** When each partner sent their one nudge. */
	nudges: z.record(z.string(), z.string()),
	createdAt: z.string(),
	revealedAt: z.string().nullable(),
	/** Its Timeline day: that of the reveal, in the zone of the one who finished last. */
	revealedOn: z.string().nullable(),
	/** It was started before a restore and written to after it, so an earlier reveal may have been lost. */
	spansRestore: z.literal(true).optional(),
};

/** Only the author gets `version` and, before the reveal, `text`. */
const sealedText = z.object({ text: z.string().optional(), version: z.int().optional() });

export const memorySchema = z.object({
	...revealFields,
	kind: z.literal('memory'),
	title: z.string(),
	date: z.string(),
	createdBy: z.string(),
	/** Given while the title is the words of the one who did not start it. */
	proof: z.string().optional(),
	/** A removed memory is shown only to a partner who had a draft in it. */
	state: z.enum(['open', 'revealed', 'removed']),
	perspectives: z.record(
		z.string(),
		sealedText.extend({
			finishedAt: z.string().nullable(),
			/** Sealed with the text. `GET /photo-links` gives its links. */
			photo: photoFileSchema.optional(),
		}),
	),
});

export const questionSchema = z.object({
	...revealFields,
	kind: z.literal('question'),
	promptId: z.string().nullable(),
	text: z.string(),
	askedBy: z.string(),
	state: z.enum(['pending', 'revealed', 'passed']),
	answers: z.record(z.string(), sealedText.extend({ answeredAt: z.string() })),
});

export const FUTURE_MEMORY = 'That day hasn’t come yet. A memory tells of one that has.';

/** A title or a question as the caller saw it. */
const seenWording = optionalText('The wording', LIMITS.questionText);

export const memoryBodySchema = circleScope.extend({
	title: requiredText('The title', LIMITS.title),
	date: dayKeyField,
	/** What a change was made from, checked when given. With null, it only ever creates. */
	before: z.object({ title: seenWording, date: dayKeyField }).nullish(),
	writeId: writeIdField.optional(),
	...putBackFields,
	/** After a restore: the lost record's, which says that the title is the partner's. */
	proof: proofField.optional(),
});

export const questionTextField = requiredText('A question', LIMITS.questionText);
export const perspectiveTextField = optionalText('Your side', LIMITS.sealedText);
export const answerTextField = requiredText('An answer', LIMITS.sealedText);

const questionBodySchema = circleScope
	.extend({
		promptId: z.string('promptId is the id of a prompt.').max(64).nullish(),
		text: questionTextField.nullish(),
		/** What a change was made from, checked when given. With null, it only ever creates. */
		before: z.object({ text: seenWording }).nullish(),
		writeId: writeIdField.optional(),
		...putBackFields,
	})
	.refine(
		({ promptId, text }) => Boolean(promptId) !== Boolean(text),
		'Either pick a prompt or write a question.',
	);

const versioned = circleScope.extend({
	baseVersion: versionField.nullish(),
	writeId: writeIdField.optional(),
});
const committing = versioned.extend({
	/** With false, a write that would cause the reveal is refused, so that the app can ask first. */
	mayReveal: z.boolean().optional(),
	/** The question or the memory's title as its author saw it. It is checked when given. */
	wording: seenWording.nullish(),
	...putBackFields,
});

const waitingCountsSchema = z.object({ memories: z.int(), questions: z.int() });

export type RevealStage = z.infer<typeof stageField>;
export type Memory = z.infer<typeof memorySchema>;
export type Question = z.infer<typeof questionSchema>;
export type Reveal = Memory | Question;
export type RevealKind = Reveal['kind'];
export type QuestionBody = z.infer<typeof questionBodySchema>;
export type WaitingCounts = z.infer<typeof waitingCountsSchema>;

const memory = { ...bare, params: idParams, result: memorySchema } as const;
const question = { ...bare, params: idParams, result: questionSchema } as const;

const remove = {
	...bare,
	method: 'DELETE',
	params: idParams,
	query: circleScope,
	summary: 'Remove it before the reveal, unless the partner has committed a text',
} as const;
const nudge = {
	method: 'POST',
	summary: 'Send the one nudge, while waiting for the partner',
	body: circleScope,
} as const;
const open = {
	method: 'POST',
	summary: 'Record that the caller has opened the envelope',
	body: circleScope,
} as const;

export const revealRoutes = {
	listMemories: {
		...bare,
		method: 'GET',
		path: '/memories',
		summary: 'Memories: those that wait on the caller, then the newest',
		query: pageQuery,
		result: pageOf(memorySchema),
	},
	getMemory: { ...memory, method: 'GET', path: '/memories/:id', summary: 'One memory' },
	putMemory: {
		...memory,
		method: 'PUT',
		path: '/memories/:id',
		summary: 'Create a memory, or change its title and date before anyone has finished',
		body: memoryBodySchema,
	},
	putPerspective: {
		...memory,
		method: 'PUT',
		path: '/memories/:id/perspective',
		summary: 'Save the caller’s draft, of which the partner learns nothing',
		body: versioned.extend({ text: perspectiveTextField }),
	},
	putMemoryPhoto: {
		...memory,
		method: 'PUT',
		path: '/memories/:id/photo',
		summary: 'Set the photo of the caller’s side before finishing, or remove it with null',
		body: circleScope.extend({
			path: photoPathField.nullable(),
			/** The photos that its author knows of. Any other is not replaced. */
			replaces: z.array(photoPathField).max(100).optional(),
			writeId: writeIdField.optional(),
		}),
	},
	finishMemory: {
		...memory,
		method: 'POST',
		path: '/memories/:id/finish',
		summary: 'Lock the caller’s perspective. The second to finish reveals both',
		body: committing.extend({ text: perspectiveTextField.optional() }),
	},
	removeMemory: { ...remove, path: '/memories/:id' },
	nudgeMemory: { ...memory, ...nudge, path: '/memories/:id/nudge' },
	openMemory: { ...memory, ...open, path: '/memories/:id/open' },

	listQuestions: {
		...bare,
		method: 'GET',
		path: '/questions',
		summary: 'Questions: those that wait on the caller, then the newest',
		query: pageQuery,
		result: pageOf(questionSchema),
	},
	getQuestion: { ...question, method: 'GET', path: '/questions/:id', summary: 'One question' },
	putQuestion: {
		...question,
		method: 'PUT',
		path: '/questions/:id',
		summary: 'Ask a question, or reword it before anyone has answered',
		body: questionBodySchema,
	},
	putAnswer: {
		...question,
		method: 'PUT',
		path: '/questions/:id/answer',
		summary: 'Give or edit the caller’s answer. The second answer reveals both',
		body: committing.extend({ text: answerTextField }),
	},
	withdrawAnswer: {
		...question,
		method: 'DELETE',
		path: '/questions/:id/answer',
		summary: 'Take back the caller’s answer before the reveal',
		query: circleScope.extend(versionQuery.shape),
	},
	passQuestion: {
		...question,
		method: 'POST',
		path: '/questions/:id/pass',
		summary: '“Not this one”: close a question unrevealed',
		body: circleScope,
	},
	removeQuestion: { ...remove, path: '/questions/:id' },
	nudgeQuestion: { ...question, ...nudge, path: '/questions/:id/nudge' },
	openQuestion: { ...question, ...open, path: '/questions/:id/open' },

	getWaitingCounts: {
		...bare,
		method: 'GET',
		path: '/waiting',
		summary: 'How many memories and questions wait on the caller',
		result: waitingCountsSchema,
	},
} as const satisfies RouteTable;
