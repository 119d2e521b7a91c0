import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { IdeasScreen } from '@/components/ideas/ideas-screen';

export default function IdeasRoute(): ReactNode {
	const { plan, idea, unsent } = useLocalSearchParams<Record<string, string>>();
	return <IdeasScreen planId={plan} ideaId={idea} unsent={unsent} />;
}
