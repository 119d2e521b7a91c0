import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useStorageNotices } from '@/hooks/outbox/use-storage-notices';
import { useSyncStatus } from '@/hooks/outbox/use-sync-status';
import { useLasting } from '@/hooks/use-lasting';
import { useAppSelector } from '@/hooks/use-runtime';
import { isOwnFault } from '@/store/engine/app-error';
import type { Report } from '@/store/engine/healing/differences';
import { counted } from '@/utils/wording';

/** A write that is sent sooner than this gets no banner, so that saving does not shake the page. */
const SLOW_MS = 3000;

function changes(count: number): string {
	return counted(count, 'change');
}

function connectionNotice(isOffline: boolean, pendingCount: number): string {
	if (!isOffline) return `Sending ${changes(pendingCount)}…`;
	if (pendingCount === 0) return 'Offline. What you write is kept on this device.';
	return `Offline. ${changes(pendingCount)} will be sent when you’re back.`;
}

function noticeOfRestore(report: Report | null): string | null {
	if (!report || report.isSeen) return null;
	const count = Object.values(report.counts).reduce((sum, each) => sum + each, 0);
	const putBack = count > 0 ? ` This device put back ${changes(count)}.` : '';
	return `Your server went back to an earlier time.${putBack}`;
}

/** What stands between the user's words and the server. Draws nothing while all is well. */
export function SyncBanner(): ReactNode {
	const router = useRouter();
	const { isOffline, pendingCount, refusedCount } = useSyncStatus();
	const isSlow = useLasting(pendingCount > 0, SLOW_MS);
	const restoreNotice = useAppSelector(({ copy }) => noticeOfRestore(copy.report));
	const storageNotices = useStorageNotices();
	const fault = useAppSelector(({ copy: { error } }) =>
		error && isOwnFault(error) ? error : null,
	);
	const isPartial = useAppSelector(({ copy }) => !copy.isWhole && copy.error !== null);
	if (
		!isOffline &&
		!isPartial &&
		!isSlow &&
		!restoreNotice &&
		!fault &&
		refusedCount === 0 &&
		storageNotices.length === 0
	)
		return null;

	return (
		<View role="status" aria-live="polite" className="gap-2 px-4 pb-3">
			{storageNotices.map(({ message, dismiss }) => (
				<Banner
					key={message}
					icon={CircleAlert}
					tone="danger"
					message={message}
					action={{ label: 'OK', onPress: dismiss }}
				/>
			))}
			{fault && <Banner icon={CircleAlert} tone="danger" message={fault.message} />}
			{isPartial && (
				<Banner icon={CloudOff} message="Part of your journal isn’t on this device yet." />
			)}
			{restoreNotice && (
				<Banner
					icon={RotateCcw}
					message={restoreNotice}
					action={{ label: 'See', onPress: () => router.push('/put-back') }}
				/>
			)}
			{refusedCount > 0 && (
				<Banner
					icon={CircleAlert}
					tone="danger"
					message={`Couldn't send ${changes(refusedCount)}.`}
					action={{ label: 'Review', onPress: () => router.push('/unsent') }}
				/>
			)}
			{(isOffline || isSlow) && (
				<Banner
					icon={isOffline ? CloudOff : CloudUpload}
					message={connectionNotice(isOffline, pendingCount)}
				/>
			)}
		</View>
	);
}
