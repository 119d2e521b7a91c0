import type { ReactNode } from 'react';

import { InsightsPane } from '@/components/insights/insights-pane';
import { PairGate } from '@/components/layout/pair-gate';
import { TabPage } from '@/components/layout/tab-page';

export default function InsightsScreen(): ReactNode {
	return (
		<TabPage title="Insights">
			<PairGate>
				<InsightsPane />
			</PairGate>
		</TabPage>
	);
}
