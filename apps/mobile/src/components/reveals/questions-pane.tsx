import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';

import { RevealList } from '@/components/reveals/reveal-list';
import { TodaysQuestionCard } from '@/components/reveals/todays-question-card';
import { RoundAction } from '@/components/ui/round-action';
import { NothingHere } from '@/components/ui/states';
import { useCouple } from '@/hooks/circles/use-couple';
import { useTodaysQuestion } from '@/hooks/reveals/use-prompts';

export function QuestionsPane(): ReactNode {
	const { isReadOnly } = useCouple();
	const today = useTodaysQuestion();
	const todaysId = today?.prompt.questionId;
	return (
		<>
			<RevealList
				kind="question"
				todaysId={todaysId}
				header={today && !todaysId && <TodaysQuestionCard {...today} />}
				empty={
					<NothingHere
						icon={MessagesSquare}
						title="Nothing asked yet"
						message={
							isReadOnly
								? undefined
								: 'You both answer unseen, and the answers open together.'
						}
					/>
				}
			/>
			{!isReadOnly && <RoundAction label="Ask" onPress={() => router.push('/ask')} />}
		</>
	);
}
