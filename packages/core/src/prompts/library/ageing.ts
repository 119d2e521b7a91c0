/** Ids are stored with questions: never renumber or reuse one. */
export const AGEING_PROMPTS: Readonly<Record<string, string>> = {
	'unasked-501': 'What frightens you most about growing old, and what do you look forward to?',
	'unasked-502': 'Which change in your body has taken the most getting used to?',
	'unasked-503':
		'When you are ill, do you want fussing over or leaving alone? Would that hold for a long illness?',
	'unasked-504': 'What kind of help would you find hardest to accept from your partner?',
	'unasked-505': 'If your memory began to go, what would you want to be reminded of every day?',
	'unasked-506': 'Who has grown old in a way that you would like to copy?',
	'unasked-507': 'What would a good ordinary Tuesday be at eighty?',
	'unasked-508': 'Which possibility have you had to admit has passed, and have you mourned it?',
	'unasked-509':
		'If you could not speak for yourself in a hospital, what should your partner know?',
	'unasked-510': 'What would you want played, read or served at your funeral?',
	'unasked-511': 'If you went first, what would you wish for your partner’s next five years?',
	'unasked-512':
		'Which practical thing would you be lost with if your partner were not there to do it?',
	'unasked-513': 'When should someone tell you to give up the car keys, or the ladder, and how?',
	'unasked-514': 'Who will you be once you no longer have a job to name?',
	'unasked-515': 'Is there a symptom or a check-up that you have been putting off?',
	'unasked-516': 'How would you feel about a care home, for yourself or for your partner?',
	'unasked-517': 'What have you stopped minding as the years go by?',
	'unasked-518': 'Which sign of age in your partner are you fond of, or expect to be?',
	'unasked-519': 'What would you regret not having said if time turned out to be short?',
	'unasked-520':
		'Given a grave diagnosis, would you want every detail, or only what you asked for?',
	'unasked-521':
		'Which of your traits will get stronger with age, and should your partner be warned?',
	'unasked-522': 'What did the first death that you were close to teach you?',
	'unasked-523': 'What should become of your letters, photos and this journal after you?',
	'unasked-524':
		'If caring for you became too much, what permission would you give your partner now?',
};
