import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

export function InlineError({ message }: { readonly message?: string | null }): ReactNode {
	useAnnouncement(message);
	if (!message) return null;
	return (
		<Text role="alert" variant="caption" tone="danger" className="px-1 text-[14px]">
			{message}
		</Text>
	);
}
