/** Ids are stored with questions: never renumber or reuse one. */
export const GRATITUDE_PROMPTS: Readonly<Record<string, string>> = {
	'gratitude-001':
		'What does your partner do for you so smoothly that they may think you have never noticed?',
	'gratitude-002':
		'Which small detail about you did your partner remember when you least expected it?',
	'gratitude-003': 'What has become less frightening since your partner came along?',
	'gratitude-004': 'Which of your quirks does your partner make room for without any fuss?',
	'gratitude-005':
		'Which object has served you faithfully, and what would your thank-you note to it say?',
	'gratitude-006': 'What did your partner kindly leave unsaid when they could have said it?',
	'gratitude-007': 'Which message from your partner have you gone back to read more than once?',
	'gratitude-008': 'Who makes your week run better without even knowing your name?',
	'gratitude-009': 'What do you now notice in the world because your partner pointed it out?',
	'gratitude-010': 'Which rejection or closed door are you glad of now?',
	'gratitude-011': 'What went right today that you would only have noticed if it had gone wrong?',
	'gratitude-012': 'How does your partner say your name when you like it best?',
	'gratitude-013': 'Which boring quality of your partner’s do you find quietly wonderful?',
	'gratitude-014':
		'What did a past version of you do that you are still enjoying the benefit of?',
	'gratitude-015':
		'Who helped make your partner who they are, and what would you thank them for?',
	'gratitude-016': 'Which mouthful from the past few days deserves a mention?',
	'gratitude-017': 'When has your partner’s stubbornness worked out beautifully for you?',
	'gratitude-018': 'What can you talk about with your partner that used to stay in your head?',
	'gratitude-019': 'Which spot do you settle into with a sigh of relief?',
	'gratitude-020': 'What has your partner taken seriously because it mattered to you?',
	'gratitude-021': 'Which difference between the two of you has turned out to be useful?',
	'gratitude-022': 'What do you no longer have to pretend, now that you are with your partner?',
	'gratitude-023': 'Which few minutes of your daily routine would you defend against all comers?',
	'gratitude-024': 'Who once bent a rule in your favour, and what did it make possible?',
	'gratitude-025': 'What is your partner’s most reliable way of rescuing you from a grump?',
	'gratitude-026': 'Which tree, pond or patch of green are you glad to have in your life?',
	'gratitude-027': 'What did you once long for that has become so normal you forget to enjoy it?',
	'gratitude-028': 'When did your partner give you room at exactly the right moment?',
	'gratitude-029': 'Which writer, singer or maker kept you company through a difficult stretch?',
	'gratitude-030': 'What honest thing has your partner told you that you were glad of later?',
	'gratitude-031':
		'Give a short acceptance speech for getting through this week. Who gets a mention?',
	'gratitude-032':
		'Which food, tune or pastime came into your life with your partner and is here to stay?',
	'gratitude-033': 'What do you like about the way your partner greets you?',
	'gratitude-034':
		'What about this time of year would you miss if it were taken off the calendar?',
	'gratitude-035': 'When did your partner make a small win of yours feel like a big one?',
	'gratitude-036':
		'Which hand-me-down, whether a thing or a habit, are you happy to have ended up with?',
	'gratitude-037':
		'What can you count on your partner for so completely that you never make a backup plan?',
	'gratitude-038': 'Who welcomed you when you were the new one, and how did they do it?',
	'gratitude-039': 'Which sound tells you that all is well?',
	'gratitude-040':
		'What effort has your partner been making lately that you would like them to know you see?',
	'gratitude-041': 'Which modest invention would you like to thank somebody for in person?',
	'gratitude-042': 'What do you enjoy about your partner when they are sleepy?',
	'gratitude-043': 'Which compliment from years ago are you still living on?',
	'gratitude-044':
		'What is something your partner knows a lot about that you love having on tap?',
	'gratitude-045': 'When has somebody’s terrible joke been exactly what you needed?',
	'gratitude-046': 'Which part of your body would you like to thank today, and for what?',
	'gratitude-047':
		'What does your partner do during a disagreement that helps you stay on the same side?',
	'gratitude-048': 'Which free thing would you gladly queue for if you had to?',
	'gratitude-049': 'What did your partner talk you into that you are pleased about now?',
	'gratitude-050':
		'Think of a time your partner waited for you, in any sense. What did that give you?',
	'gratitude-051': 'Who is always pleased to hear from you, however long it has been?',
	'gratitude-052': 'Which ordinary thing in sight right now has a happy reason for being there?',
	'gratitude-053': 'What has your partner trusted you with that felt like an honour?',
	'gratitude-054': 'Which trouble have the two of you been lucky enough never to have?',
	'gratitude-055': 'What do you appreciate about the way your partner tells a story?',
	'gratitude-056': 'Which dull but excellent tip has improved your life, and who passed it on?',
	'gratitude-057': 'When did you last feel looked after by someone who was nowhere near you?',
	'gratitude-058': 'What do you like about yourself that your partner noticed first?',
	'gratitude-059': 'Which cancelled plan felt like a present?',
	'gratitude-060':
		'What would be missing from tomorrow by lunchtime if you had never met your partner?',
	'gratitude-061': 'Who has been rooting for the two of you, and how does it show?',
	'gratitude-062':
		'Which comfort do you reach for when you are under the weather, and why does it work?',
	'gratitude-063': 'What has your partner made, mended or sorted out that you think of fondly?',
	'gratitude-064':
		'Which of your partner’s enthusiasms do you love being near, even without sharing it?',
	'gratitude-065': 'What are you glad you did not give up on when you very nearly did?',
	'gratitude-066': 'Write a glowing review of one very specific service your partner provides.',
	'gratitude-067':
		'Which library, park or other shared place has given you more than you could repay?',
	'gratitude-068': 'What question does your partner ask that makes you feel cared for?',
	'gratitude-069': 'Which unplanned habit have the two of you fallen into that you are glad of?',
	'gratitude-070': 'Who gave you a chance before you had anything to show for yourself?',
	'gratitude-071': 'What is the best thing that light, rain or wind did near you this week?',
	'gratitude-072': 'When did your partner take your side in a way you could feel?',
	'gratitude-073': 'Which worry of yours recently came to nothing?',
	'gratitude-074': 'What are you glad the two of you took slowly?',
	'gratitude-075':
		'What little noise, gesture or expression of your partner’s would you put under a preservation order?',
	'gratitude-076': 'Who disagrees with you in a way that does you good?',
	'gratitude-077': 'What is over now that you are simply thankful to have had?',
	'gratitude-078': 'How has your partner made it easier for you to rest?',
	'gratitude-079': 'Which chance to be useful to somebody did you enjoy lately?',
	'gratitude-080': 'What are you glad your partner has never grown out of?',
	'gratitude-081':
		'Which scrap of your language, culture or home town are you happy to carry around?',
	'gratitude-082': 'What did your partner understand without needing the long version?',
	'gratitude-083':
		'When has an apology meant more to you than the person giving it probably knew?',
	'gratitude-084': 'Which bit of the internet has been truly good to you?',
	'gratitude-085': 'What risk did your partner take for the sake of the two of you?',
	'gratitude-086': 'Which texture or temperature gave you a moment of pleasure today?',
	'gratitude-087':
		'What lingers, like a tune, once you and your partner have said goodbye for the day?',
	'gratitude-088': 'Whose good example do you quietly copy?',
	'gratitude-089':
		'Which tedious task is better when your partner keeps you company, in person or from afar?',
	'gratitude-090': 'What choice are you free to make today that a younger you would have envied?',
	'gratitude-091': 'When did your partner change a plan to suit the state you were in?',
	'gratitude-092': 'Which thank-you did you miss the moment for? Say it here.',
	'gratitude-093': 'What do you enjoy about the way your partner receives a kindness from you?',
	'gratitude-094': 'What are you glad you met your partner in time for?',
	'gratitude-095':
		'How does your partner show affection in a way an outsider would never recognise?',
	'gratitude-096': 'Which of your own shortcomings has accidentally brought you something good?',
	'gratitude-097': 'What has stayed steady for you while a lot of other things changed?',
	'gratitude-098': 'Who fed you at a time when it meant far more than food?',
	'gratitude-099': 'What did your partner gently talk you out of, to your lasting relief?',
	'gratitude-100':
		'Which thing that the two of you have already would look like riches to your teenage self?',
	'gratitude-101':
		'You get to pin a medal on your partner for something nobody gives medals for. How did they earn it?',
	'gratitude-102':
		'Pick something you used today and think of the hands it passed through. Whose would you shake?',
	'gratitude-103':
		'Somebody once lent you just the right thing. What was it, and what did it get you out of?',
	'gratitude-104':
		'Of everything your partner has laughed off, which were you most relieved about?',
	'gratitude-105':
		'If this month came with a receipt listing only the good bits, what would the smallest item be?',
	'gratitude-106':
		'Say a few words in praise of an hour you thoroughly wasted. What made it so good?',
	'gratitude-107':
		'In what way has your partner been good to somebody or something that you love?',
	'gratitude-108': 'Nobody saw it, but you were kind to yourself recently. What did you do?',
};
