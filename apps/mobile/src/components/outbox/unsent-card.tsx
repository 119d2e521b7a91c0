import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useEntry } from '@/hooks/entries/use-entry';
import { useToday } from '@/hooks/use-today';
import type { Refused } from '@/store/review/refused';
import { relativeDay } from '@/utils/day-labels';

import { UnsentActions } from './unsent-actions';
import { UnsentPhoto } from './unsent-photo';

interface Props {
	readonly refused: Refused;
}

/** What the other device wrote, so that the user sees what sending theirs would replace. */
function Rival({ refused }: Props): ReactNode {
	const { entry } = useEntry(refused.rivalEntryId);
	if (!entry || (entry.visibility === 'private' && !refused.isPrivate)) return null;
	return (
		<View className="gap-1.5 border-l-2 border-border pl-3">
			<Text variant="overline">
				{refused.isPrivate && entry.visibility === 'shared'
					? 'Still shared'
					: 'What it says now'}
			</Text>
			<Text variant="excerpt" tone="muted">
				{entry.text}
			</Text>
		</View>
	);
}

export function UnsentCard({ refused }: Props): ReactNode {
	const today = useToday();
	const { title, reason, text, photos = [], dayKey } = refused;
	return (
		<Card className="gap-4">
			<View className="flex-row items-baseline gap-3">
				<Text role="heading" variant="heading" className="flex-1">
					{title}
				</Text>
				<Text variant="caption" tone="muted">
					{relativeDay(dayKey, today)}
				</Text>
			</View>
			<Banner icon={CircleAlert} message={reason} />
			{text ? (
				<Text variant="writing" selectable>
					{text}
				</Text>
			) : null}
			{photos.length > 0 && (
				<View className="flex-row flex-wrap gap-2">
					{photos.map((photo, index) => (
						<UnsentPhoto key={photo.path} photo={photo} label={`Photo ${index + 1}`} />
					))}
				</View>
			)}
			<Rival refused={refused} />
			<UnsentActions refused={refused} />
		</Card>
	);
}
