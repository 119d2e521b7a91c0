import type { Visibility } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DraftCard } from '@/components/editor/draft-card';
import { useEntryDrafts } from '@/hooks/use-entry-drafts';

export function DraftCards({ visibility }: { readonly visibility: Visibility }): ReactNode {
	return useEntryDrafts(visibility).map((named) => (
		<View key={named.name} className="pb-3">
			<DraftCard {...named} />
		</View>
	));
}
