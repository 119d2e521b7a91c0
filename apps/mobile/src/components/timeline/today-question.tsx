import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactNode, useDeferredValue } from 'react';

import { TodayRow } from '@/components/timeline/today-row';
import type * as Prompts from '@/hooks/reveals/use-prompts';
import { useAppSelector } from '@/hooks/use-runtime';

const UNTIL_KNOWN = 'A question for today';

function Wording(): ReactNode {
	// eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps the library out of the first paint
	const { useTodaysQuestion }: typeof Prompts = require('@/hooks/reveals/use-prompts');
	return useTodaysQuestion()?.prompt.text ?? UNTIL_KNOWN;
}

/** It opens the whole question in Together, so that a stray tap asks nobody anything. */
export function TodayQuestion({ lines }: { readonly lines: number }): ReactNode {
	const isWhole = useAppSelector(({ copy }) => copy.isWhole);
	const isKnown = useDeferredValue(isWhole, false);
	return (
		<TodayRow
			icon={MessagesSquare}
			lines={lines}
			onPress={() => router.navigate('/together?tab=questions')}
		>
			{isKnown ? <Wording /> : UNTIL_KNOWN}
		</TodayRow>
	);
}
