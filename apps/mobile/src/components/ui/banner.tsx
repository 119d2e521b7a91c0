import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Tone } from '@/hooks/use-theme-colours';

interface Props {
	readonly icon?: LucideIcon;
	readonly message: string;
	readonly tone?: Tone;
	readonly action?: Action;
}

/** A quiet notice within a page: offline, a closed circle, writing that could not be sent. */
export function Banner({ icon, message, tone = 'foreground', action }: Props): ReactNode {
	return (
		<View className="min-h-11 flex-row items-center gap-2.5 rounded-xl bg-default px-3">
			{icon && <Icon icon={icon} size={16} tone={tone} />}
			<Text variant="caption" tone={tone} className="flex-1 py-2.5">
				{message}
			</Text>
			{action && (
				<Touchable
					onPress={() => action.onPress()}
					className="min-h-11 max-w-[45%] min-w-11 items-end justify-center"
				>
					<Text variant="label" className="text-[14px] underline">
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	);
}
