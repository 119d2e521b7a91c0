import { meHealer } from './circles/circle-healing';
import type { Healers } from './engine/healing/healer';
import { entryHealer } from './entries/entry-healing';
import { eventHealer, spinHealer } from './events/event-healing';
import { ideaHealer } from './ideas/idea-healing';
import { letterHealer } from './letters/letter-healing';
import { moodHealer } from './moods/mood-healing';
import { replyHealer } from './replies/reply-healing';
import { revealHealer } from './reveals/reveal-healing';
import { billingHealer, togglesHealer } from './settings/setting-healing';

/** A new kind of record has to say here how it is put back after a restore. */
export const HEALERS: Healers = {
	me: meHealer,
	entry: entryHealer,
	mood: moodHealer,
	reveal: revealHealer,
	reply: replyHealer,
	letter: letterHealer,
	event: eventHealer,
	idea: ideaHealer,
	notices: togglesHealer,
	billing: billingHealer,
	sessions: null,
	spin: spinHealer,
	insight: null,
};
