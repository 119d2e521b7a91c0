import { useState, type ReactNode } from 'react';

import { DraftSheet } from '@/components/reveals/draft-sheet';
import { useConfirm } from '@/hooks/use-confirm';
import { useDraft } from '@/hooks/use-draft';
import { useRuntime } from '@/hooks/use-runtime';
import { editable } from '@/store/engine/outbox/write-kind';
import { replyDraftKey, replyDraftSchema } from '@/store/replies/reply-draft';
import type { ShownReply } from '@/store/replies/reply-selectors';
import { deleteReply, editReply } from '@/store/replies/save-reply';

interface Props {
	readonly reply: ShownReply;
	readonly onClose: () => void;
}

export function EditReplySheet({ reply, onClose }: Props): ReactNode {
	const runtime = useRuntime();
	const confirm = useConfirm();
	// A deletion names the reply as the sheet showed it.
	const [seen] = useState(reply);
	const draft = useDraft(replyDraftKey(reply.to, reply.id), replyDraftSchema, {
		text: seen.text,
		base: editable(seen).base,
		before: seen.text,
	});

	async function save(): Promise<void> {
		if (draft.isChanged)
			await draft.save(({ text, ...madeFrom }, draftKey) =>
				editReply(runtime, reply, text, { ...madeFrom, draftKey }),
			);
		onClose();
	}

	async function remove(): Promise<void> {
		const isSure = await confirm({
			title: 'Delete this reply?',
			message: 'It goes for both of you. This can’t be undone.',
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (!isSure) return;
		await draft.save((_, draftKey) => deleteReply(runtime, seen, { draftKey }));
		onClose();
	}

	return (
		<DraftSheet
			title="Edit reply"
			label="Your words"
			draft={{
				value: draft.value.text,
				setValue: (text) => draft.setValue((now) => ({ ...now, text })),
			}}
			saveLabel="Save"
			onSave={save}
			other={{ label: 'Delete reply', run: remove }}
			onClose={onClose}
		/>
	);
}
