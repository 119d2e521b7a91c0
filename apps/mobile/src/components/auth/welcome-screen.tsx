import { type ReactNode, useState } from 'react';

import { CodeStep } from '@/components/auth/code-step';
import { EmailStep } from '@/components/auth/email-step';
import { useSession } from '@/hooks/account/use-session';

export function WelcomeScreen(): ReactNode {
	const { awaitedCode, endedSessions, server, cancelSignIn } = useSession();
	const [changing, setChanging] = useState<string>();

	if (awaitedCode) {
		const changeEmail = (): void => {
			setChanging(awaitedCode.email);
			void cancelSignIn();
		};
		return <CodeStep awaited={awaitedCode} onBack={changeEmail} />;
	}

	const ended = endedSessions.find((session) => session.server === server) ?? endedSessions[0];
	const returning = ended?.reason === 'account_deleted' ? undefined : ended?.email;
	return <EmailStep key={ended?.userId} email={changing ?? returning ?? ''} ended={ended} />;
}
