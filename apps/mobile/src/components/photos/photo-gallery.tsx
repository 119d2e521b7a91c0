import type { PhotoFile } from '@journal/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Thumbnail } from '@/components/photos/thumbnail';
import { Touchable } from '@/components/ui/touchable';

const TALLEST = 4 / 5;
const WIDEST = 2;

/** The first photo large and the others in a row beneath it. Each opens the viewer. */
export function PhotoGallery({ photos }: { readonly photos: readonly PhotoFile[] }): ReactNode {
	const [opened, setOpened] = useState<number | null>(null);
	const [first, ...others] = photos;
	if (!first) return null;
	const nameOf = (index: number): string => `Photo ${index + 1} of ${photos.length}`;
	return (
		<View className="gap-2">
			<Touchable aria-label={nameOf(0)} onPress={() => setOpened(0)}>
				<Thumbnail
					path={first.path}
					size="full"
					style={{
						aspectRatio: Math.min(
							WIDEST,
							Math.max(TALLEST, first.width / first.height),
						),
					}}
				/>
			</Touchable>
			{others.length > 0 && (
				<View className="flex-row gap-2">
					{others.map((photo, at) => (
						<Touchable
							key={at}
							aria-label={nameOf(at + 1)}
							onPress={() => setOpened(at + 1)}
							className="flex-1"
						>
							<Thumbnail
								path={photo.path}
								size={others.length === 1 ? 'full' : 'thumb'}
								style={{ aspectRatio: others.length === 1 ? 3 / 2 : 1 }}
							/>
						</Touchable>
					))}
				</View>
			)}
			{opened !== null && (
				<PhotoViewer photos={photos} startAt={opened} onClose={() => setOpened(null)} />
			)}
		</View>
	);
}
