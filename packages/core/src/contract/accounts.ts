import { z } from 'zod';

import { tidyCode } from '../rules/text';

import { circleSchema, pairCodeSchema } from './circles';
import { idParams, optionalText, pageOf, requiredText, timeZoneField } from './fields';
import { LIMITS } from './limits';
import { bare, file, type RouteTable } from './route';
import { putBackFields } from './writes';

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
// Letters of any script, and nothing that a mail header would read as a second address.
const EMAIL = /^[\p{L}\p{M}\p{N}#$&'*+/=?^_`{|}~.-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

export const emailField = z
	.string(EMAIL_MESSAGE)
	.trim()
	.max(254, { error: EMAIL_MESSAGE, abort: true })
	.toLowerCase()
	.normalize('NFC')
	.refine((email) => EMAIL.test(email) && !/^\.|\.\.|\.@/.test(email), EMAIL_MESSAGE)
	.meta({ format: 'email' });

const CODE_MESSAGE = 'The code has 6 or 12 digits.';
export const signInCodeField = z
	.string(CODE_MESSAGE)
	.max(64, CODE_MESSAGE)
	.overwrite(tidyCode)
	.regex(/^(\d{6}|\d{12})$/, CODE_MESSAGE);

const attemptField = z.string('The attempt is text.').max(100, 'That attempt is not valid.');

export const signInAttemptSchema = z.object({
	/** Send it with the code. Only its holder can use the code, or use up its tries. */
	attempt: z.string(),
	/** 12 while someone may be guessing at the address. */
	codeLength: z.literal([6, 12]),
	/** A server with no mail set up prints its codes. A store's reviewer has a fixed one. */
	sentTo: z.enum(['mail', 'terminal', 'nowhere']),
});

const signedInDeviceSchema = z.object({
	id: z.string(),
	isCurrent: z.boolean(),
	deviceName: z.string(),
	/** Null if it signed in before the server kept this. */
	signedInAt: z.string().nullable(),
	/** Up to an hour behind. */
	lastUsedAt: z.string(),
});

/** Without last use, so that using the app changes nothing in the feed. */
export const sessionsRecordSchema = z.object({
	items: z.array(signedInDeviceSchema.omit({ lastUsedAt: true })),
});

export const displayNameField = z
	.string('Your name is missing.')
	.trim()
	.pipe(requiredText('Your name', LIMITS.displayName));

const userSchema = z.object({
	id: z.string(),
	email: z.string(),
	/** Empty until the new user has given one. */
	displayName: z.string(),
	circleId: z.string().nullable(),
	timeZone: z.string(),
	/** The push token of the device that asks. */
	pushToken: z.string().nullable(),
	createdAt: z.string(),
});

export const meSchema = z.object({
	user: userSchema,
	/** The open circle. It has one member while its creator waits. */
	circle: circleSchema.nullable(),
	/** Closed circles that the user kept, most recently closed first. */
	pastCircles: z.array(circleSchema),
	/** The code of a creator who is waiting. It may have expired. */
	pairCode: pairCodeSchema.nullable(),
	billing: z.enum(['stores', 'local']),
});

export type SignInAttempt = z.infer<typeof signInAttemptSchema>;
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
export type User = z.infer<typeof userSchema>;
export type Me = z.infer<typeof meSchema>;

export const accountRoutes = {
	startSignIn: {
		...bare,
		method: 'POST',
		path: '/auth/start',
		summary: 'Mail a sign-in code',
		isPublic: true,
		body: z.object({
			email: emailField,
			/** The caller's own earlier attempt, whose code then stops working. */
			replaces: attemptField.nullish(),
		}),
		result: signInAttemptSchema,
	},
	verifySignIn: {
		...bare,
		method: 'POST',
		path: '/auth/verify',
		summary: 'Exchange a sign-in code for a token',
		isPublic: true,
		body: z.object({
			email: emailField,
			code: signInCodeField,
			/** Without it, the latest attempt from the caller's network. */
			attempt: attemptField.nullish(),
			deviceName: optionalText('The device’s name', LIMITS.deviceName).trim().nullish(),
		}),
		result: z.object({ token: z.string(), user: userSchema }),
	},
	signOut: { ...bare, method: 'POST', path: '/auth/sign-out', summary: 'End this token' },
	listSessions: {
		...bare,
		method: 'GET',
		path: '/me/sessions',
		summary: 'The devices that are signed in, most recently used first',
		result: pageOf(signedInDeviceSchema),
	},
	deleteSession: {
		...bare,
		method: 'DELETE',
		path: '/me/sessions/:id',
		summary: 'Sign a device out. Its token then gets `session_revoked`',
		params: idParams,
	},
	getMe: {
		...bare,
		method: 'GET',
		path: '/me',
		summary: 'The caller and their circles',
		result: meSchema,
	},
	updateMe: {
		...bare,
		method: 'PATCH',
		path: '/me',
		summary: 'Change the caller’s name or time zone',
		body: z.object({
			displayName: displayNameField.optional(),
			timeZone: timeZoneField.optional(),
			...putBackFields,
		}),
		result: meSchema,
	},
	exportMe: {
		...bare,
		method: 'GET',
		path: '/me/export',
		summary: 'A ZIP of all that the caller wrote or may read',
		produces: 'application/zip',
		result: file,
	},
	deleteMe: {
		...bare,
		method: 'DELETE',
		path: '/me',
		summary: 'Delete the account and all that it wrote',
	},
} as const satisfies RouteTable;
