import { THEME_KIND_NAMES } from '@journal/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { EntryRow } from '@/components/entries/entry-row';
import { InnerPage } from '@/components/layout/inner-page';
import { LongList } from '@/components/layout/long-list';
import { NothingHere } from '@/components/ui/states';
import { useThemeEvidence } from '@/hooks/insights/use-insights';
import { useToday } from '@/hooks/use-today';
import { periodLabel, themeTitle } from '@/utils/insight-labels';

interface Props {
	readonly insightId: string;
	readonly label: string | undefined;
}

/** The entries behind a theme. */
export function ThemePage({ insightId, label }: Props): ReactNode {
	const today = useToday();
	const found = useThemeEvidence(insightId, label);
	return (
		<InnerPage
			isScrolling={false}
			title={found && themeTitle(found.theme)}
			subtitle={
				found &&
				`${THEME_KIND_NAMES[found.theme.kind]} · ${periodLabel(found.insight, today)}`
			}
		>
			<LongList
				items={found?.entries ?? []}
				keyExtractor={(entry) => entry.id}
				renderItem={({ item }) => <EntryRow entry={item} />}
				empty={
					<NothingHere
						icon={Sparkles}
						title="This theme has gone"
						message="The entries behind it have changed."
					/>
				}
			/>
		</InnerPage>
	);
}
