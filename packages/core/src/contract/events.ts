import { z } from 'zod';

import type { RouteTable } from './route';

export const eventKindField = z.enum(['date_plan', 'anniversary']);

export const occurrenceSchema = z.object({
	id: z.string(),
	kind: eventKindField,
	title: z.string(),
	occursOn: z.string(),
	localTime: z.string().nullable(),
});

export type Occurrence = z.infer<typeof occurrenceSchema>;

export const eventRoutes = {} as const satisfies RouteTable;
