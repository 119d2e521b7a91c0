import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface Props {
	readonly title: string;

	readonly children?: ReactNode;
}

export function TitledGroup({ title, children }: Props): ReactNode {
	return (
		<View className="gap-2">
			<View className="flex-row items-center justify-between gap-2 pl-1">
				<Text role="heading" aria-level={2} variant="overline" className="shrink">
					{title}
				</Text>
			</View>
			{children}
		</View>
	);
}
