import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { PartingSheet } from '@/components/account/parting-sheet';
import { TitledGroup } from '@/components/layout/titled-group';
import { InlineError } from '@/components/ui/inline-error';
import { Row, RowGroup } from '@/components/ui/rows';
import { useExport } from '@/hooks/account/use-export';
import { useSession } from '@/hooks/account/use-session';
import { useSyncStatus } from '@/hooks/outbox/use-sync-status';
import { type Confirmation, useConfirm } from '@/hooks/use-confirm';
import { useDraftKeys } from '@/hooks/use-draft';
import { useToast } from '@/hooks/use-toast';
import { toAppError } from '@/store/engine/app-error';

const DELETING = [
	'Everything you wrote is removed, shared or private, with your photos and moods.',
	'Your circle closes. Your partner keeps only their own words.',
	'A subscription is not cancelled by this. Cancel it in the App Store or Google Play.',
];

function signOutQuestion(unsent: number): Confirmation {
	if (unsent === 0) {
		return {
			title: 'Sign out?',
			message: 'Your journal stays on your server, and is cleared from this device.',
			confirmLabel: 'Sign out',
		};
	}
	return {
		title: 'Some writing is only on this device',
		message: `${unsent === 1 ? 'One draft or change has' : `${unsent} drafts or changes have`} not reached your server. Signing out erases ${unsent === 1 ? 'it' : 'them'}.`,
		confirmLabel: 'Erase and sign out',
		cancelLabel: 'Stay signed in',
		isDestructive: true,
	};
}

export function AccountSection(): ReactNode {
	const { me, signOut, deleteAccount } = useSession();
	const { pendingCount, refusedCount } = useSyncStatus();
	const unsent = useDraftKeys('').length + pendingCount + refusedCount;
	const exporting = useExport();
	const confirm = useConfirm();
	const toast = useToast();
	const [isDeleting, setIsDeleting] = useState(false);

	async function askToSignOut(): Promise<void> {
		if (!(await confirm(signOutQuestion(unsent)))) return;
		await signOut().catch((error: unknown) => toast(toAppError(error).message));
	}

	async function deleteForGood(): Promise<void> {
		await deleteAccount();
		toast('Your account has been deleted');
	}

	return (
		<TitledGroup title="Account">
			<RowGroup>
				<Row
					icon={Download}
					title="Export"
					detail={
						exporting.isBusy
							? 'Gathering your journal…'
							: 'Your writing and photos, in one ZIP file'
					}
					isDisabled={exporting.isBusy}
					onPress={exporting.start}
				/>
				<Row
					icon={LogOut}
					title="Sign out"
					detail={me?.user.email}
					onPress={askToSignOut}
				/>
				<Row
					icon={Trash}
					tone="danger"
					title="Delete account"
					onPress={() => setIsDeleting(true)}
				/>
			</RowGroup>
			<InlineError message={exporting.error} />
			{isDeleting && (
				<PartingSheet
					title="Delete account"
					consequences={DELETING}
					question="Delete everything you wrote?"
					confirmLabel="Delete for good"
					onConfirm={deleteForGood}
					onClose={() => setIsDeleting(false)}
				/>
			)}
		</TitledGroup>
	);
}
