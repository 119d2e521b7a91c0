import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { photoSource } from '@/utils/photo-source';

interface Props {
	readonly uri: string | null | undefined;
	/** A smaller copy to show until `uri` has loaded, or in its place when offline. */
	readonly previewUri?: string;
	/** How many photos it stands for. */
	readonly count?: number;
	readonly className?: string;
	readonly style?: ViewStyle;
}

function Layer({ uri }: { readonly uri: string }): ReactNode {
	const source = photoSource(uri);
	return (
		<Image
			testID="photo"
			accessibilityLabel=""
			source={source}
			recyclingKey={source.cacheKey ?? uri}
			cachePolicy={source.cacheKey ? 'memory-disk' : 'memory'}
			contentFit="cover"
			style={StyleSheet.absoluteFill}
		/>
	);
}

/** Fills its box. Until a photo has loaded, the box shows that one belongs there. */
export function Thumbnail({ uri, previewUri, count = 1, className, style }: Props): ReactNode {
	return (
		<View
			aria-hidden
			className={twMerge(
				'items-center justify-center overflow-hidden rounded-xl bg-default',
				className,
			)}
			style={style}
		>
			<Icon icon={ImageIcon} tone="muted" />
			{previewUri && previewUri !== uri ? <Layer uri={previewUri} /> : null}
			{uri ? <Layer uri={uri} /> : null}
			{count > 1 && (
				<View className="absolute right-1 bottom-1 rounded-full bg-surface px-1.5">
					<Text variant="label" className="text-[11px] leading-[18px]">
						+{count - 1}
					</Text>
				</View>
			)}
		</View>
	);
}
