import { z } from 'zod';

import { entrySchema } from './entries';
import { circleScope, idParams, pageOf, pageQuery } from './fields';
import { bare, type RouteTable } from './route';

export const periodField = z.enum(['month', 'week']);

const themeSchema = z.object({
	label: z.string(),
	kind: z.enum(['lifts', 'drains', 'recurring']),
	evidenceCount: z.int(),
	/** The shared entries behind it, newest first. */
	entryIds: z.array(z.string()),
	/** Who wrote those entries, and so whose theme it is. */
	authorIds: z.array(z.string()),
});

export const insightSchema = z.object({
	id: z.string(),
	circleId: z.string(),
	period: periodField,
	/** The 1st of the month, or the Monday of the week. */
	periodStart: z.string(),
	themes: z.array(themeSchema),
	/** By the id of the person whose week it describes. Empty for a month. */
	partnerSummaries: z.record(z.string(), z.string()),
	/** By author, newest first: every entry of a week, or those behind a month's theme. */
	entryIdsByAuthor: z.record(z.string(), z.array(z.string())),
	createdAt: z.string(),
});

export type PeriodKind = z.infer<typeof periodField>;
export type Theme = z.infer<typeof themeSchema>;
export type Insight = z.infer<typeof insightSchema>;

export const insightRoutes = {
	listInsights: {
		...bare,
		method: 'GET',
		path: '/insights',
		summary: 'Monthly and weekly insights, the latest period first',
		query: pageQuery,
		result: pageOf(insightSchema),
	},
	getInsightProgress: {
		...bare,
		method: 'GET',
		path: '/insights/progress',
		summary: 'How many more shared entries are needed before there can be insights',
		query: circleScope,
		result: z.object({ entriesNeeded: z.int() }),
	},
	getInsight: {
		...bare,
		method: 'GET',
		path: '/insights/:id',
		summary: 'One insight, with the entries behind it',
		params: idParams,
		result: insightSchema.extend({ entries: z.array(entrySchema) }),
	},
} as const satisfies RouteTable;
