import { memoryBodySchema, type Memory } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MergeNotice } from '@/components/outbox/merge-notice';
import { Button } from '@/components/ui/button';
import { DateChip } from '@/components/ui/date-chip';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useRevealStart } from '@/hooks/reveals/use-reveal-start';
import { useWordingForm } from '@/hooks/reveals/use-wording-form';
import { useAttempt } from '@/hooks/use-attempt';
import { useToday } from '@/hooks/use-today';
import { wordingSchema, type Wording } from '@/store/reveals/reveal-reword';

interface Props {
	/** The memory to change. Without it, a new one is made. */
	readonly memory?: Memory;
	readonly start: Wording;
	readonly onClose: () => void;
	readonly onSaved: (id: string) => void;
}

export function MemorySheet({ memory, start, onClose, onSaved }: Props): ReactNode {
	const { newId } = useOutbox();
	const [id] = useState(memory?.id ?? newId);
	const form = useWordingForm(
		`memory-form:${memory?.id ?? start.title}`,
		memory,
		wordingSchema.parse(start),
	);
	const { startMemory } = useRevealStart();
	const today = useToday();
	const { run, isBusy, error, clearError } = useAttempt();
	const { title, date } = form;

	const save = (): Promise<void> =>
		run(async () => {
			memoryBodySchema.parse({ title, date });
			await form.save((wording, draftKey) => startMemory(id, wording, draftKey));
			onSaved(id);
		});

	return (
		<Sheet isOpen onClose={onClose} title={memory ? 'Title and date' : 'New memory'}>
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
					form.change({ title: typed });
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
					onChange={(picked) => form.change({ date: picked })}
				/>
			</View>
			{form.wasMerged && <MergeNotice />}
			<Button
				label={memory ? 'Save' : 'Start writing'}
				isBusy={isBusy}
				onPress={() => void save()}
			/>
		</Sheet>
	);
}
