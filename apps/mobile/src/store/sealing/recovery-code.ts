import { CODE_LENGTH, keyFromCode, tidyRecoveryCode, type Key } from '@journal/core/sealing';

import { invalid } from '@/store/engine/app-error';
import type { HeldKey } from '@/store/engine/keys';
import { sessionChanged } from '@/store/engine/session/session-slice';
import type { Runtime } from '@/store/runtime';

import { selectLocked } from './sealing-selectors';

const MISTYPED = invalid('There’s a typing mistake in that code. Check each character.');
const WRONG = invalid('That code is typed correctly, but it isn’t the one for these entries.');

/** Opens the sheet with the code over any screen. Pass the device's lock first, unless it is new. */
export function showCode({ store }: Runtime, isCodeShown = true): void {
	store.dispatch(sessionChanged({ isCodeShown }));
}

/** Runs a private save once the device has a key. If that key is new, its code is shown next. */
export async function withKey<Result>(
	runtime: Runtime,
	save: () => Promise<Result>,
): Promise<Result> {
	const { keys } = runtime.account();
	if ((await keys.all()).length > 0) return save();
	await keys.forSealing();
	const result = await save();
	showCode(runtime);
	return result;
}

/** Every key of this device. It makes the first, if there is none yet. */
export async function keysToShow(runtime: Runtime): Promise<HeldKey[]> {
	const { keys } = runtime.account();
	await keys.forSealing();
	return keys.all();
}

export function markSaved(runtime: Runtime, shown: readonly HeldKey[]): Promise<void> {
	return runtime.account().keys.add(shown.map((key) => ({ ...key, isSaved: true })));
}

/** Throws what is wrong with how the code was typed. */
export function keyOfCode(typed: string): Key {
	const { length } = tidyRecoveryCode(typed);
	if (length !== CODE_LENGTH)
		throw invalid(`A recovery code has ${CODE_LENGTH} letters and digits. This has ${length}.`);
	const key = keyFromCode(typed);
	if (!key) throw MISTYPED;
	return key;
}

/** A code that opens nothing is not kept: it may be someone else's, and must seal nothing here. */
export async function enterCode(runtime: Runtime, typed: string): Promise<void> {
	const key = keyOfCode(typed);
	if (!selectLocked(runtime.store.getState()).keyIds.has(key.id)) throw WRONG;
	const account = runtime.account();
	await account.keys.add([{ ...key, isSaved: true }]);
	// The entries open as a sync begins, whether or not it reaches the server.
	void account.sync();
}
