import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSyncStatus } from '@/hooks/outbox/use-sync-status';
import { usePhotoUri } from '@/hooks/photos/use-photo-uri';
import { photoSource } from '@/utils/photo-source';

interface Props {
	/** A photo's `url` or `thumbnailUrl`. */
	readonly link: string | null | undefined;
	/** A smaller copy to show until `link` has loaded, or in its place when offline. */
	readonly previewLink?: string;
	/** How many photos it stands for. */
	readonly count?: number;
	readonly className?: string;
	readonly style?: ViewStyle;
}

function Layer({ link }: { readonly link: string }): ReactNode {
	const uri = usePhotoUri(link);
	// A photo that failed to load is tried again when the connection or its link changes.
	const attempt = `${useSyncStatus().isOffline} ${uri}`;
	const [failed, setFailed] = useState<string>();
	if (!uri || failed === attempt) return null;
	const source = photoSource(uri);
	return (
		<Image
			testID="photo"
			accessibilityLabel=""
			source={source}
			recyclingKey={source.cacheKey ?? uri}
			cachePolicy={source.cacheKey ? 'memory-disk' : 'memory'}
			contentFit="cover"
			onError={() => setFailed(attempt)}
			style={StyleSheet.absoluteFill}
		/>
	);
}

/** Fills its box. Until a photo has loaded, the box shows that one belongs there. */
export function Thumbnail({ link, previewLink, count = 1, className, style }: Props): ReactNode {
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
			{previewLink && previewLink !== link ? <Layer link={previewLink} /> : null}
			{link ? <Layer link={link} /> : null}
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
