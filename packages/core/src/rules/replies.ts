import type { Reply } from '../contract/replies';

type Placed = Pick<Reply, 'createdAt' | 'id'>;

export function oldestReplyFirst(one: Placed, other: Placed): number {
	return one.createdAt + one.id < other.createdAt + other.id ? -1 : 1;
}

/** A new reply's time. It comes after the latest one that its writer knows of, whatever the clock says. */
export function timeAfterReply(latest: string | undefined, now: number): string {
	return new Date(Math.max(now, latest ? Date.parse(latest) + 1 : 0)).toISOString();
}

/**
 * The id of the reply that a note of 0.1.0 becomes. The server and the device work out the same one,
 * so a note that was both stored and still queued makes one reply.
 */
export function replyIdOfNote(revealId: string, authorId: string): string {
	return revealId.slice(0, 9) + authorId.slice(9, 24) + revealId.slice(24);
}
