import { z } from 'zod';

import { daysBetween } from '../rules/day-keys';
import { ZONE_SPREAD_DAYS } from '../rules/events/occurrences';

import {
	circleScope,
	dayKeyField,
	idField,
	idParams,
	instantField,
	pageOf,
	pageQuery,
	requiredText,
	versionField,
	versionQuery,
} from './fields';
import { LIMITS } from './limits';
import { bare, type RouteTable } from './route';
import { writeIdField } from './writes';

export const letterTextField = requiredText('A letter', LIMITS.letterText);

const openingField = instantField.refine(
	(instant) => instant >= '1900' && instant < '2200',
	'Use a time in the years 1900 to 2199.',
);

const letterBodySchema = circleScope
	.extend({
		text: letterTextField,
		/** When it opens. A moment that has passed opens it at once. */
		opensAt: openingField.nullish(),
		/** The day that it stays on. Without `opensAt`, it opens that day at 09:00 for the recipient. */
		opensOn: dayKeyField.nullish(),
		/** Postponing this event postpones the letter by as much. Nothing brings it forward. */
		eventId: idField.nullish(),
		/** The moment is the event's start as the author saw it, so a later start postpones it at once. */
		isAtStart: z.boolean('isAtStart is true or false.').optional(),
		/** It does not open once its event is deleted. Left out, it is true at the start of a plan. */
		isSurprise: z.boolean('isSurprise is true or false.').optional(),
		/** When a queued letter was written on the device. It becomes a new letter's createdAt. */
		writtenAt: instantField.optional(),
		/** Checked when given. */
		baseVersion: versionField.nullish(),
		writeId: writeIdField.optional(),
	})
	.refine(({ opensAt, opensOn }) => Boolean(opensAt ?? opensOn), {
		path: ['opensAt'],
		error: 'Say when the letter opens, with opensAt or opensOn.',
	})
	.refine(
		({ opensAt, opensOn }) =>
			!opensAt ||
			!opensOn ||
			Math.abs(daysBetween(opensOn, opensAt.slice(0, 10))) <= ZONE_SPREAD_DAYS,
		{ path: ['opensOn'], error: 'opensOn has to be the day of opensAt.' },
	);

export const letterSchema = z.object({
	id: z.string(),
	circleId: z.string(),
	authorId: z.string(),
	text: z.string(),
	opensOn: z.string(),
	/** Null for the recipient's morning, whose instant would tell the author where they are. */
	opensAt: z.string().nullable(),
	eventId: z.string().nullable(),
	/** It holds the details of a plan. */
	isSurprise: z.boolean(),
	/** Null while it waits, and until then only its author is given it. */
	openedAt: z.string().nullable(),
	/** The partner wrote it, and the caller has yet to open its envelope. Its author always gets false. */
	isNew: z.boolean(),
	createdAt: z.string(),
	/** Its author's last change. A postponement changes neither this nor the version. */
	updatedAt: z.string(),
	/** Only the author gets the version. */
	version: z.int().optional(),
});

export type Letter = z.infer<typeof letterSchema>;
export type LetterBody = z.infer<typeof letterBodySchema>;

const oneLetter = { ...bare, path: '/letters/:id', params: idParams } as const;

export const letterRoutes = {
	putLetter: {
		...oneLetter,
		method: 'PUT',
		summary: 'Write the partner a letter that opens later, or change one that is waiting',
		body: letterBodySchema,
		result: letterSchema,
	},
	getLetter: {
		...oneLetter,
		method: 'GET',
		summary: 'One letter. For the partner it is unknown until it opens',
		result: letterSchema,
	},
	deleteLetter: {
		...oneLetter,
		method: 'DELETE',
		summary: 'Delete the caller’s letter before it opens',
		query: versionQuery,
	},
	markLetterSeen: {
		...oneLetter,
		method: 'POST',
		path: '/letters/:id/seen',
		summary: 'Record that the caller has opened a letter’s envelope. Its author learns nothing',
	},
	listLetters: {
		...bare,
		method: 'GET',
		path: '/letters',
		summary: 'The letters that have opened, and the caller’s waiting ones, latest day first',
		query: pageQuery,
		result: pageOf(letterSchema),
	},
} as const satisfies RouteTable;
