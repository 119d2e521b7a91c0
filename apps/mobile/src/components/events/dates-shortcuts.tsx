import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dices from 'lucide-react-native/icons/dices';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ideasPath, openRoulette } from '@/components/events/event-links';
import { openLetters } from '@/components/letters/letter-links';
import { CountBadge, withCount } from '@/components/ui/badge';
import type { Action } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectNewLetters } from '@/store/letters/letter-selectors';
import { selectPlanChanges } from '@/store/letters/plan-changes';

interface ShortcutProps extends Action {
	readonly icon: LucideIcon;
	readonly count?: number;
}

function Shortcut({ icon, label, count = 0, onPress }: ShortcutProps): ReactNode {
	return (
		<Touchable
			aria-label={withCount(label, count)}
			onPress={() => onPress()}
			className="flex-1 items-center gap-1 py-3"
		>
			<Icon icon={icon} size={22} />
			<Text variant="caption" tone="foreground" maxFontSizeMultiplier={1.2}>
				{label}
			</Text>
			{count > 0 && (
				<View className="absolute top-1.5 left-1/2 ml-1.5">
					<CountBadge count={count} />
				</View>
			)}
		</Touchable>
	);
}

export function DatesShortcuts({ onCalendar }: { readonly onCalendar: () => void }): ReactNode {
	// Not the letters that I have waiting: my partner may be looking at the screen.
	const letters = useAppSelector(
		(state) => selectNewLetters(state).length + selectPlanChanges(state).size,
	);
	return (
		<Card className="flex-row px-1 py-0">
			<Shortcut icon={Dices} label="Roulette" onPress={openRoulette} />
			<Shortcut icon={Lightbulb} label="Ideas" onPress={() => router.push(ideasPath())} />
			<Shortcut icon={Mail} label="Letters" count={letters} onPress={openLetters} />
			<Shortcut icon={CalendarDays} label="Calendar" onPress={onCalendar} />
		</Card>
	);
}
