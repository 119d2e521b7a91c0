import { exportedReply } from '@journal/core';

import type { Context } from '../../context';
import { everyPage } from '../../db/paging';
import type { ExportItems, ExportScope, ExportSection } from '../feature';

import { presentReply } from './read-service';
import {
	headingsOf,
	keyOfReply,
	openReplies,
	ownReplies,
	pageOfReplies,
	type Replies,
} from './reply-queries';

const PAGE = 100;

export function replySections({ db }: Context, scope: ExportScope): ExportSection[] {
	const { userId, circleIds, leftCircleIds } = scope;

	async function* itemsOf(replies: Replies, hasHeadings: boolean): ExportItems {
		const pages = everyPage(PAGE, keyOfReply, ({ after, limit }) =>
			pageOfReplies(replies, after, limit),
		);
		for await (const rows of pages) {
			const headings = await headingsOf(
				db,
				hasHeadings ? rows.map((row) => row.subject_id) : [],
			);
			for (const row of rows)
				yield exportedReply(presentReply(row, userId), scope, headings.get(row.subject_id));
		}
	}

	async function* items(): ExportItems {
		for (const id of circleIds) yield* itemsOf(openReplies(db, 'circle_id', id), true);
	}

	async function* unsyncedItems(): ExportItems {
		for (const id of leftCircleIds)
			yield* itemsOf(ownReplies(db, userId, id, ['open', 'closed']), false);
		for (const id of circleIds) yield* itemsOf(ownReplies(db, userId, id, ['closed']), false);
	}

	return [{ name: 'replies', items, unsyncedItems }];
}
