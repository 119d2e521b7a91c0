import { type PairCode, ROUTES } from '@journal/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import { WaveBanner } from '@/components/ui/wave-banner';
import { useSession } from '@/hooks/account/use-session';
import { useSendNow } from '@/hooks/outbox/use-send-now';
import { useAttempt } from '@/hooks/use-attempt';
import { useConfirm } from '@/hooks/use-confirm';
import { useToast } from '@/hooks/use-toast';
import { shareMessage } from '@/services/share-message';
import { countdown } from '@/utils/countdown';
import { invitationLink, invitationMessage } from '@/utils/invitation';

function useTimeLeft(until: string): string | null {
	const [, setTicks] = useState(0);
	useEffect(() => {
		const timer = setInterval(() => setTicks((ticks) => ticks + 1), 1000);
		return () => clearInterval(timer);
	}, []);
	return countdown(Date.parse(until) - Date.now());
}

export function CodeCard({ code, expiresAt }: Readonly<PairCode>): ReactNode {
	const { server } = useSession();
	const sendNow = useSendNow();
	const renewal = useAttempt();
	const confirm = useConfirm();
	const toast = useToast();
	const timeLeft = useTimeLeft(expiresAt);

	async function share(): Promise<void> {
		const outcome = await shareMessage(invitationMessage({ server, code })).catch(() =>
			toast('Sharing isn’t available here. Select the code to copy it.'),
		);
		if (outcome === 'copied') toast('Invitation copied');
	}

	async function renew(): Promise<void> {
		const isSure =
			!timeLeft ||
			(await confirm({
				title: 'Replace this code?',
				message: `${code} will stop working.`,
				confirmLabel: 'Replace code',
			}));
		if (isSure) await renewal.run(() => sendNow(ROUTES.regenerateCode, {}));
	}

	return (
		<Card className="p-0">
			<WaveBanner seed={code} height={72} />
			<View className="gap-2 p-5 pb-3">
				{timeLeft && (
					// Dark on white in either theme, which is what cameras read best.
					<View
						accessible
						role="img"
						aria-label="QR code of your invitation"
						className="-mt-14 mb-1 self-center rounded-xl bg-white p-5"
					>
						<QRCode value={invitationLink({ server, code })} size={148} />
					</View>
				)}
				<Text variant="overline" className="text-center">
					Your code
				</Text>
				<Text
					selectable
					testID="pair-code"
					// A screen reader would try to say it as a word.
					accessibilityLabel={
						process.env.EXPO_OS === 'web' ? undefined : [...code].join(', ')
					}
					variant="heading"
					tone={timeLeft ? 'foreground' : 'muted'}
					numberOfLines={1}
					adjustsFontSizeToFit
					className={`text-center text-[40px] leading-[52px] tracking-[4px] ${timeLeft ? '' : 'line-through'}`}
				>
					{code}
				</Text>
				<Text
					variant="caption"
					tone={timeLeft ? 'muted' : 'danger'}
					className="mb-2 text-center tabular-nums"
				>
					{timeLeft ? `Expires in ${timeLeft}` : 'Code expired'}
				</Text>
				{timeLeft && <Button icon={Share} label="Share code" onPress={share} />}
				<Button
					variant={timeLeft ? 'ghost' : 'primary'}
					icon={RefreshCw}
					label="Get a new code"
					isBusy={renewal.isBusy}
					onPress={renew}
				/>
				<InlineError message={renewal.error} />
			</View>
		</Card>
	);
}
