import Server from 'lucide-react-native/icons/server';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PrivacyLink } from '@/components/account/privacy-link';
import { InvitationNotice } from '@/components/auth/invitation-notice';
import { WelcomePage } from '@/components/auth/welcome-page';
import { WelcomeNotices } from '@/components/installation/welcome-notices';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { OneFieldForm } from '@/components/ui/one-field-form';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useClearing } from '@/hooks/account/use-clearing';
import { useSession } from '@/hooks/account/use-session';
import type { EndedSession } from '@/store/engine/session/session-slice';
import { findInvitation } from '@/utils/invitation';

const SERVER_HINT =
	process.env.EXPO_OS === 'web'
		? 'A browser can only reach the server that this page came from. For another, open its address.'
		: 'Your journal lives on a server that you choose. You both need the same one. You can paste your partner’s invitation here.';

interface Props {
	readonly email: string;
	readonly ended: EndedSession | undefined;
}

function greetingOf(ended: EndedSession | undefined): { title: string; message: string } {
	if (!ended) {
		const message = 'One quiet notebook for the two of you. No feed, no followers, no likes.';
		return { title: 'Couples Journal', message };
	}
	if (ended.reason === 'account_deleted') {
		const message = `The account of ${ended.email} is gone. What this device holds of it stays until you clear it.`;
		return { title: 'Account deleted', message };
	}
	const how = ended.reason === 'session_revoked' ? ' from another device' : '';
	const message = `You were signed out${how}. Sign in with the same address, and anything unsent will be on its way.`;
	return { title: 'Welcome back', message };
}

export function EmailStep({ email, ended }: Props): ReactNode {
	const { server, setServer, setInvitation, requestCode } = useSession();
	const { clearEnded } = useClearing();
	const [isChoosingServer, setIsChoosingServer] = useState(false);

	async function send(typed: string): Promise<void> {
		if (!server) return setIsChoosingServer(true);
		await requestCode(typed);
	}

	async function chooseServer(typed: string): Promise<void> {
		const invitation = findInvitation(typed);
		await setServer(invitation?.server ?? typed);
		if (invitation) await setInvitation(invitation);
		setIsChoosingServer(false);
	}

	return (
		<WelcomePage {...greetingOf(ended)}>
			{ended && (
				<Button
					variant="secondary"
					size="sm"
					label="Clear from this device"
					onPress={() => clearEnded(ended)}
				/>
			)}
			<WelcomeNotices />
			<InvitationNotice />
			<OneFieldForm
				label="Email"
				placeholder="name@example.com"
				defaultValue={email}
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				submitLabel="Send me a code"
				onSubmit={send}
			/>
			<View className="-my-2 flex-row items-center justify-center gap-2">
				<Touchable
					onPress={() => setIsChoosingServer(true)}
					className="min-h-11 shrink flex-row items-center justify-center gap-1.5"
				>
					<Icon icon={Server} size={14} tone="muted" />
					<Text variant="caption" numberOfLines={1} className="shrink underline">
						{server
							? `Server: ${server.replace(/^https:\/\//, '')}`
							: 'Choose your server'}
					</Text>
				</Touchable>
				<PrivacyLink />
			</View>
			<Sheet
				isOpen={isChoosingServer}
				onClose={() => setIsChoosingServer(false)}
				title="Your server"
			>
				<OneFieldForm
					autoFocus
					label="Server address"
					hint={SERVER_HINT}
					placeholder="journal.example.com"
					defaultValue={server}
					inputMode="url"
					autoCapitalize="none"
					autoCorrect={false}
					submitLabel="Use this server"
					onSubmit={chooseServer}
				/>
			</Sheet>
		</WelcomePage>
	);
}
