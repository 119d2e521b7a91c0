import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useDeviceLock, useLockHold } from '@/hooks/use-device-lock';
import { useGoBack } from '@/hooks/use-go-back';
import { useRefused } from '@/hooks/use-refused';

import { LockedCard } from './locked-card';
import { UnsentCard } from './unsent-card';

export function UnsentList(): ReactNode {
	const refused = useRefused();
	const goBack = useGoBack();
	const { isOpen, unlock } = useDeviceLock();
	const privateCount = refused.filter(({ isPrivate }) => isPrivate).length;
	useLockHold(privateCount > 0);

	if (refused.length === 0) {
		return (
			<EmptyState
				icon={Check}
				title="Nothing is stuck"
				message="If something you write can’t be sent, it waits for you here."
				action={{ label: 'Done', onPress: goBack }}
			/>
		);
	}
	return (
		<View className="gap-3">
			<Text tone="muted" className="px-1 pb-1">
				Your words are safe on this device until you decide.
			</Text>
			{!isOpen && privateCount > 0 && (
				<LockedCard count={privateCount} onUnlock={() => void unlock()} />
			)}
			{refused
				.filter(({ isPrivate }) => isOpen || !isPrivate)
				.map((item) => (
					<UnsentCard key={item.write.id} refused={item} />
				))}
		</View>
	);
}
