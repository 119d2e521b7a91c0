import type { CoupleEvent } from '@journal/core';

import type { Context } from '../../context';
import { everyCircleOf } from '../circles/circle-queries';
import type { ExportScope, ExportSection } from '../feature';
import { markdownLine, markdownText } from '../markdown';

import { everyEvent } from './event-queries';
import { keptWords } from './event-words';
import { presentEvent, presentSpinRecord } from './present-event';
import { latestSpins } from './spin-queries';

const PAGE = 200;

type Items = ReturnType<ExportSection['items']>;

function toMarkdown(event: CoupleEvent, scope: ExportScope): string {
	const details = [
		event.kind === 'anniversary' ? 'Anniversary' : 'Date plan',
		event.time && `${event.time} in ${event.timeZone}`,
		event.recursYearly && 'every year',
		event.isStart && 'our start',
		event.organiserId && `organised by ${scope.nameOf(event.organiserId)}`,
	];
	return [
		`## ${event.date} · ${markdownLine(event.title)}`,
		markdownLine(details.filter(Boolean).join(' · ')),
		markdownText(event.notes),
	]
		.filter(Boolean)
		.join('\n\n');
}

async function* eventItems(ctx: Context, scope: ExportScope): Items {
	for (const circleId of await everyCircleOf(ctx.db, scope.viewer.id)) {
		const isReadable = scope.circleIds.includes(circleId);
		for await (const row of everyEvent(ctx.db, circleId)) {
			const words = keptWords(row, (authorId) => authorId === scope.viewer.id);
			if (row.is_deleted || !(isReadable || words.title || words.notes)) continue;
			const event = presentEvent(isReadable ? row : { ...row, ...words });
			yield { json: event, markdown: toMarkdown(event, scope) };
		}
	}
}

async function* spinItems(ctx: Context, scope: ExportScope): Items {
	for (const circleId of scope.circleIds) {
		let beforeTurn: number | undefined;
		do {
			const rows = await latestSpins(ctx.db, circleId, { limit: PAGE, beforeTurn });
			for (const row of rows) {
				const spin = presentSpinRecord(row, scope.viewer.id);
				const line = [scope.dayOf(spin.spunAt), spin.title, scope.nameOf(spin.organiserId)];
				yield {
					json: spin,
					markdown: `- ${markdownLine(line.filter(Boolean).join(' · '))}`,
				};
			}
			beforeTurn = rows[PAGE - 1]?.turn;
		} while (beforeTurn !== undefined);
	}
}

export function eventSections(ctx: Context, scope: ExportScope): ExportSection[] {
	return [
		{ name: 'events', title: 'Dates and anniversaries', items: () => eventItems(ctx, scope) },
		{ name: 'roulette', title: 'Whose turn it was', items: () => spinItems(ctx, scope) },
	];
}
