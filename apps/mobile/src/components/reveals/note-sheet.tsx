import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import type { Leftover } from '@/hooks/reveals/use-side-draft';
import { useAttempt } from '@/hooks/use-attempt';
import { useDraft } from '@/hooks/use-draft';
import { useOutbox } from '@/hooks/use-outbox';
import type { RevealView } from '@/store/reveals/reveal-overlay';
import { notePut } from '@/store/writes/reveal-write';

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
	const { run, isBusy, error, clearError } = useAttempt();

	async function save(): Promise<void> {
		await draft.save((text, draftKey) =>
			outbox.enqueue(notePut, { kind, id, circleId, topic: view.topic, text }, { draftKey }),
		);
		await from?.clear();
		onClose();
	}

	return (
		<Sheet isOpen onClose={onClose} title="Your note">
			<TextField
				multiline
				autoFocus
				label="What did it bring up?"
				hint={`You each leave one, and it stays as written. ${view.couple.partner?.name} sees it straight away.`}
				className="font-writing"
				value={draft.value}
				error={error}
				onChangeText={(text) => {
					draft.setValue(text);
					clearError();
				}}
			/>
			<Button label="Add note" isBusy={isBusy} onPress={() => void run(save)} />
		</Sheet>
	);
}
