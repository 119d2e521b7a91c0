import { exportedMood } from '@journal/core';

import type { Context } from '../../context';
import type { ExportItems, ExportScope, ExportSection } from '../feature';

import { moodsBetween } from './mood-queries';
import { presentMood } from './mood-service';

const EVERY_DAY = { from: '0000-01-01', to: '9999-12-31' };

export function moodSections(ctx: Context, scope: ExportScope): ExportSection[] {
	async function* itemsIn(circleIds: readonly string[], onlyBy?: string): ExportItems {
		for (const circleId of circleIds)
			for (const row of await moodsBetween(ctx.db, circleId, EVERY_DAY))
				if (!onlyBy || row.user_id === onlyBy) yield exportedMood(presentMood(row), scope);
	}
	return [
		{
			name: 'moods',
			items: () => itemsIn(scope.circleIds),
			unsyncedItems: () => itemsIn(scope.leftCircleIds, scope.userId),
		},
	];
}
