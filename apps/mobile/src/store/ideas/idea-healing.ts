import { ideaFieldsOf, type Idea } from '@journal/core';

import { step } from '@/store/engine/healing/healer';
import { jointHealer } from '@/store/engine/healing/joint-healer';

import { ideaDelete, ideaPut } from './idea-writes';

export const ideaHealer = jointHealer<Idea>({
	fieldsOf: ideaFieldsOf,
	put: (idea, how) => step(ideaPut, idea, { ...how, label: 'Ideas' }),
	deletion: ideaDelete,
});
