import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasLeftOut, LeftOutList } from '@/components/import/left-out-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { InlineError } from '@/components/ui/inline-error';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useImportUndo } from '@/hooks/import/use-import-undo';
import { useDeviceLock, useLockHold } from '@/hooks/lock/use-device-lock';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import type { RunState } from '@/store/import/import-runs';
import { importStopping } from '@/store/import/import-slice';
import { joinTallies, withoutDays } from '@/store/import/tally';
import { entryCount, keptLine } from '@/utils/import-labels';
import { counted } from '@/utils/wording';

function titleOf({ run, entries }: RunState, isRunning: boolean): string {
	if (run.status === 'undone') return 'Import undone';
	if (run.status === 'finished') return `${entryCount(entries.length)} imported`;
	const done = `${entries.length.toLocaleString('en')} of`;
	return `${isRunning ? 'Importing:' : 'Stopped at'} ${done} ${entryCount(run.total)}`;
}

function linesOf({ run, entries, pendingCount }: RunState, isRunning: boolean): string[] {
	const sending =
		pendingCount > 0 && `${counted(pendingCount, 'is', 'are')} waiting for your server.`;
	if (run.status === 'undone') {
		const removing = `${counted(pendingCount, 'removal is', 'removals are')} waiting for your server.`;
		return [
			...(entries.length > 0 ? [keptLine(entries.length)] : []),
			...(sending ? [removing] : []),
		];
	}
	if (isRunning) return ['Keep the app open. You can write and read meanwhile.'];
	const sharedCount = entries.filter(({ circleId }) => circleId !== null).length;
	const privateCount = entries.length - sharedCount;
	const photoCount = entries.reduce((sum, { photos }) => sum + photos.length, 0);
	return [
		sharedCount > 0 && `${counted(sharedCount, 'is', 'are')} on your Timeline.`,
		privateCount > 0 && `${counted(privateCount, 'is', 'are')} in Just for me.`,
		photoCount > 0 && `${counted(photoCount, 'photo')} came with them.`,
		run.alreadyCount > 0 &&
			`${counted(run.alreadyCount, 'other was', 'others were')} here already.`,
		sending || (entries.length > 0 && 'Your server has them.'),
		run.status === 'unfinished' && 'Choose the same file to carry on.',
	].flatMap((line) => line || []);
}

interface Props {
	readonly state: RunState;
	readonly onResume: () => void;
}

/** One import: its progress while it runs, and afterwards what it brought and left out. */
export function ImportReport({ state, onResume }: Props): ReactNode {
	const { run, entries, refused } = state;
	const [runtime, router] = [useRuntime(), useRouter()];
	const importing = useAppSelector((root) => root.importing);
	const { isOpen, unlock } = useDeviceLock();
	const undo = useImportUndo(run);
	const isRunning = importing?.secret === run.secret;
	const isSettled = !importing && run.status !== 'undone';
	const leftOut = joinTallies(run.leftOut, run.failed);
	const hasPrivateDays =
		Boolean(leftOut.photo) &&
		(run.audience === null || entries.some(({ circleId }) => !circleId));
	const isHidden = hasPrivateDays && !isOpen;
	useLockHold(hasPrivateDays);
	const lines = linesOf(state, isRunning);
	const refusal = refused[0]?.refusal?.message;

	return (
		<Card className="gap-4">
			<View className="gap-1">
				<Text variant="caption">{run.fileName}</Text>
				<Text variant="heading">{titleOf(state, isRunning)}</Text>
				{isRunning && (
					<View className="py-2">
						<ProgressBar label="Import" fraction={entries.length / run.total} />
					</View>
				)}
				{lines.length > 0 && <Text tone="muted">{lines.join('\n')}</Text>}
			</View>
			<InlineError message={isSettled ? run.failure : null} />
			<InlineError
				message={refusal && `${entryCount(refused.length)} couldn’t be sent. ${refusal}`}
			/>
			{isSettled && run.status === 'finished' && hasLeftOut(leftOut) && (
				<View className="gap-2">
					<Text role="heading" aria-level={2} variant="overline">
						Left out
					</Text>
					<LeftOutList tally={isHidden ? withoutDays(leftOut) : leftOut} />
					{isHidden && (
						<Button
							variant="secondary"
							size="sm"
							label="Unlock to see the days"
							onPress={() => void unlock()}
						/>
					)}
				</View>
			)}
			<InlineError message={undo.error} />
			{isRunning && (
				<Button
					variant="secondary"
					size="sm"
					label="Stop"
					isBusy={importing.isStopping}
					onPress={() => runtime.store.dispatch(importStopping())}
				/>
			)}
			{isSettled && (
				<View className="gap-2">
					{run.status === 'unfinished' && (
						<Button size="sm" label="Carry on" onPress={onResume} />
					)}
					{refusal && (
						<Button
							size="sm"
							label="Review them"
							onPress={() => router.push('/unsent')}
						/>
					)}
					{entries.length + refused.length > 0 && (
						<Button
							variant="secondary"
							size="sm"
							label="Undo this import"
							isBusy={undo.isBusy}
							onPress={undo.start}
						/>
					)}
				</View>
			)}
		</Card>
	);
}
