import { ROUTES, type BatchedReply, type Entry } from '@journal/core';
import { z } from 'zod';

import { opened } from '../device/sealed';
import type { TestDevice } from '../device/test-device';

import { linesIn, type World } from './activity';

const FAULTS = ['lost request', 'lost reply', '5xx before', '5xx after', 'late request'] as const;
const FAILURE = { status: 500, body: { error: { code: 'internal', message: 'Sample failure' } } };

export interface FaultyNetwork {
	readonly carry: TestDevice['network'];
	/** Lets a request arrive that its device has given up on. False if there is none. */
	deliverOneLate(): Promise<boolean>;
	/** Ends the requests that are still on their way, as a restart of the server does. */
	dropLate(): void;
	/** Every line that was in a shared entry on the server, if only for a moment. */
	readonly everShared: ReadonlySet<string>;
}

const bodySchema = z.object({
	writeId: z.string().default(''),
	visibility: z.string().optional(),
	ciphertext: z.string().optional(),
});

export function createFaultyNetwork(world: World, isStormy: () => boolean): FaultyNetwork {
	const { dice } = world;
	const late: (() => Promise<unknown>)[] = [];
	const everShared = new Set<string>();

	function notePut(body: unknown, reply: BatchedReply | undefined): void {
		if (reply?.status !== 200) return;
		const { writeId, visibility, ciphertext } = bodySchema.parse(body);
		const words = ciphertext ? opened(reply.body as Entry).text : body;
		for (const each of [writeId, ...linesIn(words)]) world.accepted.add(each);
		if (visibility === 'shared') linesIn(body).forEach((line) => everShared.add(line));
	}

	return {
		async carry({ method, url, body }, deliver) {
			const isBatch = url.endsWith(ROUTES.batchWrites.path);
			if (isBatch) world.count('batch');
			async function arrive(): ReturnType<typeof deliver> {
				const reply = await deliver();
				if (method === 'PUT') notePut(body, reply);
				if (!isBatch || reply.status !== 200) return reply;
				const { replies } = ROUTES.batchWrites.result.parse(reply.body);
				const { writes } = ROUTES.batchWrites.body.parse(body);
				writes.forEach((write, at) => notePut(write.body, replies[at]));
				return reply;
			}
			const isWrite =
				isBatch || method === 'PUT' || method === 'DELETE' || url.endsWith('/private');
			const fault =
				isStormy() &&
				dice.chance(isWrite ? 0.5 : 0.2) &&
				dice.pick(isWrite ? FAULTS : FAULTS.slice(0, -1));
			if (!fault) return arrive();
			world.count(fault);
			if (fault === 'late request') late.push(arrive);
			if (fault === 'lost reply' || fault === '5xx after') await arrive();
			if (fault.startsWith('5xx')) return FAILURE;
			throw new Error('Lost');
		},
		async deliverOneLate() {
			const [arrive] = late.splice(Math.floor(dice.fraction() * late.length), 1);
			await arrive?.();
			return arrive !== undefined;
		},
		dropLate: () => void (late.length = 0),
		everShared,
	};
}
