import type { ReactNode } from 'react';

import { PairGate } from '@/components/layout/pair-gate';
import { TabPage } from '@/components/layout/tab-page';
import { MoodPane } from '@/components/moods/mood-pane';

export default function MoodScreen(): ReactNode {
	return (
		<TabPage title="Mood">
			<PairGate>
				<MoodPane />
			</PairGate>
		</TabPage>
	);
}
