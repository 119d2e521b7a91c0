import { z } from 'zod';

import {
	circleScope,
	dayKeyField,
	dayParams,
	idParams,
	instantField,
	itemsOf,
	moodField,
	optionalText,
	pageOf,
	pageQuery,
	requiredText,
	versionField,
	versionQuery,
} from './fields';
import { LIMITS } from './limits';
import { photoPathField, photoSchema } from './photos';
import { bare, type RouteTable } from './route';
import { writeIdField } from './writes';

export const visibilityField = z.enum(['shared', 'private'], 'visibility is shared or private.');

const PLACE_MESSAGE = 'That place is not on the globe.';
export const placeField = z.object({
	lat: z.number(PLACE_MESSAGE).min(-90, PLACE_MESSAGE).max(90, PLACE_MESSAGE),
	lng: z.number(PLACE_MESSAGE).min(-180, PLACE_MESSAGE).max(180, PLACE_MESSAGE),
	label: requiredText('The place’s name', LIMITS.placeLabel),
});

export const entryBodySchema = circleScope.extend({
	text: requiredText('An entry', LIMITS.entryText),
	visibility: visibilityField,
	dayKey: dayKeyField,
	mood: moodField.nullish(),
	photoPaths: z
		.array(photoPathField)
		.max(LIMITS.premiumPhotos, `An entry holds at most ${LIMITS.premiumPhotos} photos.`)
		.refine((paths) => new Set(paths).size === paths.length, 'A photo is attached twice.')
		.optional(),
	place: placeField.nullish(),
	/** When a queued entry was first saved on the device. It becomes a new entry's createdAt. */
	writtenAt: instantField.optional(),
	baseVersion: versionField.nullish(),
	writeId: writeIdField.optional(),
});

const sealedEntryBodySchema = entryBodySchema
	.pick({ photoPaths: true, baseVersion: true, writeId: true })
	.extend({
		ciphertext: z
			.string('The ciphertext is missing.')
			.max(
				LIMITS.ciphertext,
				`A ciphertext has at most ${LIMITS.ciphertext / 1000},000 characters.`,
			)
			.regex(/^[A-Za-z0-9+/]+={0,2}$/, 'The ciphertext is base64.'),
	});

export const entrySchema = z.object({
	id: z.string(),
	/** Null for a private entry, which belongs to its author alone. */
	circleId: z.string().nullable(),
	authorId: z.string(),
	text: z.string(),
	mood: z.int().nullable(),
	photoPaths: z.array(z.string()),
	photos: z.array(photoSchema),
	visibility: visibilityField,
	/** Only the author gets the coordinates. */
	place: placeField.partial({ lat: true, lng: true }).nullable(),
	tags: z.array(z.string()),
	dayKey: z.string(),
	createdAt: z.string(),
	updatedAt: z.string(),
	/** Only the author gets the version. */
	version: z.int().optional(),
	/** The server has no text, mood or place for it, and `dayKey` is the day of `createdAt`. */
	isSealed: z.boolean().optional(),
	ciphertext: z.string().optional(),
});

export type Visibility = z.infer<typeof visibilityField>;
export type Place = z.infer<typeof placeField>;
export type EntryBody = z.infer<typeof entryBodySchema>;
export type SealedEntryBody = z.infer<typeof sealedEntryBodySchema>;
export type Entry = z.infer<typeof entrySchema>;

const oneEntry = { ...bare, path: '/entries/:id', params: idParams } as const;

export const entryRoutes = {
	putEntry: {
		...oneEntry,
		method: 'PUT',
		summary: 'Create or replace an entry',
		body: entryBodySchema,
		result: entrySchema,
	},
	putSealedEntry: {
		...oneEntry,
		method: 'PUT',
		path: '/entries/:id/sealed',
		summary: 'Create or replace a private entry that was encrypted on a device',
		body: sealedEntryBodySchema,
		result: entrySchema,
	},
	getEntry: { ...oneEntry, method: 'GET', summary: 'One entry', result: entrySchema },
	deleteEntry: {
		...oneEntry,
		method: 'DELETE',
		summary: 'Delete an entry. With unlessReplied, one that has a reply is stale',
		query: versionQuery.extend({
			unlessReplied: z.literal('true', 'unlessReplied is true, or left out.').optional(),
		}),
	},
	makeEntryPrivate: {
		...oneEntry,
		method: 'POST',
		path: '/entries/:id/private',
		summary: 'Make an entry private as it now stands. It is never stale',
		body: z.object({ writeId: writeIdField.optional() }),
		result: entrySchema,
	},
	listEntries: {
		...bare,
		method: 'GET',
		path: '/entries',
		summary: 'List or search entries, newest day first',
		query: pageQuery.extend({
			visibility: visibilityField.default('shared'),
			q: optionalText('A search', LIMITS.searchQuery).optional(),
		}),
		result: pageOf(entrySchema),
	},
	onThisDay: {
		...bare,
		method: 'GET',
		path: '/on-this-day/:dayKey',
		summary: 'Shared entries of this date in earlier years, newest first',
		params: dayParams,
		query: circleScope,
		result: itemsOf(entrySchema),
	},
} as const satisfies RouteTable;
