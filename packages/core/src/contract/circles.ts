import { z } from 'zod';

import { tidyCode } from '../rules/text';

import { circleScope } from './fields';
import { bare, type RouteTable } from './route';

export const PAIR_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const PAIR_CODE_LENGTH = 6;
export const FORMER_PARTNER = 'Former partner';

const memberSchema = z.object({
	id: z.string(),
	displayName: z.string(),
	role: z.enum(['creator', 'joiner']),
	isFormer: z.boolean(),
});

export const circleSchema = z.object({
	id: z.string(),
	memberIds: z.array(z.string()),
	/** Creator first. A closed circle still lists the former partner, without their name. */
	members: z.array(memberSchema),
	creatorId: z.string(),
	/** Where the two were when they last shared a zone. Today’s question turns over in it. */
	timeZone: z.string().default('UTC'),
	premium: z.boolean(),
	premiumUntil: z.string().nullable(),
	roulette: z.object({ lastOrganiserId: z.string().nullable() }),
	createdAt: z.string(),
	closedAt: z.string().nullable(),
});

export const pairCodeSchema = z.object({ code: z.string(), expiresAt: z.string() });

export const pairCodeField = z
	.string('Enter your partner’s code.')
	.max(64, 'A code has 6 characters.')
	.overwrite(tidyCode)
	.length(PAIR_CODE_LENGTH, 'A code has 6 characters.');

export type Member = z.infer<typeof memberSchema>;
export type Circle = z.infer<typeof circleSchema>;
export type PairCode = z.infer<typeof pairCodeSchema>;

export const circleRoutes = {
	createCircle: {
		...bare,
		method: 'POST',
		path: '/circles',
		summary: 'Create a circle and its pair code',
		result: pairCodeSchema.extend({ circle: circleSchema }),
	},
	regenerateCode: {
		...bare,
		method: 'POST',
		path: '/circles/code/regenerate',
		summary: 'Replace the pair code',
		result: pairCodeSchema,
	},
	joinCircle: {
		...bare,
		method: 'POST',
		path: '/circles/join',
		summary: 'Join a circle by its code',
		body: z.object({
			code: pairCodeField,
			/** Deletes the caller's own empty circle, if and only if the join succeeds. */
			discardOwn: z.boolean().optional(),
		}),
		result: z.object({ circle: circleSchema }),
	},
	leaveCircle: {
		...bare,
		method: 'POST',
		path: '/circles/leave',
		summary: 'Leave the circle, which closes it for good',
		body: circleScope.extend({
			/** Cancels a circle that nobody has joined, and refuses if somebody has. */
			onlyIfWaiting: z.boolean().optional(),
		}),
	},
} as const satisfies RouteTable;
