import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TitledGroup } from '@/components/layout/titled-group';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Thumbnail } from '@/components/photos/thumbnail';
import { Chip } from '@/components/ui/chip';
import { Touchable } from '@/components/ui/touchable';
import { useToday } from '@/hooks/use-today';
import type { DayPhoto } from '@/store/timeline/photo-selectors';
import { shortDay } from '@/utils/day-labels';
import { counted } from '@/utils/wording';

const MOST_SHOWN = 6;

/** A few photos from evenly across the year. Each opens the viewer, which has them all. */
export function YearInPhotos({ photos }: { readonly photos: readonly DayPhoto[] }): ReactNode {
	const today = useToday();
	const [opened, setOpened] = useState<number | null>(null);
	if (photos.length === 0) return null;

	const count = Math.min(MOST_SHOWN, photos.length);
	const places = Array.from({ length: count }, (_, at) =>
		Math.floor((at * photos.length) / count),
	);
	const inTop = count > 3 ? Math.floor(count / 2) : count;
	return (
		<TitledGroup
			title={`Your year in ${photos.length === 1 ? 'a photo' : counted(photos.length, 'photo')}`}
		>
			<View className="gap-0.5 overflow-hidden rounded-3xl">
				{[places.slice(0, inTop), places.slice(inTop)]
					.filter((row) => row.length > 0)
					.map((row) => (
						<View key={row[0]} className="flex-row gap-0.5">
							{row.map((place) => (
								<Touchable
									key={place}
									aria-label={`Photo ${place + 1} of ${photos.length}`}
									onPress={() => setOpened(place)}
									className="flex-1"
								>
									<Thumbnail
										path={photos[place]?.path}
										size={row.length === 1 ? 'full' : 'thumb'}
										className="rounded-none"
										style={{ aspectRatio: row.length === 1 ? 3 / 2 : 1 }}
									/>
								</Touchable>
							))}
						</View>
					))}
			</View>
			{opened !== null && (
				<PhotoViewer
					photos={photos}
					startAt={opened}
					captionOf={({ dayKey }) => <Chip label={shortDay(dayKey, today)} />}
					onClose={() => setOpened(null)}
				/>
			)}
		</TitledGroup>
	);
}
