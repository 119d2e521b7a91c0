import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/photos/thumbnail';
import { Button } from '@/components/ui/button';
import type { DayFace } from '@/components/ui/calendar-days';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { NameTag, PersonDot } from '@/components/ui/person';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAuthors, type Author } from '@/hooks/circles/use-authors';
import { useTimeline } from '@/hooks/timeline/use-timeline';
import { useToday } from '@/hooks/use-today';
import { photosOf } from '@/store/timeline/photo-selectors';
import { findDay } from '@/store/timeline/timeline-selectors';

interface TileProps {
	readonly dayKey: string;
	readonly writers: readonly Author[];
	readonly photoPath: string | undefined;
	readonly isChosen: boolean;
}

function DayTile({ dayKey, writers, photoPath, isChosen }: TileProps): ReactNode {
	return (
		<View className="h-10 w-[90%] max-w-10 items-center overflow-hidden rounded-xl bg-default pt-0.5">
			{photoPath && (
				<>
					<Thumbnail path={photoPath} className="absolute inset-0" />
					<View className="absolute inset-0 bg-black/35" />
				</>
			)}
			{isChosen && (
				<View className="absolute inset-0 rounded-xl border-2 border-foreground" />
			)}
			<Text variant="label" maxFontSizeMultiplier={1.1} className={photoPath && 'text-white'}>
				{Number(dayKey.slice(8))}
			</Text>
			<View
				className={`absolute bottom-1 flex-row gap-0.5 rounded-full p-px ${photoPath ? 'bg-surface' : ''}`}
			>
				{writers.map(({ id, role }) => (
					<PersonDot key={id} role={role} />
				))}
			</View>
		</View>
	);
}

interface Props {
	readonly value: string;
	readonly onChange: (dayKey: string) => void;
	readonly onClose: () => void;
}

/** The journal by month: who wrote on each day, over one of its photos. */
export function CalendarSheet({ value, onChange, onClose }: Props): ReactNode {
	const [today, authors, days] = [useToday(), useAuthors(), useTimeline()];

	function faceOf(dayKey: string): DayFace | undefined {
		const day = findDay(days, dayKey);
		if (!day) return undefined;
		const hasReveal = day.memories.length + day.questions.length > 0;
		const writers = authors.filter(
			({ id }) => hasReveal || day.entries.some(({ authorId }) => authorId === id),
		);
		if (writers.length === 0) return undefined;
		const photoPath = photosOf(day)[0]?.path;
		const names = writers.map(({ label }) => label).join(' and ');
		return {
			words: `${names} wrote${photoPath ? ', with a photo' : ''}`,
			drawing: (
				<DayTile
					dayKey={dayKey}
					writers={writers}
					photoPath={photoPath}
					isChosen={dayKey === value}
				/>
			),
		};
	}

	return (
		<Sheet isOpen title="Jump to a date" onClose={onClose}>
			<View className="-mx-2 -my-2">
				<MonthCalendar
					value={value}
					max={today}
					faceOf={faceOf}
					onChange={(dayKey) => {
						onChange(dayKey);
						onClose();
					}}
				/>
			</View>
			<View className="flex-row items-center gap-3">
				<View className="flex-1 flex-row flex-wrap gap-x-3">
					{authors.map((author) => (
						<NameTag key={author.id} person={author} label={author.label} />
					))}
				</View>
				<Button
					size="sm"
					variant="secondary"
					icon={Images}
					label="All photos"
					onPress={() => {
						onClose();
						router.push('/photos');
					}}
				/>
			</View>
		</Sheet>
	);
}
