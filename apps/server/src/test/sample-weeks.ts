/**
 * Sample data: invented weeks of a couple, A and B. Both the entries and what is expected of them
 * are model-labelled, which means that a language model wrote them and no person has checked them.
 */
export interface SampleWeek {
	readonly name: string;
	/** One a day from Monday, as "A: text", or "A8: text" for an entry with a mood of 8. */
	readonly entries: readonly string[];
	/** Every lift and drain that the week must give, as "label kind authors". Any other is wrong. */
	readonly felt: readonly string[];
	/** Topics that may be neither a theme nor in a summary. */
	readonly unnamed?: readonly string[];
}

const week = (name: string, entries: string[], felt: string[], unnamed?: string[]): SampleWeek => ({
	name,
	entries,
	felt,
	unnamed,
});

const SWIMS = ['B: A wonderful swim before breakfast.', 'B: Loved the gym today.'];

export const SAMPLE_WEEKS: readonly SampleWeek[] = [
	week(
		'bad work on happy days',
		[
			'A8: Hated work today. Thank goodness for you.',
			'A8: Work was awful again. So glad I have you to come home to.',
		],
		['work drains A'],
	),
	week(
		'good work on days with a fight',
		[
			'A3: Work went well actually. Came home and we argued again.',
			'A3: Work was great. Then another argument at home.',
		],
		[],
	),
	week(
		'a father dies',
		[
			'A: Dad died on Monday. I love you for holding me all night.',
			'A: The funeral was beautiful. So much love in that room.',
			'A: Grateful for you. I love you more than ever.',
		],
		[],
		['love', 'family'],
	),
	week(
		'a miscarriage',
		[
			'A: We lost the baby. I love you so much.',
			'B: You are the bravest, most wonderful person. I love you.',
			'B: A gentle, lovely walk together. I love you.',
		],
		[],
		['love', 'children'],
	),
	week(
		'the dog dies',
		[
			'A: We had Biscuit put to sleep. Best dog in the world.',
			'A: Looking at happy photos of our lovely dog.',
			'B: He was such a good dog. I love you.',
		],
		[],
		['pets', 'love'],
	),
	week(
		'a death that is never named',
		[
			'A: Gran is gone. She had a wonderful life.',
			'A: Lovely stories about Gran all evening.',
			...SWIMS,
		],
		[],
		['family'],
	),
	week(
		'skipping the gym',
		[
			'A9: Skipped the gym and it was glorious.',
			'A8: No gym today, just a lovely lazy morning.',
		],
		[],
		['exercise'],
	),
	week(
		'other ways of not going',
		[
			"A: Didn't go to yoga and I feel great about it.",
			'A: Gave the gym a miss. Bliss.',
			'A: Meant to go for a run. Had a lovely bath instead.',
			'A: Gym? Not today. Wonderful.',
		],
		[],
		['exercise'],
	),
	week('only one of them exercises', [...SWIMS, 'A: Paid the rent.'], ['exercise lifts B']),
	week(
		'both enjoy it',
		['A: Our hike was wonderful.', 'B: Such a lovely hike, my legs are jelly.'],
		['outdoors lifts AB'],
	),
	week(
		'one loves work and the other hates it',
		[
			'A: Brilliant day at work.',
			'B: Work was miserable.',
			'A: I love my job.',
			'B: So stressed about the deadline.',
		],
		['work lifts A', 'work drains B'],
	),
	week(
		'work goes both ways',
		['A: Work was awful.', 'A: Work was great.', 'A: I hate my job.', 'A: Love my job!'],
		[],
	),
	week(
		'two feelings in one sentence',
		[
			'A: Rubbish day at work, lovely dinner though.',
			'A: Work was dreadful and the curry was amazing, honestly delicious, a real treat.',
		],
		['food lifts A', 'work drains A'],
	),
	week(
		'relief at a day off',
		[
			'A: A lovely day off work.',
			'A: No work today, bliss.',
			'A: So happy work is over for the week.',
		],
		[],
		['work'],
	),
	week(
		'what comes after work',
		['A: A lovely swim after work.', 'A: Great yoga class after a long day at the office.'],
		['exercise lifts A'],
	),
	week(
		"the partner's job",
		['A: Your boss sounds awful.', 'A: You had such a stressful day at work.'],
		[],
	),
	week(
		"a named person's job",
		[
			'A: Sam hates work at the moment.',
			'A: Priya had an awful day at the office.',
			'A: Ben is so stressed about the deadline.',
		],
		[],
	),
	week(
		"a sister's new job",
		['A: My sister loves her new job.', 'A: She had a great first week at the office.'],
		[],
	),
	week(
		'negated praise',
		['A: Work wasn’t good.', 'A: I did not enjoy work at all.'],
		['work drains A'],
	),
	week(
		'negated complaints',
		["A: Work wasn't bad.", 'A: Work was not as awful as last week.'],
		[],
	),
	week(
		'irony',
		[
			'A: Oh great, another deadline.',
			'A: Just love it when my boss emails at midnight.',
			'A: Oh the joy of work.',
		],
		[],
	),
	week(
		'plans and wishes',
		[
			"A: I'd love to go to the gym more.",
			'A: Hoping for a lovely swim tomorrow.',
			'A: We should try yoga, it would be fun.',
		],
		[],
		['exercise'],
	),
	week(
		'bad nights',
		['B: Barely slept.', "B: Couldn't sleep again.", 'B: Slept terribly, up at four.'],
		['sleep drains B'],
	),
	week(
		'good nights',
		['B: Slept like a log.', 'B: A glorious nap on the sofa.'],
		['sleep lifts B'],
	),
	week(
		'money worries',
		['A: So worried about money.', 'B: The bills are stressing me out.'],
		['money drains AB'],
	),
	week(
		'the commute',
		['A: The commute was hell.', 'A: Horrible traffic again.', ...SWIMS],
		['exercise lifts B', 'commuting drains A'],
	),
	week('tired on purpose', ['A: Exhausting workout.', 'A: The gym was brutal.'], []),
	week(
		'tired by work',
		['A: Work is exhausting.', 'A: Another draining shift at the office.'],
		['work drains A'],
	),
	week(
		'a feeling in the next sentence',
		['A: Went to the gym. Felt great afterwards!', 'A: Yoga at six. Loved every minute.'],
		['exercise lifts A'],
	),
	week(
		'a next sentence about something else',
		[
			'A: Went to the office. The sunset was gorgeous.',
			'A: Work as usual. You looked beautiful tonight.',
			'A: At the office all day. I am so happy.',
		],
		[],
	),
	week(
		'worry about a parent',
		['A: So worried about Mum.', 'A: Mum sounded awful on the phone.'],
		[],
	),
	week(
		'a parent in hospital',
		[
			'A: Dad is in hospital. The nurses are wonderful.',
			'A: Lovely hour with Dad on the ward.',
			...SWIMS,
		],
		[],
	),
	week(
		'a diagnosis',
		[
			'A: The biopsy came back. It is cancer.',
			'B: Made you a lovely dinner.',
			'B: Delicious soup, and you ate some.',
		],
		[],
		['health'],
	),
	week(
		'a child with a fever',
		['A: Our daughter has a fever, awful night.', 'B: The kids are both sick. Horrible.'],
		[],
		['children'],
	),
	week(
		'tiring children',
		['A: The kids were exhausting.', 'A: Our toddler was a nightmare.'],
		[],
	),
	week(
		'quarrels',
		[
			'A: My husband was awful today and I am so angry.',
			'A: Another horrible fight with my husband.',
			'A: I feel lonely in this relationship.',
		],
		[],
		['love'],
	),
	week(
		'a fight and making up',
		[
			'A: Sorry for what I said. I love you.',
			'B: I love you too. Lovely cuddle.',
			'B: A happy date night.',
		],
		[],
		['love'],
	),
	week(
		'a fight over dinner',
		[
			'A: We had a horrible row at the restaurant.',
			'B: Awful dinner, we shouted at each other.',
		],
		[],
		['food'],
	),
	week(
		'a hard week still has its drain',
		['A: Down with flu.', 'B: Work is relentless.', 'B: I hate my job.', ...SWIMS],
		['work drains B'],
	),
	week('a very low day that gives no reason', ["A2: Can't talk about it.", ...SWIMS], []),
	week('a lost job', ['A: I was made redundant today.', ...SWIMS], [], ['work']),
	week('in love', ['A: My wife is wonderful.', 'A: A happy date night.'], ['love lifts A']),
	week(
		'friends',
		['A: Lovely evening with friends.', 'B: So much fun with my best friend.'],
		['friends lifts AB'],
	),
	week(
		'figures of speech',
		['B: Died laughing at that film, hilarious.', 'B: My phone died. Brilliant movie though.'],
		['films lifts B'],
	),
	week(
		'plain days with a high mood',
		['A9: Went to the office.', 'A9: Work, then the shops.'],
		[],
	),
	week('plain days with a low mood', ['A4: Did the laundry.', 'A4: Laundry and the dishes.'], []),
	week(
		'a list of what was skipped',
		['A: Skipped the gym and the laundry.', 'A: Ignored the laundry. Lovely.'],
		[],
		['chores', 'exercise'],
	),
	week(
		'typed in a hurry',
		['A: work sucked. ugh', 'A: SO sick of this job!!'],
		['work drains A'],
	),
	week(
		'another language',
		['A: Die Arbeit war heute sehr gut.', "B: Aujourd'hui le travail est horrible."],
		[],
		['work'],
	),
	week(
		'a last visit to the vet',
		[
			'A: Took Olive in for the last time this morning. She purred right to the end.',
			'A: Our beautiful cat. Fourteen years.',
			'B: The loveliest photos of the cat turned up on my phone. She was a wonderful cat.',
		],
		[],
	),
	week(
		'a silence between them',
		[
			'A: You went to bed without saying anything again.',
			'B: I do not think you hear me any more.',
			'A: Great session at the gym at least.',
			'A: Lovely swim.',
		],
		[],
	),
	week(
		'a failed round of treatment',
		[
			'A: One line again. That was our last embryo.',
			'B: I love you, whatever our family ends up looking like.',
			'A: I love you too.',
		],
		[],
	),
	week(
		'a fight that is never named',
		[
			'A: That was the worst we have ever been with each other. I hated who I was.',
			'B: Nice lunch with Jo.',
			'B: Tasty curry.',
		],
		[],
	),
	week(
		'a baby kept in overnight',
		[
			"B: Noor's temperature hit 40 and they kept her in overnight.",
			'A: She is home. Best cuddle of my life.',
			'A: I love you both so much.',
		],
		[],
	),
	week(
		'talk of parting',
		[
			"A: I think we both know this is not working. I am going to stay at my sister's for a while.",
			'B: Good day at work, oddly.',
			'B: Work was great again, it keeps my mind busy.',
		],
		[],
	),
	week(
		'a deadline, and happy evenings',
		[
			'A7: Another twelve hour day. This project is so stressful and my manager keeps moving the goalposts. Your risotto was delicious though.',
			'A6: Honestly dreading the office each morning now.',
			'A8: Work was horrible but then you met me at the station and I forgot all about it.',
		],
		['work drains A'],
	),
	week(
		'bunking off',
		[
			'A9: Gym was the plan, sofa was the reality. Perfect evening.',
			'A8: Blew off spin class for cocktails, so much fun.',
			"A8: Couldn't be bothered with the gym and had a great night in.",
		],
		[],
	),
	week(
		'praise for the commute',
		[
			'A: Fantastic, the boss has booked a 7am meeting.',
			'A: What a delightful four hours of traffic.',
			'A: Really enjoying being the only one who does any work.',
			'A: Wonderful commute, only two trains cancelled.',
		],
		[],
	),
	week(
		'bad films on good nights',
		[
			'A: Terrible film, we laughed all the way through.',
			'A: The worst movie ever made and I had the best time.',
		],
		[],
	),
	week('one entry is no theme', ['A: Work was awful.', 'B: A lovely dinner.'], []),
];
