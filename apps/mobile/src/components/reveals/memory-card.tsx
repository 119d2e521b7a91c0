import { coverOf, type Memory } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/photos/thumbnail';
import { StatusBadges } from '@/components/reveals/status-badges';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { WaveBanner } from '@/components/ui/wave-banner';
import { useRevealView } from '@/hooks/reveals/use-reveal';
import { revealPath } from '@/store/reveals/reveal-writes';
import { formatDay } from '@/utils/day-labels';

/** It shows no writing, so that the envelope is always where a text is first read. */
export function MemoryCard({ memory }: { readonly memory: Memory }): ReactNode {
	const view = useRevealView(memory);
	const cover = coverOf(memory);
	return (
		<Card className="p-0" onPress={() => router.push(revealPath('memory', memory.id))}>
			{cover ? (
				<Thumbnail path={cover.path} size="full" className="aspect-2/1 rounded-none" />
			) : (
				<WaveBanner seed={memory.id} height={72} />
			)}
			<View className="gap-3 p-4">
				<View className="gap-0.5">
					<Text variant="writing" className="text-[18px] leading-[26px]">
						{memory.title}
					</Text>
					<Text variant="caption">{formatDay(memory.date, 'd MMMM yyyy')}</Text>
				</View>
				<StatusBadges view={view} />
			</View>
		</Card>
	);
}
