import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SideCard } from '@/components/reveals/side-card';
import { Button } from '@/components/ui/button';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Person } from '@/store/circles/couple';
import type { RevealView } from '@/store/reveals/reveal-view';
import { shortName } from '@/utils/names';

/** A text longer than a column can hold comfortably shows only its opening there. */
const COLUMN_CHARACTERS = 280;
const OPENING_LINES = 12;
/** Above this text size, a column would hold a word a line. */
const MOST_FONT_SCALE = 1.3;

type Shown = 'both' | 'mine' | 'theirs';

interface Props {
	readonly view: RevealView;
	readonly partner: Person;
	/** The reader has gone from the end of one text to the start of the other. */
	readonly onTurn: () => void;
}

export function BothSides({ view, partner, onTurn }: Props): ReactNode {
	const [shown, setShown] = useState<Shown>('both');
	const isNarrow = useWindowDimensions().fontScale <= MOST_FONT_SCALE;
	const sides = {
		mine: { author: view.couple.me, label: 'You', text: view.mine.text },
		theirs: { author: partner, label: partner.name, text: view.theirs.text },
	};
	const isLong = (side: keyof typeof sides): boolean =>
		(sides[side].text?.length ?? 0) > COLUMN_CHARACTERS;
	const readLabel = (side: keyof typeof sides): string =>
		side === 'mine' ? 'Read yours' : `Read ${partner.name}’s`;

	function turnTo(side: Shown): void {
		setShown(side);
		onTurn();
	}

	const column = (side: keyof typeof sides): ReactNode => (
		<SideCard
			{...sides[side]}
			isNarrow={isNarrow}
			lines={isLong(side) ? OPENING_LINES : undefined}
		>
			{isLong(side) && (
				<Touchable
					aria-label={`${readLabel(side)} in full`}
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
	const other = shown === 'mine' ? 'theirs' : 'mine';

	return (
		<View className="gap-3">
			{(isLong('mine') || isLong('theirs')) && (
				<Segmented
					label="Whose words"
					value={shown}
					onChange={setShown}
					options={[
						{ value: 'both', label: 'Both' },
						{ value: 'mine', label: 'You' },
						{ value: 'theirs', label: shortName(partner.name) },
					]}
				/>
			)}
			{shown === 'both' ? (
				<View className={isNarrow ? 'flex-row gap-2' : 'gap-2'}>
					{column('mine')}
					{column('theirs')}
				</View>
			) : (
				<>
					<SideCard {...sides[shown]} />
					<Button
						variant="secondary"
						label={readLabel(other)}
						onPress={() => turnTo(other)}
					/>
				</>
			)}
		</View>
	);
}
