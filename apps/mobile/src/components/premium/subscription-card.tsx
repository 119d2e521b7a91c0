import { dayKeyAt, type Subscription } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { STORE_NAMES } from '@/components/premium/store-names';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { WaveBanner } from '@/components/ui/wave-banner';
import { useCouple } from '@/hooks/circles/use-couple';
import { useTimeZone } from '@/hooks/use-today';
import { formatDay } from '@/utils/day-labels';

export function SubscriptionCard({
	subscription,
}: {
	readonly subscription: Subscription;
}): ReactNode {
	const { store, payerId, expiresAt, renews } = subscription;
	const { me, partner, isPaired } = useCouple();
	const timeZone = useTimeZone();
	const isMine = payerId === me.id;
	const who = isMine ? 'You' : partner?.name || 'Your partner';

	function terms(): string {
		if (store === 'local')
			return `${who} turned it on. There is nothing to pay on this server.`;
		const day = formatDay(dayKeyAt(new Date(expiresAt), timeZone), 'd MMMM yyyy');
		const pays = `${who} ${isMine ? 'pay' : 'pays'} through ${STORE_NAMES[store]}.`;
		return `${pays} It ${renews ? 'renews' : 'ends'} on ${day}.`;
	}

	return (
		<Card className="overflow-hidden p-0">
			<WaveBanner seed={payerId} height={72} />
			<View className="gap-1 p-4" aria-live="polite">
				<Text variant="heading">
					{isPaired ? 'Premium is on for you both' : 'Premium starts when you pair'}
				</Text>
				<Text tone="muted">{terms()}</Text>
			</View>
		</Card>
	);
}
