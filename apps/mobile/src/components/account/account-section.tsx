import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useState } from 'react';

import { PartingSheet } from '@/components/account/parting-sheet';
import { ExportRow } from '@/components/export/export-row';
import { TitledGroup } from '@/components/layout/titled-group';
import { Row, RowGroup } from '@/components/ui/rows';
import { useClearing } from '@/hooks/account/use-clearing';
import { useSession } from '@/hooks/account/use-session';
import { useShowCode } from '@/hooks/sealing/use-show-code';
import { useAppSelector } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { selectOnlyHere } from '@/store/engine/healing/only-here';
import { selectHasKey } from '@/store/sealing/sealing-selectors';

const DELETING = [
	'Everything you wrote is removed, shared or private, with your photos and moods.',
	'Your circle closes. Your partner keeps only their own words.',
	'A subscription is not cancelled by this. Cancel it in the App Store or Google Play.',
];

export function AccountSection(): ReactNode {
	const { me, endedSessions, deleteAccount } = useSession();
	const { signOut, clearEnded } = useClearing();
	const onlyHere = useAppSelector(selectOnlyHere).length;
	const hasKey = useAppSelector(selectHasKey);
	const showCode = useShowCode();
	const toast = useToast();
	const [isDeleting, setIsDeleting] = useState(false);

	async function deleteForGood(): Promise<void> {
		await deleteAccount();
		toast('Your account has been deleted');
	}

	return (
		<TitledGroup title="Account">
			<RowGroup>
				<ExportRow />
				<Row
					icon={Upload}
					title="Import"
					detail="From Day One, or from an export"
					onPress={() => router.push('/import')}
				/>
				{onlyHere > 0 && (
					<Row
						icon={RotateCcw}
						title="Only on this device"
						detail="Words that the server lost"
						onPress={() => router.push('/put-back')}
					/>
				)}
				{hasKey && (
					<Row
						icon={KeyRound}
						title="Recovery code"
						detail="Opens Just for me on a new device"
						onPress={showCode}
					/>
				)}
				<Row icon={LogOut} title="Sign out" detail={me?.user.email} onPress={signOut} />
				{endedSessions
					.filter(({ reason }) => reason === 'account_deleted')
					.map((ended) => (
						<Row
							key={ended.userId}
							icon={Eraser}
							title="Clear a deleted account"
							detail={`This device still holds writing of ${ended.email}`}
							onPress={() => clearEnded(ended)}
						/>
					))}
				<Row
					icon={Trash}
					tone="danger"
					title="Delete account"
					onPress={() => setIsDeleting(true)}
				/>
			</RowGroup>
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
