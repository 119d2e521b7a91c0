import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ImportPreview } from '@/components/import/import-preview';
import { ImportReport } from '@/components/import/import-report';
import { InnerPage } from '@/components/layout/inner-page';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import { useImport } from '@/hooks/import/use-import';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectRunStates } from '@/store/import/import-runs';

export function ImportScreen(): ReactNode {
	const { opened, isBusy, error, choose, ...actions } = useImport();
	const isRunning = useAppSelector(({ importing }) => importing !== null);
	// Until every month is read, a report would count too few.
	const isWhole = useAppSelector(({ copy }) => copy.isWhole);
	// An earlier import is listed while there is something of it to undo.
	const reports = useAppSelector(selectRunStates).filter(
		({ run, entries, refused }, at) =>
			at === 0 || (run.status !== 'undone' && entries.length + refused.length > 0),
	);
	if (opened) return <ImportPreview opened={opened} {...actions} />;

	return (
		<InnerPage
			title="Import"
			subtitle="Bring your past from Day One, or from this app’s export."
		>
			{!isRunning && (
				<View className="gap-2">
					<Button
						variant={reports.length > 0 ? 'secondary' : 'primary'}
						icon={FolderOpen}
						label={isBusy ? 'Reading your file' : 'Choose a file'}
						isBusy={isBusy}
						onPress={choose}
					/>
					<InlineError message={error} />
					{reports.length === 0 && (
						<Text variant="caption" className="px-1">
							In Day One, export your journal as JSON, and choose the ZIP that it
							makes. You’ll see what comes in before anything does.
						</Text>
					)}
				</View>
			)}
			{isWhole &&
				reports.map((state) => (
					<ImportReport key={state.run.secret} state={state} onResume={choose} />
				))}
		</InnerPage>
	);
}
