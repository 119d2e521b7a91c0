import { idField, instantField, type Idea, type Page, type PageQuery } from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { circleToRead } from '../circles/access';

import { keyOfIdea, pageOfIdeas } from './idea-queries';
import type { IdeaRow } from './tables';

const ideaKey = z.tuple([instantField, idField]);

export function presentIdea(row: IdeaRow): Idea {
	return {
		id: row.id,
		circleId: row.circle_id,
		title: row.title,
		notes: row.notes,
		setting: row.setting,
		cost: row.cost,
		duration: row.duration,
		createdBy: row.created_by,
		editedBy: row.edited_by,
		createdAt: row.created_at,
		updatedAt: row.updated_at,
		version: row.version,
		proof: row.proof ?? undefined,
	};
}

export async function listIdeas(
	{ db }: Context,
	viewer: Viewer,
	{ circleId: asked, cursor, limit }: PageQuery,
): Promise<Page<Idea>> {
	const page = { order: 'desc', after: readCursor(cursor, ideaKey), limit: limit + 1 } as const;
	const circleId = await circleToRead(db, viewer, asked);
	const rows = circleId ? await pageOfIdeas(db, circleId, page) : [];
	return toPage(rows, limit, keyOfIdea, presentIdea);
}
