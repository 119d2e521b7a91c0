import type { ReactNode } from 'react';

import { MergeNotice } from '@/components/outbox/merge-notice';
import { InlineError } from '@/components/ui/inline-error';
import type { JointForm } from '@/hooks/use-joint-form';

interface Props {
	readonly form: Pick<JointForm<object>, 'wasDeleted' | 'wasMerged' | 'saveError'>;
	readonly noun: 'date' | 'idea';
	readonly onDiscard: () => void;
}

/** Above Save: what has happened to the item elsewhere, and why it could not be saved. */
export function JointFormNotices({ form, noun, onDiscard }: Props): ReactNode {
	return (
		<>
			{form.wasDeleted ? (
				<MergeNotice
					message={`This ${noun} was deleted in the meantime. Your changes are still here.`}
					action={{ label: 'Discard', onPress: onDiscard }}
				/>
			) : (
				form.wasMerged && <MergeNotice />
			)}
			<InlineError message={form.saveError} />
		</>
	);
}
