import type { NoticeToggles } from '@journal/core';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Dices from 'lucide-react-native/icons/dices';
import MailOpen from 'lucide-react-native/icons/mail-open';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { TitledGroup } from '@/components/layout/titled-group';
import { Banner } from '@/components/ui/banner';
import { Row, RowGroup, SwitchRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useKnownPermission } from '@/hooks/notices/use-notice-permission';
import { useNoticeToggles } from '@/hooks/notices/use-notice-toggles';
import { useReminderSwitch } from '@/hooks/notices/use-reminders';
import { permissionStore } from '@/services/notifier/permission-store';

const TOGGLES: { name: keyof NoticeToggles; icon: LucideIcon; title: string; detail: string }[] = [
	{
		name: 'entries',
		icon: PenLine,
		title: 'New entries',
		detail: 'When your partner shares one',
	},
	{
		name: 'reveals',
		icon: MailOpen,
		title: 'Reveals',
		detail: 'Your turn, or both sides are in',
	},
	{ name: 'roulette', icon: Dices, title: 'Roulette', detail: 'When your partner spins' },
];

export function NoticeSettings(): ReactNode {
	const permission = useKnownPermission();
	const { toggles, set } = useNoticeToggles();
	const [hasReminders, setReminders] = useReminderSwitch();
	const isHere = permission !== 'unavailable';

	return (
		<TitledGroup title="Notifications">
			{(permission === 'askable' || permission === 'refused') && (
				<Banner
					icon={BellOff}
					message="Notifications are off on this phone."
					action={
						permission === 'askable'
							? { label: 'Turn on', onPress: permissionStore.ask }
							: { label: 'Open settings', onPress: () => void Linking.openSettings() }
					}
				/>
			)}
			<RowGroup>
				{TOGGLES.map(({ name, ...row }) =>
					toggles ? (
						<SwitchRow
							key={name}
							{...row}
							value={toggles[name]}
							onChange={(isOn) => void set(name, isOn)}
						/>
					) : (
						<Row key={name} {...row} tone="muted" />
					),
				)}
				{isHere && (
					<SwitchRow
						icon={CalendarClock}
						title="Date reminders"
						detail="09:00 the day before, on this phone"
						value={hasReminders}
						onChange={setReminders}
					/>
				)}
			</RowGroup>
			<Text variant="caption" className="px-1">
				{isHere ? '' : 'These go to the phone app, which also reminds you of dates. '}
				They never show an entry, a question or an answer.
			</Text>
		</TitledGroup>
	);
}
