import { randomUUID } from 'node:crypto';

import { changeKindField } from '@journal/core';
import { z } from 'zod';

import { openChannel } from '../db/postgres-channel';
import type { Log } from '../log';

import type { LiveHub } from './hub';

const BATCH_MS = 10;
// A notification holds under 8,000 bytes, and the largest signal takes about 200.
const SIGNALS_PER_BATCH = 30;

const signalSchema = z.discriminatedUnion('type', [
	z.object({ type: z.literal('change'), userId: z.string(), kinds: z.array(changeKindField) }),
	z.object({ type: z.literal('sign-out'), userId: z.string(), tokenHash: z.string().optional() }),
	z.object({ type: z.literal('gap') }),
]);
const batchSchema = z.object({ from: z.string(), signals: z.array(signalSchema) });

type Signal = z.infer<typeof signalSchema>;

/**
 * Shares a hub's signals among the processes on one PostgreSQL. They leave after the commit, in
 * batches and on a connection of their own: a NOTIFY inside each write would make all commits
 * queue for one lock.
 */
export async function relayThroughPostgres(hub: LiveHub, url: string, log: Log): Promise<LiveHub> {
	const self = randomUUID();
	const waiting: Signal[] = [];
	let timer: NodeJS.Timeout | undefined;
	let hasDropped = false;

	function apply(signal: Signal): void {
		if (signal.type === 'change') hub.publish([signal.userId], signal.kinds);
		else if (signal.type === 'sign-out') hub.signOut(signal.userId, signal.tokenHash);
		else hub.interrupt();
	}

	const channel = await openChannel(url, 'journal_live', log, {
		onMessage(payload) {
			const isOwn = payload.includes(self);
			if (!isOwn) batchSchema.parse(JSON.parse(payload)).signals.forEach(apply);
		},
		onReconnect() {
			hub.interrupt();
			if (hasDropped) relay({ type: 'gap' });
			hasDropped = false;
		},
	});

	async function flush(): Promise<void> {
		while (waiting.length > 0) {
			const signals = waiting.splice(0, SIGNALS_PER_BATCH);
			if (!(await channel.send(JSON.stringify({ from: self, signals })))) hasDropped = true;
		}
		timer = undefined;
	}

	function relay(signal: Signal): void {
		waiting.push(signal);
		timer ??= setTimeout(flush, BATCH_MS);
	}

	return {
		...hub,
		publish(userIds, kinds) {
			hub.publish(userIds, kinds);
			for (const userId of userIds) relay({ type: 'change', userId, kinds: [...kinds] });
		},
		signOut(userId, tokenHash) {
			hub.signOut(userId, tokenHash);
			relay({ type: 'sign-out', userId, tokenHash });
		},
		async close() {
			clearTimeout(timer);
			await flush();
			await channel.close();
		},
	};
}
