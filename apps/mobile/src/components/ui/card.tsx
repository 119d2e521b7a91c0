import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';

import { Touchable } from '@/components/ui/touchable';

interface Props {
	readonly children: ReactNode;
	readonly onPress?: () => void;

	readonly className?: string;
	readonly testID?: string;
}

export function Card({ onPress, className, ...rest }: Props): ReactNode {
	if (!onPress) return <Surface className={className} {...rest} />;

	return (
		<Surface asChild className={className}>
			<Touchable onPress={() => onPress()} {...rest} />
		</Surface>
	);
}
