import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SOFT_GROUND, SOLID_GROUND } from '@/constants/grounds';
import type { Person } from '@/store/circles/couple';

interface Props {
	readonly person: Person;
	readonly value: number | undefined;
}

/** A person's mood of the day: their initial, and the number on their colour. */
export function MoodDot({ person, value }: Props): ReactNode {
	const isLogged = value !== undefined;

	return (
		<View
			accessible
			role="img"
			aria-label={`${person.name}’s mood: ${isLogged ? `${value} of 10` : 'not logged'}`}
			className={`flex-row items-center gap-1.5 rounded-full border p-px pl-2.5 ${isLogged ? `border-transparent ${SOFT_GROUND[person.role]}` : 'border-default'}`}
		>
			<Text
				variant="label"
				tone={isLogged ? person.role : 'muted'}
				maxFontSizeMultiplier={1.3}
				className="text-[12px]"
			>
				{person.mark}
			</Text>
			<View
				className={`size-7 items-center justify-center rounded-full ${isLogged ? SOLID_GROUND[person.role] : ''}`}
			>
				<Text
					variant="label"
					tone={isLogged ? 'inverse' : 'muted'}
					maxFontSizeMultiplier={1.3}
					className="text-[13px]"
				>
					{value ?? '–'}
				</Text>
			</View>
		</View>
	);
}
