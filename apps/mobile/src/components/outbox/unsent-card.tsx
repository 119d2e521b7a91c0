import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/photos/thumbnail';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-today';
import type { Changes, Outline } from '@/store/review/outline';
import type { Refused } from '@/store/review/refused';
import { relativeDay } from '@/utils/day-labels';
import { counted } from '@/utils/wording';

import { UnsentActions } from './unsent-actions';

interface VersionProps {
	readonly outline: Outline;
	readonly variant: 'writing' | 'excerpt';
}

function Version({ outline: { text, photos, details }, variant }: VersionProps): ReactNode {
	return (
		<>
			{text ? (
				<Text variant={variant} selectable>
					{text}
				</Text>
			) : null}
			{photos.length > 0 && (
				<View
					accessible
					role="img"
					aria-label={counted(photos.length, 'photo')}
					className="flex-row flex-wrap gap-2"
				>
					{photos.map(({ path }) => (
						<Thumbnail key={path} path={path} className="size-16" />
					))}
				</View>
			)}
			{details.map((detail) => (
				<Text key={detail} variant="label" className="text-[14px]">
					{detail}
				</Text>
			))}
		</>
	);
}

function Meanwhile({ changes }: { readonly changes: Changes }): ReactNode {
	return (
		<View className="gap-2 border-l-2 border-border pl-3">
			<Text variant="overline">Changed meanwhile</Text>
			{changes.removedText ? (
				<Text
					variant="excerpt"
					tone="muted"
					className="line-through"
					aria-label={`Taken out: ${changes.removedText}`}
				>
					{changes.removedText}
				</Text>
			) : null}
			<Version outline={changes} variant="excerpt" />
		</View>
	);
}

export function UnsentCard({ refused }: { readonly refused: Refused }): ReactNode {
	const today = useToday();
	const { title, reason, text, photos = [], dayKey, changes, resend } = refused;
	const { result = { text, photos, details: [] } } = refused;
	return (
		<Card className="gap-4">
			<View className="gap-1">
				<View className="flex-row items-baseline gap-3">
					<Text role="heading" variant="heading" className="flex-1">
						{title}
					</Text>
					<Text variant="caption">{relativeDay(dayKey, today)}</Text>
				</View>
				<Text tone="muted" className="text-[14px] leading-[20px]">
					{reason}
				</Text>
			</View>
			{changes && <Meanwhile changes={changes} />}
			<View className="gap-2">
				{changes && (
					<Text variant="overline">
						{resend?.isDeletion ? 'It now says' : 'With yours'}
					</Text>
				)}
				<Version outline={result} variant="writing" />
			</View>
			<UnsentActions refused={refused} />
		</Card>
	);
}
