import { z } from 'zod';

import {
	circleScope,
	dayKeyField,
	idField,
	idParams,
	itemsOf,
	optionalText,
	pageOf,
	pageQuery,
	rangeQuery,
	requiredText,
	timeZoneField,
	versionField,
	versionQuery,
} from './fields';
import { ideaIdField } from './ideas';
import { LIMITS } from './limits';
import { bare, file, type RouteTable } from './route';
import { proofField, writeIdField } from './writes';

/** Every read of a range expands each yearly event, so a circle's are capped. */
export const MAX_YEARLY_EVENTS = 500;

export const eventKindField = z.enum(
	['date_plan', 'anniversary'],
	'kind is date_plan or anniversary.',
);

const TIME_MESSAGE = 'Use a time from 00:00 to 23:59, written as HH:mm.';
const timeField = z.string(TIME_MESSAGE).regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_MESSAGE);

export const eventBodySchema = circleScope
	.extend({
		kind: eventKindField,
		title: requiredText('The title', LIMITS.title),
		date: dayKeyField,
		time: timeField.nullish(),
		/** The zone of `time`. Left out, a new date or time is in the caller's. All-day has none. */
		timeZone: timeZoneField.nullish(),
		recursYearly: z.boolean('recursYearly is true or false.').optional(),
		/** Left out, the organiser stays. Null clears it. */
		organiserId: idField.nullish(),
		notes: optionalText('The note', LIMITS.eventNotes).nullish(),
		/** Marks the day that the couple count from, in place of any other. Left out, it stays. */
		isStart: z.boolean('isStart is true or false.').optional(),
		/** The idea that it was made from. Left out, it stays. */
		ideaId: ideaIdField.optional(),
		/** The plan that it repeats. Words taken unchanged from that, or from its idea, stay their writer's. */
		copyOf: idField.optional(),
		baseVersion: versionField.nullish(),
		writeId: writeIdField.optional(),
		/** After a restore: the lost record's, which says who wrote each line and who chose the organiser. */
		proof: proofField.optional(),
	})
	.refine(({ kind, isStart }) => !isStart || kind === 'anniversary', {
		path: ['isStart'],
		error: 'Only an anniversary can be your start.',
	});

const sliceSchema = z.object({ userId: z.string(), percent: z.int() });

/** The creator's slice, then the joiner's. */
export const oddsSchema = z.tuple([sliceSchema, sliceSchema]);

const spinSchema = z.object({
	spunBy: z.string(),
	/** Whom the wheel chose, whatever was changed by hand later. */
	organiserId: z.string(),
	odds: oddsSchema,
	/** Where the wheel stopped, from 0 up to 1, so that both partners watch the same spin. */
	draw: z.number(),
	spunAt: z.string(),
	/** The year of the date that it was spun for. A yearly plan has a spin for each. */
	year: z.int().optional(),
});

export const spinRecordSchema = spinSchema.extend({
	/** A plan's first spin has the plan's id. */
	id: z.string(),
	eventId: z.string(),
	circleId: z.string(),
	/** Empty when its author has deleted their account. */
	title: z.string(),
	isPlanDeleted: z.boolean(),
	/** Whether the caller has watched it. */
	isSeen: z.boolean(),
	proof: z.string().optional(),
});

export const eventSchema = z.object({
	id: z.string(),
	circleId: z.string(),
	kind: eventKindField,
	title: z.string(),
	date: z.string(),
	time: z.string().nullable(),
	timeZone: z.string().nullable(),
	recursYearly: z.boolean(),
	organiserId: z.string().nullable(),
	/** Who last set or cleared the organiser by hand. Null when nobody has since the spin. */
	organiserChangedBy: z.string().nullable(),
	/** Of a yearly plan: the one year that its organiser is for. */
	organiserYear: z.int().optional(),
	notes: z.string(),
	isStart: z.boolean(),
	ideaId: z.string().optional(),
	spin: spinSchema.nullable(),
	createdBy: z.string(),
	/** Who saved it last. After a restore, it is their device that puts it back. */
	editedBy: z.string().optional(),
	createdAt: z.string(),
	updatedAt: z.string(),
	version: z.int(),
	proof: z.string().optional(),
});

/** What a form holds. It accepts unfinished input: `eventBodySchema` has the rules. */
export const eventFieldsSchema = eventSchema.pick({
	kind: true,
	title: true,
	date: true,
	time: true,
	timeZone: true,
	recursYearly: true,
	organiserId: true,
	notes: true,
	isStart: true,
	ideaId: true,
});

const occurrenceTimeSchema = z.object({
	/** The date in the caller's zone. */
	occursOn: z.string(),
	/** "HH:mm" in the caller's zone, or null for an all-day event. */
	localTime: z.string().nullable(),
	startsAt: z.string().nullable(),
	/** Years since the original date. */
	years: z.int(),
});

export const occurrenceSchema = eventSchema.extend(occurrenceTimeSchema.shape);

const agendaSchema = z.object({
	/** Every event that can still occur in any zone, and the couple's start. */
	events: z.array(eventSchema),
	/** Spins that the caller has yet to watch, newest first. */
	unseenSpins: z.array(spinRecordSchema),
});

export type EventKind = z.infer<typeof eventKindField>;
export type EventBody = z.infer<typeof eventBodySchema>;
export type CoupleEvent = z.infer<typeof eventSchema>;
export type EventFields = z.infer<typeof eventFieldsSchema>;
export type OccurrenceTime = z.infer<typeof occurrenceTimeSchema>;
export type Occurrence = z.infer<typeof occurrenceSchema>;
export type Odds = z.infer<typeof oddsSchema>;
export type Spin = z.infer<typeof spinSchema>;
export type SpinRecord = z.infer<typeof spinRecordSchema>;
export type Agenda = z.infer<typeof agendaSchema>;

const byId = { ...bare, params: idParams } as const;
const oneEvent = { ...byId, path: '/events/:id' } as const;

export const eventRoutes = {
	putEvent: {
		...oneEvent,
		method: 'PUT',
		summary: 'Create or replace a date plan or an anniversary',
		body: eventBodySchema,
		result: eventSchema,
	},
	getEvent: { ...oneEvent, method: 'GET', summary: 'One event', result: eventSchema },
	deleteEvent: { ...oneEvent, method: 'DELETE', summary: 'Delete an event', query: versionQuery },
	listEvents: {
		...bare,
		method: 'GET',
		path: '/events',
		summary: 'Occurrences between two dates in the caller’s zone, earliest first',
		query: rangeQuery,
		result: itemsOf(occurrenceSchema),
	},
	getEventCalendar: {
		...byId,
		method: 'GET',
		path: '/events/:id/calendar',
		summary: 'An event as an .ics file',
		produces: 'text/calendar; charset=utf-8',
		result: file,
	},
	getAgenda: {
		...bare,
		method: 'GET',
		path: '/agenda',
		summary: 'The events still to come, and the spins that the caller has not watched',
		query: circleScope,
		result: agendaSchema,
	},
	listPastEvents: {
		...bare,
		method: 'GET',
		path: '/agenda/past',
		summary: 'Occurrences before today, newest first; `limit` counts days',
		query: pageQuery,
		result: pageOf(occurrenceSchema),
	},
	spinEvent: {
		...byId,
		method: 'POST',
		path: '/events/:id/spin',
		summary: 'Let the roulette choose a plan’s organiser: once, or once a year',
		body: circleScope.extend({
			/** An organiser who was chosen by hand. Unless they are named, the spin is refused. */
			replaces: idField.nullish(),
		}),
		result: eventSchema,
	},
	getSpin: {
		...byId,
		method: 'GET',
		path: '/events/:id/spin',
		summary: 'A plan’s latest spin, also after the plan was deleted',
		result: spinRecordSchema,
	},
	markSpinSeen: {
		...byId,
		method: 'POST',
		path: '/events/:id/spin/seen',
		summary: 'Note that the caller has watched a plan’s spins',
	},
	putSpinBack: {
		...byId,
		method: 'PUT',
		path: '/spins/:id',
		summary: 'After a restore: hand back a spin that this server made, with its proof',
		body: spinSchema.extend({
			...circleScope.shape,
			eventId: idField,
			odds: z.array(sliceSchema).max(2, 'A spin has two slices.'),
			year: z.int('year is a whole number.'),
			proof: proofField,
		}),
	},
	listSpins: {
		...bare,
		method: 'GET',
		path: '/spins',
		summary: 'Every spin of the circle, newest first',
		query: pageQuery,
		result: pageOf(spinRecordSchema),
	},
} as const satisfies RouteTable;
