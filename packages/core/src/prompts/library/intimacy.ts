/** Ids are stored with questions: never renumber or reuse one. */
export const INTIMACY_PROMPTS: Readonly<Record<string, string>> = {
	'unasked-601': 'When do you feel most wanted?',
	'unasked-602': 'What kind of touch do you long for that need not lead anywhere?',
	'unasked-603': 'What helps you get out of your head and into your body?',
	'unasked-604': 'How would you like to be told ‘not tonight’, so that it does not sting?',
	'unasked-605': 'What is something you would like to try in bed, and have been shy to mention?',
	'unasked-606':
		'Which everyday thing does your partner do, unaware, that you find wildly attractive?',
	'unasked-607': 'What were you taught about sex that you have had to unlearn?',
	'unasked-608': 'Which part of your body would you like to feel more at ease about being seen?',
	'unasked-609': 'Does desire tend to arrive by itself for you, or only once things have begun?',
	'unasked-610': 'What switches your desire off that your partner might never guess?',
	'unasked-611': 'How do you make the first move, and how often does it go unnoticed?',
	'unasked-612': 'What do you need in the ten minutes afterwards?',
	'unasked-613':
		'When one of you wants sex more often than the other, what story do you tell yourself about it?',
	'unasked-614': 'Which kiss between you would you like to have again?',
	'unasked-615': 'What does being faithful mean to you, exactly, and where are its edges?',
	'unasked-616': 'Is there anything you go along with that you would rather leave out?',
	'unasked-617': 'How has what gives you pleasure changed since you first met?',
	'unasked-618': 'If sex were off the table for a year, how would you want to stay close?',
	'unasked-619': 'What words do you like to hear in the dark, if any?',
	'unasked-620':
		'How would you show that you wanted to slow down or stop, if saying it felt hard?',
	'unasked-621':
		'Does planning a time for sex feel romantic to you, or like a dental appointment?',
	'unasked-622': 'Which fantasy do you enjoy precisely because it can stay a fantasy?',
	'unasked-623': 'When have you felt most naked with your partner while fully dressed?',
	'unasked-624': 'What would an unhurried evening devoted entirely to your pleasure include?',
};
