import { Avatar as HeroAvatar } from 'heroui-native/avatar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SOFT_GROUND, SOLID_GROUND } from '@/constants/grounds';
import type { Person } from '@/store/circles/couple';

export function Avatar({
	person,
	size = 36,
}: {
	readonly person: Pick<Person, 'mark' | 'role'>;
	readonly size?: number;
}): ReactNode {
	return (
		<HeroAvatar
			aria-hidden
			className={`rounded-full ${SOFT_GROUND[person.role]}`}
			style={{ width: size, height: size }}
		>
			<Text
				variant="label"
				tone={person.role}
				allowFontScaling={false}
				numberOfLines={1}
				style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
			>
				{person.mark}
			</Text>
		</HeroAvatar>
	);
}

export function PersonDot({ role }: Readonly<Pick<Person, 'role'>>): ReactNode {
	return <View className={`size-2 rounded-full ${SOLID_GROUND[role]}`} />;
}

/** A name in its colour. `label` replaces the name, as in "You". */
export function NameTag({
	person,
	label,
}: {
	readonly person: Pick<Person, 'name' | 'role'>;
	readonly label?: string;
}): ReactNode {
	return (
		<View className="shrink flex-row items-center gap-1.5">
			<PersonDot role={person.role} />
			<Text
				variant="label"
				tone={person.role}
				numberOfLines={1}
				className="shrink text-[14px]"
			>
				{label ?? person.name}
			</Text>
		</View>
	);
}
