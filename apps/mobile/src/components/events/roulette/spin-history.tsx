import { dayKeyAt, type SpinRecord } from '@journal/core';
import Dices from 'lucide-react-native/icons/dices';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { watchSpin } from '@/components/events/event-links';
import { TitledGroup } from '@/components/layout/titled-group';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Avatar } from '@/components/ui/person';
import { RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMember } from '@/hooks/circles/use-member';
import { useAppSelector } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { selectSpinHistory } from '@/store/events/event-selectors';
import { dayLabel } from '@/utils/day-labels';
import { dotted } from '@/utils/wording';

const SHOWN_A_STEP = 10;

function SpinRow({ spin }: { readonly spin: SpinRecord }): ReactNode {
	const [today, zone] = [useToday(), useTimeZone()];
	const chosen = useMember()(spin.organiserId);
	const turn = chosen.isMe ? 'Your turn' : `${chosen.name}’s turn`;
	return (
		<Touchable
			onPress={() => watchSpin(spin)}
			className="flex-row items-center gap-3 px-4 py-3"
		>
			{spin.isSeen ? (
				<Avatar person={chosen} />
			) : (
				<View className="size-9 items-center justify-center rounded-full bg-default">
					<Icon icon={Dices} size={18} />
				</View>
			)}
			<View className="flex-1">
				<Text variant="excerpt" numberOfLines={1}>
					{spin.title || 'A plan'}
				</Text>
				<Text variant="caption">
					{dotted(
						spin.isSeen ? turn : 'Watch the spin',
						dayLabel(dayKeyAt(new Date(spin.spunAt), zone), today),
						spin.isPlanDeleted && 'plan deleted',
					)}
				</Text>
			</View>
		</Touchable>
	);
}

/** `hiddenAt` is the time of the spin on the wheel, whose result must not show before the wheel stops. */
export function SpinHistory({ hiddenAt }: { readonly hiddenAt?: string }): ReactNode {
	const [count, setCount] = useState(SHOWN_A_STEP);
	const spins = useAppSelector(selectSpinHistory).filter(({ spunAt }) => spunAt !== hiddenAt);
	const shown = spins.slice(0, count);
	if (shown.length === 0) return null;

	return (
		<TitledGroup title="Whose turn it has been">
			<RowGroup>
				{shown.map((spin) => (
					<SpinRow key={spin.id} spin={spin} />
				))}
			</RowGroup>
			{spins.length > count && (
				<Button
					variant="ghost"
					size="sm"
					label="Show earlier spins"
					onPress={() => setCount(count + SHOWN_A_STEP)}
				/>
			)}
		</TitledGroup>
	);
}
