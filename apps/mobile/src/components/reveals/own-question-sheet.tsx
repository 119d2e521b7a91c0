import { countCodePoints, LIMITS, questionTextField, type Question } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { DraftSheet } from '@/components/reveals/draft-sheet';
import { useCouple } from '@/hooks/circles/use-couple';
import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useRevealActions } from '@/hooks/reveals/use-reveal-actions';
import { useRevealStart } from '@/hooks/reveals/use-reveal-start';
import { useDraft } from '@/hooks/use-draft';

const textSchema = z.string();

interface Props {
	/** The question to reword. Without it, a new one is asked. */
	readonly question?: Question;
	readonly onClose: () => void;
	readonly onSaved: (id: string) => void;
}

export function OwnQuestionSheet({ question, onClose, onSaved }: Props): ReactNode {
	const { openCircleId: circleId } = useCouple();
	const { newId } = useOutbox();
	const [id] = useState(question?.id ?? newId);
	const draft = useDraft(`question-form:${question?.id ?? ''}`, textSchema, question?.text ?? '');
	const actions = useRevealActions();
	const { askOwn } = useRevealStart();

	async function save(): Promise<void> {
		if (question && !draft.isChanged) return onClose();
		await draft.save((typed, draftKey) =>
			question
				? actions.saveQuestion(id, { circleId, text: questionTextField.parse(typed) })
				: askOwn(id, typed, draftKey),
		);
		onSaved(id);
	}

	return (
		<DraftSheet
			title="Your own question"
			label="Question"
			hint={`${countCodePoints(draft.value)} of ${LIMITS.questionText} characters. You both answer it.`}
			draft={draft}
			saveLabel={question ? 'Save' : 'Ask this'}
			onSave={save}
			onClose={onClose}
		/>
	);
}
