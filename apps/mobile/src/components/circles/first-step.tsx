import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import { type FirstStep as StepName, useFirstSteps } from '@/hooks/circles/use-first-steps';

interface Props {
	readonly name: StepName;
	/** Either of them has done it. */
	readonly isDone: boolean;
	readonly title: string;
	readonly message: string;
	readonly skipLabel: string;
	readonly error: string | null;
	/** The button that does it. */
	readonly children: ReactNode;
}

/** One offer to a new couple. Once it is done or skipped, it never comes back. */
export function FirstStep({
	name,
	isDone,
	title,
	message,
	skipLabel,
	error,
	children,
}: Props): ReactNode {
	const [steps, setSteps] = useFirstSteps();
	const isOffered = steps.includes(name);
	const end = (): void => setSteps(steps.filter((step) => step !== name));
	useEffect(() => {
		if (isOffered && isDone) end();
	});
	if (!isOffered || isDone) return null;
	return (
		<View className="gap-1 border-t border-border pt-4">
			<Text variant="title" className="text-[18px] leading-[24px]">
				{title}
			</Text>
			<Text tone="muted">{message}</Text>
			<InlineError message={error} />
			<View className="mt-2 flex-row flex-wrap gap-1">
				{children}
				<Button size="sm" variant="ghost" label={skipLabel} onPress={end} />
			</View>
		</View>
	);
}
