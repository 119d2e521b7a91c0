import { excerptOf, LIMITS, type Visibility } from '@journal/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDraftAudience } from '@/hooks/entries/use-draft-audience';
import { isNewEntry, type NamedDraft } from '@/store/entries/entry-draft';

interface Props extends NamedDraft {
	/** The list that the card is in. A draft that belongs in the other shows nothing. */
	readonly visibility: Visibility;
}

/** Offers back writing that was never saved. */
export function DraftCard({ name, draft, visibility }: Props): ReactNode {
	const { audience, isLoading } = useDraftAudience(draft);
	const belongsIn = audience !== null && !draft.wasPrivate ? 'shared' : 'private';
	if (isLoading || belongsIn !== visibility) return null;
	return (
		<Touchable
			onPress={() => router.push({ pathname: '/write', params: { draft: name, visibility } })}
			className="mb-3 flex-row items-center gap-3 rounded-3xl border border-dashed border-muted p-4"
		>
			<Icon icon={PenLine} tone="muted" />
			<View className="flex-1 gap-1">
				<Text variant="label">
					{isNewEntry(draft) ? 'Continue your draft' : 'Continue your changes'}
				</Text>
				<Text variant="excerpt" tone="muted" numberOfLines={2}>
					{excerptOf(draft.text, LIMITS.excerpt) || 'A photo, waiting for words'}
				</Text>
			</View>
			<Icon icon={ChevronRight} size={18} tone="muted" />
		</Touchable>
	);
}
