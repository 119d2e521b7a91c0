/** Ids are stored with questions: never renumber or reuse one. */
export const MEMORY_PROMPTS: Readonly<Record<string, string>> = {
	'memories-001':
		'Which early message to your partner took you longest to write, and what did you leave out?',
	'memories-002':
		'What did you guess about your partner at the start that turned out to be wonderfully wrong?',
	'memories-003':
		'Who first heard about your partner from you, and what exactly did you tell them?',
	'memories-004':
		'Think back to the end of your first proper conversation with your partner. What did you do next?',
	'memories-005': 'What tiny twist of timing nearly kept the two of you from meeting?',
	'memories-006': 'When did a silence between the two of you first feel comfortable?',
	'memories-007': 'Which plan fell apart and left the two of you with a better story?',
	'memories-008':
		'Trace one of the private jokes the two of you share back to its birth. How did it go?',
	'memories-009': 'What was happening just outside the frame of a photo you love?',
	'memories-010':
		'Which entirely unremarkable spot now means something to you because of your partner?',
	'memories-011': 'When has the weather barged into a day you were sharing with your partner?',
	'memories-012': 'Which goodbye did the two of you stretch out for as long as it would go?',
	'memories-013': 'What did you tidy, hide or hastily read up on to impress your partner?',
	'memories-014': 'When did you first catch yourself using one of your partner’s expressions?',
	'memories-015':
		'Describe the first time you saw your partner completely absorbed in something.',
	'memories-016': 'What is the most ridiculous thing the two of you have seriously debated?',
	'memories-017': 'When did you have to hold in a laugh somewhere very solemn?',
	'memories-018': 'Which stranger had a walk-on part in the story of the two of you?',
	'memories-019':
		'What did you call your partner in your head, or in your phone, at the very beginning?',
	'memories-020': 'Tell the story of a time you were properly lost. How did you get found?',
	'memories-021': 'Which conversation with your partner made you lose all track of the clock?',
	'memories-022': 'When did your partner first see you with all the polish off?',
	'memories-023': 'What was going on in your life the week before your partner appeared in it?',
	'memories-024':
		'How did it feel the first time you said ‘we’ about the two of you without thinking?',
	'memories-025': 'Which surprise did you find hardest to keep to yourself?',
	'memories-026':
		'Recall a moment when you spotted your partner before they spotted you. What did you notice?',
	'memories-027': 'What is the first problem you remember the two of you solving as a team?',
	'memories-028': 'Which piece of news could you hardly wait to bring to your partner?',
	'memories-029': 'When did your partner say something so unexpected that you had no reply?',
	'memories-030': 'Where did you go as a child when you wanted nobody to find you?',
	'memories-031':
		'What did you once believe about how the world works that a grown-up had to gently correct?',
	'memories-032': 'Explain the rules of a game you made up when you were small.',
	'memories-033':
		'What was the first thing you chose for yourself that felt entirely your own taste?',
	'memories-034': 'Which playground craze swept you up, and how far did you take it?',
	'memories-035': 'What could you hear as you fell asleep in the first bedroom you remember?',
	'memories-036':
		'Whose home fascinated you when you were young, and what did they do differently there?',
	'memories-037': 'Which word did you get wrong for years before anyone told you?',
	'memories-038': 'What did you once collect with great seriousness, and where did it all go?',
	'memories-039': 'Tell the tale of a haircut or an outfit you were very sure about at the time.',
	'memories-040': 'Which bit of childhood mischief did you get clean away with?',
	'memories-041': 'Who was the first adult to treat your opinion as if it mattered?',
	'memories-042': 'What frightened you at six that seems rather sweet now?',
	'memories-043':
		'Take your partner along a route you once knew by heart. What are the landmarks?',
	'memories-044': 'Which lost possession do you still half expect to turn up?',
	'memories-045':
		'What do you remember about the first night you spent somewhere new on your own?',
	'memories-046':
		'Which jingle, rhyme or phone number is still lodged in your head, and how did it get there?',
	'memories-047': 'When did you first feel you were getting away with being an adult?',
	'memories-048': 'What was on your walls, your bag or your notebooks at fourteen?',
	'memories-049':
		'Which shop, café or hangout that no longer exists could you still draw a plan of?',
	'memories-050': 'Describe a friendship that lasted only a day, a journey or a summer.',
	'memories-051': 'What did you make as a child that you considered a masterpiece?',
	'memories-052':
		'Which story did you want again and again when you were little, and which part were you waiting for?',
	'memories-053':
		'When were you allowed to stay up far too late, and what did the night feel like?',
	'memories-054': 'What is the most spectacular thing that has ever gone wrong with your dinner?',
	'memories-055': 'Which smell has ambushed you with a memory, and where did it drop you?',
	'memories-056': 'Tell your partner about a time you were on a stage, willingly or otherwise.',
	'memories-057':
		'Which enormous event in the world do you remember mainly for a tiny personal detail?',
	'memories-058':
		'Who lived nearby when you were growing up and deserves to be a character in a novel?',
	'memories-059': 'What did you wait for so impatiently as a child that the days seemed to stop?',
	'memories-060': 'When did you first discover that you could make somebody laugh?',
	'memories-061': 'Which place turned out to be much smaller when you went back?',
	'memories-062': 'What is the strangest spot you have ever fallen asleep in?',
	'memories-063': 'Relive the moment something finally clicked after you had tried and tried.',
	'memories-064': 'Which coincidence in your life would an editor reject as too far-fetched?',
	'memories-065': 'What did you do the time the power, the signal or the transport gave out?',
	'memories-066': 'Which sky have you never forgotten, and where were you underneath it?',
	'memories-067': 'What was your first username or signature, and who were you trying to be?',
	'memories-068':
		'Which piece of clothing did you wear until it gave up, and what did it see you through?',
	'memories-069': 'Tell the story behind a dent, stain or scratch on something you own.',
	'memories-070': 'What did you once find that you were not looking for at all?',
	'memories-071': 'When did you say yes at the last minute and end up somewhere remarkable?',
	'memories-072': 'Which celebration do you remember best for what happened at its edges?',
	'memories-073': 'What snack meant freedom to you when you were young?',
	'memories-074':
		'Which overheard scrap of conversation have you been wondering about ever since?',
	'memories-075': 'What job were you trusted with as a child that made you feel important?',
	'memories-076': 'Describe your first meeting with the sea, the snow or a really big city.',
	'memories-077': 'What did you once try very hard to like because somebody cool liked it?',
	'memories-078': 'Which letter, postcard or parcel do you still remember opening?',
	'memories-079': 'What was the last day of something that you only later realised was the last?',
	'memories-080':
		'Pick a table you have spent many hours at. Who was around it, and what went on there?',
	'memories-081': 'Which piece of old technology do your hands still remember how to work?',
	'memories-082': 'What scheme did you and a friend once hatch, and how far did it get?',
	'memories-083': 'When were you awake at dawn for a really good reason?',
	'memories-084':
		'Which present did you put your whole heart into as a child, and who received it?',
	'memories-085': 'What happened the time you were mistaken for somebody else?',
	'memories-086': 'Which song is welded to one exact moment with your partner? Set the scene.',
	'memories-087':
		'When did a queue, a delay or a dull errand with your partner turn into a good time?',
	'memories-088':
		'What is the first thing your partner recommended to you, and what did you really make of it?',
	'memories-089':
		'Which story from your partner’s past do you picture so clearly that you might have been there?',
	'memories-090':
		'Think of the first time your partner met someone from your world. What were you watching for?',
	'memories-091': 'When did you and your partner have the same thought at the very same moment?',
	'memories-092': 'What was the first small sign that your partner liked you back?',
	'memories-093': 'Which question did you work up the nerve to ask your partner early on?',
	'memories-094': 'When did you first miss your partner, and what set it off?',
	'memories-095': 'What do you remember of the moment just after the two of you first made up?',
	'memories-096':
		'Which day with your partner looked like nothing at the time and has grown in your memory since?',
	'memories-097':
		'Describe a face your partner once pulled that you wish someone had caught on camera.',
	'memories-098': 'What have the two of you attempted with far more confidence than skill?',
	'memories-099':
		'Which event do you and your partner tell differently? Put your version on the record.',
	'memories-100':
		'Where were you when you noticed that the early nerves around your partner had gone?',
	'memories-101':
		'What is the oddest place from which you have ever called or messaged your partner?',
	'memories-102': 'When did you get a glimpse of the child your partner must have been?',
	'memories-103': 'Which moment from the past seven days would you be sorry to forget?',
	'memories-104': 'What did you do with an unexpected day off from school?',
	'memories-105': 'Which misprint, mistranslation or wrongly sent message still makes you grin?',
	'memories-106': 'How did you come by a nickname, and who was allowed to use it?',
	'memories-107': 'When did you stick up for something as a child, and how did it go?',
	'memories-108':
		'Which book, film or programme did you meet too young and completely misunderstand?',
};
