/** Ids are stored with questions: never renumber or reuse one. */
export const FAMILY_PROMPTS: Readonly<Record<string, string>> = {
	'unasked-401': 'Who counts as family to you, whether or not you are related?',
	'unasked-402':
		'Do you picture children in your life, as your own, as other people’s or not at all? How sure are you?',
	'unasked-403': 'Which habit of the people who raised you do you catch in yourself with a jolt?',
	'unasked-404': 'What would you like to end with your generation?',
	'unasked-405': 'Who do you turn into around your relatives, and how can your partner help?',
	'unasked-406': 'Which family occasion do you attend out of duty alone?',
	'unasked-407': 'When a relative oversteps with your partner, what do you think your job is?',
	'unasked-408':
		'What do you wish your partner understood about the person in your family who is hardest to love?',
	'unasked-409': 'How close is too close for your relatives to live?',
	'unasked-410': 'What role were you handed as a child, and are you still playing it?',
	'unasked-411': 'Which expectation of your family’s have you quietly decided to disappoint?',
	'unasked-412':
		'If one of you changed your mind about having children or not, how would you want to be told?',
	'unasked-413': 'What would you like to be to the young people in your life?',
	'unasked-414': 'Where do you feel like a guest among your partner’s people, and where at home?',
	'unasked-415': 'What was never spoken about in your family, though everyone knew?',
	'unasked-416': 'How should the big holidays be divided, if guilt did not get a vote?',
	'unasked-417':
		'If someone who raised you needed daily care, what could you give, and what could you not?',
	'unasked-418':
		'Which question from relatives about your relationship would you love never to hear again?',
	'unasked-419': 'What did you need at twelve that nobody noticed?',
	'unasked-420': 'Whose approval are you still, against your better judgement, waiting for?',
	'unasked-421': 'Which faith, language or custom would you be sad to see stop with you?',
	'unasked-422':
		'Is there someone you have lost touch with on purpose? What does it cost, and what does it spare you?',
	'unasked-423':
		'If a friend’s child suddenly needed a home, what would your honest first thought be?',
	'unasked-424': 'What makes the two of you a family, if that is a word you would use?',
};
