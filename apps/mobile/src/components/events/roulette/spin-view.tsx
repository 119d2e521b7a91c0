import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { OddsLegend } from '@/components/events/roulette/odds-legend';
import { Wheel } from '@/components/events/roulette/wheel';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import { useMember } from '@/hooks/circles/use-member';
import { usePlanSpin, type PlanSpin } from '@/hooks/events/use-roulette';
import { useNoticePermission } from '@/hooks/notices/use-notice-permission';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useGoBack } from '@/hooks/use-go-back';
import { haptics } from '@/services/haptics';
import { organiserLabel, whoLabel } from '@/utils/event-labels';
import { shortName } from '@/utils/names';
import { drawnAngle } from '@/utils/wheel';

function Verdict({
	chosenId,
	plan,
}: {
	readonly chosenId: string;
	readonly plan: PlanSpin;
}): ReactNode {
	const member = useMember();
	const { partner, me } = useCouple();
	const chosen = member(chosenId);
	const verdict = `${organiserLabel(chosen)}!`;
	useAnnouncement(verdict);

	function footnote(): string {
		if (plan.organiserId !== chosenId) return 'It has since been changed by hand.';
		const isMine = plan.spin?.spunBy === me.id;
		if (isMine && partner && !partner.isFormer)
			return `${shortName(partner.name)} can watch this spin too.`;
		return `${whoLabel(member(plan.spin?.spunBy ?? ''))} spun the wheel.`;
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

interface Props {
	readonly eventId: string;
	/** The wheel has stopped, so the result may show elsewhere too. */
	readonly onRevealed: () => void;
}

/** One plan's spin: asked for here, or played back as it fell for whoever asked. */
export function SpinView({ eventId, onRevealed }: Props): ReactNode {
	const { isReadOnly } = useCouple();
	const plan = usePlanSpin(eventId);
	const { title, problem, odds, spin, isAsking } = plan;
	const [isStopped, setIsStopped] = useState(false);
	const goBack = useGoBack();
	const askForNotices = useNoticePermission();
	const canSpin = title !== undefined && !problem && !spin && !isAsking && !isReadOnly;
	const failure = problem ?? plan.error;
	const isMoving = !isStopped && (isAsking || spin !== undefined);

	function ask(): void {
		haptics.tap();
		plan.ask();
	}

	function stop(): void {
		haptics.success();
		setIsStopped(true);
		plan.markSeen();
		onRevealed();
	}

	// Asked on leaving, so that the system's question does not cover the result.
	function finish(): void {
		askForNotices();
		goBack();
	}

	return (
		<View className="gap-4">
			<Text variant="writing" numberOfLines={2} className="min-h-7 text-center text-[18px]">
				{title === '' ? 'A plan' : title}
			</Text>
			<Wheel
				odds={odds}
				isWaiting={isAsking}
				angle={spin && drawnAngle(spin.odds, spin.draw)}
				isStopped={isStopped}
				onSpin={canSpin ? ask : undefined}
				onStopped={stop}
			/>
			<View className="min-h-14 justify-center">
				{isStopped && spin ? (
					<Verdict chosenId={spin.organiserId} plan={plan} />
				) : (
					<OddsLegend odds={odds} />
				)}
			</View>
			{failure && (
				<View className="items-center">
					<InlineError message={failure} />
				</View>
			)}
			{isStopped ? (
				<Button variant="secondary" label="Done" onPress={finish} />
			) : (
				<Button
					label={isMoving ? 'Spinning…' : 'Spin'}
					isDisabled={!canSpin}
					onPress={ask}
				/>
			)}
		</View>
	);
}
