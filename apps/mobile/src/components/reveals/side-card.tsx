import type { PhotoFile } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoGallery } from '@/components/photos/photo-gallery';
import { LinkedText } from '@/components/ui/linked-text';
import { NameTag } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { SOFT_GROUND } from '@/constants/grounds';
import type { Person } from '@/store/circles/couple';

interface Props {
	readonly author: Person;
	readonly label: string;
	/** For a screen reader, where `label` would not tell it from another card. */
	readonly name?: string;
	/** Null once its author has deleted their account. */
	readonly text: string | null;
	readonly photo?: PhotoFile;
	/** One of two columns. */
	readonly isNarrow?: boolean;
	readonly lines?: number;
	readonly children?: ReactNode;
}

export function SideCard(props: Props): ReactNode {
	const { author, label, name = label, text, photo, isNarrow, lines, children } = props;
	return (
		<View
			role="article"
			aria-label={name}
			className={`gap-2 rounded-3xl ${SOFT_GROUND[author.role]} ${isNarrow ? 'min-w-0 flex-1 px-3 py-4' : 'p-4'}`}
		>
			<NameTag person={author} label={label} />
			{photo && <PhotoGallery photos={[photo]} />}
			{text === null ? (
				<Text variant="caption">These words went with their account.</Text>
			) : (
				<Text
					selectable={!lines}
					variant={isNarrow ? 'excerpt' : 'writing'}
					numberOfLines={lines}
				>
					{lines ? text : <LinkedText text={text} />}
				</Text>
			)}
			{children}
		</View>
	);
}
