import type { Occurrence } from '@journal/core';
import Dices from 'lucide-react-native/icons/dices';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, PendingMark } from '@/components/ui/badge';
import { useMember } from '@/hooks/circles/use-member';
import { useIsEventPending, useIsSpinHidden } from '@/hooks/events/use-event';
import { organiserLabel, yearsLabel } from '@/utils/event-labels';

export function OccurrenceBadges({ occurrence }: { readonly occurrence: Occurrence }): ReactNode {
	const { id, kind, organiserId } = occurrence;
	const member = useMember();
	const isPending = useIsEventPending(id);
	const isUnseen = useIsSpinHidden(id);
	const organiser = organiserId && !isUnseen ? member(organiserId) : null;
	if (kind === 'date_plan' && !organiser && !isUnseen && !isPending) return null;

	return (
		<View className="flex-row flex-wrap gap-1.5 pt-1">
			{kind === 'anniversary' && (
				<Badge icon={Heart} label={yearsLabel(occurrence) ?? 'Anniversary'} />
			)}
			{organiser && <Badge tone={organiser.role} label={organiserLabel(organiser)} />}
			{isUnseen && <Badge icon={Dices} label="The wheel has spun" />}
			{isPending && <PendingMark />}
		</View>
	);
}
