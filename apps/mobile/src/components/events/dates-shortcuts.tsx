import Dices from 'lucide-react-native/icons/dices';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';

import { openRoulette } from '@/components/events/event-links';
import { Row, RowGroup } from '@/components/ui/rows';
import { useCouple } from '@/hooks/circles/use-couple';

interface Props {
	/** Offered until the couple have marked their start. */
	readonly onMarkStart?: () => void;
}

export function DatesShortcuts({ onMarkStart }: Props): ReactNode {
	const { isReadOnly } = useCouple();
	return (
		<RowGroup>
			<Row
				icon={Dices}
				title="Roulette"
				detail={isReadOnly ? 'Whose turn it was' : 'Let the wheel say whose turn it is'}
				onPress={openRoulette}
			/>
			{onMarkStart && (
				<Row
					icon={Heart}
					title="When did it all begin?"
					detail="Mark your start to count your days together"
					onPress={onMarkStart}
				/>
			)}
		</RowGroup>
	);
}
