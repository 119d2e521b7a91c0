import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { UnsentNotice } from '@/components/outbox/unsent-notice';
import { StrayReplyCards } from '@/components/replies/stray-replies';
import { ReadFallback } from '@/components/ui/read-fallback';
import { NothingHere } from '@/components/ui/states';
import { useRefusedReplies } from '@/hooks/replies/use-refused-replies';
import { useGoBack } from '@/hooks/use-go-back';
import type { ReadState } from '@/hooks/use-read-state';

interface Props {
	readonly read: ReadState;
	/** Given where a reply to it may have been under way. */
	readonly id?: string;
}

/** It reads the same for an entry that was deleted, made private or never written. */
export function MissingEntry({ read, id = '' }: Props): ReactNode {
	const goBack = useGoBack();
	const refusedItems = useRefusedReplies(id);
	return (
		<InnerPage>
			<ReadFallback read={read}>
				<NothingHere
					icon={FileX}
					title="This entry isn’t here"
					message="It may have been removed."
					action={{ label: 'Go back', onPress: goBack }}
				/>
			</ReadFallback>
			{refusedItems.map((item) => (
				<UnsentNotice key={item} item={item} />
			))}
			<StrayReplyCards to={id} />
		</InnerPage>
	);
}
