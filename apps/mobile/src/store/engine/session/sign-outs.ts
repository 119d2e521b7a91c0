import { ROUTES } from '@journal/core';
import { z } from 'zod';

import type { Cancel, DeviceServices } from '@/services/device-services';
import { isRefusal, toAppError } from '@/store/engine/app-error';
import { backoffMs } from '@/store/engine/backoff';
import { createCall } from '@/store/engine/call';
import { openRecords, timedName } from '@/store/engine/records';

const signOutSchema = z.object({ server: z.string(), token: z.string() });
type SignOut = z.infer<typeof signOutSchema>;

/** Sign-outs that their server has not heard of. Until it has, it keeps sending notices. */
export interface SignOuts {
	load(): Promise<void>;
	has(token: string): boolean;
	/** If this rejects, the sign-out is still sent, but only by this run of the app. */
	add(signOut: SignOut): Promise<void>;
	/** Calls back when another browser tab signs out. */
	watch(listener: (token: string) => void): Cancel;
	/** Tells the servers now, and keeps trying. */
	send(): void;
}

export function createSignOuts(services: DeviceServices): SignOuts {
	const records = openRecords(services).folder('sign-outs');
	let waiting = new Map<string, SignOut>();
	let failures = 0;
	let cancelRetry: Cancel | undefined;

	async function sendOne([name, { server, token }]: [string, SignOut]): Promise<void> {
		await createCall(
			services,
			server,
			token,
		)(ROUTES.signOut, {}).catch((thrown: unknown) => {
			const error = toAppError(thrown);
			if (error.status !== 401 && !isRefusal(error)) throw error;
		});
		await records.remove([name]);
		waiting.delete(name);
		failures = 0;
	}

	function send(): void {
		Promise.all([...waiting].map(sendOne)).catch(() => {
			cancelRetry?.();
			cancelRetry = services.clock.after(backoffMs(++failures, services.random), send);
		});
	}

	return {
		send,
		async load() {
			waiting = new Map((await records.list(signOutSchema)).found);
		},
		watch: (listener) =>
			records.watch(async (name) => {
				const added = await records.get(name, signOutSchema).catch(() => undefined);
				if (added) listener(added.token);
			}),
		has: (token) => [...waiting.values()].some((signOut) => signOut.token === token),
		add({ server, token }) {
			const name = timedName(services);
			waiting.set(name, { server, token });
			return records.set(name, { server, token });
		},
	};
}
