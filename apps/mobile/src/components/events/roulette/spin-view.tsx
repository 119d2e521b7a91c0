import type { SpinRecord } from '@journal/core';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { OrganiserSteps } from '@/components/events/organiser-steps';
import { OddsLegend } from '@/components/events/roulette/odds-legend';
import { SpinHistory } from '@/components/events/roulette/spin-history';
import { Verdict } from '@/components/events/roulette/verdict';
import { Wheel } from '@/components/events/roulette/wheel';
import { SpinToWatch } from '@/components/events/unseen-spin';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import { useMember } from '@/hooks/circles/use-member';
import { useMarkSpinSeen, usePlanSpin, type SpinTarget } from '@/hooks/events/use-roulette';
import { useNoticePermission } from '@/hooks/notices/use-notice-permission';
import { useConfirm } from '@/hooks/use-confirm';
import { useGoBack } from '@/hooks/use-go-back';
import { haptics } from '@/services/haptics';
import { BLANK_TITLE } from '@/store/events/spin-first';
import { formatDay } from '@/utils/day-labels';
import { organiserLabel } from '@/utils/event-labels';
import { drawnAngle } from '@/utils/wheel';

function WatchFirst({ spin }: { readonly spin: SpinRecord }): ReactNode {
	const markSeen = useMarkSpinSeen();
	return (
		<View className="gap-3">
			<SpinToWatch spin={spin} />
			<Text variant="caption" className="text-center">
				Watch that one first. The next wheel would give it away.
			</Text>
			<Button variant="ghost" size="sm" label="Skip" onPress={() => markSeen(spin.eventId)} />
		</View>
	);
}

/** One spin, asked for here or played back as it fell for whoever asked, with the history below. */
export function SpinView(target: SpinTarget): ReactNode {
	const { isReadOnly, me } = useCouple();
	const plan = usePlanSpin(target);
	const { title, coming, problem, odds, spin, organiserId, isAsking, toWatchFirst } = plan;
	const [hasAsked, setHasAsked] = useState(false);
	const [isSkipped, setIsSkipped] = useState(false);
	const [isStopped, setIsStopped] = useState(false);
	const [member, confirm, goBack] = [useMember(), useConfirm(), useGoBack()];
	const askForNotices = useNoticePermission();
	const hasSubject = target.slot !== undefined || title !== undefined;
	const canSpin = hasSubject && !problem && !spin && !isAsking && !isReadOnly;
	const byHand = !spin && organiserId && `${organiserLabel(member(organiserId))} this one`;
	const failure = problem ?? plan.error;
	const day = coming?.occursOn ?? target.slot?.days[0];
	const isMine = coming !== undefined && organiserId === me.id && !isReadOnly;

	async function ask(): Promise<void> {
		const question = {
			title: 'Spin anyway?',
			message: `${byHand}, chosen by hand. The wheel’s choice would replace that.`,
			confirmLabel: 'Spin anyway',
		};
		if (byHand && !(await confirm(question))) return;
		haptics.tap();
		setHasAsked(true);
		plan.ask();
	}

	function stop(): void {
		haptics.success();
		setIsStopped(true);
		plan.markSeen();
	}

	// Asked on leaving, so that the system's question does not cover the result.
	function finish(): void {
		askForNotices();
		goBack();
	}

	function action(): ReactNode {
		if (isStopped)
			return (
				<Button variant={isMine ? 'ghost' : 'secondary'} label="Done" onPress={finish} />
			);
		if (spin && !hasAsked)
			return <Button variant="secondary" label="Skip" onPress={() => setIsSkipped(true)} />;
		const label = isAsking || spin ? 'Spinning…' : 'Spin';
		return <Button label={label} isDisabled={!canSpin} onPress={() => void ask()} />;
	}

	return (
		<>
			{toWatchFirst && !isStopped ? (
				<WatchFirst spin={toWatchFirst} />
			) : (
				<View className="gap-3">
					<View>
						<Text
							variant="writing"
							numberOfLines={2}
							className="min-h-7 text-center text-[18px]"
						>
							{title === '' ? 'A plan' : (title ?? (target.slot && BLANK_TITLE))}
						</Text>
						{day && (
							<Text variant="caption" className="text-center">
								{formatDay(day, 'EEEE, d MMMM')}
							</Text>
						)}
					</View>
					<Wheel
						odds={odds}
						isWaiting={isAsking}
						angle={spin && drawnAngle(spin.odds, spin.draw)}
						isSkipped={isSkipped}
						isStopped={isStopped}
						onSpin={canSpin ? () => void ask() : undefined}
						onStopped={stop}
					/>
					<View className="min-h-14 justify-center">
						{isStopped && spin ? (
							<Verdict spin={spin} plan={plan} />
						) : (
							<OddsLegend odds={odds} />
						)}
					</View>
					{byHand && !isAsking && (
						<Banner icon={UserRound} message={`${byHand}, chosen by hand.`} />
					)}
					{failure && (
						<View className="items-center">
							<InlineError message={failure} />
						</View>
					)}
					{isStopped && isMine && (
						<OrganiserSteps plan={coming} onLeave={askForNotices} />
					)}
					{action()}
				</View>
			)}
			<SpinHistory hiddenAt={isStopped || toWatchFirst ? undefined : spin?.spunAt} />
		</>
	);
}
