import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EvidencePage } from '@/components/insights/evidence-page';

export default function EvidenceScreen(): ReactNode {
	const { id, theme, kind } = useLocalSearchParams<{
		id: string;
		theme?: string;
		kind?: string;
	}>();
	return <EvidencePage id={id} theme={theme} kind={kind} />;
}
