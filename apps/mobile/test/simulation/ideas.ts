import { NO_TAGS } from '@journal/core';

import { selectCircleIdeas } from '@/store/ideas/idea-selectors';
import { deleteIdea, saveIdea } from '@/store/ideas/save-idea';

import type { Activity, World } from './activity';
import { editingTogether } from './plans';

export function keepingIdeas(world: World): Activity {
	return editingTogether(world, {
		kind: 'idea',
		shown: selectCircleIdeas,
		save: (runtime, notes, from) =>
			saveIdea(runtime, { ...NO_TAGS, title: 'Sample idea', notes }, from),
		remove: deleteIdea,
		onServer: async () =>
			(await world.people[0].call('listIdeas', { query: { limit: 100 } })).items,
	});
}
