/** Ids are stored with questions: never renumber or reuse one. */
export const REPAIR_PROMPTS: Readonly<Record<string, string>> = {
	'unasked-301': 'What does an apology need to contain before you can take it in?',
	'unasked-302': 'After a quarrel, how long do you need before being touched is a comfort again?',
	'unasked-303': 'Which argument do you two keep having in different costumes?',
	'unasked-304': 'What are you usually afraid of when you sound angry?',
	'unasked-305': 'What do you say in the heat of it that you wish came with a translation?',
	'unasked-306': 'How were rows ended in your childhood home, if they ever were?',
	'unasked-307': 'What is your version of a white flag, and does your partner recognise it?',
	'unasked-308': 'Is there an old hurt that you said was fine, and that still twinges?',
	'unasked-309': 'When you walk out of the room, what do you hope will happen next?',
	'unasked-310':
		'Which sentence could your partner say mid-argument that would really slow you down?',
	'unasked-311': 'What was your own share of the last disagreement, however small?',
	'unasked-312': 'What have you been sorry for without ever finding the moment to say so?',
	'unasked-313': 'Which blow should always be off limits between you, however cross you get?',
	'unasked-314': 'How can you tell that you have forgiven someone, rather than just got tired?',
	'unasked-315': 'When has your partner been right, and you never quite conceded it?',
	'unasked-316': 'What time of day should you two never attempt a serious conversation?',
	'unasked-317':
		'Which difference between you may never be settled, and how could you live kindly with it?',
	'unasked-318': 'What does the silence after a fight feel like from your side?',
	'unasked-319': 'When did you two make up particularly well? What did each of you do?',
	'unasked-320': 'Which criticism makes you defensive because it is a little bit true?',
	'unasked-321': 'Who, if anyone, is it all right to tell about your quarrels?',
	'unasked-322': 'What would tell you that it was time to ask someone outside for help?',
	'unasked-323': 'If you could replay one argument, where would you press pause?',
	'unasked-324': 'What small thing rebuilds your trust faster than a grand gesture?',
};
