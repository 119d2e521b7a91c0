import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { tv } from 'tailwind-variants';

const text = tv({ base: 'font-title text-foreground' });
const ROWS = [new Date()];

function Row({ item }: { readonly item: Date }): ReactNode {
	return (
		<Text testID="day-empty" className={twMerge(text(), 'p-4')}>
			{format(item, 'd MMM')}
		</Text>
	);
}

export default function Home(): ReactNode {
	return (
		<FlashList
			data={ROWS}
			renderItem={({ item }) => <Row item={item} />}
			ListHeaderComponent={<Image accessibilityLabel="" />}
		/>
	);
}
