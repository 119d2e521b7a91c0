import { exportedLetter } from '@journal/core';

import type { Context } from '../../context';
import { everyPage } from '../../db/paging';
import type { ExportItems, ExportScope, ExportSection } from '../feature';

import { keyOfLetter, pageOfLetters, visibleLetters, type Letters } from './letter-queries';
import { presentLetter } from './read-service';

const PAGE = 100;

export function letterSections({ db }: Context, scope: ExportScope): ExportSection[] {
	const { userId, circleIds, leftCircleIds } = scope;
	const visibleIn = (circleId: string): Letters => visibleLetters(db, userId, circleId);
	const ownIn = (circleId: string): Letters =>
		visibleIn(circleId).where('author_id', '=', userId);

	async function* itemsOf(queries: readonly Letters[]): ExportItems {
		for (const letters of queries) {
			const pages = everyPage(PAGE, keyOfLetter, (page) =>
				pageOfLetters(letters, { ...page, order: 'asc' }),
			);
			for await (const rows of pages)
				yield* rows.map((row) => exportedLetter(presentLetter(row, userId), scope));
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
