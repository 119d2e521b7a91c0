import { ROUTES } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import { WaveBanner } from '@/components/ui/wave-banner';
import { useSendNow } from '@/hooks/outbox/use-send-now';
import { useAttempt } from '@/hooks/use-attempt';

export function CreateCard(): ReactNode {
	const sendNow = useSendNow();
	const { run, isBusy, error } = useAttempt();
	return (
		<Card className="p-0">
			<WaveBanner seed="a new circle" height={112} />
			<View className="gap-1 p-5">
				<Text variant="heading">I’m here first</Text>
				<Text tone="muted">You’ll get an invitation to send to your partner.</Text>
				<Button
					label="Create circle"
					isBusy={isBusy}
					onPress={() => run(() => sendNow(ROUTES.createCircle, {}))}
					className="mt-3"
				/>
				<InlineError message={error} />
			</View>
		</Card>
	);
}
