import { z } from 'zod';

import { bare, type RouteTable } from './route';

export const noticeKindField = z.enum(['entry', 'your_turn', 'revealed', 'nudge', 'roulette']);

/** What a tap on a notice or a reminder opens. */
export const noticeTargetSchema = z.object({
	subject: z.enum(['entry', 'memory', 'question', 'event']),
	subjectId: z.string(),
});

/** A notice points at something and never carries writing. */
export const noticeSchema = noticeTargetSchema.extend({ kind: noticeKindField });

const toggleField = z.boolean('A toggle is true or false.');
export const noticeTogglesSchema = z.object({
	entries: toggleField,
	reveals: toggleField,
	roulette: toggleField,
});

const TOKEN_MESSAGE = 'That is not a device push token.';
export const deviceSchema = z.object({
	service: z.enum(['apns', 'fcm'], 'service is apns or fcm.'),
	token: z.string(TOKEN_MESSAGE).regex(/^[\w:-]{16,1024}$/, TOKEN_MESSAGE),
});

export type NoticeKind = z.infer<typeof noticeKindField>;
export type NoticeTarget = z.infer<typeof noticeTargetSchema>;
export type Notice = z.infer<typeof noticeSchema>;
export type NoticeToggles = z.infer<typeof noticeTogglesSchema>;
export type Device = z.infer<typeof deviceSchema>;
export type PushService = Device['service'];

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
		body: noticeTogglesSchema.partial(),
		result: noticeTogglesSchema,
	},
} as const satisfies RouteTable;
