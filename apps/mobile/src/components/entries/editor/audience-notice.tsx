import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import type { Narrowing } from '@/hooks/entries/use-draft-audience';
import { useAnnouncement } from '@/hooks/use-announcement';

const MESSAGES: Record<Narrowing, string> = {
	'circle-closed': 'The circle this was for has closed, so it’s now just for you.',
	'made-private': 'You made this entry private, so these changes are just for you too.',
	'source-gone': 'The shared entry is no longer there, so this is now just for you.',
};

/** Says why the audience changed without a tap. */
export function AudienceNotice({ narrowing }: { readonly narrowing: Narrowing | null }): ReactNode {
	const message = narrowing && MESSAGES[narrowing];
	useAnnouncement(message);
	if (!message) return null;
	return (
		<View role="alert" className="pb-1">
			<Banner icon={LockKeyhole} message={message} />
		</View>
	);
}
