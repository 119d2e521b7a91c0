import { exportedInsight, LIMITS } from '@journal/core';

import type { Context } from '../../context';
import type { ExportItems, ExportScope, ExportSection } from '../feature';

import { listInsights } from './insight-service';

export function insightSections(ctx: Context, scope: ExportScope): ExportSection[] {
	async function* items(): ExportItems {
		for (const circleId of scope.circleIds) {
			let cursor: string | undefined;
			do {
				const query = { circleId, cursor, limit: LIMITS.page };
				const page = await listInsights(ctx, scope.viewer, query);
				yield* page.items.map((insight) => exportedInsight(insight, scope));
				cursor = page.nextCursor ?? undefined;
			} while (cursor);
		}
	}
	return [{ name: 'insights', items }];
}
