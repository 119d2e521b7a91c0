import { exportedEvent, exportedSpin } from '@journal/core';

import type { Context } from '../../context';
import type { ExportItems, ExportScope, ExportSection } from '../feature';

import { everyEvent } from './event-queries';
import { keptWords } from './event-words';
import { presentEvent, presentSpinRecord } from './present-event';
import { latestSpins, unseenSpins } from './spin-queries';

const PAGE = 200;

async function* eventItems(ctx: Context, scope: ExportScope): ExportItems {
	const open = scope.viewer.circleId;
	const unseen = open ? await unseenSpins(ctx.db, open, scope.userId) : [];
	const hidden = new Set(unseen.map((spin) => spin.event_id));
	for (const circleId of scope.circleIds)
		for await (const row of everyEvent(ctx.db, circleId))
			if (!row.is_deleted) yield exportedEvent(presentEvent(row), scope, hidden.has(row.id));
}

async function* ownWords(ctx: Context, scope: ExportScope): ExportItems {
	for (const circleId of scope.leftCircleIds) {
		for await (const row of everyEvent(ctx.db, circleId)) {
			const words = keptWords(row, (authorId) => authorId === scope.userId);
			if (!row.is_deleted && (words.title || words.notes))
				yield exportedEvent(presentEvent({ ...row, ...words }), scope);
		}
	}
}

async function* spinItems(ctx: Context, scope: ExportScope): ExportItems {
	for (const circleId of scope.circleIds) {
		let beforeTurn: number | undefined;
		do {
			const rows = await latestSpins(ctx.db, circleId, { limit: PAGE, beforeTurn });
			for (const spin of rows.map((row) => presentSpinRecord(row, scope.userId)))
				yield exportedSpin(spin, scope, !spin.isSeen && circleId === scope.viewer.circleId);
			beforeTurn = rows[PAGE - 1]?.turn;
		} while (beforeTurn !== undefined);
	}
}

export function eventSections(ctx: Context, scope: ExportScope): ExportSection[] {
	return [
		{
			name: 'events',
			items: () => eventItems(ctx, scope),
			unsyncedItems: () => ownWords(ctx, scope),
		},
		{ name: 'roulette', items: () => spinItems(ctx, scope) },
	];
}
