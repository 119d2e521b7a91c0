import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { NewSignInBanner } from '@/components/account/new-sign-in-banner';
import { UpdateBanner } from '@/components/installation/update-banner';
import { PageFrame } from '@/components/layout/page-frame';
import { SettingsButton } from '@/components/layout/settings-button';
import { SyncBanner } from '@/components/outbox/sync-banner';
import { Text } from '@/components/ui/text';

const NARROW = 375;

interface Props {
	readonly title: string;
	readonly actions?: ReactNode;
	/** They fill the rest of the page, and bring their own scrolling and round "+". */
	readonly children?: ReactNode;
}

export function TabPage({ title, actions, children }: Props): ReactNode {
	const isNarrow = useWindowDimensions().width < NARROW;
	return (
		<PageFrame isTab>
			{/* With large text, the buttons move above the title rather than cut it short. */}
			<View className="flex-row flex-wrap-reverse items-center justify-end pt-4 pr-3 pb-3 pl-5">
				<Text
					role="heading"
					variant="display"
					className={
						isNarrow ? 'max-w-full grow text-[36px] leading-[48px]' : 'max-w-full grow'
					}
				>
					{title}
				</Text>
				<View className="flex-row items-center">
					{actions}
					<SettingsButton />
				</View>
			</View>
			<SyncBanner />
			<NewSignInBanner />
			<UpdateBanner />
			<View className="flex-1">{children}</View>
		</PageFrame>
	);
}
