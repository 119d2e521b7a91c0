import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';
import { listPrompts, readTodaysQuestion } from '../prompts/prompt-service';

import { eraseReveals } from './erase-service';
import { memoryRoutes } from './memory-routes';
import { sidesHoldingPhotos } from './photo-holder-service';
import { questionRoutes } from './question-routes';
import { countWaiting } from './read-service';
import { revealSections } from './reveal-export';
import { revealFeed } from './reveal-feed';
import { sealedReveals } from './write-service';

export const revealsFeature: Feature = {
	routes(router, ctx) {
		memoryRoutes(router, ctx);
		questionRoutes(router, ctx);
		router.signedIn(ROUTES.getWaitingCounts, ({ viewer }) => countWaiting(ctx, viewer));
		router.signedIn(ROUTES.listPrompts, ({ viewer, query }) => listPrompts(ctx, viewer, query));
		router.signedIn(ROUTES.getTodaysQuestion, async ({ viewer }) => ({
			today: await readTodaysQuestion(ctx, viewer),
		}));
	},
	photoHolders: sidesHoldingPhotos,
	feed: [revealFeed],
	sealedTexts: sealedReveals,
	exportSections: revealSections,
	erase: eraseReveals,
};
