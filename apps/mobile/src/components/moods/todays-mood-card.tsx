import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PendingMoodBadge } from '@/components/moods/pending-mood-badge';
import { Card } from '@/components/ui/card';
import { InlineError } from '@/components/ui/inline-error';
import { MoodSlider } from '@/components/ui/mood-slider';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import { useMoodInput } from '@/hooks/moods/use-mood-input';

interface Props {
	readonly circleId: string;
	readonly today: string;
}

export function TodaysMoodCard({ circleId, today }: Props): ReactNode {
	const { me, partner } = useCouple();
	const { logged, error, slider } = useMoodInput(circleId, today);
	return (
		<Card className="gap-4">
			<View className="gap-1">
				<Text variant="heading">How is today?</Text>
				<View className="min-h-6 flex-row items-center gap-2">
					<Text variant="caption" className="flex-1">
						{logged === undefined
							? `From 1, low, to 10, wonderful. ${partner?.name} sees it too.`
							: `Logged ${logged}. Change it any time today.`}
					</Text>
					<PendingMoodBadge dayKey={today} />
				</View>
			</View>
			<MoodSlider label="Today’s mood" tone={me.role} {...slider} />
			<InlineError message={error} />
		</Card>
	);
}
