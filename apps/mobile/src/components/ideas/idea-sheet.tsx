import { fieldsOf } from '@journal/core';
import Gift from 'lucide-react-native/icons/gift';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FlipInEasyY } from 'react-native-reanimated';

import { showPlan } from '@/components/events/event-links';
import { IdeaFacts, type AnyIdea } from '@/components/ideas/idea-row';
import { UnsentNotice } from '@/components/outbox/unsent-notice';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { WaveBanner } from '@/components/ui/wave-banner';
import { useCouple } from '@/hooks/circles/use-couple';
import { useSurprise } from '@/hooks/letters/use-surprise';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { haptics } from '@/services/haptics';
import { toAppError } from '@/store/engine/app-error';
import type { EventView } from '@/store/events/event-selectors';
import { wordsOf } from '@/store/events/event-writes';
import { saveEvent } from '@/store/events/save-event';
import { selectCircleIdeas } from '@/store/ideas/idea-selectors';
import { ideaItem } from '@/store/ideas/idea-writes';
import { keepSuggestion } from '@/store/ideas/save-idea';

interface Props {
	readonly idea: AnyIdea;
	/** The blank plan that an idea is wanted for. */
	readonly plan?: EventView;
	/** Given when this one was drawn. */
	readonly onDraw?: () => void;
	readonly onNewPlan: () => void;
	readonly onEdit: () => void;
	readonly onClose: () => void;
}

/** The idea becomes the plan, or its surprise, of which the plan then shows nothing. */
function FillPlan({ idea, plan, onClose }: Props & { readonly plan: EventView }): ReactNode {
	const runtime = useRuntime();
	const surprise = useSurprise(plan);
	const { run, isBusy, error } = useAttempt();

	async function fill(): Promise<void> {
		const notes = [idea.notes, plan.notes].filter(Boolean).join('\n\n');
		const fields = { ...fieldsOf(plan), title: idea.title, notes, ideaId: idea.id };
		await saveEvent(runtime, fields, plan);
		haptics.success();
		onClose();
		showPlan(plan.id);
	}

	function keepSecret(): void {
		onClose();
		showPlan(plan.id);
		surprise.write(wordsOf(idea));
	}

	return (
		<>
			<InlineError message={error} />
			<Button label="Make it the plan" isBusy={isBusy} onPress={() => void run(fill)} />
			{surprise.canWrite && (
				<Button
					variant="secondary"
					icon={Gift}
					label="Make it a surprise"
					onPress={keepSecret}
				/>
			)}
		</>
	);
}

function KeepSuggestion({ idea }: Pick<Props, 'idea'>): ReactNode {
	const [runtime, toast] = [useRuntime(), useToast()];
	const isKept = useAppSelector(selectCircleIdeas).some(({ title }) => title === idea.title);
	const keep = (): Promise<void> =>
		keepSuggestion(runtime, idea).then(haptics.tap, (error: unknown) =>
			toast(toAppError(error).message),
		);
	return (
		<Button
			variant="ghost"
			label={isKept ? 'On your list' : 'Add to ours'}
			isDisabled={isKept}
			className="flex-1 px-2"
			onPress={() => void keep()}
		/>
	);
}

export function IdeaSheet(props: Props): ReactNode {
	const { idea, plan, onDraw, onNewPlan, onEdit, onClose } = props;
	const { isReadOnly } = useCouple();
	return (
		<Sheet isOpen title={onDraw ? 'How about…' : 'Some day'} onClose={onClose}>
			<UnsentNotice item={ideaItem(idea.id)} />
			<Animated.View key={idea.id} entering={onDraw && FlipInEasyY.duration(400)}>
				<View className="overflow-hidden rounded-3xl border border-border bg-surface">
					<WaveBanner seed={idea.id} height={64} />
					<View aria-live="polite" className="gap-2 p-5">
						<Text
							testID="idea-title"
							variant="writing"
							className="text-[21px] leading-[31px]"
						>
							{idea.title}
						</Text>
						{idea.notes.trim() !== '' && (
							<Text selectable variant="excerpt" tone="muted">
								{idea.notes}
							</Text>
						)}
						<IdeaFacts idea={idea} />
					</View>
				</View>
			</Animated.View>
			{!isReadOnly && (
				<View className="gap-2">
					{plan ? (
						<FillPlan {...props} plan={plan} />
					) : (
						<Button label="Plan it" onPress={onNewPlan} />
					)}
					<View className="flex-row gap-2">
						{idea.createdBy === undefined ? (
							<KeepSuggestion idea={idea} />
						) : (
							<Button
								variant="ghost"
								label="Edit"
								className="flex-1 px-2"
								onPress={onEdit}
							/>
						)}
						{onDraw && (
							<Button
								variant="ghost"
								icon={Shuffle}
								label="Draw again"
								className="flex-1 px-2"
								onPress={onDraw}
							/>
						)}
					</View>
				</View>
			)}
		</Sheet>
	);
}
