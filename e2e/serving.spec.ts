import { expect, test } from './support';

test('the root leads to the app, whose code comes compressed and cacheable', async ({
	newPhone,
}) => {
	const { page } = await newPhone();
	const script = page.waitForResponse(/\/entry-\w+\.js$/);
	await page.goto('/');
	await expect(page).toHaveURL(/\/app/);
	await expect(page.locator('#root > *').first()).toBeAttached();
	expect(await (await script).allHeaders()).toMatchObject({
		'content-encoding': 'br',
		'cache-control': expect.stringContaining('immutable'),
	});
});

test('a deep link gets the app, and a missing file does not', async ({ server, request }) => {
	const page = await request.get(`${server.url}/app/day/2027-03-10`);
	expect(await page.text()).toContain('id="root"');
	expect(page.headers()['cache-control']).toBe('no-store');
	expect((await request.get(`${server.url}/app/missing.js`)).status()).toBe(404);
});

test('a sign-in code arrives by mail', async ({ server, newAccount }) => {
	const { email } = await newAccount('Alex');
	expect(server.mailbox.codeFor(email)).toMatch(/^\d{6}$/);
});
