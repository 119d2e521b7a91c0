import { z } from 'zod';

import {
	circleScope,
	idParams,
	optionalText,
	pageOf,
	pageQuery,
	requiredText,
	versionField,
	versionQuery,
} from './fields';
import { LIMITS } from './limits';
import { bare, type RouteTable } from './route';
import { proofField, writeIdField } from './writes';

const ID_MESSAGE = 'ideaId is the id of one of your ideas, or of a suggestion.';
export const ideaIdField = z.string(ID_MESSAGE).regex(/^[a-z\d-]{1,40}$/, ID_MESSAGE);

export const ideaSettingField = z.enum(['home', 'out'], 'setting is home or out.');
export const ideaCostField = z.enum(['free', 'cheap', 'treat'], 'cost is free, cheap or treat.');
export const ideaDurationField = z.enum(
	['hour', 'hours', 'day'],
	'duration is hour, hours or day.',
);

export const ideaBodySchema = circleScope.extend({
	title: requiredText('The idea', LIMITS.title),
	notes: optionalText('The note', LIMITS.ideaNotes).nullish(),
	/** Left out, this and the next two stay as they are. Null clears one. */
	setting: ideaSettingField.nullish(),
	cost: ideaCostField.nullish(),
	duration: ideaDurationField.nullish(),
	/** Checked when given. Null says that the idea is new. */
	baseVersion: versionField.nullish(),
	writeId: writeIdField.optional(),
	/** After a restore: the lost record's, which says who wrote each line. */
	proof: proofField.optional(),
});

/** What a form holds. It accepts unfinished input: `ideaBodySchema` has the rules. */
export const ideaFieldsSchema = z.object({
	title: z.string(),
	notes: z.string(),
	setting: ideaSettingField.nullable(),
	cost: ideaCostField.nullable(),
	duration: ideaDurationField.nullable(),
});

export const ideaSchema = ideaFieldsSchema.extend({
	id: z.string(),
	circleId: z.string(),
	createdBy: z.string(),
	/** Who saved it last. After a restore, it is their device that puts it back. */
	editedBy: z.string(),
	createdAt: z.string(),
	updatedAt: z.string(),
	version: z.int(),
	proof: z.string().optional(),
});

export type Idea = z.infer<typeof ideaSchema>;
export type IdeaBody = z.infer<typeof ideaBodySchema>;
export type IdeaFields = z.infer<typeof ideaFieldsSchema>;

const oneIdea = { ...bare, path: '/ideas/:id', params: idParams } as const;

export const ideaRoutes = {
	putIdea: {
		...oneIdea,
		method: 'PUT',
		summary: 'Create or replace an idea for something to do some day',
		body: ideaBodySchema,
		result: ideaSchema,
	},
	deleteIdea: { ...oneIdea, method: 'DELETE', summary: 'Delete an idea', query: versionQuery },
	listIdeas: {
		...bare,
		method: 'GET',
		path: '/ideas',
		summary: 'The couple’s own ideas, newest first',
		query: pageQuery,
		result: pageOf(ideaSchema),
	},
} as const satisfies RouteTable;
