import { useMemo } from 'react';

import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import type { Account } from '@/store/account';
import type { Write, WriteKind } from '@/store/engine/outbox/write-kind';

export interface Outbox extends Pick<Account, 'enqueue' | 'discard'> {
	/** An id for something new. */
	newId(): string;
}

export function useOutbox(): Outbox {
	const runtime = useRuntime();
	return useMemo(
		() => ({
			enqueue: async (kind, payload, how) => runtime.account().enqueue(kind, payload, how),
			discard: async (writeId) => runtime.account().discard(writeId),
			newId: runtime.services.random.uuid,
		}),
		[runtime],
	);
}

/** A write under "Couldn't send", for the editor that takes it back. */
export function useRefusedWrite<Payload>(
	kind: WriteKind<Payload>,
	writeId: string | undefined,
): Write<Payload> | undefined {
	return useAppSelector(({ outbox }) => {
		const write = outbox.writes.find(({ id }) => id === writeId);
		return write?.status === 'refused' ? kind.read(write) : undefined;
	});
}
