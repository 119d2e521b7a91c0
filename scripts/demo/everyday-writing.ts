import type { Scene } from './draw-photo';

/** Sample writing, made up for the demo: a mood, the text, and perhaps a photo. */
export type Sample = readonly [mood: number, text: string, photo?: Scene];

export const ALEX_WEEKDAYS: readonly Sample[] = [
	[8, 'Swimming before work. Twenty lengths, and I felt wonderful until well past lunch.'],
	[4, 'Five meetings, and not one needed me. Came home drained, with the real work still to do.'],
	[7, 'Cooked the lentil soup from memory. Too much lemon, and better for it.'],
	[3, 'The deadline moved forward again. I am stressed and it is making me short with everyone.'],
	[8, 'Sam left a note in my coat pocket. I found it on the platform and grinned like a fool.'],
	[5, 'Slept badly and lay there redesigning the kitchen. It is no bigger this morning.'],
	[7, 'Rang Mum. Forty minutes on the neighbour’s hedge, and I loved every one.'],
	[4, 'The train stood outside the station for half an hour. This commute is exhausting.'],
	[8, 'Had the pool almost to myself. Swimming is the one place where my head goes quiet.'],
	[6, 'An ordinary day. Toast, emails, rain. The cat slept on the clean washing.'],
	[9, 'The library drawings were approved! Two years of work, and they said yes in ten minutes.'],
	[4, 'Worked late for the deadline and ate cereal standing up. Tired of being tired.'],
	[7, 'Watered the garden in the dark with a torch in my teeth. Oddly peaceful.'],
	[6, 'Did the budget. We are fine, so long as the boiler never hears about it.'],
	[8, 'We cooked together with the radio on. Nothing special, and the best hour of my day.'],
	[5, 'Snapped about the dishes. It was never about the dishes. Said sorry before bed.'],
	[7, 'Lunch on a bench with a book, phone left on the desk. I should do that every day.'],
	[4, 'Another meeting about the last meeting. Frustrated, and I had a headache by three.'],
	[8, 'Cycled home the long way, by the canal, under a ridiculous pink sky.', 'sunset'],
	[6, 'My sister is thinking of moving nearer. Trying not to get my hopes up.'],
	[7, 'Mended the wobbly chair at last. It took six minutes. It has wobbled for two years.'],
	[3, 'Awake at four, worried about the deadline. Sam put a hand on my back without waking.'],
	[8, 'An evening swim, then chips on the wall outside. Happy and smelling of chlorine.'],
	[6, 'Showed the new starter round. I remember being that nervous, and that well ironed.'],
	[7, 'Finished my book on the train and had to look out of the window for a while.'],
	[5, 'A cold is coming. Honey, lemon, and a great deal of sighing.'],
];

export const SAM_WEEKDAYS: readonly Sample[] = [
	[9, 'Choir tonight. We finally got the harmony in the last verse, and I floated home.'],
	[3, 'Third night shift in a row. I am exhausted, and I miss eating dinner at dinner time.'],
	[8, 'Baked bread that actually rose. Alex ate half of it over the sink. Very proud.'],
	[7, 'A patient went home today after seven weeks. The whole ward came to wave.'],
	[4, 'Short-staffed again, and the paperwork was awful. My feet hurt.'],
	[8, 'Went running by the river before the town woke up. Lovely light.', 'mist'],
	[6, 'A day off in the middle of the week. Did nothing, thoroughly.'],
	[5, 'Dad has another appointment next week. He says not to fuss. I am fussing.'],
	[8, 'Came home to the bath already running. I am so lucky.'],
	[4, 'Couldn’t sleep after the night shift: next door has bought a drill. Miserable.'],
	[7, 'Piano practice. The left hand has started to speak to the right.'],
	[6, 'The cat brought in a leaf and expected praise. She got it.'],
	[9, 'Laughed so hard at choir that we had to start the piece again. I love those people.'],
	[4, 'The car failed its test, and the bill is horrible. Worried about money all afternoon.'],
	[7, 'Coffee with an old friend. We picked up in the middle of a sentence from last year.'],
	[8, 'Running felt easy for once. Five kilometres, and I enjoyed four of them.'],
	[5, 'We passed in the hall like lodgers today, one in and one out. I want a slow evening.'],
	[7, 'Dad sounded like himself on the phone, and told the joke about the heron twice.'],
	[6, 'Sorted the drawer of mystery cables. Kept them all.'],
	[8, 'Baking again: cardamom buns. The whole flat smells wonderful.'],
	[3, 'A hard shift, and a sad one. No need to talk about it, but a hug would be good.'],
	[7, 'Walked home under an enormous moon and took the long way round.', 'night'],
	[6, 'Next month’s rota is out. Two whole weekends together, which I intend to guard.'],
];

export const ALEX_WEEKENDS: readonly Sample[] = [
	[9, 'A long walk over the ridge. We got lost, found a pub, and called it the plan.', 'hills'],
	[8, 'All morning in the garden. Muddy to the elbows and perfectly happy.'],
	[7, 'Market, coffee, crossword. Sam got eleven down and will be unbearable for days.'],
	[9, 'Swam in the sea. Screamed, then loved it.', 'sea'],
	[5, 'Opened the laptop “for ten minutes” and lost the afternoon to work. Annoyed with myself.'],
	[8, 'Friends came for dinner and stayed until one. The washing-up can wait.'],
	[6, 'Painted the hall. The colour is called Oat, and so is the cat’s tail now.'],
	[8, 'Lunch at Mum’s. She sent us home with soup, a lamp and a great deal of advice.'],
	[7, 'Rain all day, so two films and one blanket.'],
	[8, 'Planned the garden on the back of an envelope. Beans, sweet peas, and too much hope.'],
	[9, 'We walked until the light went and talked about everything. A beautiful day.', 'sunset'],
];

export const SAM_WEEKENDS: readonly Sample[] = [
	[9, 'Pancakes in bed, and nowhere to be. I would like a hundred more of these.'],
	[8, 'Our walk took us above the cloud. We stood there grinning.', 'mist'],
	[4, 'A weekend shift while everyone else is out. Lonely, and tired of missing things.'],
	[9, 'The choir sang in the old chapel. I spotted Alex in row three, beaming.'],
	[7, 'Took Dad to see the boats. He had an opinion on every one.', 'sea'],
	[8, 'Found a record at the flea market that we danced to once. Danced to it again.'],
	[6, 'Laundry, shopping, a nap that got out of hand.'],
	[8, 'A picnic on the hill with my own bread. Delicious, if I say so myself.', 'hills'],
	[7, 'Taught our niece to ride a bike. She is fine. My back is not.'],
	[8, 'Sat on the step counting stars with the last of the wine.', 'night'],
];

/** Added to some entries, so that no two read quite alike. */
export const AFTERTHOUGHTS: readonly string[] = [
	'We are out of milk, by the way.',
	'Remind me to tell you about the man with the parrot.',
	'Early night, I think.',
	'Shall we go somewhere with a train at the end of the month?',
	'That song is still going round in my head.',
	'I found your other glove.',
	'It is your turn to choose the film.',
	'More tomorrow.',
	'Writing this on the bus, so forgive the spelling.',
	'The plant on the landing has a new leaf.',
	'I keep thinking about what you said at breakfast.',
	'There is cake in the blue tin.',
	'I want to remember this one.',
];
