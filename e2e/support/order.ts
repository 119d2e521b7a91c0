import { expect, type Locator } from '@playwright/test';

/** A list reuses its rows, so their order on the screen need not be their order in the document. */
export async function expectInOrder(rows: Locator, texts: readonly (string | RegExp)[]) {
	const fromTheTop = () =>
		rows.evaluateAll((nodes) =>
			nodes
				.map((node) => ({ top: node.getBoundingClientRect().top, text: node.textContent }))
				.sort((a, b) => a.top - b.top)
				.map(({ text }) => text),
		);
	await expect.poll(fromTheTop).toEqual(texts.map((text) => expect.stringMatching(text)));
}
