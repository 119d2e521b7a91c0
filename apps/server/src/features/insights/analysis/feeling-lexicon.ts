// These lists are matched like the cues in topic-lexicon.ts. They are short on purpose: a word
// that is missing costs a theme, while a doubtful one makes a wrong theme.

/** The writer liked it. */
export const PRAISE = `good, great, lovely, wonderful, brilliant, amazing, fantastic, fab, fabulous,
	awesome, excellent, perfect, beautiful, gorgeous, glorious, delightful, magical, nice, best, fun,
	incredible, superb, bliss, blissful, joy, a treat, a blast, a delight, a pleasure, highlight,
	love, loved, loving, adore, enjoy, enjoyed, enjoying, enjoyable, happy, happiest, proud, thrilled,
	delighted, chuffed, buzzing, grateful, thankful, satisfying, rewarding, fulfilling, inspiring,
	exciting, relaxing, relaxed, calming, calm, peaceful, soothing, cosy, cozy, delicious, tasty,
	yummy, hilarious, laughed, laughing, rested, restful, refreshed, refreshing, energised, energized,
	energising, energizing, uplifting, productive, worth it, go well, go really well, go so well,
	sleep well, sleep so well, sleep really well, like a baby, like a log, make my day, make my week,
	cheer me up, make me smile, clear my head, clear my mind, feel alive, feel better, so much better,
	just what i needed, exactly what i needed, not stop laughing, not stop smiling, not be happier,
	never been happier, never felt better, not have been better, not get enough of`;

/** The writer disliked it. */
export const COMPLAINTS = `bad, badly, awful, terrible, terribly, horrible, horrendous, dreadful,
	miserable, grim, rubbish, crap, shit, worst, worse, hell, hellish, a nightmare, a disaster, a slog,
	a grind, unbearable, toxic, relentless, thankless, pointless, tedious, boring, bored, soul destroying,
	hate, hated, hating, loathe, resent, dread, dreading, stress, stressed, stressful, stressing,
	overwhelmed, overwhelming, swamped, drowning in, frustrated, frustrating, annoyed, annoying,
	infuriating, angry, furious, fuming, anxious, worried, worrying, panicking, unhappy, depressing,
	fed up, sick of, sick and tired, tired of, burnt out, burned out, burnout, sucks, sucked, rough,
	get me down, get to me, drive me mad, drive me crazy, drive me nuts, do my head in, wear me down,
	grind me down, not stand, not bear, not cope, not sleep, no sleep, barely sleep, hardly sleep,
	not get to sleep, not fall asleep, toss and turn, lie awake, lay awake, insomnia, sleepless,
	not afford, trouble sleeping, not get enough sleep, not enough sleep, slammed, hectic, rotten,
	frustration, anxiety, hard day, tough day, hard week, tough week, too much work`;

/** A complaint, except about something that is done in order to get tired. */
export const TIREDNESS = `exhausted, exhausting, drained, draining, knackered, shattered, tiring,
	gruelling, grueling, brutal, worn out, wear me out, wiped out`;

export const NEGATIONS = `no, not, never, without, nothing, none, zero, hardly, barely, less, far from,
	anything but`;

/** What is named did not happen: it was skipped, is over, or is only planned or wished for. */
export const ABSENCES = `skip, skipped, skipping, miss, missed, missing, cancel, cancelled, canceled,
	called off, postponed, rained off, ditch, ditched, bunk, bunked, skive, skived, bail, bailed, avoid,
	dodge, dodged, ignore, forget, forgot, put off, putting off, blow off, blew off, give up, quit,
	quitting, stop, instead of, rather than, day off, days off, week off, night off, morning off,
	afternoon off, time off, off work, off school, rest day, away from, break from, escape, get out of,
	be over, be done, done with, be closed, be shut, a miss, can wait, too tired, too exhausted,
	too stressed, too busy, too lazy, used to, meant to, supposed to, be going to, plan to, plan on,
	want to, need to, ought to, think about, think of, hope, hopefully, wish, should, would, will, might,
	must, maybe, if, one day, someday, tomorrow, next week, next month, next year,
	swap, swapped, traded, chose, not be bothered, the plan, too wet, too cold, too hot`;

/** Irony, relief and comparison can turn a judgement round, so beside these it is unknown. */
export const DOUBTS = `just love, just great, just perfect, just brilliant, just wonderful, oh joy,
	oh great, oh good, oh lovely, oh the joy, the joys of, what joy, yeah right, lucky me, so called,
	gotta love, got to love, love how, love it when, love that for me, thanks a lot, apparently,
	supposedly, pretend, said no one, living the dream, anyway, leave, left, leaving, finished,
	done, home from, back from, help, relieve, get rid of, escape from, than, beats, nothing beats,
	never enjoyed, never loved, be away, only good thing`;

/**
 * These hold a word from the lists above, and pass no judgement. "I love you" is among them, since
 * it is said most in the worst weeks.
 */
export const NO_JUDGEMENT = `love you, love each other,
	best friend, best mate, best man, my best, good morning, good luck,
	for good, a good hour, a good few, a good while, a good two, a good three, good thing, good job,
	great aunt, great uncle, great grandma, great deal, happy hour, happy birthday, make fun, calm down,
	stay calm, keep calm, the rubbish, rubbish out, bad guy, feel bad for, not only, no wonder,
	stress relief, release stress, reduce stress, not wait, not believe, never forget, not forget`;
