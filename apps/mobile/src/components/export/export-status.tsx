import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { Export } from '@/hooks/export/use-export';

/** How far an export has come, with a way to stop it, or else why it failed. */
export function ExportStatus({
	of: { progress, error, stop },
}: {
	readonly of: Export;
}): ReactNode {
	if (!progress) return <InlineError message={error} />;
	const { step, done, total } = progress;
	const label =
		step === 'photos' ? `Adding photos: ${done} of ${total}` : 'Gathering your writing';
	return (
		<View className="flex-row items-center gap-3">
			<View className="flex-1 gap-2">
				<Text variant="label">{label}</Text>
				<ProgressBar label="Export" fraction={done / total} />
				<Text variant="caption">Keep this screen open.</Text>
			</View>
			<Button variant="secondary" size="sm" label="Stop" onPress={stop} />
		</View>
	);
}
