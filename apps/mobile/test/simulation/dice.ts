import { createHash } from 'node:crypto';

import type { Random } from '@/services/device-services';
import { uuidFrom } from '@/utils/uuid';

export interface Dice extends Random {
	chance(probability: number): boolean;
	pick<Item>(items: readonly Item[]): Item | undefined;
}

export function createDice(seed: number): Dice {
	let rolls = 0;
	const roll = (): Buffer => createHash('md5').update(`${seed}:${rolls++}`).digest();
	const fraction = (): number => roll().readUInt32BE() / 2 ** 32;
	return {
		fraction,
		uuid: () => uuidFrom(roll()),
		bytes: (count) => new Uint8Array(Buffer.concat([roll(), roll()]).subarray(0, count)),
		chance: (probability) => fraction() < probability,
		pick: (items) => items[Math.floor(fraction() * items.length)],
	};
}
