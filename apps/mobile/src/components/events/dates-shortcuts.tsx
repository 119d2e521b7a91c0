import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';

import { openRoulette } from '@/components/events/event-links';
import type { Action } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

function Shortcut({ icon, label, onPress }: Action & { readonly icon: LucideIcon }): ReactNode {
	return (
		<Touchable onPress={() => onPress()} className="flex-1 items-center gap-1 py-3">
			<Icon icon={icon} size={22} />
			<Text variant="caption" tone="foreground" maxFontSizeMultiplier={1.2}>
				{label}
			</Text>
		</Touchable>
	);
}

export function DatesShortcuts({ onCalendar }: { readonly onCalendar: () => void }): ReactNode {
	return (
		<Card className="flex-row px-1 py-0">
			<Shortcut icon={Dices} label="Roulette" onPress={openRoulette} />
			<Shortcut icon={CalendarDays} label="Calendar" onPress={onCalendar} />
		</Card>
	);
}
