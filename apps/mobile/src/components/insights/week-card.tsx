import type { Insight } from '@journal/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openEvidence, THEME_ICONS } from '@/components/insights/theme-kinds';
import { Icon } from '@/components/ui/icon';
import { NameTag } from '@/components/ui/person';
import { Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCouple } from '@/hooks/circles/use-couple';
import { partnerWeekTitle, themeTitle, verdictLabel } from '@/utils/insight-labels';

export function WeekCard({ insight }: { readonly insight: Insight }): ReactNode {
	const couple = useCouple();
	const { partner } = couple;
	const summary = partner && insight.partnerSummaries[partner.id];
	return (
		<RowGroup>
			{insight.themes.map((theme) => (
				<Row
					key={`${theme.label} ${theme.kind}`}
					icon={THEME_ICONS[theme.kind]}
					title={themeTitle(theme)}
					detail={`${verdictLabel(theme, couple)} · ${theme.evidenceCount} entries`}
					onPress={() => openEvidence(insight, theme)}
				/>
			))}
			{summary ? (
				<Touchable
					onPress={() => openEvidence(insight)}
					className="flex-row items-center gap-3 p-4"
				>
					<View className="flex-1 gap-1.5">
						<NameTag person={partner} label={partnerWeekTitle(partner.name)} />
						<Text className="text-[15px]">{summary}</Text>
					</View>
					<Icon icon={ChevronRight} size={18} tone="muted" />
				</Touchable>
			) : null}
		</RowGroup>
	);
}
