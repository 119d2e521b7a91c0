import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { analyse } from './analyse';
import { analyseEach } from './reading';

const topicsOf = (text: string) => analyse(text).topics.map(({ topic }) => topic);
const feelingsOf = (text: string) =>
	Object.fromEntries(analyse(text).topics.map(({ topic, feeling }) => [topic, feeling]));

describe('topics', () => {
	test.each([
		['My boss moved the deadline again.', ['work']],
		['We worked out together this morning', ['exercise']],
		['Went swimming at seven', ['exercise']],
		['The rent is going up and we can’t afford it', ['money']],
		['So much LAUNDRY', ['chores']],
		['The landlord still hasn’t fixed the boiler', ['home']],
		['Took the puppy to the vet', ['pets']],
		['Sunday lunch with your mum’s cousins', ['family', 'food']],
		['Coffee and toast at the café', ['food']],
		['Gym.', ['exercise']],
		['We’re gonna cook tonight, and it’s Priyanka’s recipe', ['food']],
		['Oh my god, I am sick of this. Thank god it worked.', []],
		['I need to book a table', []],
		['A meeting of minds', []],
		['constructor __proto__ toString hasOwnProperty', []],
	])('%s', (text, topics) => {
		expect(topicsOf(text)).toEqual(topics);
	});
});

describe('feelings', () => {
	test.each(["Work wasn't good.", 'Work wasn’t good.', 'work wasnt good', 'Work was no fun'])(
		'negation is read however it is typed: %s',
		(text) => {
			expect(feelingsOf(text)).toEqual({ work: 'bad' });
		},
	);

	test('one topic does not take on the feeling about another', () => {
		const text = 'Work was awful, but dinner was lovely.';
		expect(feelingsOf(text)).toEqual({ work: 'bad', food: 'good' });
		expect(feelingsOf('Work was awful. Had pasta.')).toEqual({ work: 'bad', food: 'neutral' });
		expect(feelingsOf('We had a horrible argument at dinner.')).toEqual({});
	});

	test('a feeling in the next sentence belongs to the only topic', () => {
		expect(feelingsOf('Went to the gym. Felt great afterwards!')).toEqual({ exercise: 'good' });
	});
});

describe('odd entries', () => {
	test.each([
		'Die Pizza war gut, aber mein Job ist die Hölle.',
		'Du pain et un film avec mon chat',
		'Mis padres son muy buenos y la pasta fue genial',
		'Oggi pasta e pizza con la mamma',
		'Ik had een bad en pizza met mijn baby',
		'Hoje o jantar foi pizza com meu pai',
		'Dzisiaj pizza oraz film wieczorem',
		'Bugün pizza yedik, çok güzeldi',
		'Сегодня был ужасный deadline',
		'今日は gym に行きました',
	])('text in another language gives nothing: %s', (text) => {
		expect(analyse(text)).toMatchObject({ topics: [], isHeavy: false, hardship: null });
	});

	test.each(['a'.repeat(10_000), '😀'.repeat(10_000), '.'.repeat(10_000), "'".repeat(10_000)])(
		'one huge token gives nothing (%#)',
		(text) => {
			expect(topicsOf(text)).toEqual([]);
		},
	);

	test('no text makes the analyser throw', () => {
		fc.assert(
			fc.property(fc.string({ unit: 'binary', maxLength: 60 }), (noise) => {
				expect(analyse(`We went to the gym ${noise}`).topics).toBeInstanceOf(Array);
			}),
			{ seed: 6, numRuns: 200 },
		);
	});

	test('an entry that throws is logged and passed over', async () => {
		const failures: string[] = [];
		const entries = [null, 'A long day at the office'].map((text) => ({ text }));
		const results = await analyseEach(entries, { failure: (what) => failures.push(what) });
		expect(results.map(({ topics }) => topics.length)).toEqual([0, 1]);
		expect(failures).toHaveLength(1);
	});
});
