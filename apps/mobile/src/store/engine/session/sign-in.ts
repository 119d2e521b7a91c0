import { ROUTES } from '@journal/core';

import type { DeviceServices } from '@/services/device-services';
import type { Credentials } from '@/store/engine/account-id';
import { createCall } from '@/store/engine/call';
import { openRecords } from '@/store/engine/records';
import { log } from '@/utils/log';

import { awaitedCodeSchema, type AwaitedCode } from './session-slice';

const RECORD = 'sign-in';
const CODE_LIFE_MS = 600_000;

/** From an address to a token. The step between outlives the app, which is left to read the mail. */
export interface SignIn {
	load(): Promise<void>;
	requestCode(server: string, email: string): Promise<void>;
	/** A code works once, so the same code gives the same token again until `end`. */
	verify(server: string, email: string, code: string): Promise<Credentials>;
	end(): Promise<void>;
}

export function createSignIn(
	services: DeviceServices,
	onChange: (awaitedCode: AwaitedCode | null) => void,
): SignIn {
	const records = openRecords(services);
	let awaited: AwaitedCode | null = null;
	let verified: { code: string; credentials: Credentials } | undefined;

	async function setAwaited(next: AwaitedCode | null): Promise<void> {
		awaited = next;
		verified = undefined;
		onChange(next);
		// Without the record, only a restart loses the step.
		await (next ? records.set(RECORD, next) : records.remove([RECORD])).catch(
			(error: unknown) => log.error('sign-in', 'Could not store the step', error),
		);
	}

	/** An attempt is a secret between this device and one server. */
	function attemptFor(server: string, email: string): string | undefined {
		return awaited?.server === server && awaited.email === email ? awaited.attempt : undefined;
	}

	return {
		async load() {
			const stored = await records.get(RECORD, awaitedCodeSchema).catch(() => undefined);
			if (!stored) return;
			await setAwaited(services.clock.now() - stored.sentAt < CODE_LIFE_MS ? stored : null);
		},
		async requestCode(server, typed) {
			const { email } = ROUTES.startSignIn.body.parse({ email: typed });
			const body = { email, replaces: attemptFor(server, email) };
			const sent = await createCall(services, server)(ROUTES.startSignIn, { body });
			await setAwaited({ ...sent, server, email, sentAt: services.clock.now() });
		},
		async verify(server, typedEmail, typedCode) {
			const { email, code } = ROUTES.verifySignIn.body.parse({
				email: typedEmail,
				code: typedCode,
			});
			const attempt = attemptFor(server, email);
			if (attempt && verified?.code === code) return verified.credentials;
			const { token, user } = await createCall(services, server)(ROUTES.verifySignIn, {
				body: { email, code, attempt, deviceName: await services.deviceName() },
			});
			verified = { code, credentials: { server, userId: user.id, token } };
			return verified.credentials;
		},
		end: () => setAwaited(null),
	};
}
