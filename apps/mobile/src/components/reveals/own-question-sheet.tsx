import { countCodePoints, LIMITS, questionTextField, type Question } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { DraftSheet } from '@/components/reveals/draft-sheet';
import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useRevealStart } from '@/hooks/reveals/use-reveal-start';
import { useWordingForm } from '@/hooks/reveals/use-wording-form';

interface Props {
	/** The question to reword. Without it, a new one is asked. */
	readonly question?: Question;
	readonly onClose: () => void;
	readonly onSaved: (id: string) => void;
}

export function OwnQuestionSheet({ question, onClose, onSaved }: Props): ReactNode {
	const { newId } = useOutbox();
	const [id] = useState(question?.id ?? newId);
	const form = useWordingForm(`question-form:${question?.id ?? ''}`, question, {
		title: '',
		date: '',
	});
	const { askOwn } = useRevealStart();

	async function save(): Promise<void> {
		questionTextField.parse(form.title);
		await form.save(({ title }, draftKey) => askOwn(id, title, draftKey));
		onSaved(id);
	}

	return (
		<DraftSheet
			title="Your own question"
			label="Question"
			hint={`${countCodePoints(form.title)} of ${LIMITS.questionText} characters. ${form.wasMerged ? 'It was reworded on another device too.' : 'You both answer it.'}`}
			draft={{ value: form.title, setValue: (title) => form.change({ title }) }}
			saveLabel={question ? 'Save' : 'Ask this'}
			onSave={save}
			onClose={onClose}
		/>
	);
}
