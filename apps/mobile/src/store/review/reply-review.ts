import { mergeText, replyTextField } from '@journal/core';

import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import type { Write } from '@/store/engine/outbox/write-kind';
import { selectMayReply, selectReplies } from '@/store/replies/reply-selectors';
import { replyDelete, replyPut, type ReplyPayload } from '@/store/replies/reply-writes';
import { addReply, deleteReply, editReply } from '@/store/replies/save-reply';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';

import { crossingOf, deletionCrossingOf, SAVE_BOTH, type Crossing, type Outline } from './outline';

const SEND_ANEW = { label: 'Send as a new reply', doneMessage: 'Reply sent' };

function outlineOf(text: string): Outline {
	return { text, photos: [], details: [] };
}

function outlineBefore({ before }: StoredWrite): Outline | undefined {
	return typeof before === 'string' ? outlineOf(before) : undefined;
}

function editCrossing(state: RootState, write: Write<ReplyPayload>): Crossing | undefined {
	const { id, to, subject, circleId, text } = write.payload;
	if (!selectMayReply(state, to)) return undefined;
	const how = { resolves: write.id };
	const current = selectReplies(state).get(id);
	const before = outlineBefore(write);
	const merged = current && mergeText(before?.text, text, current.text);
	if (!current || !merged || !replyTextField.safeParse(merged).success) {
		const run = (runtime: Runtime): Promise<string> =>
			addReply(runtime, { to, subject, circleId }, text, how);
		return { resend: { ...SEND_ANEW, run } };
	}
	return {
		...crossingOf(before, outlineOf(current.text), outlineOf(merged)),
		resend: { ...SAVE_BOTH, run: (runtime) => editReply(runtime, current, merged, how) },
	};
}

function deletionCrossing(state: RootState, write: Write<{ id: string }>): Crossing | undefined {
	const current = selectReplies(state).get(write.payload.id);
	if (!current || write.refusal?.code !== 'stale') return undefined;
	const run = (runtime: Runtime): Promise<string> =>
		deleteReply(runtime, current, { resolves: write.id });
	return deletionCrossingOf(outlineBefore(write), outlineOf(current.text), run);
}

export function replyCrossing(state: RootState, stored: StoredWrite): Crossing | undefined {
	const [edit, deletion] = [replyPut.read(stored), replyDelete.read(stored)];
	return (edit && editCrossing(state, edit)) ?? (deletion && deletionCrossing(state, deletion));
}
