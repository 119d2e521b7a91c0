import type { Occurrence } from '@journal/core';
import Dices from 'lucide-react-native/icons/dices';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { openRoulette } from '@/components/events/event-links';
import { Row } from '@/components/ui/rows';
import { useMember } from '@/hooks/circles/use-member';
import { organiserLabel, whoLabel } from '@/utils/event-labels';

/** Who organises, and how it came to be them. */
export function OrganiserRow({ occurrence }: { readonly occurrence: Occurrence }): ReactNode {
	const { id, organiserId, organiserChangedBy, spin } = occurrence;
	const member = useMember();
	const organiser = organiserId ? member(organiserId) : null;
	const named = (userId: string): string => (member(userId).isMe ? 'you' : member(userId).name);

	function story(): string | undefined {
		const changer = organiserChangedBy && whoLabel(member(organiserChangedBy));
		if (!spin)
			return changer ? `${changer} ${organiser ? 'set' : 'cleared'} this by hand` : undefined;
		if (!changer) return 'Chosen by the wheel';
		return `${changer} changed this by hand. The wheel chose ${named(spin.organiserId)}.`;
	}

	return (
		<Row
			icon={spin ? Dices : UserRound}
			tone={organiser?.role}
			title={organiser ? organiserLabel(organiser) : 'No organiser yet'}
			detail={story()}
			onPress={spin ? () => openRoulette(id) : undefined}
		/>
	);
}
