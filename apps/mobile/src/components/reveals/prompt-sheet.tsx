import type { Prompt } from '@journal/core';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { groupOf, type PromptGroup } from '@/hooks/reveals/use-prompts';
import { useRevealStart } from '@/hooks/reveals/use-reveal-start';
import { useAttempt } from '@/hooks/use-attempt';

export const GROUP_NAMES: Readonly<Record<PromptGroup, string>> = {
	memories: 'Memories',
	dreams: 'Dreams',
	gratitude: 'Gratitude',
	unasked: 'Rarely asked',
	money: 'Money',
	repair: 'After a fight',
	family: 'Family',
	ageing: 'Growing old',
	intimacy: 'Intimacy',
};

interface Props {
	readonly prompt: Prompt;
	readonly onClose: () => void;
	readonly onOpen: (questionId: string) => void;
}

export function PromptSheet({ prompt, onClose, onOpen }: Props): ReactNode {
	const { askPrompt } = useRevealStart();
	const { run, isBusy, error } = useAttempt();
	const { questionId, askAs } = prompt;

	async function ask(): Promise<void> {
		await askPrompt(askAs, prompt);
		onOpen(askAs);
	}

	return (
		<Sheet isOpen onClose={onClose} title={GROUP_NAMES[groupOf(prompt)]}>
			<Text variant="writing" className="text-[18px] leading-[29px]">
				{prompt.text}
			</Text>
			<Text variant="caption">
				{questionId ? 'The two of you have had this one.' : 'You both answer it, unseen.'}
			</Text>
			<InlineError message={error} />
			{questionId && <Button label="Go to it" onPress={() => onOpen(questionId)} />}
			<Button
				variant={questionId ? 'secondary' : 'primary'}
				label={questionId ? 'Ask it again' : 'Ask this'}
				isBusy={isBusy}
				onPress={() => void run(ask)}
			/>
		</Sheet>
	);
}
