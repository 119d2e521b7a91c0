import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageFrame } from '@/components/layout/page-frame';
import { TopBar, type TopBarProps } from '@/components/layout/top-bar';

interface Props extends TopBarProps {
	/** Rides above the keyboard. */
	readonly footer?: ReactNode;
	/** Hears how tall the page is, whenever the keyboard changes that. */
	readonly onHeight?: (height: number) => void;
	readonly children: ReactNode;
}

export function WritingPage({ footer, onHeight, children, ...bar }: Props): ReactNode {
	return (
		<PageFrame>
			<View
				className="flex-1"
				onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
			>
				<TopBar {...bar} />
				<View className="flex-1 gap-2 px-5">{children}</View>
				{footer ? <View className="gap-2 px-4 py-2">{footer}</View> : null}
			</View>
		</PageFrame>
	);
}
