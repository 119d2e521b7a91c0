import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { ReadFallback } from '@/components/ui/read-fallback';
import { NothingHere } from '@/components/ui/states';
import { useGoBack } from '@/hooks/use-go-back';
import type { ReadState } from '@/hooks/use-read-state';

/** It reads the same for a letter that was deleted, has yet to open or was never written. */
export function MissingLetter({ read }: { readonly read: ReadState }): ReactNode {
	const goBack = useGoBack();
	return (
		<InnerPage>
			<ReadFallback read={read}>
				<NothingHere
					icon={MailX}
					title="There’s no letter here"
					action={{ label: 'Go back', onPress: goBack }}
				/>
			</ReadFallback>
		</InnerPage>
	);
}
