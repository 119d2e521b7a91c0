import { instantOfMoment } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import type { ShownLetter } from '@/store/letters/letter-selectors';
import type { LetterContent } from '@/store/letters/letter-writes';
import { selectPlanChanges } from '@/store/letters/plan-changes';
import { editLetter } from '@/store/letters/save-letter';
import { letterNoun, momentLabel } from '@/utils/letter-labels';

/** A letter never comes forward by itself, so its author is asked when its plan has moved or gone. */
export function PlanChangeNotice({ letter }: { readonly letter: ShownLetter }): ReactNode {
	const [runtime, today, zone] = [useRuntime(), useToday(), useTimeZone()];
	const change = useAppSelector(selectPlanChanges).get(letter.id);
	const { run, error } = useAttempt();
	if (!change) return null;

	const save = (content: Partial<LetterContent>) => () =>
		void run(() => editLetter(runtime, letter, content));
	const start = change.kind === 'earlier' ? change.start : undefined;
	const isDue =
		Date.parse(instantOfMoment(start ?? letter, zone)) <= runtime.services.clock.now();
	const isOnHold = !start && letter.isSurprise;
	const when = momentLabel(letter, today, zone);
	const subject = letter.isSurprise ? 'plan' : 'anniversary';
	const news = start ? `has moved to ${momentLabel(start, today, zone)}` : 'was deleted';
	const fate = isOnHold ? 'won’t open unless you say so' : `still opens on ${when}`;
	const keep = isOnHold ? (isDue ? 'Open it now' : 'Open it on its day anyway') : 'Keep its time';
	return (
		<View className="gap-3 rounded-3xl bg-default p-4">
			<Text>
				The {subject} {news}. Your {letterNoun(letter)} {fate}.
			</Text>
			<InlineError message={error} />
			{start && (
				<Button
					size="sm"
					label={isDue ? 'Open it now' : 'Move it too'}
					onPress={save(start)}
				/>
			)}
			<Button
				size="sm"
				variant={start ? 'ghost' : 'primary'}
				label={keep}
				onPress={save({ eventId: null })}
			/>
		</View>
	);
}
