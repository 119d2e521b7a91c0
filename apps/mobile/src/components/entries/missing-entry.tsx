import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { ReadFallback } from '@/components/ui/read-fallback';
import { NothingHere } from '@/components/ui/states';
import { useGoBack } from '@/hooks/use-go-back';
import type { ReadState } from '@/hooks/use-read-state';

/** It reads the same for an entry that was deleted, made private or never written. */
export function MissingEntry({ read }: { readonly read: ReadState }): ReactNode {
	const goBack = useGoBack();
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
		</InnerPage>
	);
}
