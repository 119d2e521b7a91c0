import { z } from 'zod';

import { bare, type RouteTable } from './route';
import { putBackFields } from './writes';

const noticeKindField = z.enum([
	'entry',
	'your_turn',
	'revealed',
	'nudge',
	'reply',
	'letter',
	'roulette',
	'sign_in',
]);

/** What a tap on a notice or a reminder opens. */
const noticeTargetSchema = z.object({
	subject: z.enum(['entry', 'memory', 'question', 'letter', 'event', 'session', 'evening']),
	subjectId: z.string(),
});

/** A notice points at something and never carries writing. */
export const noticeSchema = noticeTargetSchema.extend({ kind: noticeKindField });

/** A notice has a kind, and a reminder has none. */
export const tappedSchema = noticeSchema.partial({ kind: true });

const toggleField = z.boolean('A toggle is true or false.');
export const noticeTogglesSchema = z.object({
	entries: toggleField,
	reveals: toggleField,
	roulette: toggleField,
});

const TOKEN_MESSAGE = 'That is not a device push token.';
const phoneSchema = z.object({
	service: z.enum(['apns', 'fcm']),
	token: z.string(TOKEN_MESSAGE).regex(/^[\w:-]{16,1024}$/, TOKEN_MESSAGE),
});

/** The push services of Chrome and its relatives, Safari, Firefox and Edge. */
const PUSH_ENDPOINT =
	/^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|[a-z\d-]+\.push\.apple\.com|updates\.push\.services\.mozilla\.com|[a-z\d-]+\.notify\.windows\.com)\/[!-~]{1,2000}$/;
const ENDPOINT_MESSAGE = 'That is not the address of a browser’s push service.';
const KEY_MESSAGE = 'That is not the key of a push subscription.';

/** The only addresses that the server sends a browser's notices to. */
export function isPushEndpoint(address: string): boolean {
	return PUSH_ENDPOINT.test(address);
}

const HOUR_MESSAGE = 'eveningHour is a whole hour from 0 to 23, or null.';
/** When the evening reminder rings. Null turns it off. */
export const eveningHourField = z
	.int(HOUR_MESSAGE)
	.min(0, HOUR_MESSAGE)
	.max(23, HOUR_MESSAGE)
	.nullable();

/** The reminders that a browser wants from the server. A phone schedules its own. */
const reminderChoicesSchema = z.object({
	dates: toggleField.default(true),
	eveningHour: eveningHourField.default(null),
});

export const browserSchema = z.object({
	service: z.literal('web'),
	/** The endpoint of the push subscription. */
	token: z.string(ENDPOINT_MESSAGE).regex(PUSH_ENDPOINT, ENDPOINT_MESSAGE),
	keys: z.object({
		p256dh: z.string(KEY_MESSAGE).regex(/^[\w-]{87}=?$/, KEY_MESSAGE),
		auth: z.string(KEY_MESSAGE).regex(/^[\w-]{22}={0,2}$/, KEY_MESSAGE),
	}),
	reminders: reminderChoicesSchema.prefault({}),
});

const deviceSchema = z.discriminatedUnion(
	'service',
	[phoneSchema, browserSchema],
	'service is apns, fcm or web.',
);

export type NoticeKind = z.infer<typeof noticeKindField>;
export type NoticeTarget = z.infer<typeof noticeTargetSchema>;
export type Notice = z.infer<typeof noticeSchema>;
export type NoticeToggles = z.infer<typeof noticeTogglesSchema>;
export type Tapped = z.infer<typeof tappedSchema>;
export type ReminderChoices = z.infer<typeof reminderChoicesSchema>;
export type Browser = z.infer<typeof browserSchema>;
export type Device = z.input<typeof deviceSchema>;
export type PushService = Device['service'];

/** What the server encrypts for a browser's service worker. */
export interface BrowserPush {
	readonly text: string;
	/** A second push with this tag replaces the first. */
	readonly tag: string;
	readonly tapped: Tapped;
	/** `routeOf(tapped)`, for a tap that has to start the app. */
	readonly route: string;
}

/** The screen that a tap opens. */
export function routeOf({ kind, subject, subjectId }: Tapped): `/${string}` {
	if (subject === 'session') return '/settings';
	if (subject === 'evening') return '/write';
	const id = encodeURIComponent(subjectId);
	return kind === 'roulette' ? `/roulette?event=${id}` : `/${subject}/${id}`;
}

/** The Android channel that the app creates and the server sends to. */
export const PARTNER_CHANNEL = 'partner';

export const noticeRoutes = {
	putDevice: {
		...bare,
		method: 'PUT',
		path: '/me/device',
		summary: 'Send notices to this device for as long as its session lasts',
		body: deviceSchema,
	},
	getPushKey: {
		...bare,
		method: 'GET',
		path: '/push-key',
		summary: 'The key that a browser subscribes to this server’s notices with',
		result: z.object({ key: z.string() }),
	},
	getNoticeToggles: {
		...bare,
		method: 'GET',
		path: '/me/notices',
		summary: 'Which notices the caller wants',
		result: noticeTogglesSchema,
	},
	updateNoticeToggles: {
		...bare,
		method: 'PATCH',
		path: '/me/notices',
		summary: 'Turn kinds of notices on or off, on all devices',
		body: noticeTogglesSchema.partial().extend(putBackFields),
		result: noticeTogglesSchema,
	},
} as const satisfies RouteTable;
