import type { ReactNode } from 'react';
import { z } from 'zod';

import { DraftSheet } from '@/components/reveals/draft-sheet';
import { useOutbox } from '@/hooks/outbox/use-outbox';
import type { Leftover } from '@/hooks/reveals/use-side-draft';
import { useDraft } from '@/hooks/use-draft';
import type { RevealView } from '@/store/reveals/reveal-view';
import { notePut } from '@/store/reveals/reveal-writes';

const textSchema = z.string();

interface Props {
	readonly view: RevealView;
	/** An edit that came too late, to start the note from. */
	readonly from?: Leftover;
	readonly onClose: () => void;
}

export function NoteSheet({ view, from, onClose }: Props): ReactNode {
	const { kind, id, circleId } = view.reveal;
	const draft = useDraft(`${from ? 'late-note' : 'note'}:${id}`, textSchema, from?.text ?? '');
	const outbox = useOutbox();

	async function save(): Promise<void> {
		await draft.save((text, draftKey) =>
			outbox.enqueue(notePut, { kind, id, circleId, topic: view.topic, text }, { draftKey }),
		);
		await from?.clear();
		onClose();
	}

	return (
		<DraftSheet
			title="Your note"
			label="What did it bring up?"
			hint={`You each leave one, and it stays as written. ${view.couple.partner?.name} sees it straight away.`}
			draft={draft}
			saveLabel="Add note"
			onSave={save}
			onClose={onClose}
		/>
	);
}
