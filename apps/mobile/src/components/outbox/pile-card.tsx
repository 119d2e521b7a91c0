import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import { useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';
import { useRuntime } from '@/hooks/use-runtime';
import type { Pile } from '@/store/review/piles';
import { mayPass } from '@/store/review/refused';
import { counted } from '@/utils/wording';

/** One decision for all of a pile. Its first few have their own cards below. */
export function PileCard({ pile }: { readonly pile: Pile }): ReactNode {
	const { ids, refusal, isDeletion } = pile;
	const [runtime, confirm] = [useRuntime(), useConfirm()];
	const { run, isBusy, error } = useAttempt();
	const entries = counted(ids.length, 'imported entry', 'imported entries');
	const canRetry = mayPass(refusal) || refusal?.code === 'premium_required';

	async function discard(): Promise<void> {
		const isSure =
			isDeletion ||
			(await confirm({
				title: `Discard ${entries}?`,
				message: 'You can import the file again, if you still have it.',
				confirmLabel: 'Discard',
				isDestructive: true,
			}));
		const { drafts, discardMany } = runtime.account();
		if (isSure) await discardMany(ids.filter((id) => !drafts.hasEditOf(id)));
	}

	return (
		<Card className="gap-4">
			<View className="gap-1">
				<Text role="heading" variant="heading">
					{isDeletion ? `Removing ${entries}` : entries}
				</Text>
				<Text tone="muted" className="text-[14px] leading-[20px]">
					{refusal?.message}
					{!isDeletion && !canRetry && ' Import the file again to keep them all.'}
					{' The first few are below.'}
				</Text>
			</View>
			<View className="gap-2">
				<InlineError message={error} />
				{canRetry && (
					<Button
						label="Try all again"
						size="sm"
						isBusy={isBusy}
						onPress={() => void run(() => runtime.account().retryMany(ids))}
					/>
				)}
				<Button
					label={isDeletion ? 'Leave them all' : 'Discard all'}
					variant="secondary"
					size="sm"
					onPress={() => void run(discard)}
				/>
			</View>
		</Card>
	);
}
