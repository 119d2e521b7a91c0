import { THEME_KIND_NAMES, type Insight } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openTheme, THEME_ICONS } from '@/components/insights/theme-kinds';
import { NameTag } from '@/components/ui/person';
import { Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import { themeTitle } from '@/utils/insight-labels';
import { shortName } from '@/utils/names';

export function WeekCard({ insight }: { readonly insight: Insight }): ReactNode {
	const { partner } = useCouple();
	const summary = partner && insight.partnerSummaries[partner.id];
	return (
		<RowGroup>
			{insight.themes.map((theme) => (
				<Row
					key={theme.label}
					icon={THEME_ICONS[theme.kind]}
					title={themeTitle(theme)}
					detail={`${THEME_KIND_NAMES[theme.kind]} · ${theme.evidenceCount} entries`}
					onPress={() => openTheme(insight, theme)}
				/>
			))}
			{summary ? (
				<View className="gap-1.5 p-4">
					<NameTag person={partner} label={`${shortName(partner.name)}’s week`} />
					<Text className="text-[15px]">{summary}</Text>
				</View>
			) : null}
		</RowGroup>
	);
}
