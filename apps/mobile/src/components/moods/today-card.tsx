import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PendingMoodBadge } from '@/components/moods/pending-mood-badge';
import { Card } from '@/components/ui/card';
import { InlineError } from '@/components/ui/inline-error';
import { MoodSlider } from '@/components/ui/mood-slider';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import { useLogMood } from '@/hooks/moods/use-moods';
import { toAppError } from '@/store/engine/app-error';

interface Props {
	readonly circleId: string;
	readonly today: string;
	readonly logged: number | undefined;
}

export function TodayCard({ circleId, today, logged }: Props): ReactNode {
	const { me, partner } = useCouple();
	const logMood = useLogMood(circleId);
	// Where the finger is, until the outbox has the value.
	const [held, setHeld] = useState<number | null>(null);
	const [error, setError] = useState<string | null>(null);

	function commit(value: number): void {
		setError(null);
		void logMood(today, value)
			.catch((thrown) => setError(toAppError(thrown).message))
			.finally(() => setHeld((current) => (current === value ? null : current)));
	}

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
			<MoodSlider
				label="Today’s mood"
				value={held ?? logged ?? null}
				tone={me.role}
				onChange={setHeld}
				onCommit={commit}
			/>
			<InlineError message={error} />
		</Card>
	);
}
