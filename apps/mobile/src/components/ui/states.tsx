import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { type Action, Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useThemeColours } from '@/hooks/use-theme-colours';

interface EmptyProps {
	readonly icon: LucideIcon;
	readonly title: string;
	readonly message?: string;
	readonly action?: Action;
}

export function NothingHere({ icon, title, message, action }: EmptyProps): ReactNode {
	return (
		<View className="grow items-center justify-center gap-2 px-6 py-12">
			<View className="mb-2 size-16 items-center justify-center rounded-full bg-default">
				<Icon icon={icon} size={26} tone="muted" />
			</View>
			<Text variant="title" className="text-center text-[24px] leading-[30px]">
				{title}
			</Text>
			{message ? (
				<Text tone="muted" className="max-w-80 text-center">
					{message}
				</Text>
			) : null}
			{action && <Button {...action} className="mt-4" />}
		</View>
	);
}

export function LoadingState(): ReactNode {
	const { muted } = useThemeColours();
	return (
		<View className="grow items-center justify-center py-12">
			<ActivityIndicator aria-label="Loading" color={muted} />
		</View>
	);
}
