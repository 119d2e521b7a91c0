import { useMemo } from 'react';

import { useRefusedWrite } from '@/hooks/outbox/use-outbox';
import { useRuntime } from '@/hooks/use-runtime';
import type { EntryDraft } from '@/store/entries/entry-draft';
import { entryPut } from '@/store/entries/entry-put';
import { draftOfUnsent } from '@/store/review/entry-review';

import { useEntry } from './use-entry';

export interface UnsentDraft {
	readonly isLoading: boolean;
	readonly unsent: EntryDraft | undefined;
}

/** What the editor opens with for a refused entry: merged with the current version, or else new. */
export function useUnsentEntry(writeId: string | undefined): UnsentDraft {
	const runtime = useRuntime();
	const write = useRefusedWrite(entryPut, writeId);
	const { isLoading } = useEntry(write?.payload.id);
	const unsent = useMemo(
		() => (write && !isLoading ? draftOfUnsent(runtime, write) : undefined),
		[runtime, write, isLoading],
	);
	return { isLoading, unsent };
}
