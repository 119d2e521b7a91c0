import { exportedIdea } from '@journal/core';

import type { Context } from '../../context';
import { everyPage } from '../../db/paging';
import { keptWords } from '../events/event-words';
import type { ExportItems, ExportScope, ExportSection } from '../feature';

import { keyOfIdea, pageOfIdeas } from './idea-queries';
import { presentIdea } from './read-service';
import type { IdeaRow } from './tables';

const PAGE = 200;

export function ideaSections({ db }: Context, scope: ExportScope): ExportSection[] {
	async function* everyIdea(circleIds: readonly string[]): AsyncIterable<IdeaRow> {
		for (const circleId of circleIds) {
			const pages = everyPage(PAGE, keyOfIdea, (page) =>
				pageOfIdeas(db, circleId, { ...page, order: 'asc' }),
			);
			for await (const rows of pages) yield* rows;
		}
	}

	async function* items(): ExportItems {
		for await (const row of everyIdea(scope.circleIds)) yield exportedIdea(presentIdea(row));
	}

	async function* ownWords(): ExportItems {
		for await (const row of everyIdea(scope.leftCircleIds)) {
			const words = keptWords(row, (authorId) => authorId === scope.userId);
			if (words.title || words.notes) yield exportedIdea(presentIdea({ ...row, ...words }));
		}
	}

	return [{ name: 'ideas', items, unsyncedItems: ownWords }];
}
