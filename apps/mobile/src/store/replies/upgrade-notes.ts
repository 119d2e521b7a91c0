import { replyIdOfNote } from '@journal/core';
import { z } from 'zod';

import type { Drafts } from '@/store/engine/drafts';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import { instantOfName } from '@/store/engine/records';

import { replyDraftKey, replyDraftSchema } from './reply-draft';
import { replyItem, replyPut } from './reply-writes';

// In 0.1.0 each partner left one note on a reveal. What a device still holds of one becomes a reply.

const noteSchema = z.object({
	id: z.string(),
	circleId: z.string(),
	kind: z.string(),
	text: z.string(),
});

/** Undefined for any other write. */
export function upgradeNoteWrite(stored: StoredWrite, userId: string): StoredWrite | undefined {
	const note = stored.kind === 'reveal.note' && noteSchema.safeParse(stored.payload).data;
	if (!note) return undefined;
	const { id: to, kind: subject, circleId, text } = note;
	const writtenAt = instantOfName(stored.id);
	const payload = { id: replyIdOfNote(to, userId), to, subject, circleId, text, writtenAt };
	return { ...stored, kind: replyPut.name, item: replyItem(payload), payload };
}

export async function upgradeNoteDrafts(drafts: Drafts, isFull: () => boolean): Promise<void> {
	for (const oldKey of drafts.keys()) {
		const to = /^(?:late-)?note:(.+)/.exec(oldKey)?.[1];
		const note = to && drafts.get(oldKey, z.string());
		if (!to || note === undefined) continue;
		const begun = drafts.get(replyDraftKey(to), replyDraftSchema)?.text ?? '';
		const text = begun.includes(note) ? begun : [begun, note].filter(Boolean).join('\n\n');
		if (text) drafts.set(replyDraftKey(to), { text });
		await drafts.flush();
		if (!isFull()) await drafts.discard(oldKey);
	}
}
