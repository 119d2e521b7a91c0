import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import type { Action } from '@/components/ui/button';
import { useAnnouncement } from '@/hooks/use-announcement';

const MERGED = 'This was changed on another device too. Both changes are here.';

interface Props {
	readonly message?: string;
	readonly action?: Action;
}

/** In an editor: its item changed while the draft was open. */
export function MergeNotice({ message = MERGED, action }: Props): ReactNode {
	useAnnouncement(message);
	return (
		<View role="alert">
			<Banner icon={Merge} message={message} action={action} />
		</View>
	);
}
