import { invalid } from '@/store/engine/app-error';
import type { Runtime } from '@/store/runtime';

/** Few enough that a save does not wait long for its turn. */
const WRITES_AT_ONCE = 500;

const NOT_WHOLE = invalid(
	'This device doesn’t have your whole journal yet, so it can’t tell what is already there. Try again with a connection.',
);

/** Catches up with the server if it can, and rejects if the copy still lacks a part. */
export async function wholeCopy(runtime: Runtime): Promise<void> {
	await runtime.account().sync();
	if (!runtime.store.getState().copy.isWhole) throw NOT_WHOLE;
}

export function inGroups<Item>(items: readonly Item[]): Item[][] {
	return Array.from({ length: Math.ceil(items.length / WRITES_AT_ONCE) }, (_, at) =>
		items.slice(at * WRITES_AT_ONCE, (at + 1) * WRITES_AT_ONCE),
	);
}
