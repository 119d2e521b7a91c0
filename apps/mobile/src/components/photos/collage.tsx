import type { PhotoFile } from '@journal/core';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/photos/thumbnail';

const TILE = 'flex-1 rounded-none';
const LINGER_MS = 700;

/** A thumbnail is soft at a card's width. The whole photo is fetched unless it only scrolls past. */
function useIsLingeredOn(path: string | undefined): boolean {
	const [lingeredOn, setLingeredOn] = useState<string | null>(null);
	useFocusEffect(
		useCallback(() => {
			if (!path) return undefined;
			const timer = setTimeout(() => setLingeredOn(path), LINGER_MS);
			return () => clearTimeout(timer);
		}, [path]),
	);
	return lingeredOn === path;
}

interface Props {
	readonly photos: readonly PhotoFile[];
	readonly aspectRatio?: number;
}

function Tiles({ photos, aspectRatio = 3 / 2 }: Props): ReactNode {
	const [first, second, third] = photos;
	const isSharp = useIsLingeredOn(second ? undefined : first?.path);
	return (
		<View
			testID="collage"
			className="flex-row gap-0.5 overflow-hidden rounded-xl"
			style={{ aspectRatio }}
		>
			<Thumbnail
				path={first?.path}
				size={isSharp ? 'full' : 'thumb'}
				className={TILE}
				style={{ flexGrow: third ? 2 : 1 }}
			/>
			{second && (
				<View className="flex-1 gap-0.5">
					<Thumbnail path={second.path} className={TILE} />
					{third && (
						<Thumbnail path={third.path} count={photos.length - 2} className={TILE} />
					)}
				</View>
			)}
		</View>
	);
}

/** A card's photos: one at full width, two side by side, or one large beside two small. */
export function Collage(props: Props): ReactNode {
	return props.photos.length > 0 ? <Tiles {...props} /> : null;
}
