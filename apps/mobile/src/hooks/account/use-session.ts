import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import { usePreference } from '@/hooks/use-preference';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import type { SessionState } from '@/store/engine/session/session-slice';
import type { SessionActions } from '@/store/runtime';

type Facts = Pick<
	SessionState,
	'status' | 'server' | 'me' | 'awaitedCode' | 'endedSessions' | 'appearance'
>;

export interface Session extends Facts, SessionActions {
	/** The user chose "Write privately for now". */
	readonly isWritingPrivately: boolean;
	setWritingPrivately(isChosen: boolean): void;
}

const flag = z.boolean();

export function useSession(): Session {
	const { session } = useRuntime();
	const facts = useAppSelector(
		({ session: { status, server, me, awaitedCode, endedSessions, appearance } }) => {
			return { status, server, me, awaitedCode, endedSessions, appearance };
		},
		shallowEqual,
	);
	const [isWritingPrivately, setWritingPrivately] = usePreference(
		'writes-privately',
		flag,
		false,
	);
	return { ...facts, ...session, isWritingPrivately, setWritingPrivately };
}
