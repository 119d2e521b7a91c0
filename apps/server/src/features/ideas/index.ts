import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { eraseIdeaWords } from './erase-service';
import { ideaSections } from './idea-export';
import { ideaFeed } from './idea-feed';
import { listIdeas } from './read-service';
import { deleteIdea, putIdea } from './write-service';

export const ideasFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.putIdea, ({ viewer, params, body }) =>
			putIdea(ctx, viewer, params.id, body),
		);
		signedIn(ROUTES.deleteIdea, ({ viewer, params, query }) =>
			deleteIdea(ctx, viewer, params.id, query.baseVersion),
		);
		signedIn(ROUTES.listIdeas, ({ viewer, query }) => listIdeas(ctx, viewer, query));
	},
	feed: [ideaFeed],
	exportSections: ideaSections,
	erase: eraseIdeaWords,
};
