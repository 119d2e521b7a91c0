/**
 * Cues are separated by commas and match a word as written or its dictionary form. The longest
 * phrase wins, so "work out" is exercise and not work. `noun:` and `verb:` ask for that use.
 */
interface Cues {
	/** One of these is enough to name the topic. */
	readonly sure: string;
	/** These have other meanings too, so it takes two. */
	readonly hints: string;
}

/** Each key is shown as a tag and as a theme's label. */
export const TOPIC_CUES = {
	work: {
		sure: `work, job, boss, coworker, co worker, colleague, office, workplace, workday, workload,
			career, promotion, overtime, deadline, manager, supervisor, client, employee, employer,
			work day, night shift, double shift, job interview, laid off, redundancy, unemployed,
			performance review, pay rise, got fired, freelance, payroll, work meeting, my shift,
			my business, our business, my company, our company, my patients, meetings, internship,
			noun:shift, rota, paperwork, short staffed, staff meeting, team meeting, conference call,
			customers, my team, pay raise, a raise, at work, supervisors, my project, business trip`,
		hints: `meeting, project, customer, task, team, email, presentation, business, company,
			interview, productive, report, desk, staff, hire, resume, cv, inbox, department, retire,
			after work, before work, from work, off work, hard work, work hard, patients, earn, bonus`,
	},
	school: {
		sure: `school, homework, exam, college, university, uni, campus, professor, semester, lecture,
			classmate, thesis, dissertation, coursework, midterm, graduation, teacher, essay, studying,
			revision, tuition, seminar, quiz, my class, my classes, in class, my grades, finals, gpa,
			phd, term paper, textbook`,
		hints: `class, study, test, assignment, grade, student, degree, course, learn, lesson, paper,
			graduate, teach, library, math`,
	},
	family: {
		sure: `family, mum, mom, mother, mama, dad, father, papa, parent, sister, brother, sibling,
			grandma, grandpa, grandmother, grandfather, grandparent, granny, gran, nan, grandad, aunt,
			auntie, uncle, cousin, niece, nephew, in laws, noun:relative, grandson, granddaughter,
			grandchild, grandchildren, grandkids, stepmother, stepfather, grandbaby, grandbabies, mommy,
			mummy, daddy, granddad, stepmom, stepdad`,
		hints: `folks, reunion`,
	},
	children: {
		sure: `kid, kids, child, son, daughter, toddler, newborn, parenting, nursery, daycare, nappy,
			diaper, babysitter, school run, stepson, stepdaughter, the baby, our baby, little one,
			pregnant, pregnancy, tantrum, kiddos, little girl, little boy, my boys, my girls, babysit,
			my baby, twins`,
		hints: `baby, boys, girls, playground, teenager, bedtime`,
	},
	friends: {
		sure: `friend, friendship, buddy, pal, mates, bestie, bff, girls night, guys night,
			hang out, hung out`,
		hints: `catch up, neighbour, neighbor, roommate, flatmate, pub, mate, socialize`,
	},
	love: {
		sure: `wife, husband, hubby, spouse, boyfriend, girlfriend, fiance, fiancee, my partner,
			significant other, date night, in love, my love, love you, love me, love each other,
			romance, romantic, kiss, cuddle, snuggle, marriage, relationship, soulmate, sex, intimacy,
			make love, valentine, valentine's, lover, affection, feel love, on a date, noun:love, be love,
			love him, love her, other half, my date, our date, first date, sweetie,
			love life, proposed, engagement ring`,
		hints: `love, hug, partner, marry, sweetheart, darling, intimate, flowers, hold hand, heart`,
	},
	food: {
		sure: `food, eat, meal, dinner, lunch, breakfast, brunch, supper, cook, bake, recipe,
			restaurant, snack, dessert, pizza, pasta, burger, sushi, taco, curry, sandwich, salad, soup,
			steak, pancake, takeaway, takeout, ice cream, delicious, tasty, yummy, barbecue, bbq,
			noodle, burrito, lasagna, lasagne, spaghetti, risotto, ramen, dumpling, cuisine, picnic,
			chicken, bread, cake, cookie, cheese, bacon, fries, pie, beef, pork, shrimp, salmon, seafood,
			donut, doughnut, stew, casserole, waffle, brownie, cupcake, smoothie, omelette, chili, chilli,
			meatloaf, sausage, lobster, crab, turkey dinner, buffet, diner, bakery, feast, leftovers,
			muffin, bagel, cereal, oatmeal, porridge, tofu, enchilada, nachos, cheeseburger, hamburger,
			cheesecake, pastry, appetizer, vegetarian, vegan, stir fry, fish and chips, mcdonalds`,
		hints: `rice, chocolate, egg, fish, fruit, hunger, carb, spicy, crispy, fried, homemade,
			at dinner, over dinner, after dinner, before dinner, during dinner, at lunch, after lunch,
			at breakfast, after breakfast,
			vegetable, veggie, potato, sauce, taste, flavor, flavour, hungry, diet, coffee, wine, cafe,
			grocery, dish, grill, meat, roast, toast, calorie`,
	},
	sleep: {
		sure: `sleep, asleep, nap, insomnia, sleepless, oversleep, overslept, snore, nightmares,
			toss and turn, lie in, lie awake, lay awake, well rested, up all night, night's rest,
			sleepy, early night, nights rest, go to bed, doze, slumber, went to bed, night of rest, good rest, woke up refreshed,
			melatonin, jet lag, jetlagged`,
		hints: `bed, wake, awake, rest, tired, dream, alarm, pillow, mattress, bedtime, groggy,
			refreshed, nightmare, restful, restless`,
	},
	exercise: {
		sure: `exercise, workout, work out, gym, jog, jogging, yoga, pilates, treadmill, cardio, fitness,
			a run, my run, our run, morning run, long run, go running, parkrun, marathon, lift weight,
			weightlifting, weight lifting, crossfit, zumba, spin class, cycling, bike ride, swim, squat,
			push up, pushups, elliptical, aerobics, deadlift, personal trainer, 5k, 10k, bouldering,
			excercise, i ran, a walk, long walk, our walk, my walk, evening walk, morning walk, i walked,
			we walked, go walking, in shape, ride my bike, bicycle, boot camp, weight training,
			swam, cycled, biking, biked, went running, we ran, ran a mile, ran miles, runner, my steps,
			physical activity, stair climber, bench press, kettlebell, dumbbell, sit ups, rowing, hiit,
			fitbit, strength training, lifting`,
		hints: `run, walk, mile, km, bike, weights, lift, stretch, sweat, muscle, training, steps, lap, kilometre, kilometer, pool,
			active, shape, fit, trainer, endorphins, pace`,
	},
	health: {
		sure: `health, doctor, dentist, hospital, sick, ill, illness, unwell, flu, fever, headache,
			migraine, pain, surgery, medication, medicine, meds, symptom, injury, infection, cough,
			allergy, a cold, blood pressure, blood sugar, cancer, diabetes, therapist, therapy, physio,
			checkup, check up, gp, clinic, nausea, nauseous, lose weight, weight loss, arthritis,
			disease, diagnosis, diagnose, medical, covid, asthma, sinus, cholesterol, backache,
			healthy, healthier, quit smoking, stomach ache, sore throat, chemo, injure, toothache,
			back hurt, back ache, panic attack, mental health, prescription, antibiotic, x ray, mri,
			blood test, blood work, bloodwork, emergency room, urgent care, vomit, throw up, cramps,
			dizzy, under the weather, my cold, virus, sprain, chiropractor, physician, my weight, sickness`,
		hints: `ache, sore, hurt, stomach, knee, throat, weight, diet, appointment, nurse, pill,
			recover, blood, body, pounds, vitamin, heal, chronic, painful, treatment`,
	},
	faith: {
		sure: `god, god's, pray, prayer, church, bible, jesus, christ, the lord, worship, mosque,
			synagogue, allah, quran, torah, sermon, scripture, religion, religious, spiritual,
			spirituality, pastor, priest, rabbi, imam, ramadan, shabbat, devotional, my faith, our faith,
			christian, christianity, gospel, hymn, praying, holy spirit, almighty, my lord, our lord,
			rosary, savior, saviour`,
		hints: `faith, blessing, bless, temple, holy, mass, heaven, lord, grace, spirit, sin`,
	},
	money: {
		sure: `money, noun:bills, noun:rent, mortgage, budget, debt, loan, savings, overdraft, salary,
			paycheck, payday, finances, financial, financially, afford, credit card, tax, expenses,
			bank account, the bill`,
		hints: `pay, bank, cost, expensive, bill, price, cash, insurance, income, spending, owe, bonus`,
	},
	chores: {
		sure: `chore, housework, laundry, the dishes, washing up, dishwasher, vacuum, hoover, ironing,
			errand, tidy, clean the house, clean the flat, clean the kitchen, cleaning, declutter, mop`,
		hints: `clean, mess, bins, trash, rubbish, grocery, scrub, dust, washing, mow`,
	},
	home: {
		sure: `landlord, renovation, renovate, redecorate, diy, plumber, boiler, new flat, new house,
			new apartment, move house, moving day, house hunting, flat hunting, estate agent, realtor,
			move in together, the move, furniture`,
		hints: `apartment, house, decorate, leak, lease, unpack, roof, shelf, repair, boxes, viewing`,
	},
	commuting: {
		sure: `commute, commuting, traffic, rush hour, miss the train, miss the bus`,
		hints: `train, bus, subway, tube, delay, motorway, highway, parking, platform`,
	},
	travel: {
		sure: `travel, vacation, trip, on holiday, our holiday, flight, airport, hotel, getaway,
			honeymoon, passport, abroad, sightseeing, weekend away, airbnb, cruise`,
		hints: `holiday, suitcase, pack, plane, tour, ferry, island, explore, ticket`,
	},
	outdoors: {
		sure: `hike, hiking, camping, beach, the park, garden, gardening, outdoors, fishing, kayak,
			kayaking, forest, the woods,
			countryside, allotment, fresh air, skiing, surfing`,
		hints: `walk, nature, lake, river, mountain, trail, sea, sunset, sunshine, outside, hill, park,
			boat, coast, ocean, pool`,
	},
	pets: {
		sure: `dog, cat, puppy, kitten, noun:pet, vet, pup, hamster, rabbit, guinea pig`,
		hints: `leash, paw, purr, bark, litter`,
	},
	music: {
		sure: `music, concert, gig, guitar, piano, song, choir, album, playlist, karaoke, violin`,
		hints: `sing, band, dance, listen, festival, drum`,
	},
	films: {
		sure: `movie, film, cinema, netflix, tv, television, documentary, episode, sitcom, anime, youtube, hulu,
			binge watch, favorite show, favourite show`,
		hints: `watch, series, noun:show, binge, theater, theatre, comedy`,
	},
	games: {
		sure: `video game, board game, gaming, game night, xbox, playstation, nintendo, chess, puzzle,
			crossword, jigsaw, poker, play game, play card, scrabble, card game, computer game, videogame, online game, new game,
			a game of, play a game, ps4, ps5, minecraft, dungeons and dragons, bingo, sudoku`,
		hints: `game, play, console, trivia`,
	},
	sport: {
		sure: `football, soccer, basketball, baseball, tennis, golf, cricket, rugby, hockey, volleyball,
			softball, badminton, bowling, sport, padel, archery, skating, skateboard, frisbee, darts, pickleball`,
		hints: `match, league, tournament, score, stadium`,
	},
	reading: {
		sure: `noun:book, noun:novel, book club, audiobook, bookshop, bookstore, kindle, poetry, reading`,
		hints: `read, chapter, library, author, story`,
	},
	hobbies: {
		sure: `hobby, recreation, recreational, leisure, knit, knitting, crochet, sewing, pottery,
			painting, drawing, photography, craft, woodworking, museum, gallery, free time,
			quilt, embroidery, scrapbook, crafting, lego, calligraphy, zoo, aquarium,
			amusement park, theme park, casino, downtime, me time`,
		hints: `paint, draw, sketch, art, creative, relax, fun, activity, unwind`,
	},
	celebrations: {
		sure: `birthday, anniversary, wedding, christmas, thanksgiving, party, celebration, diwali, eid,
			hanukkah, easter`,
		hints: `celebrate, gift, presents, guest, champagne, toast`,
	},
} as const satisfies Record<string, Cues>;

export type Topic = keyof typeof TOPIC_CUES;

/** An entry is more about who was there than about the meal or the occasion. The rest rank 1. */
export const TOPIC_RANKS: Partial<Record<Topic, number>> = {
	family: 2.1,
	friends: 2.1,
	children: 1.6,
	faith: 2.1,
	love: 1.2,
	exercise: 1.4,
	sleep: 1.2,
	celebrations: 0.6,
	chores: 0.6,
	commuting: 0.6,
	home: 0.6,
	money: 0.6,
	pets: 0.6,
};

/** Sayings that hold a cue and are not about its topic. */
export const FALSE_CUES = `thank god, oh god, my god, god knows, god awful, for god's sake, sick of,
	sick and tired, a pain, work it out, work things out, work out well, work out fine, it work out,
	everything work out, things work out, it did not work out, work out how, work out what, work out why,
	it work, that work, this work, will work, it did not work, does not work, stop working, good job, great job, run out, run into, run late,
	in the long run, hot dog, piece of cake, food for thought, eat at, eat away, sleep on it,
	kidding, old school, guilt trip, a cold day, a cold morning, a cold night, a cold wind,
	a cold drink, a cold beer, a cold shower, the rest of, third party, would love, relationship with,
	mother nature, i ran out, i ran into, i ran late, i ran errands, i ran some, i ran to,
	i walked in, i walked into, we walked in, we walked into, neck of the woods, doctor office`;

/** The topic of entries about the partner. */
export const PARTNER_TOPIC: Topic = 'love';

/** Topics that are someone, and so have feelings and bad days of their own. */
export const LIVING_TOPICS: ReadonlySet<Topic> = new Set([
	PARTNER_TOPIC,
	'family',
	'children',
	'friends',
	'pets',
]);

/** Being tired by one of these is no complaint. */
export const ACTIVE_TOPICS: ReadonlySet<Topic> = new Set(['exercise', 'outdoors', 'sport']);
