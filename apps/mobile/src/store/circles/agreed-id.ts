import { idToAsk, type RecordKind } from '@journal/core';

import { keyOf } from '@/store/engine/copy/months';
import type { Runtime } from '@/store/runtime';

import { selectCircleId } from './couple';

/** A new id that both partners work out from `name`, so that two who add one thing offline add it once. */
export function agreedId({ store, account }: Runtime, kind: RecordKind, name: string): string {
	const state = store.getState();
	const has = (id: string): boolean =>
		account().hasHeardOf({ kind, id }) ||
		state.outbox.writes.some(({ item }) => item === keyOf({ kind, id }));
	return idToAsk(selectCircleId(state) ?? '', `${kind}:${name}`, { has });
}
