import type { ReactNode } from 'react';

import { NameForm } from '@/components/account/name-form';
import { WelcomePage } from '@/components/auth/welcome-page';
import { Button } from '@/components/ui/button';
import { useSession } from '@/hooks/account/use-session';

export default function NameScreen(): ReactNode {
	const { signOut } = useSession();
	return (
		<WelcomePage
			title="What’s your name?"
			message="A first name or a pet name. Only your partner sees it."
		>
			<NameForm submitLabel="Continue" />
			<Button
				variant="ghost"
				size="sm"
				label="Use another email"
				onPress={signOut}
				className="-my-2"
			/>
		</WelcomePage>
	);
}
