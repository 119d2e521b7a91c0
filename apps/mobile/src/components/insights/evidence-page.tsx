import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { EntryRow } from '@/components/entries/entry-row';
import { InnerPage } from '@/components/layout/inner-page';
import { LongList } from '@/components/layout/long-list';
import { NothingHere } from '@/components/ui/states';
import { useCouple } from '@/hooks/circles/use-couple';
import { useEvidence, type EvidenceKey } from '@/hooks/insights/use-insights';
import { useToday } from '@/hooks/use-today';
import { partnerWeekTitle, periodLabel, themeTitle, verdictLabel } from '@/utils/insight-labels';

/** The entries behind a theme, or behind the partner's week. */
export function EvidencePage(key: EvidenceKey): ReactNode {
	const today = useToday();
	const couple = useCouple();
	const found = useEvidence(key);
	const theme = found?.theme;
	const period = found && periodLabel(found.insight, today);
	return (
		<InnerPage
			isScrolling={false}
			title={
				found && (theme ? themeTitle(theme) : partnerWeekTitle(couple.partner?.name ?? ''))
			}
			subtitle={theme ? `${verdictLabel(theme, couple)} · ${period}` : period}
		>
			<LongList
				items={found?.entries ?? []}
				keyExtractor={(entry) => entry.id}
				renderItem={({ item }) => <EntryRow entry={item} />}
				empty={
					<NothingHere
						icon={Sparkles}
						title="This insight has gone"
						message="The entries behind it have changed."
					/>
				}
			/>
		</InnerPage>
	);
}
