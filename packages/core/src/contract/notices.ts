import { z } from 'zod';

import type { RouteTable } from './route';

export const noticeKindField = z.enum(['entry', 'your_turn', 'revealed', 'nudge', 'roulette']);

/** A notice points at something and never carries writing. */
export const noticeSchema = z.object({
	kind: noticeKindField,
	subject: z.enum(['entry', 'memory', 'question', 'event']),
	subjectId: z.string(),
});

export type NoticeKind = z.infer<typeof noticeKindField>;
export type Notice = z.infer<typeof noticeSchema>;

export const noticeRoutes = {} as const satisfies RouteTable;
