import { ownDateOf, yearOf, type Occurrence } from '@journal/core';
import Dices from 'lucide-react-native/icons/dices';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { watchSpin } from '@/components/events/event-links';
import { Row } from '@/components/ui/rows';
import { useMember } from '@/hooks/circles/use-member';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectSpinHistory, selectSpinsToWatch } from '@/store/events/event-selectors';
import { organiserLabel, whoLabel } from '@/utils/event-labels';

/** Who organises, and how it came to be them. */
export function OrganiserRow({ occurrence }: { readonly occurrence: Occurrence }): ReactNode {
	const { id, organiserId, organiserChangedBy, spin } = occurrence;
	const member = useMember();
	const year = spin?.year ?? yearOf(ownDateOf(occurrence));
	const record = useAppSelector(selectSpinHistory).find(
		(one) => one.eventId === id && one.year === year,
	);
	const isHidden = useAppSelector(selectSpinsToWatch).some((one) => one === record);
	const watch = record && ((): void => watchSpin(record));
	const organiser = organiserId ? member(organiserId) : null;
	const named = (userId: string): string => (member(userId).isMe ? 'you' : member(userId).name);

	function story(): string | undefined {
		const changer = organiserChangedBy && whoLabel(member(organiserChangedBy));
		if (!spin)
			return changer ? `${changer} ${organiser ? 'set' : 'cleared'} this by hand` : undefined;
		if (!changer) return 'Chosen by the wheel';
		return `${changer} changed this by hand. The wheel chose ${named(spin.organiserId)}.`;
	}

	if (isHidden)
		return (
			<Row icon={Dices} title="The wheel has spun" detail="Watch the spin" onPress={watch} />
		);
	// Of a yearly plan's earlier years, only the spins are kept.
	if (record && !spin)
		return (
			<Row
				icon={Dices}
				title={`The wheel chose ${named(record.organiserId)}`}
				onPress={watch}
			/>
		);
	return (
		<Row
			icon={spin ? Dices : UserRound}
			tone={organiser?.role}
			title={organiser ? organiserLabel(organiser) : 'No organiser yet'}
			detail={story()}
			onPress={watch}
		/>
	);
}
