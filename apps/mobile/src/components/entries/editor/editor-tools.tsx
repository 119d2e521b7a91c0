import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { MoodSheet } from '@/components/entries/editor/mood-sheet';
import { PlaceSheet } from '@/components/entries/editor/place-sheet';
import { Chip } from '@/components/ui/chip';
import { useCouple } from '@/hooks/circles/use-couple';
import type { EntryEditor } from '@/hooks/entries/use-entry-editor';

export function EditorTools({ editor }: { readonly editor: EntryEditor }): ReactNode {
	const { draft, change } = editor;
	const { me } = useCouple();
	const [sheet, setSheet] = useState<'mood' | 'place' | null>(null);
	const close = (): void => setSheet(null);
	return (
		<View className="-mx-4">
			<ScrollView
				horizontal
				keyboardShouldPersistTaps="always"
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={{ gap: 6, paddingHorizontal: 16 }}
			>
				<Chip
					icon={Smile}
					label={draft.mood === null ? 'Mood' : `Mood ${draft.mood}`}
					accessibilityLabel={draft.mood === null ? 'Add mood' : undefined}
					onPress={() => setSheet('mood')}
				/>
				<Chip
					icon={ImagePlus}
					label="Photo"
					accessibilityLabel="Add photo"
					onPress={editor.photos.add}
				/>
				<Chip
					icon={MapPin}
					label={draft.place?.label ?? 'Add place'}
					accessibilityLabel={draft.place ? `Place: ${draft.place.label}` : undefined}
					onPress={() => setSheet('place')}
				/>
			</ScrollView>
			<MoodSheet
				isOpen={sheet === 'mood'}
				onClose={close}
				tone={me.role}
				value={draft.mood}
				onChange={(mood) => change({ mood })}
			/>
			{sheet === 'place' && (
				<PlaceSheet
					value={draft.place}
					onChange={(place) => change({ place })}
					onClose={close}
				/>
			)}
		</View>
	);
}
