import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { eraseLetters, noteLostLetter } from './erase-service';
import { letterSections } from './letter-export';
import { letterFeed } from './letter-feed';
import { openLetterJob, postponeLetters, sealedLetters } from './opening-service';
import { listLetters, readLetter } from './read-service';
import { deleteLetter, markLetterSeen, putLetter } from './write-service';

export const lettersFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.putLetter, ({ viewer, params, body }) =>
			putLetter(ctx, viewer, params.id, body),
		);
		signedIn(ROUTES.getLetter, ({ viewer, params }) => readLetter(ctx, viewer, params.id));
		signedIn(ROUTES.deleteLetter, ({ viewer, params, query }) =>
			deleteLetter(ctx, viewer, params.id, query.baseVersion),
		);
		signedIn(ROUTES.markLetterSeen, ({ viewer, params }) =>
			markLetterSeen(ctx, viewer, params.id),
		);
		signedIn(ROUTES.listLetters, ({ viewer, query }) => listLetters(ctx, viewer, query));
	},
	on: { eventSaved: postponeLetters, deletionLost: noteLostLetter },
	feed: [letterFeed],
	jobs: [openLetterJob],
	sealedTexts: sealedLetters,
	exportSections: letterSections,
	erase: eraseLetters,
};
