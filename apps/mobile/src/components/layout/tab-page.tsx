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
			<View className="flex-row items-center pt-4 pr-3 pb-3 pl-5">
				<Text
					role="heading"
					variant="display"
					numberOfLines={1}
					adjustsFontSizeToFit
					className={isNarrow ? 'flex-1 text-[36px] leading-[48px]' : 'flex-1'}
				>
					{title}
				</Text>
				{actions}
				<SettingsButton />
			</View>
			<SyncBanner />
			<NewSignInBanner />
			<UpdateBanner />
			<View className="flex-1">{children}</View>
		</PageFrame>
	);
}
