import { ROUTES, type ResultOf } from '@journal/core';
import { useState } from 'react';

import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { createCall } from '@/store/engine/call';

type Sent = ResultOf<typeof ROUTES.startSignIn>;

interface MailedProof {
	readonly email: string;
	/** Null until a code has been sent. */
	readonly sent: Sent | null;
	send(): Promise<void>;
	/** Rejects with the reason unless this is the code from the mail. */
	check(code: string): Promise<void>;
}

/** Proves who holds the device with a sign-in code, and leaves its own session and words alone. */
export function useMailedProof(): MailedProof {
	const { services } = useRuntime();
	const server = useAppSelector(({ session }) => session.server);
	const email = useAppSelector(({ session }) => session.me?.user.email ?? '');
	const [sent, setSent] = useState<Sent | null>(null);
	const call = createCall(services, server);

	return {
		email,
		sent,
		send: async () => setSent(await call(ROUTES.startSignIn, { body: { email } })),
		async check(code) {
			const body = { email, code, attempt: sent?.attempt };
			const { token } = await call(ROUTES.verifySignIn, { body });
			await createCall(services, server, token)(ROUTES.signOut, {});
		},
	};
}
