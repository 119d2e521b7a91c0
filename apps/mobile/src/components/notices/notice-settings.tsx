import { REMINDER_TIME, timeOfHour, type NoticeToggles } from '@journal/core';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Dices from 'lucide-react-native/icons/dices';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Moon from 'lucide-react-native/icons/moon';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import { InstallHint } from '@/components/installation/install-hint';
import { TitledGroup } from '@/components/layout/titled-group';
import { NoticeTrouble } from '@/components/notices/notice-trouble';
import { Row, RowGroup, SwitchRow } from '@/components/ui/rows';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { useKnownPermission } from '@/hooks/notices/use-notice-permission';
import { useNoticeToggles } from '@/hooks/notices/use-notice-toggles';
import { useEveningHour, useReminderSwitch } from '@/hooks/notices/use-reminders';
import { clockTime } from '@/utils/day-labels';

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
		detail: 'Your turn, or an envelope to open',
	},
	{ name: 'roulette', icon: Dices, title: 'Roulette', detail: 'When your partner spins' },
];

const USUAL_HOUR = 21;
const HOURS = [19, 20, 21, 22];

/** "19:00", or "7 PM", which is short enough for four to share a row. */
function hourOption(value: number): { value: number; label: string } {
	return { value, label: clockTime(timeOfHour(value)).replace(':00 ', ' ') };
}

export function NoticeSettings(): ReactNode {
	const permission = useKnownPermission();
	const { toggles, set } = useNoticeToggles();
	const [hasReminders, setReminders] = useReminderSwitch();
	const [eveningHour, setEveningHour] = useEveningHour();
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
						detail={`${clockTime(REMINDER_TIME)} the day before, on this phone`}
						value={hasReminders}
						onChange={setReminders}
					/>
				)}
				{isHere && (
					<SwitchRow
						icon={Moon}
						title="Evening reminder"
						detail="Only on days when you haven’t written"
						value={eveningHour !== null}
						onChange={(isOn) => setEveningHour(isOn ? USUAL_HOUR : null)}
					/>
				)}
			</RowGroup>
			{isHere && eveningHour !== null && (
				<Segmented
					label="Time of the evening reminder"
					options={HOURS.map(hourOption)}
					value={eveningHour}
					onChange={setEveningHour}
				/>
			)}
			<Text variant="caption" className="px-1">
				They never show an entry, a question or an answer.
			</Text>
		</TitledGroup>
	);
}
