import { expect, test } from 'vitest';

import { answer, ask, draft, finish, startMemory, type Item } from '../../test/reveal-steps';
import { useServer } from '../../test/use-server';

const server = await useServer();
const PAIRS = 200;
const SLOW = 120_000;

const times = <Result>(count: number, task: (index: number) => Promise<Result>) =>
	Promise.all(Array.from({ length: count }, (_, index) => task(index)));

const noticesAbout = ({ params }: Item) =>
	server.ctx.notifier.recorded
		.filter(({ notice }) => notice.subjectId === params.id)
		.map(({ notice }) => notice.kind)
		.sort();

const couples = await times(10, () => server.pair());
const coupleFor = (index: number) => couples[index % couples.length];

test(
	'200 pairs of simultaneous finishes each reveal exactly once',
	async () => {
		const items = await times(PAIRS, async (index) => {
			const { a, b } = coupleFor(index);
			const item = await startMemory(a);
			await Promise.all([draft(a, item, 'One'), draft(b, item, 'Two')]);
			return item;
		});
		await times(PAIRS, async (index) => {
			const [{ a, b }, item] = [coupleFor(index), items[index]];
			const outcomes = await Promise.all([finish(a, item), finish(b, item)]);
			expect(outcomes).toEqual(['200', '200']);
			expect((await a.call('getMemory', item)).state).toBe('revealed');
			expect(noticesAbout(item)).toEqual(['revealed', 'your_turn']);
		});
	},
	SLOW,
);

test(
	'an edit racing the reveal never changes a text that the partner has read',
	async () => {
		const outcomes = await times(PAIRS, async (index) => {
			const { a, b } = coupleFor(index);
			const item = await ask(a);
			await answer(a, item, 'First');
			const edit = () => answer(a, item, 'Edited');
			const reveal = () => b.call('putAnswer', { ...item, body: { text: 'Mine' } });
			const [edited, read] =
				index % 3 === 0
					? await Promise.all([edit(), reveal()])
					: await Promise.all([reveal(), edit()]).then(
							([one, two]) => [two, one] as const,
						);

			const text = edited === '200' ? 'Edited' : 'First';
			expect(read.answers[a.id].text).toBe(text);
			expect((await b.call('getQuestion', item)).answers[a.id].text).toBe(text);
			return edited;
		});
		expect(new Set(outcomes)).toEqual(new Set(['200', '409 locked']));
	},
	SLOW,
);

test(
	'a withdrawal racing the reveal either hides both answers or fixes both',
	() =>
		times(40, async (index) => {
			const { a, b } = coupleFor(index);
			const item = await ask(a);
			await answer(a, item, 'First');
			const [withdrawn, reply] = await Promise.all([
				a.outcome('withdrawAnswer', item),
				b.call('putAnswer', { ...item, body: { text: 'Mine' } }),
			]);
			const isRevealed = withdrawn !== '200';
			expect(JSON.stringify(reply).includes('First')).toBe(isRevealed);
			expect((await a.send('getQuestion', item)).body.includes('Mine')).toBe(isRevealed);
		}),
	SLOW,
);
