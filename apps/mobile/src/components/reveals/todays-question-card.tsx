import type { TodaysQuestion } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import { useRevealStart } from '@/hooks/reveals/use-reveal-start';
import { useAttempt } from '@/hooks/use-attempt';
import { revealPath } from '@/store/reveals/reveal-writes';

export function TodaysQuestionCard({ prompt, askAs }: Readonly<TodaysQuestion>): ReactNode {
	const { askPrompt } = useRevealStart();
	const { run, isBusy, error } = useAttempt();

	async function ask(): Promise<void> {
		await askPrompt(askAs, prompt);
		router.push(revealPath('question', askAs));
	}

	return (
		<Card className="gap-3 p-5">
			<Text role="heading" aria-level={2} variant="overline">
				Today’s question
			</Text>
			<Text variant="title" className="text-[22px] leading-[29px]">
				{prompt.text}
			</Text>
			<InlineError message={error} />
			<View className="flex-row flex-wrap gap-1">
				<Button
					size="sm"
					label="Answer this"
					isBusy={isBusy}
					onPress={() => void run(ask)}
				/>
				<Button
					size="sm"
					variant="ghost"
					label="Browse more"
					onPress={() => router.push('/ask')}
				/>
			</View>
		</Card>
	);
}
