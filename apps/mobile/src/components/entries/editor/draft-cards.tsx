import type { Visibility } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DraftCard } from '@/components/entries/editor/draft-card';
import { useEntryDrafts } from '@/hooks/entries/use-entry-drafts';

export function DraftCards({ visibility }: { readonly visibility: Visibility }): ReactNode {
	return useEntryDrafts(visibility).map((named) => (
		<View key={named.name} className="pb-3">
			<DraftCard {...named} />
		</View>
	));
}
