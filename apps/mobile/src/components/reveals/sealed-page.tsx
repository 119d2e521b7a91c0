import type { ReactNode } from 'react';

import { EnvelopePage } from '@/components/reveals/envelope-page';
import { TopicHeading } from '@/components/reveals/topic-heading';
import type { Person } from '@/store/circles/couple';
import type { RevealView } from '@/store/reveals/reveal-view';

interface Props {
	readonly view: RevealView;
	readonly partner: Person;
	readonly onOpened: () => void;
}

export function SealedPage({ view, partner, onOpened }: Props): ReactNode {
	return (
		<EnvelopePage
			seed={view.reveal.id}
			authors={[view.couple.me, partner]}
			headline="You’re both in"
			message="Open it whenever you’re ready."
			onOpened={onOpened}
		>
			<TopicHeading view={view} />
		</EnvelopePage>
	);
}
