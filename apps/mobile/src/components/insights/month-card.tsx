import type { Insight } from '@journal/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openEvidence, THEME_ICONS } from '@/components/insights/theme-kinds';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import { themeSentence, themeTitle, verdictLabel } from '@/utils/insight-labels';

export function MonthCard({ insight }: { readonly insight: Insight }): ReactNode {
	const couple = useCouple();
	const [theme] = insight.themes;
	if (!theme) return null;
	return (
		<Card onPress={() => openEvidence(insight, theme)} className="flex-row items-center gap-3">
			<View className="flex-1 gap-1">
				<Badge icon={THEME_ICONS[theme.kind]} label={verdictLabel(theme, couple)} />
				<Text variant="title" className="pt-2">
					{themeTitle(theme)}
				</Text>
				<Text tone="muted">{themeSentence(theme)}</Text>
			</View>
			<Icon icon={ChevronRight} size={18} tone="muted" />
		</Card>
	);
}
