import type { PhotoFile } from '@journal/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ShareButton } from '@/components/photos/share-button';
import { Thumbnail } from '@/components/photos/thumbnail';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { usePhotoGestures } from '@/hooks/photos/use-photo-gestures';

interface ZoomProps {
	readonly photo: PhotoFile;
	readonly onSwipe: (step: 1 | -1) => void;
	readonly onPullDown: () => void;
}

function Zoomable({ photo, ...handlers }: ZoomProps): ReactNode {
	const { width, height } = useWindowDimensions();
	const fit = Math.min(width / photo.width, height / photo.height);
	const shown = { width: photo.width * fit, height: photo.height * fit };
	const { gesture, style } = usePhotoGestures({ frame: { width, height }, shown, ...handlers });
	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} className="absolute inset-0 items-center justify-center">
				<Animated.View testID="zoomable-photo" pointerEvents="none" style={style}>
					<Thumbnail
						path={photo.path}
						size="full"
						className="rounded-none"
						style={shown}
					/>
				</Animated.View>
			</View>
		</GestureDetector>
	);
}

interface Props<Photo> {
	readonly photos: readonly Photo[];
	/** Says where the photo in view comes from. */
	readonly captionOf?: (photo: Photo) => ReactNode;
	readonly startAt: number;
	readonly onClose: () => void;
}

export function PhotoViewer<Photo extends PhotoFile>({
	photos,
	captionOf,
	startAt,
	onClose,
}: Props<Photo>): ReactNode {
	const insets = useSafeAreaInsets();
	const placeAt = (at: number) => ({ at, path: photos[at]?.path });
	const [wanted, setWanted] = useState(() => placeAt(startAt));
	const last = photos.length - 1;
	// The photo stays in view as others arrive. Its place counts once it has gone or been uploaded.
	const found = photos.findIndex(({ path }) => path === wanted.path);
	const index = found < 0 ? Math.min(wanted.at, last) : found;
	const photo = photos[index];
	const turn = (step: number): void =>
		setWanted(placeAt(Math.max(0, Math.min(last, index + step))));
	if (!photo) return null;
	return (
		<Overlay label="Photos" onDismiss={onClose}>
			<View className="flex-1 overflow-hidden bg-background">
				<Zoomable key={photo.path} photo={photo} onSwipe={turn} onPullDown={onClose} />
				<View
					pointerEvents="box-none"
					className="absolute inset-x-3 flex-row items-start gap-2"
					style={{ top: insets.top + 8 }}
				>
					<View pointerEvents="box-none" className="flex-1 items-start">
						{captionOf?.(photo)}
					</View>
					<ShareButton key={photo.path} path={photo.path} />
					<IconButton icon={X} label="Close" variant="soft" onPress={onClose} />
				</View>
				{last > 0 && (
					<View
						className="absolute flex-row items-center gap-1 self-center rounded-full bg-default"
						style={{ bottom: insets.bottom + 16 }}
					>
						<IconButton
							icon={ChevronLeft}
							label="Previous photo"
							isRepeatable
							isDisabled={index === 0}
							onPress={() => turn(-1)}
						/>
						<Text variant="label" aria-live="polite">
							{index + 1} of {photos.length}
						</Text>
						<IconButton
							icon={ChevronRight}
							label="Next photo"
							isRepeatable
							isDisabled={index === last}
							onPress={() => turn(1)}
						/>
					</View>
				)}
			</View>
		</Overlay>
	);
}
