import { ROUTES } from '@journal/core';

import { api } from '@/store/api';
import { read } from '@/store/endpoints';

export const moodsApi = api.injectEndpoints({
	endpoints: (build) => ({
		yearOfMoods: read(build, ROUTES.listMoods, ['moods'], {
			slot: ({ query }) => String(query?.circleId),
		}),
	}),
});
