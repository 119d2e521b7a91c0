/** Ids are stored with questions: never renumber or reuse one. */
export const MONEY_PROMPTS: Readonly<Record<string, string>> = {
	'unasked-201':
		'What did money sound like in the house where you grew up: an argument, a whisper or a joke?',
	'unasked-202': 'How much would have to be in the bank for your shoulders to come down?',
	'unasked-203':
		'Which purchase have you been tempted to round down when telling your partner the price?',
	'unasked-204':
		'If one of you earned three times what the other did, what would a fair way of splitting things be?',
	'unasked-205': 'What does being in debt do to you, apart from the arithmetic?',
	'unasked-206':
		'Which of your partner’s spending habits baffles you, and which do you secretly admire?',
	'unasked-207': 'What would you refuse to economise on, even in a very lean year?',
	'unasked-208': 'Above what price would you like to be consulted first?',
	'unasked-209': 'When did you last feel ashamed about money, and who did you tell?',
	'unasked-210': 'What should stay yours alone, however much else you pool?',
	'unasked-211':
		'A relative asks for a loan that you doubt will come back. What do you hope you two would do?',
	'unasked-212': 'How would it feel to be supported by your partner for a whole year?',
	'unasked-213': 'Which unpaid work in your life together would be expensive to hire in?',
	'unasked-214':
		'What is the worst financial decision you have made, and have you forgiven yourself for it?',
	'unasked-215': 'When a bill arrives, do you open it at once or let it ripen? Why?',
	'unasked-216': 'How big a pay cut would you take to like your weekdays more?',
	'unasked-217': 'Is there a number about your finances that you avoid looking at?',
	'unasked-218': 'What does a generous person do that you would like to be able to afford?',
	'unasked-219': 'When has a gift left you feeling that you owed something?',
	'unasked-220': 'If your income stopped tomorrow, what would go first, second and last?',
	'unasked-221': 'Whose standard of living do you measure yours against without meaning to?',
	'unasked-222': 'What do you buy when you are unhappy, and does it help?',
	'unasked-223':
		'Would you rather spend on the people you are now, or save for the people you will be?',
	'unasked-224': 'What would make talking about money together less of an ordeal?',
};
