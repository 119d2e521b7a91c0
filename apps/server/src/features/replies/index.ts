import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { eraseReplies, replyListeners } from './close-service';
import { hasReplyTo, listReplies } from './read-service';
import { replySections } from './reply-export';
import { replyFeed } from './reply-feed';
import { deleteReply, markReplySeen, putReply } from './write-service';

export const repliesFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.putReply, ({ viewer, params, body }) =>
			putReply(ctx, viewer, params.id, body),
		);
		signedIn(ROUTES.deleteReply, ({ viewer, params, query }) =>
			deleteReply(ctx, viewer, params.id, query.baseVersion),
		);
		signedIn(ROUTES.markReplySeen, ({ viewer, params }) =>
			markReplySeen(ctx, viewer, params.id),
		);
		signedIn(ROUTES.listReplies, ({ viewer, query }) => listReplies(ctx, viewer, query));
	},
	on: replyListeners,
	hasReplyTo,
	feed: [replyFeed],
	exportSections: replySections,
	erase: eraseReplies,
};
