import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { InnerPage } from '@/components/layout/inner-page';
import { LongList } from '@/components/layout/long-list';
import { PairGate } from '@/components/layout/pair-gate';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Thumbnail } from '@/components/photos/thumbnail';
import { Chip } from '@/components/ui/chip';
import { NothingHere } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppSelector } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import {
	PHOTOS_IN_ROW,
	selectPhotoGrid,
	selectPhotos,
	type GridRow,
} from '@/store/timeline/photo-selectors';
import { formatDay, fullDay, shortDay } from '@/utils/day-labels';

const SQUARE = { aspectRatio: 1 };

interface RowProps {
	readonly row: GridRow;
	readonly onOpen: (index: number) => void;
}

const Row = memo(function Row({ row, onOpen }: RowProps): ReactNode {
	if (typeof row === 'string') {
		return (
			<View testID="photo-row" className="px-1 pt-2">
				<Text
					role="heading"
					aria-level={2}
					variant="title"
					className="text-[22px] leading-[28px]"
				>
					{formatDay(row, 'MMMM yyyy')}
				</Text>
			</View>
		);
	}
	return (
		<View testID="photo-row" className="flex-row gap-3">
			{/* Keyed by position, so that a recycled row keeps its views. */}
			{Array.from({ length: PHOTOS_IN_ROW }, (_, at) => {
				const photo = row.photos[at];
				if (!photo) return <View key={at} className="flex-1" />;
				return (
					<Touchable
						key={at}
						aria-label={`Photo from ${fullDay(photo.dayKey)}`}
						onPress={() => onOpen(row.start + at)}
						className="flex-1"
					>
						<Thumbnail path={photo.path} style={SQUARE} />
					</Touchable>
				);
			})}
		</View>
	);
});

function PhotoGrid(): ReactNode {
	const [today, zone] = [useToday(), useTimeZone()];
	const photos = useAppSelector((state) => selectPhotos(state, today, zone));
	const rows = useAppSelector((state) => selectPhotoGrid(state, today, zone));
	const [opened, setOpened] = useState<number | null>(null);

	function openDay(dayKey: string): void {
		setOpened(null);
		router.push(`/day/${dayKey}`);
	}

	return (
		<>
			<LongList
				items={rows}
				empty={
					<NothingHere
						icon={Images}
						title="No photos yet"
						message="The photos that you share gather here, month by month."
					/>
				}
				keyExtractor={(row) => (typeof row === 'string' ? row : String(row.start))}
				getItemType={(row) => typeof row}
				renderItem={({ item }) => <Row row={item} onOpen={setOpened} />}
			/>
			{opened !== null && (
				<PhotoViewer
					photos={photos}
					startAt={opened}
					captionOf={({ dayKey }) => (
						<Chip
							label={shortDay(dayKey, today)}
							accessibilityLabel={`Open ${shortDay(dayKey, today)}`}
							onPress={() => openDay(dayKey)}
						/>
					)}
					onClose={() => setOpened(null)}
				/>
			)}
		</>
	);
}

export function PhotosScreen(): ReactNode {
	return (
		<InnerPage barTitle="Photos" isScrolling={false}>
			<PairGate>
				<PhotoGrid />
			</PairGate>
		</InnerPage>
	);
}
