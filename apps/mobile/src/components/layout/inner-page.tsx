import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { PageFrame } from '@/components/layout/page-frame';
import { PageScroll } from '@/components/layout/page-scroll';
import { TopBar, type TopBarProps } from '@/components/layout/top-bar';
import { Text } from '@/components/ui/text';

interface Props extends TopBarProps {
	readonly title?: string;
	readonly subtitle?: string;
	/** Stays at the bottom, above the keyboard. */
	readonly footer?: ReactNode;
	/** False when the children bring their own list. */
	readonly isScrolling?: boolean;
	readonly scroll?: ComponentProps<typeof PageScroll>;
	readonly children?: ReactNode;
}

export function InnerPage({
	title,
	subtitle,
	footer,
	isScrolling = true,
	scroll,
	children,
	...bar
}: Props): ReactNode {
	const heading = title ? (
		<View className={isScrolling ? 'gap-1 px-1' : 'gap-1 px-5 pt-1 pb-4'}>
			<Text role="heading" variant="title">
				{title}
			</Text>
			{subtitle ? <Text tone="muted">{subtitle}</Text> : null}
		</View>
	) : null;
	return (
		<PageFrame>
			<TopBar {...bar} />
			{isScrolling ? (
				<PageScroll {...scroll} contentContainerStyle={{ paddingBottom: 32 }}>
					{heading}
					{children}
				</PageScroll>
			) : (
				<View className="flex-1">
					{heading}
					{children}
				</View>
			)}
			{footer ? <View className="gap-2 px-4 pt-2 pb-4">{footer}</View> : null}
		</PageFrame>
	);
}
