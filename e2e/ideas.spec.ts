import { expect, expectAccessible, shots, test } from './support';
import { addEvent, DATES, inDays, verdict } from './support/dates';
import { button } from './support/journal';

test('from an empty Dates tab: spin first, and whoever organises draws an idea for the plan', async ({
	couple: { a, b },
}) => {
	await b.open(DATES);
	await button(b.page, 'Ideas').click();
	await b.context.setOffline(true);
	await b.page.getByRole('tab', { name: 'Ours' }).click();
	await shots(b.page, 'ideas-empty');
	await button(b.page, 'Add an idea').first().click();
	await b.page.getByRole('textbox', { name: 'Some day, let’s…' }).fill('Fly the red kite');
	await b.page.getByRole('group', { name: 'Where' }).getByRole('button', { name: 'Out' }).click();
	await shots(b.page, 'ideas-form');
	await button(b.page, 'Save').click();
	await expect(button(b.page, /Fly the red kite/)).toContainText('Pending');
	await b.context.setOffline(false);
	await expect(button(b.page, /Fly the red kite/)).not.toContainText('Pending');
	await button(b.page, 'Back').click();

	await a.open(DATES);
	await button(a.page, 'Roulette').click();
	await button(a.page, 'Next week').click();
	await shots(a.page, 'spin-first');
	await button(a.page, 'Spin').click();
	await expect(verdict(a.page)).toBeVisible({ timeout: 30_000 });
	await button(b.page, /^Alex spun the wheel/).click();
	await button(b.page, 'Skip').click();
	await expect(verdict(b.page)).toBeVisible();

	const [plan] = (await a.api.call('getAgenda')).events;
	const [{ page }, other] = plan.organiserId === a.id ? [a, b] : [b, a];
	await expect(button(other.page, 'Find an idea')).toHaveCount(0);
	await button(other.page, 'Done').click();
	await shots(page, 'you-organise');
	await button(page, 'Find an idea').click();
	await expect(button(page, /Fly the red kite/)).toBeVisible();
	await page.getByRole('tab', { name: 'Suggestions' }).click();
	await button(page, 'At home').click();
	await button(page, 'Free').click();
	await expectAccessible(page);
	await shots(page, 'ideas-suggestions');
	await button(page, 'Draw one').click();
	const drawn = page.getByTestId('idea-title');
	const first = await drawn.textContent();
	await button(page, 'Draw again').click();
	await expect(drawn).not.toHaveText(first);
	await expect(page.getByRole('dialog')).toContainText('At home · Free');
	const title = await drawn.textContent();
	await button(page, 'Add to ours').click();
	await shots(page, 'ideas-drawn');
	await button(page, 'Make it the plan').click();
	await expect(page.getByRole('heading', { name: title })).toBeVisible();
	await shots(page, 'ideas-plan');
	await expect(other.page.getByTestId('next-up')).toContainText(title);

	await addEvent(other.api, { title: 'Fly the red kite', date: inDays(-9) });
	await other.open('/ideas');
	await expect(button(other.page, /Planned for/)).toContainText(title);
	await expect(button(other.page, /Fly the red kite/)).toContainText(/Done \d/);
	await shots(other.page, 'ideas-ours');
});

test('an idea that is kept as a surprise leaves the plan as it was', async ({
	couple: { a, b },
}) => {
	const { page } = a;
	const plan = await addEvent(a.api, { title: 'Time together', organiserId: a.id });
	await a.open(`/event/${plan.id}`);
	await shots(page, 'blank-plan');
	await button(page, 'Find an idea').click();
	await button(page, 'Draw one').click();
	const title = await page.getByTestId('idea-title').textContent();
	await button(page, 'Make it a surprise').click();
	await expect.poll(() => page.getByRole('textbox').inputValue()).toContain(title);
	expect(await b.api.call('getEvent', { params: plan })).toEqual(plan);
	await button(page, 'Back').click();
	await expect(page.getByRole('heading', { name: 'Time together' })).toBeVisible();
});
