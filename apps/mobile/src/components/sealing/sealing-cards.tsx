import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FileX from 'lucide-react-native/icons/file-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { type Action, Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLockedRemoval } from '@/hooks/sealing/use-locked-removal';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { showCode } from '@/store/sealing/recovery-code';
import {
	selectHasKey,
	selectHasUnsavedCode,
	selectLocked,
	selectPlainEntries,
	selectUnsealable,
} from '@/store/sealing/sealing-selectors';
import { counted } from '@/utils/wording';

const entries = (count: number): string => counted(count, 'entry', 'entries');

interface NoticeProps {
	readonly icon: LucideIcon;
	readonly title: string;
	readonly message: string;
	readonly action: Action;
}

function Notice({ icon, title, message, action }: NoticeProps): ReactNode {
	return (
		<Card className="gap-2">
			<View className="flex-row items-center gap-2.5">
				<Icon icon={icon} size={18} />
				<Text variant="heading" className="flex-1">
					{title}
				</Text>
			</View>
			<Text tone="muted">{message}</Text>
			<Button variant="secondary" size="sm" className="mt-1" {...action} />
		</Card>
	);
}

/** What stands between the person and a sealed, readable and recoverable Just for me. */
export function SealingCards({ onEnterCode }: { readonly onEnterCode: () => void }): ReactNode {
	const runtime = useRuntime();
	const removeLocked = useLockedRemoval();
	const { count, damaged } = useAppSelector(selectLocked);
	const plain = useAppSelector((state) => selectPlainEntries(state).length);
	const unsealable = useAppSelector(selectUnsealable);
	const hasKey = useAppSelector(selectHasKey);
	const isUnsaved = useAppSelector(selectHasUnsavedCode);
	const needsFirstKey = !hasKey && plain > 0 && count === 0;
	const isSealing = hasKey && !isUnsaved && plain > 0;
	if (count + damaged === 0 && !isUnsaved && !needsFirstKey && !isSealing) return null;

	const locked = `${entries(count)} ${count === 1 ? 'is' : 'are'} locked`;
	const enter = { label: 'Enter code', onPress: onEnterCode };
	const reasons = [
		isUnsaved && 'Until you do, only this device can open what you write here.',
		plain > 0 && `Once you have, ${entries(plain)} that your server can read will be sealed.`,
	];
	return (
		<View className="gap-3 pb-3">
			{count > 0 && hasKey && (
				<Banner icon={LockKeyhole} message={`${locked}.`} action={enter} />
			)}
			{count > 0 && !hasKey && (
				<Notice
					icon={LockKeyhole}
					title={locked}
					message="This device needs your recovery code for what was sealed on another."
					action={enter}
				/>
			)}
			{(isUnsaved || needsFirstKey) && (
				<Notice
					icon={KeyRound}
					title="Save your recovery code"
					message={reasons.filter(Boolean).join(' ')}
					action={{ label: 'Show my code', onPress: () => showCode(runtime) }}
				/>
			)}
			{isSealing && (
				<Banner icon={KeyRound} message={`${entries(plain)} still to be sealed.`} />
			)}
			{isSealing && unsealable && (
				<Banner
					icon={FileX}
					message={`An entry couldn’t be sealed. ${unsealable.reason}`}
					action={{
						label: 'Open',
						onPress: () => router.push(`/entry/${unsealable.id}`),
					}}
				/>
			)}
			{damaged > 0 && (
				<Banner
					icon={FileX}
					message={`${entries(damaged)} can’t be read, because of damage on your server. A backup may help.`}
					action={{
						label: 'Delete',
						onPress: () => removeLocked(({ isDamaged }) => isDamaged),
					}}
				/>
			)}
		</View>
	);
}
