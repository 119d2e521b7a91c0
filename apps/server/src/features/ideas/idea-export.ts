import { ideaItem } from '@journal/core';

import type { Context } from '../../context';
import { keptWords } from '../events/event-words';
import type { ExportItems, ExportScope, ExportSection } from '../feature';

import { keyOfIdea, pageOfIdeas, type IdeaKey } from './idea-queries';
import { presentIdea } from './read-service';
import type { IdeaRow } from './tables';

const PAGE = 200;

export function ideaSections({ db }: Context, scope: ExportScope): ExportSection[] {
	async function* everyIdea(circleIds: readonly string[]): AsyncIterable<IdeaRow> {
		for (const circleId of circleIds) {
			let after: IdeaKey | null = null;
			do {
				const page = { order: 'asc', after, limit: PAGE } as const;
				const rows: IdeaRow[] = await pageOfIdeas(db, circleId, page);
				yield* rows;
				const last = rows[PAGE - 1];
				after = last ? keyOfIdea(last) : null;
			} while (after);
		}
	}

	async function* items(): ExportItems {
		for await (const row of everyIdea(scope.circleIds)) yield ideaItem(presentIdea(row));
	}

	async function* ownWords(): ExportItems {
		for await (const row of everyIdea(scope.leftCircleIds)) {
			const words = keptWords(row, (authorId) => authorId === scope.userId);
			if (words.title || words.notes) yield ideaItem(presentIdea({ ...row, ...words }));
		}
	}

	return [{ name: 'ideas', items, unsyncedItems: ownWords }];
}
