import { LIMITS, themeVerdict, type Insight } from '@journal/core';

import type { Context } from '../../context';
import type { ExportScope, ExportSection } from '../feature';
import { markdownLine } from '../markdown';

import { listInsights } from './insight-service';

function toMarkdown(insight: Insight, scope: ExportScope): string {
	const themes = insight.themes.map(
		(theme) =>
			`- ${markdownLine(themeVerdict(theme, scope.viewer.id, scope.nameOf))}: ${theme.label} (${theme.evidenceCount} entries)`,
	);
	return [
		`## The ${insight.period} from ${insight.periodStart}`,
		themes.join('\n'),
		...Object.entries(insight.partnerSummaries).map(
			([userId, summary]) => `${markdownLine(scope.nameOf(userId))}: ${summary}`,
		),
	]
		.filter(Boolean)
		.join('\n\n');
}

export function insightSections(ctx: Context, scope: ExportScope): ExportSection[] {
	async function* items(): ReturnType<ExportSection['items']> {
		for (const circleId of scope.circleIds) {
			let cursor: string | undefined;
			do {
				const query = { circleId, cursor, limit: LIMITS.page };
				const page = await listInsights(ctx, scope.viewer, query);
				for (const json of page.items) yield { json, markdown: toMarkdown(json, scope) };
				cursor = page.nextCursor ?? undefined;
			} while (cursor);
		}
	}
	return [{ name: 'insights', title: 'Insights', items }];
}
