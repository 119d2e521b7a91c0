import { starterOf } from '@journal/core';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { MemorySheet } from '@/components/reveals/memory-sheet';
import { OwnQuestionSheet } from '@/components/reveals/own-question-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { InlineError } from '@/components/ui/inline-error';
import { Row } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { useRevealOptions } from '@/hooks/reveals/use-reveal-options';
import type { SideDraft } from '@/hooks/reveals/use-side-draft';
import { useAttempt } from '@/hooks/use-attempt';
import type { RevealView } from '@/store/reveals/reveal-view';

interface Props {
	readonly view: RevealView;
	readonly draft: SideDraft;
}

/** What can be done to an unrevealed item besides writing. Nothing shows when there is nothing. */
export function OptionsButton({ view, draft }: Props): ReactNode {
	const { reveal, couple, mine, theirs } = view;
	const [sheet, setSheet] = useState<'options' | 'reword' | null>(null);
	const options = useRevealOptions(view, draft);
	const { run, isBusy, error, clearError } = useAttempt();

	function close(): void {
		clearError();
		setSheet(null);
	}
	const perform = (task: () => Promise<void>) => () => void run(() => task().then(close));
	const isStarter = starterOf(reveal) === couple.me.id;
	const isPending = reveal.state === 'pending';
	const mayReword = !reveal.isFrozen && !mine.isCommitted;

	const rows: (ComponentProps<typeof Row> | false)[] = [
		mayReword &&
			(reveal.state === 'open' || (isPending && isStarter)) && {
				icon: Pencil,
				title: reveal.kind === 'memory' ? 'Change title or date' : 'Reword the question',
				onPress: () => setSheet('reword'),
			},
		isPending &&
			mine.isCommitted &&
			!mine.isPending && {
				icon: Undo2,
				title: 'Withdraw my answer',
				detail: 'It goes back to being a draft',
				onPress: perform(options.withdraw),
			},
		isPending && {
			icon: CircleSlash,
			title: 'Not this one',
			detail: 'Set it aside, unopened',
			onPress: perform(options.pass),
		},
		isStarter &&
			!theirs.isCommitted &&
			reveal.state !== 'removed' && {
				icon: Trash,
				title: `Remove this ${reveal.kind}`,
				tone: 'danger',
				onPress: perform(options.remove),
			},
	];
	if (couple.isReadOnly || !rows.some(Boolean)) return null;

	return (
		<>
			<IconButton icon={Ellipsis} label="Options" onPress={() => setSheet('options')} />
			<Sheet isOpen={sheet === 'options'} onClose={close} title="Options">
				<View className="-mx-4">
					{rows.map(
						(row) =>
							row && (
								<Row key={row.title} {...row} isDisabled={isBusy} trailing={null} />
							),
					)}
				</View>
				<InlineError message={error} />
			</Sheet>
			{sheet === 'reword' &&
				(reveal.kind === 'memory' ? (
					<MemorySheet memory={reveal} start={reveal} onClose={close} onSaved={close} />
				) : (
					<OwnQuestionSheet question={reveal} onClose={close} onSaved={close} />
				))}
		</>
	);
}
