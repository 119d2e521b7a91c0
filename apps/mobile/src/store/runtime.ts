import { meSchema, ROUTES, type Me } from '@journal/core';
import { z } from 'zod';

import type { DeviceServices } from '@/services/device-services';
import { createTurns } from '@/utils/in-turn';
import { isExposed, tidyServerAddress } from '@/utils/server-address';

import { createAccount, recordsOf, type Account, type Credentials } from './engine/account';
import {
	DEVICE_STORAGE,
	invalid,
	SIGNED_OUT,
	toAppError,
	toOnlineOnlyError,
} from './engine/app-error';
import { createCall } from './engine/call';
import { openRecords } from './engine/records';
import {
	appearanceSchema,
	NO_ACCOUNT,
	sessionChanged,
	type Appearance,
	type SessionState,
} from './engine/session/session-slice';
import { createSignOuts } from './engine/session/sign-outs';
import { createStore, type AppStore } from './store';

const NO_SERVER = invalid('Enter your server’s address, like journal.example.com.');
const EXPOSED_SERVER = invalid('Use https:// for a server outside your home network.');

const settingsSchema = z
	.object({
		server: z.string(),
		appearance: appearanceSchema,
		expiredEmail: z.string().nullable(),
	})
	.partial();
type Settings = z.infer<typeof settingsSchema>;

const credentialsSchema = z.object({ server: z.string(), userId: z.string(), token: z.string() });

/** What a screen can do to the session. Each rejects with an AppError. */
export interface SessionActions {
	setServer(typed: string): Promise<void>;
	setAppearance(appearance: Appearance): Promise<void>;
	requestCode(email: string): Promise<void>;
	signIn(email: string, code: string): Promise<void>;
	/** Clears the account from this device, unsent work included. Works offline. */
	signOut(): Promise<void>;
	/** Deletes the account on the server, then clears it from this device. */
	deleteAccount(): Promise<void>;
}

export interface Runtime {
	readonly services: DeviceServices;
	readonly store: AppStore;
	readonly session: SessionActions;
	/** Throws an AppError while nobody is signed in. */
	account(): Account;
	start(): Promise<void>;
	wake(): void;
	/** The app may be about to end. */
	sleep(): Promise<void>;
}

export function createRuntime(services: DeviceServices): Runtime {
	const store = createStore();
	const deviceRecords = openRecords(services);
	const signOuts = createSignOuts(services);
	const inTurn = createTurns();
	let settings: Settings = {};
	let account: Account | undefined;
	/** A code works once, so its token is held on to if the steps after it fail. */
	let verified: { attempt: string; credentials: Credentials } | undefined;

	const show = (change: Partial<SessionState>): void =>
		void store.dispatch(sessionChanged(change));
	const reportStorageFailure = (): void => show({ hasStorageFailed: true });

	async function saveSettings(change: Settings): Promise<void> {
		settings = { ...settings, ...change };
		show(change);
		await deviceRecords.set('settings', settings).catch(reportStorageFailure);
	}

	async function storedCredentials(): Promise<Credentials | undefined> {
		return credentialsSchema.safeParse(JSON.parse((await services.token.read()) ?? 'null'))
			.data;
	}

	function accountOf(credentials: Credentials): Account {
		const made = createAccount(services, store, credentials, () => void expire(made));
		return made;
	}

	async function open(credentials: Credentials, me: Me): Promise<void> {
		const opened = accountOf(credentials);
		account = opened;
		await opened.open(me);
	}

	/** An account whose token has ended keeps its unsent work. Any other is erased. */
	async function close(closing: Account, expiredEmail: string | null): Promise<void> {
		account = undefined;
		show({ ...NO_ACCOUNT, status: 'signed-out', expiredEmail });
		await closing.close();
		if (expiredEmail === null) await closing.erase().catch(reportStorageFailure);
		// Another browser tab may have signed in since.
		if ((await storedCredentials())?.token !== closing.credentials.token) return;
		await saveSettings({ expiredEmail });
		await services.token.clear();
	}

	function expire(expired: Account): Promise<void> {
		const email = store.getState().session.me?.user.email ?? '';
		return inTurn(async () => {
			if (account === expired) await close(expired, email);
		}).catch(reportStorageFailure);
	}

	async function restore(): Promise<void> {
		settings = (await deviceRecords.get('settings', settingsSchema).catch(() => ({}))) ?? {};
		const server = tidyServerAddress(services.defaultServer) ?? '';
		show({ server, timeZone: services.clock.timeZone(), ...settings });
		const [credentials] = await Promise.all([storedCredentials(), signOuts.load()]);
		// The app was ended in the middle of signing out.
		if (credentials && signOuts.has(credentials.token))
			return close(accountOf(credentials), null);
		// iOS keeps the keychain when an app is removed. A token without its records is from then.
		const me =
			credentials &&
			(await recordsOf(services, credentials)
				.get('me', meSchema)
				.catch(() => undefined));
		if (credentials && me) await open(credentials, me);
		else show({ status: 'signed-out' });
	}

	function chosenServer(): string {
		const { server } = store.getState().session;
		if (!server) throw NO_SERVER;
		return server;
	}

	async function signIn(email: string, code: string): Promise<void> {
		if (account) return;
		const server = chosenServer();
		const body = ROUTES.verifySignIn.body.parse({ email, code });
		const attempt = JSON.stringify([server, body]);
		if (verified?.attempt !== attempt) {
			const { token, user } = await createCall(services, server)(ROUTES.verifySignIn, {
				body,
			});
			verified = { attempt, credentials: { server, userId: user.id, token } };
		}
		const { credentials } = verified;
		const me = await createCall(services, server, credentials.token)(ROUTES.getMe, {});
		await recordsOf(services, credentials).set('me', me);
		await services.token
			.write(JSON.stringify(credentials))
			.catch(() => Promise.reject(DEVICE_STORAGE));
		verified = undefined;
		await open(credentials, me);
		await saveSettings({ expiredEmail: null });
	}

	async function signOut(): Promise<void> {
		const leaving = account;
		if (!leaving) return;
		await signOuts.add(leaving.credentials).catch(reportStorageFailure);
		await close(leaving, null).finally(signOuts.send);
	}

	async function deleteAccount(): Promise<void> {
		const leaving = current();
		await leaving.call(ROUTES.deleteMe, {}).catch((error: unknown) => {
			throw toOnlineOnlyError(error);
		});
		await close(leaving, null);
	}

	function current(): Account {
		if (!account) throw SIGNED_OUT;
		return account;
	}

	const action = (task: () => Promise<void>): Promise<void> =>
		inTurn(task).catch((error: unknown) => Promise.reject(toAppError(error)));

	return {
		services,
		store,
		session: {
			setServer: (typed) =>
				action(async () => {
					const server = tidyServerAddress(typed.trim() || services.defaultServer);
					if (!server) throw NO_SERVER;
					const isDefault = server === tidyServerAddress(services.defaultServer);
					if (!isDefault && isExposed(server)) throw EXPOSED_SERVER;
					if (account) throw invalid('Sign out before you change the server.');
					await saveSettings({ server });
				}),
			setAppearance: (appearance) => saveSettings({ appearance }),
			requestCode: (email) =>
				action(async () => {
					const body = ROUTES.startSignIn.body.parse({ email });
					await createCall(services, chosenServer())(ROUTES.startSignIn, { body });
				}),
			signIn: (email, code) => action(() => signIn(email, code)),
			signOut: () => action(signOut),
			deleteAccount: () => action(deleteAccount),
		},
		account: current,
		start: () =>
			inTurn(restore)
				.then(signOuts.send)
				.catch(() => {
					account = undefined;
					show({ status: 'signed-out', hasStorageFailed: true });
				}),
		wake() {
			show({ timeZone: services.clock.timeZone() });
			account?.wake();
			void inTurn(async () => signOuts.send());
		},
		sleep: async () => account?.drafts.flush(),
	};
}
