import type { Spin } from '@journal/core';
import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import { useMember } from '@/hooks/circles/use-member';
import type { PlanSpin } from '@/hooks/events/use-roulette';
import { useAnnouncement } from '@/hooks/use-announcement';
import { organiserLabel, whoLabel } from '@/utils/event-labels';
import { shortName } from '@/utils/names';

interface Props {
	readonly spin: Spin;
	readonly plan: PlanSpin;
}

export function Verdict({ spin, plan }: Props): ReactNode {
	const member = useMember();
	const { partner, me } = useCouple();
	const chosen = member(spin.organiserId);
	const verdict = `${organiserLabel(chosen)}!`;
	useAnnouncement(verdict);

	function footnote(): string {
		const spinner = whoLabel(member(spin.spunBy));
		if (plan.organiserId !== spin.organiserId) return 'It has since been changed by hand.';
		if (plan.isRepeat) return `${spinner} had already spun for then, and this is that spin.`;
		if (spin.spunBy === me.id && partner && !partner.isFormer)
			return `${shortName(partner.name)} can watch this spin too.`;
		return `${spinner} spun the wheel.`;
	}

	return (
		<Animated.View entering={FadeInDown.duration(300)}>
			<Text role="alert" variant="title" tone={chosen.role} className="text-center">
				{verdict}
			</Text>
			<Text variant="caption" className="text-center">
				{footnote()}
			</Text>
		</Animated.View>
	);
}
