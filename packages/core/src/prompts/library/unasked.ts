/** Ids are stored with questions: never renumber or reuse one. */
export const UNASKED_PROMPTS: Readonly<Record<string, string>> = {
	'unasked-001':
		'What do you do when you are alone that would puzzle a wildlife documentary crew?',
	'unasked-002': 'When you say ‘I’m fine’, what are the possible translations?',
	'unasked-003': 'Which compliment do you never know what to do with?',
	'unasked-004': 'What do you pretend to understand and hope never to be quizzed on?',
	'unasked-005':
		'Do your thoughts arrive as words, pictures or something else? Describe one on its way in.',
	'unasked-006': 'Which object do you feel slightly sorry for?',
	'unasked-007': 'What is the very first sign, known only to you, that you are running low?',
	'unasked-008': 'Which subject do you wish somebody would ask you three more questions about?',
	'unasked-009': 'What private rule do you follow that has no reason behind it at all?',
	'unasked-010': 'How do you actually feel about your own name?',
	'unasked-011': 'What looks effortless when you do it but takes quite a lot out of you?',
	'unasked-012': 'Which small envy has told you something useful about yourself?',
	'unasked-013': 'When you go quiet, what would you like your partner to assume?',
	'unasked-014': 'What are you a little bit vain about?',
	'unasked-015': 'What age do you feel on the inside, and does it change through the day?',
	'unasked-016':
		'Which cup, spoon or seat is secretly the right one, and what is wrong with the others?',
	'unasked-017': 'What do you find hard to ask for, even from someone who would happily give it?',
	'unasked-018': 'Who do you still think about now and then who would be astonished to know it?',
	'unasked-019': 'What sort of teasing feels like love to you, and where does it stop being fun?',
	'unasked-020': 'What happens in your head in the few seconds after you open a present?',
	'unasked-021': 'Where in your body do you first notice that you are happy?',
	'unasked-022': 'Which label were you given early on that no longer fits?',
	'unasked-023': 'What do you miss about a time in your life that you would never want back?',
	'unasked-024': 'If your moods had a shipping forecast, what would today’s say?',
	'unasked-025': 'Which harmless fib do you tell yourself on a regular basis?',
	'unasked-026':
		'What would you like your partner to do when you are wrong in front of other people?',
	'unasked-027': 'Which superstition do you not believe in but obey anyway?',
	'unasked-028': 'What have you looked up lately that would need some explaining?',
	'unasked-029': 'Who do you turn into in a room full of strangers?',
	'unasked-030':
		'What is something you know is perfectly fine but still feel you need permission for?',
	'unasked-031': 'Which tiny slight from long ago are you still, absurdly, a bit cross about?',
	'unasked-032': 'How can your partner tell your real ‘I don’t mind’ from your polite one?',
	'unasked-033': 'What do you find beautiful that most people would call ugly?',
	'unasked-034': 'Which opinion of yours is still under construction?',
	'unasked-035':
		'What do you keep even though you could not justify it to anyone helping you clear out?',
	'unasked-036':
		'When does being helped feel lovely to you, and when does it feel like being managed?',
	'unasked-037': 'Which fictional character do you understand a little too well?',
	'unasked-038': 'What does boredom feel like for you, and what does it make you do?',
	'unasked-039': 'How do you picture the shape of a year, and whereabouts on it are you now?',
	'unasked-040': 'Which sort of good news do you find oddly hard to share?',
	'unasked-041': 'What do you assume everyone else was taught on a day you were away?',
	'unasked-042': 'When do you feel lonely in a way that company does not fix?',
	'unasked-043': 'Which word or phrase would you like never to be soothed with?',
	'unasked-044': 'What are you saving for best, and what would count as best?',
	'unasked-045': 'Whose approval do you catch yourself wanting, however little sense it makes?',
	'unasked-046': 'What do you do with the last two minutes before sleep?',
	'unasked-047': 'Which two things about you seem to contradict each other but are both true?',
	'unasked-048': 'What makes you feel shy with your partner, even now?',
	'unasked-049':
		'How do you like to be woken, interrupted or called back from far away in your thoughts?',
	'unasked-050': 'Which very small decision can hold you up for ages?',
	'unasked-051': 'What do you want to happen straight after you have said sorry?',
	'unasked-052': 'Which emotion tends to reach you late, and how late?',
	'unasked-053': 'What are you good at that you would rather not be asked to do?',
	'unasked-054': 'If you came with a care label, what would the unexpected instruction be?',
	'unasked-055': 'What do you notice first in somebody else’s home?',
	'unasked-056': 'Which piece of sensible advice have you decided is simply not for you?',
	'unasked-057':
		'What does your inner voice sound like, and did it borrow that tone from anyone?',
	'unasked-058': 'When you are nervous, what do people tend to mistake it for?',
	'unasked-059': 'Which part of being in a couple did nobody tell you about?',
	'unasked-060': 'What would you like to keep as yours alone, with your partner’s blessing?',
	'unasked-061': 'Which silly thing is guaranteed to put a lump in your throat?',
	'unasked-062':
		'What do you spend on without a thought, and what tiny expense do you always resent?',
	'unasked-063': 'How do you know that you have really forgiven someone?',
	'unasked-064': 'Which question do you dread in small talk, and what would you rather be asked?',
	'unasked-065': 'What do you eat, and how, when there is nobody to see?',
	'unasked-066':
		'Which story about yourself have you polished so often that you miss the rough version?',
	'unasked-067': 'What do you wonder about your partner’s day that seems too trivial to ask?',
	'unasked-068': 'When is it hardest for you to believe that you are liked?',
	'unasked-069': 'Which side of you comes out with just one particular friend?',
	'unasked-070': 'What do you count, sort or straighten without meaning to?',
	'unasked-071': 'How long does it take you to feel you have arrived somewhere, and what helps?',
	'unasked-072':
		'Which ending did you refuse to accept, and what really happened in your version?',
	'unasked-073': 'What is your honest relationship with unanswered messages?',
	'unasked-074': 'What feels romantic to you that would never appear on a greetings card?',
	'unasked-075': 'Which responsibility have you taken on that nobody ever actually gave you?',
	'unasked-076':
		'If you could feel one ordinary experience exactly as your partner does, which would you choose?',
	'unasked-077': 'Which bit of good manners do you privately think matters enormously?',
	'unasked-078': 'What do you do with a feeling when there is no time to have it?',
	'unasked-079':
		'When you stand under a night sky, or think about one, do you feel comforted, alarmed or something else?',
	'unasked-080': 'Which minor rebellion gives you a thrill out of all proportion?',
	'unasked-081': 'What are you usually really asking when you ask your partner what they think?',
	'unasked-082': 'How do you behave when you badly want to win but are pretending not to?',
	'unasked-083': 'Which place do you feel homesick for without ever having lived there?',
	'unasked-084':
		'What would you like a warning about, even though other people enjoy it as a surprise?',
	'unasked-085': 'Which of your laughs is the real one, and what are the others for?',
	'unasked-086': 'What do you worry you go on about, and would you like to go on about it now?',
	'unasked-087': 'Where does your mind go when somebody is giving you directions?',
	'unasked-088': 'What has quietly stopped mattering to you without any announcement?',
	'unasked-089':
		'Which everyday sensation can you hardly bear, though nobody else seems to mind it?',
	'unasked-090': 'What makes you decide, within a minute or so, that you can trust someone?',
	'unasked-091': 'When your partner is sad, what goes on inside you that they might not see?',
	'unasked-092': 'Which personal theory do you hold on almost no evidence?',
	'unasked-093': 'How do you feel on the day after something you have long looked forward to?',
	'unasked-094':
		'Which day of the week has the strongest personality for you, and how do you get on with it?',
	'unasked-095':
		'What would someone have to do to impersonate you well enough to fool your partner?',
	'unasked-096':
		'Which preference of yours has changed while everyone carries on remembering the old one?',
	'unasked-097': 'What do you treat as sacred, in your own sense of the word?',
	'unasked-098':
		'When you cannot find the words, what would you like to be allowed to do instead?',
	'unasked-099': 'Which part of getting older has turned out to be unexpectedly interesting?',
	'unasked-100':
		'What are you most likely to be thinking when you are caught gazing at your partner?',
	'unasked-101': 'Which useless fact about yourself has never once had a reason to come up?',
	'unasked-102':
		'How would you like your partner to tell you that they need an evening to themselves?',
	'unasked-103': 'Which unlikely emergency do you have a surprisingly detailed plan for?',
	'unasked-104': 'What is it like to be you in the first minute after waking?',
	'unasked-105': 'Which nice thing do you often think about people and almost never tell them?',
	'unasked-106': 'What does being on time mean to you, down to the minute?',
	'unasked-107':
		'Which kind of attention makes you glow, and which makes you want to hide under the table?',
	'unasked-108':
		'What do you say to animals, plants or machines when you think no one is listening?',
};
