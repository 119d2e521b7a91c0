import type { Context } from '../../context';
import { everyCircleOf } from '../circles/circle-queries';
import type { ExportScope, ExportSection } from '../feature';
import { markdownLine } from '../markdown';

import { moodsBetween } from './mood-queries';
import { presentMood } from './mood-service';

const EVERY_DAY = { from: '0000-01-01', to: '9999-12-31' };

export function moodSections(ctx: Context, scope: ExportScope): ExportSection[] {
	async function* items(): ReturnType<ExportSection['items']> {
		for (const circleId of await everyCircleOf(ctx.db, scope.viewer.id)) {
			const mayReadBoth = scope.circleIds.includes(circleId);
			for (const row of await moodsBetween(ctx.db, circleId, EVERY_DAY)) {
				if (!mayReadBoth && row.user_id !== scope.viewer.id) continue;
				const name = markdownLine(scope.nameOf(row.user_id));
				yield {
					json: presentMood(row),
					markdown: `- ${row.day_key} · ${name} · ${row.value}`,
				};
			}
		}
	}
	return [{ name: 'moods', title: 'Moods', items }];
}
