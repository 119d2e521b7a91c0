import { z } from 'zod';

import { accountRoutes } from './accounts';
import { circleRoutes } from './circles';
import { entryRoutes } from './entries';
import { eventRoutes } from './events';
import { exportRoutes } from './export';
import { ideaRoutes } from './ideas';
import { insightRoutes } from './insights';
import { letterRoutes } from './letters';
import { moodRoutes } from './moods';
import { noticeRoutes } from './notices';
import { photoRoutes } from './photos';
import { premiumRoutes } from './premium';
import { promptRoutes } from './prompts';
import { replyRoutes } from './replies';
import { revealRoutes } from './reveals';
import { bare, type RouteTable } from './route';
import { syncRoutes } from './sync';
import { timelineRoutes } from './timeline';
import { writeRoutes } from './writes';

/** The route table: the server, the app, OpenAPI and the privacy tests all read it. */
export const ROUTES = {
	health: {
		...bare,
		method: 'GET',
		path: '/health',
		summary: 'Answers 200 when the server is ready',
		isPublic: true,
		result: z.object({ status: z.literal('ok') }),
	},
	...accountRoutes,
	...exportRoutes,
	...circleRoutes,
	...entryRoutes,
	...photoRoutes,
	...timelineRoutes,
	...revealRoutes,
	...promptRoutes,
	...replyRoutes,
	...eventRoutes,
	...letterRoutes,
	...ideaRoutes,
	...moodRoutes,
	...insightRoutes,
	...premiumRoutes,
	...noticeRoutes,
	...writeRoutes,
	...syncRoutes,
} as const satisfies RouteTable;

export type RouteName = keyof typeof ROUTES;
