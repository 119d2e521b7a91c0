import { randomUUID } from 'node:crypto';

import type { Person } from '@journal/server/test/test-server';
import {
	test as base,
	expect,
	type BrowserContext,
	type BrowserContextOptions,
	type Page,
} from '@playwright/test';

import { startAppServer, type AppServer } from './app-server';
import { signInThroughWelcome } from './sign-in';

export interface Phone {
	readonly context: BrowserContext;
	readonly page: Page;
	/** Loads one of the app's routes, such as "/together?tab=dates". */
	open(route?: string): Promise<void>;
	/** Signs in through the screens, with the code from the mail. Returns the address. */
	signIn(email?: string): Promise<string>;
}

/** Someone signed in on a phone of their own. */
export interface User extends Phone {
	readonly id: string;
	readonly name: string;
	readonly email: string;
	/** The same account through the API, for set-up and for checking what was stored. */
	readonly api: Person;
}

export interface Couple {
	/** Alex, who made the circle. */
	readonly a: User;
	/** Sam, who joined it. */
	readonly b: User;
	readonly circleId: string;
}

interface Fixtures {
	/** Settings for the server: `test.use({ serverEnv: { BILLING: 'stores' } })`. */
	serverEnv: Record<string, string>;
	server: AppServer;
	/** Uncaught errors of every page. Any that are left at the end fail the test. */
	pageErrors: Error[];
	newPhone(options?: BrowserContextOptions): Promise<Phone>;
	/** An account with a name, and no phone yet. */
	newAccount(name: string): Promise<Person>;
	/** Signs an account in on a new phone. */
	onPhone(account: Person, options?: BrowserContextOptions): Promise<User>;
	couple: Couple;
}

export const test = base.extend<Fixtures>({
	serverEnv: [{}, { option: true }],

	async server({ serverEnv }, use) {
		const server = await startAppServer(serverEnv);
		await use(server);
		await server.close();
	},

	// eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
	async pageErrors({}, use) {
		const errors: Error[] = [];
		await use(errors);
		expect(errors.map((error) => error.stack ?? error.message)).toEqual([]);
	},

	async newPhone({ browser, server, pageErrors }, use) {
		const contexts: BrowserContext[] = [];
		await use(async (options) => {
			const context = await browser.newContext({ baseURL: server.url, ...options });
			contexts.push(context);
			context.on('weberror', (failure) => pageErrors.push(failure.error()));
			const page = await context.newPage();
			const open: Phone['open'] = async (route = '/') =>
				void (await page.goto(`/app${route}`));
			return {
				context,
				page,
				open,
				async signIn(email = `${randomUUID().slice(0, 8)}@example.test`) {
					await open('/welcome');
					await signInThroughWelcome(page, email, server.mailbox.codeFor);
					return email;
				},
			};
		});
		await Promise.all(contexts.map((context) => context.close()));
	},

	async newAccount({ server }, use) {
		await use(async (displayName) => {
			const account = await server.signIn(`${randomUUID().slice(0, 8)}@example.test`);
			await account.call('updateMe', { body: { displayName } });
			return account;
		});
	},

	async onPhone({ newPhone }, use) {
		await use(async (api, options) => {
			const phone = await newPhone(options);
			await phone.signIn(api.email);
			const { user } = await api.call('getMe');
			return { ...phone, api, id: api.id, email: api.email, name: user.displayName };
		});
	},

	async couple({ server, newAccount, onPhone }, use) {
		const pair = await server.pair(await newAccount('Alex'), await newAccount('Sam'));
		const [a, b] = await Promise.all([onPhone(pair.a), onPhone(pair.b)]);
		await use({ a, b, circleId: pair.circleId });
	},
});
