import type { Cancel } from '@/services/device-services';
import type { Tables } from '@/store/engine/copy/copy-slice';
import type { AppStore } from '@/store/store';

function pathsIn(entries: Tables['entry']): Set<string> {
	return new Set([...(entries?.values() ?? [])].flatMap(({ photoPaths }) => photoPaths));
}

/** Sweeps once the whole copy is there, and again whenever a photo leaves it. */
export function sweepWithCopy(store: AppStore, sweep: (inRecords: Set<string>) => void): Cancel {
	let last: { entries: Tables['entry']; paths: Set<string> } | undefined;
	return store.subscribe(() => {
		const { tables, isWhole } = store.getState().copy;
		if (!isWhole || (last && tables.entry === last.entries)) return;
		const paths = pathsIn(tables.entry);
		if (!last || [...last.paths].some((path) => !paths.has(path))) sweep(paths);
		last = { entries: tables.entry, paths };
	});
}
