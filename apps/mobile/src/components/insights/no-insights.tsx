import { LIMITS } from '@journal/core';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { PremiumLink } from '@/components/insights/premium-link';
import { NothingHere } from '@/components/ui/states';
import { useCouple } from '@/hooks/circles/use-couple';
import { useAppSelector } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import { selectEntriesNeeded } from '@/store/insights/insight-selectors';
import { nextThemeSentence } from '@/utils/insight-labels';

export function NoInsights(): ReactNode {
	const { isPremium, isReadOnly } = useCouple();
	const entriesNeeded = useAppSelector(selectEntriesNeeded);
	const today = useToday();
	if (isReadOnly) {
		return <NothingHere icon={Sparkles} title="No insights" message="This circle has none." />;
	}
	return (
		<>
			{entriesNeeded > 0 ? (
				<NothingHere
					icon={Sparkles}
					title="Keep writing"
					message={`At least ${LIMITS.insightEntries} shared entries are needed for insights, so ${entriesNeeded} more to go. Private entries are never analysed.`}
					action={{ label: 'Write an entry', onPress: () => router.push('/write') }}
				/>
			) : (
				<NothingHere
					icon={Sparkles}
					title="No theme yet"
					message={`${nextThemeSentence(today, isPremium)} Only entries in English are read.`}
				/>
			)}
			<PremiumLink />
		</>
	);
}
