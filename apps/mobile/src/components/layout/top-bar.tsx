import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/hooks/use-go-back';

export interface TopBarProps {
	/** For a page that needs its height: one with a search field, or the wheel. */
	readonly barTitle?: string;
	/** Sits next to the back button. */
	readonly header?: ReactNode;
	readonly actions?: ReactNode;
	readonly onBack?: () => void;
	readonly hasBack?: boolean;
}

export function TopBar({
	barTitle,
	header,
	actions,
	onBack,
	hasBack = true,
}: TopBarProps): ReactNode {
	const goBack = useGoBack();
	return (
		<View className="min-h-15 flex-row items-center gap-1 py-2 pr-3 pl-1">
			{hasBack && (
				<IconButton
					icon={ChevronLeft}
					label="Back"
					isRepeatable
					onPress={onBack ?? goBack}
				/>
			)}
			<View className="flex-1 flex-row items-center gap-2">
				{barTitle ? (
					<Text role="heading" variant="title" numberOfLines={1} className="shrink">
						{barTitle}
					</Text>
				) : (
					header
				)}
			</View>
			{actions}
		</View>
	);
}
