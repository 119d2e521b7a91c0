import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NameTag } from '@/components/ui/person';
import { Text } from '@/components/ui/text';
import { SOFT_GROUND } from '@/constants/grounds';
import type { Person } from '@/store/circles/couple';

interface Props {
	readonly author: Person;
	readonly label: string;
	/** Null once its author has deleted their account. */
	readonly text: string | null;
	/** One of two columns. */
	readonly isNarrow?: boolean;
	readonly lines?: number;
	readonly children?: ReactNode;
}

export function SideCard({ author, label, text, isNarrow, lines, children }: Props): ReactNode {
	return (
		<View
			role="article"
			aria-label={label}
			className={`gap-2 rounded-3xl ${SOFT_GROUND[author.role]} ${isNarrow ? 'min-w-0 flex-1 px-3 py-4' : 'p-4'}`}
		>
			<NameTag person={author} label={label} />
			{text === null ? (
				<Text variant="caption">These words went with their account.</Text>
			) : (
				<Text
					selectable={!lines}
					variant={isNarrow ? 'excerpt' : 'writing'}
					numberOfLines={lines}
				>
					{text}
				</Text>
			)}
			{children}
		</View>
	);
}
