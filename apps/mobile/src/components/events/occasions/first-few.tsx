import { type ReactNode, useState } from 'react';

import { TitledGroup } from '@/components/layout/titled-group';
import { Button } from '@/components/ui/button';

const AT_FIRST = 3;
const AT_A_TIME = 10;

interface Props<Item> {
	readonly title: string;
	readonly items: readonly Item[];
	/** Gives an element with a key. */
	readonly draw: (item: Item) => ReactNode;
}

/** A titled list that starts with a few of its items. An empty one shows nothing. */
export function FirstFew<Item>({ title, items, draw }: Props<Item>): ReactNode {
	const [count, setCount] = useState(AT_FIRST);
	if (items.length === 0) return null;
	return (
		<TitledGroup title={title}>
			{items.slice(0, count).map(draw)}
			{items.length > count && (
				<Button
					variant="ghost"
					size="sm"
					label={`Show ${Math.min(AT_A_TIME, items.length - count)} more`}
					onPress={() => setCount(count + AT_A_TIME)}
				/>
			)}
		</TitledGroup>
	);
}
