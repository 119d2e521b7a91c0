import type { ReplySubject } from '@journal/core';

export interface ReplyRow {
	id: string;
	circle_id: string;
	author_id: string;
	subject: ReplySubject;
	subject_id: string;
	/**
	 * A reply closes when its entry is deleted or made private, and is then only in its author's
	 * export. A deleted one stays without its text, so that no replay brings it back.
	 */
	state: 'open' | 'closed' | 'deleted';
	/** The partner has seen it. Its author is never told. */
	seen: number;
	version: number;
	created_at: string;
	updated_at: string;
	text: string;
}
