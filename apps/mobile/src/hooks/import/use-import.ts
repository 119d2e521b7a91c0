import type { Key } from '@journal/core/sealing';
import { useEffect, useRef, useState } from 'react';

import { type Attempt, useAttempt } from '@/hooks/use-attempt';
import { useRuntime } from '@/hooks/use-runtime';
import { pickFile } from '@/services/file-picker';
import { dropPicked } from '@/services/photo-decoder';
import { preparePhotoBytes } from '@/services/photo-picker';
import type { PickedFile } from '@/services/picked-file';
import { failWith, invalid } from '@/store/engine/app-error';
import type { Audience } from '@/store/entries/audience';
import type { OpenedImport } from '@/store/import/opened-import';
import { runImport } from '@/store/import/run-import';
import { keyOfCode } from '@/store/sealing/recovery-code';

const UNFETCHED = invalid(
	'That file couldn’t be fetched. Check your connection, and that this device has room for it.',
);
/** A browser that keeps no copy of the app fetches the readers now. */
const UNLOADED = invalid('Import couldn’t be loaded. Reload this page with a connection.');
const WRONG_CODE = invalid('That code is typed correctly, but it opens nothing in this file.');

export interface Import extends Pick<Attempt, 'isBusy' | 'error'> {
	/** The chosen file, while its preview shows. */
	readonly opened: OpenedImport | null;
	readonly choose: () => void;
	/** Reads the file again with a recovery code, which is not kept. Rejects if it opens nothing. */
	readonly addCode: (typed: string) => Promise<void>;
	readonly start: (audience: Audience) => void;
	readonly cancel: () => void;
}

/** Choosing and reading a file. Once started, the import no longer depends on the screen. */
export function useImport(): Import {
	const runtime = useRuntime();
	const { run, isBusy, error } = useAttempt();
	const [opened, setOpened] = useState<OpenedImport | null>(null);
	const held = useRef<{ file: PickedFile; keys: Key[] }>(undefined);

	function cancel(): void {
		held.current?.file.close();
		held.current = undefined;
		setOpened(null);
	}
	useEffect(() => cancel, []);

	async function open(file: PickedFile, keys: readonly Key[]): Promise<OpenedImport> {
		const { openImport } = await import('@/store/import/open-import').catch(failWith(UNLOADED));
		return openImport(runtime, file, { prepare: preparePhotoBytes, drop: dropPicked }, keys);
	}

	async function choose(): Promise<void> {
		const file = await pickFile().catch(failWith(UNFETCHED));
		if (!file) return;
		held.current = { file, keys: [] };
		try {
			setOpened(await open(file, []));
		} catch (thrown) {
			cancel();
			throw thrown;
		}
	}

	async function addCode(typed: string): Promise<void> {
		const source = held.current;
		if (!source || !opened) return;
		const keys = [...source.keys, keyOfCode(typed)];
		const again = await open(source.file, keys);
		if (again.candidates.length === opened.candidates.length) throw WRONG_CODE;
		source.keys = keys;
		if (held.current === source) setOpened(again);
	}

	function start(audience: Audience): void {
		if (!opened || !held.current) return;
		held.current = undefined;
		setOpened(null);
		void runImport(runtime, opened, audience);
	}

	return { opened, isBusy, error, choose: () => void run(choose), addCode, start, cancel };
}
