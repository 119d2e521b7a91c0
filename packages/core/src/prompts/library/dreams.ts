/** Ids are stored with questions: never renumber or reuse one. */
export const DREAM_PROMPTS: Readonly<Record<string, string>> = {
	'dreams-001':
		'The two of you are handed the keys to a tiny shop. What is in the window by Friday?',
	'dreams-002': 'What would you love to be able to see from your pillow one day?',
	'dreams-003': 'Which tradition would you like the two of you to invent from scratch?',
	'dreams-004': 'What kind of eccentric do you hope to become as the years go by?',
	'dreams-005': 'If a room could be added anywhere just for you, what would it be for?',
	'dreams-006':
		'A patch of earth is yours, and anything at all will grow there. What goes in first?',
	'dreams-007':
		'Where would you like the two of you to be known as regulars, and what is the usual order?',
	'dreams-008': 'Which natural wonder would you happily be woken at three in the morning for?',
	'dreams-009':
		'Picture a dull Tuesday ten years from now. Which small detail tells you things went well?',
	'dreams-010': 'What do you hope to have stopped worrying about by this time next year?',
	'dreams-011':
		'If you could be someone’s apprentice for a month, whose workshop would you turn up at?',
	'dreams-012': 'Which journey would you like to make by the slowest means available?',
	'dreams-013': 'What would you love to make once, from raw materials to finished thing?',
	'dreams-014':
		'A bench is put up in honour of the two of you. Where is it, and what does the plaque say?',
	'dreams-015': 'Which dish would you like people to beg you to bring?',
	'dreams-016': 'What would the two of you do with a museum all to yourselves for a night?',
	'dreams-017': 'Which hope of yours is small enough to come true this weekend?',
	'dreams-018': 'What would you like to hear yourself say no to, calmly and without explaining?',
	'dreams-019':
		'If the two of you wrote a very short book together, what would it be a guide to?',
	'dreams-020':
		'Which place from a story would you take your partner to, and what would you show them first?',
	'dreams-021': 'What would you put in a tin for the two of you to open in five years?',
	'dreams-022':
		'You may fix one small thing about your neighbourhood by magic. What changes overnight?',
	'dreams-023': 'What do you hope your partner gets to do purely for themselves?',
	'dreams-024': 'Which unlikely occasion would you love to throw a party for?',
	'dreams-025': 'How would you like the first ten minutes of your mornings to go, some day?',
	'dreams-026': 'Which creature would you love to win the trust of?',
	'dreams-027': 'What would you like people to come to you for help with in years to come?',
	'dreams-028':
		'If the week gained an eighth day that nobody else knew about, what would you keep it for?',
	'dreams-029': 'Which ambition have you cheerfully retired, and what has moved into its place?',
	'dreams-030': 'Describe a photograph of the two of you that has not been taken yet.',
	'dreams-031': 'What would you wear every day in a future where you felt entirely yourself?',
	'dreams-032':
		'Lighthouse, houseboat, treehouse or somewhere odder: where would you try a season with your partner?',
	'dreams-033': 'Which conversation would you love to be able to hold in another language?',
	'dreams-034': 'What do you hope never gets modernised?',
	'dreams-035': 'If you ran a festival for fifty people, what would be on the programme?',
	'dreams-036': 'Which corner of your past would you like to show your partner in person?',
	'dreams-037': 'What gloriously pointless quest would you like the two of you to take on?',
	'dreams-038': 'When your mind drifts in a waiting room, which imaginary life does it visit?',
	'dreams-039': 'Which friendship would you like to give more room to in the coming year?',
	'dreams-040':
		'An artist offers to make one piece just for the two of you. What do you ask for?',
	'dreams-041': 'What would you like to know so well that you could name every kind at a glance?',
	'dreams-042':
		'How would you like the two of you to mark a piece of really good news when it comes?',
	'dreams-043': 'Which unfinished project do you still secretly believe in?',
	'dreams-044':
		'What would you like to own just one of, beautifully made, for the rest of your life?',
	'dreams-045':
		'If you could set up a small prize to be awarded every year, what would it reward?',
	'dreams-046': 'What do you hope the two of you are still being silly about decades from now?',
	'dreams-047':
		'Which locked door, backstage area or control room would you love to be let into?',
	'dreams-048': 'How would you like a guest to feel after an hour with the two of you?',
	'dreams-049': 'What would make next winter something to look forward to?',
	'dreams-050':
		'Which part of your life would you like to make smaller, and what would you do with the space?',
	'dreams-051': 'You get an hour of late-night radio every week. What do you fill it with?',
	'dreams-052':
		'Which club, band or team would you join if they were delighted to have you at any standard?',
	'dreams-053': 'What would you like to try for just thirty days, as an experiment for two?',
	'dreams-054': 'If you could pass on one knack to someone much younger, what would it be?',
	'dreams-055': 'Which mystery do you hope gets solved while you are around to read about it?',
	'dreams-056':
		'Pack a picnic for a day that has not come yet. What is in it, and where do you unpack?',
	'dreams-057': 'What would you like to grow braver about, a little at a time?',
	'dreams-058':
		'If the two of you had a boat, what would you name it and how far would it really go?',
	'dreams-059':
		'Which night-time dream would you like to go back into, with your partner along this time?',
	'dreams-060':
		'Which age are you curious to reach, and what do you imagine it will suit you for?',
	'dreams-061':
		'What would a holiday look like if you planned it entirely around one of your enthusiasms?',
	'dreams-062':
		'Think of a landscape you would like to see recover. What is living there in fifty years?',
	'dreams-063':
		'Which piece of music would you love to have performed just for you, and in what setting?',
	'dreams-064':
		'What do you hope will feel easy between the two of you one day that takes some effort now?',
	'dreams-065':
		'If a future version of you sent a postcard with a single line on it, what would you hope to read?',
	'dreams-066': 'Which chore would you banish for ever, and how would you mark its passing?',
	'dreams-067':
		'What would you like to have named after you: a rose, a sandwich, a comet, something else?',
	'dreams-068': 'How will you recognise it when you have enough?',
	'dreams-069': 'Which sounds would you like to fill the place where you live some day?',
	'dreams-070':
		'The two of you are snowed in for three days with plenty of supplies. What do you hope happens?',
	'dreams-071': 'Which cause would you like the two of you to give a Saturday to?',
	'dreams-072':
		'What is one thing from your life right now that you want to carry into every possible future?',
	'dreams-073': 'Which far-off celebration would you love to be invited to by someone local?',
	'dreams-074': 'What would you like to hand down that is worth nothing to an antiques dealer?',
	'dreams-075': 'Design a date for the two of you that starts at sunrise and is over by nine.',
	'dreams-076':
		'Which side of yourself would you like your partner to see more of in the year ahead?',
	'dreams-077': 'What would you love to find at the end of your street one morning?',
	'dreams-078':
		'If the two of you had a flag, what would you want it to stand for, and what is on it?',
	'dreams-079': 'Which old-fashioned custom would you like to bring back into your life?',
	'dreams-080': 'When the next hard patch comes, what do you hope the two of you remember to do?',
	'dreams-081': 'What would you like to be asked by your partner one day, out of the blue?',
	'dreams-082':
		'You are given one wall in town to paint however you please. What do passers-by see?',
	'dreams-083':
		'Which people from different parts of your life would you love to introduce to each other?',
	'dreams-084': 'What long book, series or saga would you like the two of you to get lost in?',
	'dreams-085':
		'If you could spend an afternoon in the year 2300, what would you check on first?',
	'dreams-086': 'Which very minor record could the two of you plausibly set out to break?',
	'dreams-087':
		'Where would you like to return so often that you get to know it in every season?',
	'dreams-088':
		'What would you do with a day on which your partner cheerfully agreed to every suggestion?',
	'dreams-089': 'Which daydream do you enjoy precisely because you never intend to act on it?',
	'dreams-090':
		'If you could give your partner one feeling for the year ahead, which would you wrap up?',
	'dreams-091': 'What would you like to learn by heart and have with you always?',
	'dreams-092':
		'Imagine the two of you as a detective duo. What sort of cases do you hope come in?',
	'dreams-093': 'What good turn would you love to do without anyone ever finding out it was you?',
	'dreams-094': 'Which broken or neglected thing would you love to restore to its former glory?',
	'dreams-095': 'What is something you hope to change your mind about?',
	'dreams-096':
		'If you could be completely unreachable for a week, what do you hope you would start to notice?',
	'dreams-097': 'Which occasion would you love an excuse to dress up outrageously for?',
	'dreams-098':
		'What would you like to be taught by your partner, and what sort of pupil would you be?',
	'dreams-099':
		'Write a cheerful local newspaper headline about the two of you, dated some years from now.',
	'dreams-100': 'What are you quietly getting ready for, even if it is a long way off?',
	'dreams-101':
		'If you could float, fly or dive anywhere in perfect safety for an hour, where would you go?',
	'dreams-102': 'Which blank on the map of your own area would you like to fill in?',
	'dreams-103':
		'What would you like your next birthday to leave out, and what should it have instead?',
	'dreams-104':
		'Suppose the two of you founded a village. What is the first thing you would build?',
	'dreams-105': 'What kind of neighbour would you love to end up next door to?',
	'dreams-106': 'Which promise to yourself would you like your partner’s help in keeping?',
	'dreams-107': 'What do you hope to find when the two of you reread this journal one day?',
};
