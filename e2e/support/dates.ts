import { randomUUID } from 'node:crypto';

import { sameDateIn, shiftDay, yearOf, type CoupleEvent, type EventBody } from '@journal/core';
import type { Person } from '@journal/server/test/test-server';
import type { Locator, Page } from '@playwright/test';

import { utcToday } from './journal';

export const DATES = '/together?tab=dates';

export function inDays(days: number): string {
	return shiftDay(utcToday(), days);
}

export function yearsAgo(years: number): string {
	return sameDateIn(yearOf(utcToday()) - years, utcToday());
}

export function addEvent(who: Person, body: Partial<EventBody>): Promise<CoupleEvent> {
	return who.call('putEvent', {
		params: { id: randomUUID() },
		body: { kind: 'date_plan', title: 'Sample plan', date: inDays(5), ...body },
	});
}

export function verdict(page: Page): Locator {
	return page.getByRole('alert').filter({ hasText: /organises?!/ });
}
