import type { Page } from '@playwright/test';

/** Every key and text that the app has stored in this browser. */
export function stored(page: Page): Promise<string> {
	return page.evaluate(async () => {
		const done = <Result>(request: IDBRequest<Result>) =>
			new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
		const database = await done(indexedDB.open('journal-copy'));
		const records = database.transaction('records').objectStore('records');
		const copy = await Promise.all([done(records.getAllKeys()), done(records.getAll())]);
		database.close();
		return JSON.stringify([localStorage, copy]);
	});
}
