import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useCouple } from '@/hooks/circles/use-couple';

export function PremiumLink(): ReactNode {
	const { isPremium, isReadOnly } = useCouple();
	if (isPremium || isReadOnly) return null;
	return (
		<Banner
			tone="muted"
			message="Weekly themes, and a look back at your partner’s week."
			action={{ label: 'See Premium', onPress: () => router.push('/premium') }}
		/>
	);
}
