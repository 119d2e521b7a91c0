import {
	idField,
	instantField,
	isShown,
	type Page,
	type PageQuery,
	type Reply,
	type ReplySubject,
} from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { Refusal } from '../../refusal';
import { mayReadCircle, type CircleReader } from '../circles/access';
import { findEntry } from '../entries/entry-queries';
import { findPairs } from '../reveals/reveal-queries';

import { keyOfReply, latestReplyTime, openReplies, pageOfReplies } from './reply-queries';
import type { ReplyRow } from './tables';

export interface Subject {
	readonly kind: ReplySubject;
	readonly circleId: string;
	/** A memory or question that has not been revealed. */
	readonly isSealed: boolean;
}

export async function hasReplyTo(db: Db, subjectId: string): Promise<boolean> {
	return (await latestReplyTime(db, subjectId)) !== undefined;
}

export function presentReply(row: ReplyRow, viewerId: string): Reply {
	const isAuthor = row.author_id === viewerId;
	return {
		id: row.id,
		circleId: row.circle_id,
		to: row.subject_id,
		subject: row.subject,
		authorId: row.author_id,
		text: row.text,
		isNew: !isAuthor && row.seen === 0,
		createdAt: row.created_at,
		updatedAt: row.updated_at,
		version: isAuthor ? row.version : undefined,
	};
}

export async function maySeeReply(db: Db, reader: CircleReader, row: ReplyRow): Promise<boolean> {
	return row.state === 'open' && mayReadCircle(db, reader, row.circle_id);
}

/** The one answer for what is private, deleted, unknown or in another circle. */
export function subjectGone(): Refusal {
	return new Refusal('not_found', 'What this replies to isn’t here any more.');
}

export async function readSubject(db: Db, reader: CircleReader, id: string): Promise<Subject> {
	const circleId = (await findEntry(db, id))?.circle_id;
	if (circleId && (await mayReadCircle(db, reader, circleId)))
		return { kind: 'entry', circleId, isSealed: false };
	const [pair] = await findPairs(db, reader.id, [id]);
	if (pair && isShown(pair) && (await mayReadCircle(db, reader, pair.circleId)))
		return { kind: pair.kind, circleId: pair.circleId, isSealed: pair.state !== 'revealed' };
	throw subjectGone();
}

const replyKey = z.tuple([instantField, idField]);

export async function listReplies(
	{ db }: Context,
	viewer: Viewer,
	{ to, cursor, limit }: PageQuery & { readonly to: string },
): Promise<Page<Reply>> {
	const after = readCursor(cursor, replyKey);
	const { circleId } = await readSubject(db, viewer, to);
	const replies = openReplies(db, 'subject_id', to).where('circle_id', '=', circleId);
	const rows = await pageOfReplies(replies, after, limit + 1);
	return toPage(rows, limit, keyOfReply, (row) => presentReply(row, viewer.id));
}
