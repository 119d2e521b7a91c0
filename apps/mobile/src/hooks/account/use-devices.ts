import { ROUTES, type SignedInDevice } from '@journal/core';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { usePreference } from '@/hooks/use-preference';
import { useOwnRecord, useRuntime } from '@/hooks/use-runtime';

export type Device = Omit<SignedInDevice, 'lastUsedAt'>;

const NONE: readonly never[] = [];
const idsSchema = z.array(z.string()).readonly();

export const nameOfDevice = ({ deviceName }: Device): string => deviceName || 'Unnamed device';

/** The devices that are signed in to the account, this one first. It needs no connection. */
export function useDevices(): readonly Device[] {
	const devices = useOwnRecord('sessions')?.items ?? NONE;
	return [...devices].sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent));
}

/** When each device was last used, by id. Only the server knows, so it is empty offline. */
export function useLastUses(): ReadonlyMap<string, string> {
	const runtime = useRuntime();
	const [account] = useState(runtime.account);
	const record = useOwnRecord('sessions');
	const [lastUses, setLastUses] = useState<ReadonlyMap<string, string>>(new Map());
	useEffect(() => {
		account.call(ROUTES.listSessions, {}).then(
			({ items }) =>
				setLastUses(new Map(items.map(({ id, lastUsedAt }) => [id, lastUsedAt]))),
			() => undefined,
		);
	}, [account, record]);
	return lastUses;
}

export interface NewSignIns {
	/** Those that signed in after this device did, and that it has yet to point out. */
	readonly devices: readonly Device[];
	markSeen(): void;
}

export function useNewSignIns(): NewSignIns {
	const all = useDevices();
	const [seenIds, setSeenIds] = usePreference('seen-devices', idsSchema, NONE);
	const since = all.find(({ isCurrent }) => isCurrent)?.signedInAt ?? '';
	return {
		devices: all.filter(
			({ id, signedInAt }) => (signedInAt ?? '') > since && !seenIds.includes(id),
		),
		markSeen: () => setSeenIds(all.map(({ id }) => id)),
	};
}
