import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TitledGroup } from '@/components/layout/titled-group';
import { PhotoGallery } from '@/components/photos/photo-gallery';
import { SideCard } from '@/components/reveals/side-card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Person } from '@/store/circles/couple';
import type { RevealView } from '@/store/reveals/reveal-view';

/** A text longer than a column can hold comfortably shows only its opening there. */
const COLUMN_CHARACTERS = 160;
const OPENING_LINES = 6;
/** Above this text size, a column would hold a word a line. */
const MOST_FONT_SCALE = 1.3;

type Side = 'mine' | 'theirs';

interface Props {
	readonly view: RevealView;
	readonly partner: Person;
	readonly isJustOpened: boolean;
	/** The reader has chosen the other letter, which begins at the top. */
	readonly onTurn: () => void;
}

/** One letter at full width, at first the partner's, then both. Two short ones need it only once. */
export function BothSides({ view, partner, isJustOpened, onTurn }: Props): ReactNode {
	const { mine, theirs, couple } = view;
	const [letter, setLetter] = useState<Side>(theirs.text === null ? 'mine' : 'theirs');
	const isNarrow = useWindowDimensions().fontScale <= MOST_FONT_SCALE;
	const sides = {
		mine: { author: couple.me, label: 'You', text: mine.text, photo: mine.photo },
		theirs: { author: partner, label: partner.name, text: theirs.text, photo: theirs.photo },
	};
	const isLong = (side: Side): boolean => (sides[side].text?.length ?? 0) > COLUMN_CHARACTERS;
	const hasLetter = isJustOpened || isLong('mine') || isLong('theirs');
	const letterName = (side: Side): string =>
		side === 'mine' ? 'Your letter' : `${partner.name}’s letter`;

	function turnTo(side: Side): void {
		setLetter(side);
		onTurn();
	}

	const column = (side: Side): ReactNode => (
		<SideCard
			{...sides[side]}
			photo={hasLetter && side !== letter ? sides[side].photo : undefined}
			isNarrow={isNarrow}
			lines={isLong(side) ? OPENING_LINES : undefined}
		>
			{isLong(side) && (
				<Touchable
					aria-label={`Read in full: ${side === 'mine' ? 'yours' : `${partner.name}’s`}`}
					onPress={() => turnTo(side)}
					className="mt-auto -mb-2 min-h-11 justify-center"
				>
					<Text
						variant="label"
						tone={sides[side].author.role}
						className="text-[14px] underline"
					>
						Read in full
					</Text>
				</Touchable>
			)}
		</SideCard>
	);
	const columns = (
		<View className={isNarrow ? 'flex-row gap-2' : 'gap-2'}>
			{column('mine')}
			{column('theirs')}
		</View>
	);
	if (!hasLetter) {
		return (
			<View className="gap-2">
				<PhotoGallery photos={[theirs.photo, mine.photo].flatMap((photo) => photo ?? [])} />
				{columns}
			</View>
		);
	}

	return (
		<View className="gap-6">
			<SideCard {...sides[letter]} name={letterName(letter)} />
			<TitledGroup title="Side by side">{columns}</TitledGroup>
		</View>
	);
}
