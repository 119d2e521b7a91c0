import { type ReactNode, useEffect } from 'react';
import { Platform, View } from 'react-native';

import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { WaveBanner } from '@/components/ui/wave-banner';
import { useAwayState } from '@/hooks/use-away-state';
import { isSystemDialogOpen } from '@/services/app-presence';
import { guardSwitcher } from '@/services/switcher-guard';

function stay(): void {}

/** What the app switcher shows. Android draws a blank card of its own for a secure window. */
export function SwitcherCover(): ReactNode {
	const away = useAwayState();
	useEffect(() => void guardSwitcher(), []);

	const isBehindDialog = away === 'inactive' && isSystemDialogOpen();
	if (away === null || isBehindDialog || Platform.OS === 'android') return null;
	return (
		<Overlay label="Couples Journal" onDismiss={stay}>
			<View testID="switcher-cover" className="flex-1 bg-background">
				<View className="flex-1 items-center justify-center">
					<Text variant="title">Couples Journal</Text>
				</View>
				<WaveBanner seed="cover" height={200} />
			</View>
		</Overlay>
	);
}
