import { type ReactNode, useState } from 'react';

import { CodeStep } from '@/components/auth/code-step';
import { EmailStep } from '@/components/auth/email-step';
import { useSession } from '@/hooks/account/use-session';

export default function WelcomeScreen(): ReactNode {
	const { expiredEmail } = useSession();
	const [{ email, isSent }, setStep] = useState({ email: expiredEmail ?? '', isSent: false });
	if (isSent) return <CodeStep email={email} onBack={() => setStep({ email, isSent: false })} />;
	return <EmailStep email={email} onSent={(typed) => setStep({ email: typed, isSent: true })} />;
}
