import { keyFromCode, keyFromSecret, SECRET_BYTES, type Key } from '@journal/core/sealing';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { DeviceServices } from '@/services/device-services';
import type { AccountId } from '@/store/engine/account-id';
import { DEVICE_STORAGE, failWith } from '@/store/engine/app-error';
import { createTurns, gatherInTurn } from '@/utils/in-turn';

/** Follows the code of a key that its owner has saved. */
const SAVED = '+';

export interface HeldKey extends Key {
	/** Its owner has said that the code is safe, or has typed it in. */
	readonly isSaved: boolean;
}

/** One account's keys, in the device's secure store. Nothing but `erase` removes one. */
export interface Keys {
	/** Asks the store each time, because another browser tab may have added one. */
	all(): Promise<HeldKey[]>;
	/** The first key whose code is saved, or else the first. If there is none, it makes one. */
	forSealing(): Promise<HeldKey>;
	add(keys: readonly HeldKey[]): Promise<void>;
	erase(): Promise<void>;
}

export function keysNameOf({ server, userId }: AccountId): string {
	return `journal.keys.${bytesToHex(sha256(utf8ToBytes(`${userId}@${server}`))).slice(0, 32)}`;
}

export function parseKeys(stored: string | null): HeldKey[] {
	return (stored ?? '').split(' ').flatMap((word) => {
		const key = keyFromCode(word);
		return key ? { ...key, isSaved: word.endsWith(SAVED) } : [];
	});
}

export function createKeys(
	{ secretNamed, random }: DeviceServices,
	account: AccountId,
	onRead: (keys: readonly HeldKey[]) => void = () => undefined,
): Keys {
	const secret = secretNamed(keysNameOf(account));
	const inTurn = createTurns();
	let made: HeldKey | undefined;

	function write(keys: readonly HeldKey[]): Promise<void> {
		const words = keys.map(({ code, isSaved }) => code + (isSaved ? SAVED : ''));
		return secret.write(words.join(' ')).catch(failWith(DEVICE_STORAGE));
	}

	async function read(): Promise<HeldKey[]> {
		const keys = parseKeys(await secret.read().catch(failWith(DEVICE_STORAGE)));
		// Of two tabs that make a first key at once, one writes over the other's. An empty store was erased.
		if (made && keys.length > 0 && !keys.some(({ id }) => id === made?.id)) {
			keys.push(made);
			await write(keys);
		}
		onRead(keys);
		return keys;
	}

	async function add(added: readonly HeldKey[]): Promise<void> {
		const byId = new Map((await read()).map((key) => [key.id, key]));
		for (const key of added) if (!byId.get(key.id)?.isSaved) byId.set(key.id, key);
		await write([...byId.values()]);
	}

	async function forSealing(): Promise<HeldKey> {
		const keys = await read();
		return keys.find(({ isSaved }) => isSaved) ?? keys[0] ?? make();
	}

	/** It is read back, so that nothing is sealed under a key that the store did not keep. */
	async function make(): Promise<HeldKey> {
		await add([{ ...keyFromSecret(random.bytes(SECRET_BYTES)), isSaved: false }]);
		[made] = await read();
		if (!made) throw DEVICE_STORAGE;
		return made;
	}

	return {
		all: () => inTurn(read),
		// A batch asks for each of its entries, and a phone's secure store is slow.
		forSealing: gatherInTurn<void, HeldKey>(inTurn, forSealing),
		add: (keys) => inTurn(async () => void (await add(keys).then(read))),
		erase: () => inTurn(secret.clear),
	};
}
