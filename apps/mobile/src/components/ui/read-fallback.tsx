import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { LoadingState, NothingHere } from '@/components/ui/states';
import type { ReadState } from '@/hooks/use-read-state';

const FAILED = { icon: CircleAlert, title: 'That didn’t load' };
const OFFLINE = {
	icon: CloudOff,
	title: 'You’re offline',
	message: 'This will load when you’re back online. What you write is safe on this device.',
};

interface Props {
	readonly read: Pick<ReadState, 'isLoading' | 'error' | 'retry'>;
	/** What shows once the read has succeeded. */
	readonly children?: ReactNode;
}

/** Says why a read has nothing to show. */
export function ReadFallback({ read: { isLoading, error, retry }, children }: Props): ReactNode {
	if (isLoading) return <LoadingState />;
	if (!error) return children;
	const failure = error.code === 'unreachable' ? OFFLINE : { ...FAILED, message: error.message };
	return <NothingHere {...failure} action={{ label: 'Try again', onPress: retry }} />;
}
