import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ThemePage } from '@/components/insights/theme-page';

export default function ThemeScreen(): ReactNode {
	const { id, theme } = useLocalSearchParams<{ id: string; theme?: string }>();
	return <ThemePage insightId={id} label={theme} />;
}
