import { afterAll, expect, vi } from 'vitest';

/** Stops any `fetch` of this test file that would leave the machine, and fails the file for it. */
export function fetchLoopbackOnly(): void {
	const realFetch = fetch;
	const strayed: string[] = [];
	vi.stubGlobal('fetch', (input: string, init?: RequestInit) => {
		if (new URL(input).hostname === '127.0.0.1') return realFetch(input, init);
		strayed.push(input);
		return Promise.reject(new Error('Tests reach only their own mocks.'));
	});
	afterAll(() => expect(strayed).toEqual([]));
}
