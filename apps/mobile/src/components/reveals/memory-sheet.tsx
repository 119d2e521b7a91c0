import { memoryBodySchema } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { DateChip } from '@/components/ui/date-chip';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useCouple } from '@/hooks/circles/use-couple';
import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useRevealActions } from '@/hooks/reveals/use-reveal-actions';
import { useRevealStart } from '@/hooks/reveals/use-reveal-start';
import { useAttempt } from '@/hooks/use-attempt';
import { useDraft } from '@/hooks/use-draft';
import { useToday } from '@/hooks/use-today';

const formSchema = z.object({ title: z.string(), date: z.string() });

interface Props {
	/** Of the memory to change. Without it, a new one is made. */
	readonly id?: string;
	readonly start: z.infer<typeof formSchema>;
	readonly onClose: () => void;
	readonly onSaved: (id: string) => void;
}

export function MemorySheet({ id, start, onClose, onSaved }: Props): ReactNode {
	const { openCircleId: circleId } = useCouple();
	const { newId } = useOutbox();
	const [memoryId] = useState(id ?? newId);
	const draft = useDraft(`memory-form:${id ?? start.title}`, formSchema, formSchema.parse(start));

	const actions = useRevealActions();
	const { startMemory } = useRevealStart();
	const today = useToday();
	const { run, isBusy, error, clearError } = useAttempt();
	const { title, date } = draft.value;

	const save = (): Promise<void> =>
		run(async () => {
			await draft.save((form, draftKey) =>
				id
					? actions.saveMemory(id, memoryBodySchema.parse({ ...form, circleId }))
					: startMemory(memoryId, form, draftKey),
			);
			onSaved(memoryId);
		});

	return (
		<Sheet isOpen onClose={onClose} title={id ? 'Title and date' : 'New memory'}>
			<TextField
				autoFocus
				label="Title"
				placeholder="The night ferry"
				hint="You each write your side of it, unseen."
				enterKeyHint="done"
				className="font-writing"
				value={title}
				error={error}
				onSubmitEditing={() => void save()}
				onChangeText={(typed) => {
					draft.setValue({ date, title: typed });
					clearError();
				}}
			/>
			<View className="items-start gap-0.5">
				<Text aria-hidden variant="label" className="px-1">
					Date
				</Text>
				<DateChip
					question="When was it?"
					value={date}
					max={today}
					onChange={(picked) => draft.setValue({ title, date: picked })}
				/>
			</View>
			<Button
				label={id ? 'Save' : 'Start writing'}
				isBusy={isBusy}
				onPress={() => void save()}
			/>
		</Sheet>
	);
}
