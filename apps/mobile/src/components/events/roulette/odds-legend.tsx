import type { Odds } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NameTag } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { useMember } from '@/hooks/circles/use-member';

export function OddsLegend({ odds }: { readonly odds: Odds }): ReactNode {
	const member = useMember();
	const [first, second] = odds;
	const wentLast = member((first.percent < second.percent ? first : second).userId);
	return (
		<View className="items-center gap-1">
			<View className="max-w-full flex-row flex-wrap justify-center gap-x-5">
				{odds.map(({ userId, percent }) => (
					<NameTag
						key={userId}
						person={member(userId)}
						label={`${percent}% ${member(userId).name}`}
					/>
				))}
			</View>
			<Text variant="caption" className="text-center">
				{first.percent === second.percent
					? 'Even odds for your first spin.'
					: `The wheel chose ${wentLast.isMe ? 'you' : wentLast.name} last time.`}
			</Text>
		</View>
	);
}
