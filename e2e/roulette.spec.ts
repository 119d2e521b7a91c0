import { DAY_MS } from '@journal/core';
import type { Page } from '@playwright/test';

import { expect, expectAccessible, shots, test } from './support';
import { addEvent, DATES, inDays, verdict } from './support/dates';
import { button } from './support/journal';

const SPIN_TIME = { timeout: 30_000 };

/** The name on the slice that the pointer rests on, read from the drawing itself. */
function nameUnderPointer(page: Page): Promise<string | null | undefined> {
	return page.getByTestId('wheel').evaluate((wheel) => {
		const { left, top, width } = wheel.getBoundingClientRect();
		const point = new DOMPoint(left + width / 2, top + width * 0.15);
		const slices = [...wheel.querySelectorAll<SVGPathElement>('g > path')];
		const under = slices.find((slice) =>
			slice.isPointInFill(point.matrixTransform(slice.getScreenCTM()?.inverse())),
		);
		return under?.parentElement?.textContent;
	});
}

/** Each event carries its own time, so that a busy machine cannot make a slow drag of it. */
async function flick(page: Page): Promise<void> {
	const { x, y, width } = await page.getByTestId('wheel').boundingBox();
	const devtools = await page.context().newCDPSession(page);
	const start = Date.now() / 1000;
	const types = ['mousePressed', ...Array(8).fill('mouseMoved'), 'mouseReleased'];
	for (const [step, type] of types.entries()) {
		await devtools.send('Input.dispatchMouseEvent', {
			type,
			x: x + width / 2 + 70 - step * 16,
			y: y + 60,
			button: 'left',
			buttons: type === 'mouseReleased' ? 0 : 1,
			clickCount: 1,
			timestamp: start + step * 0.01,
		});
	}
}

test('acceptance 11: a spin names an organiser, stores it, and the partner sees the same spin', async ({
	couple: { a, b },
	server,
}) => {
	// The server's draw cannot be steered, so earlier plans are spun until A organised last.
	for (let lastId: string | null = null; lastId !== a.id;) {
		const params = await addEvent(a.api, { title: 'Earlier plan' });
		lastId = (await a.api.call('spinEvent', { params })).organiserId;
		await b.api.call('markSpinSeen', { params });
	}
	const plan = await addEvent(b.api, { title: 'Picnic by the river' });

	await a.open(DATES);
	await button(a.page, /^Roulette/).click();
	await expect(a.page.getByText('30% Alex')).toBeVisible();
	await expect(a.page.getByText('70% Sam')).toBeVisible();
	await expect(a.page.getByTestId('wheel').getByText('Sam')).toHaveCount(7);
	await expectAccessible(a.page);
	await shots(a.page, 'roulette');
	await a.page.getByTestId('wheel').tap();
	await expect(verdict(a.page)).toBeVisible(SPIN_TIME);

	const { organiserId } = await b.api.call('getEvent', { params: plan });
	const isAlex = organiserId === a.id;
	await expect(verdict(a.page)).toHaveText(isAlex ? 'You organise!' : 'Sam organises!');
	expect(await nameUnderPointer(a.page)).toBe(isAlex ? 'Alex' : 'Sam');
	expect((await a.api.call('getMe')).circle?.roulette.lastOrganiserId).toBe(organiserId);
	await expect(button(a.page, /Picnic by the river.*turn/)).toBeVisible();
	await shots(a.page, 'roulette-result');
	await server.jobs.drain();
	expect(
		server.ctx.notifier.recorded.filter(({ notice }) => notice.subjectId === plan.id),
	).toMatchObject([{ userId: b.id, notice: { kind: 'roulette' } }]);

	await b.page.getByRole('tab', { name: 'Together, 1 waiting' }).click();
	await b.page.getByRole('tab', { name: /^Dates/ }).click();
	await shots(b.page, 'dates-unseen');
	await button(b.page, /^Alex spun the wheel/).click();
	await expect(verdict(b.page)).toHaveText(
		isAlex ? 'Alex organises!' : 'You organise!',
		SPIN_TIME,
	);
	expect(await nameUnderPointer(b.page)).toBe(isAlex ? 'Alex' : 'Sam');
	await button(b.page, 'Done').click();
	await expect(b.page.getByRole('tab', { name: 'Together', exact: true })).toBeVisible();
});

test('a flick spins with no plan; offline it needs a connection', async ({ couple: { a, b } }) => {
	const { page } = a;
	await a.open('/roulette');
	await expect(page.getByText('50% Sam')).toBeVisible();
	await shots(page, 'roulette-empty');
	await a.context.setOffline(true);
	await button(page, 'Spin').click();
	await expect(page.getByRole('alert')).toHaveText('Needs a connection');
	await shots(page, 'roulette-offline');

	await a.context.setOffline(false);
	await flick(page);
	await expect(verdict(page)).toBeVisible(SPIN_TIME);
	const { events } = await b.api.call('getAgenda');
	expect(await nameUnderPointer(page)).toBe(events[0]?.organiserId === a.id ? 'Alex' : 'Sam');
});

test('with reduced motion the wheel shows its answer without turning', async ({
	server,
	newAccount,
	onPhone,
}) => {
	const { a, b } = await server.pair(await newAccount('Alex'), await newAccount('Sam'));
	const { page, open } = await onPhone(a, { reducedMotion: 'reduce' });
	const plan = await addEvent(b, {});
	await open(`/event/${plan.id}`);
	await button(page, 'Let the wheel decide').click();
	await expect(button(page, 'Spin')).toBeEnabled();
	const positions = await page.getByTestId('wheel').evaluateHandle((wheel) => {
		const seen = new Set<string | null>();
		const face = wheel.children[0] as Element;
		new MutationObserver(() => seen.add(face.getAttribute('style'))).observe(face, {
			attributes: true,
		});
		return seen;
	});
	await button(page, 'Spin').click();
	await expect(verdict(page)).toBeVisible();
	const { organiserId } = await b.call('getEvent', { params: plan });
	await expect.poll(() => nameUnderPointer(page)).toBe(organiserId === a.id ? 'Alex' : 'Sam');
	expect(await positions.evaluate((seen) => seen.size)).toBeLessThan(3);
});

test('a choice by hand is replaced only after asking, and a deleted plan leaves a way on', async ({
	couple: { a, b },
}) => {
	const { page } = a;
	const [dropped, plan] = [await addEvent(b.api, {}), await addEvent(b.api, { title: 'Picnic' })];
	await a.open(`/roulette?event=${dropped.id}`);
	await expect(button(page, 'Spin')).toBeEnabled();
	await b.api.call('deleteEvent', { params: dropped });
	await expect(page.getByText('That plan isn’t here any more.')).toBeVisible();
	await expect(button(page, 'This weekend')).toHaveAttribute('aria-pressed', 'true');
	await expect(button(page, 'Spin')).toBeEnabled();

	await button(page, 'Picnic').click();
	const body = { ...plan, organiserId: b.id, baseVersion: plan.version };
	await b.api.call('putEvent', { params: plan, body });
	await expect(page.getByText('Sam organises this one, chosen by hand.')).toBeVisible();
	await shots(page, 'roulette-by-hand');
	await button(page, 'Spin').click();
	await expect(page.getByText('Spin anyway?')).toBeVisible();
	expect((await b.api.call('listSpins')).items).toEqual([]);
	await button(page, 'Spin anyway').click();
	await expect(verdict(page)).toBeVisible(SPIN_TIME);
});

test('nothing gives a spin away until it is watched or skipped', async ({ couple: { a, b } }) => {
	const { page } = a;
	const plan = await addEvent(b.api, { title: 'Picnic' });
	await b.api.call('spinEvent', { params: plan });
	const hints = page.getByText(/organises?\b|wheel chose|Chosen by|70%|(Your|’s) turn/);
	for (const path of ['/', DATES, `/day/${plan.date}`, '/roulette', `/event/${plan.id}`]) {
		await a.open(path);
		await expect(page.getByText('Picnic').first()).toBeVisible();
		await expect(hints).toHaveCount(0);
	}
	await button(page, 'Edit').click();
	await expect(page.getByRole('group', { name: 'Organiser' })).toHaveText(/Watch it to see who/);
	await expect(page.getByRole('group', { name: 'Organiser' }).getByRole('button')).toHaveCount(0);

	await a.open('/roulette');
	await shots(page, 'roulette-watch-first');
	await button(page, 'Skip').click();
	await expect(page.getByText(/^70%/)).toBeVisible();
	await a.open(`/event/${plan.id}`);
	await expect(page.getByText('Chosen by the wheel')).toBeVisible();
});

test('a yearly plan is offered to the wheel again once its day has passed', async ({
	couple: { a, b },
	server,
}) => {
	const plan = await addEvent(a.api, { date: inDays(-3), recursYearly: true });
	server.advance(-5 * DAY_MS);
	await a.api.call('spinEvent', { params: plan });
	server.advance(5 * DAY_MS);
	await a.open(`/event/${plan.id}`);
	await button(a.page, 'Let the wheel decide').click();
	await button(a.page, 'Spin').click();
	await expect(verdict(a.page)).toBeVisible(SPIN_TIME);
	expect((await b.api.call('listSpins')).items).toHaveLength(2);
	await a.open(`/event/${plan.id}?on=${plan.date}`);
	await expect(a.page.getByText(/^The wheel chose/)).toBeVisible();
});

test('a draft takes the day that was asked for', async ({ couple: { a } }) => {
	const { page } = a;
	await a.open(DATES);
	await button(page, 'New date').click();
	await page.getByRole('textbox', { name: 'Title' }).fill('Half a thought');
	await button(page, 'Close').click();
	await button(page, 'Calendar').click();
	const day = inDays(0).endsWith('-23') ? 22 : 23;
	await page.getByRole('dialog').getByText(String(day), { exact: true }).click();
	await button(page, /^Add a date on/).click();
	await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Half a thought');
	await expect(button(page, new RegExp(`^Date: \\w+ ${day} `))).toBeVisible();
});
