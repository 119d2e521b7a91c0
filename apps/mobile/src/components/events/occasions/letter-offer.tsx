import { milestoneOf, type Occurrence } from '@journal/core';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { writeLetter } from '@/components/letters/letter-links';
import { TODAY_TEXT_SCALE } from '@/components/timeline/today-row';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatDay } from '@/utils/day-labels';
import { yearsLabel } from '@/utils/event-labels';

interface Props {
	readonly occasion: Occurrence;
	readonly onDismiss: () => void;
}

/** A row of the Today card, in the week before an anniversary or a milestone. */
export function LetterOffer({ occasion, onDismiss }: Props): ReactNode {
	const { id, title, occursOn } = occasion;
	const isMilestone = milestoneOf(occasion) !== null;
	const name = isMilestone ? `${yearsLabel(occasion)} together` : title;
	return (
		<View className="flex-row items-center pr-0.5">
			<Touchable
				onPress={() =>
					writeLetter({ day: occursOn, eventId: isMilestone ? undefined : id })
				}
				className="min-h-11 flex-1 flex-row items-center gap-3 py-1 pl-4"
			>
				<Icon icon={MailPlus} size={18} tone="muted" />
				<View className="flex-1">
					<Text
						variant="label"
						maxFontSizeMultiplier={TODAY_TEXT_SCALE}
						className="text-[14px]"
					>
						A letter for {formatDay(occursOn, 'd MMMM')}?
					</Text>
					<Text
						variant="caption"
						numberOfLines={1}
						maxFontSizeMultiplier={TODAY_TEXT_SCALE}
					>
						{name}
					</Text>
				</View>
			</Touchable>
			<Touchable
				aria-label="No letter this time"
				onPress={() => onDismiss()}
				className="size-11 items-center justify-center"
			>
				<Icon icon={X} size={16} tone="muted" />
			</Touchable>
		</View>
	);
}
