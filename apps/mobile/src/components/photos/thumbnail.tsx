import type { PhotoSize } from '@journal/core';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePhotoUri } from '@/hooks/photos/use-photo-uri';
import { useAppSelector } from '@/hooks/use-runtime';

interface Props {
	readonly path: string | null | undefined;
	/** Under a full photo lies its thumbnail, which shows until it loads, or in its place offline. */
	readonly size?: PhotoSize;
	/** How many photos it stands for. */
	readonly count?: number;
	readonly className?: string;
	readonly style?: ViewStyle;
}

function Absent(): ReactNode {
	return <Icon icon={ImageIcon} tone="muted" />;
}

function Layer({ path, size }: { readonly path: string; readonly size: PhotoSize }): ReactNode {
	const uri = usePhotoUri(path, size);
	const isOffline = useAppSelector(({ session }) => session.isOffline);
	if (!uri) return isOffline && size === 'thumb' ? <Absent /> : null;
	return (
		<Image
			testID="photo"
			accessibilityLabel=""
			source={{ uri }}
			recyclingKey={path}
			cachePolicy="memory"
			contentFit="cover"
			style={StyleSheet.absoluteFill}
		/>
	);
}

/** Fills its box. While a photo is out of reach, the box shows that one belongs there. */
export function Thumbnail({ path, size = 'thumb', count = 1, className, style }: Props): ReactNode {
	return (
		<View
			aria-hidden
			testID="thumbnail"
			className={twMerge(
				'items-center justify-center overflow-hidden rounded-xl bg-default',
				className,
			)}
			style={style}
		>
			{path ? <Layer path={path} size="thumb" /> : <Absent />}
			{path && size === 'full' ? <Layer path={path} size="full" /> : null}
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
