import {
	dayKeyField,
	idField,
	type Letter,
	type Moment,
	type Page,
	type PageQuery,
} from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { notFound } from '../../refusal';
import { circleToRead, mayReadCircle, type CircleReader } from '../circles/access';

import { findLetters, keyOfLetter, pageOfLetters, visibleLetters } from './letter-queries';
import type { LetterRow, Timing } from './tables';

export function momentOf({ opens_on, opens_at, is_morning }: Timing): Moment {
	return { opensOn: opens_on, opensAt: is_morning ? null : opens_at };
}

export function presentLetter(row: LetterRow, viewerId: string): Letter {
	const isAuthor = row.author_id === viewerId;
	return {
		id: row.id,
		circleId: row.circle_id,
		authorId: row.author_id,
		text: row.text,
		...momentOf(row),
		eventId: row.event_id,
		isSurprise: row.is_surprise === 1,
		openedAt: row.opened_at,
		isNew: !isAuthor && row.seen === 0,
		createdAt: row.created_at,
		updatedAt: row.updated_at,
		version: isAuthor ? row.version : undefined,
	};
}

/** The rule of `visibleLetters`, for one row. */
export async function maySeeLetter(db: Db, reader: CircleReader, row: LetterRow): Promise<boolean> {
	const isShown =
		row.state === 'open' || (row.state === 'waiting' && row.author_id === reader.id);
	return isShown && mayReadCircle(db, reader, row.circle_id);
}

export async function readLetter({ db }: Context, viewer: Viewer, id: string): Promise<Letter> {
	const [row] = await findLetters(db, [id]);
	if (!row || !(await maySeeLetter(db, viewer, row))) throw notFound('letter');
	return presentLetter(row, viewer.id);
}

const letterKey = z.tuple([dayKeyField, idField]);

export async function listLetters(
	{ db }: Context,
	viewer: Viewer,
	{ circleId: asked, cursor, limit }: PageQuery,
): Promise<Page<Letter>> {
	const after = readCursor(cursor, letterKey);
	const circleId = await circleToRead(db, viewer, asked);
	if (!circleId) return { items: [], nextCursor: null };
	const letters = visibleLetters(db, viewer.id, circleId);
	const rows = await pageOfLetters(letters, { after, limit: limit + 1, order: 'desc' });
	return toPage(rows, limit, keyOfLetter, (row) => presentLetter(row, viewer.id));
}
