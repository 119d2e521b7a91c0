import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDeviceLock } from '@/hooks/lock/use-device-lock';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { copyText } from '@/services/copy-text';
import { shareFile } from '@/services/share-file';
import { invalid, toAppError } from '@/store/engine/app-error';
import type { HeldKey } from '@/store/engine/keys';
import { explainShareFailure } from '@/store/engine/share-failure';
import { keysToShow, markSaved, showCode } from '@/store/sealing/recovery-code';
import { selectLocked } from '@/store/sealing/sealing-selectors';

/** Four groups and the dash after them. */
const LINE = 20;
const NOT_COPIED = invalid('It couldn’t be copied. Select the code to copy it, or save a file.');

function Codes({ keys }: { readonly keys: readonly HeldKey[] }): ReactNode {
	const email = useAppSelector(({ session }) => session.me?.user.email);
	const { run, error } = useAttempt();
	const [isCopied, setIsCopied] = useState(false);
	const codes = keys.map(({ code }) => code).join('\n');

	async function copy(): Promise<void> {
		if (!(await copyText(codes))) throw NOT_COPIED;
		setIsCopied(true);
	}
	const save = (): Promise<void> =>
		shareFile({
			name: 'couples-journal-recovery-code.txt',
			mimeType: 'text/plain',
			uti: 'public.plain-text',
			content: `Couples Journal\nThis opens Just for me for ${email} on a new device.\n\n${codes}\n`,
		}).catch(explainShareFailure);

	return (
		<View className="gap-2">
			{keys.map(({ id, code }) => (
				<Text
					key={id}
					selectable
					testID="recovery-code"
					variant="heading"
					className="rounded-xl bg-default px-2 py-4 text-center text-[19px] leading-[30px] tracking-[1px] tabular-nums"
				>
					{`${code.slice(0, LINE - 1)}\n${code.slice(LINE)}`}
				</Text>
			))}
			<View className="flex-row gap-2">
				<Button
					variant="secondary"
					size="sm"
					className="grow"
					icon={Copy}
					label={isCopied ? 'Copied' : 'Copy'}
					onPress={() => run(copy)}
				/>
				<Button
					variant="secondary"
					size="sm"
					className="grow"
					icon={Download}
					label="Save a file"
					onPress={() => run(save)}
				/>
			</View>
			<InlineError message={error} />
		</View>
	);
}

function OpenCodeSheet(): ReactNode {
	const runtime = useRuntime();
	const toast = useToast();
	const { departures, unlock } = useDeviceLock();
	const { run, isBusy, error } = useAttempt();
	const hasLocked = useAppSelector((state) => selectLocked(state).count > 0);
	const [keys, setKeys] = useState<HeldKey[]>();
	// The sheet waits while the code is put away in another app, but the code hides meanwhile.
	const [shownAt, setShownAt] = useState(departures);
	const close = (): void => showCode(runtime, false);

	useEffect(() => {
		keysToShow(runtime).then(setKeys, (thrown: unknown) => {
			toast(toAppError(thrown).message);
			showCode(runtime, false);
		});
	}, [runtime, toast]);

	if (!keys) return null;
	const showAgain = async (): Promise<void> => {
		if (await unlock('Show your recovery code')) setShownAt(departures);
	};
	return (
		<Sheet isOpen onClose={close} title="Your recovery code">
			<Text tone="muted">
				Just for me is sealed, even from whoever runs your server. On a new device only this
				code opens it, and nobody can reset it. Keep it where only you look.
			</Text>
			{keys.length > 1 && (
				<Text>Each of these opens some of your entries. Keep them all.</Text>
			)}
			{hasLocked && <Text>Your locked entries have another code. Keep that too.</Text>}
			{shownAt === departures ? (
				<Codes keys={keys} />
			) : (
				<Button
					variant="secondary"
					icon={LockKeyhole}
					label="Show the code"
					onPress={showAgain}
				/>
			)}
			{keys.every(({ isSaved }) => isSaved) ? (
				<Button label="Done" onPress={close} />
			) : (
				<Button
					label="I have saved it"
					isBusy={isBusy}
					onPress={() => run(() => markSaved(runtime, keys).then(close))}
				/>
			)}
			<InlineError message={error} />
		</Sheet>
	);
}

/** Shows the recovery code over any screen, when `showCode` asks for it. */
export function CodeSheet(): ReactNode {
	return useAppSelector(({ session }) => session.isCodeShown) ? <OpenCodeSheet /> : null;
}
