import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FirstStep } from '@/components/circles/first-step';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DatePickerSheet } from '@/components/ui/date-picker-sheet';
import { Avatar } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { WaveBanner } from '@/components/ui/wave-banner';
import { useCouple } from '@/hooks/circles/use-couple';
import { useFirstSteps } from '@/hooks/circles/use-first-steps';
import type * as Prompts from '@/hooks/reveals/use-prompts';
import { useRevealStart } from '@/hooks/reveals/use-reveal-start';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { useToday } from '@/hooks/use-today';
import { selectCircleEvents } from '@/store/events/event-selectors';
import { markFirstStart } from '@/store/events/mark-start';
import { selectReveals } from '@/store/reveals/reveal-selectors';
import { revealPath } from '@/store/reveals/reveal-writes';

/** Light, and any couple can answer it. Today's question could be a hard one. */
const FIRST_PROMPT = 'memories-002';

const READY = { action: 'See both answers', state: 'You have both answered.' };

/** By stage: the button, and where the envelope stands. */
const QUESTION_WORDS = {
	your_turn: {
		action: 'Write my answer',
		state: 'It stays sealed until you have both answered.',
	},
	partner_ready: { action: 'Write my answer', state: 'Their answer is in, and yours opens it.' },
	their_turn: { action: 'See my answer', state: 'Yours is in, and it opens once theirs is.' },
	sealed: READY,
	done: READY,
};

function StartStep({ circleId }: { readonly circleId: string }): ReactNode {
	const runtime = useRuntime();
	const hasStart = useAppSelector(selectCircleEvents).some(({ isStart }) => isStart);
	const today = useToday();
	const toast = useToast();
	const { run, error } = useAttempt();
	const [isPicking, setIsPicking] = useState(false);

	async function mark(date: string): Promise<void> {
		await markFirstStart(runtime, circleId, date);
		toast('Your days are counted under Dates');
	}

	return (
		<FirstStep
			name="start"
			isDone={hasStart}
			title="When did you two begin?"
			message="We’ll count your days, and remember your anniversary."
			skipLabel="Skip the date"
			error={error}
		>
			<Button
				size="sm"
				variant="secondary"
				label="Pick the day"
				onPress={() => setIsPicking(true)}
			/>
			<DatePickerSheet
				isOpen={isPicking}
				onClose={() => setIsPicking(false)}
				title="The day you began"
				value={null}
				max={today}
				onChange={(date) => void run(() => mark(date))}
			/>
		</FirstStep>
	);
}

function QuestionStep(): ReactNode {
	// eslint-disable-next-line @typescript-eslint/no-require-imports -- only a new couple's Timeline loads the library
	const { usePrompts }: typeof Prompts = require('@/hooks/reveals/use-prompts');
	const prompt = usePrompts('memories', '').find(({ id }) => id === FIRST_PROMPT);
	const stage = useAppSelector(
		(state) => selectReveals(state).get(prompt?.questionId ?? '')?.stage,
	);
	const { askPrompt } = useRevealStart();
	const { run, isBusy, error } = useAttempt();
	if (!prompt) return null;
	const words = QUESTION_WORDS[stage ?? 'your_turn'];

	const open = async (): Promise<void> => {
		if (!prompt.questionId) await askPrompt(prompt.askAs, prompt);
		router.push(revealPath('question', prompt.questionId ?? prompt.askAs));
	};
	return (
		<FirstStep
			name="question"
			isDone={stage === 'done'}
			title={prompt.text}
			message={`Your first envelope. ${words.state}`}
			skipLabel={stage === 'their_turn' || stage === 'sealed' ? 'Hide this' : 'Skip it'}
			error={error}
		>
			<Button
				size="sm"
				variant={stage === 'their_turn' ? 'secondary' : 'primary'}
				label={words.action}
				isBusy={isBusy}
				onPress={() => void run(open)}
			/>
		</FirstStep>
	);
}

/** Greets a couple who have just paired, and offers a start date and a first question. */
export function FirstStepsCard(): ReactNode {
	const { me, partner, openCircleId } = useCouple();
	const [steps] = useFirstSteps();
	if (steps.length === 0 || !openCircleId || !partner) return null;
	return (
		<Card className="mb-3 p-0" testID="first-steps">
			<WaveBanner seed={openCircleId} height={64} />
			<View className="gap-3 p-5 pt-4 pb-4">
				<View className="flex-row items-center gap-3">
					<View className="flex-row gap-1">
						<Avatar person={me} />
						<Avatar person={partner} />
					</View>
					<Text role="heading" aria-level={2} variant="heading" className="flex-1">
						You’re both here
					</Text>
				</View>
				<QuestionStep />
				<StartStep circleId={openCircleId} />
			</View>
		</Card>
	);
}
