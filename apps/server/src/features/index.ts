import { accountFeature } from './account';
import { authFeature } from './auth';
import { backupsFeature } from './backups';
import { circlesFeature } from './circles';
import { entriesFeature } from './entries';
import { eventsFeature } from './events';
import type { Feature } from './feature';
import { ideasFeature } from './ideas';
import { insightsFeature } from './insights';
import { lettersFeature } from './letters';
import { moodsFeature } from './moods';
import { noticesFeature } from './notices';
import { photosFeature } from './photos';
import { premiumFeature } from './premium';
import { repliesFeature } from './replies';
import { revealsFeature } from './reveals';
import { syncFeature } from './sync';
import { timelineFeature } from './timeline';
import { writesFeature } from './writes';

export const FEATURES: readonly Feature[] = [
	authFeature,
	accountFeature,
	circlesFeature,
	entriesFeature,
	photosFeature,
	timelineFeature,
	revealsFeature,
	repliesFeature,
	eventsFeature,
	lettersFeature,
	ideasFeature,
	moodsFeature,
	insightsFeature,
	premiumFeature,
	noticesFeature,
	writesFeature,
	syncFeature,
	backupsFeature,
];
