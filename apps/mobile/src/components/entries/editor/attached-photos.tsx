import type { PhotoFile } from '@journal/core';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Thumbnail } from '@/components/photos/thumbnail';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useThemeColours } from '@/hooks/use-theme-colours';

interface Props {
	readonly photos: readonly PhotoFile[];
	readonly preparing: number;
	readonly onChange: (photos: PhotoFile[]) => void;
}

export function AttachedPhotos({ photos, preparing, onChange }: Props): ReactNode {
	const { muted } = useThemeColours();
	const [opened, setOpened] = useState<number | null>(null);
	if (photos.length + preparing === 0) return null;
	return (
		<View>
			<ScrollView
				horizontal
				keyboardShouldPersistTaps="always"
				showsHorizontalScrollIndicator={false}
			>
				{photos.map((photo, index) => (
					<View key={photo.path} className="pt-4 pr-4">
						<Touchable
							aria-label={`Photo ${index + 1}`}
							onPress={() => setOpened(index)}
						>
							<Thumbnail path={photo.path} className="size-18" />
						</Touchable>
						<Touchable
							aria-label={`Remove photo ${index + 1}`}
							onPress={() => onChange(photos.filter((other) => other !== photo))}
							className="absolute top-0 right-0 size-11 items-center justify-center"
						>
							<View className="rounded-full border-2 border-background bg-accent p-1">
								<Icon icon={X} size={12} tone="inverse" />
							</View>
						</Touchable>
					</View>
				))}
				{Array.from({ length: preparing }, (_, index) => (
					<View
						key={index}
						className="mt-4 mr-4 size-18 items-center justify-center rounded-xl bg-default"
					>
						<ActivityIndicator aria-label="Preparing photo" color={muted} />
					</View>
				))}
			</ScrollView>
			{opened !== null && (
				<PhotoViewer photos={photos} startAt={opened} onClose={() => setOpened(null)} />
			)}
		</View>
	);
}
