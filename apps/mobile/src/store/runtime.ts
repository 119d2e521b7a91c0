import { meSchema, ROUTES, type Me } from '@journal/core';
import { z } from 'zod';

import type { DeviceServices } from '@/services/device-services';
import { createTurns } from '@/utils/in-turn';
import type { Invitation } from '@/utils/invitation';
import { log } from '@/utils/log';

import { createAccount, type Account } from './account';
import { recordsOf, type AccountId, type Credentials } from './engine/account-id';
import {
	DEVICE_STORAGE,
	failWith,
	invalid,
	SIGNED_OUT,
	toAppError,
	toOnlineOnlyError,
} from './engine/app-error';
import { createCall } from './engine/call';
import { adoptIfForgotten } from './engine/healing/adopt-account';
import { createEndedSessions } from './engine/session/ended-sessions';
import {
	NO_ACCOUNT,
	sessionChanged,
	type Appearance,
	type SessionState,
} from './engine/session/session-slice';
import { createSettings, NO_SERVER, serverOf } from './engine/session/settings';
import { createSignIn } from './engine/session/sign-in';
import { createSignOuts } from './engine/session/sign-outs';
import { countUnsent } from './engine/session/unsent-count';
import { createStore, type AppStore } from './store';

const SIGNED_IN_AGAIN = invalid('That account is signed in again, in another tab.');

const credentialsSchema = z.object({ server: z.string(), userId: z.string(), token: z.string() });

/** What a screen can do to the session. Each rejects with an AppError. */
export interface SessionActions {
	setServer(typed: string): Promise<void>;
	setAppearance(appearance: Appearance): Promise<void>;
	setInvitation(invitation: Invitation | null): Promise<void>;
	requestCode(email: string): Promise<void>;
	signIn(email: string, code: string): Promise<void>;
	/** Goes back from the code to the address. */
	cancelSignIn(): Promise<void>;
	/** How many drafts and changes of an account are only on this device, in any browser tab. */
	countUnsent(account: AccountId): Promise<number>;
	/** Clears an account whose session has ended from this device, unsent work included. */
	clearEnded(account: AccountId): Promise<void>;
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
	/** Without a network the app is offline at once, until a request gets through. */
	wake(isConnected?: boolean): void;
	/** The app may be about to end. */
	sleep(): Promise<void>;
}

const isSameAccount = (a: AccountId, b: AccountId | undefined): boolean =>
	a.server === b?.server && a.userId === b.userId;

export function createRuntime(services: DeviceServices): Runtime {
	const store = createStore();
	const signOuts = createSignOuts(services);
	const inTurn = createTurns();
	let account: Account | undefined;

	const show = (change: Partial<SessionState>): void =>
		void store.dispatch(sessionChanged(change));
	const settings = createSettings(services, show);
	const signingIn = createSignIn(services, (awaitedCode) => show({ awaitedCode }));
	const ended = createEndedSessions(services, (endedSessions) => show({ endedSessions }));

	function reportStorageFailure(error: unknown): void {
		log.error('storage', 'Could not keep the session', error);
		show({ hasStorageFailed: true });
	}

	async function storedCredentials(): Promise<Credentials | undefined> {
		return credentialsSchema.safeParse(JSON.parse((await services.token.read()) ?? 'null'))
			.data;
	}

	function accountOf(credentials: Credentials): Account {
		const made = createAccount(
			services,
			store,
			credentials,
			({ code }) => void end(made, code),
		);
		return made;
	}

	async function open(credentials: Credentials, me: Me): Promise<void> {
		const opened = accountOf(credentials);
		account = opened;
		await opened.open(me);
		await ended.remove(credentials).catch(reportStorageFailure);
	}

	function close(closing: Account): Promise<void> {
		account = undefined;
		show({ ...NO_ACCOUNT, status: 'signed-out' });
		return closing.close();
	}

	/** Only for a tap on this device. */
	async function erase(erasing: Account): Promise<void> {
		await erasing.erase();
		await ended.remove(erasing.credentials);
	}

	async function closeAndErase(leaving: Account): Promise<void> {
		await close(leaving);
		await erase(leaving).catch(reportStorageFailure);
		// Another browser tab may have signed in since.
		if ((await storedCredentials())?.token === leaving.credentials.token)
			await services.token.clear();
	}

	/** The session ended elsewhere. Unsent work always stays, and so does the copy unless revoked. */
	function end(ending: Account, reason: string): Promise<void> {
		const { server, userId, token } = ending.credentials;
		const email = store.getState().session.me?.user.email ?? '';
		return inTurn(async () => {
			if (account !== ending) return;
			await close(ending);
			const stored = await storedCredentials();
			const isOwnToken = stored?.token === token;
			const session = { server, userId, email, reason, endedAt: services.clock.now() };
			await (isOwnToken ? ended.add(session) : ended.load()).catch(reportStorageFailure);
			// Another browser tab may have signed in to this account since, and be using the copy.
			const isInUse = !isOwnToken && isSameAccount(session, stored);
			if (reason === 'session_revoked' && !isInUse) await ending.clearCopy();
			if (isOwnToken) await services.token.clear();
		}).catch(reportStorageFailure);
	}

	/** The tab that signed out does the erasing. This one stops, and takes back what it stored since. */
	function followSignOut(token: string): void {
		inTurn(async () => {
			const leaving = account;
			if (leaving?.credentials.token === token) await close(leaving).then(leaving.clearCopy);
		}).catch(reportStorageFailure);
	}

	async function clearEnded({ server, userId }: AccountId): Promise<void> {
		if (isSameAccount({ server, userId }, await storedCredentials())) throw SIGNED_IN_AGAIN;
		await erase(accountOf({ server, userId, token: '' }));
	}

	async function restore(): Promise<void> {
		show({ timeZone: services.clock.timeZone() });
		const [credentials] = await Promise.all([
			storedCredentials(),
			settings.load(),
			signOuts.load(),
			signingIn.load(),
			ended.load(),
		]);
		signOuts.watch(followSignOut);
		// The app was ended in the middle of signing out.
		if (credentials && signOuts.has(credentials.token))
			return closeAndErase(accountOf(credentials));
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
		const credentials = await signingIn.verify(server, email, code);
		const me = await createCall(services, server, credentials.token)(ROUTES.getMe, {});
		for (const old of store.getState().session.endedSessions)
			if (await adoptIfForgotten(services, old, server, me)) await ended.remove(old);
		await recordsOf(services, credentials).set('me', me);
		await services.token.write(JSON.stringify(credentials)).catch(failWith(DEVICE_STORAGE));
		await open(credentials, me);
		await signingIn.end();
	}

	async function signOut(): Promise<void> {
		const leaving = account;
		if (!leaving) return;
		await signOuts.add(leaving.credentials).catch(reportStorageFailure);
		await closeAndErase(leaving).finally(signOuts.send);
	}

	async function deleteAccount(): Promise<void> {
		const leaving = current();
		await leaving.call(ROUTES.deleteMe, {}).catch((error: unknown) => {
			throw toOnlineOnlyError(error);
		});
		await closeAndErase(leaving);
	}

	function current(): Account {
		if (!account) throw SIGNED_OUT;
		return account;
	}

	async function countUnsentOf(id: AccountId): Promise<number> {
		const drafts = isSameAccount(id, account?.credentials) ? account?.drafts : undefined;
		await drafts?.flush();
		return countUnsent(recordsOf(services, id), drafts?.keys().length);
	}

	const action = <Result>(task: () => Promise<Result>): Promise<Result> =>
		inTurn(task).catch((error: unknown) => Promise.reject(toAppError(error)));

	return {
		services,
		store,
		session: {
			setServer: (typed) =>
				action(async () => {
					const server = serverOf(typed, services.defaultServer);
					if (account) throw invalid('Sign out before you change the server.');
					await settings.save({ server }).catch(reportStorageFailure);
				}),
			setAppearance: (appearance) =>
				settings.save({ appearance }).catch(reportStorageFailure),
			setInvitation: (invitation) =>
				settings.save({ invitation }).catch(reportStorageFailure),
			requestCode: (email) => action(() => signingIn.requestCode(chosenServer(), email)),
			signIn: (email, code) => action(() => signIn(email, code)),
			cancelSignIn: () => action(signingIn.end),
			countUnsent: (id) => action(() => countUnsentOf(id)),
			clearEnded: (id) => action(() => clearEnded(id)),
			signOut: () => action(signOut),
			deleteAccount: () => action(deleteAccount),
		},
		account: current,
		start: () =>
			inTurn(restore)
				.then(signOuts.send)
				.catch((error: unknown) => {
					account = undefined;
					show({ status: 'signed-out' });
					reportStorageFailure(error);
				}),
		wake(isConnected = true) {
			if (account && !isConnected) show({ isOffline: true });
			show({ timeZone: services.clock.timeZone() });
			account?.wake();
			void inTurn(async () => signOuts.send());
		},
		sleep: async () => account?.drafts.flush(),
	};
}
