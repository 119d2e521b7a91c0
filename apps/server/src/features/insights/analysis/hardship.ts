import type { Clause } from './language';
import { phraseFinder } from './phrases';

/** The gravest first. `trouble` is an illness, a fight or a blow, and `low` is plain sadness. */
const HARDSHIPS = ['loss', 'trouble', 'low'] as const;

export type Hardship = (typeof HARDSHIPS)[number];

const DEAR_ONES = `him, her, them, dad, mum, mom, gran, nan, grandma, grandad, grandpa, the baby,
	our baby, the pregnancy, my dad, my mum, my mom, my father, my mother, my brother, my sister,
	my friend, your dad, your mum, your mom, your father, your mother, our dog, our cat, the dog, the cat`;

function aboutDearOnes(...phrases: string[]): string {
	return phrases
		.flatMap((phrase) => DEAR_ONES.split(',').map((one) => phrase.replace('*', one)))
		.join();
}

// These lists are wide on purpose: a false alarm only costs a cheerful theme.
const findHardships = phraseFinder<Hardship | null>([
	[
		`die, died, dies, dying, death, dead, pass away, passed on, passed last, passed this,
		passed peacefully, passed yesterday, slip away, funeral, undertaker, cremation, crematorium,
		cremated, ashes, coffin, burial, buried, grave, cemetery, headstone, eulogy, obituary, memorial,
		the wake, shiva, condolences, sympathy card, grief, grieve, grieving, mourn, mourning, bereaved,
		bereavement, widow, laid to rest, rest in peace, last breath, no longer with us, hospice,
		palliative, terminally, is terminal, end of life, weeks to live, months to live, suicide,
		was killed, own life, miscarriage, miscarry, miscarried, stillborn, stillbirth, ectopic,
		no heartbeat, not find a heartbeat, put to sleep, be put down, euthanised, euthanized,
		rainbow bridge, last goodbye, final goodbye, our loss, my loss, your loss, would have turned, went peacefully, for the last time,
		we lost, nothing more they could do,
		${aboutDearOnes('lose *', '* gone', '* be gone', '* passed', 'put * down', 'put * to sleep')},
		he gone, she gone, he be gone, she be gone, he passed, she passed, he really gone, she really gone`,
		'loss',
	],
	[
		`ill, illness, sick, unwell, poorly, flu, fever, covid, virus, infection, a cold, migraine,
		vomit, vomiting, throw up, food poisoning, stomach bug, norovirus, chickenpox, pneumonia, sepsis,
		hospital, ward, ambulance, paramedic, intensive care, icu, in a e, to a e, emergency room, surgery, surgeon,
		operation, cancer, tumour, tumor, lump, biopsy, chemo, chemotherapy, radiotherapy, oncologist,
		oncology, diagnosis, diagnosed, the scan, test results, a stroke, heart attack, seizure, dementia,
		alzheimer, relapse, flare up, in pain, agony, bleeding, injured, injury, fracture, a fall, accident,
		car crash, collapsed, antibiotics, panic attack, depression, depressed, self harm, overdose, ivf,
		infertility, test positive, broke my, broke your, embryo, temperature, kept her in, kept him in, kept me in, kept you in,
		 negative test, not pregnant, emergency vet,
		argue, argued, arguing, argument, fight, fought, fighting, noun:row,
		rowed about, we rowed, quarrel, bicker, bickering, fall out, fell out,
		falling out, shout, shouted, shouting, yell, yelled, yelling, scream at, snap at, storm out,
		storm off, walk out, slam the door, not speaking, not talking, not spoken, barely spoke,
		barely speaking, silent treatment, have words, have it out, lose my temper, lose your temper, sleep on the sofa, sleep on the couch, spare room, what i said,
		what you said, things we said, hurt me, hurt you, you lied, lied to, forgive, apologise, apologize,
		apologised, apologized, apology, angry with you, angry at you, mad at you, cheated, affair,
		divorce, break up, broke up, split up, separation, move out, counselling, counseling,
		redundant, redundancy, laid off, got fired, be fired, sacked, lose my job, lose your job, evicted,
		eviction, burgled, mugged, bankrupt`,
		'trouble',
	],
	[
		`cry, cried, crying, tears, sob, sobbed, sobbing, wept, sad, sadness, heartbroken, heartbreaking,
		devastated, lonely, numb, hopeless, scared, frightened, terrified, bad news, distant, sorry,
		miss him, miss her, without him, without her, say goodbye, quiet without, empty without,
		not make it, tense, tension, hurt by, still hurt, upset, between us, any more, anymore,
		this is not working, we are not working, need space, some space, without saying, without a word`,
		'low',
	],
	[
		`die laughing, to die for, dying to, dying for, battery die, phone die, laptop die, car die,
		dead tired, dead end, bored to death, buried in, buried under, sick of, sick and tired,
		cry laughing, cry with laughter, happy tears, tears of joy, pillow fight, snowball fight,
		in a row, front row, back row, a cold day, a cold morning, a cold night, a cold beer, a cold drink, a cold swim,
		by accident, passed her, passed his, good grief, we lost track, we lost our way, we lost at,
		we lost the match, we lost the game, we lost the quiz`,
		null,
	],
]);

/** The gravest hardship that the text speaks of. */
export function hardshipIn(clauses: readonly Clause[]): Hardship | null {
	const found = clauses.flatMap(findHardships).flatMap((match) => match.meanings);
	return HARDSHIPS.find((hardship) => found.includes(hardship)) ?? null;
}
