import type { NoticeToggles } from '@journal/core';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Dices from 'lucide-react-native/icons/dices';
import MailOpen from 'lucide-react-native/icons/mail-open';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import { InstallHint } from '@/components/installation/install-hint';
import { TitledGroup } from '@/components/layout/titled-group';
import { NoticeTrouble } from '@/components/notices/notice-trouble';
import { Row, RowGroup, SwitchRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useKnownPermission } from '@/hooks/notices/use-notice-permission';
import { useNoticeToggles } from '@/hooks/notices/use-notice-toggles';
import { useReminderSwitch } from '@/hooks/notices/use-reminders';

const TOGGLES: { name: keyof NoticeToggles; icon: LucideIcon; title: string; detail: string }[] = [
	{
		name: 'entries',
		icon: PenLine,
		title: 'New entries',
		detail: 'When your partner shares one, or replies',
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
			<InstallHint isSignedIn />
			<NoticeTrouble />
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
				They never show an entry, a question or an answer.
			</Text>
		</TitledGroup>
	);
}
