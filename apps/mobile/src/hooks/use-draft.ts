import { useCallback, useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import type { z } from 'zod';

import { DEVICE_STORAGE } from '@/store/engine/app-error';
import type { Drafts } from '@/store/engine/drafts';

import { useAppSelector, useRuntime } from './use-runtime';
import { useToast } from './use-toast';

export interface Draft<Value> {
	readonly value: Value;
	/** The editor opened with words from an earlier visit. */
	readonly isRestored: boolean;
	/** It differs from what the editor would open with, had there been no draft. */
	readonly isChanged: boolean;
	setValue(next: Value | ((current: Value) => Value)): void;
	/**
	 * Runs `task` and, if it succeeds, ends the draft. A second tap joins the first. Hand `draftKey`
	 * on to the outbox, so that not even a crash at the wrong moment brings the draft back.
	 */
	save(task: (value: Value, draftKey: string) => Promise<unknown>): Promise<void>;
	/** Forgets the draft and goes back to the initial value. */
	discard(): void;
}

/** The drafts of the account that mounted the screen, also if its token ends meanwhile. */
function useAccountDrafts(): Drafts {
	const runtime = useRuntime();
	return useState(() => runtime.account().drafts)[0];
}

/** An editor covers the tabs and their banner, and its writer is the one who has to know. */
function useStorageWarning(): void {
	const toast = useToast();
	const hasFailed = useAppSelector(({ session }) => session.hasStorageFailed);
	useEffect(() => {
		if (hasFailed) toast(DEVICE_STORAGE.message);
	}, [hasFailed, toast]);
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/**
 * Editor state that is stored as it changes. `key` and `initial` are read on mount, so mount the
 * editor once its item has loaded. `schema` should accept unfinished input.
 */
export function useDraft<Value>(
	key: string,
	schema: z.ZodType<Value>,
	initial: Value,
): Draft<Value> {
	const drafts = useAccountDrafts();
	const [opened] = useState(() => ({ key, stored: drafts.get(key, schema) }));
	const [state, setState] = useState({
		value: opened.stored ?? initial,
		clean: initial,
		isRestored: opened.stored !== undefined,
	});
	const latest = useRef(state);
	const saving = useRef<Promise<void>>(undefined);

	useStorageWarning();
	useEffect(() => () => void drafts.flush(), [drafts]);

	const actions = useMemo(() => {
		function update(change: Partial<typeof latest.current>): void {
			latest.current = { ...latest.current, ...change };
			setState(latest.current);
		}

		function keep(): void {
			const { value, clean } = latest.current;
			if (isSame(value, clean)) void drafts.discard(opened.key);
			else drafts.set(opened.key, value);
		}

		async function run(task: Parameters<Draft<Value>['save']>[0]): Promise<void> {
			const { value } = latest.current;
			try {
				await task(value, opened.key);
				update({ clean: value, isRestored: false });
				await drafts.discard(opened.key);
			} finally {
				saving.current = undefined;
				// Whatever was typed during the save is a draft again.
				if (!isSame(latest.current.value, value)) keep();
			}
		}

		return {
			setValue(next: Value | ((current: Value) => Value)): void {
				update({ value: next instanceof Function ? next(latest.current.value) : next });
				keep();
			},
			save: (task: Parameters<typeof run>[0]) =>
				(saving.current ??= Promise.resolve(task).then(run)),
			discard(): void {
				update({ value: latest.current.clean, isRestored: false });
				void drafts.discard(opened.key);
			},
		};
	}, [drafts, opened]);

	const { value, clean, isRestored } = state;
	return { ...actions, value, isRestored, isChanged: !isSame(value, clean) };
}

/** The keys of the stored drafts that start with `prefix`. */
export function useDraftKeys(prefix: string): readonly string[] {
	const drafts = useAccountDrafts();
	const read = useCallback(() => drafts.keys().join('\n'), [drafts]);
	const keys = useSyncExternalStore(drafts.subscribe, read);
	return useMemo(
		() => keys.split('\n').filter((key) => key !== '' && key.startsWith(prefix)),
		[keys, prefix],
	);
}
