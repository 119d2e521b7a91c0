import { letterItem } from '@journal/core';

import type { Context } from '../../context';
import type { ExportItems, ExportScope, ExportSection } from '../feature';

import {
	keyOfLetter,
	pageOfLetters,
	visibleLetters,
	type LetterKey,
	type Letters,
} from './letter-queries';
import { presentLetter } from './read-service';
import type { LetterRow } from './tables';

const PAGE = 100;

export function letterSections({ db }: Context, scope: ExportScope): ExportSection[] {
	const { userId, circleIds, leftCircleIds } = scope;
	const visibleIn = (circleId: string): Letters => visibleLetters(db, userId, circleId);
	const ownIn = (circleId: string): Letters =>
		visibleIn(circleId).where('author_id', '=', userId);

	async function* itemsOf(queries: readonly Letters[]): ExportItems {
		for (const letters of queries) {
			let after: LetterKey | null = null;
			do {
				const rows: LetterRow[] = await pageOfLetters(letters, {
					after,
					limit: PAGE,
					order: 'asc',
				});
				yield* rows.map((row) => letterItem(presentLetter(row, userId), scope));
				const last = rows[PAGE - 1];
				after = last ? keyOfLetter(last) : null;
			} while (after);
		}
	}

	return [
		{
			name: 'letters',
			items: () => itemsOf(circleIds.map(visibleIn)),
			unsyncedItems: () => itemsOf(leftCircleIds.map(ownIn)),
		},
	];
}
