import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { DuskScene } from '@/components/auth/dusk-scene';
import { PageFrame } from '@/components/layout/page-frame';
import { Text } from '@/components/ui/text';

interface Props {
	readonly title: string;
	readonly message: string;
	readonly children: ReactNode;
}

/** The page of the first steps. The picture gives way to the keyboard, and the form stays in view. */
export function WelcomePage({ title, message, children }: Props): ReactNode {
	const scroll = useRef<ScrollView>(null);
	return (
		<PageFrame>
			<ScrollView
				ref={scroll}
				keyboardShouldPersistTaps="handled"
				onLayout={() => scroll.current?.scrollToEnd({ animated: false })}
				contentContainerClassName="grow gap-4 p-4"
			>
				<View className="min-h-36 grow overflow-hidden rounded-3xl">
					<DuskScene />
				</View>
				<View className="gap-1 px-1 pt-2">
					<Text role="heading" variant="title" className="text-[36px] leading-[44px]">
						{title}
					</Text>
					<Text tone="muted">{message}</Text>
				</View>
				{children}
			</ScrollView>
		</PageFrame>
	);
}
