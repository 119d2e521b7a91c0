import { ROUTES } from '@journal/core';

import { api } from '@/store/api';
import { onlineOnly, read } from '@/store/endpoints';

export const { useNoticeTogglesQuery, useUpdateNoticeTogglesMutation } = api.injectEndpoints({
	endpoints: (build) => ({
		noticeToggles: read(build, ROUTES.getNoticeToggles, ['me']),
		updateNoticeToggles: onlineOnly(build, ROUTES.updateNoticeToggles, ['me']),
	}),
});
